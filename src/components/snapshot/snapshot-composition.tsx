import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageStyle, View } from 'react-native';

import { StaticOverlay } from '~/components/overlay/static-overlay';
import { getPhotoRotationDeg, getSnapshotFrame, isSideways } from '~/lib/ar/snapshot-frame';
import { createStamp } from '~/lib/ar/snapshot-stamp';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { Viewport } from '~/lib/projection/viewport';
import { useSetting } from '~/lib/settings/use-setting';

import { SnapshotStamp } from './snapshot-stamp';
import type { PendingSnapshot } from './use-snapshot';

/** Returns the box that exactly covers `parent` once it is turned clockwise by `rotationDeg`. */
function getCoveringStyle(
  parent: Viewport,
  rotationDeg: number,
): Pick<ImageStyle, 'position' | 'width' | 'height' | 'left' | 'top' | 'transform'> {
  const [width, height] = isSideways(rotationDeg)
    ? [parent.height, parent.width]
    : [parent.width, parent.height];
  return {
    position: 'absolute',
    width,
    height,
    left: (parent.width - width) / 2,
    top: (parent.height - height) / 2,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };
}

/**
 * The picture that gets saved, shown over the view while it is captured: the live camera preview
 * cannot be captured on either platform. The captured view is upright, and its parent turns it
 * back onto the screen.
 */
export function SnapshotComposition({
  content,
  viewRef,
  onRendered,
  onError,
}: PendingSnapshot): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showsOutlines = useSetting((settings) => settings.showsOccludedOutlines);
  const { scene, background } = content;
  const [isBackgroundLoaded, setIsBackgroundLoaded] = useState(background.kind === 'drawn');
  const frame = getSnapshotFrame(content.viewport, content.orientation);

  useEffect(() => {
    if (!isBackgroundLoaded) return;
    // The first callback runs before the next frame is drawn, and the second one after it.
    let frameRequest = requestAnimationFrame(() => {
      frameRequest = requestAnimationFrame(onRendered);
    });
    return () => cancelAnimationFrame(frameRequest);
  }, [isBackgroundLoaded, onRendered]);

  return (
    <View aria-hidden style={getCoveringStyle(content.viewport, -frame.rotationDeg)}>
      <View
        ref={viewRef}
        collapsable={false}
        testID="snapshot-composition"
        className="flex-1 overflow-hidden bg-background"
      >
        {background.kind === 'drawn' ? (
          background.render(frame)
        ) : (
          <Image
            testID="snapshot-photo"
            source={{ uri: background.photo.uri }}
            resizeMode="cover"
            fadeDuration={0}
            style={getCoveringStyle(frame.viewport, getPhotoRotationDeg(background.photo, frame))}
            onLoad={() => setIsBackgroundLoaded(true)}
            onError={() => onError(new Error(`Could not load the photo ${background.photo.uri}`))}
          />
        )}
        <StaticOverlay scene={scene} viewport={frame.viewport} orientation={frame.orientation} />
        <SnapshotStamp
          stamp={createStamp({ ...content, showsOutlines }, frame, t, formatter)}
          viewport={frame.viewport}
        />
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { StaticOverlay } from '~/components/overlay/static-overlay';
import { StaticLandscape } from '~/components/terrain/static-landscape';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { Scene } from '~/lib/scene/scene';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';

interface LayoutPictureProps {
  name: string;
  scene: Scene;
  horizonProfile: HorizonProfile | null;
  viewport: Viewport;
  orientation: CameraOrientation;
  onPress: () => void;
}

/** One layout over the drawn landscape, with the direction of view in a corner. */
export function LayoutPicture({
  name,
  scene,
  horizonProfile,
  viewport,
  orientation,
  onPress,
}: LayoutPictureProps): ReactElement {
  const { t } = useTranslation();
  const { formatBearing } = useFormatter();
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('compare.openPicture', { name })}
        onPress={onPress}
        className="flex-1 active:opacity-80"
      >
        <StaticLandscape
          horizonProfile={horizonProfile}
          viewport={viewport}
          orientation={orientation}
        />
        <StaticOverlay
          scene={scene}
          viewport={viewport}
          orientation={orientation}
          showsLabels={false}
        />
      </Pressable>
      <View
        pointerEvents="none"
        className="absolute bottom-2 left-2 rounded-full bg-surface/95 px-2 py-0.5"
      >
        <Typography variant="tab">{formatBearing(orientation.headingDeg)}</Typography>
      </View>
    </>
  );
}

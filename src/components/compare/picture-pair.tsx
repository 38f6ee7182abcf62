import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useHorizonProfile } from '~/components/terrain/use-horizon-profile';
import { SkeletonBlock } from '~/components/ui/skeleton-block';
import { Typography } from '~/components/ui/typography';
import { type Pair, type Side, SIDES } from '~/lib/compare/alternative-pair';
import { framePictures } from '~/lib/compare/picture-framing';
import type { Position } from '~/lib/geo/position';
import { getHorizontalFovDeg } from '~/lib/projection/viewport';
import type { Alternative } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';

import { AlternativeCard } from './alternative-card';
import { LayoutPicture } from './layout-picture';

/** The screen's two margins, the gap between the cards, and their four borders. */
const HORIZONTAL_SPACING_PX = 2 * 20 + 12 + 4;
const PICTURE_ASPECT_RATIO = 1.2;

interface PicturePairProps {
  alternatives: Pair<Alternative>;
  scenes: Pair<Scene | null>;
  observer: Position | null;
  onOpenPicker: (side: Side) => void;
  onOpenPicture: (side: Side) => void;
  onChooseViewpoint: () => void;
}

/** Both layouts as seen from `observer`, at one scale. */
export function PicturePair({
  alternatives,
  scenes: [leftScene, rightScene],
  observer,
  onOpenPicker,
  onOpenPicture,
  onChooseViewpoint,
}: PicturePairProps): ReactElement {
  const { t } = useTranslation();
  const { horizonProfile, isLoading } = useHorizonProfile(observer);
  const width = (useWindowDimensions().width - HORIZONTAL_SPACING_PX) / 2;
  const height = Math.round(width / PICTURE_ASPECT_RATIO);
  const framing = useMemo(
    () =>
      leftScene &&
      rightScene &&
      framePictures([leftScene.turbines, rightScene.turbines], width, height),
    [leftScene, rightScene, width, height],
  );

  function renderPicture(side: Side): ReactElement {
    const { name, turbines } = alternatives[side];
    const scene = side === 0 ? leftScene : rightScene;
    if (turbines.length === 0) return <PictureMessage text={t('compare.picture.noTurbines')} />;
    if (!observer)
      return (
        <PictureMessage text={t('compare.picture.needsViewpoint')} onPress={onChooseViewpoint} />
      );
    if (!scene || isLoading) return <SkeletonBlock className="flex-1" />;
    if (!framing || scene.turbines.length === 0) {
      return <PictureMessage text={t('compare.picture.outOfRange')} onPress={onChooseViewpoint} />;
    }
    return (
      <LayoutPicture
        name={name}
        scene={scene}
        horizonProfile={horizonProfile}
        viewport={framing.viewport}
        orientation={framing.orientations[side]}
        onPress={() => onOpenPicture(side)}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {SIDES.map((side) => (
          <AlternativeCard
            key={side}
            name={alternatives[side].name}
            onOpenPicker={() => onOpenPicker(side)}
            testID={`compare-picker-${side}`}
          >
            <View style={{ height }}>{renderPicture(side)}</View>
          </AlternativeCard>
        ))}
      </View>
      {framing && (
        <Typography variant="fine" color="text-secondary" className="text-center">
          {t('compare.sameScale', { fov: Math.round(getHorizontalFovDeg(framing.viewport)) })}
        </Typography>
      )}
    </View>
  );
}

function PictureMessage({ text, onPress }: { text: string; onPress?: () => void }): ReactElement {
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="flex-1 justify-center bg-surface-muted p-3 active:opacity-60"
    >
      <Typography variant="caption" color="text-secondary" className="text-center">
        {text}
      </Typography>
    </Pressable>
  );
}

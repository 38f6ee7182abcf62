import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { type DerivedValue, type SharedValue, useDerivedValue } from 'react-native-reanimated';
import Svg, { Polyline } from 'react-native-svg';

import { PIVOT_OFFSET_PX, ProjectedTile, useTilePose } from '~/components/overlay/projected-tile';
import { createHorizonTiles, type HorizonTile } from '~/lib/alignment/horizon-tiles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { type CameraMatrix, createCameraMatrix } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';
import { usePalette } from '~/theme/theme-provider';

interface HorizonSegmentProps {
  tile: HorizonTile;
  camera: DerivedValue<CameraMatrix>;
  viewport: Viewport;
}

function HorizonSegment({ tile, camera, viewport }: HorizonSegmentProps): ReactElement {
  const palette = usePalette();
  const pose = useTilePose(tile.frame, camera, viewport);
  const { points, halfWidthPx, halfHeightPx } = tile;
  return (
    <ProjectedTile pose={pose} focalLengthPx={viewport.focalLengthPx}>
      <Svg
        width={2 * halfWidthPx}
        height={2 * halfHeightPx}
        viewBox={`${-halfWidthPx} ${-halfHeightPx} ${2 * halfWidthPx} ${2 * halfHeightPx}`}
        fill="none"
        strokeLinejoin="round"
        style={{
          position: 'absolute',
          left: PIVOT_OFFSET_PX - halfWidthPx,
          top: PIVOT_OFFSET_PX - halfHeightPx,
        }}
      >
        <Polyline points={points} stroke={palette.background} strokeOpacity={0.4} strokeWidth={4} />
        <Polyline points={points} stroke={palette.primary} strokeWidth={2} />
      </Svg>
    </ProjectedTile>
  );
}

interface HorizonLineProps {
  horizonProfile: HorizonProfile;
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
}

/** The computed skyline over the camera's picture. */
export const HorizonLine = memo(function HorizonLine({
  horizonProfile,
  viewport,
  orientation,
}: HorizonLineProps): ReactElement {
  const camera = useDerivedValue(() => createCameraMatrix(orientation.get()));
  const tiles = useMemo(
    () => createHorizonTiles(horizonProfile, viewport.focalLengthPx),
    [horizonProfile, viewport.focalLengthPx],
  );
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
      {tiles.map((tile, index) => (
        <HorizonSegment key={index} tile={tile} camera={camera} viewport={viewport} />
      ))}
    </View>
  );
});

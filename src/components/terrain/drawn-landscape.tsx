import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useSampledOrientation } from '~/components/overlay/use-sampled-orientation';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { getHorizontalFovDeg, type Viewport } from '~/lib/projection/viewport';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';
import { listSectorIndexes } from '~/lib/terrain/landscape-sectors';
import { getElevationYPx } from '~/lib/terrain/ridge-paths';

import { SKY_COLORS } from './landscape-colors';
import {
  Backdrop,
  ForegroundShade,
  getBackdropElevationDeg,
  getSkyHeightPx,
} from './landscape-parts';
import { LandscapeSectorView } from './landscape-sector-view';

/** In fields of view. Each mounted sector holds a bitmap, so only those near the view exist. */
const MOUNTED_RADIUS_RATIO = 1.75;

interface DrawnLandscapeProps {
  /** Null draws a grey plain. */
  horizonProfile: HorizonProfile | null;
  viewport: Viewport;
  /** Its roll is ignored: a drawn view is always level. */
  orientation: SharedValue<CameraOrientation>;
}

/** The sky and the layered ridges around an observer, following `orientation` on the UI thread. */
export function DrawnLandscape({
  horizonProfile,
  viewport,
  orientation,
}: DrawnLandscapeProps): ReactElement {
  const { headingDeg } = useSampledOrientation(orientation);
  const mountedRadiusDeg = getHorizontalFovDeg(viewport) * MOUNTED_RADIUS_RATIO;
  const sectorIndexes = listSectorIndexes(headingDeg, mountedRadiusDeg);

  const skyHeightPx = getSkyHeightPx(viewport);
  const backdropDeg = useMemo(() => getBackdropElevationDeg(horizonProfile), [horizonProfile]);
  const backdropStyle = useAnimatedStyle(() => {
    const backdropYPx = getElevationYPx(backdropDeg, orientation.get().pitchDeg, viewport);
    return { transform: [{ translateY: backdropYPx - skyHeightPx }] };
  });

  return (
    <View
      aria-hidden
      pointerEvents="none"
      testID="drawn-landscape"
      style={[StyleSheet.absoluteFill, { backgroundColor: SKY_COLORS[0], overflow: 'hidden' }]}
    >
      <Animated.View style={[{ position: 'absolute', left: 0, right: 0, top: 0 }, backdropStyle]}>
        <Backdrop viewport={viewport} hasTerrain={horizonProfile !== null} />
      </Animated.View>
      {horizonProfile &&
        sectorIndexes.map((sectorIndex) => (
          <LandscapeSectorView
            key={sectorIndex}
            horizonProfile={horizonProfile}
            sectorIndex={sectorIndex}
            viewport={viewport}
            orientation={orientation}
          />
        ))}
      <ForegroundShade />
    </View>
  );
}

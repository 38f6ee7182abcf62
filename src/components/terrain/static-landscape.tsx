import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';
import { getElevationYPx, projectRidgePaths } from '~/lib/terrain/ridge-paths';

import { SKY_COLORS } from './landscape-colors';
import {
  Backdrop,
  ForegroundShade,
  getBackdropElevationDeg,
  getSkyHeightPx,
  Ridges,
} from './landscape-parts';

interface StaticLandscapeProps {
  /** Null draws a grey plain. */
  horizonProfile: HorizonProfile | null;
  viewport: Viewport;
  /** Its roll is ignored: a drawn view is always level. */
  orientation: CameraOrientation;
}

/** The landscape in one exact projection, for a picture that does not move. It fills its parent. */
export function StaticLandscape({
  horizonProfile,
  viewport,
  orientation,
}: StaticLandscapeProps): ReactElement {
  const ridgePaths = useMemo(
    () => (horizonProfile ? projectRidgePaths(horizonProfile, orientation, viewport) : []),
    [horizonProfile, orientation, viewport],
  );
  const backdropElevationDeg = getBackdropElevationDeg(horizonProfile);
  const backdropYPx = getElevationYPx(backdropElevationDeg, orientation.pitchDeg, viewport);

  return (
    <View
      aria-hidden
      pointerEvents="none"
      testID="static-landscape"
      style={[StyleSheet.absoluteFill, { backgroundColor: SKY_COLORS[0], overflow: 'hidden' }]}
    >
      <View className="absolute inset-x-0" style={{ top: backdropYPx - getSkyHeightPx(viewport) }}>
        <Backdrop viewport={viewport} hasTerrain={horizonProfile !== null} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={viewport.width} height={viewport.height}>
          <Ridges ridgePaths={ridgePaths} />
        </Svg>
      </View>
      <ForegroundShade />
    </View>
  );
}

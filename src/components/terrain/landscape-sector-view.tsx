import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';
import {
  createLandscapeSector,
  getSectorTransform,
  SECTOR_OVERLAP_PX,
} from '~/lib/terrain/landscape-sectors';

import { RIDGE_COLORS } from './landscape-colors';
import { getGroundHeightPx, Ridges } from './landscape-parts';

interface LandscapeSectorViewProps {
  horizonProfile: HorizonProfile;
  sectorIndex: number;
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
}

/** A static drawing of one sector's ridges, which the UI thread moves and stretches into place. */
export const LandscapeSectorView = memo(function LandscapeSectorView({
  horizonProfile,
  sectorIndex,
  viewport,
  orientation,
}: LandscapeSectorViewProps): ReactElement {
  const { frame, ridgePaths } = useMemo(
    () => createLandscapeSector(horizonProfile, sectorIndex, viewport.focalLengthPx),
    [horizonProfile, sectorIndex, viewport.focalLengthPx],
  );
  const width = frame.widthPx + SECTOR_OVERLAP_PX;
  const height = frame.heightPx + getGroundHeightPx(viewport.focalLengthPx);

  const animatedStyle = useAnimatedStyle(() => {
    const transform = getSectorTransform(frame, orientation.get(), viewport);
    // Reanimated skips an update whose values are identical, which only primitives can be.
    if (!transform) return { opacity: 0 };
    const { offsetX, offsetY, scaleX, scaleY } = transform;
    return {
      opacity: 1,
      // A view scales about its centre.
      transform: [
        { translateX: offsetX + (width * (scaleX - 1)) / 2 },
        { translateY: offsetY + (height * (scaleY - 1)) / 2 },
        { scaleX },
        { scaleY },
      ],
    };
  });

  return (
    <Animated.View
      testID="landscape-sector"
      style={[{ position: 'absolute', left: 0, top: 0, width, height }, animatedStyle]}
    >
      <Svg width={width} height={frame.heightPx}>
        <Ridges ridgePaths={ridgePaths} />
      </Svg>
      <View style={{ flex: 1, marginTop: -1, backgroundColor: RIDGE_COLORS[0] }} />
    </Animated.View>
  );
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import {
  getPositionTransform,
  getSpinTransform,
  getTilePose,
  getTiltTransform,
  type TileFrame,
  type TilePose,
} from '~/lib/overlay/tile-pose';
import type { CameraMatrix } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';

/** A view transforms about its centre, so a tile's views are squares around the tile's axis. */
export const PIVOT_OFFSET_PX = 50;

export function useTilePose(
  frame: TileFrame,
  camera: DerivedValue<CameraMatrix>,
  viewport: Viewport,
): DerivedValue<TilePose | null> {
  return useDerivedValue(() => getTilePose(frame, camera.get(), viewport));
}

interface ProjectedTileProps {
  /** While it stays null, off the screen, no view is updated. */
  pose: DerivedValue<TilePose | null>;
  focalLengthPx: number;
  /** Positioned absolutely, with the tile's axis at `PIVOT_OFFSET_PX` in both coordinates. */
  children: ReactNode;
}

/** Keeps a still picture where the camera sees it, with transforms on the UI thread only. */
export function ProjectedTile({ pose, focalLengthPx, children }: ProjectedTileProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const tilePose = pose.get();
    return { opacity: tilePose ? 1 : 0, transform: tilePose ? getPositionTransform(tilePose) : [] };
  });
  const tiltStyle = useAnimatedStyle(() => {
    const tilePose = pose.get();
    return { transform: tilePose ? getTiltTransform(tilePose, focalLengthPx) : [] };
  });
  const spinStyle = useAnimatedStyle(() => {
    const tilePose = pose.get();
    return { transform: tilePose ? getSpinTransform(tilePose) : [] };
  });
  return (
    <Animated.View style={[pivotStyles.square, pivotStyles.origin, positionStyle]}>
      <Animated.View style={[pivotStyles.square, tiltStyle]}>
        <Animated.View style={[pivotStyles.square, spinStyle]}>{children}</Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

export const pivotStyles = StyleSheet.create({
  square: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: 2 * PIVOT_OFFSET_PX,
    height: 2 * PIVOT_OFFSET_PX,
  },
  origin: { left: -PIVOT_OFFSET_PX, top: -PIVOT_OFFSET_PX },
});

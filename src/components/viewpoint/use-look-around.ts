import { useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createViewport, type Viewport } from '~/lib/projection/viewport';
import { turnOrientation } from '~/lib/viewpoints/look-direction';
import { clampZoom, getDrawnZoom } from '~/lib/viewpoints/zoom';

export interface LookAround {
  orientation: SharedValue<CameraOrientation>;
  /** Includes `zoom` in its focal length. */
  viewport: Viewport;
  zoom: number;
  setZoom: (zoom: number) => void;
  /** A drag turns the view, and a pinch zooms it. */
  gesture: ComposedGesture;
  /** Enlarges the drawing between the redraws of a pinch. */
  pinchStyle: AnimatedStyle<ViewStyle>;
  hasUsedGesture: boolean;
}

/** The camera of a drawn view that is `width` × `height` points. */
export function useLookAround(
  initialOrientation: CameraOrientation,
  width: number,
  height: number,
): LookAround {
  const orientation = useSharedValue(initialOrientation);
  const liveZoom = useSharedValue(1);
  const [drawnZoom, setDrawnZoom] = useState(1);
  const [hasUsedGesture, setHasUsedGesture] = useState(false);
  const baseFocalLengthPx = createViewport(width, height).focalLengthPx;
  const viewport = useMemo(
    () => ({ width, height, focalLengthPx: baseFocalLengthPx * drawnZoom }),
    [width, height, baseFocalLengthPx, drawnZoom],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('look-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const pxPerDeg = baseFocalLengthPx * liveZoom.get() * RADIANS_PER_DEGREE;
        orientation.set(
          turnOrientation(orientation.get(), -changeX / pxPerDeg, changeY / pxPerDeg),
        );
      })
      .onEnd(() => scheduleOnRN(setHasUsedGesture, true));
    const pinch = Gesture.Pinch()
      .withTestId('look-pinch')
      .onChange(({ scaleChange }) => {
        const previousZoom = liveZoom.get();
        const zoom = clampZoom(previousZoom * scaleChange);
        liveZoom.set(zoom);
        if (zoom !== previousZoom) scheduleOnRN(setDrawnZoom, getDrawnZoom(zoom));
      })
      .onEnd(() => scheduleOnRN(setDrawnZoom, liveZoom.get()));
    return Gesture.Simultaneous(pan, pinch);
  }, [baseFocalLengthPx, liveZoom, orientation]);

  const pinchStyle = useAnimatedStyle(() => ({
    transform: [{ scale: Math.max(1, liveZoom.get() / drawnZoom) }],
  }));

  function setZoom(zoom: number): void {
    liveZoom.set(zoom);
    setDrawnZoom(zoom);
  }

  return { orientation, viewport, zoom: drawnZoom, setZoom, gesture, pinchStyle, hasUsedGesture };
}

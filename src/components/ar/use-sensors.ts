import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { startSensorSession } from '~/lib/ar/sensor-session';
import { createSensorStore, type SensorState, type SensorStore } from '~/lib/ar/sensor-store';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { applyOffset, type OrientationOffset } from '~/lib/orientation/orientation-offset';
import { useServices } from '~/services/services';

/** Runs the sensors, and keeps the screen awake, for as long as the caller is mounted. */
export function useSensorStore(): SensorStore {
  const services = useServices();
  const [store] = useState(createSensorStore);
  useEffect(() => startSensorSession(services, store), [services, store]);
  useEffect(() => services.system.keepScreenAwake(), [services]);
  return store;
}

/** Copies each sample, with the current correction added, to the UI thread. It causes no React render. */
export function useLiveOrientation(
  store: SensorStore,
  getCorrection: () => OrientationOffset,
): SharedValue<CameraOrientation> {
  const orientation = useSharedValue<CameraOrientation>({ headingDeg: 0, pitchDeg: 0, rollDeg: 0 });
  useEffect(() => {
    function publishSample({ sample }: SensorState): void {
      if (sample) orientation.set(applyOffset(sample, getCorrection()));
    }
    publishSample(store.getState());
    return store.subscribe(publishSample);
  }, [store, getCorrection, orientation]);
  return orientation;
}

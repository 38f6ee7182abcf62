import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { DeviceRotation, MotionService } from '~/services/sensors';
import type { Unsubscribe } from '~/services/subscription';

/** Just under one 60 Hz frame: Android emits on the first frame strictly after the interval. */
const UPDATE_INTERVAL_MS = 15;

function watchRotation(onRotation: (rotation: DeviceRotation) => void): Unsubscribe {
  let previousTimestamp: number | null = null;

  // Android omits `rotation` until the sensor's first sample, although the type requires it.
  function handleMeasurement({ rotation }: Partial<DeviceMotionMeasurement>): void {
    if (!rotation) return;
    const { alpha, beta, gamma, timestamp } = rotation;
    if ([alpha, beta, gamma, timestamp].some((value) => typeof value !== 'number')) return;
    // Android repeats its last sample, also one left from an earlier subscription, so the first
    // event only establishes the timestamp.
    const isNewSample = previousTimestamp !== null && timestamp > previousTimestamp;
    previousTimestamp = timestamp;
    if (isNewSample) onRotation({ alpha, beta, gamma });
  }

  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(handleMeasurement);
  return () => subscription.remove();
}

export const motionService: MotionService = {
  northAxis: Platform.OS === 'ios' ? 'x' : 'y',
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  watchRotation,
};

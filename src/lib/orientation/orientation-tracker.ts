import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import type { DeviceRotation, MotionService } from '~/services/sensors';

import type { CameraOrientation } from './camera-orientation';
import { toMagneticOrientation } from './device-rotation';
import { filterOrientation } from './orientation-filter';

/** Within this angle of the upright pose, rounding can dominate Android's `alpha` and `gamma`. */
const GIMBAL_LOCK_MARGIN_RAD = 0.05 * RADIANS_PER_DEGREE;
const MAX_STEP_AT_GIMBAL_LOCK_DEG = 2;

/** Returns the filtered magnetic orientation, or null when `rotation` was dropped. */
export type OrientationTracker = (rotation: DeviceRotation) => CameraOrientation | null;

export function createOrientationTracker(
  northAxis: MotionService['northAxis'],
): OrientationTracker {
  let previousSample: CameraOrientation | null = null;
  let filtered: CameraOrientation | null = null;

  return (rotation) => {
    const sample = toMagneticOrientation(rotation, northAxis);
    if (!sample) return null;

    // At the gimbal lock a heading can be arbitrary, so the preceding sample must confirm it.
    const isAtGimbalLock = Math.PI / 2 - Math.abs(rotation.beta) < GIMBAL_LOCK_MARGIN_RAD;
    const stepDeg = previousSample
      ? wrapDegrees(sample.headingDeg - previousSample.headingDeg)
      : Infinity;
    previousSample = sample;
    if (isAtGimbalLock && Math.abs(stepDeg) > MAX_STEP_AT_GIMBAL_LOCK_DEG) return null;

    filtered = filterOrientation(filtered, sample);
    return filtered;
  };
}

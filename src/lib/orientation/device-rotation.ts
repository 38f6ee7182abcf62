import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { getDirectionAngles } from '~/lib/projection/direction';
import type { DeviceRotation, MotionService } from '~/services/sensors';

import type { CameraOrientation } from './camera-orientation';

/**
 * Returns the direction of the back camera, with `headingDeg` measured from magnetic north.
 * Returns null unless all three angles are finite: Android yields NaN near the upright pose.
 */
export function toMagneticOrientation(
  { alpha, beta, gamma }: DeviceRotation,
  northAxis: MotionService['northAxis'],
): CameraOrientation | null {
  if (![alpha, beta, gamma].every(Number.isFinite)) return null;

  // The camera looks along the device's negative z axis, rotated by Rz(yaw)·Rx(beta)·Ry(gamma).
  const yawRad = northAxis === 'x' ? alpha + Math.PI / 2 : alpha;
  const sinBetaCosGamma = Math.sin(beta) * Math.cos(gamma);
  const east = -Math.cos(yawRad) * Math.sin(gamma) - Math.sin(yawRad) * sinBetaCosGamma;
  const north = -Math.sin(yawRad) * Math.sin(gamma) + Math.cos(yawRad) * sinBetaCosGamma;
  const up = -Math.cos(beta) * Math.cos(gamma);
  const { bearingDeg, elevationDeg } = getDirectionAngles({ east, north, up });

  return {
    headingDeg: bearingDeg,
    pitchDeg: elevationDeg,
    rollDeg: Math.atan2(Math.cos(beta) * Math.sin(gamma), Math.sin(beta)) / RADIANS_PER_DEGREE,
  };
}

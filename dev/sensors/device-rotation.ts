import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { DeviceRotation, MotionService } from '~/services/sensors';

/** Below this value of cos(beta), `alpha` and `gamma` turn about the same axis. */
const GIMBAL_LOCK_THRESHOLD = 1e-9;

/**
 * Returns the angles that `DeviceMotion` reports for a camera direction.
 * `orientation.headingDeg` is measured from magnetic north: subtract the declination first.
 */
export function toDeviceRotation(
  orientation: CameraOrientation,
  northAxis: MotionService['northAxis'],
): DeviceRotation {
  const headingRad = orientation.headingDeg * RADIANS_PER_DEGREE;
  const pitchRad = orientation.pitchDeg * RADIANS_PER_DEGREE;
  const rollRad = orientation.rollDeg * RADIANS_PER_DEGREE;
  const [sinHeading, cosHeading] = [Math.sin(headingRad), Math.cos(headingRad)];
  const [sinPitch, cosPitch] = [Math.sin(pitchRad), Math.cos(pitchRad)];
  const [sinRoll, cosRoll] = [Math.sin(rollRad), Math.cos(rollRad)];

  // The world components of the device's top edge (y), and the vertical ones of x and z.
  const yEast = cosHeading * sinRoll - sinHeading * sinPitch * cosRoll;
  const yNorth = -sinHeading * sinRoll - cosHeading * sinPitch * cosRoll;
  const yUp = cosPitch * cosRoll;
  const xUp = -cosPitch * sinRoll;
  const zUp = -sinPitch;

  const cosBeta = Math.hypot(yEast, yNorth);
  const isGimbalLock = cosBeta < GIMBAL_LOCK_THRESHOLD;
  const yawRad = isGimbalLock ? rollRad - headingRad : Math.atan2(-yEast, yNorth);
  const alphaDeg = yawRad / RADIANS_PER_DEGREE - (northAxis === 'x' ? 90 : 0);

  return {
    alpha: wrapDegrees(alphaDeg) * RADIANS_PER_DEGREE,
    beta: Math.atan2(yUp, cosBeta),
    gamma: isGimbalLock ? 0 : Math.atan2(-xUp, zUp),
  };
}

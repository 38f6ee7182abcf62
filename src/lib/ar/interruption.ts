import type { SensorState } from './sensor-store';

/** `measuring` is the silent photo that gives the focal length. */
export type CameraStatus = 'starting' | 'measuring' | 'ready' | 'failed';

/** A reason why the overlay cannot be drawn. */
export type Interruption =
  | 'cameraFailed'
  | 'servicesDisabled'
  | 'positionUnavailable'
  | 'positionDelayed'
  | 'motionSilent'
  | 'positionWaiting'
  | 'starting';

/** Returns the most serious interruption, or null when every input of the overlay is live. */
export function getInterruption(
  { positionStatus, motionStatus, sample }: SensorState,
  cameraStatus: CameraStatus,
): Interruption | null {
  if (cameraStatus === 'failed') return 'cameraFailed';
  if (positionStatus === 'servicesDisabled') return 'servicesDisabled';
  if (positionStatus === 'unavailable') return 'positionUnavailable';
  if (motionStatus === 'silent') return 'motionSilent';
  if (positionStatus === 'delayed') return 'positionDelayed';
  if (positionStatus === 'waiting') return 'positionWaiting';
  if (cameraStatus !== 'ready' || !sample) return 'starting';
  return null;
}

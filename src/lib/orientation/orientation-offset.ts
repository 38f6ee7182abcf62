import { normalizeDegrees } from '~/lib/geo/angles';

import type { CameraOrientation } from './camera-orientation';

/** Angles to add to an orientation: the magnetic declination, or the user's alignment. */
export interface OrientationOffset {
  headingDeg: number;
  pitchDeg: number;
}

export const ZERO_OFFSET: OrientationOffset = { headingDeg: 0, pitchDeg: 0 };

export function applyOffset(
  orientation: CameraOrientation,
  offset: OrientationOffset,
): CameraOrientation {
  'worklet';
  return {
    headingDeg: normalizeDegrees(orientation.headingDeg + offset.headingDeg),
    pitchDeg: orientation.pitchDeg + offset.pitchDeg,
    rollDeg: orientation.rollDeg,
  };
}

import { normalizeDegrees, wrapDegrees } from '~/lib/geo/angles';

import type { CameraOrientation } from './camera-orientation';

/** The weight of the newest sample in the low-pass filter. */
const SMOOTHING_FACTOR = 0.2;

function stepTowards(currentDeg: number, targetDeg: number): number {
  return currentDeg + SMOOTHING_FACTOR * wrapDegrees(targetDeg - currentDeg);
}

/**
 * Applies one step of the low-pass filter, along the shorter arc of each angle. With no
 * `previous` value the filter starts at `sample`, so the view never swings in from north.
 */
export function filterOrientation(
  previous: CameraOrientation | null,
  sample: CameraOrientation,
): CameraOrientation {
  if (!previous) return sample;
  return {
    headingDeg: normalizeDegrees(stepTowards(previous.headingDeg, sample.headingDeg)),
    pitchDeg: stepTowards(previous.pitchDeg, sample.pitchDeg),
    rollDeg: wrapDegrees(stepTowards(previous.rollDeg, sample.rollDeg)),
  };
}

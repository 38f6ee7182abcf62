import { wrapDegrees } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { OrientationOffset } from '~/lib/orientation/orientation-offset';

/** The true direction of what the user aims at. */
export interface AlignmentTarget {
  bearingDeg: number;
  /** Null when the target's height is unknown, so that it cannot correct pitch. */
  elevationDeg: number | null;
}

/** About twice the usual error of a phone's compass, and of its tilt. */
const MAX_PLAUSIBLE_HEADING_DEG = 20;
const MAX_PLAUSIBLE_PITCH_DEG = 5;

/**
 * Returns the offset that turns `measured`, the uncorrected orientation of a camera whose axis is
 * on `target`, into the truth. A target without an elevation keeps the pitch of `previous`.
 */
export function computeCorrection(
  measured: CameraOrientation,
  target: AlignmentTarget,
  previous: OrientationOffset,
): OrientationOffset {
  return {
    headingDeg: wrapDegrees(target.bearingDeg - measured.headingDeg),
    pitchDeg:
      target.elevationDeg === null ? previous.pitchDeg : target.elevationDeg - measured.pitchDeg,
  };
}

/** Whether the user more likely aimed at the wrong thing than the sensors were this far off. */
export function isImplausible({ headingDeg, pitchDeg }: OrientationOffset): boolean {
  return (
    Math.abs(headingDeg) > MAX_PLAUSIBLE_HEADING_DEG || Math.abs(pitchDeg) > MAX_PLAUSIBLE_PITCH_DEG
  );
}

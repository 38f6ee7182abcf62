import { normalizeDegrees, RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import { findNearest, getBearingDeg } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { clampValue } from '~/lib/numbers/clamp-value';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { getTipHeightM, type Turbine } from '~/lib/projects/project';

export const MIN_PITCH_DEG = -15;
/** Beyond this the sectors of the landscape stray over 2 px from the projection. */
export const MAX_PITCH_DEG = 25;

/** A project wider than this does not fit the view, so the view starts on its nearest turbine. */
const MAX_CENTERED_SPAN_DEG = 40;
const MAX_INITIAL_PITCH_DEG = 18;

/** A tip this far above the centre of the view still has room for its label below the controls. */
const MAX_TIP_OFFSET_DEG = 10;

/** Faces the middle of `turbines`, tilted up only as far as the nearest one needs. */
export function getInitialOrientation(
  position: Position,
  turbines: readonly Turbine[],
): CameraOrientation {
  const nearest = findNearest(position, turbines);
  if (!nearest) return { headingDeg: 0, pitchDeg: 0, rollDeg: 0 };
  const offsetsDeg = turbines.map((turbine) =>
    wrapDegrees(getBearingDeg(position, turbine) - nearest.bearingDeg),
  );
  const leftDeg = Math.min(...offsetsDeg);
  const rightDeg = Math.max(...offsetsDeg);
  const centerDeg = rightDeg - leftDeg <= MAX_CENTERED_SPAN_DEG ? (leftDeg + rightDeg) / 2 : 0;
  const tipDeg = Math.atan2(getTipHeightM(nearest.item), nearest.distanceM) / RADIANS_PER_DEGREE;
  return {
    headingDeg: normalizeDegrees(nearest.bearingDeg + centerDeg),
    pitchDeg: clampValue(tipDeg - MAX_TIP_OFFSET_DEG, 0, MAX_INITIAL_PITCH_DEG),
    rollDeg: 0,
  };
}

/** Turns right by `headingChangeDeg` and up by `pitchChangeDeg`, within the pitch limits. */
export function turnOrientation(
  { headingDeg, pitchDeg }: CameraOrientation,
  headingChangeDeg: number,
  pitchChangeDeg: number,
): CameraOrientation {
  'worklet';
  return {
    headingDeg: normalizeDegrees(headingDeg + headingChangeDeg),
    pitchDeg: clampValue(pitchDeg + pitchChangeDeg, MIN_PITCH_DEG, MAX_PITCH_DEG),
    rollDeg: 0,
  };
}

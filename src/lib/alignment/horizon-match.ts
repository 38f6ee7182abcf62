import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { OrientationOffset } from '~/lib/orientation/orientation-offset';
import type { ScreenPoint } from '~/lib/projection/camera';
import { getHorizontalFovDeg, type Viewport } from '~/lib/projection/viewport';
import {
  BEARING_STEP_DEG,
  getProfileElevationDeg,
  type HorizonProfile,
} from '~/lib/terrain/horizon-profile';

/** A flatter skyline has no feature that stands out from the forest on it. */
const MIN_RELIEF_DEG = 1;

/** Whether the skyline within the camera's view varies enough in height to be matched. */
export function hasEnoughRelief(
  { elevationsDeg }: HorizonProfile,
  { headingDeg, rollDeg }: CameraOrientation,
  viewport: Viewport,
): boolean {
  const halfFovDeg = getHorizontalFovDeg(viewport, rollDeg) / 2;
  let lowestDeg = Infinity;
  let highestDeg = -Infinity;
  for (let offsetDeg = -halfFovDeg; offsetDeg <= halfFovDeg; offsetDeg += BEARING_STEP_DEG) {
    const elevationDeg = getProfileElevationDeg(elevationsDeg, headingDeg + offsetDeg);
    lowestDeg = Math.min(lowestDeg, elevationDeg);
    highestDeg = Math.max(highestDeg, elevationDeg);
  }
  return highestDeg - lowestDeg > MIN_RELIEF_DEG;
}

/** Returns the part of a drag that runs rightwards along the horizon, as an angle. */
export function getDragAngleDeg(dragPx: ScreenPoint, rollDeg: number, viewport: Viewport): number {
  // On the screen the horizon is rotated by -roll.
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  const alongHorizonPx = dragPx.x * Math.cos(rollRad) - dragPx.y * Math.sin(rollRad);
  return alongHorizonPx / viewport.focalLengthPx / RADIANS_PER_DEGREE;
}

/**
 * Returns the correction that moves the drawing `angleDeg` to the right. Pitch is kept: forest
 * raises the real skyline above the terrain's, so a vertical match would add an error.
 */
export function shiftCorrection(
  correction: OrientationOffset,
  angleDeg: number,
): OrientationOffset {
  return { ...correction, headingDeg: wrapDegrees(correction.headingDeg - angleDeg) };
}

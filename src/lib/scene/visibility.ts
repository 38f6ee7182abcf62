import { getCurvatureDropM } from '~/lib/geo/great-circle';
import { getTipHeightM, type TurbineDimensions } from '~/lib/projects/project';

export type Visibility = 'full' | 'partial' | 'bladesOnly' | 'occluded';

/** The share of the tower that may be occluded in a fully visible turbine: the model's own error. */
const FULL_VISIBILITY_TOLERANCE = 0.05;

export function classifyVisibility(
  dimensions: TurbineDimensions,
  occludedHeightM: number,
): Visibility {
  if (occludedHeightM >= getTipHeightM(dimensions)) return 'occluded';
  if (occludedHeightM >= dimensions.hubHeightM) return 'bladesOnly';
  return occludedHeightM > dimensions.hubHeightM * FULL_VISIBILITY_TOLERANCE ? 'partial' : 'full';
}

/**
 * Returns how much of a turbine lies below the horizon of a smooth earth, whose surface is at the
 * lower of the two grounds. `riseM` is the turbine's ground above the observer's.
 */
export function getHeightBelowHorizonM(
  distanceM: number,
  eyeHeightM: number,
  riseM: number,
): number {
  // The drop is quadratic in distance, so its value at 1 m is the coefficient.
  const horizonDistanceM = Math.sqrt((eyeHeightM + Math.max(0, -riseM)) / getCurvatureDropM(1));
  if (distanceM <= horizonDistanceM) return 0;
  return Math.max(0, getCurvatureDropM(distanceM - horizonDistanceM) - Math.max(0, riseM));
}

import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { getBearingDeg, getCurvatureDropM, getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

import type { Direction } from './direction';

export interface Eye extends Position {
  /** The ground under the observer, above sea level. */
  groundElevationM: number | null;
  eyeHeightM: number;
}

/** The vertical plane that stands on a point of the ground and faces the observer. */
export interface Placement {
  distanceM: number;
  bearingDeg: number;
  sinBearing: number;
  cosBearing: number;
  /** The point's ground above the observer's. */
  riseM: number;
  /** The height of the point above the eye's horizontal plane, after the curvature drop. */
  baseHeightM: number;
}

/** Keeps the plane off the eye, where directions are undefined. */
const MIN_PLANE_DISTANCE_M = 1;

/** When either ground elevation is unknown, both count as equal. */
export function createPlacement(
  eye: Eye,
  position: Position,
  groundElevationM: number | null,
): Placement {
  const distanceM = getDistanceM(eye, position);
  const bearingDeg = getBearingDeg(eye, position);
  const riseM =
    groundElevationM === null || eye.groundElevationM === null
      ? 0
      : groundElevationM - eye.groundElevationM;
  return {
    distanceM,
    bearingDeg,
    sinBearing: Math.sin(bearingDeg * RADIANS_PER_DEGREE),
    cosBearing: Math.cos(bearingDeg * RADIANS_PER_DEGREE),
    riseM,
    baseHeightM: riseM - getCurvatureDropM(distanceM) - eye.eyeHeightM,
  };
}

/** Returns the vector in metres to the point `heightM` above the base and `rightM` to its right. */
export function getPlacedDirection(placement: Placement, heightM: number, rightM = 0): Direction {
  const distanceM = Math.max(placement.distanceM, MIN_PLANE_DISTANCE_M);
  return {
    east: placement.sinBearing * distanceM + placement.cosBearing * rightM,
    north: placement.cosBearing * distanceM - placement.sinBearing * rightM,
    up: placement.baseHeightM + heightM,
  };
}

/** Returns the elevation angle of the point `heightM` above the base. */
export function getPlacedElevationDeg(placement: Placement, heightM: number): number {
  const distanceM = Math.max(placement.distanceM, MIN_PLANE_DISTANCE_M);
  return Math.atan2(placement.baseHeightM + heightM, distanceM) / RADIANS_PER_DEGREE;
}

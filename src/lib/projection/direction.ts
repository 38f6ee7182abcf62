import { normalizeDegrees, RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { clampValue } from '~/lib/numbers/clamp-value';

/** A vector from the observer's eye, in the local horizontal frame. Its length is arbitrary. */
export interface Direction {
  east: number;
  north: number;
  up: number;
}

export interface DirectionAngles {
  /** Clockwise from true north, in [0, 360). */
  bearingDeg: number;
  /** Positive above the horizontal plane. */
  elevationDeg: number;
}

/** Returns the unit vector at `bearingDeg` and `elevationDeg`. */
export function createDirection(bearingDeg: number, elevationDeg: number): Direction {
  'worklet';
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const elevationRad = elevationDeg * RADIANS_PER_DEGREE;
  const horizontalLength = Math.cos(elevationRad);
  return {
    east: Math.sin(bearingRad) * horizontalLength,
    north: Math.cos(bearingRad) * horizontalLength,
    up: Math.sin(elevationRad),
  };
}

export function getDirectionAngles({ east, north, up }: Direction): DirectionAngles {
  'worklet';
  return {
    bearingDeg: normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE),
    elevationDeg: Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
  };
}

export function getDotProduct(first: Direction, second: Direction): number {
  'worklet';
  return first.east * second.east + first.north * second.north + first.up * second.up;
}

/** Returns `first × firstWeight + second × secondWeight`. */
export function combineDirections(
  first: Direction,
  firstWeight: number,
  second: Direction,
  secondWeight: number,
): Direction {
  'worklet';
  return {
    east: first.east * firstWeight + second.east * secondWeight,
    north: first.north * firstWeight + second.north * secondWeight,
    up: first.up * firstWeight + second.up * secondWeight,
  };
}

/** Returns the angle between two unit vectors. */
export function getSeparationDeg(first: Direction, second: Direction): number {
  'worklet';
  return Math.acos(clampValue(getDotProduct(first, second), -1, 1)) / RADIANS_PER_DEGREE;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent of `angleDeg` in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent of `angleDeg` in [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  'worklet';
  return normalizeDegrees(angleDeg + 180) - 180;
}

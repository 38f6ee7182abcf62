import { type Bounds, isWithinBounds, type Position } from '~/lib/geo/position';

function getPositionKey({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

/**
 * Whether an edit put a turbine outside `bounds`, as an import, typed coordinates or another
 * alternative can. Turbines that the user has merely panned away from do not count.
 */
export function hasNewPositionOutside(
  bounds: Bounds,
  previousPositions: readonly Position[],
  positions: readonly Position[],
): boolean {
  const previousKeys = new Set(previousPositions.map(getPositionKey));
  return positions.some(
    (position) => !isWithinBounds(position, bounds) && !previousKeys.has(getPositionKey(position)),
  );
}

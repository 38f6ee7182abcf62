import { parseCoordinatePair, parseSingleValue } from '~/lib/coordinates/parse-coordinates';
import { isNorthing, MAX_RT90_EASTING_M } from '~/lib/coordinates/resolve-position';
import { isWithinBounds, SWEDEN_BOUNDS } from '~/lib/geo/position';

export type CoordinateKind = 'northing' | 'easting' | 'latitude' | 'longitude' | 'pair';

/** Tells a coordinate from a height or a count in the same range. */
const COORDINATE_PRECISION = /\d{5}|\d\D\d{3}|[°º] ?\d|[.,]\d+ ?[°º]/;

function classifyPair(cell: string): CoordinateKind | null {
  const { value, error } = parseCoordinatePair(cell);
  if (value) return isWithinBounds(value, SWEDEN_BOUNDS) ? 'pair' : null;
  return error === 'rt90' || error === 'localSweref' ? 'pair' : null;
}

/** Returns what `cell` holds if it looks like a coordinate in Sweden, in any Swedish system. */
export function classifyCell(cell: string): CoordinateKind | null {
  if (!COORDINATE_PRECISION.test(cell)) return null;
  const { value } = parseSingleValue(cell);
  if (!value) return classifyPair(cell);
  const { number, isGrid } = value;
  if (isNorthing(number)) return 'northing';
  if (isGrid) return number > 0 && number <= MAX_RT90_EASTING_M ? 'easting' : null;
  if (number >= SWEDEN_BOUNDS.south && number <= SWEDEN_BOUNDS.north) return 'latitude';
  return number >= SWEDEN_BOUNDS.west && number <= SWEDEN_BOUNDS.east ? 'longitude' : null;
}

/** Returns the most frequent kind, provided that a third of the non-empty `cells` are of it. */
export function classifyColumn(cells: string[]): CoordinateKind | null {
  const kinds = cells.filter((cell) => cell !== '').map(classifyCell);
  let bestKind: CoordinateKind | null = null;
  let bestCount = 0;
  for (const kind of new Set(kinds)) {
    const count = kinds.filter((otherKind) => otherKind === kind).length;
    if (kind !== null && count > bestCount) [bestKind, bestCount] = [kind, count];
  }
  return bestCount * 3 >= kinds.length ? bestKind : null;
}

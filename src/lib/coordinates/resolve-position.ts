import { isWithinBounds, type Position, SWEDEN_BOUNDS } from '~/lib/geo/position';

import {
  acceptValue,
  type CoordinateAxis,
  type CoordinateError,
  type CoordinateResult,
  rejectValue,
} from './coordinate-result';
import type { CoordinateValue } from './coordinate-value';
import { convertFromSweref, SWEREF_RANGES_M } from './sweref';

export const MAX_RT90_EASTING_M = 1_950_000;

/** Every Swedish grid has its northings in one range, and its eastings far below it. */
export function isNorthing(valueM: number): boolean {
  return valueM >= SWEREF_RANGES_M.northing.min && valueM <= SWEREF_RANGES_M.northing.max;
}

/**
 * The local zones centre their eastings on 150,000 m and reach about 300,000 m in the far north.
 * In SWEREF 99 TM, Sweden begins at 265,000 m in Bohuslän and at 340,000 m north of Värmland.
 */
function isLocalZoneEasting(eastingM: number, northingM: number): boolean {
  return eastingM < (northingM > 6_750_000 ? 320_000 : 250_000);
}

function resolveGridPosition(northingM: number, eastingM: number): CoordinateResult<Position> {
  if (isNorthing(eastingM) && !isNorthing(northingM)) return rejectValue('wrongAxis');
  if (!isNorthing(northingM) || eastingM < 0) return rejectValue('gridRange');
  if (eastingM > MAX_RT90_EASTING_M) return rejectValue('gridRange');
  if (eastingM > SWEREF_RANGES_M.easting.max) return rejectValue('rt90');
  if (isLocalZoneEasting(eastingM, northingM)) return rejectValue('localSweref');
  return acceptValue(convertFromSweref({ northingM, eastingM }));
}

export function getRangeError(degrees: number, axis: CoordinateAxis): CoordinateError | null {
  if (axis === 'lat') return Math.abs(degrees) <= 90 ? null : 'latitudeRange';
  return Math.abs(degrees) <= 180 ? null : 'longitudeRange';
}

function isEastFirst(first: CoordinateValue, second: CoordinateValue): boolean {
  if (first.axis === 'lat' || second.axis === 'lon') return false;
  if (first.axis === 'lon' || second.axis === 'lat') return true;
  if (first.isGrid) return first.number < second.number;
  if (first.axis === null && second.axis === null) return false;
  // Swedish maps call north X and GIS calls east X. In Sweden only one reading is possible.
  if (isWithinBounds({ lat: first.number, lon: second.number }, SWEDEN_BOUNDS)) return false;
  if (isWithinBounds({ lat: second.number, lon: first.number }, SWEDEN_BOUNDS)) return true;
  return first.axis === 'x' || second.axis === 'y';
}

/** Combines two values in written order. Degrees without letters are latitude, then longitude. */
export function resolvePosition(
  first: CoordinateValue,
  second: CoordinateValue,
): CoordinateResult<Position> {
  const valueError = first.error ?? second.error;
  if (valueError) return rejectValue(valueError);
  if (first.axis !== null && first.axis === second.axis) return rejectValue('sameAxis');
  if (first.isGrid !== second.isGrid) return rejectValue('mixedSystems');

  const [north, east] = isEastFirst(first, second) ? [second, first] : [first, second];
  if (north.isGrid) return resolveGridPosition(north.number, east.number);
  const rangeError = getRangeError(north.number, 'lat') ?? getRangeError(east.number, 'lon');
  return rangeError
    ? rejectValue(rangeError)
    : acceptValue({ lat: north.number, lon: east.number });
}

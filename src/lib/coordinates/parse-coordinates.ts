import { isWithinBounds, type Position, SWEDEN_BOUNDS } from '~/lib/geo/position';

import {
  acceptValue,
  type CoordinateAxis,
  type CoordinateResult,
  rejectValue,
} from './coordinate-result';
import { type CoordinateValue, hasUnknownText, parseCoordinateValue } from './coordinate-value';
import { normalizeCoordinateText } from './normalize-coordinate-text';
import { getRangeError, resolvePosition } from './resolve-position';

type ValuePair = [CoordinateValue, CoordinateValue];

/** A separator, or the character after which a pair can continue without one ("59.8N13.8E"). */
const SPLIT_POINT = /[ ,;]+|[°'"a-zåäö](?=[\da-zåäö])|\d(?=[a-zåäö])/g;

/** Commas and spaces also occur inside a value, so this tries every possible split of `text`. */
function findValuePairs(text: string): ValuePair[] {
  const pairs: ValuePair[] = [];
  for (const match of text.matchAll(SPLIT_POINT)) {
    const splitIndex = match.index + match[0].length;
    const first = parseCoordinateValue(text.slice(0, splitIndex).replace(/[ ,;]+$/, ''));
    const second = first && parseCoordinateValue(text.slice(splitIndex));
    if (!first || !second) continue;
    const isLabelled = first.axis !== null && second.axis !== null;
    if (isLabelled || first.spacedPartCount === second.spacedPartCount) pairs.push([first, second]);
  }
  return pairs;
}

function resolveValuePairs(pairs: ValuePair[]): CoordinateResult<Position> {
  const results = pairs.map(([first, second]) => resolvePosition(first, second));
  const [position, ...otherPositions] = results.flatMap(({ value }) => value ?? []);
  if (!position) {
    const errorOfOneSystem = results.find(({ error }) => error !== 'mixedSystems');
    return errorOfOneSystem ?? results[0] ?? rejectValue('malformedPair');
  }
  const isUnique = otherPositions.every(
    ({ lat, lon }) => lat === position.lat && lon === position.lon,
  );
  return isUnique ? acceptValue(position) : rejectValue('ambiguous');
}

/** Parses a position in degrees or in SWEREF 99 TM. docs/files.md lists the spellings. */
export function parseCoordinatePair(text: string): CoordinateResult<Position> {
  const { value: normalizedText, error } = normalizeCoordinateText(text);
  if (error) return rejectValue(error);
  if (hasUnknownText(normalizedText)) return rejectValue('unknownText');

  const pairs = findValuePairs(normalizedText);
  const result = resolveValuePairs(pairs);
  if (!parseCoordinateValue(normalizedText)) return result;

  // The text is also valid as one value. "59,13" is a latitude, but "6635745,433369" is a pair,
  // and so is "60 15" since it lies in Sweden.
  const isGridPair = pairs.some(([first, second]) => first.isGrid && second.isGrid);
  const isSpacedPair =
    /^\d+ [\d.,]+$/.test(normalizedText) &&
    result.value !== null &&
    isWithinBounds(result.value, SWEDEN_BOUNDS);
  return isGridPair || isSpacedPair ? result : rejectValue('singleValue');
}

/** Parses one value in degrees or grid metres, without checking its range. */
export function parseSingleValue(text: string): CoordinateResult<CoordinateValue> {
  const { value: normalizedText, error } = normalizeCoordinateText(text);
  if (error) return rejectValue(error);
  const value = parseCoordinateValue(normalizedText);
  if (value) return acceptValue(value);
  return rejectValue(hasUnknownText(normalizedText) ? 'unknownText' : 'malformedValue');
}

function parseAxisValue(text: string, axis: CoordinateAxis): CoordinateResult<CoordinateValue> {
  const { value, error } = parseSingleValue(text);
  if (error) return rejectValue(error);
  const oppositeAxis = axis === 'lat' ? 'lon' : 'lat';
  return value.axis === oppositeAxis ? rejectValue('wrongAxis') : acceptValue({ ...value, axis });
}

/** Parses one latitude or longitude, and returns it in decimal degrees. */
export function parseCoordinate(text: string, axis: CoordinateAxis): CoordinateResult<number> {
  const { value, error } = parseAxisValue(text, axis);
  if (error) return rejectValue(error);
  if (value.isGrid) return rejectValue('gridNeedsPair');
  const valueError = value.error ?? getRangeError(value.number, axis);
  return valueError ? rejectValue(valueError) : acceptValue(value.number);
}

/** Parses a position whose halves are in separate fields or cells, in degrees or SWEREF 99 TM. */
export function parseCoordinateFields(
  northText: string,
  eastText: string,
): CoordinateResult<Position> {
  const north = parseAxisValue(northText, 'lat');
  if (north.error) return rejectValue(north.error);
  const east = parseAxisValue(eastText, 'lon');
  if (east.error) return rejectValue(east.error);
  return resolvePosition(north.value, east.value);
}

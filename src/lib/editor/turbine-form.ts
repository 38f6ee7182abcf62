import { parseCoordinatePair } from '~/lib/coordinates/parse-coordinates';
import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { parseDecimal } from '~/lib/numbers/parse-decimal';
import type { TurbineValues } from '~/lib/projects/create-project';
import type { TurbineDimensions } from '~/lib/projects/project';

import type { PositionTexts, TurbineFormTexts, TurbineFormValues } from './form-schemas';
import type { TurbineSize } from './layout-edits';

/** The turbine that the form opens with. One that is being added has a size but no position. */
export type InitialTurbine = TurbineValues | TurbineSize;

/** Six decimals of a degree are about 0.1 m. */
const FIELD_DECIMAL_COUNT = 6;
/** A smaller move is a correction of the coordinates, which leaves the ground as it was. */
const MAX_SAME_GROUND_DISTANCE_M = 10;

function roundForField(value: number): number {
  return Number(value.toFixed(FIELD_DECIMAL_COUNT));
}

/** Writes no thousands separator, since `parseDecimal` reads a comma as the decimal one. */
export function formatFieldNumber(value: number | null, decimalSeparator: string): string {
  return value === null ? '' : String(roundForField(value)).replace('.', decimalSeparator);
}

/** Uses decimal points in both languages, as `formatPosition` does. */
export function createPositionTexts({ lat, lon }: Position): PositionTexts {
  return { lat: formatFieldNumber(lat, '.'), lon: formatFieldNumber(lon, '.') };
}

export function createDimensionsTexts(
  dimensions: TurbineDimensions,
  decimalSeparator: string,
): TurbineFormTexts['dimensions'] {
  return {
    hubHeightM: formatFieldNumber(dimensions.hubHeightM, decimalSeparator),
    rotorDiameterM: formatFieldNumber(dimensions.rotorDiameterM, decimalSeparator),
  };
}

export function createTurbineFormTexts(
  initial: InitialTurbine,
  decimalSeparator: string,
): TurbineFormTexts {
  return {
    position: 'lat' in initial ? createPositionTexts(initial) : { lat: '', lon: '' },
    dimensions: createDimensionsTexts(initial, decimalSeparator),
    groundElevationM:
      'lat' in initial ? formatFieldNumber(initial.groundElevationM, decimalSeparator) : '',
    appliesSizeToAll: false,
  };
}

/** Returns `original` when the field still shows it, since the field shows it rounded. */
function restorePrecision(value: number, original: number | null | undefined): number {
  return original != null && value === roundForField(original) ? original : value;
}

/** Values that were not edited keep their precision, and an unedited size keeps its source. */
export function applyTurbineForm(
  initial: InitialTurbine,
  values: TurbineFormValues,
): TurbineValues {
  const original: Partial<TurbineValues> = initial;
  const hubHeightM = restorePrecision(values.dimensions.hubHeightM, initial.hubHeightM);
  const rotorDiameterM = restorePrecision(values.dimensions.rotorDiameterM, initial.rotorDiameterM);
  const isResized = hubHeightM !== initial.hubHeightM || rotorDiameterM !== initial.rotorDiameterM;
  return {
    lat: restorePrecision(values.position.lat, original.lat),
    lon: restorePrecision(values.position.lon, original.lon),
    hubHeightM,
    rotorDiameterM,
    groundElevationM:
      values.groundElevationM === null
        ? null
        : restorePrecision(values.groundElevationM, original.groundElevationM),
    dimensionsSource: isResized ? 'entered' : initial.dimensionsSource,
  };
}

function hasOneExtraCharacter(text: string, otherText: string): boolean {
  if (text.length !== otherText.length + 1) return false;
  const extraIndex = text.split('').findIndex((character, index) => character !== otherText[index]);
  return text.slice(extraIndex + 1) === otherText.slice(extraIndex);
}

/**
 * Returns the pair that was pasted into a field, over its old text or beside it. Returns null for
 * a keystroke, since a pair that is being typed is valid before it is complete.
 */
export function findPastedPair(previousText: string, text: string): Position | null {
  if (hasOneExtraCharacter(text, previousText) || hasOneExtraCharacter(previousText, text)) {
    return null;
  }
  return (
    parseCoordinatePair(text).value ?? parseCoordinatePair(text.replace(previousText, '')).value
  );
}

/** Whether the turbine has been moved while the field still holds its old ground elevation. */
export function isElevationStale(
  initial: InitialTurbine,
  position: Position,
  elevationText: string,
): boolean {
  if (!('lat' in initial) || initial.groundElevationM === null) return false;
  const isMoved = getDistanceM(initial, position) > MAX_SAME_GROUND_DISTANCE_M;
  return isMoved && parseDecimal(elevationText) === roundForField(initial.groundElevationM);
}

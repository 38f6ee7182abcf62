import { type CoordinateResult, rejectValue } from '~/lib/coordinates/coordinate-result';
import { parseCoordinateFields, parseCoordinatePair } from '~/lib/coordinates/parse-coordinates';
import { findUnsupportedSystem } from '~/lib/coordinates/system-names';
import type { Position } from '~/lib/geo/position';

import type { ColumnMapping } from './layout';

/** Returns the one cell that holds a whole position, or the north and the east cell. */
export function getPositionCells(cells: string[], mapping: ColumnMapping): string[] {
  const { north, east, position } = mapping;
  const columnIndexes = position === undefined ? [north, east] : [position];
  return columnIndexes.map((index) => (index === undefined ? '' : (cells[index] ?? '')));
}

/** A header that names an unsupported system rejects every row, whatever the values look like. */
export function createPositionReader(
  headers: string[],
  mapping: ColumnMapping,
): (cells: string[]) => CoordinateResult<Position> {
  const headerText = getPositionCells(headers, mapping).join(' ').toLowerCase();
  const unsupportedSystem = findUnsupportedSystem(headerText);
  return (cells) => {
    if (unsupportedSystem) return rejectValue(unsupportedSystem);
    const [firstCell = '', secondCell] = getPositionCells(cells, mapping);
    return secondCell === undefined
      ? parseCoordinatePair(firstCell)
      : parseCoordinateFields(firstCell, secondCell);
  };
}

import * as z from 'zod/mini';

import { convertFromSweref, SWEREF_RANGES_M } from '~/lib/coordinates/sweref';
import type { Position } from '~/lib/geo/position';
import { parseDecimal } from '~/lib/numbers/parse-decimal';

import { COLUMN_TITLES, type ColumnName } from './columns';

const MAX_SIZE_M = 1000;

export interface SheetRow {
  /** Such as `Sheet "Vindkraftverk", row 12`. */
  location: string;
  cells: Partial<Record<ColumnName, unknown>>;
}

export interface RegistryTurbine {
  areaId: string;
  areaName: string | null;
  municipality: string | null;
  /** Null when the coordinates are empty or (0, 0). */
  position: Position | null;
  groundElevationM: number | null;
  totalHeightM: number | null;
  hubHeightM: number | null;
  rotorDiameterM: number | null;
}

export function parseTurbine(row: SheetRow): RegistryTurbine {
  const areaId = readText(row, 'areaId');
  if (areaId === null) throw createCellError(row, 'areaId', 'an area id');
  return {
    areaId,
    areaName: readText(row, 'areaName'),
    municipality: readText(row, 'municipality'),
    position: readPosition(row),
    groundElevationM: readNumber(row, 'groundElevation'),
    totalHeightM: readSizeM(row, 'totalHeight'),
    hubHeightM: readSizeM(row, 'hubHeight'),
    rotorDiameterM: readSizeM(row, 'rotorDiameter'),
  };
}

/** Returns null for an empty cell. Padding is removed, and inner whitespace becomes one space. */
export function readText({ cells }: SheetRow, column: ColumnName): string | null {
  const text = String(cells[column] ?? '');
  return text.normalize('NFC').replace(/\s+/g, ' ').trim() || null;
}

/** Returns `YYYY-MM-DD`, or null for an empty cell. */
export function readDate(row: SheetRow, column: ColumnName): string | null {
  const cell = row.cells[column];
  const text = cell instanceof Date ? cell.toISOString() : readText(row, column);
  if (text === null) return null;
  const isoDate = text.replace(/^(\d{4})[-/.]?(\d\d)[-/.]?(\d\d)(?:[T ].*)?$/, '$1-$2-$3');
  if (z.iso.date().safeParse(isoDate).success) return isoDate;
  throw createCellError(row, column, 'a date cell or YYYY-MM-DD');
}

function readNumber(row: SheetRow, column: ColumnName): number | null {
  const cell = row.cells[column];
  if (typeof cell === 'number') return cell;
  const text = readText(row, column);
  // The registry writes a hyphen for an unknown value.
  if (text === null || text === '-') return null;
  const value = parseDecimal(text);
  if (value === null) throw createCellError(row, column, 'a number');
  return value;
}

function readSizeM(row: SheetRow, column: ColumnName): number | null {
  const sizeM = readNumber(row, column);
  if (sizeM === null || (sizeM >= 0 && sizeM <= MAX_SIZE_M)) return sizeM;
  throw createCellError(row, column, `a size of 0–${MAX_SIZE_M} m`);
}

function readPosition(row: SheetRow): Position | null {
  if (!readNumber(row, 'northing') && !readNumber(row, 'easting')) return null;
  return convertFromSweref({
    northingM: readCoordinateM(row, 'northing'),
    eastingM: readCoordinateM(row, 'easting'),
  });
}

function readCoordinateM(row: SheetRow, column: 'northing' | 'easting'): number {
  const { min, max } = SWEREF_RANGES_M[column];
  const coordinateM = readNumber(row, column);
  if (coordinateM !== null && coordinateM >= min && coordinateM <= max) return coordinateM;
  throw createCellError(row, column, `a SWEREF 99 TM ${column} of ${min}–${max}`);
}

function createCellError(row: SheetRow, column: ColumnName, expected: string): Error {
  const text = readText(row, column);
  const actual = text === null ? 'an empty cell' : `"${text}"`;
  return new Error(
    `${row.location}, column "${COLUMN_TITLES[column]}": expected ${expected}, found ${actual}`,
  );
}

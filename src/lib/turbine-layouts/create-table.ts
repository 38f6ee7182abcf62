import { parseDecimal } from '~/lib/numbers/parse-decimal';

import { isAboveSeaLevel, isKnownHeader } from './column-headers';
import { classifyCell } from './coordinate-cells';
import { detectPositionColumns, detectValueColumns } from './detect-columns';
import { findBest } from './find-best';
import type { LayoutTable, TableRow } from './layout';
import { IMPORT_LIMITS } from './layout-error';

/** The header is among this many first non-empty rows. */
const MAX_HEADER_INDEX = 30;
const NO_UNIT = /^[[(]?[-–°][)\]]?$/;

/** Returns the index of the header's first row, and the index after its last. */
type HeaderRange = [startIndex: number, endIndex: number];

function getFilledCells({ cells }: TableRow): string[] {
  return cells.filter((cell) => cell !== '');
}

function hasCoordinates(row: TableRow): boolean {
  const kinds = getFilledCells(row).flatMap((cell) => classifyCell(cell) ?? []);
  return kinds.length >= 2 || kinds.includes('pair');
}

function countKnownHeaders(row: TableRow): number {
  return hasCoordinates(row) ? 0 : getFilledCells(row).filter(isKnownHeader).length;
}

/** A second header row holds system names above the axes, or units below the names. */
function isHeaderContinuation(row: TableRow | undefined): boolean {
  if (!row) return false;
  const wordCount = getFilledCells(row).filter((cell) => !NO_UNIT.test(cell)).length;
  return countKnownHeaders(row) === wordCount;
}

function isTitle(row: TableRow | undefined): boolean {
  return row !== undefined && getFilledCells(row).length === 1 && row.cells[0] !== '';
}

/** A merged cell that says "above sea level" also applies to the nameless cells on its right. */
function joinHeaderCells(headerRows: TableRow[], index: number): string {
  const cells = headerRows.map((row) => row.cells[index] ?? '');
  const topCells = headerRows[0]?.cells.slice(0, index) ?? [];
  const mergedCell = topCells.filter((cell) => cell !== '').at(-1) ?? '';
  if (cells[0] === '' && cells[1] && isAboveSeaLevel(mergedCell)) cells[0] = mergedCell;
  return cells.join(' ').trim();
}

function findHeaderRange(rows: TableRow[]): HeaderRange {
  const firstRows = rows.slice(0, MAX_HEADER_INDEX);
  const bestRow = findBest(firstRows, (row) => [countKnownHeaders(row)]);
  if (bestRow && countKnownHeaders(bestRow) >= 2) {
    const index = rows.indexOf(bestRow);
    return [
      isHeaderContinuation(rows[index - 1]) && !isTitle(rows[index - 1]) ? index - 1 : index,
      isHeaderContinuation(rows[index + 1]) ? index + 2 : index + 1,
    ];
  }
  // Without known names, a header is a row of words directly above the first coordinates.
  const coordinatesIndex = firstRows.findIndex(hasCoordinates);
  const dataIndex = coordinatesIndex < 0 ? 1 : coordinatesIndex;
  const [rowAbove, dataRow] = [rows[dataIndex - 1], rows[dataIndex]];
  if (!rowAbove || !dataRow) return [0, 0];
  const cellsAbove = getFilledCells(rowAbove);
  if (cellsAbove.some((cell) => parseDecimal(cell) !== null)) return [0, 0];
  const isHeader = cellsAbove.length >= Math.min(2, getFilledCells(dataRow).length);
  return [isHeader ? dataIndex - 1 : dataIndex, dataIndex];
}

function countUsedColumns({ cells }: TableRow): number {
  let count = cells.length;
  while (count > 0 && cells[count - 1] === '') count -= 1;
  return count;
}

/**
 * Returns the index of the first row that is the header of another table, whose sizes stand in
 * other columns, or Infinity. A header that is repeated, as on each page of a PDF, is not one.
 */
function findOtherTableIndex(dataRows: TableRow[], headerRows: TableRow[]): number {
  const describeColumns = ({ cells }: TableRow): string =>
    JSON.stringify(detectValueColumns(cells));
  const knownColumns = headerRows.map(describeColumns);
  const index = dataRows.findIndex(
    (row) =>
      row.cells.every((cell) => parseDecimal(cell) === null) &&
      countKnownHeaders(row) >= 2 &&
      !knownColumns.includes(describeColumns(row)),
  );
  return index < 0 ? Infinity : index;
}

/**
 * Finds the header among the non-empty `rows`, and detects the columns' roles. A row with cells
 * beyond the header is rejected: an unquoted delimiter has shifted its values.
 */
export function createTable(rows: TableRow[], sheetName: string | null = null): LayoutTable {
  const columnCount = rows.reduce((count, row) => Math.max(count, countUsedColumns(row)), 0);
  if (columnCount > IMPORT_LIMITS.maxColumnCount) {
    const headers = new Array<string>(columnCount).fill('');
    return { sheetName, headers, titleRows: [], rows, detectedMapping: {} };
  }

  const [startIndex, endIndex] = findHeaderRange(rows);
  const headerRows = rows.slice(startIndex, endIndex);
  const headers = Array.from({ length: columnCount }, (_, index) =>
    joinHeaderCells(headerRows, index),
  );
  const maxCellCount = headerRows.at(-1)?.cells.length ?? Infinity;
  const otherTableIndex = findOtherTableIndex(rows.slice(endIndex), headerRows);
  const dataRows = rows.slice(endIndex).map((row, index): TableRow => {
    if (index >= otherTableIndex) return { ...row, cause: 'files.causes.otherTable' };
    return countUsedColumns(row) > maxCellCount ? { ...row, cause: 'files.causes.cellCount' } : row;
  });
  return {
    sheetName,
    headers,
    titleRows: rows.slice(0, startIndex),
    rows: dataRows,
    detectedMapping: {
      ...detectValueColumns(headers),
      ...detectPositionColumns(headers, dataRows),
    },
  };
}

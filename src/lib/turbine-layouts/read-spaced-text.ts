import { createTable } from './create-table';
import { detectPositionColumns } from './detect-columns';
import type { LayoutTable, TableRow } from './layout';
import { findFirstAxis, splitSpacedLine } from './split-spaced-line';

/** Longer lines are prose, and would make the cell pattern slow. */
const MAX_LINE_LENGTH = 1000;
const HEADER_LINE_COUNT = 30;

function splitRows(text: string): TableRow[] {
  const lines = text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim());
  const shortLines = lines.filter((line) => line.length <= MAX_LINE_LENGTH);
  const firstAxis = findFirstAxis(shortLines.slice(0, HEADER_LINE_COUNT));
  return lines.flatMap((line, index): TableRow[] => {
    if (line === '') return [];
    const number = index + 1;
    const cells = line.length > MAX_LINE_LENGTH ? [line] : splitSpacedLine(line, firstAxis);
    return [cells ? { number, cells } : { number, cells: [line], cause: 'coordinates.ambiguous' }];
  });
}

function getMedianCellCount(rows: TableRow[]): number {
  const cellCounts = rows
    .filter(({ cause }) => cause !== 'coordinates.ambiguous')
    .map(({ cells }) => cells.length)
    .sort((first, second) => first - second);
  return cellCounts[Math.floor(cellCounts.length / 2)] ?? 0;
}

/**
 * Reads a table whose columns only spaces separate, as copied from a PDF. An empty cell leaves no
 * trace there, so a row or a header with an unusual cell count cannot be matched to the columns.
 */
export function readSpacedText(text: string): LayoutTable {
  const allRows = splitRows(text);
  const table = createTable(allRows);
  const columnCount = getMedianCellCount(table.rows);
  const rows = table.rows.map(({ number, cells, cause }): TableRow =>
    cells.length === columnCount
      ? { number, cells }
      : { number, cells, cause: cause ?? 'files.causes.cellCount' },
  );

  const leadingRows = allRows.slice(0, allRows.length - rows.length);
  const headerRows = leadingRows.slice(table.titleRows.length);
  const isAligned = headerRows.every(({ cells }) => cells.length === columnCount);
  if (isAligned) return { ...table, headers: table.headers.slice(0, columnCount), rows };

  const headers = new Array<string>(columnCount).fill('');
  const detectedMapping = detectPositionColumns(headers, rows);
  return { ...table, headers, titleRows: leadingRows, rows, detectedMapping };
}

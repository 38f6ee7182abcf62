import { createTable } from './create-table';
import { detectPositionColumns } from './detect-columns';
import type { LayoutTable, TableRow } from './layout';

const NORTHING = '[67] ?\\d{3} ?\\d{3}(?:[.,]\\d+)?';
const EASTING = '\\d{3} ?\\d{3}(?:[.,]\\d+)?';
const GRID_PAIRS = [`(${NORTHING}) +(${EASTING})`, `(${EASTING}) +(${NORTHING})`].map(
  (pattern) => new RegExp(`(^| )${pattern}(?= |$)`),
);

/** A unit or a bracketed remark belongs to the word or number before it. */
const CELL = /\S+(?: +(?:\([^)]*\)|\[[^\]]*\]|(?:m|möh|m\.ö\.h\.?|height|diameter)(?= |$)))*/gi;

/** Removes the spaces that group the digits of a SWEREF 99 TM pair. */
function joinGroupedDigits(line: string): string {
  const pattern = GRID_PAIRS.find((gridPair) => gridPair.test(line));
  if (!pattern) return line;
  return line.replace(pattern, (_match, space: string, first: string, second: string) =>
    [space, first.replaceAll(' ', ''), ' ', second.replaceAll(' ', '')].join(''),
  );
}

/**
 * Reads a table whose columns only spaces separate, as copied from a PDF. An empty cell leaves no
 * trace there, so a row or a header with an unusual cell count cannot be matched to the columns.
 */
export function readSpacedText(text: string): LayoutTable {
  const allRows = text.split('\n').flatMap((line, index): TableRow[] => {
    const cells = joinGroupedDigits(line.replace(/\s/g, ' ')).match(CELL);
    return cells ? [{ number: index + 1, cells }] : [];
  });
  const table = createTable(allRows);
  const cellCounts = table.rows
    .map(({ cells }) => cells.length)
    .sort((first, second) => first - second);
  const columnCount = cellCounts[Math.floor(cellCounts.length / 2)] ?? 0;
  const rows = table.rows.map(({ number, cells }): TableRow =>
    cells.length === columnCount
      ? { number, cells }
      : { number, cells, cause: 'files.causes.cellCount' },
  );
  const headers = table.headers.filter((header) => header !== '');
  if (headers.length === columnCount) return { ...table, headers, rows };

  const emptyHeaders = new Array<string>(columnCount).fill('');
  return {
    ...table,
    headers: emptyHeaders,
    titleRows: allRows.slice(0, allRows.length - rows.length),
    rows,
    detectedMapping: detectPositionColumns(emptyHeaders, rows),
  };
}

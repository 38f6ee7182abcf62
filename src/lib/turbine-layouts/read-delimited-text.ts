import Papa from 'papaparse';

import { createTable } from './create-table';
import { countSamplePositions } from './detect-columns';
import { findBest } from './find-best';
import { hasPositionColumns, type LayoutTable, type TableRow } from './layout';
import { IMPORT_LIMITS, LayoutError } from './layout-error';
import { readSpacedText } from './read-spaced-text';

const DELIMITERS = ['\t', ';', ',', '|'];

const SCIENTIFIC_NUMBER = /^[+-]?\d[.,](\d{5,})e\+?(\d\d?)$/i;

interface ParsedText {
  table: LayoutTable;
  /** The row where a quote opens without closing, which swallows the rows after it. */
  unclosedQuoteRowNumber: number | null;
}

/** Expands scientific notation, unless it has lost digits as Excel's "6,61E+06" has. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  const [, decimals, exponent] = SCIENTIFIC_NUMBER.exec(text) ?? [];
  const isExact = decimals !== undefined && decimals.length >= Number(exponent);
  return isExact ? String(Number(text.replace(',', '.'))) : text;
}

function parseText(text: string, delimiter: string): ParsedText {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let unclosedQuoteRowNumber: number | null = null;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) unclosedQuoteRowNumber ??= rowNumber;
      if (!data.some((cell) => cell.trim() !== '')) return;
      rows.push({ number: rowNumber, cells: data.map(cleanCell) });
      if (rows.length > IMPORT_LIMITS.maxRowCount) parser.abort();
    },
  });
  if (rows.length > IMPORT_LIMITS.maxRowCount) throw new LayoutError('tooManyRows');
  return { table: createTable(rows), unclosedQuoteRowNumber };
}

function scoreTable({ table: { headers, rows, detectedMapping } }: ParsedText): number[] {
  return [
    countSamplePositions(headers, rows, detectedMapping),
    Object.keys(detectedMapping).length,
    headers.length,
  ];
}

/**
 * Reads CSV, TSV or a pasted table. The delimiter is the one that yields turbines: Papa Parse's
 * guess counts fields, which title rows and decimal commas mislead.
 */
export function readDelimitedText(sourceText: string): LayoutTable {
  const text = sourceText.replace(/\r+\n?/g, '\n');
  const candidates = DELIMITERS.filter((delimiter) => text.includes(delimiter)).map((delimiter) =>
    parseText(text, delimiter),
  );
  // Splitting at a delimiter that the text lacks keeps each line whole, for one position a line.
  if (!text.includes('\t')) candidates.push(parseText(text, '\t'));
  const best = findBest(candidates, scoreTable);
  if (best?.unclosedQuoteRowNumber) {
    throw new LayoutError('unclosedQuote', String(best.unclosedQuoteRowNumber));
  }
  if (best && hasPositionColumns(best.table.detectedMapping)) return best.table;

  const spacedTable = readSpacedText(text);
  return hasPositionColumns(spacedTable.detectedMapping)
    ? spacedTable
    : (best?.table ?? spacedTable);
}

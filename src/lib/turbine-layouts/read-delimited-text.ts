import Papa from 'papaparse';

import { createTable } from './create-table';
import { countSamplePositions } from './detect-columns';
import { findBest } from './find-best';
import { hasPositionColumns, type LayoutTable, type TableRow } from './layout';
import { IMPORT_LIMITS, LayoutError } from './layout-error';
import { readSpacedText } from './read-spaced-text';

const DELIMITERS = ['\t', ';', ',', '|'];
/** Holds the title rows, the header and the rows from which the columns are detected. */
const DELIMITER_SAMPLE_ROW_COUNT = 50;

const SCIENTIFIC_NUMBER = /^[+-]?\d[.,](\d{5,})e\+?(\d\d?)$/i;

interface ParsedRows {
  rows: TableRow[];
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

/** Parses the first `maxRowCount` non-empty rows. */
function parseRows(text: string, delimiter: string | undefined, maxRowCount: number): ParsedRows {
  const parsed: ParsedRows = { rows: [], unclosedQuoteRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before it reports the first row.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) parsed.unclosedQuoteRowNumber ??= rowNumber;
      if (data.every((cell) => cell.trim() === '')) return;
      parsed.rows.push({ number: rowNumber, cells: data.map(cleanCell) });
      if (parsed.rows.length >= maxRowCount) parser.abort();
    },
  });
  return parsed;
}

/**
 * Returns the delimiter that yields turbines. Papa Parse's `delimitersToGuess` takes the most even
 * field count, which is the decimal comma's in "59,63;15,09" and below an unpadded title row.
 */
function findDelimiter(text: string): string | undefined {
  // A tab that the text lacks keeps each line whole, which reads one position a line.
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter === '\t' || text.includes(delimiter),
  );
  return findBest(delimiters, (delimiter) => {
    const { headers, rows, detectedMapping } = createTable(
      parseRows(text, delimiter, DELIMITER_SAMPLE_ROW_COUNT).rows,
    );
    const positionCount = countSamplePositions(headers, rows, detectedMapping);
    return [positionCount, Object.keys(detectedMapping).length, headers.length];
  });
}

/** Reads CSV, TSV or a pasted table. */
export function readDelimitedText(sourceText: string): LayoutTable {
  const text = sourceText.replace(/\r+\n?/g, '\n');
  const { maxRowCount } = IMPORT_LIMITS;
  const { rows, unclosedQuoteRowNumber } = parseRows(text, findDelimiter(text), maxRowCount + 1);
  if (rows.length > maxRowCount) throw new LayoutError('tooManyRows');
  if (unclosedQuoteRowNumber)
    throw new LayoutError('unclosedQuote', String(unclosedQuoteRowNumber));

  const table = createTable(rows);
  if (hasPositionColumns(table.detectedMapping)) return table;
  const spacedTable = readSpacedText(text);
  return hasPositionColumns(spacedTable.detectedMapping) ? spacedTable : table;
}

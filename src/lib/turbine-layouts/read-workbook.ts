import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { createTable } from './create-table';
import type { LayoutTable, TableRow } from './layout';
import { BYTES_PER_MEGABYTE, IMPORT_LIMITS, LayoutError } from './layout-error';

/** Holds the row limit's worth of rows with 40 columns. */
const ROW_COUNT_SAMPLE_BYTES = 4 * BYTES_PER_MEGABYTE;

/** Reads only the archive's directory. fflate never inflates an entry beyond its listed size. */
function checkArchive(bytes: Uint8Array): void {
  let unpackedSizeBytes = 0;
  let isWorkbook = false;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedSizeBytes += originalSize;
      isWorkbook ||= name === 'xl/workbook.xml';
      return false;
    },
  });
  if (!isWorkbook) throw new LayoutError('unsupportedFormat');
  if (unpackedSizeBytes > IMPORT_LIMITS.maxUnpackedSizeMb * BYTES_PER_MEGABYTE) {
    throw new LayoutError('unpackedTooLarge');
  }
}

/** Parsing a long sheet takes far longer than counting the filled rows at its start. */
function checkRowCount(sheetXml: Uint8Array): void {
  const opening = strFromU8(sheetXml.subarray(0, ROW_COUNT_SAMPLE_BYTES), true);
  const filledRows = opening.split('</row>').filter((row) => /<\/(?:v|is)>/.test(row));
  if (filledRows.length > IMPORT_LIMITS.maxRowCount) throw new LayoutError('tooManyRows');
}

async function parseSheets(bytes: Uint8Array): Promise<Sheet[]> {
  checkArchive(bytes);
  const entries = unzipSync(bytes, { filter: ({ name }) => /\.(?:xml|rels)$/.test(name) });
  for (const [name, content] of Object.entries(entries)) {
    if (name.startsWith('xl/worksheets/')) checkRowCount(content);
  }
  // read-excel-file inflates an entry of 512 kB or more in a Worker, which Hermes lacks. It reads
  // an archive without compression on the calling thread.
  return readXlsxFile(zipSync(entries, { level: 0 }));
}

function formatCell(value: unknown): string {
  // Excel stores 17 digits and shows 15, so 166.5 can arrive as 166.50000000000003.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  // A date has no meaning in any role. It only has to be recognizable in a rejection.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return String(value ?? '').trim();
}

/** Returns one table for each sheet. */
export async function readWorkbook(bytes: Uint8Array): Promise<LayoutTable[]> {
  const sheets = await parseSheets(bytes).catch((error: unknown) => {
    throw error instanceof LayoutError ? error : new LayoutError('damagedWorkbook');
  });
  return sheets.map(({ sheet, data }) => {
    const rows: TableRow[] = [];
    for (const [index, values] of data.entries()) {
      if (values.every((value) => value === null)) continue;
      rows.push({ number: index + 1, cells: values.map(formatCell) });
    }
    return createTable(rows, sheet);
  });
}

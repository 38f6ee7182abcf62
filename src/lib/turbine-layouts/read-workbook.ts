import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { createTable } from './create-table';
import type { LayoutTable, TableRow } from './layout';
import { LayoutError } from './layout-error';
import { unpackWorkbook } from './unpack-workbook';

async function parseSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readXlsxFile(await unpackWorkbook(bytes));
  } catch (error) {
    throw error instanceof LayoutError ? error : new LayoutError('damagedWorkbook');
  }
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
  const sheets = await parseSheets(bytes);
  return sheets.map(({ sheet, data }) => {
    const rows: TableRow[] = [];
    for (const [index, values] of data.entries()) {
      if (values.every((value) => value === null)) continue;
      rows.push({ number: index + 1, cells: values.map(formatCell) });
    }
    return createTable(rows, sheet);
  });
}

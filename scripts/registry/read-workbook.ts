import readXlsxFile, { type Sheet } from 'read-excel-file/node';

import { findHeader, formatColumnTitles, type Header } from './columns';
import type { SheetRow } from './parse-row';

export interface RegistryWorkbook {
  rows: SheetRow[];
  turbineSheetNames: string[];
  ignoredSheetNames: string[];
}

interface SheetWithHeader extends Sheet {
  header: Header;
}

/** Reads the rows of every sheet that lists turbines. */
export async function readRegistryWorkbook(filePath: string): Promise<RegistryWorkbook> {
  const sheets = (await readSheets(filePath)).map((sheet) => ({
    ...sheet,
    header: findHeader(sheet.data),
  }));
  const turbineSheets = sheets.filter(isTurbineSheet);
  if (turbineSheets.length === 0) {
    const causes = sheets.map(describeMissingColumns).join('. ');
    throw new Error(`No sheet has the turbine columns. ${causes}`);
  }
  return {
    rows: turbineSheets.flatMap(readRows),
    turbineSheetNames: turbineSheets.map(({ sheet }) => sheet),
    ignoredSheetNames: sheets.filter((sheet) => !isTurbineSheet(sheet)).map(({ sheet }) => sheet),
  };
}

async function readSheets(filePath: string): Promise<Sheet[]> {
  try {
    return await readXlsxFile(filePath);
  } catch (error) {
    throw new Error(`${filePath} is not a readable .xlsx workbook (${String(error)})`);
  }
}

/** A sheet with turbine ids counts even when incomplete, so that it cannot be dropped unnoticed. */
function isTurbineSheet({ header }: SheetWithHeader): boolean {
  return header.missingColumns.length === 0 || header.columnNames.includes('turbineId');
}

function describeMissingColumns({ sheet, header }: SheetWithHeader): string {
  return `Sheet "${sheet}" lacks the required columns ${formatColumnTitles(header.missingColumns)}`;
}

function readRows(sheet: SheetWithHeader): SheetRow[] {
  const { columnNames, missingColumns, rowIndex: headerRowIndex } = sheet.header;
  if (missingColumns.length > 0) throw new Error(describeMissingColumns(sheet));
  const repeatedName = columnNames.find((name, index) => name && columnNames.indexOf(name) < index);
  if (repeatedName) {
    const title = formatColumnTitles([repeatedName]);
    throw new Error(`Sheet "${sheet.sheet}" has more than one column ${title}`);
  }

  return sheet.data.flatMap((cells, rowIndex) => {
    const entries = columnNames.flatMap((name, index) => (name ? [[name, cells[index]]] : []));
    if (rowIndex <= headerRowIndex || entries.every(([, cell]) => cell == null)) return [];
    const location = `Sheet "${sheet.sheet}", row ${rowIndex + 1}`;
    return [{ location, cells: Object.fromEntries(entries) }];
  });
}

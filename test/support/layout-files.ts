import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import type { TurbineValues } from '~/lib/projects/create-project';
import type { Layout, LayoutSource } from '~/lib/turbine-layouts/layout';
import { readLayoutText } from '~/lib/turbine-layouts/read-layout';
import { readTurbines } from '~/lib/turbine-layouts/read-turbines';
import type { PickedFile } from '~/services/files';

export type SheetRows = (string | number | null)[][];

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

export function openPickedFile(filePath: string): PickedFile {
  return createPickedFile(path.basename(filePath), new Uint8Array(readFileSync(filePath)));
}

/** Returns what the preview shows before the user changes a sheet or a column. */
export function getInitialLayout(source: LayoutSource): Layout {
  if (source.format === 'project') return source.layout;
  const [table] = source.tables;
  return readTurbines(table, table.detectedMapping);
}

export function readTextLayout(...lines: string[]): Layout {
  return getInitialLayout(readLayoutText(lines.join('\n')));
}

export function readTextTurbines(...lines: string[]): TurbineValues[] {
  return readTextLayout(...lines).alternatives.flatMap(({ turbines }) =>
    turbines.map(({ values }) => values),
  );
}

function formatSheetXml(rows: SheetRows): string {
  const rowElements = rows.map((values, rowIndex) => {
    const cellElements = values.map((value, columnIndex) => {
      const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      if (value === null) return '';
      if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
      return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal xlsx file of up to 26 columns. Text is written without XML escaping. */
export function createWorkbook(
  sheets: Record<string, SheetRows>,
  extraEntries: Record<string, Uint8Array> = {},
): Uint8Array {
  const entries = { ...extraEntries };
  let sheetElements = '';
  let relationshipElements = '';
  Object.entries(sheets).forEach(([name, rows], index) => {
    const id = index + 1;
    entries[`xl/worksheets/sheet${id}.xml`] = strToU8(formatSheetXml(rows));
    sheetElements += `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`;
    relationshipElements += `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`;
  });
  entries['xl/workbook.xml'] = strToU8(
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements}</sheets></workbook>`,
  );
  entries['xl/_rels/workbook.xml.rels'] = strToU8(
    `<Relationships>${relationshipElements}</Relationships>`,
  );
  return zipSync(entries);
}

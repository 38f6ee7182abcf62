import type { PickedFile } from '~/services/files';

import { decodeText } from './decode-text';
import { hasPositionColumns, type LayoutSource, type LayoutTable } from './layout';
import { BYTES_PER_MEGABYTE, IMPORT_LIMITS, LayoutError } from './layout-error';
import { readDelimitedText } from './read-delimited-text';
import { readGeoJson } from './read-geojson';
import { readWorkbook } from './read-workbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files, and of .xlsx files with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** PDF, RTF, XML (KML, GPX, HTML), a shapefile's .prj, and binary data. */
const UNSUPPORTED_CONTENT = /^(?:%PDF|\{\\rtf|<[?!a-z]|(?:PROJ|GEOG)CR?S\[)|\0/i;
/** Also JSON behind a comment or a code fence, whose commas must not be read as a table's. */
const JSON_CONTENT = /^(?:\[\s*)?\{|\{\s*"type"\s*:/;
const OPENING_LENGTH = 1024;

function checkSize(sizeBytes: number): void {
  if (sizeBytes > IMPORT_LIMITS.maxFileSizeMb * BYTES_PER_MEGABYTE) {
    throw new LayoutError('fileTooLarge');
  }
}

/** Keeps the tables that have positions, else those in which the user can choose the columns. */
function selectTables(allTables: LayoutTable[]): [LayoutTable, ...LayoutTable[]] {
  const filledTables = allTables.filter(({ rows }) => rows.length > 0);
  const layoutTables = filledTables.filter(({ detectedMapping }) =>
    hasPositionColumns(detectedMapping),
  );
  const tables =
    layoutTables.length > 0
      ? layoutTables
      : filledTables.filter(({ headers }) => headers.length > 1);
  const [firstTable, ...otherTables] = tables;
  if (!firstTable) throw new LayoutError('noTable');
  for (const { headers, rows } of tables) {
    if (rows.length > IMPORT_LIMITS.maxRowCount) throw new LayoutError('tooManyRows');
    if (headers.length > IMPORT_LIMITS.maxColumnCount) throw new LayoutError('tooManyColumns');
  }
  return [firstTable, ...otherTables];
}

/** Reads a pasted table or GeoJSON. Throws a `LayoutError` when all of it is unusable. */
export function readLayoutText(text: string): LayoutSource {
  checkSize(text.length);
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  if (opening === '') throw new LayoutError('empty');
  if (UNSUPPORTED_CONTENT.test(opening)) throw new LayoutError('unsupportedFormat');
  if (!JSON_CONTENT.test(opening))
    return { format: 'text', tables: selectTables([readDelimitedText(text)]) };
  const source = readGeoJson(text.trim());
  return source.format === 'project' ? source : { ...source, tables: selectTables(source.tables) };
}

/** The content decides the format, since pickers and mail programs change names and types. */
export async function readLayoutFile(file: PickedFile): Promise<LayoutSource> {
  checkSize(file.sizeBytes);
  const bytes = await file.readBytes();
  checkSize(bytes.length);
  const hasSignature = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) throw new LayoutError('legacyWorkbook');
  if (hasSignature(ZIP_SIGNATURE))
    return { format: 'xlsx', tables: selectTables(await readWorkbook(bytes)) };
  return readLayoutText(decodeText(bytes));
}

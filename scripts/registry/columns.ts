/** The export's column titles. The other columns, operator names among them, are never read. */
export const COLUMN_TITLES = {
  turbineId: 'Verk-ID',
  areaId: 'Områdes-ID',
  areaName: 'Projekteringsområde',
  status: 'Status',
  northing: 'N-Koordinat',
  easting: 'E-Koordinat',
  groundElevation: 'Markhöjd (m)',
  totalHeight: 'Totalhöjd (m)',
  hubHeight: 'Navhöjd (m)',
  rotorDiameter: 'Rotordiameter (m)',
  municipality: 'Kommun',
  lastSaved: 'Senast sparad',
} as const;

export type ColumnName = keyof typeof COLUMN_TITLES;

const COLUMN_NAMES = Object.keys(COLUMN_TITLES) as ColumnName[];
const OPTIONAL_COLUMNS: ColumnName[] = ['turbineId', 'groundElevation'];
const MAX_HEADER_ROW_INDEX = 20;

export interface Header {
  rowIndex: number;
  /** The column of each cell in the header row, and undefined for a column that is not read. */
  columnNames: (ColumnName | undefined)[];
  missingColumns: ColumnName[];
}

/** Ignores letter case, whitespace, separators and a trailing unit in metres. */
function normalizeTitle(title: string): string {
  return title
    .normalize('NFC')
    .toLowerCase()
    .replace(/[([]m[)\]]\s*$/, '')
    .replace(/[^\p{L}\d]/gu, '');
}

const COLUMN_NAMES_BY_TITLE = new Map(
  COLUMN_NAMES.map((name) => [normalizeTitle(COLUMN_TITLES[name]), name]),
);

function readHeader(cells: readonly unknown[], rowIndex: number): Header {
  const columnNames = cells.map((cell) => COLUMN_NAMES_BY_TITLE.get(normalizeTitle(String(cell))));
  const missingColumns = COLUMN_NAMES.filter(
    (name) => !OPTIONAL_COLUMNS.includes(name) && !columnNames.includes(name),
  );
  return { rowIndex, columnNames, missingColumns };
}

/** Returns the first of the leading rows that lacks the fewest required columns. */
export function findHeader(rows: readonly (readonly unknown[])[]): Header {
  return rows
    .slice(0, MAX_HEADER_ROW_INDEX + 1)
    .map(readHeader)
    .reduce(
      (best, header) => (header.missingColumns.length < best.missingColumns.length ? header : best),
      readHeader([], 0),
    );
}

export function formatColumnTitles(columnNames: readonly ColumnName[]): string {
  return columnNames.map((name) => `"${COLUMN_TITLES[name]}"`).join(', ');
}

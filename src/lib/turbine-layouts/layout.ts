import type { CoordinateError } from '~/lib/coordinates/coordinate-result';
import type { TurbineValues } from '~/lib/projects/create-project';
import { type DimensionsSource, isSizeAssumed, type Project } from '~/lib/projects/project';
import type { ValidationCode } from '~/lib/projects/project-schema';

const MAX_QUOTED_LENGTH = 60;

export const COLUMN_ROLES = [
  'north',
  'east',
  'position',
  'hubHeight',
  'rotorDiameter',
  'totalHeight',
  'groundElevation',
  'alternative',
  'dimensionsSource',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The index of the column that each role reads. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

/** The i18n key of the reason why a row holds no turbine. */
export type RejectionCause =
  | `coordinates.${CoordinateError}`
  | ValidationCode
  | `files.causes.${'cellCount' | 'otherTable' | 'summaryRow' | 'notNumber' | 'ambiguousNumber' | 'notPoint' | 'invalidFeature'}`;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. For GeoJSON, the feature's number. */
  number: number;
  cells: string[];
  /** Set when the format's reader already found the row unusable. */
  cause?: RejectionCause;
}

export interface LayoutTable {
  sheetName: string | null;
  /** One for each column, and empty where a column has no name. */
  headers: string[];
  /** The non-empty rows above the header. */
  titleRows: TableRow[];
  /** The non-empty rows below the header. */
  rows: TableRow[];
  detectedMapping: ColumnMapping;
}

export interface ImportedTurbine {
  rowNumber: number;
  values: TurbineValues;
  assumedFields: ('hubHeightM' | 'rotorDiameterM')[];
  /** The row's total height contradicts its hub height and rotor diameter, which were kept. */
  hasTotalMismatch: boolean;
}

export interface RejectedRow {
  rowNumber: number;
  cause: RejectionCause;
  /** The offending cells. */
  text: string;
}

export interface ImportedAlternative {
  /** Null when the source does not name it. */
  name: string | null;
  turbines: ImportedTurbine[];
}

export interface Layout {
  alternatives: ImportedAlternative[];
  activeAlternativeIndex: number;
  rejectedRows: RejectedRow[];
}

/** The fields that only an exported project carries. */
export type ProjectMetadata = Pick<
  Project,
  'name' | 'notes' | 'status' | 'municipality' | 'wind' | 'unpositionedTurbineCount' | 'isAppealed'
>;

export type LayoutSource =
  | { format: 'text' | 'xlsx' | 'geojson'; tables: [LayoutTable, ...LayoutTable[]] }
  | { format: 'project'; metadata: ProjectMetadata; layout: Layout };

/** For a turbine that arrives with its `dimensionsSource`, which does not tell the fields apart. */
export function getAssumedFields(
  dimensionsSource: DimensionsSource,
): ImportedTurbine['assumedFields'] {
  return isSizeAssumed({ dimensionsSource }) ? ['hubHeightM', 'rotorDiameterM'] : [];
}

export function hasPositionColumns({ north, east, position }: ColumnMapping): boolean {
  return position !== undefined || (north !== undefined && east !== undefined);
}

export function getColumnRole(mapping: ColumnMapping, columnIndex: number): ColumnRole | null {
  return COLUMN_ROLES.find((role) => mapping[role] === columnIndex) ?? null;
}

/** A column has one role and a role one column. A position is in one column or in two. */
export function assignColumnRole(
  mapping: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnMapping {
  const nextMapping = { ...mapping };
  const previousRole = getColumnRole(mapping, columnIndex);
  if (previousRole) delete nextMapping[previousRole];
  if (role === 'north' || role === 'east') delete nextMapping.position;
  if (role === 'position') {
    delete nextMapping.north;
    delete nextMapping.east;
  }
  return role ? { ...nextMapping, [role]: columnIndex } : nextMapping;
}

/** Returns an excerpt of `cells` that lets the user recognize the row. */
export function quoteCells(cells: string[]): string {
  const text = cells.filter((cell) => cell !== '').join('; ');
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

import { findUnsupportedSystem } from '~/lib/coordinates/system-names';

import { type AxisHeader, getAxisHeader, getValueRole } from './column-headers';
import { classifyColumn, type CoordinateKind } from './coordinate-cells';
import { findBest } from './find-best';
import type { ColumnMapping, TableRow } from './layout';
import { createPositionReader, getPositionCells } from './read-position';

/** The count of rows whose values decide what a column holds. */
const SAMPLE_ROW_COUNT = 20;

interface CoordinateColumn {
  index: number;
  axis: AxisHeader['axis'] | 'both';
  isGrid: boolean;
  headerStyle: AxisHeader['style'] | null;
  unsupportedSystem: string | null;
}

interface PositionCandidate {
  mapping: ColumnMapping;
  isNamed: boolean;
  isGrid: boolean;
}

const AXIS_OF_KIND: Record<CoordinateKind, CoordinateColumn['axis']> = {
  northing: 'north',
  latitude: 'north',
  easting: 'east',
  longitude: 'east',
  pair: 'both',
};

function describeColumn(header: string, index: number, rows: TableRow[]): CoordinateColumn | null {
  if (getValueRole(header)) return null;
  const kind = classifyColumn(rows.map(({ cells }) => cells[index] ?? ''));
  const axisHeader = getAxisHeader(header);
  const isGrid = kind === 'northing' || kind === 'easting';
  // Any degrees are valid somewhere, so there a name outranks the values, unless it is X or Y.
  const isNameDecisive = !isGrid && kind !== 'pair' && axisHeader?.style !== 'cartesian';
  const valueAxis = kind && AXIS_OF_KIND[kind];
  const axis = isNameDecisive ? (axisHeader?.axis ?? valueAxis) : (valueAxis ?? axisHeader?.axis);
  if (!axis) return null;
  const unsupportedSystem = findUnsupportedSystem(header.toLowerCase());
  return { index, axis, isGrid, headerStyle: axisHeader?.style ?? null, unsupportedSystem };
}

/**
 * An RT 90 northing is within a few kilometres of the SWEREF one, so values cannot tell them apart.
 * The partner is the column named in the same style, else the one at the same rank.
 */
function findNorthColumn(
  east: CoordinateColumn,
  columns: CoordinateColumn[],
): CoordinateColumn | undefined {
  const related = columns.filter(
    ({ headerStyle, unsupportedSystem }) =>
      headerStyle === east.headerStyle && unsupportedSystem === east.unsupportedSystem,
  );
  const allNorths = columns.filter(({ axis }) => axis === 'north');
  const norths = related.filter(({ axis, isGrid }) => axis === 'north' && isGrid === east.isGrid);
  const easts = related.filter(({ axis, isGrid }) => axis === 'east' && isGrid === east.isGrid);
  if (norths.length > 0) return norths[Math.min(easts.indexOf(east), norths.length - 1)];
  const isOnlyPair = columns.length === 2 && allNorths.length === 1;
  return isOnlyPair ? allNorths[0] : undefined;
}

function listPositionCandidates(columns: CoordinateColumn[]): PositionCandidate[] {
  return columns.flatMap((column): PositionCandidate[] => {
    const traits = { isNamed: column.headerStyle !== null, isGrid: column.isGrid };
    if (column.axis === 'both') return [{ mapping: { position: column.index }, ...traits }];
    const north = column.axis === 'east' ? findNorthColumn(column, columns) : undefined;
    return north ? [{ mapping: { north: north.index, east: column.index }, ...traits }] : [];
  });
}

/** Counts the valid positions in the first rows. */
export function countSamplePositions(
  headers: string[],
  rows: TableRow[],
  mapping: ColumnMapping,
): number {
  const readPosition = createPositionReader(headers, mapping);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return sampleRows.filter(({ cells, cause }) => !cause && readPosition(cells).value).length;
}

/** Of equally complete systems SWEREF 99 TM wins, since degrees are often rounded. */
export function detectPositionColumns(headers: string[], rows: TableRow[]): ColumnMapping {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columns = headers.flatMap(
    (header, index) => describeColumn(header, index, sampleRows) ?? [],
  );
  const best = findBest(listPositionCandidates(columns), ({ mapping, isNamed, isGrid }) => {
    const positionCount = countSamplePositions(headers, rows, mapping);
    const filledRows = rows.filter(({ cells }) => !getPositionCells(cells, mapping).includes(''));
    return [positionCount > 0, isNamed, positionCount, filledRows.length, isGrid];
  });
  return best?.mapping ?? {};
}

/** Of several columns with the same role, the first is read. */
export function detectValueColumns(headers: string[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  headers.forEach((header, index) => {
    const role = getValueRole(header);
    if (role) mapping[role] ??= index;
  });
  return mapping;
}

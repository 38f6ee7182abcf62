import type { Position } from '~/lib/geo/position';
import { parseDecimal } from '~/lib/numbers/parse-decimal';
import { findIssueCode, groundElevationSchema } from '~/lib/projects/project-schema';

import {
  type ColumnMapping,
  type ColumnRole,
  hasPositionColumns,
  type ImportedTurbine,
  type Layout,
  type LayoutTable,
  quoteCells,
  type RejectedRow,
  type RejectionCause,
  type TableRow,
} from './layout';
import { createPositionReader, getPositionCells } from './read-position';
import { resolveSize } from './resolve-size';
import { unescapeFormula } from './spreadsheet-text';

const SIZE_ROLES = ['hubHeight', 'rotorDiameter', 'totalHeight'] as const;

const MISSING_VALUE = /^(?:[-–—?]?|n\/?a|<?null>?|none|okänd|unknown)$/i;
/** The mean of a coordinate column is a valid position, but no turbine stands there. */
const SUMMARY_LABEL = /^(?:summa|sum|totalt?|medel|medelvärde|genomsnitt|mean|average):?$/i;
const METRE_UNIT = /\s*(?:m|meter|metres?|meters)\.?$/i;
const SEA_LEVEL_UNIT = /\s*m\.? ?(?:ö\.? ?h|a\.? ?s\.? ?l)\.?$/i;
/** Either a thousand and something, or one and a fraction. */
const AMBIGUOUS_ELEVATION = /^1[.,]\d{3}$/;

function getCell({ cells }: TableRow, mapping: ColumnMapping, role: ColumnRole): string {
  const index = mapping[role];
  return index === undefined ? '' : (cells[index] ?? '');
}

function rejectRow(row: TableRow, cause: RejectionCause, cells: string[]): RejectedRow {
  return { rowNumber: row.number, cause, text: quoteCells(cells) };
}

function parseMetres(cell: string): number | null {
  return parseDecimal(cell.replace(METRE_UNIT, ''));
}

function readTurbine(
  row: TableRow,
  mapping: ColumnMapping,
  position: Position,
): ImportedTurbine | RejectedRow {
  const sizeCells = SIZE_ROLES.map((role) => getCell(row, mapping, role));
  const groundCell = getCell(row, mapping, 'groundElevation').replace(SEA_LEVEL_UNIT, '');
  const invalidCell = [...sizeCells, groundCell].find(
    (cell) => !MISSING_VALUE.test(cell) && parseMetres(cell) === null,
  );
  if (invalidCell) return rejectRow(row, 'files.causes.notNumber', [invalidCell]);
  if (AMBIGUOUS_ELEVATION.test(groundCell)) {
    return rejectRow(row, 'files.causes.ambiguousNumber', [groundCell]);
  }

  const groundElevationM = parseMetres(groundCell);
  const groundIssue = findIssueCode(groundElevationSchema, groundElevationM);
  if (groundIssue) return rejectRow(row, groundIssue, [groundCell]);

  // Registers write 0 for an unknown size.
  const [hubHeightM = null, rotorDiameterM = null, totalHeightM = null] = sizeCells.map(
    (cell) => parseMetres(cell) || null,
  );
  const sourceText = getCell(row, mapping, 'dimensionsSource');
  const size = resolveSize({ hubHeightM, rotorDiameterM, totalHeightM, sourceText });
  if (typeof size === 'string') return rejectRow(row, size, sizeCells);
  const { dimensions, ...flags } = size;
  return {
    rowNumber: row.number,
    values: { ...position, ...dimensions, groundElevationM },
    ...flags,
  };
}

/** Every row of `table` becomes a turbine or a rejected row, once `mapping` has a position. */
export function readTurbines(table: LayoutTable, mapping: ColumnMapping): Layout {
  const readPosition = createPositionReader(table.headers, mapping);
  function readRow(row: TableRow): ImportedTurbine | RejectedRow {
    if (row.cause) return rejectRow(row, row.cause, row.cells);
    if (SUMMARY_LABEL.test(row.cells[0] ?? ''))
      return rejectRow(row, 'files.causes.summaryRow', row.cells);
    const { value: position, error } = readPosition(row.cells);
    if (!error) return readTurbine(row, mapping, position);
    const cells = error === 'empty' ? row.cells : getPositionCells(row.cells, mapping);
    return rejectRow(row, `coordinates.${error}`, cells);
  }

  const turbinesByName = new Map<string | null, ImportedTurbine[]>();
  const rejectedRows: RejectedRow[] = [];
  let alternativeName: string | null = null;
  for (const row of hasPositionColumns(mapping) ? table.rows : []) {
    // Merged cells leave the name on the first row of an alternative only.
    alternativeName = unescapeFormula(getCell(row, mapping, 'alternative')) || alternativeName;
    const result = readRow(row);
    if ('cause' in result) {
      rejectedRows.push(result);
      continue;
    }
    const turbines = turbinesByName.get(alternativeName) ?? [];
    turbines.push(result);
    turbinesByName.set(alternativeName, turbines);
  }
  const alternatives = [...turbinesByName].map(([name, turbines]) => ({ name, turbines }));
  return { alternatives, activeAlternativeIndex: 0, rejectedRows };
}

import Papa from 'papaparse';

import { convertToSweref } from '~/lib/coordinates/sweref';
import { isWithinBounds, SWEDEN_BOUNDS } from '~/lib/geo/position';
import { type Alternative, getTipHeightM, type Turbine } from '~/lib/projects/project';
import type { SharedFile } from '~/services/files';

import { createFileName } from './file-name';
import { escapeFormula } from './spreadsheet-text';

const CSV_COLUMNS = [
  'project',
  'alternative',
  'turbine',
  'lat',
  'lon',
  'northing',
  'easting',
  'hubHeight',
  'rotorDiameter',
  'totalHeight',
  'groundElevation',
  'dimensionsSource',
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number];

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

function formatDecimalComma(value: number | null | undefined, maxFractionDigits: number): string {
  if (value == null) return '';
  return value
    .toFixed(maxFractionDigits)
    .replace(/\.?0+$/, '')
    .replace('.', ',');
}

function formatTurbineCells(
  turbine: Turbine,
): Omit<Record<CsvColumn, string>, 'project' | 'alternative' | 'turbine'> {
  const sweref = isWithinBounds(turbine, SWEDEN_BOUNDS) ? convertToSweref(turbine) : null;
  return {
    lat: formatDecimalComma(turbine.lat, 7),
    lon: formatDecimalComma(turbine.lon, 7),
    northing: formatDecimalComma(sweref?.northingM, 2),
    easting: formatDecimalComma(sweref?.eastingM, 2),
    hubHeight: formatDecimalComma(turbine.hubHeightM, 2),
    rotorDiameter: formatDecimalComma(turbine.rotorDiameterM, 2),
    totalHeight: formatDecimalComma(getTipHeightM(turbine), 2),
    groundElevation: formatDecimalComma(turbine.groundElevationM, 2),
    dimensionsSource: turbine.dimensionsSource,
  };
}

/** Writes the dialect of Swedish Excel: semicolons, decimal commas and CRLF. */
export function writeAlternativeCsv(
  projectName: string,
  alternative: Alternative,
  getHeader: (column: CsvColumn) => string,
): SharedFile {
  const rows = alternative.turbines.map((turbine, index) => {
    const cells: Record<CsvColumn, string> = {
      project: escapeFormula(projectName),
      alternative: escapeFormula(alternative.name),
      turbine: String(index + 1),
      ...formatTurbineCells(turbine),
    };
    return CSV_COLUMNS.map((column) => cells[column]);
  });
  const table = Papa.unparse([CSV_COLUMNS.map(getHeader), ...rows], { delimiter: ';' });
  return {
    name: createFileName(`${projectName} - ${alternative.name}`, 'csv'),
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${table}\r\n`,
  };
}

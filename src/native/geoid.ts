import type { Position } from '~/lib/geo/position';

import geoidTable from './geoid-table.json';

/**
 * Returns the height of mean sea level above the WGS 84 ellipsoid, interpolated bilinearly in
 * the EGM96 table that `npm run geoid:build` writes. Returns null outside the table.
 */
export function getGeoidHeightM({ lat, lon }: Position): number | null {
  const { south, west, stepDeg, heightsM } = geoidTable;
  const row = (lat - south) / stepDeg;
  const column = (lon - west) / stepDeg;

  function interpolateRow(rowIndex: number): number {
    const westHeightM = heightsM[rowIndex]?.[Math.floor(column)] ?? NaN;
    const eastHeightM = heightsM[rowIndex]?.[Math.ceil(column)] ?? NaN;
    return westHeightM + (eastHeightM - westHeightM) * (column % 1);
  }

  const southHeightM = interpolateRow(Math.floor(row));
  const heightM = southHeightM + (interpolateRow(Math.ceil(row)) - southHeightM) * (row % 1);
  return Number.isNaN(heightM) ? null : heightM;
}

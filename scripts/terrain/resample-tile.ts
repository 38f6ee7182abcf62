import {
  COLUMNS_PER_DEGREE,
  NO_DATA,
  ROWS_PER_DEGREE,
  type TerrainTile,
  TILE_CELL_COLUMN_COUNT,
  TILE_CELL_ROW_COUNT,
  TILE_COLUMN_COUNT,
  TILE_ROW_COUNT,
  TILE_SAMPLE_COUNT,
  type TileAddress,
} from '~/lib/terrain/terrain-grid';

import type { HgtGrid } from './hgt-file';

/** A local copy, since each read of an imported binding can be a getter call. */
const VOID_VALUE = NO_DATA;

/** Interpolates bilinearly. A void among the samples that have any weight gives `NO_DATA`. */
function interpolateSource(grid: HgtGrid, row: number, column: number): number {
  const { elevationsM, sideSampleCount } = grid;
  const northRow = Math.floor(row);
  const westColumn = Math.floor(column);
  const southRow = Math.ceil(row);
  const eastColumn = Math.ceil(column);
  const northWestM = elevationsM[northRow * sideSampleCount + westColumn]!;
  const northEastM = elevationsM[northRow * sideSampleCount + eastColumn]!;
  const southWestM = elevationsM[southRow * sideSampleCount + westColumn]!;
  const southEastM = elevationsM[southRow * sideSampleCount + eastColumn]!;
  if (Math.min(northWestM, northEastM, southWestM, southEastM) === VOID_VALUE) return VOID_VALUE;
  const northM = northWestM + (northEastM - northWestM) * (column - westColumn);
  const southM = southWestM + (southEastM - southWestM) * (column - westColumn);
  return Math.round(northM + (southM - northM) * (row - northRow));
}

/** Returns the model's tile at `address` within `grid`, or null when it is all void. */
export function resampleTile(grid: HgtGrid, address: TileAddress): TerrainTile | null {
  const sideCellCount = grid.sideSampleCount - 1;
  const firstRow = address.tileRow * TILE_CELL_ROW_COUNT - grid.southWest.lat * ROWS_PER_DEGREE;
  const firstColumn =
    address.tileColumn * TILE_CELL_COLUMN_COUNT - grid.southWest.lon * COLUMNS_PER_DEGREE;
  const sourceRows = Array.from(
    { length: TILE_ROW_COUNT },
    (_, row) => ((ROWS_PER_DEGREE - firstRow - row) * sideCellCount) / ROWS_PER_DEGREE,
  );
  const sourceColumns = Array.from(
    { length: TILE_COLUMN_COUNT },
    (_, column) => ((firstColumn + column) * sideCellCount) / COLUMNS_PER_DEGREE,
  );
  const elevationsM = new Int16Array(TILE_SAMPLE_COUNT);
  let index = 0;
  for (const row of sourceRows) {
    for (const column of sourceColumns) elevationsM[index++] = interpolateSource(grid, row, column);
  }
  if (elevationsM.every((elevationM) => elevationM === VOID_VALUE)) return null;
  return { elevationsM, sourceResolutionM: grid.resolutionM };
}

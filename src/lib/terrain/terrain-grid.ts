import { getBoundsAround } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

/** Samples lie 3″ apart in latitude and 6″ in longitude, which is 93 m each way at 60° N. */
export const ROWS_PER_DEGREE = 1200;
export const COLUMNS_PER_DEGREE = 600;
export const TILES_PER_DEGREE = 8;

/** A tile shares its edges with its neighbours, so it has one more sample than cells each way. */
export const TILE_CELL_ROW_COUNT = ROWS_PER_DEGREE / TILES_PER_DEGREE;
export const TILE_CELL_COLUMN_COUNT = COLUMNS_PER_DEGREE / TILES_PER_DEGREE;
export const TILE_ROW_COUNT = TILE_CELL_ROW_COUNT + 1;
export const TILE_COLUMN_COUNT = TILE_CELL_COLUMN_COUNT + 1;
export const TILE_SAMPLE_COUNT = TILE_ROW_COUNT * TILE_COLUMN_COUNT;

export const NO_DATA = -32768;

/** The south-west corner of a tile, in tiles from the equator and the prime meridian. */
export interface TileAddress {
  tileRow: number;
  tileColumn: number;
}

export interface TerrainTile {
  /** Whole metres above sea level or `NO_DATA`, in rows from south to north. */
  elevationsM: Int16Array;
  /** The north-south spacing of the samples that the tile was built from. */
  sourceResolutionM: number;
}

/** A rectangle of tiles, from its south-west tile. */
export interface TileRange extends TileAddress {
  tileRowCount: number;
  tileColumnCount: number;
}

export function getTileAddress({ lat, lon }: Position): TileAddress {
  return {
    tileRow: Math.floor(lat * TILES_PER_DEGREE),
    tileColumn: Math.floor(lon * TILES_PER_DEGREE),
  };
}

/** Returns the position of the sample at `row` and `column` of the tile at `address`. */
export function getSamplePosition(address: TileAddress, row: number, column: number): Position {
  return {
    lat: address.tileRow / TILES_PER_DEGREE + row / ROWS_PER_DEGREE,
    lon: address.tileColumn / TILES_PER_DEGREE + column / COLUMNS_PER_DEGREE,
  };
}

/** Returns the tiles that cover `radiusM` around `center`. */
export function getTileRange(center: Position, radiusM: number): TileRange {
  const { south, west, north, east } = getBoundsAround(center, radiusM);
  const first = getTileAddress({ lat: south, lon: west });
  const last = getTileAddress({ lat: north, lon: east });
  return {
    ...first,
    tileRowCount: last.tileRow - first.tileRow + 1,
    tileColumnCount: last.tileColumn - first.tileColumn + 1,
  };
}

/** Lists the tiles of `range` in rows from south to north, the order of `getTileIndex`. */
export function listTileAddresses(range: TileRange): TileAddress[] {
  return Array.from({ length: range.tileRowCount * range.tileColumnCount }, (_, index) => ({
    tileRow: range.tileRow + Math.floor(index / range.tileColumnCount),
    tileColumn: range.tileColumn + (index % range.tileColumnCount),
  }));
}

/** Returns null when `address` is outside `range`. */
export function getTileIndex(range: TileRange, address: TileAddress): number | null {
  const row = address.tileRow - range.tileRow;
  const column = address.tileColumn - range.tileColumn;
  const isInside =
    row >= 0 && row < range.tileRowCount && column >= 0 && column < range.tileColumnCount;
  return isInside ? row * range.tileColumnCount + column : null;
}

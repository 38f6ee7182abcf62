import type { Position } from '~/lib/geo/position';

import {
  COLUMNS_PER_DEGREE,
  getTileAddress,
  getTileIndex,
  NO_DATA,
  ROWS_PER_DEGREE,
  type TerrainTile,
  TILE_CELL_COLUMN_COUNT,
  TILE_CELL_ROW_COUNT,
  TILE_COLUMN_COUNT,
  TILE_ROW_COUNT,
  type TileRange,
} from './terrain-grid';

/** `approximate` is terrain from a source coarser than 100 m. */
export type TerrainQuality = 'detailed' | 'approximate' | 'none';

const MAX_DETAILED_RESOLUTION_M = 100;

/** A local copy, since each read of an imported binding can be a getter call. */
const VOID_VALUE = NO_DATA;

/** A rectangle of tiles, joined into one grid so that a sight line needs no tile lookups. */
export class TerrainArea {
  readonly range: TileRange;
  readonly rowCount: number;
  readonly columnCount: number;
  /** In rows from south to north, with `NO_DATA` where a tile is missing. */
  readonly elevationsM: Int16Array;
  private readonly tileQualities: TerrainQuality[] = [];

  constructor(range: TileRange) {
    this.range = range;
    this.rowCount = range.tileRowCount * TILE_CELL_ROW_COUNT + 1;
    this.columnCount = range.tileColumnCount * TILE_CELL_COLUMN_COUNT + 1;
    this.elevationsM = new Int16Array(this.rowCount * this.columnCount).fill(NO_DATA);
  }

  /** Copies in the tile that has `tileIndex` within the range. */
  setTile(tileIndex: number, { elevationsM, sourceResolutionM }: TerrainTile): void {
    const firstRow = Math.floor(tileIndex / this.range.tileColumnCount) * TILE_CELL_ROW_COUNT;
    const firstColumn = (tileIndex % this.range.tileColumnCount) * TILE_CELL_COLUMN_COUNT;
    for (let row = 0; row < TILE_ROW_COUNT; row++) {
      const samples = elevationsM.subarray(row * TILE_COLUMN_COUNT, (row + 1) * TILE_COLUMN_COUNT);
      this.elevationsM.set(samples, (firstRow + row) * this.columnCount + firstColumn);
    }
    this.tileQualities[tileIndex] =
      sourceResolutionM > MAX_DETAILED_RESOLUTION_M ? 'approximate' : 'detailed';
  }

  /** Returns the fractional grid row at `lat`. */
  getRow(lat: number): number {
    return lat * ROWS_PER_DEGREE - this.range.tileRow * TILE_CELL_ROW_COUNT;
  }

  /** Returns the fractional grid column at `lon`. */
  getColumn(lon: number): number {
    return lon * COLUMNS_PER_DEGREE - this.range.tileColumn * TILE_CELL_COLUMN_COUNT;
  }

  /** Interpolates bilinearly. Returns null outside the area and beside a sample without data. */
  interpolateElevationM(row: number, column: number): number | null {
    const { elevationsM, columnCount } = this;
    if (!(row >= 0 && column >= 0 && row < this.rowCount - 1 && column < columnCount - 1)) {
      return null;
    }
    const southRow = row | 0;
    const westColumn = column | 0;
    const index = southRow * columnCount + westColumn;
    const southWestM = elevationsM[index]!;
    const southEastM = elevationsM[index + 1]!;
    const northWestM = elevationsM[index + columnCount]!;
    const northEastM = elevationsM[index + columnCount + 1]!;
    if (southWestM === VOID_VALUE || southEastM === VOID_VALUE) return null;
    if (northWestM === VOID_VALUE || northEastM === VOID_VALUE) return null;
    const eastWeight = column - westColumn;
    const southM = southWestM + (southEastM - southWestM) * eastWeight;
    const northM = northWestM + (northEastM - northWestM) * eastWeight;
    return southM + (northM - southM) * (row - southRow);
  }

  /** Returns the ground's elevation above sea level, or null where the area has no data. */
  getElevationM({ lat, lon }: Position): number | null {
    return this.interpolateElevationM(this.getRow(lat), this.getColumn(lon));
  }

  getQuality(position: Position): TerrainQuality {
    const tileIndex = getTileIndex(this.range, getTileAddress(position));
    if (tileIndex === null || this.getElevationM(position) === null) return 'none';
    return this.tileQualities[tileIndex] ?? 'none';
  }
}

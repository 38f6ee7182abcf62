import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { clampValue } from '~/lib/numbers/clamp-value';
import {
  getSamplePosition,
  TILE_CELL_COLUMN_COUNT,
  TILE_CELL_ROW_COUNT,
  type TileAddress,
} from '~/lib/terrain/terrain-grid';
import { TERRAIN_RANGE_M } from '~/lib/terrain/terrain-ray';

/** Sweden's west and east limits in bands of latitude, from Natural Earth 10m (public domain). */
const FIRST_BAND_LAT_DEG = 55.25;
const BAND_HEIGHT_DEG = 0.25;
const WEST_LIMITS_DEG = [
  12.8, 12.9, 12.7, 12.5, 12.4, 12.6, 12.3, 12.1, 11.9, 11.7, 11.5, 11.4, 11.2, 11.1, 11.1, 11.1,
  11.7, 11.6, 11.8, 12.3, 12.4, 12.3, 12.2, 12.2, 12.6, 12.1, 12.1, 12.2, 12.1, 12.0, 12.0, 12.0,
  11.9, 12.1, 12.4, 12.8, 13.9, 13.6, 13.8, 14.1, 14.3, 14.5, 14.5, 14.5, 15.3, 15.4, 15.8, 16.2,
  16.1, 16.1, 16.6, 17.0, 18.1, 18.1, 20.1, 20.1,
];
const EAST_LIMITS_DEG = [
  14.4, 14.4, 14.5, 16.5, 16.7, 16.8, 18.4, 18.8, 19.0, 19.0, 19.4, 16.9, 19.4, 17.3, 18.4, 18.8,
  19.0, 19.1, 19.1, 18.9, 18.6, 18.5, 17.4, 17.3, 17.3, 17.6, 17.5, 17.7, 17.9, 18.2, 18.6, 19.2,
  19.8, 21.0, 21.0, 21.2, 21.7, 21.6, 21.5, 21.7, 22.5, 23.9, 24.2, 24.1, 23.8, 24.0, 24.1, 23.8,
  23.8, 23.6, 23.7, 23.6, 23.2, 22.1, 21.5, 20.9,
];

function getDistanceToSwedenM(position: Position): number {
  const distancesM = WEST_LIMITS_DEG.map((westDeg, bandIndex) => {
    const southDeg = FIRST_BAND_LAT_DEG + bandIndex * BAND_HEIGHT_DEG;
    return getDistanceM(position, {
      lat: clampValue(position.lat, southDeg, southDeg + BAND_HEIGHT_DEG),
      lon: clampValue(position.lon, westDeg, EAST_LIMITS_DEG[bandIndex]!),
    });
  });
  return Math.min(...distancesM);
}

/** Whether the centre of the tile at `address` is within sight range of Sweden. */
export function isTileNearSweden(address: TileAddress): boolean {
  const center = getSamplePosition(address, TILE_CELL_ROW_COUNT / 2, TILE_CELL_COLUMN_COUNT / 2);
  return getDistanceToSwedenM(center) <= TERRAIN_RANGE_M;
}

import { getDestination, getDistanceM } from '~/lib/geo/great-circle';
import { type Bounds, getBounds, type Position } from '~/lib/geo/position';
import type { ColorScheme } from '~/theme/palettes';

/** Covers the nearest homes and viewpoints. */
export const PACK_MARGIN_M = 10_000;

/** Mapbox allows 750 tile packs of about 10 km on a phone. A square of this diagonal uses 100. */
const MAX_PACK_DIAGONAL_M = 140_000;

/** A pack holds one map style, so each colour scheme has its own. */
export function getPackName(projectId: string, colorScheme: ColorScheme): string {
  return `${projectId}-${colorScheme}`;
}

export function getPackColorScheme(packName: string): ColorScheme {
  return packName.endsWith('-dark') ? 'dark' : 'light';
}

/** Returns the bounds of `positions` plus the margin, or null when they are too large for a pack. */
export function getPackBounds(positions: readonly Position[]): Bounds | null {
  const { south, west, north, east } = getBounds(positions);
  const cornerDistanceM = PACK_MARGIN_M * Math.SQRT2;
  const southWest = getDestination({ lat: south, lon: west }, 225, cornerDistanceM);
  const northEast = getDestination({ lat: north, lon: east }, 45, cornerDistanceM);
  if (getDistanceM(southWest, northEast) > MAX_PACK_DIAGONAL_M) return null;
  return getBounds([southWest, northEast]);
}

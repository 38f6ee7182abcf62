/** A WGS 84 position in decimal degrees. */
export interface Position {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const SWEDEN_BOUNDS: Bounds = { south: 55, west: 10.5, north: 69.1, east: 24.2 };

export function isWithinBounds({ lat, lon }: Position, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** Returns the smallest bounds that contain `positions`, which must not be empty. */
export function getBounds(positions: readonly Position[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Position {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

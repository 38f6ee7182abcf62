import { normalizeDegrees, RADIANS_PER_DEGREE, wrapDegrees } from './angles';
import type { Bounds, Position } from './position';

const EARTH_RADIUS_M = 6_371_000;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The share of the geometric drop that remains after atmospheric refraction. */
const CURVATURE_COEFFICIENT = 0.87;

/** Returns the haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the position `distanceM` along the great circle that leaves `from` at `bearingDeg`. */
export function getDestination(from: Position, bearingDeg: number, distanceM: number): Position {
  const arcRad = distanceM / EARTH_RADIUS_M;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const sinLat =
    Math.sin(fromLatRad) * Math.cos(arcRad) +
    Math.cos(fromLatRad) * Math.sin(arcRad) * Math.cos(bearingRad);
  const deltaLonRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(arcRad) * Math.cos(fromLatRad),
    Math.cos(arcRad) - Math.sin(fromLatRad) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lon: wrapDegrees(from.lon + deltaLonRad / RADIANS_PER_DEGREE),
  };
}

/** Returns bounds that contain every position within `radiusM` of `center`, outside the polar caps. */
export function getBoundsAround({ lat, lon }: Position, radiusM: number): Bounds {
  const latRadiusDeg = radiusM / METERS_PER_LATITUDE_DEGREE;
  // The limit keeps the bounds finite at the poles.
  const polewardLatDeg = Math.min(80, Math.abs(lat) + latRadiusDeg);
  const lonRadiusDeg = latRadiusDeg / Math.cos(polewardLatDeg * RADIANS_PER_DEGREE);
  return {
    south: lat - latRadiusDeg,
    west: lon - lonRadiusDeg,
    north: lat + latRadiusDeg,
    east: lon + lonRadiusDeg,
  };
}

/** Returns how far the ground at `distanceM` lies below the observer's horizontal plane. */
export function getCurvatureDropM(distanceM: number): number {
  return (CURVATURE_COEFFICIENT * distanceM * distanceM) / (2 * EARTH_RADIUS_M);
}

export interface NearestResult<Item> {
  item: Item;
  distanceM: number;
  bearingDeg: number;
}

/** Returns the item nearest to `from`, or null when `items` is empty. */
export function findNearest<Item extends Position>(
  from: Position,
  items: readonly Item[],
): NearestResult<Item> | null {
  let nearestItem: Item | null = null;
  let nearestDistanceM = Infinity;
  for (const item of items) {
    const distanceM = getDistanceM(from, item);
    if (distanceM < nearestDistanceM) {
      nearestItem = item;
      nearestDistanceM = distanceM;
    }
  }
  if (!nearestItem) return null;
  return {
    item: nearestItem,
    distanceM: nearestDistanceM,
    bearingDeg: getBearingDeg(from, nearestItem),
  };
}

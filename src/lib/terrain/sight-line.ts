import { getBearingDeg, getCurvatureDropM, getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

import type { TerrainArea, TerrainQuality } from './terrain-area';
import { type TerrainObserver, traceRay } from './terrain-ray';

/** Tiles are at least 5 km wide in Sweden, so this misses only the corner of one. */
const QUALITY_SAMPLE_SPACING_M = 2000;

export interface SightTarget extends Position {
  /** The base of the turbine, above sea level. */
  groundElevationM: number;
}

export interface SightLine {
  /** How much of the target, from its base up, the terrain hides. It can exceed the tip height. */
  occludedHeightM: number;
  /** The coarsest terrain along the line, and `none` when the line has no terrain at all. */
  quality: TerrainQuality;
  /** Part of the line lacks terrain, so `occludedHeightM` is only a lower bound. */
  hasGaps: boolean;
}

function crossesApproximateTerrain(
  area: TerrainArea,
  from: Position,
  to: Position,
  distanceM: number,
): boolean {
  const stepCount = Math.max(1, Math.ceil(distanceM / QUALITY_SAMPLE_SPACING_M));
  for (let step = 0; step <= stepCount; step++) {
    const lat = from.lat + ((to.lat - from.lat) * step) / stepCount;
    const lon = from.lon + ((to.lon - from.lon) * step) / stepCount;
    if (area.getQuality({ lat, lon }) === 'approximate') return true;
  }
  return false;
}

/** Requires `target` within `TERRAIN_RANGE_M` of `observer`. */
export function traceSightLine(
  area: TerrainArea,
  observer: TerrainObserver,
  target: SightTarget,
): SightLine {
  const distanceM = getDistanceM(observer, target);
  const bearingDeg = getBearingDeg(observer, target);
  const { maxSlopes, hasGaps } = traceRay(area, observer, bearingDeg, [distanceM]);
  const maxSlope = maxSlopes[0]!;
  const quality = crossesApproximateTerrain(area, observer, target, distanceM)
    ? 'approximate'
    : 'detailed';
  if (maxSlope === -Infinity) {
    return { occludedHeightM: 0, quality: hasGaps ? 'none' : quality, hasGaps };
  }
  const grazingElevationM =
    observer.eyeElevationM + maxSlope * distanceM + getCurvatureDropM(distanceM);
  const occludedHeightM = Math.max(0, grazingElevationM - target.groundElevationM);
  return { occludedHeightM, quality, hasGaps };
}

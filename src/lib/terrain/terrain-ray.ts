import { getCurvatureDropM, getDestination } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { MAX_VIEW_DISTANCE_M } from '~/lib/scene/scene';

import type { TerrainArea } from './terrain-area';

/** How far from the observer terrain is loaded and traced: as far as turbines are drawn. */
export const TERRAIN_RANGE_M = MAX_VIEW_DISTANCE_M;

export interface TerrainObserver extends Position {
  /** Above sea level: the ground's elevation plus the eye height. */
  eyeElevationM: number;
}

/** The steps grow from 4 m to 80 m, since an error in height matters most near the observer. */
function listSampleDistancesM(): number[] {
  const distancesM = [];
  for (let distanceM = 4; distanceM < TERRAIN_RANGE_M;) {
    distancesM.push(distanceM);
    distanceM += Math.min(distanceM, 24 + distanceM / 100, 80);
  }
  return distancesM;
}

const SAMPLE_DISTANCES_M = listSampleDistancesM();
const SAMPLE_DROPS_M = SAMPLE_DISTANCES_M.map(getCurvatureDropM);

export interface RayTrace {
  /**
   * For each limit, the highest tangent of the terrain's elevation angle short of that distance,
   * with curvature and refraction. It is -Infinity when no sample there has data.
   */
  maxSlopes: number[];
  /** Whether any sample lacks data. */
  hasGaps: boolean;
}

/**
 * Follows the great circle from `observer` at `bearingDeg`. Sight lines and the horizon profile
 * both use it, so a turbine is cut off where the drawn ridge is. `limitsM` must be ascending.
 */
export function traceRay(
  area: TerrainArea,
  observer: TerrainObserver,
  bearingDeg: number,
  limitsM: readonly number[],
): RayTrace {
  // In grid coordinates the great circle is a parabola through these three points, to within 1 m.
  const middle = getDestination(observer, bearingDeg, TERRAIN_RANGE_M / 2);
  const end = getDestination(observer, bearingDeg, TERRAIN_RANGE_M);
  const startRow = area.getRow(observer.lat);
  const startColumn = area.getColumn(observer.lon);
  const [rowRate, rowCurvature] = fitParabola(
    area.getRow(middle.lat) - startRow,
    area.getRow(end.lat) - startRow,
  );
  const [columnRate, columnCurvature] = fitParabola(
    area.getColumn(middle.lon) - startColumn,
    area.getColumn(end.lon) - startColumn,
  );

  const { eyeElevationM } = observer;
  const sampleCount = SAMPLE_DISTANCES_M.length;
  const maxSlopes = [];
  let maxSlope = -Infinity;
  let hasGaps = false;
  let sampleIndex = 0;
  for (const limitM of limitsM) {
    for (; sampleIndex < sampleCount; sampleIndex++) {
      const distanceM = SAMPLE_DISTANCES_M[sampleIndex]!;
      if (distanceM >= limitM) break;
      const elevationM = area.interpolateElevationM(
        startRow + distanceM * (rowRate + distanceM * rowCurvature),
        startColumn + distanceM * (columnRate + distanceM * columnCurvature),
      );
      if (elevationM === null) {
        hasGaps = true;
        continue;
      }
      const slope = (elevationM - SAMPLE_DROPS_M[sampleIndex]! - eyeElevationM) / distanceM;
      if (slope > maxSlope) maxSlope = slope;
    }
    maxSlopes.push(maxSlope);
  }
  return { maxSlopes, hasGaps };
}

/** Returns the linear and quadratic coefficients for these offsets at half and at full range. */
function fitParabola(middleOffset: number, endOffset: number): [number, number] {
  return [
    (4 * middleOffset - endOffset) / TERRAIN_RANGE_M,
    (2 * endOffset - 4 * middleOffset) / TERRAIN_RANGE_M ** 2,
  ];
}

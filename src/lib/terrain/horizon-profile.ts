import { normalizeDegrees, RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { createTimeSlicer } from '~/lib/scheduling/time-slicer';

import type { TerrainArea } from './terrain-area';
import { TERRAIN_RANGE_M, type TerrainObserver, traceRay } from './terrain-ray';

export const BEARING_STEP_DEG = 0.25;
const BEARING_COUNT = 360 / BEARING_STEP_DEG;

/** The outer limits of the ridge layers, from near to far. */
export const RIDGE_DISTANCES_M: readonly number[] = [
  12,
  40,
  110,
  250,
  500,
  900,
  1500,
  2400,
  3800,
  6000,
  9500,
  15_000,
  24_000,
  TERRAIN_RANGE_M,
];

/** Where a layer has no data it lies this far down, out of the way of the layers behind it. */
const UNKNOWN_ELEVATION_DEG = -12;

/** Each array holds the elevation angle at every `BEARING_STEP_DEG`, clockwise from true north. */
export interface HorizonProfile {
  /** The skyline. */
  elevationsDeg: Float32Array;
  /** The skyline of the terrain within each of `RIDGE_DISTANCES_M`. The last is `elevationsDeg`. */
  ridgeLayers: Float32Array[];
  /** Some terrain within range is missing, so the real skyline can be higher. */
  hasGaps: boolean;
}

/** Computes in time slices, and rejects when `signal` aborts. */
export async function computeHorizonProfile(
  area: TerrainArea,
  observer: TerrainObserver,
  signal?: AbortSignal,
): Promise<HorizonProfile> {
  const slicer = createTimeSlicer(signal);
  const ridgeLayers = RIDGE_DISTANCES_M.map(() => new Float32Array(BEARING_COUNT));
  let hasGaps = false;
  for (let bearingIndex = 0; bearingIndex < BEARING_COUNT; bearingIndex++) {
    await slicer.yieldIfDue();
    const trace = traceRay(area, observer, bearingIndex * BEARING_STEP_DEG, RIDGE_DISTANCES_M);
    hasGaps ||= trace.hasGaps;
    trace.maxSlopes.forEach((slope, layerIndex) => {
      ridgeLayers[layerIndex]![bearingIndex] =
        slope === -Infinity ? UNKNOWN_ELEVATION_DEG : Math.atan(slope) / RADIANS_PER_DEGREE;
    });
  }
  return { elevationsDeg: ridgeLayers[ridgeLayers.length - 1]!, ridgeLayers, hasGaps };
}

/** Interpolates the skyline or a ridge layer at any `bearingDeg`. */
export function getProfileElevationDeg(elevationsDeg: Float32Array, bearingDeg: number): number {
  const position = normalizeDegrees(bearingDeg) / BEARING_STEP_DEG;
  const index = Math.floor(position);
  const firstDeg = elevationsDeg[index % BEARING_COUNT]!;
  const secondDeg = elevationsDeg[(index + 1) % BEARING_COUNT]!;
  return firstDeg + (secondDeg - firstDeg) * (position - index);
}

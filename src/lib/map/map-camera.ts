import { getDestination } from '~/lib/geo/great-circle';
import { getBounds, getBoundsCenter, type Position, SWEDEN_BOUNDS } from '~/lib/geo/position';
import type { EdgeInsets, MapCamera } from '~/services/map';

/** Keeps a single turbine from filling the map at the highest zoom level. */
const MIN_RADIUS_M = 1200;

const MIN_SURROUNDINGS_RADIUS_M = 8000;
const MAX_SURROUNDINGS_RADIUS_M = 60_000;

/** Returns the radius around the user that has the nearest project, if any, well inside it. */
export function getSurroundingsRadiusM(nearestDistanceM = 0): number {
  const radiusM = Math.max(1.5 * nearestDistanceM, MIN_SURROUNDINGS_RADIUS_M);
  return Math.min(radiusM, MAX_SURROUNDINGS_RADIUS_M);
}

export function createPadding(paddingPx: number): EdgeInsets {
  return { top: paddingPx, right: paddingPx, bottom: paddingPx, left: paddingPx };
}

/** Returns a camera that shows all `positions`, or the whole of Sweden when there are none. */
export function createFittingCamera(
  positions: readonly Position[],
  padding: EdgeInsets,
  minRadiusM = MIN_RADIUS_M,
): MapCamera {
  if (positions.length === 0) return { bounds: SWEDEN_BOUNDS, padding };
  const center = getBoundsCenter(getBounds(positions));
  const minExtent = [0, 90, 180, 270].map((bearingDeg) =>
    getDestination(center, bearingDeg, minRadiusM),
  );
  return { bounds: getBounds([...positions, ...minExtent]), padding };
}

import { polygonHull } from 'd3-polygon';

import { getDestination } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

const MARGIN_M = 300;
const CORNER_BEARINGS_DEG = Array.from({ length: 16 }, (_, index) => index * 22.5);

/** Returns `positions` unchanged when there are too few for a hull. */
function getConvexHull(positions: readonly Position[]): readonly Position[] {
  const hull = polygonHull(positions.map(({ lat, lon }) => [lon, lat]));
  return hull ? hull.map(([lon, lat]) => ({ lat, lon })) : positions;
}

/** Returns a rounded ring around the turbines. It is a drawing aid, not a registered boundary. */
export function getProjectOutline(turbinePositions: readonly Position[]): Position[] {
  const cornerPositions = getConvexHull(turbinePositions).flatMap((position) =>
    CORNER_BEARINGS_DEG.map((bearingDeg) => getDestination(position, bearingDeg, MARGIN_M)),
  );
  return [...getConvexHull(cornerPositions)];
}

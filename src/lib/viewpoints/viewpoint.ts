import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

/** Coordinates are shown to five decimals, which is about a metre. */
const MAX_MATCH_DISTANCE_M = 1;

/** A named position to look from. It belongs to no project, so it serves them all. */
export interface Viewpoint extends Position {
  id: string;
  name: string;
  createdAt: string;
}

export function findViewpointAt(
  viewpoints: readonly Viewpoint[],
  position: Position,
): Viewpoint | undefined {
  return viewpoints.find((viewpoint) => getDistanceM(viewpoint, position) < MAX_MATCH_DISTANCE_M);
}

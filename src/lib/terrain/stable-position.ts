import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

export interface MeasuredPosition extends Position {
  /** Absent for an exact position, such as a viewpoint, and null for a fix that states none. */
  accuracyM?: number | null;
}

const ASSUMED_ACCURACY_M = 10;

/** Whether `next` is as far from `previous` as its accuracy, and so more than GPS noise. */
export function hasMoved(previous: Position, next: MeasuredPosition): boolean {
  const distanceM = getDistanceM(previous, next);
  const accuracyM = next.accuracyM === null ? ASSUMED_ACCURACY_M : (next.accuracyM ?? 0);
  return distanceM > 0 && distanceM >= accuracyM;
}

const MAX_PLACEHOLDER_DISTANCE_M = 50;

/** Whether a result computed at `previous` may stay on screen while the one for `next` is computed. */
export function canServeAsPlaceholder(previous: Position, next: Position): boolean {
  return getDistanceM(previous, next) < MAX_PLACEHOLDER_DISTANCE_M;
}

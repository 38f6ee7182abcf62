import { getDistanceM } from '~/lib/geo/great-circle';
import type { PositionFix } from '~/services/sensors';

import type { ObserverPosition } from './sensor-store';

const MIN_MOVE_M = 1;
const ASSUMED_ACCURACY_M = 5;
const MIN_ALTITUDE_CHANGE_M = 5;

function hasAltitudeChanged(previousM: number | null, nextM: number | null): boolean {
  if (nextM === null) return false;
  return previousM === null || Math.abs(nextM - previousM) > MIN_ALTITUDE_CHANGE_M;
}

/** Returns `observer` itself while it lies within the accuracy of `fix`, so no scene is rebuilt. */
export function updateObserver(
  observer: ObserverPosition | null,
  fix: PositionFix,
): ObserverPosition {
  const { lat, lon, altitudeM, accuracyM } = fix;
  const thresholdM = Math.max(MIN_MOVE_M, accuracyM ?? ASSUMED_ACCURACY_M);
  if (!observer || getDistanceM(observer, fix) > thresholdM) return { lat, lon, altitudeM };
  return hasAltitudeChanged(observer.altitudeM, altitudeM) ? { ...observer, altitudeM } : observer;
}

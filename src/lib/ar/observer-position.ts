import { hasMoved } from '~/lib/terrain/stable-position';
import type { PositionFix } from '~/services/sensors';

import type { ObserverPosition } from './sensor-store';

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
  const { lat, lon, altitudeM } = fix;
  if (!observer || hasMoved(observer, fix)) return { lat, lon, altitudeM };
  return hasAltitudeChanged(observer.altitudeM, altitudeM) ? { ...observer, altitudeM } : observer;
}

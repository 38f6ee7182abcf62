import { getPosition } from 'suncalc';

import type { Position } from '~/lib/geo/position';
import type { DirectionAngles } from '~/lib/projection/direction';

/** Returns where the sun appears, refraction included, or null when it is below the horizon. */
export function getSunTarget({ lat, lon }: Position, timestampMs: number): DirectionAngles | null {
  // suncalc 2 gives degrees, with the azimuth clockwise from north.
  const { azimuth, altitude } = getPosition(new Date(timestampMs), lat, lon);
  return altitude > 0 ? { bearingDeg: azimuth, elevationDeg: altitude } : null;
}

import proj4 from 'proj4';

import type { Position } from '~/lib/geo/position';

/** A position in SWEREF 99 TM (EPSG:3006), Sweden's national grid. */
export interface SwerefPosition {
  northingM: number;
  eastingM: number;
}

/** Sweden and its economic zone in SWEREF 99 TM, with a margin. */
export const SWEREF_RANGES_M = {
  northing: { min: 6_000_000, max: 7_750_000 },
  easting: { min: 150_000, max: 1_100_000 },
};

// SWEREF 99 and WGS 84 differ by less than a metre, so no datum shift is applied.
const converter = proj4('WGS84', '+proj=utm +zone=33 +ellps=GRS80 +units=m +no_defs');

export function convertFromSweref({ northingM, eastingM }: SwerefPosition): Position {
  const { x: lon, y: lat } = converter.inverse({ x: eastingM, y: northingM });
  return { lat, lon };
}

/** The result is meaningful only for a `position` in or near Sweden. */
export function convertToSweref({ lat, lon }: Position): SwerefPosition {
  const { x: eastingM, y: northingM } = converter.forward({ x: lon, y: lat });
  return { northingM, eastingM };
}

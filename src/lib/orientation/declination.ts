import { model as createMagneticModel } from 'geomagnetism';

import type { Position } from '~/lib/geo/position';
import { clampValue } from '~/lib/numbers/clamp-value';

/** The last day of WMM2025, the newest model in `geomagnetism`, which throws for later dates. */
const MODEL_END_MS = Date.UTC(2029, 10, 12);
const MODEL_START_MS = Date.UTC(2025, 0, 1);

/**
 * Returns true minus magnetic heading from the World Magnetic Model. A `timestampMs` outside
 * the model's validity takes the nearest valid date; in Sweden that costs about 0.2° a year.
 */
export function getModelDeclinationDeg({ lat, lon }: Position, timestampMs: number): number {
  const date = new Date(clampValue(timestampMs, MODEL_START_MS, MODEL_END_MS));
  return createMagneticModel(date).point([lat, lon]).decl;
}

import fc from 'fast-check';

import type { AlternativeValues, TurbineValues } from '~/lib/projects/create-project';
import { DIMENSIONS_SOURCES } from '~/lib/projects/project';

/** Never −0, which neither JSON nor SQLite can store. */
export function anyNumber(min: number, max: number): fc.Arbitrary<number> {
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

const anyTurbine: fc.Arbitrary<TurbineValues> = fc
  .record({
    lat: anyNumber(-90, 90),
    lon: anyNumber(-180, 180),
    hubHeightM: anyNumber(30, 300),
    rotorDiameterM: anyNumber(20, 300),
    groundElevationM: fc.option(anyNumber(-500, 5000)),
    dimensionsSource: fc.constantFrom(...DIMENSIONS_SOURCES),
  })
  .filter(({ hubHeightM, rotorDiameterM }) => rotorDiameterM <= 2 * hubHeightM);

/** An alternative that the editor accepts, provided that it accepts `name`. */
export function anyAlternative(
  name: fc.Arbitrary<string>,
  maxTurbineCount = 100,
): fc.Arbitrary<AlternativeValues> {
  const turbines = fc.array(anyTurbine, { maxLength: maxTurbineCount, size: 'max' });
  return fc.record({ name, turbines });
}

import fc from 'fast-check';

import { deriveDimensions } from './derive-dimensions';
import { getTipHeightM } from './project';

// prettier-ignore
test.each([
  ['hub and rotor without a total are kept', [null, 120, 150], [120, 150, 'registered']],
  ['a total within 1 m keeps hub and rotor', [196, 120, 150], [120, 150, 'registered']],
  ['a contradicting total keeps the rotor', [200, 120, 150], [125, 150, 'derived']],
  ['a rotor of 0.9 × total is kept', [200, null, 180], [110, 180, 'derived']],
  ['an oversized rotor yields to the hub', [200, 130, 190], [130, 140, 'derived']],
  ['a hub of 0.55 × total is kept', [200, 110, null], [110, 180, 'derived']],
  ['a hub of 0.9 × total is kept', [200, 180, null], [180, 40, 'derived']],
  ['a hub below 0.55 × total is replaced', [200, 100, null], [129, 142, 'derived']],
  ['a hub above 0.9 × total is replaced', [200, 200, null], [129, 142, 'derived']],
  ['a total alone takes the median ratio', [200, null, null], [129, 142, 'derived']],
  ['a hub alone implies the total', [null, 129, null], [129, 142, 'derived']],
  ['a rotor alone implies the total', [null, null, 142], [129, 142, 'derived']],
  ['a rotor that reaches the ground is replaced', [null, 129, 258], [129, 142, 'derived']],
  ['no values give the default', [null, null, null], [160, 170, 'default']],
  ['placeholder values count as missing', [9, 1, 1], [160, 170, 'default']],
])('%s', (_, [totalHeightM, hubHeightM, rotorDiameterM], expected) => {
  const result = deriveDimensions({ totalHeightM, hubHeightM, rotorDiameterM });

  expect([result.hubHeightM, result.rotorDiameterM, result.dimensionsSource]).toEqual(expected);
});

test('a built turbine keeps hub and rotor despite its total', () => {
  expect(
    deriveDimensions({ totalHeightM: 200, hubHeightM: 120, rotorDiameterM: 150, isBuilt: true }),
  ).toEqual({ hubHeightM: 120, rotorDiameterM: 150, dimensionsSource: 'registered' });
});

test('an unbuilt turbine reaches its total height and clears the ground', () => {
  const sizeM = fc.option(fc.integer({ min: 0, max: 400 }));
  const totalM = fc.integer({ min: 10, max: 400 });
  fc.assert(
    fc.property(totalM, sizeM, sizeM, (totalHeightM, hubHeightM, rotorDiameterM) => {
      const result = deriveDimensions({ totalHeightM, hubHeightM, rotorDiameterM });

      expect(Math.abs(getTipHeightM(result) - totalHeightM)).toBeLessThanOrEqual(1);
      expect(result.rotorDiameterM).toBeLessThan(2 * result.hubHeightM);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

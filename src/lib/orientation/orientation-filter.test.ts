import { wrapDegrees } from '~/lib/geo/angles';

import { filterOrientation } from './orientation-filter';

const LEVEL = { headingDeg: 0, pitchDeg: 0, rollDeg: 0 };

test('starts at the first sample', () => {
  const sample = { headingDeg: 137, pitchDeg: 5, rollDeg: -3 };
  expect(filterOrientation(null, sample)).toEqual(sample);
});

test('moves a fifth of the way to each new sample', () => {
  const filtered = filterOrientation(LEVEL, { headingDeg: 10, pitchDeg: -5, rollDeg: 20 });
  expect(filtered).toEqual({ headingDeg: 2, pitchDeg: -1, rollDeg: 4 });
});

test('stays at north while the heading alternates between 359° and 1°', () => {
  let filtered = null;
  for (let index = 0; index < 100; index += 1) {
    filtered = filterOrientation(filtered, { ...LEVEL, headingDeg: index % 2 === 0 ? 359 : 1 });
    expect(Math.abs(wrapDegrees(filtered.headingDeg))).toBeLessThanOrEqual(1);
  }
});

test('takes the short way between rolls of 179° and -179°', () => {
  const filtered = filterOrientation({ ...LEVEL, rollDeg: 179 }, { ...LEVEL, rollDeg: -179 });
  expect(filtered.rollDeg).toBeCloseTo(179.4);
});

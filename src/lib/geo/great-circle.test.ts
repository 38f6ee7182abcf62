import fc from 'fast-check';

import { wrapDegrees } from './angles';
import {
  getBearingDeg,
  getBoundsAround,
  getCurvatureDropM,
  getDestination,
  getDistanceM,
} from './great-circle';
import { isWithinBounds } from './position';

test('one degree of latitude is 111,195 m on the 6,371 km sphere', () => {
  expect(getDistanceM({ lat: 59, lon: 15 }, { lat: 60, lon: 15 })).toBeCloseTo(111_194.93, 1);
});

test('the initial bearing to a point due west on the same parallel is north of 270°', () => {
  expect(getBearingDeg({ lat: 60, lon: 16 }, { lat: 60, lon: 15 })).toBeCloseTo(270.433, 2);
});

test('the drop at 10 km is 6.83 m with refraction', () => {
  expect(getCurvatureDropM(10_000)).toBeCloseTo(6.83, 2);
});

test('getDestination inverts distance and bearing', () => {
  const origin = { lat: 63.6, lon: 14.5 };
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 10, max: 400_000 }),
      (bearingDeg, distanceM) => {
        const destination = getDestination(origin, bearingDeg, distanceM);
        expect(getDistanceM(origin, destination)).toBeCloseTo(distanceM, 3);
        expect(wrapDegrees(getBearingDeg(origin, destination) - bearingDeg)).toBeCloseTo(0, 4);
      },
    ),
    { seed: 1 },
  );
});

test.each([0, 90, 180, 270])(
  'the bounds around a position contain its radius at %d°',
  (bearingDeg) => {
    const center = { lat: 68, lon: 20 };
    const position = getDestination(center, bearingDeg, 39_999);

    expect(isWithinBounds(position, getBoundsAround(center, 40_000))).toBe(true);
  },
);

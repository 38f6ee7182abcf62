import fc from 'fast-check';

import { wrapDegrees } from '~/lib/geo/angles';

import { toDeviceRotation } from '../../../dev/sensors/device-rotation';
import { toMagneticOrientation } from './device-rotation';
import { createOrientationTracker } from './orientation-tracker';

const VECTORS = [
  { expected: [0, -10, 0], ios: [-1.5708, 1.39626, 0], android: [0, 1.39626, 0] },
  {
    expected: [10, 10, 2],
    ios: [1.59472, 1.39284, 2.94619],
    android: [-3.11767, 1.39284, 2.94619],
  },
  { expected: [90, 5, 3], ios: [0.54138, 1.46906, 2.6025], android: [2.11218, 1.46906, 2.6025] },
  {
    expected: [225, -2, -4],
    ios: [1.89328, 1.49276, -1.10666],
    android: [-2.81911, 1.49276, -1.10666],
  },
  { expected: [30, 0, -90], ios: [-0.5236, 0, -1.5708], android: [1.0472, 0, -1.5708] },
];

function getMaxErrorDeg(actual, expected) {
  return Math.max(
    Math.abs(wrapDegrees(actual.headingDeg - expected.headingDeg)),
    Math.abs(actual.pitchDeg - expected.pitchDeg),
    Math.abs(wrapDegrees(actual.rollDeg - expected.rollDeg)),
  );
}

/** Models Android: a 32-bit rotation vector, `getRotationMatrixFromVector`, then `getOrientation`. */
function toAndroid32BitRotation(orientation) {
  const { alpha, beta, gamma } = toDeviceRotation(orientation, 'y');
  const [sinZ, sinX, sinY] = [alpha, beta, gamma].map((angle) => Math.sin(angle / 2));
  const [cosZ, cosX, cosY] = [alpha, beta, gamma].map((angle) => Math.cos(angle / 2));
  const [qw, qx, qy, qz] = [
    cosZ * cosX * cosY - sinZ * sinX * sinY,
    cosZ * sinX * cosY - sinZ * cosX * sinY,
    cosZ * cosX * sinY + sinZ * sinX * cosY,
    sinZ * cosX * cosY + cosZ * sinX * sinY,
  ].map(Math.fround);
  const { fround } = Math;
  const doubleProduct = (left, right) => fround(2 * left * right);
  const matrix1 = fround(doubleProduct(qx, qy) - doubleProduct(qz, qw));
  const matrix4 = fround(fround(1 - doubleProduct(qx, qx)) - doubleProduct(qz, qz));
  const matrix6 = fround(doubleProduct(qx, qz) - doubleProduct(qy, qw));
  const matrix7 = fround(doubleProduct(qy, qz) + doubleProduct(qx, qw));
  const matrix8 = fround(fround(1 - doubleProduct(qx, qx)) - doubleProduct(qy, qy));
  return {
    alpha: -fround(Math.atan2(matrix1, matrix4)),
    beta: -fround(Math.asin(-matrix7)),
    gamma: fround(Math.atan2(-matrix6, matrix8)),
  };
}

describe.each([
  ['ios', 'x'],
  ['android', 'y'],
])('toMagneticOrientation on %s', (platform, northAxis) => {
  test.each(VECTORS)('gives heading, pitch and roll $expected', (vector) => {
    const [alpha, beta, gamma] = vector[platform];
    const [headingDeg, pitchDeg, rollDeg] = vector.expected;
    const orientation = toMagneticOrientation({ alpha, beta, gamma }, northAxis);
    expect(getMaxErrorDeg(orientation, { headingDeg, pitchDeg, rollDeg })).toBeLessThan(0.002);
  });

  test('recovers any orientation from its device rotation', () => {
    const createAngle = (min, max) => fc.double({ min, max, noNaN: true });
    const anyOrientation = fc.record({
      headingDeg: createAngle(0, 360),
      pitchDeg: createAngle(-89, 89),
      rollDeg: createAngle(-180, 180),
    });
    fc.assert(
      fc.property(anyOrientation, (expected) => {
        const orientation = toMagneticOrientation(toDeviceRotation(expected, northAxis), northAxis);
        expect(getMaxErrorDeg(orientation, expected)).toBeLessThan(0.001);
      }),
      { seed: 4, numRuns: 2000 },
    );
  });

  test('holds the heading while the pitch goes from -30° to +30°', () => {
    for (let pitchDeg = -30; pitchDeg <= 30; pitchDeg += 0.5) {
      const rotation = toDeviceRotation({ headingDeg: 137, pitchDeg, rollDeg: 0 }, northAxis);
      expect(toMagneticOrientation(rotation, northAxis).headingDeg).toBeCloseTo(137, 3);
    }
  });
});

test.each([NaN, Infinity, null, undefined])(
  'toMagneticOrientation drops a sample with an angle of %s',
  (beta) => {
    expect(toMagneticOrientation({ alpha: 0, beta, gamma: 0 }, 'y')).toBeNull();
  },
);

test('a sweep through the upright pose with 32-bit angles stays finite and within 0.5°', () => {
  let maxErrorDeg = 0;
  let droppedSampleCount = 0;
  for (let headingDeg = 0; headingDeg < 360; headingDeg += 7) {
    for (const rollDeg of [-0.02, -0.005, 0, 0.001, 0.01, 1]) {
      const trackOrientation = createOrientationTracker('y');
      for (let pitchStep = -200; pitchStep <= 200; pitchStep += 1) {
        const expected = { headingDeg, pitchDeg: pitchStep * 0.005, rollDeg };
        const orientation = trackOrientation(toAndroid32BitRotation(expected));
        if (orientation) maxErrorDeg = Math.max(maxErrorDeg, getMaxErrorDeg(orientation, expected));
        else droppedSampleCount += 1;
      }
    }
  }
  expect(droppedSampleCount).toBeGreaterThan(0);
  expect(maxErrorDeg).toBeLessThan(0.5);
});

test('a phone that stays exactly upright is tracked from its second sample', () => {
  const trackOrientation = createOrientationTracker('y');
  const rotation = toDeviceRotation({ headingDeg: 137, pitchDeg: 0, rollDeg: 0 }, 'y');
  trackOrientation(rotation);
  expect(trackOrientation(rotation).headingDeg).toBeCloseTo(137);
});

import fc from 'fast-check';

import { wrapDegrees } from '~/lib/geo/angles';
import { getDestination } from '~/lib/geo/great-circle';
import { applyOffset, ZERO_OFFSET } from '~/lib/orientation/orientation-offset';
import { createOrientationTracker } from '~/lib/orientation/orientation-tracker';

import { toDeviceRotation } from '../../../dev/sensors/device-rotation';
import { computeCorrection, isImplausible } from './correction';
import { createPointLandmark } from './landmarks';
import { getSunTarget } from './sun';

const SAMPLE_COUNT = 30;
const NOISE_DEG = 0.3;

// The worked example of NREL's Solar Position Algorithm (NREL/TP-560-34302), and that algorithm's
// result for a sun just west of north, from the tests of the Java library `solarpositioning`.
const PUBLISHED_SUN_CASES = [
  {
    time: '2003-10-17T12:30:30-07:00',
    lat: 39.742476,
    lon: -105.1786,
    azimuthDeg: 194.340241,
    zenithDeg: 50.111622,
  },
  { time: '2012-12-22T12:00:00Z', lat: -41, lon: 0, azimuthDeg: 359.08592, zenithDeg: 17.5658 },
];

/** Half a second of normally distributed errors in heading and pitch (Box–Muller). */
const uniform = fc.noBias(fc.integer({ min: 1, max: 1e6 })).map((value) => value / 1e6);
const noisePair = fc.tuple(uniform, uniform).map(([first, second]) => {
  const radiusDeg = NOISE_DEG * Math.sqrt(-2 * Math.log(first));
  const angleRad = 2 * Math.PI * second;
  return { headingDeg: radiusDeg * Math.cos(angleRad), pitchDeg: radiusDeg * Math.sin(angleRad) };
});
const noiseSeries = fc.array(noisePair, { minLength: SAMPLE_COUNT, maxLength: SAMPLE_COUNT });

/** Returns what the app's sensor chain reports while the camera truly has `pose`. */
function measurePose(pose, sensorError, noises) {
  const trackOrientation = createOrientationTracker('y');
  const biasedPose = applyOffset({ ...pose, rollDeg: 3 }, sensorError);
  return noises
    .map((noise) => trackOrientation(toDeviceRotation(applyOffset(biasedPose, noise), 'y')))
    .findLast(Boolean);
}

/** Returns the largest errors that remain after 200 alignments with either sign of sensor error. */
function getMaxResidual(pose, target) {
  const residuals = fc.sample(noiseSeries, { seed: 7, numRuns: 200 }).map((noises, index) => {
    const sign = index % 2 === 0 ? 1 : -1;
    const sensorError = { headingDeg: 12 * sign, pitchDeg: 2 * sign };
    const correction = computeCorrection(
      measurePose(pose, sensorError, noises),
      target,
      ZERO_OFFSET,
    );
    return [
      wrapDegrees(sensorError.headingDeg + correction.headingDeg),
      sensorError.pitchDeg + correction.pitchDeg,
    ].map(Math.abs);
  });
  return {
    headingDeg: Math.max(...residuals.map(([headingDeg]) => headingDeg)),
    pitchDeg: Math.max(...residuals.map(([, pitchDeg]) => pitchDeg)),
  };
}

describe('with a compass error of 12°, a pitch error of 2° and noise of 0.3°', () => {
  test.each([355, 0, 5, 180])('a hub at bearing %d° leaves at most 0.5°', (bearingDeg) => {
    const residual = getMaxResidual(
      { headingDeg: bearingDeg, pitchDeg: 1.5 },
      { bearingDeg, elevationDeg: 1.5 },
    );
    expect(residual.headingDeg).toBeLessThanOrEqual(0.5);
    expect(residual.pitchDeg).toBeLessThanOrEqual(0.5);
  });

  test.each([355, 5])('a map point at bearing %d° leaves at most 0.5° of heading', (bearingDeg) => {
    const observer = { lat: 59.2, lon: 14.62 };
    const target = createPointLandmark(observer, getDestination(observer, bearingDeg, 3000));
    const residual = getMaxResidual({ headingDeg: bearingDeg, pitchDeg: 1 }, target);
    expect(residual.headingDeg).toBeLessThanOrEqual(0.5);
  });

  test.each(PUBLISHED_SUN_CASES)(
    'the sun at azimuth $azimuthDeg° leaves at most 0.5°',
    (sunCase) => {
      const pose = { headingDeg: sunCase.azimuthDeg, pitchDeg: 90 - sunCase.zenithDeg };
      const residual = getMaxResidual(pose, getSunTarget(sunCase, Date.parse(sunCase.time)));
      expect(residual.headingDeg).toBeLessThanOrEqual(0.5);
      expect(residual.pitchDeg).toBeLessThanOrEqual(0.5);
    },
  );
});

test.each(PUBLISHED_SUN_CASES)(
  'the sun is within 0.03° of its published position at $time',
  (sunCase) => {
    const { bearingDeg, elevationDeg } = getSunTarget(sunCase, Date.parse(sunCase.time));
    expect(Math.abs(bearingDeg - sunCase.azimuthDeg)).toBeLessThan(0.03);
    expect(Math.abs(90 - elevationDeg - sunCase.zenithDeg)).toBeLessThan(0.03);
  },
);

test('the sun is no target in the polar night', () => {
  expect(getSunTarget({ lat: 68.4, lon: 18.8 }, Date.parse('2027-12-21T11:00:00Z'))).toBeNull();
});

test('a target without a height keeps the previous pitch correction', () => {
  const measured = { headingDeg: 2, pitchDeg: 9, rollDeg: 0 };
  const target = { bearingDeg: 358, elevationDeg: null };
  const correction = computeCorrection(measured, target, { headingDeg: 7, pitchDeg: -1.5 });
  expect(correction).toEqual({ headingDeg: -4, pitchDeg: -1.5 });
});

test.each([
  [{ headingDeg: -12, pitchDeg: 2 }, false],
  [{ headingDeg: -35, pitchDeg: 0 }, true],
  [{ headingDeg: 0, pitchDeg: -8 }, true],
])('the correction %j is implausible: %s', (correction, expected) => {
  expect(isImplausible(correction)).toBe(expected);
});

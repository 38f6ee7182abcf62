import { getModelDeclinationDeg } from './declination';

const PAJALA = { lat: 67.21, lon: 23.37 };

test("matches NOAA's WMM2025 test value at 50° S, 103° W", () => {
  expect(getModelDeclinationDeg({ lat: -50, lon: -103 }, Date.UTC(2025, 0, 1))).toBeCloseTo(
    27.96,
    1,
  );
});

test.each([
  ['Göteborg', { lat: 57.71, lon: 11.97 }, 5],
  ['Pajala', PAJALA, 13],
])('is east of true north in %s', (_name, position, expectedDeg) => {
  expect(getModelDeclinationDeg(position, Date.UTC(2027, 0, 1))).toBeCloseTo(expectedDeg, 0);
});

test("keeps the last valid value after the model's validity date", () => {
  const lastValidDeg = getModelDeclinationDeg(PAJALA, Date.UTC(2029, 10, 1));
  expect(getModelDeclinationDeg(PAJALA, Date.UTC(2035, 0, 1))).toBeCloseTo(lastValidDeg, 1);
});

test('gives a present-day value when the clock is reset to 1970', () => {
  expect(getModelDeclinationDeg(PAJALA, 0)).toBeGreaterThan(12);
});

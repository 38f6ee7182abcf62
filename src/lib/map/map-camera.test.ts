import { getSurroundingsRadiusM } from './map-camera';

test.each([
  [undefined, 8000],
  [1200, 8000],
  [20_000, 30_000],
  [300_000, 60_000],
])('with the nearest project at %s m, the surroundings reach %s m', (distanceM, expectedM) => {
  expect(getSurroundingsRadiusM(distanceM)).toBe(expectedM);
});

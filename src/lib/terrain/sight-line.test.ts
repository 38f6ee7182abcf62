import { getDestination } from '~/lib/geo/great-circle';

import { loadSyntheticArea } from '../../../dev/fixture/synthetic-terrain';
import { traceSightLine } from './sight-line';

const OBSERVER = { lat: 60.01, lon: 15.05, eyeElevationM: 101.6 };
const METERS_PER_DEGREE = 111_195;

/** A plain at 100 m with a 50 m east-west ridge, whose crest is 0.02° (2,224 m) to the north. */
function getRidgeElevationM({ lat }) {
  return 100 + 50 * Math.max(0, 1 - (Math.abs(lat - 60.03) * METERS_PER_DEGREE) / 2000);
}

async function traceNorth(distanceM, terrain = {}, groundElevationM = 100) {
  const area = await loadSyntheticArea({
    center: OBSERVER,
    radiusM: distanceM,
    getElevationM: () => 100,
    ...terrain,
  });
  return traceSightLine(area, OBSERVER, {
    ...getDestination(OBSERVER, 0, distanceM),
    groundElevationM,
  });
}

test('a plain hides nothing of a near turbine', async () => {
  expect(await traceNorth(2000)).toEqual({
    occludedHeightM: 0,
    quality: 'detailed',
    hasGaps: false,
  });
});

test('the curvature of a plain hides 43 m at 30 km', async () => {
  // The horizon is √(2R · 1.6 / 0.87) = 4,841 m away, and 0.87 · (30,000 − 4,841)² / 2R = 43.2.
  expect((await traceNorth(30_000)).occludedHeightM).toBeCloseTo(43.2, 0);
});

test('a ridge hides what similar triangles give', async () => {
  // (50 − 1.6 − 0.34) · 6,000 / 2,224 + 1.6 + 2.46 = 133.7, with the curvature drops included.
  const { occludedHeightM } = await traceNorth(6000, { getElevationM: getRidgeElevationM });
  expect(Math.abs(occludedHeightM - 133.7)).toBeLessThan(2);
});

test('a ridge behind the turbine hides nothing', async () => {
  const terrain = { getElevationM: getRidgeElevationM, radiusM: 5000 };
  expect((await traceNorth(150, terrain)).occludedHeightM).toBe(0);
});

test('a higher stated ground elevation shows that much more of the turbine', async () => {
  const terrain = { getElevationM: getRidgeElevationM };
  const onPlain = await traceNorth(6000, terrain, 100);
  const raised = await traceNorth(6000, terrain, 130);
  expect(onPlain.occludedHeightM - raised.occludedHeightM).toBeCloseTo(30);
});

test('a line across a missing tile reports the gap and keeps the known ridge', async () => {
  const sightLine = await traceNorth(30_000, {
    getElevationM: getRidgeElevationM,
    getSourceResolutionM: ({ tileRow }) => (tileRow === 481 ? null : 93),
  });
  expect(sightLine.hasGaps).toBe(true);
  expect(sightLine.occludedHeightM).toBeGreaterThan(600);
});

test('a line across one coarse tile is approximate', async () => {
  const terrain = { getSourceResolutionM: ({ tileRow }) => (tileRow === 481 ? 463 : 93) };
  expect((await traceNorth(30_000, terrain)).quality).toBe('approximate');
});

test('a line without any terrain hides nothing', async () => {
  expect(await traceNorth(5000, { getSourceResolutionM: () => null })).toEqual({
    occludedHeightM: 0,
    quality: 'none',
    hasGaps: true,
  });
});

test('a line between two points on a parallel bends north with the great circle', async () => {
  // At 68° a great circle of 39 km passes 74 m north of the parallel, where only this hill is.
  const observer = { lat: 68, lon: 20, eyeElevationM: 500 };
  const area = await loadSyntheticArea({
    center: { lat: 68, lon: 20.47 },
    radiusM: 21_000,
    getElevationM: ({ lat, lon }) => (Math.abs(lon - 20.468) < 0.004 && lat > 68.0005 ? 500 : 0),
  });
  const sightLine = traceSightLine(area, observer, { lat: 68, lon: 20.936, groundElevationM: 0 });
  expect(sightLine.occludedHeightM).toBeGreaterThan(300);
});

test('a turbine at the observer is not hidden', async () => {
  expect((await traceNorth(0)).occludedHeightM).toBe(0);
});

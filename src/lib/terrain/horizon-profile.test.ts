import { getDestination } from '~/lib/geo/great-circle';
import { createEye, placeTurbine } from '~/lib/scene/place-turbine';

import { DEFAULT_POSITION } from '../../../dev/fixture/default-position';
import { NORTH_PROJECT } from '../../../dev/fixture/own-projects';
import { loadSyntheticArea } from '../../../dev/fixture/synthetic-terrain';
import {
  computeHorizonProfile,
  getProfileElevationDeg,
  RIDGE_DISTANCES_M,
} from './horizon-profile';

const OBSERVER = { ...DEFAULT_POSITION, eyeElevationM: 1.6 };
const HILL = getDestination(OBSERVER, 90, 5000);

/** A sea-level plain with a flat-topped hill of 200 m, about 900 m across, 5 km to the east. */
function getElevationM({ lat, lon }) {
  return Math.abs(lat - HILL.lat) < 0.004 && Math.abs(lon - HILL.lon) < 0.008 ? 200 : 0;
}

let area;
let profile;
beforeAll(async () => {
  area = await loadSyntheticArea({ center: OBSERVER, radiusM: 40_000, getElevationM });
  profile = await computeHorizonProfile(area, OBSERVER);
});

test('the skyline rises at the bearing of a hill', () => {
  // atan((200 − 1.6 − 1.4) / 4,600), to the hill's near edge.
  expect(getProfileElevationDeg(profile.elevationsDeg, 90)).toBeCloseTo(2.45, 1);
});

test('the skyline of a plain lies at the dip of the horizon', () => {
  // √(2 · 0.87 · 1.6 / R) radians.
  expect(getProfileElevationDeg(profile.elevationsDeg, 270)).toBeCloseTo(-0.0379, 3);
});

test('a hill is only in the ridge layers that reach it', () => {
  const hasHill = profile.ridgeLayers.map((layer) => getProfileElevationDeg(layer, 90) > 1);
  expect(hasHill).toEqual(RIDGE_DISTANCES_M.map((distanceM) => distanceM > 5000));
});

test('a turbine behind a hill is cut off on the drawn skyline', () => {
  const turbine = {
    ...NORTH_PROJECT.alternatives[0].turbines[0],
    ...getDestination(OBSERVER, 91, 5800),
  };
  const { occludedHeightM, distanceM } = placeTurbine(
    { turbine, project: NORTH_PROJECT, role: 'viewed', number: 1 },
    createEye(OBSERVER, 1.6, area),
    area,
  );
  const curvatureDropM = 2.3;
  const cutDeg = (Math.atan((occludedHeightM - curvatureDropM - 1.6) / distanceM) * 180) / Math.PI;
  expect(cutDeg).toBeCloseTo(getProfileElevationDeg(profile.elevationsDeg, 91), 2);
});

test('interpolation continues across north', () => {
  const elevationsDeg = new Float32Array(profile.elevationsDeg.length);
  elevationsDeg[0] = 2;
  expect(getProfileElevationDeg(elevationsDeg, -0.125)).toBe(1);
});

test('a profile has gaps only when terrain within range is missing', async () => {
  const smallArea = await loadSyntheticArea({ center: OBSERVER, radiusM: 1000, getElevationM });
  const partialProfile = await computeHorizonProfile(smallArea, OBSERVER);
  expect([profile.hasGaps, partialProfile.hasGaps]).toEqual([false, true]);
});

test('a timer can abort the computation between its slices', async () => {
  const controller = new AbortController();
  let nowMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 5));
  setTimeout(() => controller.abort(), 0);
  await expect(computeHorizonProfile(area, OBSERVER, controller.signal)).rejects.toThrow('aborted');
  clock.mockRestore();
});

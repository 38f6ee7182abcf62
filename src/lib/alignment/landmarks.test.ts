import { getDestination } from '~/lib/geo/great-circle';
import { placeTurbine } from '~/lib/scene/place-turbine';

import { getMinLandmarkDistanceM, listTurbineLandmarks } from './landmarks';

const EYE = { lat: 59.2, lon: 14.62, groundElevationM: 100, eyeHeightM: 1.6 };

function createTurbine(id, bearingDeg, options = {}) {
  const {
    distanceM = 4000,
    projectId = 'farm',
    dimensionsSource = 'registered',
    ...overrides
  } = options;
  const position = getDestination(EYE, bearingDeg, distanceM);
  const turbine = {
    id,
    ...position,
    hubHeightM: 100,
    rotorDiameterM: 90,
    groundElevationM: 150,
    dimensionsSource,
  };
  const project = { id: projectId, name: projectId };
  const sceneTurbine = placeTurbine({ turbine, project, role: 'built', number: 1 }, EYE, null);
  return { ...sceneTurbine, terrainQuality: 'detailed', ...overrides };
}

const listSides = (turbines) =>
  Object.fromEntries(
    listTurbineLandmarks(turbines, 600).map(({ turbineId, side }) => [turbineId, side]),
  );

test('suggests the outermost turbines of a farm that spans north', () => {
  const turbines = [
    createTurbine('west', 356),
    createTurbine('middle', 0),
    createTurbine('east', 5),
  ];
  expect(listSides(turbines)).toEqual({ west: 'leftmost', east: 'rightmost' });
});

test('skips an outermost turbine with another farm close beside it', () => {
  const turbines = [
    createTurbine('west', 10),
    createTurbine('east', 15),
    createTurbine('other', 16, { projectId: 'other', distanceM: 9000 }),
  ];
  expect(listSides(turbines)).toEqual({ west: 'leftmost', other: 'rightmost' });
});

test('a hidden turbine does not count as the outermost', () => {
  const turbines = [
    createTurbine('occluded', 10, { visibility: 'occluded' }),
    createTurbine('seen', 15),
  ];
  expect(listSides(turbines)).toEqual({ seen: 'only' });
});

test.each([
  ['whose hub is hidden', { visibility: 'bladesOnly' }],
  ['that is not built', { role: 'nearby' }],
  ['that is too near', { distanceM: 500 }],
  ['that is too far to aim at', { distanceM: 11_000 }],
])('does not suggest a turbine %s', (_description, options) => {
  expect(listSides([createTurbine('turbine', 90, options)])).toEqual({});
});

test('lists the nearest first', () => {
  const turbines = [createTurbine('far', 10, { distanceM: 8000 }), createTurbine('near', 20)];
  expect(Object.keys(listSides(turbines))).toEqual(['near', 'far']);
});

test("the target's elevation is the hub's, after the curvature drop", () => {
  // atan((150 + 100 − 1.09 − 101.6) / 4000)
  expect(listTurbineLandmarks([createTurbine('turbine', 90)], 600)[0].elevationDeg).toBeCloseTo(
    2.109,
    3,
  );
});

test.each([
  ['an assumed hub height', { dimensionsSource: 'derived' }],
  ['no terrain', { terrainQuality: 'none' }],
])('a turbine with %s has no elevation', (_description, options) => {
  expect(
    listTurbineLandmarks([createTurbine('turbine', 90, options)], 600)[0].elevationDeg,
  ).toBeNull();
});

test('a GPS accuracy of 5 m needs a landmark 573 m away', () => {
  expect(getMinLandmarkDistanceM(5)).toBeCloseTo(573, 0);
});

import { importSnapshot } from '~/lib/public-data/import-snapshot';
import { validateSnapshot } from '~/lib/public-data/validate-snapshot';

import { createFixtureSnapshot } from '../../dev/fixture/projects';
import {
  createId,
  FETCHED_AT,
  findProjectByName,
  importJson,
  openTestStorage,
} from './storage-harness';

const TURBINE = { lat: 58.123456, lon: 14.2, hubHeightM: 160, rotorDiameterM: 170 };
const PROJECT = {
  externalId: 'SE-1234',
  name: 'Example Ridge',
  status: 'planned',
  municipality: 'Example',
  turbines: [TURBINE],
};

async function importProject(overrides) {
  const { database } = await openTestStorage();
  const project = { ...PROJECT, ...overrides };
  await importJson(database, { ...createFixtureSnapshot(), projects: [project] });
  return findProjectByName(database, project.name);
}

afterEach(() => jest.restoreAllMocks());

test('a project is stored with one alternative named "As planned"', async () => {
  expect(await importProject({})).toMatchObject({
    source: 'public',
    externalId: 'SE-1234',
    status: 'planned',
    municipality: 'Example',
    wind: null,
    alternatives: [
      {
        name: 'As planned',
        turbines: [{ ...TURBINE, groundElevationM: null, dimensionsSource: 'registered' }],
      },
    ],
  });
});

test('wind, appeal and unpositioned turbines are stored', async () => {
  const wind = { directionDeg: 225, source: 'Atlas' };

  expect(
    await importProject({ wind, isAppealed: true, unpositionedTurbineCount: 3 }),
  ).toMatchObject({
    wind: { ...wind, fetchedAt: FETCHED_AT },
    isAppealed: true,
    unpositionedTurbineCount: 3,
  });
});

test.each([
  [{ dimensionsSource: 'derived' }, 'derived'],
  [{ rotorDiameterM: undefined }, 'derived'],
  [{ hubHeightM: undefined, rotorDiameterM: undefined }, 'default'],
  [{ hubHeightM: 12, rotorDiameterM: 5 }, 'registered'],
])('a turbine with %o has the dimensions source %s', async (overrides, expectedSource) => {
  const { alternatives } = await importProject({ turbines: [{ ...TURBINE, ...overrides }] });

  expect(alternatives[0].turbines[0].dimensionsSource).toBe(expectedSource);
});

test('a project keeps more than 100 turbines, in order', async () => {
  const turbines = Array.from({ length: 179 }, (_, index) => ({ lat: 60, lon: index }));

  expect((await importProject({ turbines })).alternatives[0].turbines).toMatchObject(turbines);
});

test.each(['007', '["json"]', `Å'); DROP TABLE project; --"\\`])('%s stays text', async (name) => {
  expect((await importProject({ name })).name).toBe(name);
});

test.each([
  ['validation', () => validateSnapshot(createFixtureSnapshot())],
  [
    'the import',
    (database, snapshot) => importSnapshot(database, snapshot, { createId, fetchedAt: FETCHED_AT }),
  ],
])('%s yields to the event loop when it is slow', async (_, runOperation) => {
  const { database } = await openTestStorage();
  const snapshot = await validateSnapshot(createFixtureSnapshot());
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await runOperation(database, snapshot);

  expect(timerCallback).toHaveBeenCalled();
});

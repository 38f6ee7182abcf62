import { getProject, saveOwnProject } from '~/lib/projects/project-repository';

import { RIDGE_PROJECT } from '../../dev/fixture/own-projects';
import { createFixtureSnapshot } from '../../dev/fixture/projects';
import {
  ACCEPTED_SCENARIOS,
  getScenarioUrl,
  REJECTED_SCENARIOS,
} from '../../dev/snapshot-server/scenario-names';
import { startSnapshotServer } from '../../dev/snapshot-server/server';
import { createCopy, createTestStore, findProjectByName, openTestStorage } from './storage-harness';

const EXPECTED_ERROR_CODES = {
  connectionReset: 'network',
  noResponse: 'timeout',
  slowTransfer: 'timeout',
  notFound: 'httpStatus',
  serverError: 'httpStatus',
  loginPage: 'invalidContent',
  emptyBody: 'invalidContent',
  truncatedJson: 'invalidContent',
  wrongShape: 'invalidContent',
  zeroProjects: 'invalidContent',
  oversizedBody: 'tooLarge',
  tooManyTurbines: 'tooLarge',
  manyInvalidProjects: 'invalidContent',
};

/** Several times the interval between the bytes of `slowTransfer`. */
const SHORT_TIMEOUT_MS = 500;

let server;
let storage;

beforeAll(async () => {
  server = await startSnapshotServer({ ...createFixtureSnapshot(), version: 'published' });
});
afterAll(() => server.close());

beforeEach(async () => {
  storage = await openTestStorage();
  await createTestStore(storage.database).getState().initialize();
  await saveOwnProject(storage.database, RIDGE_PROJECT);
});

async function createLaunchedStore(scenario, overrides = {}) {
  const getSnapshotUrl = () => getScenarioUrl(server.url, scenario);
  const store = createTestStore(storage.database, { getSnapshotUrl, ...overrides });
  await store.getState().initialize();
  return store;
}

async function refreshFrom(scenario, overrides = {}) {
  const store = await createLaunchedStore(scenario, overrides);
  await store.getState().refresh();
  return store.getState();
}

test.each(REJECTED_SCENARIOS)('%s fails with its cause and changes no row', async (scenario) => {
  const errorCode = EXPECTED_ERROR_CODES[scenario];
  const downloadTimeoutMs = errorCode === 'timeout' ? SHORT_TIMEOUT_MS : undefined;
  const tablesBefore = await storage.dumpTables();

  const { refreshState } = await refreshFrom(scenario, { downloadTimeoutMs });

  expect(refreshState).toEqual({ phase: 'failed', errorCode });
  expect(await storage.dumpTables()).toEqual(tablesBefore);
});

test.each(ACCEPTED_SCENARIOS)('%s is imported', async (scenario) => {
  const { refreshState, meta } = await refreshFrom(scenario);

  expect(refreshState).toEqual({ phase: 'updated' });
  expect(meta).toMatchObject({ version: expect.stringContaining('published'), projectCount: 40 });
});

test('a refresh without a snapshot URL fails', async () => {
  const { refreshState } = await refreshFrom('normal', { getSnapshotUrl: () => null });

  expect(refreshState).toEqual({ phase: 'failed', errorCode: 'urlMissing' });
});

test('an unrecognized status is stored as unknown', async () => {
  await refreshFrom('unknownStatus');

  expect((await findProjectByName(storage.database, 'Tallåsen')).status).toBe('unknown');
});

test('null heights are stored as the default dimensions', async () => {
  await refreshFrom('nullValues');

  const { alternatives } = await findProjectByName(storage.database, 'Tallåsen');
  expect(alternatives[0].turbines[0]).toMatchObject({
    hubHeightM: 160,
    rotorDiameterM: 170,
    dimensionsSource: 'default',
  });
});

test('an invalid project keeps its previous rows', async () => {
  const projectBefore = await findProjectByName(storage.database, 'Tallåsen');

  await refreshFrom('fewInvalidProjects');

  expect(await getProject(storage.database, projectBefore.id)).toEqual(projectBefore);
});

test('the count of skipped projects survives a restart', async () => {
  await refreshFrom('fewInvalidProjects');

  const store = await createLaunchedStore('normal');

  expect(store.getState().meta.skippedProjectCount).toBe(2);
});

test('a refresh adds new projects and deletes absent ones', async () => {
  await refreshFrom('updated');

  expect(await findProjectByName(storage.database, 'Nyponbacken')).not.toBeNull();
  expect(await findProjectByName(storage.database, 'Tallåsen')).toBeNull();
});

test('a project keeps its id and its alternative id', async () => {
  const { id, activeAlternativeId } = await findProjectByName(storage.database, 'Ekorrhöjden');

  await refreshFrom('updated');

  expect(await getProject(storage.database, id)).toMatchObject({ activeAlternativeId });
});

test('a copy outlives its public original unchanged', async () => {
  const copy = createCopy(await findProjectByName(storage.database, 'Tallåsen'));
  await saveOwnProject(storage.database, copy);

  await refreshFrom('updated');

  expect(await getProject(storage.database, copy.id)).toEqual(copy);
});

test('a refresh reports the download, then the import up to 100%', async () => {
  const store = await createLaunchedStore('normal');
  const states = [];
  store.subscribe(({ refreshState }) => states.push(refreshState));

  await store.getState().refresh();

  expect(states[0]).toEqual({ phase: 'downloading', progressPercent: 0 });
  expect(states).toContainEqual({ phase: 'saving', progressPercent: 100 });
});

test('a refresh during another one is ignored', async () => {
  const onImported = jest.fn();
  const { refresh } = (await createLaunchedStore('normal', { onImported })).getState();

  await Promise.all([refresh(), refresh()]);

  expect(onImported).toHaveBeenCalledTimes(1);
});

test('a download of the stored version is reported as unchanged', async () => {
  await refreshFrom('normal');

  expect((await refreshFrom('normal')).refreshState).toEqual({ phase: 'unchanged' });
});

import { getSnapshotHeader } from '~/lib/public-data/snapshot-schema';

import { createFixtureSnapshot } from '../../dev/fixture/projects';
import { getScenarioUrl } from '../../dev/snapshot-server/scenario-names';
import { startSnapshotServer } from '../../dev/snapshot-server/server';
import { createTestStore, openTestStorage } from './storage-harness';

let server;
let database;

function createSnapshot(sourceDate) {
  return { ...createFixtureSnapshot(), version: sourceDate, sourceDate };
}

/** Launches an app whose bundled snapshot has `bundledDate`, and resolves with its final state. */
async function launchApp(bundledDate, overrides = {}) {
  const store = createTestStore(database, overrides, createSnapshot(bundledDate));
  await store.getState().initialize();
  return store.getState();
}

function createBundledData(sourceDate, loadSnapshot) {
  const header = getSnapshotHeader(createSnapshot(sourceDate));
  return { loadSnapshotHeader: async () => header, loadSnapshot };
}

beforeAll(async () => {
  server = await startSnapshotServer(createSnapshot('2026-06-01'));
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ database } = await openTestStorage());
});

test('the first launch without a URL imports the bundled snapshot and skips the download', async () => {
  expect(await launchApp('2026-01-01')).toMatchObject({
    meta: { version: '2026-01-01', projectCount: 40 },
    refreshState: { phase: 'idle' },
  });
});

test('the first launch downloads the published snapshot', async () => {
  const { meta } = await launchApp('2026-01-01', { getSnapshotUrl: () => server.url });

  expect(meta.version).toBe('2026-06-01');
});

test('a failed first download keeps the bundled snapshot', async () => {
  const getSnapshotUrl = () => getScenarioUrl(server.url, 'connectionReset');

  expect(await launchApp('2026-01-01', { getSnapshotUrl })).toMatchObject({
    meta: { version: '2026-01-01' },
    refreshState: { phase: 'failed' },
  });
});

test('a download that is older than the bundled snapshot is not imported', async () => {
  expect(await launchApp('2026-12-01', { getSnapshotUrl: () => server.url })).toMatchObject({
    meta: { version: '2026-12-01' },
    refreshState: { phase: 'unchanged' },
  });
});

test('a download that is older than the stored snapshot is not imported', async () => {
  await launchApp('2026-12-01');
  const overrides = { getSnapshotUrl: () => server.url };
  const store = createTestStore(database, overrides, createSnapshot('2026-01-01'));
  await store.getState().initialize();

  await store.getState().refresh();

  expect(store.getState()).toMatchObject({
    meta: { version: '2026-12-01' },
    refreshState: { phase: 'unchanged' },
  });
});

test('a later launch does not load the bundled snapshot', async () => {
  await launchApp('2026-01-01');
  const loadSnapshot = jest.fn();

  await launchApp('2026-01-01', { bundledData: createBundledData('2026-01-01', loadSnapshot) });

  expect(loadSnapshot).not.toHaveBeenCalled();
});

test('a later launch does not download', async () => {
  await launchApp('2026-01-01');

  const { meta } = await launchApp('2026-02-01', { getSnapshotUrl: () => server.url });

  expect(meta.version).not.toBe('2026-06-01');
});

test('a newer bundled snapshot replaces the stored one', async () => {
  await launchApp('2026-01-01');

  expect((await launchApp('2026-02-01')).meta.version).toBe('2026-02-01');
});

test('an older bundled snapshot does not replace the stored one', async () => {
  await launchApp('2026-02-01');

  expect((await launchApp('2026-01-01')).meta.version).toBe('2026-02-01');
});

test('a failed import is reported and can be retried', async () => {
  const loadSnapshot = jest
    .fn()
    .mockRejectedValueOnce(new Error('Read failure'))
    .mockResolvedValue(createSnapshot('2026-01-01'));
  const store = createTestStore(database, {
    bundledData: createBundledData('2026-01-01', loadSnapshot),
  });

  await store.getState().initialize();
  expect(store.getState()).toMatchObject({ importFailed: true, isImporting: false, meta: null });

  await store.getState().initialize();
  expect(store.getState()).toMatchObject({ importFailed: false, meta: { projectCount: 40 } });
});

import { offlineManager } from '@rnmapbox/maps';

import { downloadOfflinePack, listOfflinePacks } from './offline-packs';

let mockStoredCounts;

jest.mock('@rnmapbox/maps', () => {
  const packsByName = new Map();
  return {
    offlineManager: {
      // Like the library, it resolves when the download starts and knows the pack only then.
      createPack: jest.fn(async ({ name, metadata }) => {
        if (packsByName.has(name))
          throw new Error(`Offline pack with name ${name} already exists.`);
        await new Promise((resolve) => setTimeout(resolve, 10));
        const status = async () => ({ ...mockStoredCounts, completedResourceSize: 4096 });
        packsByName.set(name, { name, metadata, status });
      }),
      deletePack: async (name) => void packsByName.delete(name),
      getPack: async (name) => packsByName.get(name),
      getPacks: async () => [...packsByName.values()],
      unsubscribe: jest.fn(),
    },
  };
});

function storeCounts(completedResourceCount, requiredResourceCount) {
  mockStoredCounts = { completedResourceCount, requiredResourceCount };
}

function emitProgress(completedCount, requiredCount) {
  storeCounts(completedCount, requiredCount);
  // Both native modules report equal counts as complete.
  const state = completedCount === requiredCount ? 'complete' : 'active';
  offlineManager.createPack.mock.lastCall[1]({}, { state, ...mockStoredCounts });
}

const emitError = (message) => offlineManager.createPack.mock.lastCall[2]({}, { message });

async function startDownload(elapsedMs = 10) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const outcome = downloadOfflinePack({
    name: 'pack',
    title: 'Tallåsen',
    bounds: { south: 59, west: 14, north: 59.1, east: 14.2 },
    colorScheme: 'dark',
    onProgress,
    signal: controller.signal,
  }).then(
    () => 'complete',
    ({ message }) => message,
  );
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return { controller, onProgress, outcome };
}

async function completeDownload() {
  const { outcome } = await startDownload();
  emitProgress(50, 50);
  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storeCounts(0, 0);
  await offlineManager.deletePack('pack');
});

afterEach(() => jest.clearAllTimers());

test('passes both zooms, and the north-east corner first', async () => {
  await startDownload();
  const { minZoom, maxZoom, bounds } = offlineManager.createPack.mock.lastCall[0];
  expect([minZoom, maxZoom, bounds.flat()]).toEqual([6, 14, [14.2, 59.1, 14, 59]]);
});

test('reports progress as a fraction', async () => {
  const { onProgress } = await startDownload();
  emitProgress(0, 0);
  emitProgress(20, 50);
  expect(onProgress.mock.calls).toEqual([[0], [0.4]]);
});

test('0 of 0 resources is not a complete download', async () => {
  const { outcome } = await startDownload();
  emitProgress(0, 0);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toMatch('no progress');
});

test('a download completes without its last event', async () => {
  const { outcome } = await startDownload();
  storeCounts(50, 50);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await outcome).toBe('complete');
});

test('a slow download does not time out while it progresses', async () => {
  const { outcome } = await startDownload(50_000);
  emitProgress(1, 50);
  await jest.advanceTimersByTimeAsync(50_000);
  emitProgress(50, 50);
  expect(await outcome).toBe('complete');
});

test('lists a downloaded pack with its title and size', async () => {
  await completeDownload();
  expect(await listOfflinePacks()).toEqual([
    { name: 'pack', title: 'Tallåsen', sizeBytes: 4096, isComplete: true },
  ]);
});

test('replaces a pack with the same name', async () => {
  await completeDownload();
  expect(await completeDownload()).toBe('complete');
});

test('a failed download rejects and leaves no pack', async () => {
  const { outcome } = await startDownload();
  emitError('Tile count exceeded');
  expect(await outcome).toBe('Pack pack failed: Tile count exceeded');
  expect(await listOfflinePacks()).toEqual([]);
});

test('an abort before the download has started leaves no pack', async () => {
  const { controller, outcome } = await startDownload(5);
  controller.abort();
  await jest.advanceTimersByTimeAsync(5);
  expect(await outcome).toMatch('aborted');
  expect(await listOfflinePacks()).toEqual([]);
});

test('a download without progress times out', async () => {
  const { outcome } = await startDownload(60_000);
  expect(await outcome).toMatch('no progress');
});

import { getDistanceM } from '~/lib/geo/great-circle';

import { createPackDownloadStore } from './pack-download-store';

const POSITION = { lat: 60, lon: 15 };
const REQUEST = {
  name: 'ridge-light',
  title: 'Ridge',
  positions: [POSITION],
  colorScheme: 'light',
  isOnline: true,
};

function waitForAbort({ signal }) {
  return new Promise((_, reject) => signal.addEventListener('abort', reject));
}

function startDownload(implementation, overrides = {}) {
  const downloadOfflinePack = jest.fn(implementation);
  const onPacksChanged = jest.fn();
  const store = createPackDownloadStore({ downloadOfflinePack }, onPacksChanged);
  const completion = store.getState().startDownload({ ...REQUEST, ...overrides });
  const getDownload = () => store.getState().downloads[REQUEST.name];
  return { store, completion, getDownload, downloadOfflinePack, onPacksChanged };
}

test('the pack extends 10 km beyond the turbines', () => {
  const { bounds } = startDownload(waitForAbort).downloadOfflinePack.mock.calls[0][0];

  expect(getDistanceM(POSITION, { lat: bounds.north, lon: 15 }) / 1000).toBeCloseTo(10, 1);
  expect(getDistanceM(POSITION, { lat: 60, lon: bounds.west }) / 1000).toBeCloseTo(10, 1);
});

test('progress is reported in percent', () => {
  const { downloadOfflinePack, getDownload } = startDownload(waitForAbort);

  downloadOfflinePack.mock.calls[0][0].onProgress(0.424);

  expect(getDownload()).toMatchObject({ phase: 'downloading', progressPercent: 42 });
});

test('a completed download reloads the pack list', async () => {
  const { completion, onPacksChanged } = startDownload(async () => undefined);

  await completion;

  expect(onPacksChanged).toHaveBeenCalledTimes(1);
});

test('a cancelled download is not a failure', async () => {
  const { completion, getDownload } = startDownload(waitForAbort);

  getDownload().cancel();
  await completion;

  expect(getDownload()).toBeUndefined();
});

test('a rejected download is a failure', async () => {
  const { completion, getDownload } = startDownload(() => Promise.reject(new Error('Quota')));

  await completion;

  expect(getDownload()).toEqual({ phase: 'failed', errorCode: 'download' });
});

test('a running download is not started twice', async () => {
  const { store, downloadOfflinePack } = startDownload(waitForAbort);

  await store.getState().startDownload(REQUEST);

  expect(downloadOfflinePack).toHaveBeenCalledTimes(1);
});

test.each([
  ['offline', { isOnline: false }],
  ['tooLarge', { positions: [POSITION, { lat: 62, lon: 15 }] }],
])('the error %s prevents the download', (errorCode, overrides) => {
  const { getDownload, downloadOfflinePack } = startDownload(waitForAbort, overrides);

  expect(getDownload()).toEqual({ phase: 'failed', errorCode });
  expect(downloadOfflinePack).not.toHaveBeenCalled();
});

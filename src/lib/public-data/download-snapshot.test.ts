import axios from 'axios';

import { downloadSnapshot } from './download-snapshot';

// The responses of a real server are in test/data/refresh.test.ts. These tests cover what only a
// phone's adapter does, and the timeout's default duration.
const URL = 'http://127.0.0.1/public-snapshot.json';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('the request is aborted after 15 s', async () => {
  jest.useFakeTimers();
  const request = jest.spyOn(axios, 'get').mockReturnValue(new Promise(() => undefined));
  void downloadSnapshot(URL);
  const { signal } = request.mock.calls[0][1];

  jest.advanceTimersByTime(14_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

test('the request bypasses the HTTP cache', async () => {
  const request = jest.spyOn(axios, 'get').mockResolvedValue({ data: '{}' });

  await downloadSnapshot(URL);

  expect(request.mock.calls[0][1].headers).toEqual({ 'Cache-Control': 'no-cache' });
});

test('a byte order mark that the adapter leaves is ignored', async () => {
  jest.spyOn(axios, 'get').mockResolvedValue({ data: '\uFEFF{"version":"v1"}' });

  expect(await downloadSnapshot(URL)).toEqual({ version: 'v1' });
});

test('an oversized body is rejected without any progress event', async () => {
  jest.spyOn(axios, 'get').mockResolvedValue({ data: '{}'.padEnd(50_000_001) });

  await expect(downloadSnapshot(URL)).rejects.toMatchObject({ code: 'tooLarge' });
});

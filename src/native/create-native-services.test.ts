import * as Mapbox from '@rnmapbox/maps';
import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';

import { createNativeServices } from './create-native-services';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function createServices(extra) {
  Constants.expoConfig.extra = { mapboxAccessToken: '', snapshotUrl: '', ...extra };
  return createNativeServices();
}

beforeEach(() => jest.clearAllMocks());

test('without a token there is no map service and no Mapbox call', async () => {
  expect(createServices({}).map).toBeNull();
  await Promise.resolve();
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test("passes the build's token to Mapbox", () => {
  createServices({ mapboxAccessToken: 'pk.test' });
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
});

test.each([
  ['', null],
  ['https://example.test/snapshot.json', 'https://example.test/snapshot.json'],
])('the snapshot URL setting "%s" gives %s', (snapshotUrl, expectedUrl) => {
  expect(createServices({ snapshotUrl }).snapshotUrl).toBe(expectedUrl);
});

test('the SQL connection binds parameters and returns rows', async () => {
  const getAllAsync = jest.fn(async () => [{ id: 'a' }]);
  openDatabaseAsync.mockResolvedValue({ getAllAsync });
  const connection = await createServices({}).openSqlConnection();
  expect(await connection.execute('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', ['a']);
});

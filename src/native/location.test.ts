import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { locationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4, BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const remove = jest.fn();
const onFix = jest.fn();
const onError = jest.fn();
const LOCATION = {
  coords: { latitude: 59.2, longitude: 14.6, accuracy: 5, altitude: 0, altitudeAccuracy: 0 },
  timestamp: 1000,
};

const startWatch = () => locationService.watchPosition('navigation', onFix, onError);
const emitLocation = () => Location.watchPositionAsync.mock.calls[0][1](LOCATION);

/** iOS resolves the watch and then calls `errorHandler`. Android rejects. */
function failNextWatch() {
  Location.watchPositionAsync.mockImplementation(async (_options, _callback, errorHandler) => {
    if (Platform.OS === 'android') throw new Error('Location request failed');
    setTimeout(() => errorHandler('Location is unavailable'), 0);
    return { remove };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove });
  Location.watchHeadingAsync.mockResolvedValue({ remove });
});

afterEach(() => jest.clearAllTimers());

test('navigation asks for a fix a second, with no distance filter and no system dialog', () => {
  startWatch();
  expect(Location.watchPositionAsync.mock.calls[0][0]).toEqual({
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test('reports each fix', () => {
  startWatch();
  emitLocation();
  expect(onFix.mock.calls).toEqual([
    [{ lat: 59.2, lon: 14.6, accuracyM: 5, altitudeM: null, timestampMs: 1000 }],
  ]);
});

test('reports disabled services once', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  failNextWatch();
  startWatch();
  await jest.advanceTimersByTimeAsync(0);
  expect(onError.mock.calls).toEqual([['servicesDisabled']]);
});

test('reports a failure with enabled services as unavailable', async () => {
  failNextWatch();
  startWatch();
  await jest.advanceTimersByTimeAsync(0);
  expect(onError.mock.calls).toEqual([['unavailable']]);
});

test('notices services that are turned off without an error event', async () => {
  startWatch();
  emitLocation();
  await jest.advanceTimersByTimeAsync(1000);
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await jest.advanceTimersByTimeAsync(5000);
  expect(onError.mock.calls).toEqual([['servicesDisabled']]);
});

test('ends the watch when no first fix arrives', async () => {
  startWatch();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onError.mock.calls).toEqual([['unavailable']]);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('silence after a fix is not a failure', async () => {
  startWatch();
  emitLocation();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(onError).not.toHaveBeenCalled();
});

test('reports no fix after unsubscribing', () => {
  startWatch()();
  emitLocation();
  expect(onFix).not.toHaveBeenCalled();
});

test('20 watches that end before they have started leave no subscription or timer', async () => {
  for (let cycleIndex = 0; cycleIndex < 20; cycleIndex++) startWatch()();
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalledTimes(20);
  expect(jest.getTimerCount()).toBe(0);
});

test('removes a compass watch that ends before it has started', async () => {
  locationService.watchCompass(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalledTimes(1);
});

import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import { permissionService } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({ DeviceMotion: { requestPermissionsAsync: jest.fn() } }));

const isIos = Platform.OS === 'ios';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const setApiLevel = (apiLevel) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ['granted', GRANTED],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { ...BLOCKED, canAskAgain: true }],
  ['blocked', BLOCKED],
])('reads the status %s without a request', async (expectedStatus, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  expect(await permissionService.getStatus('camera')).toBe(expectedStatus);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

describe('location without full accuracy', () => {
  const details = isIos ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } };

  test('is approximate when granted', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });
    expect(await permissionService.getStatus('location')).toBe('approximate');
  });

  test('is blocked when refused', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...BLOCKED, ...details });
    expect(await permissionService.getStatus('location')).toBe('blocked');
  });
});

test('only iOS asks for motion', async () => {
  DeviceMotion.requestPermissionsAsync.mockResolvedValue(BLOCKED);
  expect(await permissionService.requestPermission('motion')).toBe(isIos ? 'blocked' : 'granted');
  expect(DeviceMotion.requestPermissionsAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('the photos request is write-only', async () => {
  setApiLevel(29);
  MediaLibrary.requestPermissionsAsync.mockResolvedValue(GRANTED);
  await permissionService.requestPermission('photos');
  expect(MediaLibrary.requestPermissionsAsync.mock.calls).toEqual([[true]]);
});

test('Android 11 needs no photos request', async () => {
  setApiLevel(30);
  MediaLibrary.requestPermissionsAsync.mockResolvedValue(BLOCKED);
  expect(await permissionService.requestPermission('photos')).toBe(isIos ? 'blocked' : 'granted');
});

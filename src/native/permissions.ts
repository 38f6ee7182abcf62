import { type PermissionResponse, PermissionStatus as ExpoPermissionStatus } from 'expo';
import { Camera } from 'expo-camera';
import {
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { DeviceMotion } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import type { PermissionName, PermissionService, PermissionStatus } from '~/services/permissions';

type PermissionAdapter = Record<'getStatus' | 'request', () => Promise<PermissionStatus>>;

/** From this API level (Android 11), adding a photo needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;
const WRITE_ONLY = true;

function toStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) return 'granted';
  if (status === ExpoPermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function toLocationStatus(response: LocationPermissionResponse): PermissionStatus {
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? 'approximate' : toStatus(response);
}

const NO_PERMISSION_REQUIRED: PermissionAdapter = {
  getStatus: async () => 'granted',
  request: async () => 'granted',
};

function getAdapter(name: PermissionName): PermissionAdapter {
  switch (name) {
    case 'camera':
      return {
        getStatus: () => Camera.getCameraPermissionsAsync().then(toStatus),
        request: () => Camera.requestCameraPermissionsAsync().then(toStatus),
      };
    case 'location':
      return {
        getStatus: () => getForegroundPermissionsAsync().then(toLocationStatus),
        request: () => requestForegroundPermissionsAsync().then(toLocationStatus),
      };
    case 'motion':
      // On Android these methods concern ACTIVITY_RECOGNITION, which the manifest blocks. Missing
      // sensors are not a refusal: `MotionService.isAvailable` reports them.
      if (Platform.OS === 'android') return NO_PERMISSION_REQUIRED;
      return {
        getStatus: () => DeviceMotion.getPermissionsAsync().then(toStatus),
        request: () => DeviceMotion.requestPermissionsAsync().then(toStatus),
      };
    case 'photos':
      if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
        return NO_PERMISSION_REQUIRED;
      }
      return {
        getStatus: () => getPermissionsAsync(WRITE_ONLY).then(toStatus),
        request: () => requestPermissionsAsync(WRITE_ONLY).then(toStatus),
      };
  }
}

export const permissionService: PermissionService = {
  getStatus: (name) => getAdapter(name).getStatus(),
  requestPermission: (name) => getAdapter(name).request(),
  openSettings: () => Linking.openSettings(),
};

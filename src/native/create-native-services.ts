import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { Services } from '~/services/services';

import { bundledData } from './bundled-data';
import { CameraPreview } from './camera-preview';
import { fileService } from './files';
import { imageService } from './images';
import { locationService } from './location';
import { createMapService } from './map/create-map-service';
import { motionService } from './motion';
import { permissionService } from './permissions';
import { openSqlConnection } from './sql-connection';
import { createSystemService } from './system';

/** The `extra` section of app.config.ts. A setting that the build lacks is an empty string. */
interface BuildSettings {
  mapboxAccessToken?: string;
  snapshotUrl?: string;
}

export function createNativeServices(): Services {
  const { mapboxAccessToken, snapshotUrl }: BuildSettings = Constants.expoConfig?.extra ?? {};
  return {
    snapshotUrl: snapshotUrl || null,
    openSqlConnection,
    keyValueStore: AsyncStorage,
    bundledData,
    map: mapboxAccessToken ? createMapService(mapboxAccessToken) : null,
    camera: { CameraPreview },
    images: imageService,
    location: locationService,
    motion: motionService,
    permissions: permissionService,
    files: fileService,
    system: createSystemService(),
  };
}

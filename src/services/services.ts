import { createContext, use } from 'react';

import type { CameraService, ImageService } from './camera';
import type { FileService } from './files';
import type { MapService } from './map';
import type { PermissionService } from './permissions';
import type { LocationService, MotionService } from './sensors';
import type { BundledData, KeyValueStore, SqlConnection } from './storage';
import type { SystemService } from './system';

/** Everything that needs a phone. An entry point passes an implementation to `Application`. */
export interface Services {
  /** Null when the build has no snapshot URL. */
  snapshotUrl: string | null;
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  bundledData: BundledData;
  /** Null when the build has no Mapbox token. */
  map: MapService | null;
  camera: CameraService;
  images: ImageService;
  location: LocationService;
  motion: MotionService;
  permissions: PermissionService;
  files: FileService;
  system: SystemService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

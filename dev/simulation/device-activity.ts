import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SharedFile } from '~/services/files';
import type { PermissionName } from '~/services/permissions';
import type { Unsubscribe } from '~/services/subscription';

export type ResourceName =
  'position' | 'compass' | 'rotation' | 'camera' | 'keepAwake' | 'online' | 'foreground';

/** What the app has done to the simulated phone. */
export interface DeviceActivity {
  /** Live subscriptions, mounted cameras and wake locks. */
  activeCounts: Record<ResourceName, number>;
  /** One entry for each `requestPermission` call. */
  permissionRequests: PermissionName[];
  openSettingsCount: number;
  photoCount: number;
  temporaryImageUris: string[];
  savedImageUris: string[];
  sharedFiles: SharedFile[];
}

export type ActivityStore = StoreApi<DeviceActivity>;

export function createActivityStore(): ActivityStore {
  return createStore<DeviceActivity>(() => ({
    activeCounts: {
      position: 0,
      compass: 0,
      rotation: 0,
      camera: 0,
      keepAwake: 0,
      online: 0,
      foreground: 0,
    },
    permissionRequests: [],
    openSettingsCount: 0,
    photoCount: 0,
    temporaryImageUris: [],
    savedImageUris: [],
    sharedFiles: [],
  }));
}

/** Counts the resource as active until the returned function, which calls `release`, first runs. */
export function trackResource(
  activity: ActivityStore,
  name: ResourceName,
  release?: () => void,
): Unsubscribe {
  function addToCount(delta: number): void {
    activity.setState(({ activeCounts }) => ({
      activeCounts: { ...activeCounts, [name]: activeCounts[name] + delta },
    }));
  }

  let isActive = true;
  addToCount(1);
  return () => {
    if (!isActive) return;
    isActive = false;
    addToCount(-1);
    release?.();
  };
}

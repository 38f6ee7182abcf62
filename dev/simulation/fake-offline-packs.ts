import type { MapService, OfflinePack } from '~/services/map';
import type { KeyValueStore } from '~/services/storage';

import type { Simulator } from './simulator';

const STORAGE_KEY = 'fake-offline-packs';
const STEP_COUNT = 20;
const STEP_DURATION_MS = 150;
const BASE_SIZE_BYTES = 2e6;
const BYTES_PER_SQUARE_DEGREE = 4e8;

/** Packs hold no tiles: only their list is stored, in `storage`. */
export function createFakeOfflinePacks(
  { device }: Simulator,
  storage: KeyValueStore,
): Omit<MapService, 'MapView'> {
  async function listOfflinePacks(): Promise<OfflinePack[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as OfflinePack[];
  }

  async function deleteOfflinePack(name: string): Promise<void> {
    const otherPacks = (await listOfflinePacks()).filter((pack) => pack.name !== name);
    await storage.setItem(STORAGE_KEY, JSON.stringify(otherPacks));
  }

  return {
    listOfflinePacks,
    deleteOfflinePack,
    async downloadOfflinePack({ name, title, bounds, onProgress, signal }) {
      await deleteOfflinePack(name);
      for (let step = 1; step <= STEP_COUNT; step++) {
        await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
        const { isOnline, map } = device.getState();
        if (signal.aborted) throw new Error(`The download of pack ${name} was aborted`);
        if (!isOnline || map === 'failing') throw new Error(`The download of pack ${name} failed`);
        onProgress(step / STEP_COUNT);
      }
      const areaSquareDeg = (bounds.north - bounds.south) * (bounds.east - bounds.west);
      const sizeBytes = Math.round(BASE_SIZE_BYTES + areaSquareDeg * BYTES_PER_SQUARE_DEGREE);
      const packs = [...(await listOfflinePacks()), { name, title, sizeBytes, isComplete: true }];
      await storage.setItem(STORAGE_KEY, JSON.stringify(packs));
    },
  };
}

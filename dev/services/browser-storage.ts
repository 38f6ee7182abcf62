import { clear, createStore, del, get, set } from 'idb-keyval';

import type { KeyValueStore } from '~/services/storage';

import type { Dataset } from '../preview/preview-state';
import type { DatabaseFile } from '../simulation/fake-database';

const DATABASE_FILE_KEY = 'vindsikt.db';

export interface BrowserStorage {
  keyValueStore: KeyValueStore;
  databaseFile: DatabaseFile;
  /** Deletes everything, as uninstalling the app would. */
  clearStorage(): Promise<void>;
}

/** Each dataset has its own IndexedDB database. */
export function createBrowserStorage(dataset: Dataset): BrowserStorage {
  const store = createStore(`vindsikt-${dataset}`, 'items');
  return {
    keyValueStore: {
      getItem: async (key) => (await get<string>(key, store)) ?? null,
      setItem: (key, value) => set(key, value, store),
      removeItem: (key) => del(key, store),
    },
    databaseFile: {
      readBytes: () => get<Uint8Array>(DATABASE_FILE_KEY, store),
      writeBytes: (bytes) => set(DATABASE_FILE_KEY, bytes, store),
    },
    clearStorage: () => clear(store),
  };
}

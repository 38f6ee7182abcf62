import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '~/services/storage';

import { type Settings, settingsSchema } from './settings';

export type SettingsStore = StoreApi<Settings>;

/** Resolves once the stored settings are read. Unreadable settings give the defaults. */
export async function loadSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const store = createStore<Settings>()(
    persist(() => settingsSchema.parse({}), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
      merge: (storedSettings) => settingsSchema.parse(storedSettings ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings } from './settings';
import type { SettingsStore } from './settings-store';

export const SettingsContext = createContext<SettingsStore | null>(null);

function useSettingsStore(): SettingsStore {
  const store = use(SettingsContext);
  if (!store) throw new Error('Settings hooks require a SettingsContext provider');
  return store;
}

export function useSetting<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useSettingsStore(), selectValue);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useSettingsStore().setState;
}

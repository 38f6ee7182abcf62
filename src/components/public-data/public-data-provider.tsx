import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDatabase } from '~/lib/database/use-database';
import { useInvalidateProjects } from '~/lib/projects/project-queries';
import { createPublicDataStore, type PublicDataState } from '~/lib/public-data/public-data-store';
import { useServices } from '~/services/services';

const PublicDataContext = createContext<StoreApi<PublicDataState> | null>(null);

/** Keeps the public projects current in the background. Its children render without waiting. */
export function PublicDataProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const database = useDatabase();
  const invalidateProjects = useInvalidateProjects();
  const [store] = useState(() =>
    createPublicDataStore({
      database,
      bundledData: services.bundledData,
      getSnapshotUrl: () => services.snapshotUrl,
      createId: () => services.system.createId(),
      onImported: () => void invalidateProjects('public'),
    }),
  );

  useEffect(() => {
    void store.getState().initialize();
  }, [store]);

  return <PublicDataContext value={store}>{children}</PublicDataContext>;
}

/** `selectValue` may return a new object: its fields are compared one by one. */
export function usePublicData<Value>(selectValue: (state: PublicDataState) => Value): Value {
  const store = use(PublicDataContext);
  if (!store) throw new Error('usePublicData requires a PublicDataProvider');
  return useStore(store, useShallow(selectValue));
}

export interface PublicDataStatus {
  isImporting: boolean;
  importFailed: boolean;
  retryImport: () => Promise<void>;
  /** Null until a snapshot is stored. */
  sourceName: string | null;
  sourceDate: string | null;
}

/** Does not re-render on refresh progress. */
export function usePublicDataStatus(): PublicDataStatus {
  return usePublicData(({ isImporting, importFailed, initialize, meta }) => ({
    isImporting,
    importFailed,
    retryImport: initialize,
    sourceName: meta?.sourceName ?? null,
    sourceDate: meta?.sourceDate ?? null,
  }));
}

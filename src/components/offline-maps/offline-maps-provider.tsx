import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import {
  createPackDownloadStore,
  type PackDownloadState,
} from '~/lib/offline-maps/pack-download-store';
import { useServices } from '~/services/services';

import { OFFLINE_PACKS_QUERY_KEY } from './use-offline-packs';

const PackDownloadContext = createContext<StoreApi<PackDownloadState> | null>(null);

/** Owns the pack downloads, so that they continue after the project sheet has closed. */
export function OfflineMapsProvider({ children }: { children: ReactNode }): ReactElement {
  const { map } = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() =>
    createPackDownloadStore(map, () =>
      queryClient.invalidateQueries({ queryKey: OFFLINE_PACKS_QUERY_KEY }),
    ),
  );
  return <PackDownloadContext value={store}>{children}</PackDownloadContext>;
}

export function usePackDownloads<Value>(selectValue: (state: PackDownloadState) => Value): Value {
  const store = use(PackDownloadContext);
  if (!store) throw new Error('usePackDownloads requires an OfflineMapsProvider');
  return useStore(store, selectValue);
}

import { createStore, type StoreApi } from 'zustand';

import type { Position } from '~/lib/geo/position';
import type { MapService } from '~/services/map';
import type { ColorScheme } from '~/theme/palettes';

import { getPackBounds } from './pack-definition';

export type PackDownload =
  | { phase: 'downloading'; progressPercent: number; cancel: () => void }
  | { phase: 'failed'; errorCode: 'offline' | 'tooLarge' | 'download' };

export interface PackDownloadRequest {
  name: string;
  title: string;
  positions: readonly Position[];
  colorScheme: ColorScheme;
  isOnline: boolean;
}

export interface PackDownloadState {
  /** By pack name. A completed or cancelled download has no value. */
  downloads: Partial<Record<string, PackDownload>>;
  /** Never rejects. */
  startDownload: (request: PackDownloadRequest) => Promise<void>;
}

/** `onPacksChanged` is awaited after each download, whatever its outcome. */
export function createPackDownloadStore(
  map: Pick<MapService, 'downloadOfflinePack'> | null,
  onPacksChanged: () => Promise<void>,
): StoreApi<PackDownloadState> {
  const store = createStore<PackDownloadState>()(() => ({ downloads: {}, startDownload }));

  async function startDownload(request: PackDownloadRequest): Promise<void> {
    const { name, title, positions, colorScheme, isOnline } = request;
    if (!map || store.getState().downloads[name]?.phase === 'downloading') return;
    const bounds = getPackBounds(positions);
    if (!bounds) return setDownload(name, { phase: 'failed', errorCode: 'tooLarge' });
    // A download first deletes the pack that it replaces, so it must not start offline.
    if (!isOnline) return setDownload(name, { phase: 'failed', errorCode: 'offline' });

    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => {
      const progressPercent = Math.round(fraction * 100);
      setDownload(name, {
        phase: 'downloading',
        progressPercent,
        cancel: () => controller.abort(),
      });
    };

    let failure: PackDownload | undefined;
    try {
      onProgress(0);
      await map.downloadOfflinePack({ name, title, bounds, colorScheme, onProgress, signal });
    } catch {
      if (!signal.aborted) failure = { phase: 'failed', errorCode: 'download' };
    }
    await onPacksChanged();
    setDownload(name, failure);
  }

  function setDownload(name: string, download: PackDownload | undefined): void {
    store.setState(({ downloads }) => ({ downloads: { ...downloads, [name]: download } }));
  }

  return store;
}

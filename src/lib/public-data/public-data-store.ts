import { createStore, type StoreApi } from 'zustand';

import type { Database } from '~/lib/database/schema';
import type { BundledData } from '~/services/storage';

import { downloadSnapshot } from './download-snapshot';
import { importSnapshot } from './import-snapshot';
import { getPublicDataMeta, type PublicDataMeta } from './public-data-meta';
import { SnapshotError, type SnapshotErrorCode } from './snapshot-error';
import { type SnapshotHeader, snapshotHeaderSchema } from './snapshot-schema';
import { type ValidatedSnapshot, validateSnapshot } from './validate-snapshot';

export type RefreshState =
  | { phase: 'idle' | 'updated' | 'unchanged' }
  | { phase: 'downloading' | 'saving'; progressPercent: number }
  | { phase: 'failed'; errorCode: SnapshotErrorCode };

export interface PublicDataState {
  /** Describes the stored snapshot. Null until it has been read or imported. */
  meta: PublicDataMeta | null;
  /** True while the bundled snapshot is being imported. */
  isImporting: boolean;
  importFailed: boolean;
  refreshState: RefreshState;
  /** Imports the bundled snapshot if it is newer, and refreshes on first run. Never rejects. */
  initialize: () => Promise<void>;
  /** Downloads and imports the published snapshot. Never rejects. */
  refresh: () => Promise<void>;
}

export interface PublicDataDependencies {
  database: Database;
  bundledData: Pick<BundledData, 'loadSnapshot' | 'loadSnapshotHeader'>;
  getSnapshotUrl: () => string | null;
  createId: () => string;
  /** Called after the public projects have changed. */
  onImported: () => void;
  downloadTimeoutMs?: number;
}

export function isRefreshRunning({ phase }: RefreshState): boolean {
  return phase === 'downloading' || phase === 'saving';
}

function isNewer(header: SnapshotHeader, otherHeader: SnapshotHeader): boolean {
  return Date.parse(header.sourceDate) > Date.parse(otherHeader.sourceDate);
}

export function createPublicDataStore(
  dependencies: PublicDataDependencies,
): StoreApi<PublicDataState> {
  const { database, bundledData, getSnapshotUrl, createId, onImported } = dependencies;

  const store = createStore<PublicDataState>()(() => ({
    meta: null,
    isImporting: false,
    importFailed: false,
    refreshState: { phase: 'idle' },
    initialize,
    refresh,
  }));

  function isBusy(): boolean {
    const { isImporting, refreshState } = store.getState();
    return isImporting || isRefreshRunning(refreshState);
  }

  async function initialize(): Promise<void> {
    if (isBusy()) return;
    let isFirstRun = false;
    try {
      const meta = await getPublicDataMeta(database);
      isFirstRun = meta === null;
      store.setState({ meta, isImporting: isFirstRun, importFailed: false });
      const bundledHeader = snapshotHeaderSchema.parse(await bundledData.loadSnapshotHeader());
      if (meta && !isNewer(bundledHeader, meta)) return;
      store.setState({ isImporting: true });
      await saveSnapshot(await validateSnapshot(await bundledData.loadSnapshot()));
      store.setState({ isImporting: false });
    } catch {
      store.setState({ isImporting: false, importFailed: true });
    }
    if (isFirstRun && getSnapshotUrl()) await refresh();
  }

  async function refresh(): Promise<void> {
    if (isBusy()) return;
    try {
      store.setState({ refreshState: { phase: await downloadAndSaveSnapshot() } });
    } catch (error) {
      const errorCode = error instanceof SnapshotError ? error.code : 'storage';
      store.setState({ refreshState: { phase: 'failed', errorCode } });
    }
  }

  async function downloadAndSaveSnapshot(): Promise<'updated' | 'unchanged'> {
    const url = getSnapshotUrl();
    if (!url) throw new SnapshotError('urlMissing', 'The build has no snapshot URL');
    reportProgress('downloading', 0);
    const json = await downloadSnapshot(url, {
      timeoutMs: dependencies.downloadTimeoutMs,
      onProgress: (fraction) => reportProgress('downloading', fraction),
    });
    const snapshot = await validateSnapshot(json);

    // A stale cache or mirror must not undo newer data.
    const { meta } = store.getState();
    if (meta && isNewer(meta, snapshot)) return 'unchanged';
    await saveSnapshot(snapshot, (fraction) => reportProgress('saving', fraction));
    return snapshot.version === meta?.version ? 'unchanged' : 'updated';
  }

  async function saveSnapshot(
    snapshot: ValidatedSnapshot,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const fetchedAt = new Date().toISOString();
    const meta = await importSnapshot(database, snapshot, { createId, fetchedAt, onProgress });
    store.setState({ meta, importFailed: false });
    onImported();
  }

  function reportProgress(phase: 'downloading' | 'saving', fraction: number): void {
    store.setState({ refreshState: { phase, progressPercent: Math.round(fraction * 100) } });
  }

  return store;
}

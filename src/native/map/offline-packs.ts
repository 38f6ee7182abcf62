import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import type { OfflinePack, OfflinePackRequest } from '~/services/map';

import { STYLE_URLS, toCorners } from './mapbox-values';

// iOS crashes when either zoom is omitted. Above 14, one project would use hundreds of the 750
// tile packs that Mapbox allows on a phone.
const MIN_ZOOM = 6;
const MAX_ZOOM = 14;

/** Without a network the SDK waits for one, and reports neither progress nor an error. */
const PROGRESS_TIMEOUT_MS = 60_000;

/** Removing a tile region also cancels its download. A missing pack is not an error. */
export function deleteOfflinePack(name: string): Promise<void> {
  return offlineManager.deletePack(name);
}

export async function downloadOfflinePack(request: OfflinePackRequest): Promise<void> {
  const { name, title, bounds, colorScheme, onProgress, signal } = request;
  const { ne, sw } = toCorners(bounds);
  const abortError = new Error(`The download of pack ${name} was aborted`);
  if (signal.aborted) throw abortError;
  await deleteOfflinePack(name);

  let creation: Promise<void> | undefined;
  let progressTimer: ReturnType<typeof setTimeout> | undefined;

  // `createPack` resolves when the download starts. Only its listeners report the outcome.
  const completion = new Promise<void>((resolve, reject) => {
    function restartProgressTimer(): void {
      clearTimeout(progressTimer);
      const error = new Error(`Pack ${name} made no progress for ${PROGRESS_TIMEOUT_MS} ms`);
      progressTimer = setTimeout(() => reject(error), PROGRESS_TIMEOUT_MS);
    }

    if (signal.aborted) return reject(abortError);
    signal.addEventListener('abort', () => reject(abortError));
    restartProgressTimer();
    creation = offlineManager.createPack(
      {
        name,
        styleURL: STYLE_URLS[colorScheme],
        bounds: [ne, sw],
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        metadata: { title },
      },
      (_pack, { state, percentage }) => {
        restartProgressTimer();
        // The percentage is NaN until the number of resources is known.
        onProgress((percentage || 0) / 100);
        if (state === OfflinePackDownloadState.Complete) resolve();
      },
      (_pack, { message }) => reject(new Error(`Pack ${name} failed: ${message}`)),
    );
    creation.catch(reject);
  });

  try {
    await completion;
  } catch (error) {
    // `deletePack` ignores a pack until `createPack` has resolved.
    await Promise.allSettled([creation]);
    await deleteOfflinePack(name);
    throw error;
  } finally {
    clearTimeout(progressTimer);
    offlineManager.unsubscribe(name);
  }
}

export async function listOfflinePacks(): Promise<OfflinePack[]> {
  const packs = await offlineManager.getPacks();
  return Promise.all(
    packs.map(async (pack) => {
      // An unreadable pack is listed as incomplete, so that the user can still delete it.
      const status = await pack.status().catch(() => null);
      return {
        name: pack.name,
        title: pack.metadata.title ?? pack.name,
        sizeBytes: status?.completedResourceSize ?? 0,
        isComplete: status?.state === OfflinePackDownloadState.Complete,
      };
    }),
  );
}

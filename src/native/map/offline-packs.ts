import { offlineManager } from '@rnmapbox/maps';

import type { OfflinePack, OfflinePackRequest } from '~/services/map';

import { STYLE_URLS, toCorners } from './mapbox-values';

// iOS crashes when either zoom is omitted. Above 14, one project would use hundreds of the 750
// tile packs that Mapbox allows on a phone.
const MIN_ZOOM = 6;
const MAX_ZOOM = 14;

const POLL_INTERVAL_MS = 2000;

/**
 * Without a network the SDK waits for one, and reports neither progress nor an error. Counting
 * polls instead of time leaves out the time for which the app was suspended.
 */
const MAX_IDLE_POLL_COUNT = 30;

interface ResourceCounts {
  completedResourceCount: number;
  requiredResourceCount: number;
}

/** The library's own state is `Complete` also for 0 of 0, before the SDK has listed the tiles. */
function isPackComplete({
  completedResourceCount,
  requiredResourceCount,
}: ResourceCounts): boolean {
  return requiredResourceCount > 0 && completedResourceCount >= requiredResourceCount;
}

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

  let creation: ReturnType<typeof offlineManager.getPack> | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let isSettled = false;

  const completion = new Promise<void>((resolve, reject) => {
    let completedCount = 0;
    let idlePollCount = 0;

    function handleStatus(status: ResourceCounts | undefined): void {
      if (isSettled || !status || status.completedResourceCount < completedCount) return;
      if (status.completedResourceCount > completedCount) idlePollCount = 0;
      completedCount = status.completedResourceCount;
      onProgress(completedCount / (status.requiredResourceCount || 1));
      if (isPackComplete(status)) resolve();
    }

    // Events alone can miss the end: the library drops those that precede the result of
    // `createPack`, and all that follow the first with the state `Complete`.
    function pollStatus(): void {
      idlePollCount += 1;
      if (idlePollCount >= MAX_IDLE_POLL_COUNT) {
        return reject(new Error(`Pack ${name} made no progress in ${idlePollCount} polls`));
      }
      // A failed poll counts as an idle one.
      creation?.then((pack) => pack?.status()).then(handleStatus, () => {});
    }

    if (signal.aborted) return reject(abortError);
    signal.addEventListener('abort', () => reject(abortError));
    pollTimer = setInterval(pollStatus, POLL_INTERVAL_MS);
    // `createPack` resolves when the download starts.
    creation = offlineManager
      .createPack(
        {
          name,
          styleURL: STYLE_URLS[colorScheme],
          bounds: [ne, sw],
          minZoom: MIN_ZOOM,
          maxZoom: MAX_ZOOM,
          metadata: { title },
        },
        (_pack, status) => handleStatus(status),
        (_pack, { message }) => reject(new Error(`Pack ${name} failed: ${message}`)),
      )
      .then(() => offlineManager.getPack(name));
    creation.catch(reject);
  }).finally(() => {
    isSettled = true;
    clearInterval(pollTimer);
    offlineManager.unsubscribe(name);
  });

  try {
    await completion;
  } catch (error) {
    // `deletePack` ignores a pack until `createPack` has resolved.
    await Promise.allSettled([creation]);
    await deleteOfflinePack(name);
    throw error;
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
        isComplete: status !== null && isPackComplete(status),
      };
    }),
  );
}

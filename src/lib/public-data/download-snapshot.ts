import axios, { type AxiosProgressEvent, isAxiosError } from 'axios';

import { SnapshotError } from './snapshot-error';
import { DOWNLOAD_TIMEOUT_MS, MAX_SNAPSHOT_SIZE_BYTES } from './snapshot-limits';

export interface DownloadOptions {
  /** Not called when the response has no `Content-Length`. */
  onProgress?: (fraction: number) => void;
  timeoutMs?: number;
}

/** Resolves with the parsed, unvalidated JSON at `url`, or rejects with a `SnapshotError`. */
export async function downloadSnapshot(
  url: string,
  options: DownloadOptions = {},
): Promise<unknown> {
  const text = await downloadText(url, options);
  // Progress events are throttled and can count compressed bytes, so they can miss the limit.
  if (text.length > MAX_SNAPSHOT_SIZE_BYTES) throw createTooLargeError();
  try {
    // `trimStart` also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new SnapshotError('invalidContent', `The body (length ${text.length}) is not JSON`);
  }
}

async function downloadText(url: string, options: DownloadOptions): Promise<string> {
  const { onProgress, timeoutMs = DOWNLOAD_TIMEOUT_MS } = options;
  const controller = new AbortController();
  // React Native's AbortSignal has no `reason`.
  let abortError: SnapshotError | null = null;

  function abortDownload(error: SnapshotError): void {
    abortError = error;
    controller.abort();
  }

  // The XHR adapter, which axios selects on a phone, ignores `maxContentLength`.
  function handleProgress({ loaded, total = 0 }: AxiosProgressEvent): void {
    if (Math.max(loaded, total) > MAX_SNAPSHOT_SIZE_BYTES) abortDownload(createTooLargeError());
    else if (total > 0) onProgress?.(Math.min(1, loaded / total));
  }

  // On iOS the `timeout` option is an idle timeout, which a slow transfer never reaches.
  const timer = setTimeout(() => {
    abortDownload(new SnapshotError('timeout', `The download exceeded ${timeoutMs} ms`));
  }, timeoutMs);

  try {
    const response = await axios.get<string>(url, {
      // With 'json', axios resolves an invalid body as a string.
      responseType: 'text',
      // Android's HTTP cache could otherwise answer while offline.
      headers: { 'Cache-Control': 'no-cache' },
      signal: controller.signal,
      onDownloadProgress: handleProgress,
    });
    return response.data;
  } catch (error) {
    throw abortError ?? convertRequestError(error);
  } finally {
    clearTimeout(timer);
  }
}

function convertRequestError(error: unknown): SnapshotError {
  const statusCode = isAxiosError(error) ? error.response?.status : undefined;
  return statusCode && statusCode >= 300
    ? new SnapshotError('httpStatus', `The server answered with status ${statusCode}`)
    : new SnapshotError('network', `The request failed: ${String(error)}`);
}

function createTooLargeError(): SnapshotError {
  return new SnapshotError('tooLarge', `The body exceeds ${MAX_SNAPSHOT_SIZE_BYTES} bytes`);
}

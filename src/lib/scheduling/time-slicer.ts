const SLICE_DURATION_MS = 12;

export interface TimeSlicer {
  /** Lets other work run once the slice is used up. Rejects once the signal is aborted. */
  yieldIfDue(): Promise<void>;
}

/** Splits a long computation on the JavaScript thread, so that sensors and touches get through. */
export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let sliceStartMs = performance.now();
  return {
    async yieldIfDue() {
      if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = performance.now();
      }
      // React Native's AbortSignal has no throwIfAborted.
      if (signal?.aborted) throw new Error('Computation aborted by its signal');
    },
  };
}

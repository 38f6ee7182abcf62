/** Half of a 60 fps frame. */
const SLICE_DURATION_MS = 8;

export interface TimeSlice {
  isExpired(): boolean;
  /** Lets the event loop render and handle input, then starts the next slice. */
  yieldToEventLoop(): Promise<void>;
}

/** Starts timing a long computation, which should yield whenever its slice has expired. */
export function startTimeSlice(): TimeSlice {
  let startMs = performance.now();
  return {
    isExpired: () => performance.now() - startMs >= SLICE_DURATION_MS,
    async yieldToEventLoop() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      startMs = performance.now();
    },
  };
}

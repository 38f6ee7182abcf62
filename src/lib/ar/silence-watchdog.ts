const TICK_INTERVAL_MS = 500;

export interface SilenceWatchdog {
  reset(): void;
  stop(): void;
}

/**
 * Calls `onSilence` once whenever `timeoutMs` passes without a `reset`. It counts timer ticks
 * instead of clock time, so a busy JavaScript thread is not mistaken for a silent sensor.
 */
export function startSilenceWatchdog(timeoutMs: number, onSilence: () => void): SilenceWatchdog {
  const maxTickCount = Math.ceil(timeoutMs / TICK_INTERVAL_MS);
  let tickCount = 0;
  const timer = setInterval(() => {
    tickCount += 1;
    if (tickCount === maxTickCount) onSilence();
  }, TICK_INTERVAL_MS);

  return {
    reset() {
      tickCount = 0;
    },
    stop: () => clearInterval(timer),
  };
}

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { wrapDegrees } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';

/** With a position fix each second, this keeps a screen under four React commits a second. */
const SAMPLE_INTERVAL_MS = 400;

const MIN_CHANGE_DEG = 0.3;

// One timer serves every subscriber, so that React commits their updates together.
const samplers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeSampler(takeSample: () => void): () => void {
  if (samplers.size === 0)
    timer = setInterval(() => samplers.forEach((sampler) => sampler()), SAMPLE_INTERVAL_MS);
  samplers.add(takeSample);
  return () => {
    samplers.delete(takeSample);
    if (samplers.size === 0) clearInterval(timer);
  };
}

function hasTurned(previous: CameraOrientation, next: CameraOrientation): boolean {
  return (['headingDeg', 'pitchDeg', 'rollDeg'] as const).some(
    (angle) => Math.abs(wrapDegrees(next[angle] - previous[angle])) >= MIN_CHANGE_DEG,
  );
}

/** Returns a copy of `orientation` for text and other React state. It stops with the screen's focus. */
export function useSampledOrientation(
  orientation: SharedValue<CameraOrientation>,
  isEnabled = true,
): CameraOrientation {
  const isSampling = useIsFocused() && isEnabled;
  const [sample, setSample] = useState(() => orientation.get());
  useEffect(() => {
    if (!isSampling) return;
    let lastSample: CameraOrientation | null = null;
    return subscribeSampler(() => {
      const nextSample = orientation.get();
      if (lastSample && !hasTurned(lastSample, nextSample)) return;
      lastSample = nextSample;
      setSample(nextSample);
    });
  }, [orientation, isSampling]);
  return sample;
}

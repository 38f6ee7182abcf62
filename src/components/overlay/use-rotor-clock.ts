import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const RUN_DURATION_MS = 24 * 60 * 60 * 1000;

/** Returns a time in milliseconds that stands still on an unfocused screen and under reduced motion. */
export function useRotorClock(hasRotors: boolean): DerivedValue<number> {
  const isRunning = useIsFocused() && hasRotors;
  const clockMs = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isRunning || isMotionReduced) return;
    clockMs.set(
      withTiming(clockMs.get() + RUN_DURATION_MS, {
        duration: RUN_DURATION_MS,
        easing: Easing.linear,
      }),
    );
    return () => cancelAnimation(clockMs);
  }, [clockMs, isRunning, isMotionReduced]);
  return clockMs;
}

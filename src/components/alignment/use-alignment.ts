import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import {
  type AlignmentStore,
  markStale,
  markStaleIfMoved,
  selectActiveAlignment,
  selectCorrection,
} from '~/lib/alignment/alignment-store';
import type { AlignmentMethod } from '~/lib/ar/accuracy';
import type { SensorStore } from '~/lib/ar/sensor-store';
import type { OrientationOffset } from '~/lib/orientation/orientation-offset';

interface SessionAlignment {
  alignmentMethod: AlignmentMethod | null;
  /** A function, so that a skyline drag reaches the overlay without a render. */
  getCorrection: () => OrientationOffset;
}

/** Applies the alignment to one sensor session, and marks it stale on a move and at the end. */
export function useAlignment(
  alignmentStore: AlignmentStore,
  sensorStore: SensorStore,
): SessionAlignment {
  useEffect(() => {
    const unsubscribe = sensorStore.subscribe(({ observer, accuracyM }, previous) => {
      if (observer && observer !== previous.observer)
        markStaleIfMoved(alignmentStore, observer, accuracyM);
    });
    return () => {
      unsubscribe();
      markStale(alignmentStore, 'restart');
    };
  }, [alignmentStore, sensorStore]);

  return {
    alignmentMethod: useStore(
      alignmentStore,
      (state) => selectActiveAlignment(state)?.method ?? null,
    ),
    getCorrection: useCallback(() => selectCorrection(alignmentStore.getState()), [alignmentStore]),
  };
}

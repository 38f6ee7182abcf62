import type { MapState } from '@rnmapbox/maps';
import { useCallback, useEffect, useRef } from 'react';

import type { MapViewProps } from '~/services/map';

import { toRegion } from './mapbox-values';

const CAMERA_REST_MS = 120;

/**
 * Returns the handler for both `onCameraChanged` and `onMapIdle`. The idle event alone waits for
 * tiles, which is slow on a poor network, and it repeats after each change of the markers.
 */
export function useRegionReporter(
  onRegionChange: MapViewProps['onRegionChange'],
): (state: MapState) => void {
  const listenerRef = useRef(onRegionChange);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportedRegionJsonRef = useRef('');

  useEffect(() => {
    listenerRef.current = onRegionChange;
  }, [onRegionChange]);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return useCallback((state) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      const region = toRegion(state);
      const regionJson = JSON.stringify(region);
      if (!region || regionJson === reportedRegionJsonRef.current) return;
      reportedRegionJsonRef.current = regionJson;
      listenerRef.current?.(region);
    }, CAMERA_REST_MS);
  }, []);
}

import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent, Point } from 'maplibre-gl';

import type { MapViewProps } from '~/services/map';

import { toPosition } from './map-features';
import { MARKER_LAYER_ID } from './map-style';

const LONG_PRESS_DURATION_MS = 500;
const HIT_RADIUS_PX = 22;

function findMarkerIds(map: MapLibreMap, point: Point): string[] {
  if (!map.getLayer(MARKER_LAYER_ID)) return [];
  const features = map.queryRenderedFeatures(
    [
      [point.x - HIT_RADIUS_PX, point.y - HIT_RADIUS_PX],
      [point.x + HIT_RADIUS_PX, point.y + HIT_RADIUS_PX],
    ],
    { layers: [MARKER_LAYER_ID] },
  );
  return [...new Set(features.map(({ properties }) => String(properties.id)))];
}

/** Turns mouse and touch input on `map` into the taps and long presses of a phone. */
export function addMapGestures(map: MapLibreMap, getProps: () => MapViewProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  function cancelLongPress(): void {
    clearTimeout(longPressTimer);
  }

  function startLongPress({ lngLat, originalEvent }: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    isLongPress = false;
    if (originalEvent.target !== map.getCanvas()) return;
    longPressTimer = setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(toPosition(lngLat));
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  for (const eventName of [
    'mouseup',
    'touchend',
    'touchcancel',
    'dragstart',
    'zoomstart',
    'remove',
  ]) {
    map.on(eventName, cancelLongPress);
  }

  map.on('click', ({ point, lngLat, originalEvent }) => {
    if (isLongPress || originalEvent.target !== map.getCanvas()) return;
    const { onMarkersPress, onPress } = getProps();
    const markerIds = findMarkerIds(map, point);
    if (markerIds.length > 0 && onMarkersPress) onMarkersPress(markerIds, toPosition(lngLat));
    else onPress?.(toPosition(lngLat));
  });
}

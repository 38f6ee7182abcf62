import { Map as MapLibreMap } from 'maplibre-gl';

import { toCoordinates } from '~/lib/geo/geojson';
import type { MapCamera, MapRegion } from '~/services/map';
import type { ColorScheme } from '~/theme/palettes';

import { toPosition } from './map-features';
import { createMapStyle, ROTOR_IMAGE_PREFIX } from './map-style';

const MAX_FIT_ZOOM = 15;
const ROTOR_IMAGE_SIZE_PX = 64;

/** The camera to apply when a map that has had no size yet gets one. */
const pendingCameras = new WeakMap<MapLibreMap, MapCamera>();

function drawRotorImage(color: string): ImageData {
  const context = new OffscreenCanvas(ROTOR_IMAGE_SIZE_PX, ROTOR_IMAGE_SIZE_PX).getContext('2d');
  if (!context) throw new Error('The browser has no 2d canvas context');
  context.fillStyle = color;
  context.translate(32, 29);
  context.fill(new Path2D('M-1.5 0h3l1 25h-5Z'));
  for (let bladeIndex = 0; bladeIndex < 3; bladeIndex++) {
    context.fill(new Path2D('M-2 1L-1 -22H1L4.5 -7L2 1Z'));
    context.rotate((2 * Math.PI) / 3);
  }
  return context.getImageData(0, 0, ROTOR_IMAGE_SIZE_PX, ROTOR_IMAGE_SIZE_PX);
}

export function moveCamera(map: MapLibreMap, camera: MapCamera, durationMs: number): void {
  if (pendingCameras.has(map)) {
    pendingCameras.set(map, camera);
    return;
  }
  if ('bounds' in camera) {
    const { west, south, east, north } = camera.bounds;
    const options = {
      padding: camera.padding,
      maxZoom: MAX_FIT_ZOOM,
      duration: durationMs,
      linear: true,
    };
    map.fitBounds([west, south, east, north], options);
    return;
  }
  // MapLibre would keep a padding for later moves, whereas an offset applies once.
  const { top = 0, right = 0, bottom = 0, left = 0 } = camera.padding ?? {};
  const offset: [number, number] = [(left - right) / 2, (top - bottom) / 2];
  map.easeTo({
    center: toCoordinates(camera.center),
    zoom: camera.zoom,
    offset,
    duration: durationMs,
  });
}

export function getCamera(map: MapLibreMap): MapCamera {
  return pendingCameras.get(map) ?? { center: toPosition(map.getCenter()), zoom: map.getZoom() };
}

export function getRegion(map: MapLibreMap): MapRegion {
  const bounds = map.getBounds();
  return {
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
    center: toPosition(map.getCenter()),
    zoom: map.getZoom(),
  };
}

/** Creates a north-up map in `container`. */
export function createMap(
  container: HTMLElement,
  colorScheme: ColorScheme,
  camera: MapCamera,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: createMapStyle(colorScheme),
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    trackResize: false,
    fadeDuration: 0,
    minZoom: 2,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({ id }) => {
    map.addImage(id, drawRotorImage(id.slice(ROTOR_IMAGE_PREFIX.length)), { pixelRatio: 2 });
  });
  pendingCameras.set(map, camera);

  // A screen below the top of the stack has no size on the web, but keeps its size on a phone.
  const resizeObserver = new ResizeObserver(() => {
    if (container.clientWidth === 0 || container.clientHeight === 0) return;
    map.resize();
    const pendingCamera = pendingCameras.get(map);
    pendingCameras.delete(map);
    if (pendingCamera) moveCamera(map, pendingCamera, 0);
  });
  resizeObserver.observe(container);
  map.on('remove', () => resizeObserver.disconnect());

  // Browser tests wait for this attribute, since they cannot see into the canvas.
  container.setAttribute('data-map-status', 'rendering');
  map.on('render', () => container.setAttribute('data-map-status', 'rendering'));
  map.on('idle', () => container.setAttribute('data-map-status', 'idle'));
  return map;
}

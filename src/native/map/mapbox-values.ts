import type { CameraStop, MapState } from '@rnmapbox/maps';

import { type Coordinates, toCoordinates } from '~/lib/geo/geojson';
import type { Bounds, Position } from '~/lib/geo/position';
import type { MapCamera, MapRegion } from '~/services/map';
import type { ColorScheme } from '~/theme/palettes';

export const STYLE_URLS: Record<ColorScheme, string> = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

export function toPosition([lon = NaN, lat = NaN]: readonly number[]): Position {
  return { lat, lon };
}

export function toCorners(bounds: Bounds): { ne: Coordinates; sw: Coordinates } {
  return { ne: [bounds.east, bounds.north], sw: [bounds.west, bounds.south] };
}

export function toCameraStop(camera: MapCamera): CameraStop {
  // Mapbox keeps the previous padding unless a stop states its own.
  const padding = {
    paddingTop: camera.padding?.top ?? 0,
    paddingRight: camera.padding?.right ?? 0,
    paddingBottom: camera.padding?.bottom ?? 0,
    paddingLeft: camera.padding?.left ?? 0,
  };
  if ('bounds' in camera) return { bounds: toCorners(camera.bounds), padding };
  return { centerCoordinate: toCoordinates(camera.center), zoomLevel: camera.zoom, padding };
}

/** Returns null for a state without bounds, which Android sends when it cannot compute them. */
export function toRegion({ properties }: Partial<MapState>): MapRegion | null {
  if (!properties?.bounds) return null;
  const { lat: north, lon: east } = toPosition(properties.bounds.ne);
  const { lat: south, lon: west } = toPosition(properties.bounds.sw);
  return {
    bounds: { south, west, north, east },
    center: toPosition(properties.center),
    zoom: properties.zoom,
  };
}

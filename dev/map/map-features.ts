import type { Feature, FeatureCollection } from 'geojson';

import type { Position } from '~/lib/geo/position';
import type { MapMarker, MapShape } from '~/services/map';

export function toLngLat({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

export function toPosition({ lat, lng }: { lat: number; lng: number }): Position {
  return { lat, lon: lng };
}

function createPoint(position: Position, properties: object): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toLngLat(position) },
  };
}

function createShape({ kind, color, positions }: MapShape): Feature {
  const coordinates = positions.map(toLngLat);
  return {
    type: 'Feature',
    properties: { kind, color },
    geometry:
      kind === 'area'
        ? { type: 'Polygon', coordinates: [[...coordinates, ...coordinates.slice(0, 1)]] }
        : { type: 'LineString', coordinates },
  };
}

export function createMarkerCollection(markers: readonly MapMarker[] = []): FeatureCollection {
  const features = markers.map(({ position, ...properties }, order) => {
    const definedEntries = Object.entries(properties).filter(([, value]) => value !== undefined);
    return createPoint(position, { ...Object.fromEntries(definedEntries), order });
  });
  return { type: 'FeatureCollection', features };
}

export function createShapeCollection(shapes: readonly MapShape[] = []): FeatureCollection {
  return { type: 'FeatureCollection', features: shapes.map(createShape) };
}

export function createUserCollection(position?: Position | null): FeatureCollection {
  return { type: 'FeatureCollection', features: position ? [createPoint(position, {})] : [] };
}

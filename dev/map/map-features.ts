import type { FeatureCollection } from 'geojson';

import { createPointFeature, createShapeFeature } from '~/lib/geo/geojson';
import type { Position } from '~/lib/geo/position';
import type { MapMarker, MapShape } from '~/services/map';

export function toPosition({ lat, lng }: { lat: number; lng: number }): Position {
  return { lat, lon: lng };
}

export function createMarkerCollection(markers: readonly MapMarker[] = []): FeatureCollection {
  const features = markers.map(({ position, ...properties }, order) => {
    const definedEntries = Object.entries(properties).filter(([, value]) => value !== undefined);
    return createPointFeature(position, { ...Object.fromEntries(definedEntries), order });
  });
  return { type: 'FeatureCollection', features };
}

export function createShapeCollection(shapes: readonly MapShape[] = []): FeatureCollection {
  return { type: 'FeatureCollection', features: shapes.map(createShapeFeature) };
}

export function createUserCollection(position?: Position | null): FeatureCollection {
  return { type: 'FeatureCollection', features: position ? [createPointFeature(position)] : [] };
}

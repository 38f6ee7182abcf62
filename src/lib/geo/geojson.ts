import type { Feature } from 'geojson';

import type { MapShape } from '~/services/map';

import type { Position } from './position';

export type Coordinates = [lon: number, lat: number];

export function toCoordinates({ lat, lon }: Position): Coordinates {
  return [lon, lat];
}

export function createPointFeature(position: Position, properties: object = {}): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
  };
}

export function createShapeFeature({ kind, color, positions }: MapShape): Feature {
  const coordinates = positions.map(toCoordinates);
  return {
    type: 'Feature',
    properties: { kind, color },
    geometry:
      kind === 'area'
        ? { type: 'Polygon', coordinates: [[...coordinates, ...coordinates.slice(0, 1)]] }
        : { type: 'LineString', coordinates },
  };
}

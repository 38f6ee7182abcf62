import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { memo, type ReactElement } from 'react';

import type { MapShape, MapViewProps } from '~/services/map';

import { toCoordinates } from './mapbox-values';

function toFeature({ kind, positions, color }: MapShape): Feature {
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

export const ShapeLayers = memo(function ShapeLayers({
  shapes = [],
}: Pick<MapViewProps, 'shapes'>): ReactElement {
  return (
    <ShapeSource id="shapes" shape={{ type: 'FeatureCollection', features: shapes.map(toFeature) }}>
      <FillLayer
        id="area-fills"
        filter={['==', ['get', 'kind'], 'area']}
        style={{ fillColor: ['get', 'color'], fillOpacity: 0.14 }}
      />
      <LineLayer
        id="area-outlines"
        filter={['==', ['get', 'kind'], 'area']}
        style={{ lineColor: ['get', 'color'], lineWidth: 1.5, lineJoin: 'round' }}
      />
      <LineLayer
        id="dashed-lines"
        filter={['==', ['get', 'kind'], 'line']}
        style={{ lineColor: ['get', 'color'], lineWidth: 2, lineDasharray: [2, 2] }}
      />
    </ShapeSource>
  );
});

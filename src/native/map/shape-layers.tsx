import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { createShapeFeature } from '~/lib/geo/geojson';
import type { MapViewProps } from '~/services/map';

export const ShapeLayers = memo(function ShapeLayers({
  shapes = [],
}: Pick<MapViewProps, 'shapes'>): ReactElement {
  return (
    <ShapeSource
      id="shapes"
      shape={{ type: 'FeatureCollection', features: shapes.map(createShapeFeature) }}
    >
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

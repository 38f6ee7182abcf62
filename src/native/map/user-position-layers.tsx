import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import type { ReactElement } from 'react';

import type { Position } from '~/lib/geo/position';
import { type ColorScheme, PALETTES } from '~/theme/palettes';

import { toCoordinates } from './mapbox-values';

interface UserPositionLayersProps {
  position?: Position | null;
  colorScheme: ColorScheme;
}

function toFeature(position: Position): Feature {
  const coordinates = toCoordinates(position);
  return { type: 'Feature', properties: {}, geometry: { type: 'Point', coordinates } };
}

/** Mapbox's own location puck is not used: it would start a second location watch. */
export function UserPositionLayers({
  position,
  colorScheme,
}: UserPositionLayersProps): ReactElement {
  const { primary, surface } = PALETTES[colorScheme];
  const features = position ? [toFeature(position)] : [];
  return (
    <ShapeSource id="user-position" shape={{ type: 'FeatureCollection', features }}>
      <CircleLayer
        id="user-position-halo"
        style={{ circleRadius: 18, circleColor: primary, circleOpacity: 0.2 }}
      />
      <CircleLayer
        id="user-position-dot"
        style={{
          circleRadius: 7,
          circleColor: primary,
          circleStrokeColor: surface,
          circleStrokeWidth: 3,
        }}
      />
    </ShapeSource>
  );
}

import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { createPointFeature } from '~/lib/geo/geojson';
import type { Position } from '~/lib/geo/position';
import { type ColorScheme, PALETTES } from '~/theme/palettes';

interface UserPositionLayersProps {
  position?: Position | null;
  colorScheme: ColorScheme;
}

/** Mapbox's own location puck is not used: it would start a second location watch. */
export function UserPositionLayers({
  position,
  colorScheme,
}: UserPositionLayersProps): ReactElement {
  const { primary, surface } = PALETTES[colorScheme];
  const features = position ? [createPointFeature(position)] : [];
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

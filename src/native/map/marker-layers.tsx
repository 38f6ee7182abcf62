import { CircleLayer, Images, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import { type ComponentProps, type ReactElement, useMemo } from 'react';

import { toCoordinates } from '~/lib/geo/geojson';
import type { MapMarker, MapViewProps } from '~/services/map';
import { PALETTES } from '~/theme/palettes';

import rotorImage from '../../../assets/images/map-rotor.png';

type PressHandler = NonNullable<ComponentProps<typeof ShapeSource>['onPress']>;

/** As a signed distance field, the image takes each marker's `contentColor`. */
const IMAGES = { rotor: { image: rotorImage, sdf: true } };
const ROTOR_IMAGE_SIZE_PX = 96;
const CAPTION_SIZE_PX = 12;
const CAPTION_GAP_PX = 4;

// The base styles use these font stacks, so an offline pack contains their glyphs.
const BOLD_FONTS = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
const MEDIUM_FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

function toFeature({ id, position, ...appearance }: MapMarker, order: number): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
    properties: { ...appearance, markerId: id, order },
  };
}

export function MarkerLayers({
  markers,
  colorScheme,
  onMarkersPress,
}: Pick<MapViewProps, 'markers' | 'colorScheme' | 'onMarkersPress'>): ReactElement {
  const palette = PALETTES[colorScheme];
  const shape = useMemo<FeatureCollection>(
    () => ({ type: 'FeatureCollection', features: markers?.map(toFeature) ?? [] }),
    [markers],
  );

  const handlePress: PressHandler = ({ features, coordinates }) => {
    // A marker is reported once for each of its layers.
    const markerIds = new Set(features.map(({ properties }) => String(properties?.markerId)));
    onMarkersPress?.([...markerIds], { lat: coordinates.latitude, lon: coordinates.longitude });
  };

  return (
    <>
      <Images images={IMAGES} />
      {/* Without a press listener, a tap on a marker reaches the map's `onPress`. */}
      <ShapeSource id="markers" shape={shape} onPress={onMarkersPress && handlePress}>
        <CircleLayer
          id="marker-discs"
          style={{
            circleSortKey: ['get', 'order'],
            circleRadius: ['get', 'radiusPx'],
            circleColor: ['get', 'color'],
            circleStrokeColor: ['get', 'strokeColor'],
            circleStrokeWidth: 2,
          }}
        />
        <SymbolLayer
          id="marker-rotors"
          filter={['==', ['get', 'hasRotorIcon'], true]}
          style={{
            iconImage: 'rotor',
            iconColor: ['get', 'contentColor'],
            iconSize: ['*', ['get', 'radiusPx'], 1.7 / ROTOR_IMAGE_SIZE_PX],
            iconAllowOverlap: true,
            iconIgnorePlacement: true,
          }}
        />
        <SymbolLayer
          id="marker-texts"
          filter={['has', 'text']}
          style={{
            textField: ['get', 'text'],
            textFont: BOLD_FONTS,
            textSize: 13,
            textColor: ['get', 'contentColor'],
            textAllowOverlap: true,
          }}
        />
        <SymbolLayer
          id="marker-captions"
          filter={['has', 'caption']}
          style={{
            // The lowest key wins a collision, which must be the uppermost marker.
            symbolSortKey: ['*', ['get', 'order'], -1],
            textField: ['get', 'caption'],
            textFont: MEDIUM_FONTS,
            textSize: CAPTION_SIZE_PX,
            textAnchor: 'top',
            textRadialOffset: ['/', ['+', ['get', 'radiusPx'], CAPTION_GAP_PX], CAPTION_SIZE_PX],
            textColor: palette['text-primary'],
            textHaloColor: palette.surface,
            textHaloWidth: 1.5,
          }}
        />
      </ShapeSource>
    </>
  );
}

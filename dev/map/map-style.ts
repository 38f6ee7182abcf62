import type { FeatureCollection } from 'geojson';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import { type ColorScheme, PALETTES } from '~/theme/palettes';

const BASEMAP_COLORS = {
  light: {
    water: '#D5E0E4',
    sweden: '#F7F8F6',
    abroad: '#E7EBE8',
    urban: '#ECEDE9',
    road: '#DADFDB',
    border: '#C2CCC7',
  },
  dark: {
    water: '#0B1316',
    sweden: '#1C2522',
    abroad: '#151C1A',
    urban: '#252F2B',
    road: '#303C37',
    border: '#3B4A44',
  },
};
const BASEMAP_SOURCE_NAMES = ['countries', 'lakes', 'rivers', 'roads', 'urban-areas'];
const EMPTY_COLLECTION: FeatureCollection = { type: 'FeatureCollection', features: [] };

export const MARKER_LAYER_ID = 'marker-discs';
/** The name of a rotor image is this prefix and its colour. */
export const ROTOR_IMAGE_PREFIX = 'rotor-';

function createBasemapLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const colors = BASEMAP_COLORS[colorScheme];
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
    {
      id: 'land',
      type: 'fill',
      source: 'countries',
      paint: { 'fill-color': ['match', ['get', 'ADM0_A3'], 'SWE', colors.sweden, colors.abroad] },
    },
    { id: 'towns', type: 'fill', source: 'urban-areas', paint: { 'fill-color': colors.urban } },
    { id: 'lakes', type: 'fill', source: 'lakes', paint: { 'fill-color': colors.water } },
    {
      id: 'rivers',
      type: 'line',
      source: 'rivers',
      paint: {
        'line-color': colors.water,
        'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.6, 12, 4],
      },
    },
    {
      id: 'roads',
      type: 'line',
      source: 'roads',
      paint: {
        'line-color': colors.road,
        'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.5, 12, 3],
      },
    },
    {
      id: 'borders',
      type: 'line',
      source: 'countries',
      paint: { 'line-color': colors.border, 'line-width': 0.6 },
    },
  ];
}

function createOverlayLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const palette = PALETTES[colorScheme];
  return [
    {
      id: 'area-fills',
      type: 'fill',
      source: 'shapes',
      filter: ['==', ['get', 'kind'], 'area'],
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.16 },
    },
    {
      id: 'area-outlines',
      type: 'line',
      source: 'shapes',
      filter: ['==', ['get', 'kind'], 'area'],
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 1.5 },
    },
    {
      id: 'dashed-lines',
      type: 'line',
      source: 'shapes',
      filter: ['==', ['get', 'kind'], 'line'],
      paint: { 'line-color': ['get', 'color'], 'line-width': 2, 'line-dasharray': [2, 2] },
    },
    {
      id: MARKER_LAYER_ID,
      type: 'circle',
      source: 'markers',
      layout: { 'circle-sort-key': ['get', 'order'] },
      paint: {
        'circle-radius': ['get', 'radiusPx'],
        'circle-color': ['get', 'color'],
        'circle-stroke-color': ['get', 'strokeColor'],
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'marker-captions',
      type: 'symbol',
      source: 'markers',
      filter: ['has', 'caption'],
      layout: {
        'text-field': ['get', 'caption'],
        'text-font': ['Sora_600SemiBold'],
        'text-size': 12,
        'text-anchor': 'top',
        'text-radial-offset': ['/', ['+', ['get', 'radiusPx'], 5], 12],
        'symbol-sort-key': ['-', ['get', 'order']],
      },
      paint: {
        'text-color': palette['text-primary'],
        'text-halo-color': palette.surface,
        'text-halo-width': 1.5,
      },
    },
    {
      id: 'marker-rotors',
      type: 'symbol',
      source: 'markers',
      filter: ['==', ['get', 'hasRotorIcon'], true],
      layout: {
        'icon-image': ['concat', ROTOR_IMAGE_PREFIX, ['get', 'contentColor']],
        'icon-size': ['/', ['get', 'radiusPx'], 16],
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
    {
      id: 'marker-texts',
      type: 'symbol',
      source: 'markers',
      filter: ['has', 'text'],
      layout: {
        'text-field': ['get', 'text'],
        'text-font': ['ChakraPetch_700Bold'],
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': ['get', 'contentColor'] },
    },
    {
      id: 'user-halo',
      type: 'circle',
      source: 'user',
      paint: { 'circle-radius': 16, 'circle-color': palette.primary, 'circle-opacity': 0.2 },
    },
    {
      id: 'user-dot',
      type: 'circle',
      source: 'user',
      paint: {
        'circle-radius': 6,
        'circle-color': palette.primary,
        'circle-stroke-color': '#FFFFFF',
        'circle-stroke-width': 2,
      },
    },
  ];
}

/** The style has no `glyphs` URL, so MapLibre draws text with the page's own fonts. */
export function createMapStyle(colorScheme: ColorScheme): StyleSpecification {
  const sources: Record<string, GeoJSONSourceSpecification> = {
    shapes: { type: 'geojson', data: EMPTY_COLLECTION },
    markers: { type: 'geojson', data: EMPTY_COLLECTION },
    user: { type: 'geojson', data: EMPTY_COLLECTION },
  };
  for (const name of BASEMAP_SOURCE_NAMES) {
    sources[name] = { type: 'geojson', data: `${window.location.origin}/basemap/${name}.geojson` };
  }
  return {
    version: 8,
    sources,
    layers: [...createBasemapLayers(colorScheme), ...createOverlayLayers(colorScheme)],
  };
}

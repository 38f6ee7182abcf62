import * as z from 'zod/mini';

import { findUnsupportedSystem } from '~/lib/coordinates/system-names';

import { detectPositionColumns, detectValueColumns } from './detect-columns';
import { type LayoutSource, type LayoutTable, quoteCells, type TableRow } from './layout';
import { IMPORT_LIMITS, LayoutError } from './layout-error';
import { readProjectFile } from './read-project-file';

const GEOMETRY_HEADERS = ['X (GeoJSON)', 'Y (GeoJSON)'];

const documentSchema = z.object({
  type: z.enum(['FeatureCollection', 'Feature', 'Point', 'MultiPoint']),
  features: z.optional(z.array(z.unknown())),
  crs: z.optional(z.unknown()),
  vindsikt: z.optional(z.unknown()),
});

const crsSchema = z.object({ properties: z.object({ name: z.string() }) });
const pointSchema = z.array(z.union([z.number(), z.string()]));
const featureSchema = z.object({
  properties: z.nullish(z.record(z.string(), z.unknown())),
  geometry: z.union([
    z.object({ type: z.literal('Point'), coordinates: pointSchema }),
    z.object({
      type: z.literal('MultiPoint'),
      coordinates: z.array(pointSchema).check(z.minLength(1)),
    }),
  ]),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new LayoutError('invalidJson');
  }
}

/** RFC 7946 allows only WGS 84, but QGIS still writes the older `crs` member for other systems. */
function checkCrs(crs: unknown): void {
  const name = crsSchema.safeParse(crs).data?.properties.name;
  if (name === undefined)
    throw new LayoutError('unsupportedCrs', quoteCells([JSON.stringify(crs)]));
  if (findUnsupportedSystem(name.toLowerCase())) {
    throw new LayoutError(
      'unsupportedCrs',
      name.replace(/^urn:ogc:def:crs:/, '').replace('::', ':'),
    );
  }
}

function formatValue(value: unknown): string {
  if (value == null) return '';
  return typeof value === 'object' ? JSON.stringify(value) : String(value).trim();
}

/** Each point becomes a row, with its coordinates first and a column for each property. */
function createFeatureTable(candidates: unknown[]): LayoutTable {
  const features = candidates.map((candidate) => featureSchema.safeParse(candidate).data);
  const names = [...new Set(features.flatMap((feature) => Object.keys(feature?.properties ?? {})))];
  if (names.length > IMPORT_LIMITS.maxColumnCount) throw new LayoutError('tooManyColumns');

  const rows = features.flatMap((feature, index): TableRow[] => {
    const number = index + 1;
    if (!feature) return [{ number, cells: [], cause: 'files.causes.notPoint' }];
    const { geometry, properties } = feature;
    const points = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
    if (points.length > IMPORT_LIMITS.maxRowCount) throw new LayoutError('tooManyRows');
    const propertyCells = names.map((name) => formatValue(properties?.[name]));
    return points.map(([first, second]) => ({
      number,
      cells: [formatValue(first), formatValue(second), ...propertyCells],
    }));
  });
  const headers = [...GEOMETRY_HEADERS, ...names];
  return {
    sheetName: null,
    headers,
    titleRows: [],
    rows,
    // Coordinates among the properties go stale when a point is moved, so the geometry counts.
    detectedMapping: {
      ...detectValueColumns(headers),
      ...detectPositionColumns(GEOMETRY_HEADERS, rows),
    },
  };
}

export function readGeoJson(text: string): LayoutSource {
  const json = parseJson(text);
  const { data: document } = documentSchema.safeParse(json);
  if (!document) throw new LayoutError('notGeoJson');

  if (document.crs) checkCrs(document.crs);
  const singleFeature = document.type === 'Feature' ? json : { geometry: json };
  const features =
    document.type === 'FeatureCollection' ? (document.features ?? []) : [singleFeature];
  if (features.length > IMPORT_LIMITS.maxRowCount) throw new LayoutError('tooManyRows');

  if (document.vindsikt !== undefined) return readProjectFile(document.vindsikt, features);
  return { format: 'geojson', tables: [createFeatureTable(features)] };
}

import * as z from 'zod/mini';

import { acceptValue, type CoordinateResult } from '~/lib/coordinates/coordinate-result';
import { parseCoordinateFields } from '~/lib/coordinates/parse-coordinates';
import type { Position } from '~/lib/geo/position';
import { DIMENSIONS_SOURCES, PROJECT_STATUSES } from '~/lib/projects/project';
import { positionSchema } from '~/lib/projects/project-schema';

import {
  getAssumedFields,
  type ImportedAlternative,
  type LayoutSource,
  type RejectedRow,
} from './layout';
import { LayoutError } from './layout-error';
import { PROJECT_FILE_VERSION } from './write-project-geojson';

const versionSchema = z.object({ version: z.number() });
const countSchema = z.int().check(z.gte(0));

// The editor's limits apply to neither schema. An unsaved draft or a copy of a public project can
// break them, and its backup must still be restored.
const metadataSchema = z.object({
  name: z.string(),
  notes: z.string(),
  status: z.enum(PROJECT_STATUSES),
  municipality: z.nullable(z.string()),
  wind: z.nullable(
    z.object({ directionDeg: z.number(), source: z.string(), fetchedAt: z.string() }),
  ),
  unpositionedTurbineCount: countSchema,
  isAppealed: z.boolean(),
  alternatives: z.array(z.object({ name: z.string() })).check(z.minLength(1)),
  activeAlternativeIndex: countSchema,
});

const featureSchema = z.object({
  properties: z.object({
    alternativeIndex: countSchema,
    hubHeightM: z.number().check(z.positive()),
    rotorDiameterM: z.number().check(z.positive()),
    groundElevationM: z.nullable(z.number()),
    dimensionsSource: z.enum(DIMENSIONS_SOURCES),
  }),
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([z.number(), z.number()], z.number()),
  }),
});

/** GDAL keeps the `vindsikt` member when it converts the file to SWEREF 99 TM. */
function readPosition([east, north]: [number, number, ...number[]]): CoordinateResult<Position> {
  const { data } = positionSchema.safeParse({ lat: north, lon: east });
  return data ? acceptValue(data) : parseCoordinateFields(String(north), String(east));
}

function getIssuePath(error: z.core.$ZodError | undefined): string | undefined {
  return error?.issues[0]?.path.join('.');
}

/** Reads the output of `writeProjectGeoJson`, given its `vindsikt` member and its features. */
export function readProjectFile(member: unknown, features: unknown[]): LayoutSource {
  if ((versionSchema.safeParse(member).data?.version ?? 0) > PROJECT_FILE_VERSION) {
    throw new LayoutError('newerVersion');
  }
  const { data, error } = metadataSchema.safeParse(member);
  if (!data) throw new LayoutError('damagedProject', getIssuePath(error) || 'vindsikt');
  const { alternatives: names, activeAlternativeIndex, ...metadata } = data;
  if (activeAlternativeIndex >= names.length) {
    throw new LayoutError('damagedProject', 'activeAlternativeIndex');
  }

  const alternatives = names.map(({ name }): ImportedAlternative => ({
    name: name.trim() || null,
    turbines: [],
  }));
  const rejectedRows: RejectedRow[] = [];
  features.forEach((candidate, index) => {
    const rowNumber = index + 1;
    const { data: feature, error: featureError } = featureSchema.safeParse(candidate);
    const alternative = feature && alternatives[feature.properties.alternativeIndex];
    if (!feature || !alternative) {
      const text = getIssuePath(featureError) ?? 'properties.alternativeIndex';
      rejectedRows.push({ rowNumber, cause: 'files.causes.invalidFeature', text });
      return;
    }
    const { coordinates } = feature.geometry;
    const { value: position, error: positionError } = readPosition(coordinates);
    if (positionError) {
      rejectedRows.push({
        rowNumber,
        cause: `coordinates.${positionError}`,
        text: coordinates.join('; '),
      });
      return;
    }
    const { hubHeightM, rotorDiameterM, groundElevationM, dimensionsSource } = feature.properties;
    alternative.turbines.push({
      rowNumber,
      values: { ...position, hubHeightM, rotorDiameterM, groundElevationM, dimensionsSource },
      assumedFields: getAssumedFields(dimensionsSource),
      hasTotalMismatch: false,
    });
  });
  return {
    format: 'project',
    metadata,
    layout: { alternatives, activeAlternativeIndex, rejectedRows },
  };
}

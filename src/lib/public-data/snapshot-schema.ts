import * as z from 'zod/mini';

import { PROJECT_STATUSES } from '~/lib/projects/project';

const requiredText = z.string().check(z.trim(), z.minLength(1));
const optionalSizeM = z.nullish(z.number().check(z.positive()));

const turbineSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  hubHeightM: optionalSizeM,
  rotorDiameterM: optionalSizeM,
  groundElevationM: z.nullish(z.number()),
  dimensionsSource: z.nullish(z.string()),
});

const windSchema = z.object({
  directionDeg: z.number().check(z.gte(0), z.lte(360)),
  source: z.string(),
});

/** Checks shape, coordinates and positive sizes. The editor's ranges do not apply to public data. */
export const snapshotProjectSchema = z.object({
  externalId: requiredText,
  name: requiredText,
  status: z.catch(z.enum(PROJECT_STATUSES), 'unknown'),
  municipality: z.nullish(z.string()),
  turbines: z.array(turbineSchema).check(z.minLength(1)),
  wind: z.nullish(windSchema),
  unpositionedTurbineCount: z.nullish(z.int().check(z.gte(0))),
  isAppealed: z.nullish(z.boolean()),
});

/** The content of `snapshot-header.json`, and the top level of a snapshot. */
export const snapshotHeaderSchema = z.object({
  version: z.pipe(z.union([requiredText, z.number()]), z.transform(String)),
  sourceName: requiredText,
  sourceDate: z.union([z.iso.date(), z.iso.datetime({ offset: true, local: true })]),
});

export type SnapshotTurbine = z.infer<typeof turbineSchema>;
export type SnapshotProject = z.infer<typeof snapshotProjectSchema>;
export type SnapshotHeader = z.infer<typeof snapshotHeaderSchema>;

export interface Snapshot extends SnapshotHeader {
  projects: SnapshotProject[];
}

export function getSnapshotHeader({ version, sourceName, sourceDate }: Snapshot): SnapshotHeader {
  return { version, sourceName, sourceDate };
}

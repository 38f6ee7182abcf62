import * as z from 'zod/mini';

import { createTimeSlicer } from '~/lib/scheduling/time-slicer';

import { SnapshotError } from './snapshot-error';
import { MAX_INVALID_PROJECT_RATIO, MAX_SNAPSHOT_TURBINE_COUNT } from './snapshot-limits';
import {
  type Snapshot,
  snapshotHeaderSchema,
  type SnapshotProject,
  snapshotProjectSchema,
} from './snapshot-schema';

export interface ValidatedSnapshot extends Snapshot {
  /** Invalid projects, and repetitions of an `externalId`. */
  skippedProjectCount: number;
  /** The ids of the skipped projects that have one. Their stored rows are kept. */
  skippedExternalIds: string[];
}

// `z.array` would visit every element without yielding.
const uncheckedArraySchema = z.custom<unknown[]>(Array.isArray);
const envelopeSchema = z.extend(snapshotHeaderSchema, { projects: uncheckedArraySchema });
const turbineListSchema = z.object({ turbines: uncheckedArraySchema });
const identifiedProjectSchema = z.pick(snapshotProjectSchema, { externalId: true });

/** Validates `json` in time slices. Rejects with a `SnapshotError` when it is unusable. */
export async function validateSnapshot(json: unknown): Promise<ValidatedSnapshot> {
  const { projects: candidates, ...header } = parseEnvelope(json);
  const maxSkippedCount = Math.floor(candidates.length * MAX_INVALID_PROJECT_RATIO);
  const projectsByExternalId = new Map<string, SnapshotProject>();
  const skippedExternalIds: string[] = [];
  let skippedProjectCount = 0;
  let turbineCount = 0;

  const slicer = createTimeSlicer();
  for (const candidate of candidates) {
    await slicer.yieldIfDue();
    turbineCount += turbineListSchema.safeParse(candidate).data?.turbines.length ?? 0;
    if (turbineCount > MAX_SNAPSHOT_TURBINE_COUNT) {
      throw new SnapshotError('tooLarge', `Turbine count exceeds ${MAX_SNAPSHOT_TURBINE_COUNT}`);
    }

    const project = snapshotProjectSchema.safeParse(candidate).data;
    if (project && !projectsByExternalId.has(project.externalId)) {
      projectsByExternalId.set(project.externalId, project);
      continue;
    }
    skippedProjectCount += 1;
    if (skippedProjectCount > maxSkippedCount) {
      const message = `More than ${maxSkippedCount} of ${candidates.length} projects are invalid`;
      throw new SnapshotError('invalidContent', message);
    }
    const externalId = identifiedProjectSchema.safeParse(candidate).data?.externalId;
    if (externalId) skippedExternalIds.push(externalId);
  }

  const projects = [...projectsByExternalId.values()];
  return { ...header, projects, skippedProjectCount, skippedExternalIds };
}

function parseEnvelope(json: unknown): z.infer<typeof envelopeSchema> {
  const { data, error } = envelopeSchema.safeParse(json);
  if (error) {
    const fieldNames = error.issues.map(({ path }) => path.join('.') || 'the root value');
    throw new SnapshotError('invalidContent', `Missing or invalid: ${fieldNames.join(', ')}`);
  }
  if (data.projects.length === 0) throw new SnapshotError('invalidContent', 'projects is empty');
  return data;
}

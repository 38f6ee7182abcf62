import type { DatabaseSchema, ProjectRow } from '~/lib/database/schema';

import { decodeSnapshotDimensions } from './snapshot-dimensions';
import type { SnapshotProject } from './snapshot-schema';

/** Stored in English. The interface shows the translation `common.asPlanned`. */
const PUBLIC_ALTERNATIVE_NAME = 'As planned';

/** The fields that a project keeps across imports. */
export type ProjectIdentity = Pick<ProjectRow, 'id' | 'activeAlternativeId' | 'createdAt'>;

export interface ImportContext {
  createId: () => string;
  /** An ISO timestamp. */
  fetchedAt: string;
}

export interface PublicProjectRows {
  project: ProjectRow;
  alternative: DatabaseSchema['alternative'];
  turbines: DatabaseSchema['turbine'][];
  windInfo: DatabaseSchema['windInfo'] | null;
}

export function createPublicProjectRows(
  project: SnapshotProject,
  storedIdentity: ProjectIdentity | undefined,
  { createId, fetchedAt }: ImportContext,
): PublicProjectRows {
  const projectId = storedIdentity?.id ?? createId();
  const alternativeId = storedIdentity?.activeAlternativeId ?? createId();
  return {
    project: {
      id: projectId,
      source: 'public',
      externalId: project.externalId,
      name: project.name,
      status: project.status,
      municipality: project.municipality?.trim() || null,
      notes: '',
      activeAlternativeId: alternativeId,
      unpositionedTurbineCount: project.unpositionedTurbineCount ?? 0,
      isAppealed: project.isAppealed ? 1 : 0,
      createdAt: storedIdentity?.createdAt ?? fetchedAt,
      updatedAt: fetchedAt,
    },
    alternative: { id: alternativeId, projectId, name: PUBLIC_ALTERNATIVE_NAME, order: 0 },
    turbines: project.turbines.map((turbine, order) => ({
      id: createId(),
      alternativeId,
      order,
      lat: turbine.lat,
      lon: turbine.lon,
      groundElevationM: turbine.groundElevationM ?? null,
      ...decodeSnapshotDimensions(turbine),
    })),
    windInfo: project.wind ? { ...project.wind, projectId, fetchedAt } : null,
  };
}

import type { Kysely } from 'kysely';

import type { ProjectSource, ProjectStatus, Turbine, WindInfo } from '~/lib/projects/project';

export interface ProjectRow {
  id: string;
  source: ProjectSource;
  externalId: string | null;
  name: string;
  status: ProjectStatus;
  municipality: string | null;
  notes: string;
  activeAlternativeId: string;
  unpositionedTurbineCount: number;
  isAppealed: 0 | 1;
  createdAt: string;
  updatedAt: string;
}

export interface DatabaseSchema {
  project: ProjectRow;
  alternative: { id: string; projectId: string; name: string; order: number };
  turbine: Turbine & { alternativeId: string; order: number };
  windInfo: WindInfo & { projectId: string };
  /** Holds at most one row, whose `id` is 1. */
  publicDataMeta: {
    id: 1;
    version: string;
    sourceName: string;
    sourceDate: string;
    fetchedAt: string;
    projectCount: number;
    skippedProjectCount: number;
  };
  viewpoint: { id: string; name: string; lat: number; lon: number; createdAt: string };
}

export type Database = Kysely<DatabaseSchema>;

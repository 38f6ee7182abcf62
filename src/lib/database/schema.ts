import type { Kysely } from 'kysely';

import type { Project, Turbine, WindInfo } from '~/lib/projects/project';

export interface ProjectRow extends Omit<Project, 'alternatives' | 'wind' | 'isAppealed'> {
  isAppealed: 0 | 1;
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

/** The columns that make up a `Turbine`. */
export const TURBINE_COLUMNS = [
  'turbine.id',
  'lat',
  'lon',
  'hubHeightM',
  'rotorDiameterM',
  'groundElevationM',
  'dimensionsSource',
] as const;

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabase } from '~/lib/database/use-database';

import type { Project, ProjectSource, ProjectSummary } from './project';
import { getProject, listProjectSummaries } from './project-repository';

/** `data` is null when the project does not exist, or when `projectId` is absent. */
export function useProject(projectId: string | null | undefined): UseQueryResult<Project | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['project', projectId],
    queryFn: () => (projectId ? getProject(database, projectId) : null),
  });
}

export function useProjectSummaries(source: ProjectSource): UseQueryResult<ProjectSummary[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['projects', source],
    queryFn: () => listProjectSummaries(database, source),
    // Comparing thousands of summaries with their previous values costs more than it saves.
    structuralSharing: false,
  });
}

/**
 * Returns the function to call after a write to the projects of `source`. It reloads every query
 * whose key starts with `['projects', source]` or `['project']`.
 */
export function useInvalidateProjects(): (source: ProjectSource) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    async (source) => {
      await Promise.all([
        queryClient.invalidateQueries({ queryKey: ['projects', source] }),
        queryClient.invalidateQueries({ queryKey: ['project'] }),
      ]);
    },
    [queryClient],
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ProjectSummary } from '~/lib/projects/project';

/** Opens the project that the route's `projectId` names, once it is among `projects`. */
export function useLinkedProject(
  projects: readonly ProjectSummary[],
  onOpen: (project: ProjectSummary) => void,
): void {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const linkedProject = projects.find(({ id }) => id === projectId);
  const openProject = useEffectEvent(onOpen);

  useEffect(() => {
    if (!linkedProject) return;
    openProject(linkedProject);
    // Clearing the parameter lets the same link work again.
    router.setParams({ projectId: undefined });
  }, [linkedProject]);
}

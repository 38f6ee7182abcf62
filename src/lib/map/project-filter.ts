import type { ProjectSummary } from '~/lib/projects/project';
import type { Settings } from '~/lib/settings/settings';

/** The status filter applies to public projects only, since an own project has no status. */
export function filterProjects(
  projects: readonly ProjectSummary[],
  mapFilter: Settings['mapFilter'],
  mapStatuses: Settings['mapStatuses'],
): ProjectSummary[] {
  return projects.filter(({ source, status }) =>
    source === 'own' ? mapFilter !== 'public' : mapFilter !== 'own' && mapStatuses.includes(status),
  );
}

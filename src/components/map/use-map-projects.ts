import { useMemo } from 'react';

import { useUserPosition } from '~/components/location/use-user-position';
import { usePublicDataStatus } from '~/components/public-data/public-data-provider';
import { listNearestProjects, type ProjectAtDistance } from '~/lib/map/nearest-projects';
import { filterProjects } from '~/lib/map/project-filter';
import type { ProjectSummary } from '~/lib/projects/project';
import { useProjectSummaries } from '~/lib/projects/project-queries';
import { useSetting } from '~/lib/settings/use-setting';

import { useMapSelection } from './map-selection';

const NEAREST_PROJECT_COUNT = 10;

export interface MapProjects {
  allProjects: ProjectSummary[];
  /** The projects that pass the source and status filters. */
  filteredProjects: ProjectSummary[];
  selectedProject: ProjectSummary | null;
  /** Measured from the user, or from the map's centre when the position is unknown. */
  nearestProjects: ProjectAtDistance[];
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
}

export function useMapProjects(): MapProjects {
  const ownQuery = useProjectSummaries('own');
  const publicQuery = useProjectSummaries('public');
  const { sourceDate, importFailed, retryImport } = usePublicDataStatus();
  const mapFilter = useSetting((settings) => settings.mapFilter);
  const mapStatuses = useSetting((settings) => settings.mapStatuses);
  const { selectedProjectId, region } = useMapSelection();
  const origin = useUserPosition() ?? region.center;

  const allProjects = useMemo(
    () => [...(ownQuery.data ?? []), ...(publicQuery.data ?? [])],
    [ownQuery.data, publicQuery.data],
  );
  const filteredProjects = useMemo(
    () => filterProjects(allProjects, mapFilter, mapStatuses),
    [allProjects, mapFilter, mapStatuses],
  );
  const nearestProjects = useMemo(
    () => listNearestProjects(filteredProjects, origin, NEAREST_PROJECT_COUNT),
    [filteredProjects, origin],
  );

  const hasPublicProjects = Boolean(publicQuery.data?.length);
  return {
    allProjects,
    filteredProjects,
    selectedProject: allProjects.find(({ id }) => id === selectedProjectId) ?? null,
    nearestProjects,
    isLoading:
      ownQuery.isPending ||
      (!hasPublicProjects && !importFailed && (sourceDate === null || publicQuery.isFetching)),
    hasFailed: ownQuery.isError || publicQuery.isError || (importFailed && !hasPublicProjects),
    retry() {
      void ownQuery.refetch();
      void publicQuery.refetch();
      if (importFailed) void retryImport();
    },
  };
}

import { findNearest } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { isProspective, type ProjectSummary } from '~/lib/projects/project';
import { MAX_VIEW_DISTANCE_M } from '~/lib/scene/scene';

export interface ProjectAtDistance {
  project: ProjectSummary;
  /** To the project's nearest turbine. */
  distanceM: number;
}

/** Returns up to `maxCount` planned, permitted and own projects with turbines, nearest first. */
export function listNearestProjects(
  projects: readonly ProjectSummary[],
  origin: Position,
  maxCount: number,
): ProjectAtDistance[] {
  return projects
    .filter(isProspective)
    .flatMap((project) => {
      const nearest = findNearest(origin, project.turbinePositions);
      return nearest ? [{ project, distanceM: nearest.distanceM }] : [];
    })
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, maxCount);
}

/** Returns `selectedProject` when it is within view range of `origin`, else the nearest that is. */
export function findViewableProject(
  projects: readonly ProjectSummary[],
  selectedProject: ProjectSummary | null,
  origin: Position,
): ProjectSummary | null {
  const candidates = [selectedProject, listNearestProjects(projects, origin, 1)[0]?.project];
  const isViewable = (project: ProjectSummary): boolean =>
    (findNearest(origin, project.turbinePositions)?.distanceM ?? Infinity) <= MAX_VIEW_DISTANCE_M;
  return candidates.find((project) => project && isViewable(project)) ?? null;
}

import { findNearest } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import type { ProjectSummary } from '~/lib/projects/project';

import type { MapContent } from './map-content';
import type { ProjectCluster } from './project-index';

export type TapResult = { cluster: ProjectCluster } | { projects: ProjectSummary[] };

/**
 * Decides what a tap on `markerIds` at `position` means: the cluster when that is the nearest
 * marker, else every distinct project under the tap.
 */
export function resolveMarkerTap(
  content: MapContent,
  markerIds: readonly string[],
  position: Position,
): TapResult {
  const hits = content.markers
    .filter(({ id }) => markerIds.includes(id))
    .map((marker) => ({ ...marker.position, target: content.targets.get(marker.id) }));
  const nearestTarget = findNearest(position, hits)?.item.target;
  if (nearestTarget && 'cluster' in nearestTarget) return nearestTarget;
  const projects = hits.flatMap(({ target }) =>
    target && 'project' in target ? [target.project] : [],
  );
  // Markers are in drawing order, and the topmost project is the likeliest choice.
  return { projects: [...new Set(projects.reverse())] };
}

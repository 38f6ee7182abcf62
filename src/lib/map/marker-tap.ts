import { findNearest } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import type { ProjectSummary } from '~/lib/projects/project';

import { isProspectiveTarget, type MapContent } from './map-content';
import type { ProjectCluster } from './project-index';

export type TapResult = { cluster: ProjectCluster } | { projects: ProjectSummary[] };

/**
 * Decides what a tap on `markerIds` at `position` means: the cluster when that is the nearest
 * marker, else every distinct project under the tap. Filled markers win over the rings below them.
 */
export function resolveMarkerTap(
  content: MapContent,
  markerIds: readonly string[],
  position: Position,
): TapResult {
  const hits = content.markers.flatMap((marker) => {
    const target = markerIds.includes(marker.id) && content.targets.get(marker.id);
    return target ? [{ ...marker.position, target }] : [];
  });
  const filledHits = hits.filter(({ target }) => isProspectiveTarget(target));
  const nearest = findNearest(position, filledHits.length > 0 ? filledHits : hits);
  if (nearest && 'cluster' in nearest.item.target) return nearest.item.target;
  const projects = hits.flatMap(({ target }) => ('project' in target ? [target.project] : []));
  // Markers are in drawing order, and the topmost project is the likeliest choice.
  return { projects: [...new Set(projects.reverse())] };
}

import type { Bounds } from '~/lib/geo/position';
import { isProspective, type ProjectSummary } from '~/lib/projects/project';
import type { MapMarker, MapRegion, MapShape } from '~/services/map';
import type { Palette } from '~/theme/palettes';

import {
  DETAIL_ZOOM,
  locateProject,
  type ProjectCluster,
  type ProjectIndex,
} from './project-index';
import {
  createClusterMarker,
  createProjectMarkers,
  getProjectColor,
  isDrawnInDetail,
} from './project-markers';
import { getProjectOutline } from './project-outline';

export type MarkerTarget = { cluster: ProjectCluster } | { project: ProjectSummary };

export interface MapContent {
  markers: MapMarker[];
  shapes: MapShape[];
  /** What a tap on each marker selects, by marker id. */
  targets: Map<string, MarkerTarget>;
}

/** Adds half the extent on every side, so that a short pan uncovers no empty map. */
function expandBounds({ south, west, north, east }: Bounds): Bounds {
  const latMargin = (north - south) / 2;
  const lonMargin = (east - west) / 2;
  return {
    south: south - latMargin,
    west: west - lonMargin,
    north: north + latMargin,
    east: east + lonMargin,
  };
}

export function isProspectiveTarget(target: MarkerTarget): boolean {
  return 'cluster' in target ? target.cluster.isProspective : isProspective(target.project);
}

/** A higher value is drawn later, and so on top. */
function getDrawingOrder(target: MarkerTarget, selectedProject: ProjectSummary | null): number {
  if ('project' in target && target.project.id === selectedProject?.id) return 3;
  if ('project' in target && target.project.source === 'own') return 2;
  return isProspectiveTarget(target) ? 1 : 0;
}

/** Returns what the map draws in `region`. `selectedProject` is drawn even when filtered out. */
export function createMapContent(
  index: ProjectIndex,
  region: MapRegion,
  selectedProject: ProjectSummary | null,
  palette: Palette,
): MapContent {
  const { zoom } = region;
  const bounds = expandBounds(region.bounds);
  const { clusters, projects } =
    zoom >= DETAIL_ZOOM
      ? { clusters: [], projects: index.listProjects(bounds) }
      : index.listClustered(bounds, zoom);
  const drawnProjects = projects.filter(({ project }) => project.id !== selectedProject?.id);
  if (selectedProject?.turbinePositions.length) drawnProjects.push(locateProject(selectedProject));
  const items = [...clusters.map((cluster) => ({ cluster })), ...drawnProjects].sort(
    (first, second) =>
      getDrawingOrder(first, selectedProject) - getDrawingOrder(second, selectedProject),
  );

  const content: MapContent = { markers: [], shapes: [], targets: new Map() };
  const addMarker = (marker: MapMarker, target: MarkerTarget): void => {
    content.markers.push(marker);
    content.targets.set(marker.id, target);
  };
  for (const item of items) {
    if ('cluster' in item) {
      addMarker(createClusterMarker(item.cluster, zoom, palette), item);
      continue;
    }
    const { project } = item;
    const options = { isSelected: project.id === selectedProject?.id, zoom };
    for (const marker of createProjectMarkers(item, options, palette)) addMarker(marker, item);
    if (isDrawnInDetail(options) && project.turbinePositions.length > 1) {
      content.shapes.push({
        id: project.id,
        kind: 'area',
        positions: getProjectOutline(project.turbinePositions),
        color: options.isSelected ? palette.primary : getProjectColor(project, palette),
      });
    }
  }
  return content;
}

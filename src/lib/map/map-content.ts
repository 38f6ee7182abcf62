import type { Bounds } from '~/lib/geo/position';
import { isProspective, type ProjectSummary } from '~/lib/projects/project';
import type { MapMarker, MapRegion, MapShape } from '~/services/map';
import type { Palette } from '~/theme/palettes';

import {
  DETAIL_ZOOM,
  type LocatedProject,
  locateProject,
  type ProjectCluster,
  type ProjectIndex,
} from './project-index';
import { getProjectOutline } from './project-outline';

const CAPTION_ZOOM = 7;

export type MarkerTarget = { cluster: ProjectCluster } | { project: ProjectSummary };

export interface MapContent {
  markers: MapMarker[];
  shapes: MapShape[];
  /** What a tap on each marker selects, by marker id. */
  targets: Map<string, MarkerTarget>;
}

type MarkerColors = Pick<MapMarker, 'color' | 'strokeColor' | 'contentColor'>;

/** Prospective projects are filled, so that they stand out from the hollow remainder. */
function getMarkerColors(color: string, isFilled: boolean, palette: Palette): MarkerColors {
  return isFilled
    ? { color, strokeColor: palette.surface, contentColor: palette.surface }
    : { color: palette.surface, strokeColor: color, contentColor: color };
}

function getProjectColor(project: ProjectSummary, palette: Palette): string {
  return palette[project.source === 'own' ? 'own-project' : 'public-project'];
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

function createClusterMarker(cluster: ProjectCluster, palette: Palette): MapMarker {
  return {
    id: `cluster:${cluster.id}`,
    position: cluster.center,
    radiusPx: (cluster.hasProspectiveProject ? 13 : 11) + 3 * Math.log10(cluster.projectCount),
    text: String(cluster.projectCount),
    ...getMarkerColors(palette['public-project'], cluster.hasProspectiveProject, palette),
  };
}

/** Returns one marker for each turbine when `isDetailed`, else one for the project. */
function createProjectMarkers(
  { project, bounds, center }: LocatedProject,
  { isDetailed, isSelected, zoom }: { isDetailed: boolean; isSelected: boolean; zoom: number },
  palette: Palette,
): MapMarker[] {
  const isFilled = isProspective(project);
  const colors = getMarkerColors(getProjectColor(project, palette), isFilled, palette);
  // Turbines are about 500 m apart, so their discs shrink with the zoom to stay separate.
  const fullRadiusPx = isFilled ? 13 : 10;
  const radiusPx = isDetailed
    ? Math.min(fullRadiusPx, Math.max(4, 4 * 2 ** (zoom - DETAIL_ZOOM)))
    : fullRadiusPx;
  const positions = isDetailed ? project.turbinePositions : [center];
  // A selected project with several markers has its outline highlighted instead.
  if (isSelected && positions.length === 1) colors.strokeColor = palette.primary;
  const captionIndex = isDetailed ? positions.findIndex(({ lat }) => lat === bounds.south) : 0;

  return positions.map((position, index) => ({
    id: `${project.id}:${index}`,
    position,
    radiusPx,
    hasRotorIcon: radiusPx >= 8,
    caption: zoom >= CAPTION_ZOOM && index === captionIndex ? project.name : undefined,
    ...colors,
  }));
}

/** Later projects are drawn on top. */
function getDrawingRank({ project }: LocatedProject): number {
  return Number(isProspective(project)) + Number(project.source === 'own');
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
  const drawnProjects = projects
    .filter(({ project }) => project.id !== selectedProject?.id)
    .sort((first, second) => getDrawingRank(first) - getDrawingRank(second));
  if (selectedProject?.turbinePositions.length) drawnProjects.push(locateProject(selectedProject));

  const content: MapContent = { markers: [], shapes: [], targets: new Map() };
  const addMarker = (marker: MapMarker, target: MarkerTarget): void => {
    content.markers.push(marker);
    content.targets.set(marker.id, target);
  };
  for (const cluster of clusters) addMarker(createClusterMarker(cluster, palette), { cluster });
  for (const located of drawnProjects) {
    const { project } = located;
    const isSelected = project.id === selectedProject?.id;
    const isDetailed = zoom >= (isSelected ? CAPTION_ZOOM : DETAIL_ZOOM);
    for (const marker of createProjectMarkers(located, { isDetailed, isSelected, zoom }, palette)) {
      addMarker(marker, { project });
    }
    if (isDetailed && project.turbinePositions.length > 1) {
      content.shapes.push({
        id: project.id,
        kind: 'area',
        positions: getProjectOutline(project.turbinePositions),
        color: isSelected ? palette.primary : getProjectColor(project, palette),
      });
    }
  }
  return content;
}

import { isProspective, type ProjectSummary } from '~/lib/projects/project';
import type { MapMarker } from '~/services/map';
import type { Palette } from '~/theme/palettes';

import { DETAIL_ZOOM, type LocatedProject, type ProjectCluster } from './project-index';

// Planned, permitted and own projects are large filled discs. The others, which outnumber them
// eight to one, are small hollow rings without a count or a name until the map shows turbines.

const CAPTION_ZOOM = 7;
const FILLED_RADIUS_PX = 13;
const HOLLOW_RADIUS_PX = 10;
const MIN_TURBINE_RADIUS_PX = 4;
const MIN_ICON_RADIUS_PX = 8;

type MarkerColors = Pick<MapMarker, 'color' | 'strokeColor' | 'contentColor'>;

interface MarkerOptions {
  isSelected: boolean;
  zoom: number;
}

function getMarkerColors(color: string, isFilled: boolean, palette: Palette): MarkerColors {
  return isFilled
    ? { color, strokeColor: palette.surface, contentColor: palette.surface }
    : { color: palette.surface, strokeColor: color, contentColor: color };
}

function getRingRadiusPx(zoom: number, projectCount: number): number {
  return Math.max(1.5, zoom / 2 - 0.5) + Math.log10(projectCount);
}

/** Turbines are about 500 m apart, so their discs shrink with the zoom to stay separate. */
function getTurbineRadiusPx(zoom: number, isFilled: boolean): number {
  const radiusPx = MIN_TURBINE_RADIUS_PX * 2 ** Math.max(0, zoom - DETAIL_ZOOM);
  return Math.min(radiusPx, isFilled ? FILLED_RADIUS_PX : HOLLOW_RADIUS_PX);
}

export function getProjectColor(project: ProjectSummary, palette: Palette): string {
  return palette[project.source === 'own' ? 'own-project' : 'public-project'];
}

/** Whether a project is drawn as its turbines and outline, in place of one marker. */
export function isDrawnInDetail({ isSelected, zoom }: MarkerOptions): boolean {
  return zoom >= (isSelected ? CAPTION_ZOOM : DETAIL_ZOOM);
}

export function createClusterMarker(
  cluster: ProjectCluster,
  zoom: number,
  palette: Palette,
): MapMarker {
  const { id, center, projectCount, isProspective: isFilled } = cluster;
  return {
    id: `cluster:${isFilled ? 'prospective' : 'other'}:${id}`,
    position: center,
    radiusPx: isFilled
      ? FILLED_RADIUS_PX + 2 * Math.log10(projectCount)
      : getRingRadiusPx(zoom, projectCount),
    text: isFilled ? String(projectCount) : undefined,
    ...getMarkerColors(palette['public-project'], isFilled, palette),
  };
}

export function createProjectMarkers(
  { project, bounds, center }: LocatedProject,
  options: MarkerOptions,
  palette: Palette,
): MapMarker[] {
  const { isSelected, zoom } = options;
  const isDetailed = isDrawnInDetail(options);
  const isFilled = isProspective(project);
  const isRing = !isDetailed && !isFilled && !isSelected;
  const positions = isDetailed ? project.turbinePositions : [center];

  const projectRadiusPx = isRing ? getRingRadiusPx(zoom, 1) : FILLED_RADIUS_PX;
  const radiusPx = isDetailed ? getTurbineRadiusPx(zoom, isFilled) : projectRadiusPx;
  const colors = getMarkerColors(getProjectColor(project, palette), isFilled, palette);
  // A selected project with several markers has its outline highlighted instead.
  if (isSelected && positions.length === 1) colors.strokeColor = palette.primary;
  const hasCaption = zoom >= CAPTION_ZOOM && !isRing;
  const captionIndex = isDetailed ? positions.findIndex(({ lat }) => lat === bounds.south) : 0;

  return positions.map((position, index) => ({
    id: `${project.id}:${index}`,
    position,
    radiusPx,
    hasRotorIcon: radiusPx >= MIN_ICON_RADIUS_PX,
    caption: hasCaption && index === captionIndex ? project.name : undefined,
    ...colors,
  }));
}

import { type ReactElement, type RefObject, useMemo } from 'react';

import { useUserPosition } from '~/components/location/use-user-position';
import { findNearest } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { createMapContent } from '~/lib/map/map-content';
import { resolveMarkerTap } from '~/lib/map/marker-tap';
import { createPointMarker } from '~/lib/map/plain-markers';
import { createProjectIndex } from '~/lib/map/project-index';
import type { ProjectSummary } from '~/lib/projects/project';
import type { MapShape, MapViewHandle, MapViewProps } from '~/services/map';
import { usePalette } from '~/theme/theme-provider';

import { useMapSelection } from './map-selection';
import { ThemedMap } from './themed-map';

/** Zooming slightly past the level at which a cluster splits keeps rounding from undoing it. */
const EXPANSION_ZOOM_MARGIN = 0.3;
/** A large cluster splits at the next level, which would take six taps from country to project. */
const MIN_ZOOM_STEP = 1.5;

interface ProjectMapProps extends Pick<
  MapViewProps,
  'initialCamera' | 'attributionInsetPx' | 'onPress' | 'onLongPress' | 'onLoadError'
> {
  mapRef: RefObject<MapViewHandle | null>;
  projects: readonly ProjectSummary[];
  selectedProject: ProjectSummary | null;
  /** The long-pressed point. */
  point: Position | null;
  onProjectsPress: (projects: ProjectSummary[]) => void;
}

/** Draws projects as clusters, markers or turbines by zoom level. A tap on a cluster zooms in. */
export function ProjectMap({
  mapRef,
  projects,
  selectedProject,
  point,
  onProjectsPress,
  ...mapProps
}: ProjectMapProps): ReactElement {
  const palette = usePalette();
  const userPosition = useUserPosition();
  const { region, setRegion } = useMapSelection();
  const index = useMemo(() => createProjectIndex(projects), [projects]);
  const content = useMemo(
    () => createMapContent(index, region, selectedProject, palette),
    [index, region, selectedProject, palette],
  );

  const markers = useMemo(
    () => (point ? [...content.markers, createPointMarker(point, palette)] : content.markers),
    [content, point, palette],
  );
  const shapes = useMemo((): MapShape[] => {
    const nearest =
      userPosition && findNearest(userPosition, selectedProject?.turbinePositions ?? []);
    if (!nearest) return content.shapes;
    return [
      ...content.shapes,
      {
        id: 'sight-line',
        kind: 'line',
        positions: [userPosition, nearest.item],
        color: palette.primary,
      },
    ];
  }, [content, userPosition, selectedProject, palette]);

  function handleMarkersPress(markerIds: string[], position: Position): void {
    const result = resolveMarkerTap(content, markerIds, position);
    if ('projects' in result) {
      onProjectsPress(result.projects);
    } else {
      const zoom = Math.max(
        index.getExpansionZoom(result.cluster) + EXPANSION_ZOOM_MARGIN,
        region.zoom + MIN_ZOOM_STEP,
      );
      mapRef.current?.moveCamera({ center: result.cluster.center, zoom });
    }
  }

  return (
    <ThemedMap
      ref={mapRef}
      markers={markers}
      shapes={shapes}
      userPosition={userPosition}
      onMarkersPress={handleMarkersPress}
      onRegionChange={setRegion}
      {...mapProps}
    />
  );
}

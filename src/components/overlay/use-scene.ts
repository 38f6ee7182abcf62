import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { TERRAIN_QUERY_OPTIONS, useTerrainArea } from '~/components/terrain/use-terrain-area';
import { useDatabase } from '~/lib/database/use-database';
import type { Eye } from '~/lib/projection/placement';
import type { Alternative, Project } from '~/lib/projects/project';
import { addNearbyTurbines, buildScene } from '~/lib/scene/build-scene';
import { listNearbyTurbines, placeTurbinesInSlices } from '~/lib/scene/nearby-turbines';
import { createEye } from '~/lib/scene/place-turbine';
import type { Scene, SceneObserver, SceneTurbine } from '~/lib/scene/scene';
import { useSetting } from '~/lib/settings/use-setting';
import type { TerrainArea } from '~/lib/terrain/terrain-area';
import { canServeAsPlaceholder } from '~/lib/terrain/stable-position';

interface SceneOptions {
  project: Project | null;
  alternative: Alternative | null;
  observer: SceneObserver | null;
  /** Also adds markers for built turbines. Both arrive a moment after the open project. */
  includeNearbyProjects?: boolean;
}

/** Returns the registry's turbines within the view range, placed from `eye`, or null meanwhile. */
export function useNearbyTurbines(
  eye: Eye | null,
  area: TerrainArea | null,
): SceneTurbine[] | null {
  const database = useDatabase();
  const { data } = useQuery<{ eye: Eye; turbines: SceneTurbine[] }>({
    ...TERRAIN_QUERY_OPTIONS,
    queryKey: ['projects', 'public', 'nearbyTurbines', eye, area?.range],
    queryFn: eye
      ? async ({ signal }) => ({
          eye,
          turbines: await placeTurbinesInSlices(
            await listNearbyTurbines(database, eye),
            eye,
            area,
            signal,
          ),
        })
      : skipToken,
    placeholderData: (previous) =>
      previous && eye && canServeAsPlaceholder(previous.eye, eye) ? previous : undefined,
  });
  return data?.turbines ?? null;
}

/**
 * Returns null without a project or an observer, and until the terrain around the observer is
 * read. The scene keeps its identity while the observer's coordinates stay the same.
 */
export function useScene({
  project,
  alternative,
  observer,
  includeNearbyProjects = false,
}: SceneOptions): Scene | null {
  const eyeHeightM = useSetting((settings) => settings.eyeHeightM);
  const { area, isLoading } = useTerrainArea(observer);
  const { lat, lon, altitudeM } = observer ?? {};

  const eye = useMemo(
    () =>
      lat === undefined || lon === undefined || isLoading
        ? null
        : createEye({ lat, lon, altitudeM }, eyeHeightM, area),
    [lat, lon, altitudeM, eyeHeightM, area, isLoading],
  );
  const scene = useMemo(
    () => project && alternative && eye && buildScene(project, alternative, eye, area),
    [project, alternative, eye, area],
  );
  const nearbyTurbines = useNearbyTurbines(includeNearbyProjects ? eye : null, area);

  return useMemo(() => {
    if (!scene || !nearbyTurbines) return scene;
    return addNearbyTurbines(
      scene,
      nearbyTurbines.filter((nearby) => nearby.project.id !== scene.project.id),
    );
  }, [scene, nearbyTurbines]);
}

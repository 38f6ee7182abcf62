import type { Eye } from '~/lib/projection/placement';
import { getCaveats } from '~/lib/projects/caveats';
import type { Alternative, Project } from '~/lib/projects/project';
import type { TerrainArea } from '~/lib/terrain/terrain-area';

import { placeTurbine } from './place-turbine';
import { compareDistances, MAX_VIEW_DISTANCE_M, type Scene, type SceneTurbine } from './scene';

/** Returns the scene of one alternative, without other projects. */
export function buildScene(
  project: Project,
  alternative: Alternative,
  eye: Eye,
  area: TerrainArea | null,
): Scene {
  const allTurbines = alternative.turbines
    .map((turbine, index) =>
      placeTurbine({ turbine, project, role: 'viewed', number: index + 1 }, eye, area),
    )
    .sort(compareDistances);
  const turbines = allTurbines.filter(({ distanceM }) => distanceM <= MAX_VIEW_DISTANCE_M);
  const eyeQuality = area?.getQuality(eye) ?? 'none';
  const isApproximate = turbines.some(({ terrainQuality }) => terrainQuality === 'approximate');
  return {
    project,
    eye,
    terrainQuality: isApproximate ? 'approximate' : eyeQuality,
    hasTerrainGaps: turbines.some(({ hasTerrainGaps }) => hasTerrainGaps),
    turbines,
    outOfRangeTurbines: allTurbines.slice(turbines.length),
    nearestTurbine: allTurbines[0] ?? null,
    visibleCount: turbines.filter(({ visibility }) => visibility !== 'occluded').length,
    caveats: getCaveats(project, alternative.turbines),
    nearbyTurbines: [],
    builtTurbines: [],
  };
}

/** Returns `scene` with `otherTurbines`, which are placed from its eye and sorted nearest first. */
export function addNearbyTurbines(scene: Scene, otherTurbines: readonly SceneTurbine[]): Scene {
  return {
    ...scene,
    nearbyTurbines: otherTurbines.filter(({ role }) => role === 'nearby'),
    builtTurbines: otherTurbines.filter(({ role }) => role === 'built'),
  };
}

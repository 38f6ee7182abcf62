import type { TFunction } from 'i18next';

import type { Scene, SceneTurbine } from '~/lib/scene/scene';

interface NearbyProjects {
  /** The turbines of other projects that the view shows, nearest first. */
  turbines: readonly SceneTurbine[];
  maxNameCount: number;
}

function listNearbyNotes(
  { turbines, maxNameCount }: NearbyProjects,
  translate: TFunction,
): string[] {
  if (turbines.length === 0) return [];
  const names = [...new Set(turbines.map(({ project }) => project.name))];
  const moreCount = names.length - maxNameCount;
  const values = { names: names.slice(0, maxNameCount).join(', '), moreCount };
  const namesNote = translate(
    moreCount > 0 ? 'ar.notes.nearbyProjectsAndMore' : 'ar.notes.nearbyProjects',
    values,
  );
  const hasAssumedSize = turbines.some(({ turbine }) =>
    ['derived', 'default'].includes(turbine.dimensionsSource),
  );
  return hasAssumedSize ? [namesNote, translate('ar.notes.nearbyAssumed')] : [namesNote];
}

/** Lists what a view of `scene` assumes or leaves out, most important first. */
export function listSceneNotes(
  scene: Scene,
  nearby: NearbyProjects,
  translate: TFunction,
): string[] {
  const occludedCount = scene.turbines.length - scene.visibleCount;
  const outOfRangeCount = scene.outOfRangeTurbines.length;
  const turbines = translate('common.turbineCount', {
    count: scene.turbines.length + outOfRangeCount,
  });
  const notes: (string | false)[] = [
    ...scene.caveats.map((caveat) => translate(`common.caveats.${caveat}`)),
    scene.terrainQuality === 'none' && translate('ar.notes.noTerrain'),
    occludedCount > 0 && translate('ar.notes.occluded', { occludedCount, turbines }),
    outOfRangeCount > 0 && translate('ar.notes.outOfRange', { count: outOfRangeCount }),
    scene.terrainQuality === 'approximate' && translate('ar.notes.approximateTerrain'),
    scene.hasTerrainGaps && translate('terrain.gaps'),
    translate('ar.notes.obstacles'),
    ...listNearbyNotes(nearby, translate),
  ];
  return notes.filter((note) => note !== false);
}

import type { TFunction } from 'i18next';

import type { Scene } from '~/lib/scene/scene';

function describeNearbyProjects(
  names: readonly string[],
  maxNameCount: number,
  translate: TFunction,
): string {
  const moreCount = names.length - maxNameCount;
  const values = { names: names.slice(0, maxNameCount).join(', '), moreCount };
  return translate(
    moreCount > 0 ? 'ar.notes.nearbyProjectsAndMore' : 'ar.notes.nearbyProjects',
    values,
  );
}

/** Lists what a view of `scene` assumes or leaves out, for the screen and for the stamp. */
export function listSceneNotes(
  scene: Scene,
  nearby: { names: readonly string[]; maxNameCount: number },
  translate: TFunction,
): string[] {
  const hiddenCount = scene.turbines.length - scene.visibleCount;
  const outOfRangeCount = scene.outOfRangeTurbines.length;
  const turbines = translate('common.turbineCount', {
    count: scene.turbines.length + outOfRangeCount,
  });
  const notes: (string | false)[] = [
    ...scene.caveats.map((caveat) => translate(`common.caveats.${caveat}`)),
    hiddenCount > 0 && translate('ar.notes.hidden', { hiddenCount, turbines }),
    outOfRangeCount > 0 && translate('ar.notes.outOfRange', { count: outOfRangeCount }),
    scene.terrainQuality === 'none' && translate('ar.notes.noTerrain'),
    scene.terrainQuality === 'approximate' && translate('ar.notes.approximateTerrain'),
    scene.hasTerrainGaps && translate('terrain.gaps'),
    translate('ar.notes.obstacles'),
    nearby.names.length > 0 && describeNearbyProjects(nearby.names, nearby.maxNameCount, translate),
  ];
  return notes.filter((note) => note !== false);
}

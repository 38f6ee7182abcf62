import { useMemo } from 'react';

import { useScene } from '~/components/overlay/use-scene';
import { useHorizonProfile } from '~/components/terrain/use-horizon-profile';
import type { Position } from '~/lib/geo/position';
import type { Alternative, Project } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';
import { useSetting } from '~/lib/settings/use-setting';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';

interface DrawnScene {
  /** Null until the landscape is ready too. Its terrain gaps include the landscape's. */
  scene: Scene | null;
  horizonProfile: HorizonProfile | null;
}

export function useDrawnScene(
  project: Project,
  alternative: Alternative,
  observer: Position,
): DrawnScene {
  const includeNearbyProjects = useSetting((settings) => settings.showsNearbyProjects);
  const turbineScene = useScene({ project, alternative, observer, includeNearbyProjects });
  const { horizonProfile, isLoading } = useHorizonProfile(observer);
  const scene = useMemo(() => {
    if (!turbineScene || isLoading) return null;
    return horizonProfile?.hasGaps ? { ...turbineScene, hasTerrainGaps: true } : turbineScene;
  }, [turbineScene, horizonProfile, isLoading]);
  return { scene, horizonProfile };
}

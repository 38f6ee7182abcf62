import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/ui/notice';
import type { Pair } from '~/lib/compare/alternative-pair';
import { getCaveats } from '~/lib/projects/caveats';
import type { Alternative, Project } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';
import type { TerrainQuality } from '~/lib/terrain/terrain-area';

const QUALITIES_FROM_WORST: TerrainQuality[] = ['none', 'approximate', 'detailed'];

interface ComparisonNotesProps {
  project: Project;
  alternatives: Pair<Alternative>;
  scenes: Pair<Scene | null>;
}

/** States the limits of the terrain and of the data that apply to either alternative. */
export function ComparisonNotes({
  project,
  alternatives,
  scenes,
}: ComparisonNotesProps): ReactElement {
  const { t } = useTranslation();
  const terrainQuality = QUALITIES_FROM_WORST.find((quality) =>
    scenes.some((scene) => scene?.terrainQuality === quality),
  );
  const hasTerrainGaps = scenes.some((scene) => scene?.hasTerrainGaps);
  const caveats = getCaveats(
    project,
    alternatives.flatMap(({ turbines }) => turbines),
  );
  return (
    <View className="gap-2">
      {terrainQuality && <Notice message={t(`overlay.terrainLimits.${terrainQuality}`)} />}
      {hasTerrainGaps && terrainQuality !== 'none' && <Notice message={t('terrain.gaps')} />}
      {caveats.map((caveat) => (
        <Notice key={caveat} message={t(`common.caveats.${caveat}`)} />
      ))}
    </View>
  );
}

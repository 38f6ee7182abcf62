import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/notice';
import { RowPanel } from '~/components/ui/panel';
import { Sheet } from '~/components/ui/sheet';
import { SwitchRow } from '~/components/ui/switch-row';
import { TextButton } from '~/components/ui/text-button';
import { Typography } from '~/components/ui/typography';
import type { Scene } from '~/lib/scene/scene';
import { useSetting, useUpdateSettings } from '~/lib/settings/use-setting';

import { TurbineDetails } from './turbine-details';
import { TurbineRows } from './turbine-rows';
import type { TurbineListState } from './use-turbine-list';

interface TurbineListSheetProps {
  scene: Scene;
  state: TurbineListState;
}

function SceneSwitches(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const showsNearbyProjects = useSetting((settings) => settings.showsNearbyProjects);
  const showsOccludedOutlines = useSetting((settings) => settings.showsOccludedOutlines);
  return (
    <RowPanel>
      <SwitchRow
        title={t('overlay.list.nearbySwitch')}
        subtitle={t('overlay.list.nearbySwitchHint')}
        isOn={showsNearbyProjects}
        onChange={(isOn) => updateSettings({ showsNearbyProjects: isOn })}
      />
      <SwitchRow
        title={t('overlay.list.outlineSwitch')}
        subtitle={t('overlay.list.outlineSwitchHint')}
        isOn={showsOccludedOutlines}
        onChange={(isOn) => updateSettings({ showsOccludedOutlines: isOn })}
      />
    </RowPanel>
  );
}

function OpenTurbineListSheet({
  scene,
  state: { initialTurbineId, closeList },
}: TurbineListSheetProps): ReactElement {
  const { t } = useTranslation();
  const [turbineId, setTurbineId] = useState(initialTurbineId);
  const { nearbyTurbines, builtTurbines } = scene;
  const projectTurbines = scene.turbines.concat(scene.outOfRangeTurbines);
  const selected = projectTurbines
    .concat(nearbyTurbines, builtTurbines)
    .find(({ turbine }) => turbine.id === turbineId);
  const terrainNotice = (
    <>
      <Notice icon={Mountain} message={t(`overlay.terrainLimits.${scene.terrainQuality}`)} />
      {(selected ?? scene).hasTerrainGaps && <Notice tone="warning" message={t('terrain.gaps')} />}
    </>
  );

  // Each page has its own sheet, so that it opens at its top and at its own height.
  return selected ? (
    <Sheet
      key="details"
      isOpen
      onClose={closeList}
      overline={selected.project.name}
      title={t('overlay.turbineName', { number: selected.number })}
    >
      <TurbineDetails sceneTurbine={selected} eye={scene.eye} />
      {terrainNotice}
      <TextButton
        icon={ChevronLeft}
        label={t('overlay.details.allTurbines')}
        onPress={() => setTurbineId(undefined)}
      />
    </Sheet>
  ) : (
    <Sheet
      key="list"
      isOpen
      onClose={closeList}
      overline={scene.project.name}
      title={t('overlay.list.title')}
      testID="turbine-list"
    >
      <SceneSwitches />
      {terrainNotice}
      {projectTurbines.length === 0 && (
        <Typography color="text-secondary">{t('overlay.list.empty')}</Typography>
      )}
      <TurbineRows
        heading={t('overlay.list.visibleCount', {
          visible: scene.visibleCount,
          total: projectTurbines.length,
        })}
        turbines={projectTurbines}
        onSelect={setTurbineId}
      />
      <TurbineRows
        heading={t('overlay.list.nearby', { total: nearbyTurbines.length })}
        turbines={nearbyTurbines}
        onSelect={setTurbineId}
      />
      <TurbineRows
        heading={t('overlay.list.built', { total: builtTurbines.length })}
        turbines={builtTurbines}
        onSelect={setTurbineId}
      />
    </Sheet>
  );
}

/** Every turbine of the scene with its details, and the switches for what is drawn. */
export function TurbineListSheet(props: TurbineListSheetProps): ReactElement | null {
  return props.state.isOpen ? <OpenTurbineListSheet {...props} /> : null;
}

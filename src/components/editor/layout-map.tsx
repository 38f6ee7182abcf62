import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import { ThemedMap } from '~/components/map/themed-map';
import { useMapAvailability } from '~/components/map/use-map-availability';
import { getTurbineEditorRoute } from '~/components/navigation/routes';
import { Typography } from '~/components/ui/typography';
import { addTurbineAt, canAddTurbine, moveTurbine } from '~/lib/editor/layout-edits';
import type { Position } from '~/lib/geo/position';
import { getAlternative, type Turbine } from '~/lib/projects/project';
import { useServices } from '~/services/services';

import { useDraftProject, useDraftStore } from './draft-provider';
import { LimitDialog } from './limit-dialog';
import { UndoButton } from './undo-button';
import { useLayoutCamera } from './use-layout-camera';
import { useTurbinePins } from './use-turbine-pins';

interface LayoutMapProps {
  attributionInsetPx?: number;
  /** Buttons above Undo. */
  children?: ReactNode;
}

function getCaptionKey(isElevationReset: boolean, isMapIncomplete: boolean): ParseKeys {
  if (isElevationReset) return 'editor.elevationCleared';
  return isMapIncomplete ? 'map.offline' : 'editor.mapHint';
}

function openTurbineEditor(turbineId: string): void {
  router.navigate(getTurbineEditorRoute(turbineId));
}

/** The active alternative's pins. A tap adds a turbine and a drag moves one. It fills its parent. */
export function LayoutMap({ attributionInsetPx, children }: LayoutMapProps): ReactElement {
  const { t } = useTranslation();
  const { map, system } = useServices();
  const store = useDraftStore();
  const userPosition = useUserPosition();
  const turbines = useDraftProject((project) => getAlternative(project).turbines);
  const canAdd = useDraftProject(canAddTurbine);
  const pins = useTurbinePins(turbines);
  const cameraProps = useLayoutCamera(turbines, userPosition);
  const { isMapIncomplete, reportLoadError } = useMapAvailability();
  const [isLimitShown, setIsLimitShown] = useState(false);
  // The notice lasts until the next edit, which replaces this array.
  const [turbinesAfterElevationReset, setTurbinesAfterElevationReset] = useState<Turbine[]>();
  const isElevationReset = turbines === turbinesAfterElevationReset;

  function addTurbine(position: Position): void {
    if (!canAdd) return setIsLimitShown(true);
    system.playSelectionHaptic();
    store.getState().editLayout((project) => addTurbineAt(project, system.createId(), position));
  }

  function dropPin(turbineId: string, position: Position): void {
    const hadElevation = turbines.some(
      ({ id, groundElevationM }) => id === turbineId && groundElevationM !== null,
    );
    store.getState().editLayout((project) => moveTurbine(project, turbineId, position));
    const { project } = store.getState();
    if (project && hadElevation) setTurbinesAfterElevationReset(getAlternative(project).turbines);
  }

  return (
    <View className="flex-1" testID="layout-map">
      <ThemedMap
        {...cameraProps}
        pins={pins}
        userPosition={userPosition}
        attributionInsetPx={attributionInsetPx}
        onPress={addTurbine}
        onPinPress={openTurbineEditor}
        onPinDragEnd={dropPin}
        onLoadError={reportLoadError}
      />
      {map && (
        <View pointerEvents="none" className="absolute left-2.5 right-16 top-2.5 items-start">
          <View className="rounded-md border border-border bg-surface/95 px-3 py-1">
            <Typography
              variant="caption"
              color={isElevationReset || isMapIncomplete ? 'warning' : 'text-secondary'}
              aria-live="polite"
            >
              {t(getCaptionKey(isElevationReset, isMapIncomplete))}
            </Typography>
          </View>
        </View>
      )}
      <View className="absolute right-2.5 top-2.5 gap-2">
        {children}
        <UndoButton />
      </View>
      <LimitDialog
        isOpen={isLimitShown}
        code="editor.turbineLimit"
        onClose={() => setIsLimitShown(false)}
      />
    </View>
  );
}

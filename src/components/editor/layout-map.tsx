import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserPosition } from '~/components/location/use-user-position';
import { ThemedMap } from '~/components/map/themed-map';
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
  const [isLimitShown, setIsLimitShown] = useState(false);
  // The notice lasts until the next edit, which replaces this array.
  const [turbinesAfterElevationReset, setTurbinesAfterElevationReset] = useState<Turbine[]>();
  const isElevationReset = turbines === turbinesAfterElevationReset;

  function addTurbine(position: Position): void {
    if (!canAdd) return setIsLimitShown(true);
    system.playSelectionHaptic();
    store.getState().editLayout((project) => addTurbineAt(project, system.createId(), position));
  }

  // Stable, so that the map's memoized pins do not re-render.
  const dropPin = useCallback(
    (turbineId: string, position: Position) => {
      store.getState().editLayout((project) => {
        const editedProject = moveTurbine(project, turbineId, position);
        const turbine = getAlternative(project).turbines.find(({ id }) => id === turbineId);
        if (turbine?.groundElevationM != null) {
          setTurbinesAfterElevationReset(getAlternative(editedProject).turbines);
        }
        return editedProject;
      });
    },
    [store],
  );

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
      />
      {map && (
        <View pointerEvents="none" className="absolute left-2.5 right-16 top-2.5 items-start">
          <View className="rounded-md border border-border bg-surface/95 px-3 py-1">
            <Typography
              variant="caption"
              color={isElevationReset ? 'warning' : 'text-secondary'}
              aria-live="polite"
            >
              {t(isElevationReset ? 'editor.elevationCleared' : 'editor.mapHint')}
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

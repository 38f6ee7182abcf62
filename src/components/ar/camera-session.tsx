import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AlignButton } from '~/components/alignment/align-button';
import { AlignmentMode } from '~/components/alignment/alignment-mode';
import { AlignmentPrompt } from '~/components/alignment/alignment-prompt';
import { useAlignment } from '~/components/alignment/use-alignment';
import { BearingScale } from '~/components/overlay/bearing-scale';
import { LiveOverlay } from '~/components/overlay/live-overlay';
import { MiniMap } from '~/components/overlay/mini-map';
import { TurbineListSheet } from '~/components/overlay/turbine-list-sheet';
import { useScene } from '~/components/overlay/use-scene';
import { SnapshotComposition } from '~/components/snapshot/snapshot-composition';
import { SnapshotMessage } from '~/components/snapshot/snapshot-message';
import type { SnapshotController } from '~/components/snapshot/use-snapshot';
import { useLayoutSize } from '~/components/ui/use-layout-size';
import type { AlignmentStore } from '~/lib/alignment/alignment-store';
import { getInterruption } from '~/lib/ar/interruption';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { createViewport } from '~/lib/projection/viewport';
import type { Alternative, Project } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';
import { useSetting } from '~/lib/settings/use-setting';
import { useServices } from '~/services/services';

import { AccuracyTitleBar } from './accuracy-title-bar';
import { AlternativeSwitcher } from './alternative-switcher';
import { createCameraSnapshot } from './create-camera-snapshot';
import { EmptySceneMessage } from './empty-scene-message';
import { InterruptionMessage } from './interruption-message';
import { SceneNotices } from './scene-notices';
import { SensorWarning } from './sensor-warning';
import { ShutterButton } from './shutter-button';
import { useCamera } from './use-camera';
import { useLiveOrientation, useSensorStore } from './use-sensors';
import { ShutterRow, ViewControls } from './view-controls';

interface CameraSessionProps {
  project: Project;
  alternative: Alternative;
  snapshot: SnapshotController;
  alignmentStore: AlignmentStore;
  isCalibrationHintDismissed: boolean;
  onDismissCalibrationHint: () => void;
  onSelectAlternative: (alternativeId: string) => void;
  onRestart: () => void;
  onOpenDrawnView: () => void;
}

/** One run of the camera and the sensors. Nothing is drawn until all of them are live. */
export function CameraSession({
  project,
  alternative,
  snapshot,
  alignmentStore,
  isCalibrationHintDismissed,
  onDismissCalibrationHint,
  onSelectAlternative,
  onRestart,
  onOpenDrawnView,
}: CameraSessionProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { CameraPreview } = useServices().camera;
  const { cameraStatus, tanHalfSensorFov, cameraRef, onCameraReady, onCameraError } = useCamera();
  const { width, height, onLayout } = useLayoutSize();
  const viewport = useMemo(
    () => createViewport(width, height, tanHalfSensorFov),
    [width, height, tanHalfSensorFov],
  );
  const [openList, setOpenList] = useState<{ turbineId?: string } | null>(null);
  const openDetails = useCallback((turbineId: string) => setOpenList({ turbineId }), []);

  const sensorStore = useSensorStore();
  const { alignmentMethod, getCorrection } = useAlignment(alignmentStore, sensorStore);
  const [isAligning, setIsAligning] = useState(false);
  const orientation = useLiveOrientation(sensorStore, getCorrection);
  const observer = useStore(sensorStore, (state) => state.observer);
  const interruption = useStore(sensorStore, (state) => getInterruption(state, cameraStatus));
  const includeNearbyProjects = useSetting((settings) => settings.showsNearbyProjects);
  const scene = useScene({ project, alternative, observer, includeNearbyProjects });
  const liveScene = interruption ? null : scene;

  function saveSnapshot(snapshotScene: Scene): void {
    const view = {
      scene: snapshotScene,
      viewport,
      alternativeName: project.source === 'public' ? t('common.asPlanned') : alternative.name,
      camera: cameraRef.current,
      sensorState: sensorStore.getState(),
      correction: getCorrection(),
      alignmentMethod,
      isFovAssumed: tanHalfSensorFov === undefined,
    };
    void snapshot.saveSnapshot(() => createCameraSnapshot(view, t, formatter));
  }

  return (
    <View className="flex-1" onLayout={onLayout}>
      <View className="absolute inset-0">
        <CameraPreview ref={cameraRef} onReady={onCameraReady} onError={onCameraError} />
      </View>
      {liveScene && (
        <LiveOverlay
          scene={liveScene}
          viewport={viewport}
          orientation={orientation}
          isDimmed={isAligning}
          onOpenDetails={openDetails}
        />
      )}
      {liveScene && isAligning && (
        <AlignmentMode
          eye={liveScene.eye}
          viewport={viewport}
          orientation={orientation}
          sensorStore={sensorStore}
          alignmentStore={alignmentStore}
          onClose={() => setIsAligning(false)}
        />
      )}
      {snapshot.pendingSnapshot && <SnapshotComposition {...snapshot.pendingSnapshot} />}
      <ViewControls
        top={
          <>
            {liveScene && <BearingScale orientation={orientation} />}
            <AccuracyTitleBar
              title={project.name}
              sensorStore={sensorStore}
              alignmentMethod={alignmentMethod}
              isAligning={isAligning}
              onOpenList={scene ? () => setOpenList({}) : undefined}
            />
            {liveScene && snapshot.status === 'idle' && (
              <SensorWarning
                sensorStore={sensorStore}
                isCalibrationHintDismissed={isCalibrationHintDismissed}
                onDismissCalibrationHint={onDismissCalibrationHint}
              >
                {!isAligning && liveScene.turbines.length > 0 && (
                  <AlignmentPrompt
                    alignmentStore={alignmentStore}
                    position={liveScene.eye}
                    onAlign={() => setIsAligning(true)}
                  />
                )}
              </SensorWarning>
            )}
            <SnapshotMessage snapshot={snapshot} />
          </>
        }
        center={
          liveScene ? (
            !isAligning &&
            liveScene.turbines.length === 0 && (
              <EmptySceneMessage scene={liveScene} onOpenDrawnView={onOpenDrawnView} />
            )
          ) : (
            <InterruptionMessage
              interruption={interruption ?? 'starting'}
              onRetry={onRestart}
              onOpenDrawnView={onOpenDrawnView}
            />
          )
        }
        bottom={
          !isAligning && (
            <>
              {liveScene && liveScene.turbines.length > 0 && <SceneNotices scene={liveScene} />}
              <AlternativeSwitcher
                alternatives={project.alternatives}
                selectedId={alternative.id}
                onSelect={onSelectAlternative}
              />
              <ShutterRow
                right={
                  liveScene && (
                    <AlignButton
                      isAligned={alignmentMethod !== null}
                      onPress={() => setIsAligning(true)}
                    />
                  )
                }
                left={
                  liveScene && (
                    <MiniMap scene={liveScene} viewport={viewport} orientation={orientation} />
                  )
                }
              >
                <ShutterButton
                  isDisabled={!liveScene}
                  isBusy={snapshot.status === 'saving'}
                  onPress={() => liveScene && saveSnapshot(liveScene)}
                />
              </ShutterRow>
            </>
          )
        }
      />
      {scene && (
        <TurbineListSheet
          scene={scene}
          isOpen={openList !== null}
          initialTurbineId={openList?.turbineId}
          onClose={() => setOpenList(null)}
        />
      )}
    </View>
  );
}

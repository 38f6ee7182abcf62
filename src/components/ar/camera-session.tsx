import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AlignmentMode } from '~/components/alignment/alignment-mode';
import { useAlignment } from '~/components/alignment/use-alignment';
import { LiveOverlay } from '~/components/overlay/live-overlay';
import { TurbineListSheet } from '~/components/overlay/turbine-list-sheet';
import { useFreeArea } from '~/components/overlay/use-free-area';
import { useScene } from '~/components/overlay/use-scene';
import { useTurbineList } from '~/components/overlay/use-turbine-list';
import { SnapshotComposition } from '~/components/snapshot/snapshot-composition';
import { useLayoutSize } from '~/components/ui/use-layout-size';
import { getInterruption } from '~/lib/ar/interruption';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { createViewport } from '~/lib/projection/viewport';
import type { Scene } from '~/lib/scene/scene';
import { useSetting } from '~/lib/settings/use-setting';
import { useServices } from '~/services/services';

import { CameraControls, type CameraSessionProps } from './camera-controls';
import { createCameraSnapshot } from './create-camera-snapshot';
import { useCamera } from './use-camera';
import { useLiveOrientation, useSensorStore } from './use-sensors';

/** One run of the camera and the sensors. Nothing is drawn until all of them are live. */
export function CameraSession(props: CameraSessionProps): ReactElement {
  const { project, alternative, snapshot, alignmentStore } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { CameraPreview } = useServices().camera;
  const { cameraStatus, tanHalfSensorFov, cameraRef, onCameraReady, onCameraError } = useCamera();
  const { width, height, onLayout } = useLayoutSize();
  const viewport = useMemo(
    () => createViewport(width, height, tanHalfSensorFov),
    [width, height, tanHalfSensorFov],
  );
  const { freeArea, onFreeAreaLayout } = useFreeArea(viewport);
  const turbineList = useTurbineList();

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
      alternativeName: alternative.name,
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
          freeArea={freeArea}
          isCovered={turbineList.isOpen}
          onOpenDetails={turbineList.openDetails}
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
      <CameraControls
        {...props}
        liveScene={liveScene}
        interruption={interruption}
        viewport={viewport}
        orientation={orientation}
        sensorStore={sensorStore}
        alignmentMethod={alignmentMethod}
        isAligning={isAligning}
        onAlign={() => setIsAligning(true)}
        onOpenList={turbineList.openList}
        onShutterPress={saveSnapshot}
        onFreeAreaLayout={onFreeAreaLayout}
      />
      {scene && <TurbineListSheet scene={scene} state={turbineList} />}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AlignButton } from '~/components/alignment/align-button';
import { AlignmentPrompt } from '~/components/alignment/alignment-prompt';
import { BearingScale } from '~/components/overlay/bearing-scale';
import { MiniMap } from '~/components/overlay/mini-map';
import { SnapshotMessage } from '~/components/snapshot/snapshot-message';
import type { SnapshotController } from '~/components/snapshot/use-snapshot';
import type { AlignmentStore } from '~/lib/alignment/alignment-store';
import type { AlignmentMethod } from '~/lib/ar/accuracy';
import type { Interruption } from '~/lib/ar/interruption';
import type { SensorStore } from '~/lib/ar/sensor-store';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { Alternative, Project } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';

import { AccuracyTitleBar } from './accuracy-title-bar';
import { AlternativeSwitcher } from './alternative-switcher';
import { EmptySceneMessage } from './empty-scene-message';
import { InterruptionMessage } from './interruption-message';
import { SceneNotices } from './scene-notices';
import { SensorWarning } from './sensor-warning';
import { ShutterButton } from './shutter-button';
import { ShutterRow, ViewControls } from './view-controls';

/** The state that outlives a camera session, and the ways to change it. */
export interface CameraSessionProps {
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

interface CameraControlsProps extends CameraSessionProps {
  /** Null while the overlay is not drawn. */
  liveScene: Scene | null;
  interruption: Interruption | null;
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
  sensorStore: SensorStore;
  alignmentMethod: AlignmentMethod | null;
  isAligning: boolean;
  onAlign: () => void;
  onOpenList: () => void;
  onShutterPress: () => void;
}

/** Shows one message at a time, so that the turbines below it stay in sight. */
function TopControls(props: CameraControlsProps): ReactElement {
  const { liveScene, snapshot, sensorStore, isAligning } = props;
  return (
    <>
      {/* The scale's space is kept, so that the close button never moves. */}
      <View pointerEvents="none" className="min-h-[46px]">
        {liveScene && <BearingScale orientation={props.orientation} />}
      </View>
      <AccuracyTitleBar
        title={props.project.name}
        sensorStore={sensorStore}
        alignmentMethod={props.alignmentMethod}
        isAligning={isAligning}
        onOpenList={liveScene ? props.onOpenList : undefined}
      />
      <SnapshotMessage snapshot={snapshot} />
      {liveScene && liveScene.turbines.length > 0 && snapshot.status === 'idle' && (
        <SensorWarning
          sensorStore={sensorStore}
          isCalibrationHintDismissed={props.isCalibrationHintDismissed}
          onDismissCalibrationHint={props.onDismissCalibrationHint}
        >
          {!isAligning && (
            <AlignmentPrompt
              alignmentStore={props.alignmentStore}
              position={liveScene.eye}
              onAlign={props.onAlign}
            />
          )}
        </SensorWarning>
      )}
    </>
  );
}

function CenterMessage({
  liveScene,
  interruption,
  isAligning,
  onRestart,
  onOpenDrawnView,
}: CameraControlsProps): ReactElement | null {
  if (!liveScene) {
    // With every sensor live, the scene is still waiting for its terrain.
    return (
      <InterruptionMessage
        interruption={interruption ?? 'starting'}
        onRetry={onRestart}
        onOpenDrawnView={onOpenDrawnView}
      />
    );
  }
  if (liveScene.turbines.length > 0 || isAligning) return null;
  return <EmptySceneMessage scene={liveScene} onOpenDrawnView={onOpenDrawnView} />;
}

function BottomControls(props: CameraControlsProps): ReactElement {
  const { liveScene, viewport, orientation } = props;
  return (
    <>
      {liveScene && liveScene.turbines.length > 0 && <SceneNotices scene={liveScene} />}
      {liveScene && (
        <AlternativeSwitcher
          alternatives={props.project.alternatives}
          selectedId={props.alternative.id}
          onSelect={props.onSelectAlternative}
        />
      )}
      <ShutterRow
        left={
          liveScene && <MiniMap scene={liveScene} viewport={viewport} orientation={orientation} />
        }
        right={
          liveScene && (
            <AlignButton isAligned={props.alignmentMethod !== null} onPress={props.onAlign} />
          )
        }
      >
        <ShutterButton
          isDisabled={!liveScene}
          isBusy={props.snapshot.status === 'saving'}
          onPress={props.onShutterPress}
        />
      </ShutterRow>
    </>
  );
}

/** Everything above the camera and the overlay. The alignment panel replaces the bottom part. */
export function CameraControls(props: CameraControlsProps): ReactElement {
  return (
    <ViewControls
      top={<TopControls {...props} />}
      center={<CenterMessage {...props} />}
      bottom={!props.isAligning && <BottomControls {...props} />}
    />
  );
}

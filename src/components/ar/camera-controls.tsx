import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AlignButton } from '~/components/alignment/align-button';
import { AlignmentPrompt } from '~/components/alignment/alignment-prompt';
import { BearingScale } from '~/components/overlay/bearing-scale';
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
import { BottomControls } from './bottom-controls';
import { EmptySceneMessage } from './empty-scene-message';
import { InterruptionMessage } from './interruption-message';
import { SensorWarning } from './sensor-warning';
import { ViewControls } from './view-controls';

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
  onShutterPress: (scene: Scene) => void;
  onFreeAreaLayout: (event: LayoutChangeEvent) => void;
}

/** A sensor warning, or else the alignment prompt. */
function StatusMessage(props: CameraControlsProps): ReactElement {
  const { liveScene } = props;
  return (
    <SensorWarning
      sensorStore={props.sensorStore}
      isCalibrationHintDismissed={props.isCalibrationHintDismissed}
      onDismissCalibrationHint={props.onDismissCalibrationHint}
    >
      {liveScene && !props.isAligning && (
        <AlignmentPrompt
          alignmentStore={props.alignmentStore}
          position={liveScene.eye}
          onAlign={props.onAlign}
        />
      )}
    </SensorWarning>
  );
}

function TopControls(props: CameraControlsProps): ReactElement {
  const { liveScene, isAligning } = props;
  return (
    <>
      {/* The scale's space is kept, so that the close button never moves. */}
      <View pointerEvents="none" className="min-h-[46px]">
        {liveScene && <BearingScale orientation={props.orientation} />}
      </View>
      <AccuracyTitleBar
        title={props.project.name}
        sensorStore={props.sensorStore}
        alignmentMethod={props.alignmentMethod}
        isAligning={isAligning}
        onOpenList={liveScene ? props.onOpenList : undefined}
      />
      {liveScene && isAligning && <StatusMessage {...props} />}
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

/** Everything above the camera and the overlay. The alignment panel replaces the bottom part. */
export function CameraControls(props: CameraControlsProps): ReactElement {
  const { liveScene, isAligning, alignmentMethod, onAlign } = props;
  return (
    <ViewControls
      top={<TopControls {...props} />}
      center={<CenterMessage {...props} />}
      bottom={
        !isAligning && (
          <BottomControls
            {...props}
            scene={liveScene}
            message={<StatusMessage {...props} />}
            sideControl={
              liveScene && <AlignButton isAligned={alignmentMethod !== null} onPress={onAlign} />
            }
          />
        )
      }
      onFreeAreaLayout={props.onFreeAreaLayout}
    />
  );
}

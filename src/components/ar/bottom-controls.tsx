import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { MiniMap } from '~/components/overlay/mini-map';
import { SnapshotMessage } from '~/components/snapshot/snapshot-message';
import type { SnapshotController } from '~/components/snapshot/use-snapshot';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import type { Viewport } from '~/lib/projection/viewport';
import type { Alternative, Project } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';

import { AlternativeSwitcher } from './alternative-switcher';
import { SceneNotices } from './scene-notices';
import { ShutterButton } from './shutter-button';

interface BottomControlsProps {
  project: Project;
  alternative: Alternative;
  /** Null while the overlay is not drawn. */
  scene: Scene | null;
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
  snapshot: SnapshotController;
  /** Shown while the scene has turbines and the snapshot has no message. */
  message: ReactNode;
  /** A row between the notices and the alternative switcher. */
  extraRow?: ReactNode;
  /** Shown to the right of the shutter. */
  sideControl: ReactNode;
  onSelectAlternative: (alternativeId: string) => void;
  onShutterPress: (scene: Scene) => void;
}

/**
 * The lower controls of AR and the drawn view. Messages are here, one at a time, since turbines
 * and labels are above the horizon.
 */
export function BottomControls(props: BottomControlsProps): ReactElement {
  const { scene, snapshot } = props;
  const showsNotices = scene !== null && scene.turbines.length > 0 && snapshot.status === 'idle';
  return (
    <>
      <SnapshotMessage snapshot={snapshot} />
      {showsNotices && props.message}
      {showsNotices && <SceneNotices scene={scene} />}
      {props.extraRow}
      {scene && (
        <AlternativeSwitcher
          alternatives={props.project.alternatives}
          selectedId={props.alternative.id}
          onSelect={props.onSelectAlternative}
        />
      )}
      <View pointerEvents="box-none" className="min-h-[92px] flex-row items-center gap-2">
        <View pointerEvents="box-none" className="flex-1 items-start">
          {scene && (
            <MiniMap scene={scene} viewport={props.viewport} orientation={props.orientation} />
          )}
        </View>
        <ShutterButton
          isDisabled={!scene}
          isBusy={snapshot.status === 'saving'}
          onPress={() => scene && props.onShutterPress(scene)}
        />
        <View pointerEvents="box-none" className="flex-1 items-end">
          {props.sideControl}
        </View>
      </View>
    </>
  );
}

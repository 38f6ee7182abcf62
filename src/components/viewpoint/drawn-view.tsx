import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { BottomControls } from '~/components/ar/bottom-controls';
import { ViewControls } from '~/components/ar/view-controls';
import { ViewTitleBar } from '~/components/ar/view-title-bar';
import { LiveOverlay } from '~/components/overlay/live-overlay';
import { TurbineListSheet } from '~/components/overlay/turbine-list-sheet';
import { useFreeArea } from '~/components/overlay/use-free-area';
import { useTurbineList } from '~/components/overlay/use-turbine-list';
import { SnapshotComposition } from '~/components/snapshot/snapshot-composition';
import { useSnapshot } from '~/components/snapshot/use-snapshot';
import { DrawnLandscape } from '~/components/terrain/drawn-landscape';
import { StaticLandscape } from '~/components/terrain/static-landscape';
import { Typography } from '~/components/ui/typography';
import { useLayoutSize } from '~/components/ui/use-layout-size';
import type { Alternative, Project } from '~/lib/projects/project';
import type { Scene } from '~/lib/scene/scene';
import { getInitialOrientation } from '~/lib/viewpoints/look-direction';

import { DirectionControl } from './direction-control';
import { DrawnViewMessage } from './drawn-view-message';
import { useDrawnScene } from './use-drawn-scene';
import { useLookAround } from './use-look-around';
import { useViewpointLabel } from './use-viewpoint-label';
import { ViewpointBar } from './viewpoint-bar';
import type { ViewpointChoice } from './viewpoint-options';
import { ZoomControl } from './zoom-control';

/** On a shorter screen the hint would cover the turbines. */
const MIN_HEIGHT_FOR_HINT_PX = 760;

interface DrawnViewProps {
  project: Project;
  alternative: Alternative;
  /** The view starts facing the project, so give each position its own `key`. */
  choice: ViewpointChoice;
  onSelectAlternative: (alternativeId: string) => void;
  onOpenChooser: () => void;
}

/** The turbines over drawn terrain, from one viewpoint. */
export function DrawnView({
  project,
  alternative,
  choice,
  onSelectAlternative,
  onOpenChooser,
}: DrawnViewProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, onLayout } = useLayoutSize();
  const { scene, horizonProfile } = useDrawnScene(project, alternative, choice.position);
  const { orientation, viewport, zoom, setZoom, gesture, pinchStyle, hasUsedGesture } =
    useLookAround(getInitialOrientation(choice.position, alternative.turbines), width, height);
  const { savedViewpoint } = useViewpointLabel(choice);
  const snapshot = useSnapshot();
  const { freeArea, onFreeAreaLayout } = useFreeArea(viewport);
  const turbineList = useTurbineList();

  function saveSnapshot(snapshotScene: Scene): void {
    void snapshot.saveSnapshot(() => ({
      scene: snapshotScene,
      viewport,
      orientation: orientation.get(),
      alternativeName: alternative.name,
      viewpointName: savedViewpoint?.name,
      timestampMs: Date.now(),
      conditions: null,
      background: {
        kind: 'drawn',
        render: (frame) => <StaticLandscape horizonProfile={horizonProfile} {...frame} />,
      },
    }));
  }

  return (
    <View testID="drawn-view" className="flex-1 overflow-hidden bg-background" onLayout={onLayout}>
      {scene && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[StyleSheet.absoluteFill, pinchStyle]}>
              <DrawnLandscape
                horizonProfile={horizonProfile}
                viewport={viewport}
                orientation={orientation}
              />
              <LiveOverlay
                scene={scene}
                viewport={viewport}
                orientation={orientation}
                freeArea={freeArea}
                isCovered={turbineList.isOpen}
                onOpenDetails={turbineList.openDetails}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      )}
      {snapshot.pendingSnapshot && <SnapshotComposition {...snapshot.pendingSnapshot} />}
      <ViewControls
        top={
          <>
            <DirectionControl orientation={orientation} viewport={viewport} />
            <ViewTitleBar
              title={project.name}
              status={t('viewpoint.view.badge')}
              statusIcon={Mountain}
              onOpenList={scene ? turbineList.openList : undefined}
            />
          </>
        }
        center={<DrawnViewMessage scene={scene} onOpenChooser={onOpenChooser} />}
        bottom={
          <BottomControls
            project={project}
            alternative={alternative}
            scene={scene}
            viewport={viewport}
            orientation={orientation}
            snapshot={snapshot}
            message={!hasUsedGesture && height >= MIN_HEIGHT_FOR_HINT_PX && <GestureHint />}
            extraRow={<ViewpointBar choice={choice} onOpenChooser={onOpenChooser} />}
            sideControl={<ZoomControl zoom={zoom} onChange={setZoom} />}
            onSelectAlternative={onSelectAlternative}
            onShutterPress={saveSnapshot}
          />
        }
        onFreeAreaLayout={onFreeAreaLayout}
      />
      {scene && <TurbineListSheet scene={scene} state={turbineList} />}
    </View>
  );
}

/** Screen readers skip it, since they use the direction control and the zoom buttons. */
function GestureHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="self-center rounded-full bg-surface/80 px-3 py-1"
    >
      <Typography variant="fine" className="text-center">
        {t('viewpoint.view.gestureHint')}
      </Typography>
    </View>
  );
}

import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AlternativeSwitcher } from '~/components/ar/alternative-switcher';
import { SceneNotices } from '~/components/ar/scene-notices';
import { ShutterButton } from '~/components/ar/shutter-button';
import { ShutterRow, ViewControls } from '~/components/ar/view-controls';
import { ViewTitleBar } from '~/components/ar/view-title-bar';
import { LiveOverlay } from '~/components/overlay/live-overlay';
import { MiniMap } from '~/components/overlay/mini-map';
import { TurbineListSheet } from '~/components/overlay/turbine-list-sheet';
import { SnapshotComposition } from '~/components/snapshot/snapshot-composition';
import { SnapshotMessage } from '~/components/snapshot/snapshot-message';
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
  const [openList, setOpenList] = useState<{ turbineId?: string } | null>(null);
  const openDetails = useCallback((turbineId: string) => setOpenList({ turbineId }), []);
  const hasTurbines = scene !== null && scene.turbines.length > 0;

  function saveSnapshot(snapshotScene: Scene): void {
    const name = project.source === 'public' ? t('common.asPlanned') : alternative.name;
    void snapshot.saveSnapshot(() => ({
      scene: snapshotScene,
      viewport,
      orientation: orientation.get(),
      alternativeName: savedViewpoint
        ? t('viewpoint.view.stampSubtitle', { alternative: name, viewpoint: savedViewpoint.name })
        : name,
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
                isCovered={openList !== null}
                onOpenDetails={openDetails}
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
              onOpenList={scene ? () => setOpenList({}) : undefined}
            />
            <SnapshotMessage snapshot={snapshot} />
          </>
        }
        center={<DrawnViewMessage scene={scene} onOpenChooser={onOpenChooser} />}
        bottom={
          <>
            {hasTurbines && !hasUsedGesture && height >= MIN_HEIGHT_FOR_HINT_PX && <GestureHint />}
            {hasTurbines && <SceneNotices scene={scene} />}
            <ViewpointBar choice={choice} onOpenChooser={onOpenChooser} />
            <AlternativeSwitcher
              alternatives={project.alternatives}
              selectedId={alternative.id}
              onSelect={onSelectAlternative}
            />
            <ShutterRow
              left={
                scene && <MiniMap scene={scene} viewport={viewport} orientation={orientation} />
              }
              right={<ZoomControl zoom={zoom} onChange={setZoom} />}
            >
              <ShutterButton
                isDisabled={!scene}
                isBusy={snapshot.status === 'saving'}
                onPress={() => scene && saveSnapshot(scene)}
              />
            </ShutterRow>
          </>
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

import { Fragment, memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { findTappedTurbine } from '~/lib/overlay/find-tapped-turbine';
import type { FreeArea } from '~/lib/overlay/label-pose';
import { createMountFilter, listDrawnTurbines, planOverlay } from '~/lib/overlay/overlay-plan';
import { summarizeView } from '~/lib/overlay/view-summary';
import { createCameraMatrix } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';
import type { Scene } from '~/lib/scene/scene';
import { useSetting } from '~/lib/settings/use-setting';

import { CellTile } from './cell-tile';
import { OffScreenArrows } from './off-screen-arrows';
import { LiveLabel } from './live-label';
import { TurningTurbine } from './turning-turbine';
import { useLabels } from './use-labels';
import { useRotorClock } from './use-rotor-clock';
import { useSampledOrientation } from './use-sampled-orientation';
import { ViewDescription } from './view-description';

const MAX_TAP_MOVEMENT_PX = 10;
const DIMMED_OPACITY = 0.55;

interface LiveOverlayProps {
  scene: Scene;
  /** A new object redraws every tile, so memoize it. */
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
  /** Labels and edge arrows keep out of the controls around this area. */
  freeArea: FreeArea;
  /** Silences screen reader announcements, for while a sheet lies over the overlay. */
  isCovered?: boolean;
  /** Shows faint turbines only, as during alignment. */
  isDimmed?: boolean;
  /** Called for a tap on a label. A tap on a turbine shows its label. */
  onOpenDetails?: (turbineId: string) => void;
}

/** The scene as the moving camera sees it. It lies over its parent's top left. */
export const LiveOverlay = memo(function LiveOverlay({
  scene,
  viewport,
  orientation,
  freeArea,
  isCovered = false,
  isDimmed = false,
  onOpenDetails,
}: LiveOverlayProps): ReactElement {
  const showsOutlines = useSetting((settings) => settings.showsOccludedOutlines);
  const [selectedTurbineId, setSelectedTurbineId] = useState<string | null>(null);
  const turbines = useMemo(() => listDrawnTurbines(scene), [scene]);
  const layers = useMemo(() => planOverlay(turbines, viewport), [turbines, viewport]);
  const labels = useLabels(turbines, viewport, freeArea.topPx, selectedTurbineId);

  const camera = useDerivedValue(() => createCameraMatrix(orientation.get()));
  const clockMs = useRotorClock(layers.some(({ rotorTiles }) => rotorTiles.length > 0));
  const sampledOrientation = useSampledOrientation(orientation);
  const shouldMount = createMountFilter(sampledOrientation, viewport);
  const summary = summarizeView(scene.turbines, sampledOrientation, viewport);
  const nearbyInView = summarizeView(
    scene.nearbyTurbines,
    sampledOrientation,
    viewport,
  ).onScreenTurbines;

  const tapGesture = useMemo(() => {
    const drawnTurbines = turbines.filter(
      ({ occludedHeightM, tipHeightM }) => showsOutlines || occludedHeightM < tipHeightM,
    );
    return Gesture.Tap()
      .withTestId('overlay-tap')
      .runOnJS(true)
      .maxDistance(MAX_TAP_MOVEMENT_PX)
      .onStart((point) => {
        const tappedTurbine = findTappedTurbine(drawnTurbines, point, orientation.get(), viewport);
        setSelectedTurbineId(tappedTurbine?.turbine.id ?? null);
      });
  }, [turbines, showsOutlines, orientation, viewport]);
  const handleLabelPress = useCallback(
    (turbineId: string) => {
      setSelectedTurbineId(turbineId);
      onOpenDetails?.(turbineId);
    },
    [onOpenDetails],
  );

  const tileProps = { camera, viewport, showsOutlines };
  return (
    <View
      testID="live-overlay"
      style={[styles.root, { width: viewport.width, height: viewport.height }]}
    >
      <View aria-hidden style={[styles.tiles, isDimmed && { opacity: DIMMED_OPACITY }]}>
        {layers.map(({ cells, rotorTiles }, layerIndex) => (
          <Fragment key={layerIndex}>
            {cells
              .filter((cell) => shouldMount(cell.camera.forward))
              .map((cell) => (
                <CellTile key={cell.key} cell={cell} {...tileProps} />
              ))}
            {rotorTiles.map((tile) => (
              <TurningTurbine
                key={tile.sceneTurbine.turbine.id}
                tile={tile}
                clockMs={clockMs}
                {...tileProps}
              />
            ))}
          </Fragment>
        ))}
      </View>
      {!isDimmed && (
        <>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <ViewDescription
                summary={summary}
                nearbyCount={
                  nearbyInView.filter(({ visibility }) => visibility !== 'occluded').length
                }
                isAnnounced={!isCovered}
              />
            </View>
          </GestureDetector>
          {labels
            .filter((label) => shouldMount(label.direction))
            .map((label) => (
              <LiveLabel
                key={label.sceneTurbine.turbine.id}
                label={label}
                camera={camera}
                orientation={orientation}
                viewport={viewport}
                freeArea={freeArea}
                isSelected={label.sceneTurbine.turbine.id === selectedTurbineId}
                onPress={handleLabelPress}
              />
            ))}
          <OffScreenArrows
            counts={summary.offScreenCounts}
            viewport={viewport}
            freeArea={freeArea}
            rollDeg={sampledOrientation.rollDeg}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  root: { position: 'absolute', left: 0, top: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  tiles: { position: 'absolute', left: 0, top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});

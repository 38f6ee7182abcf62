import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { drawTurbines } from '~/lib/overlay/drawing';
import { getLabelCenter } from '~/lib/overlay/label-pose';
import { listDrawnTurbines } from '~/lib/overlay/overlay-plan';
import { type CameraMatrix, createCameraMatrix } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';
import type { Scene, SceneTurbine } from '~/lib/scene/scene';
import { useSetting } from '~/lib/settings/use-setting';

import { DrawingFigure } from './drawing-figure';
import { TurbineLabel } from './turbine-label';
import { useLabels } from './use-labels';

interface StaticOverlayProps {
  scene: Scene;
  viewport: Viewport;
  orientation: CameraOrientation;
  showsLabels?: boolean;
}

interface StaticLabelsProps {
  turbines: SceneTurbine[];
  viewport: Viewport;
  camera: CameraMatrix;
  rollDeg: number;
}

function StaticLabels({ turbines, viewport, camera, rollDeg }: StaticLabelsProps): ReactElement[] {
  return useLabels(turbines, viewport, 0).flatMap((label) => {
    // A still picture has no use for a label that its edge cuts.
    const center = getLabelCenter(label.direction, -label.widthPx / 2, camera, viewport);
    if (!center) return [];
    const left = center.x - label.widthPx / 2;
    const top = center.y - label.heightPx / 2;
    return (
      <View
        key={label.sceneTurbine.turbine.id}
        style={{ position: 'absolute', left, top, transform: [{ rotate: `${-rollDeg}deg` }] }}
      >
        <TurbineLabel label={label} />
      </View>
    );
  });
}

/** The scene from one orientation, for a snapshot or a thumbnail. It lies over its parent's top left. */
export function StaticOverlay({
  scene,
  viewport,
  orientation,
  showsLabels = true,
}: StaticOverlayProps): ReactElement {
  const showsOutlines = useSetting((settings) => settings.showsOccludedOutlines);
  const turbines = useMemo(() => listDrawnTurbines(scene), [scene]);
  const camera = useMemo(() => createCameraMatrix(orientation), [orientation]);
  const drawing = useMemo(() => {
    const items = turbines.map((sceneTurbine) => ({ sceneTurbine })).reverse();
    return drawTurbines(items, camera, viewport, showsOutlines);
  }, [turbines, camera, viewport, showsOutlines]);
  const { width, height } = viewport;
  return (
    <View aria-hidden testID="static-overlay" style={[styles.root, { width, height }]}>
      <Svg width={width} height={height}>
        <DrawingFigure drawing={drawing} />
      </Svg>
      {showsLabels && (
        <StaticLabels
          turbines={turbines}
          viewport={viewport}
          camera={camera}
          rollDeg={orientation.rollDeg}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { position: 'absolute', left: 0, top: 0, overflow: 'hidden', pointerEvents: 'none' },
});

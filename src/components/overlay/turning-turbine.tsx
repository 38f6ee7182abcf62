import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { ShapeFigure } from '~/components/turbine/shape-figure';
import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { getHazeOpacity } from '~/lib/overlay/drawing';
import { getRotorAngleDeg, type RotorTile } from '~/lib/overlay/rotor-tile';
import { formatAngle } from '~/lib/overlay/tile-pose';
import type { CameraMatrix } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';
import { cutShape } from '~/lib/turbine-drawing/cut-shape';
import { createElevationPaths } from '~/lib/turbine-drawing/shape-paths';
import {
  createBladesShape,
  createHubShape,
  createTowerShape,
  getTowerBaseWidthM,
} from '~/lib/turbine-drawing/turbine-shapes';

import { OccludedOutline } from './drawing-figure';
import { getTurbineColors } from './overlay-colors';
import { PIVOT_OFFSET_PX, pivotStyles, ProjectedTile, useTilePose } from './projected-tile';

const STROKE_MARGIN_PX = 2;

interface TurningTurbineProps {
  tile: RotorTile;
  camera: DerivedValue<CameraMatrix>;
  viewport: Viewport;
  clockMs: DerivedValue<number>;
  showsOutlines: boolean;
}

function Tower({
  tile,
  showsOutlines,
}: Pick<TurningTurbineProps, 'tile' | 'showsOutlines'>): ReactElement {
  const { sceneTurbine, pixelsPerMeter } = tile;
  const { turbine, role, distanceM, occludedHeightM } = sceneTurbine;
  const halfWidthPx =
    Math.ceil((getTowerBaseWidthM(turbine) / 2) * pixelsPerMeter) + STROKE_MARGIN_PX;
  const base = { x: halfWidthPx, y: turbine.hubHeightM * pixelsPerMeter };
  const [visiblePaths, occludedPaths] = (['above', 'below'] as const).map((side) =>
    createElevationPaths(
      cutShape(createTowerShape(turbine), occludedHeightM, side),
      base,
      pixelsPerMeter,
    ),
  );
  return (
    <Svg
      width={2 * halfWidthPx}
      height={Math.ceil(base.y) + STROKE_MARGIN_PX}
      style={{ position: 'absolute', left: PIVOT_OFFSET_PX - halfWidthPx, top: PIVOT_OFFSET_PX }}
    >
      {showsOutlines && occludedPaths && <OccludedOutline path={occludedPaths.body} />}
      <G testID={`drawn-tower-${turbine.id}`}>
        {visiblePaths && (
          <ShapeFigure
            paths={visiblePaths}
            colors={getTurbineColors(role)}
            opacity={getHazeOpacity(distanceM)}
          />
        )}
      </G>
    </Svg>
  );
}

/** A turbine in a tile of its own, whose rotor turns behind a mask at the terrain's line of sight. */
export const TurningTurbine = memo(function TurningTurbine({
  tile,
  camera,
  viewport,
  clockMs,
  showsOutlines,
}: TurningTurbineProps): ReactElement {
  const { sceneTurbine, pixelsPerMeter, rotation } = tile;
  const { turbine, role, distanceM, occludedHeightM } = sceneTurbine;
  const pose = useTilePose(tile.frame, camera, viewport);
  const angleDeg = useDerivedValue(() =>
    pose.get() ? getRotorAngleDeg(rotation, clockMs.get()) : 0,
  );
  const rotorStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: formatAngle(angleDeg.get() * RADIANS_PER_DEGREE) }],
  }));

  const radiusPx = Math.ceil((turbine.rotorDiameterM / 2) * pixelsPerMeter) + STROKE_MARGIN_PX;
  const sidePx = 2 * radiusPx;
  const base = { x: radiusPx, y: radiusPx + turbine.hubHeightM * pixelsPerMeter };
  const cutPx =
    occludedHeightM > 0 ? Math.min(sidePx, base.y - occludedHeightM * pixelsPerMeter) : sidePx;
  const bladePaths = createElevationPaths(createBladesShape(turbine, 0), base, pixelsPerMeter);
  const hubPaths = createElevationPaths(createHubShape(turbine), base, pixelsPerMeter);
  const figureProps = { colors: getTurbineColors(role), opacity: getHazeOpacity(distanceM) };
  const square = { width: sidePx, height: sidePx };
  const corner = { left: PIVOT_OFFSET_PX - radiusPx, top: PIVOT_OFFSET_PX - radiusPx };

  return (
    <ProjectedTile pose={pose} focalLengthPx={viewport.focalLengthPx}>
      <View
        testID={`drawn-turbine-${turbine.id}`}
        style={[pivotStyles.square, { transform: tile.elevationTransform }]}
      >
        {tile.includesTower && <Tower tile={tile} showsOutlines={showsOutlines} />}
        {showsOutlines && cutPx < sidePx && (
          <Animated.View style={[styles.layer, corner, square, rotorStyle]}>
            <Svg {...square}>
              <OccludedOutline path={bladePaths.body} />
            </Svg>
          </Animated.View>
        )}
        <View style={[styles.layer, styles.mask, corner, { width: sidePx, height: cutPx }]}>
          <Animated.View
            testID={`drawn-rotor-${turbine.id}`}
            style={[styles.layer, square, rotorStyle]}
          >
            <Svg {...square}>
              <ShapeFigure paths={bladePaths} {...figureProps} />
              <ShapeFigure paths={hubPaths} {...figureProps} />
            </Svg>
          </Animated.View>
        </View>
      </View>
    </ProjectedTile>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0 },
  mask: { overflow: 'hidden' },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { formatAngle } from '~/lib/overlay/tile-pose';
import { getHorizontalFovDeg, type Viewport } from '~/lib/projection/viewport';
import type { Scene, SceneTurbine } from '~/lib/scene/scene';

import { OVERLAY_PALETTE, PANEL_COLOR, ROLE_COLORS } from './overlay-colors';
import { useSampledOrientation } from './use-sampled-orientation';

const SIZE_PX = 92;
const RADIUS_PX = SIZE_PX / 2;
const PLOT_RADIUS_PX = RADIUS_PX - 8;
const MIN_RANGE_M = 300;
const RANGE_MARGIN_RATIO = 1.25;

interface MiniMapProps {
  scene: Scene;
  viewport: Viewport;
  orientation: SharedValue<CameraOrientation>;
}

/** Zero-length segments, which round line caps turn into dots. */
function createDotsPath(turbines: readonly SceneTurbine[], rangeM: number): string {
  return turbines
    .map(({ distanceM, sinBearing, cosBearing }) => {
      const radiusPx = Math.min(1, distanceM / rangeM) * PLOT_RADIUS_PX;
      return `M${(RADIUS_PX + sinBearing * radiusPx).toFixed(1)} ${(RADIUS_PX - cosBearing * radiusPx).toFixed(1)}h0.01`;
    })
    .join('');
}

/** North is up, and the open project sets the scale. Farther turbines lie on the rim. */
const TurbinePlot = memo(function TurbinePlot({ scene }: { scene: Scene }): ReactElement {
  const { formatCompassPoint } = useFormatter();
  const rangeM = Math.max(
    MIN_RANGE_M,
    RANGE_MARGIN_RATIO * (scene.turbines.at(-1)?.distanceM ?? 0),
  );
  const builtTurbines = scene.builtTurbines.filter(({ distanceM }) => distanceM <= rangeM);
  const dotGroups = [
    { role: 'built', turbines: builtTurbines, sizePx: 1.5 },
    { role: 'nearby', turbines: scene.nearbyTurbines, sizePx: 2.5 },
    { role: 'viewed', turbines: scene.turbines.concat(scene.outOfRangeTurbines), sizePx: 4.5 },
  ] as const;
  return (
    <Svg width={SIZE_PX} height={SIZE_PX}>
      {dotGroups
        .filter(({ turbines }) => turbines.length > 0)
        .map(({ role, turbines, sizePx }) => (
          <Path
            key={role}
            d={createDotsPath(turbines, rangeM)}
            stroke={ROLE_COLORS[role]}
            strokeWidth={sizePx}
            strokeLinecap="round"
          />
        ))}
      <SvgText
        x={RADIUS_PX}
        y={15}
        textAnchor="middle"
        fontFamily="ChakraPetch_700Bold"
        fontSize={11}
        fill={OVERLAY_PALETTE['text-primary']}
      >
        {formatCompassPoint(0)}
      </SvgText>
    </Svg>
  );
});

const ViewCone = memo(function ViewCone({ fovDeg }: { fovDeg: number }): ReactElement {
  const offsetX = RADIUS_PX * Math.sin((fovDeg / 2) * RADIANS_PER_DEGREE);
  const offsetY = RADIUS_PX * Math.cos((fovDeg / 2) * RADIANS_PER_DEGREE);
  return (
    <Svg width={SIZE_PX} height={SIZE_PX} style={StyleSheet.absoluteFill}>
      <Circle
        cx={RADIUS_PX}
        cy={RADIUS_PX}
        r={RADIUS_PX - 0.5}
        fill={PANEL_COLOR}
        stroke={OVERLAY_PALETTE.border}
      />
      <Circle
        cx={RADIUS_PX}
        cy={RADIUS_PX}
        r={RADIUS_PX / 2}
        fill="none"
        stroke={OVERLAY_PALETTE.border}
      />
      <Path
        d={`M${RADIUS_PX} ${RADIUS_PX}l${-offsetX} ${-offsetY}a${RADIUS_PX} ${RADIUS_PX} 0 0 1 ${2 * offsetX} 0Z`}
        fill={OVERLAY_PALETTE.primary}
        fillOpacity={0.28}
      />
      <Circle cx={RADIUS_PX} cy={RADIUS_PX} r={3.5} fill={OVERLAY_PALETTE.primary} />
    </Svg>
  );
});

/** The turbines from above, turned so that the view cone points up. */
export const MiniMap = memo(function MiniMap({
  scene,
  viewport,
  orientation,
}: MiniMapProps): ReactElement {
  const quarterRollDeg = 90 * Math.round(useSampledOrientation(orientation).rollDeg / 90);
  const plotStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: formatAngle(-orientation.get().headingDeg * RADIANS_PER_DEGREE) }],
  }));
  return (
    <View
      aria-hidden
      testID="mini-map"
      style={{ width: SIZE_PX, height: SIZE_PX, transform: [{ rotate: `${-quarterRollDeg}deg` }] }}
    >
      <ViewCone fovDeg={getHorizontalFovDeg(viewport, quarterRollDeg)} />
      <Animated.View style={plotStyle}>
        <TurbinePlot scene={scene} />
      </Animated.View>
    </View>
  );
});

import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { TurbineFigure } from '~/components/turbine/turbine-figure';
import { getTipHeightM, type TurbineDimensions } from '~/lib/projects/project';
import { PALETTES } from '~/theme/palettes';

const WIDTH_PX = 190;
const HEIGHT_PX = 200;
const GROUND_Y_PX = 188;
const TOP_MARGIN_PX = 14;
const BASE = { x: 86, y: GROUND_Y_PX };
const RULER_X_PX = 166;

/** Below this tip height the scale stays fixed, so that a smaller turbine also looks smaller. */
const MIN_SCENE_HEIGHT_M = 200;
const MAX_ROTOR_WIDTH_PX = 160;

// In metres, with the ground at y = 0: a two-storey house of 9 m and a spruce of 25 m.
const HOUSE_WALLS_PATH = 'M-6 0V-5.5H6V0Z';
const HOUSE_ROOF_PATH = 'M-7 -5.5L0 -9L7 -5.5Z';
const SPRUCE_PATH =
  'M0 -25L3.2 -16H1.6L4.8 -9H2.6L6 -2H0.7V0H-0.7V-2H-6L-2.6 -9H-4.8L-1.6 -16H-3.2Z';

/** The picture is a dusk scene in both themes, against which the off-white turbine stands out. */
const COLORS = {
  skyTop: '#0E2229',
  skyBottom: '#235A50',
  ground: '#0A2A20',
  spruce: '#8CCB9B',
  walls: '#F0694F',
  roof: '#F6D9CF',
  ruler: PALETTES.dark.primary,
};

/** Draws a turbine beside a house and a spruce, all at one scale. Null draws only the last two. */
export function ScaleDrawing({
  dimensions,
}: {
  dimensions: TurbineDimensions | null;
}): ReactElement {
  const { t } = useTranslation();
  const skyId = useId();
  const tipHeightM = dimensions ? getTipHeightM(dimensions) : 0;
  const pixelsPerMeter = Math.min(
    (GROUND_Y_PX - TOP_MARGIN_PX) / Math.max(tipHeightM, MIN_SCENE_HEIGHT_M),
    MAX_ROTOR_WIDTH_PX / (dimensions?.rotorDiameterM ?? 1),
  );
  const tipYPx = GROUND_Y_PX - tipHeightM * pixelsPerMeter;
  const getTransform = (xPx: number): string =>
    `translate(${xPx} ${GROUND_Y_PX}) scale(${pixelsPerMeter})`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('editor.drawingLabel')}
      className="justify-end"
      style={{ width: '54%', backgroundColor: COLORS.skyTop }}
    >
      <View style={{ aspectRatio: WIDTH_PX / HEIGHT_PX }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH_PX} ${HEIGHT_PX}`}>
          <Defs>
            <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={COLORS.skyTop} />
              <Stop offset="1" stopColor={COLORS.skyBottom} />
            </LinearGradient>
          </Defs>
          <Rect width={WIDTH_PX} height={HEIGHT_PX} fill={`url(#${skyId})`} />
          <Rect
            y={GROUND_Y_PX}
            width={WIDTH_PX}
            height={HEIGHT_PX - GROUND_Y_PX}
            fill={COLORS.ground}
          />
          <Path d={SPRUCE_PATH} fill={COLORS.spruce} transform={getTransform(46)} />
          <G transform={getTransform(124)}>
            <Path d={HOUSE_WALLS_PATH} fill={COLORS.walls} />
            <Path d={HOUSE_ROOF_PATH} fill={COLORS.roof} />
          </G>
          {dimensions && (
            <>
              <G stroke={COLORS.ruler} fill="none">
                <Path d={`M${BASE.x + 5} ${tipYPx}H${RULER_X_PX - 6}`} strokeDasharray="3 3" />
                <Path d={`M${RULER_X_PX - 4} ${tipYPx}h8m-4 0V${GROUND_Y_PX}m-4 0h8`} />
              </G>
              <TurbineFigure dimensions={dimensions} base={BASE} pixelsPerMeter={pixelsPerMeter} />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
}

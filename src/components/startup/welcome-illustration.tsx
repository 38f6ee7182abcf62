import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { TurbineFigure } from '~/components/turbine/turbine-figure';
import { DEFAULT_DIMENSIONS } from '~/lib/projects/project';
import { usePalette } from '~/theme/theme-provider';

const WIDTH = 400;
const HEIGHT = 360;

const TURBINES = [
  { base: { x: 84, y: 296 }, pixelsPerMeter: 0.3, rotorAngleDeg: 100, opacity: 0.5 },
  { base: { x: 318, y: 314 }, pixelsPerMeter: 0.42, rotorAngleDeg: 50, opacity: 0.6 },
  { base: { x: 146, y: 296 }, pixelsPerMeter: 0.54, rotorAngleDeg: 72, opacity: 0.75 },
  { base: { x: 244, y: 310 }, pixelsPerMeter: 0.74, rotorAngleDeg: 18, opacity: 1 },
];

/** Turbines on a ridge at dusk. It takes the free height, and is cropped from the top when short. */
export function WelcomeIllustration(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="min-h-[216px] flex-1">
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id="dusk" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#0B1C24" />
            <Stop offset="0.85" stopColor="#22655B" />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT - 10} fill="url(#dusk)" />
        <Path d="M0 280C70 262 120 286 200 276S330 258 400 272V350H0Z" fill="#1B4D43" />
        {TURBINES.map((turbine) => (
          <TurbineFigure key={turbine.base.x} dimensions={DEFAULT_DIMENSIONS} {...turbine} />
        ))}
        <Path d="M0 300C60 282 130 280 200 294S330 314 400 288V352H0Z" fill="#14372C" />
        <Path d="M0 340C80 318 160 322 240 336S350 346 400 332V361H0Z" fill={palette.background} />
      </Svg>
    </View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import type { Viewport } from '~/lib/projection/viewport';
import type { HorizonProfile } from '~/lib/terrain/horizon-profile';

import {
  FOREGROUND_SHADE_COLORS,
  PLAIN_COLORS,
  RIDGE_COLORS,
  SKY_COLOR_LOCATIONS,
  SKY_COLORS,
} from './landscape-colors';

/** In screen heights at any zoom, so that magnified turbines do not end up against pale haze. */
const SKY_HEIGHT_RATIO = 0.54;

/** Returns the elevation angle at which the sky meets the ground behind all ridges. */
export function getBackdropElevationDeg(horizonProfile: HorizonProfile | null): number {
  return horizonProfile ? Math.min(...horizonProfile.elevationsDeg) : 0;
}

export function getSkyHeightPx(viewport: Viewport): number {
  return viewport.height * SKY_HEIGHT_RATIO;
}

/** Plain views of this height reach the screen's bottom at any pitch, and need no bitmap. */
export function getGroundHeightPx(focalLengthPx: number): number {
  return 2.5 * focalLengthPx;
}

interface BackdropProps {
  viewport: Viewport;
  hasTerrain: boolean;
}

/** The sky over level ground. Their boundary is `getSkyHeightPx` below the top. */
export function Backdrop({ viewport, hasTerrain }: BackdropProps): ReactElement {
  const groundStyle = { height: getGroundHeightPx(viewport.focalLengthPx) };
  return (
    <>
      <LinearGradient
        colors={SKY_COLORS}
        locations={SKY_COLOR_LOCATIONS}
        style={{ height: getSkyHeightPx(viewport), marginBottom: -1 }}
      />
      {hasTerrain ? (
        <View style={[groundStyle, { backgroundColor: RIDGE_COLORS[0], marginTop: 2 }]} />
      ) : (
        <View style={[groundStyle, { backgroundColor: PLAIN_COLORS[1] }]}>
          {/* iOS draws a gradient into a bitmap of its size, so it must not grow with the zoom. */}
          <LinearGradient colors={PLAIN_COLORS} style={{ height: viewport.height / 4 }} />
        </View>
      )}
    </>
  );
}

/** Paints `ridgePaths`, which are from near to far, with the nearest on top. */
export function Ridges({ ridgePaths }: { ridgePaths: readonly string[] }): ReactElement {
  const paths = ridgePaths.map((path, layerIndex) => (
    <Path key={layerIndex} d={path} fill={RIDGE_COLORS[layerIndex]} />
  ));
  return <>{paths.reverse()}</>;
}

export function ForegroundShade(): ReactElement {
  return (
    <LinearGradient
      colors={FOREGROUND_SHADE_COLORS}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: '32%' }}
    />
  );
}

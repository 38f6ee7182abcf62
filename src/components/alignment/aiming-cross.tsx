import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

// A ring with four hairs that leave the centre open, so that a hub of a few pixels stays visible.
const CROSS_PATH = 'M0-22A22 22 0 0 1 0 22A22 22 0 0 1 0-22M0-32V-7M0 7V32M-32 0H-7M7 0H32';

/** Marks the camera's axis. The dark edge keeps it visible against the sun. */
export function AimingCross(): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Svg width={72} height={72} viewBox="-36 -36 72 72" fill="none" strokeLinecap="round">
        <Path d={CROSS_PATH} stroke="#09110E" strokeOpacity={0.55} strokeWidth={4} />
        <Path d={CROSS_PATH} stroke="#FFFFFF" strokeWidth={2} />
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { type ShapePaths, TURBINE_COLORS } from '~/lib/turbine-drawing/shape-paths';

interface ShapeFigureProps {
  paths: ShapePaths;
  colors?: typeof TURBINE_COLORS;
  opacity?: number;
}

/**
 * One part of a turbine, inside an `Svg`. The dark hairline sets it off from an overcast sky, and
 * the light one keeps a part that is narrower than a pixel visible against a blue sky.
 */
export function ShapeFigure({
  paths,
  colors = TURBINE_COLORS,
  opacity = 1,
}: ShapeFigureProps): ReactElement {
  return (
    <>
      <Path
        d={paths.body}
        fill="none"
        stroke={colors.outline}
        strokeOpacity={0.62 * opacity}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      <Path
        d={paths.body}
        fill={colors.body}
        fillOpacity={opacity}
        stroke={colors.body}
        strokeOpacity={opacity}
        strokeWidth={0.35}
        strokeLinejoin="round"
      />
      {paths.shade !== '' && <Path d={paths.shade} fill={colors.shade} fillOpacity={opacity} />}
    </>
  );
}

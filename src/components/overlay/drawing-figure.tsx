import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ShapeFigure } from '~/components/turbine/shape-figure';
import type { Drawing } from '~/lib/overlay/drawing';
import { TURBINE_COLORS } from '~/lib/turbine-drawing/shape-paths';

import { getTurbineColors, ROLE_COLORS } from './overlay-colors';

/** The faint outline of what terrain hides, inside an `Svg`. */
export function OccludedOutline({ path }: { path: string }): ReactElement | null {
  if (path === '') return null;
  return (
    <Path
      testID="occluded-outline"
      d={path}
      fill="none"
      stroke="#FFFFFF"
      strokeOpacity={0.34}
      strokeWidth={0.7}
      strokeLinejoin="round"
    />
  );
}

/** The paths of `drawing`, inside an `Svg`. */
export function DrawingFigure({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <>
      <OccludedOutline path={drawing.outlinePath} />
      {drawing.markerPath !== '' && (
        <Path
          testID="built-markers"
          d={drawing.markerPath}
          fill={ROLE_COLORS.built}
          stroke={TURBINE_COLORS.outline}
          strokeWidth={0.6}
        />
      )}
      {drawing.groups.map(({ turbineIds, role, opacity, parts }) => (
        <G
          key={turbineIds[0]}
          testID={turbineIds.length === 1 ? `drawn-turbine-${turbineIds[0]}` : 'drawn-turbines'}
        >
          {parts.map((paths, index) => (
            <ShapeFigure
              key={index}
              paths={paths}
              colors={getTurbineColors(role)}
              opacity={opacity}
            />
          ))}
        </G>
      ))}
    </>
  );
}

import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { ScreenPoint } from '~/lib/projection/camera';
import type { TurbineDimensions } from '~/lib/projects/project';
import { createElevationPaths } from '~/lib/turbine-drawing/shape-paths';
import { createTurbineShapes } from '~/lib/turbine-drawing/turbine-shapes';

import { ShapeFigure } from './shape-figure';

interface TurbineFigureProps {
  dimensions: TurbineDimensions;
  /** The foot of the tower. */
  base: ScreenPoint;
  pixelsPerMeter: number;
  /** Clockwise; at 0 one blade points straight up and reaches the tip height. */
  rotorAngleDeg?: number;
  opacity?: number;
}

/** A turbine's front elevation, as a group inside an `Svg`. */
export function TurbineFigure({
  dimensions,
  base,
  pixelsPerMeter,
  rotorAngleDeg = 0,
  opacity,
}: TurbineFigureProps): ReactElement {
  return (
    <G opacity={opacity}>
      {createTurbineShapes(dimensions, rotorAngleDeg).map((shape, index) => (
        <ShapeFigure key={index} paths={createElevationPaths(shape, base, pixelsPerMeter)} />
      ))}
    </G>
  );
}

import type { ScreenPoint } from '~/lib/projection/camera';

import type { Shape, ShapePoint } from './turbine-shapes';

/** The SVG path data of a `Shape`. */
export interface ShapePaths {
  body: string;
  shade: string;
}

export const TURBINE_COLORS = { body: '#F8FAF9', shade: '#C6D0D3', outline: '#22333B' };

export function formatPolygon(points: readonly ScreenPoint[]): string {
  if (points.length === 0) return '';
  const coordinates = points.map(
    ({ x, y }) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`,
  );
  return `M${coordinates.join('L')}Z`;
}

/** Returns the front elevation of `shape`, with the foot of the tower at `base`. */
export function createElevationPaths(
  shape: Shape,
  base: ScreenPoint,
  pixelsPerMeter: number,
): ShapePaths {
  const toScreenPoint = ({ rightM, heightM }: ShapePoint): ScreenPoint => ({
    x: base.x + rightM * pixelsPerMeter,
    y: base.y - heightM * pixelsPerMeter,
  });
  const formatPolygons = (polygons: ShapePoint[][]): string =>
    polygons.map((polygon) => formatPolygon(polygon.map(toScreenPoint))).join('');
  return { body: formatPolygons(shape.body), shade: formatPolygons(shape.shade) };
}

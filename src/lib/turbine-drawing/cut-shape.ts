import { clipPolygon } from '~/lib/projection/clip-polygon';

import type { Shape, ShapePoint } from './turbine-shapes';

function interpolatePoints(from: ShapePoint, to: ShapePoint, share: number): ShapePoint {
  return {
    rightM: from.rightM + (to.rightM - from.rightM) * share,
    heightM: from.heightM + (to.heightM - from.heightM) * share,
  };
}

/** Returns the part of `shape` on one `side` of the level line `cutHeightM` above the ground. */
export function cutShape(shape: Shape, cutHeightM: number, side: 'above' | 'below'): Shape {
  if (cutHeightM <= 0) return side === 'above' ? shape : { body: [], shade: [] };
  const sign = side === 'above' ? 1 : -1;
  const cutPolygons = (polygons: ShapePoint[][]): ShapePoint[][] =>
    polygons.map((polygon) =>
      clipPolygon(polygon, ({ heightM }) => sign * (heightM - cutHeightM), interpolatePoints),
    );
  return { body: cutPolygons(shape.body), shade: cutPolygons(shape.shade) };
}

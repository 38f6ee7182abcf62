import { type CameraMatrix, projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import { clipToFrustum, getFrustumNormals } from '~/lib/projection/clip-polygon';
import { getPlacedDirection } from '~/lib/projection/placement';
import type { Viewport } from '~/lib/projection/viewport';
import { MAX_VIEW_DISTANCE_M, type SceneTurbine, type TurbineRole } from '~/lib/scene/scene';
import { cutShape } from '~/lib/turbine-drawing/cut-shape';
import { formatPolygon, type ShapePaths } from '~/lib/turbine-drawing/shape-paths';
import {
  createSilhouetteShape,
  createTowerShape,
  createTurbineShapes,
  getRotorPhaseDeg,
  getTowerBaseWidthM,
  type Shape,
  type ShapePoint,
} from '~/lib/turbine-drawing/turbine-shapes';

export interface DrawingItem {
  sceneTurbine: SceneTurbine;
  /** True when the rotor turns in a view of its own. */
  isTowerOnly?: boolean;
}

/** One turbine part by part, tower first, or several distant turbines merged into one part. */
export interface DrawnGroup {
  turbineIds: string[];
  role: TurbineRole;
  opacity: number;
  parts: ShapePaths[];
}

export interface PixelBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** SVG path data in the viewport's coordinates. */
export interface Drawing {
  /** Farthest first. */
  groups: DrawnGroup[];
  /** The parts that terrain hides. */
  outlinePath: string;
  /** An arrowhead above each built turbine. */
  markerPath: string;
  /** Contains every path. It is inverted when nothing is drawn. */
  bounds: PixelBounds;
}

const MIN_DETAILED_TOWER_WIDTH_PX = 1.5;
const MARKER_SIZE_PX = 6;
const MARKER_GAP_PX = 3;

/** Paths end this far outside the viewport, so that the stroke along the clipped edge is unseen. */
export const CLIP_MARGIN_PX = 6;

/** Haze lowers the opacity to 0.7 at the view range, in steps that let neighbours share a path. */
export function getHazeOpacity(distanceM: number): number {
  return 1 - 0.1 * Math.round(3 * Math.min(1, distanceM / MAX_VIEW_DISTANCE_M));
}

function createShapes({ sceneTurbine, isTowerOnly }: DrawingItem, isDetailed: boolean): Shape[] {
  const { turbine } = sceneTurbine;
  if (isTowerOnly) return [createTowerShape(turbine)];
  const rotorAngleDeg = getRotorPhaseDeg(turbine.id);
  return isDetailed
    ? createTurbineShapes(turbine, rotorAngleDeg)
    : [createSilhouetteShape(turbine, rotorAngleDeg)];
}

/** Projects every vertex of `items`, which are sorted farthest first, through one camera. */
export function drawTurbines(
  items: readonly DrawingItem[],
  camera: CameraMatrix,
  viewport: Viewport,
  showsOutlines: boolean,
): Drawing {
  const frustumNormals = getFrustumNormals(camera, viewport, CLIP_MARGIN_PX);
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const drawing: Drawing = { groups: [], outlinePath: '', markerPath: '', bounds };

  function isWithinMargin(point: ScreenPoint | null): point is ScreenPoint {
    return (
      point !== null &&
      Math.abs(point.x - viewport.width / 2) <= viewport.width / 2 + CLIP_MARGIN_PX &&
      Math.abs(point.y - viewport.height / 2) <= viewport.height / 2 + CLIP_MARGIN_PX
    );
  }

  function tracePolygon(points: ScreenPoint[]): string {
    for (const { x, y } of points) {
      if (x < bounds.left) bounds.left = x;
      if (x > bounds.right) bounds.right = x;
      if (y < bounds.top) bounds.top = y;
      if (y > bounds.bottom) bounds.bottom = y;
    }
    return formatPolygon(points);
  }

  function drawPolygon(sceneTurbine: SceneTurbine, polygon: ShapePoint[]): string {
    const directions = polygon.map(({ heightM, rightM }) =>
      getPlacedDirection(sceneTurbine, heightM, rightM),
    );
    const points = directions.map((direction) => projectDirection(direction, camera, viewport));
    if (points.every(isWithinMargin)) return tracePolygon(points);
    const clipped = clipToFrustum(directions, frustumNormals);
    return tracePolygon(
      clipped.flatMap((direction) => projectDirection(direction, camera, viewport) ?? []),
    );
  }

  /** The marker points down at the tip, so that it leaves the real turbine uncovered. */
  function drawMarker({ tipDirection, visibility }: SceneTurbine): void {
    const tip = projectDirection(tipDirection, camera, viewport);
    const isOccluded = visibility === 'occluded';
    if (!isWithinMargin(tip) || (isOccluded && !showsOutlines)) return;
    const sizePx = isOccluded ? MARKER_SIZE_PX / 2 : MARKER_SIZE_PX;
    const apexY = tip.y - MARKER_GAP_PX;
    drawing[isOccluded ? 'outlinePath' : 'markerPath'] += tracePolygon([
      { x: tip.x, y: apexY },
      { x: tip.x - sizePx / 2, y: apexY - sizePx },
      { x: tip.x + sizePx / 2, y: apexY - sizePx },
    ]);
  }

  function drawTurbine(item: DrawingItem): void {
    const { sceneTurbine } = item;
    const { turbine, distanceM, occludedHeightM, role } = sceneTurbine;
    const drawPolygons = (polygons: ShapePoint[][]): string =>
      polygons.map((polygon) => drawPolygon(sceneTurbine, polygon)).join('');
    const isDetailed =
      getTowerBaseWidthM(turbine) * viewport.focalLengthPx >=
      MIN_DETAILED_TOWER_WIDTH_PX * distanceM;

    const parts = createShapes(item, isDetailed).map((shape) => {
      if (showsOutlines)
        drawing.outlinePath += drawPolygons(cutShape(shape, occludedHeightM, 'below').body);
      const { body, shade } = cutShape(shape, occludedHeightM, 'above');
      return { body: drawPolygons(body), shade: drawPolygons(shade) };
    });
    if (parts.some(({ body }) => body !== '')) {
      appendGroup(drawing.groups, {
        turbineIds: [turbine.id],
        role,
        opacity: getHazeOpacity(distanceM),
        parts,
      });
    }
  }

  for (const item of items) {
    if (item.sceneTurbine.role === 'built') drawMarker(item.sceneTurbine);
    else drawTurbine(item);
  }
  return drawing;
}

function getSilhouette({ parts }: DrawnGroup): ShapePaths | undefined {
  return parts.length === 1 && parts[0]?.shade === '' ? parts[0] : undefined;
}

/** Merges consecutive silhouettes of one colour, which keeps a crowd to a few SVG elements. */
function appendGroup(groups: DrawnGroup[], group: DrawnGroup): void {
  const lastGroup = groups[groups.length - 1];
  const lastSilhouette = lastGroup && getSilhouette(lastGroup);
  const silhouette = getSilhouette(group);
  if (
    lastSilhouette &&
    silhouette &&
    lastGroup.role === group.role &&
    lastGroup.opacity === group.opacity
  ) {
    lastSilhouette.body += silhouette.body;
    lastGroup.turbineIds.push(...group.turbineIds);
  } else {
    groups.push(group);
  }
}

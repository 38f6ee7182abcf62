import { normalizeDegrees, RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import { getPlacedDirection } from '~/lib/projection/placement';
import {
  BEARING_STEP_DEG,
  getProfileElevationDeg,
  RIDGE_DISTANCES_M,
} from '~/lib/terrain/horizon-profile';
import { formatPolygon, TURBINE_COLORS } from '~/lib/turbine-drawing/shape-paths';
import { createTurbineShapes } from '~/lib/turbine-drawing/turbine-shapes';

import { type BuiltTurbine, EYE_HEIGHT_M, type Landscape } from './landscape';
import {
  createElevationGradient,
  getPseudoRandom,
  OFF_SCREEN_PX,
  type Painter,
  projectAngles,
} from './painter';

const HALF_SPAN_DEG = 80;
/** The ridge layer that ends the meadow. The next one is forest, and the rest are hills. */
const MEADOW_LAYER_INDEX = 4;
const RIDGE_COLORS = [
  '#27452F',
  '#42624F',
  '#516F5F',
  '#607F73',
  '#6F8C86',
  '#819B9B',
  '#93AAAE',
  '#A6BABF',
  '#B7C8CD',
];
const TREE_HEIGHT_M = 13;

/** Fills everything below the line that `getElevationDeg` gives for each bearing. */
function fillBelow(painter: Painter, getElevationDeg: (bearingDeg: number) => number): void {
  const { context, headingDeg } = painter;
  const firstBearingDeg = Math.round(headingDeg - HALF_SPAN_DEG);
  context.beginPath();
  for (let offsetDeg = 0; offsetDeg <= 2 * HALF_SPAN_DEG; offsetDeg += BEARING_STEP_DEG) {
    const bearingDeg = normalizeDegrees(firstBearingDeg + offsetDeg);
    const point = projectAngles(painter, bearingDeg, getElevationDeg(bearingDeg));
    if (point) context.lineTo(point.x, point.y);
  }
  context.lineTo(OFF_SCREEN_PX, OFF_SCREEN_PX);
  context.lineTo(-OFF_SCREEN_PX, OFF_SCREEN_PX);
  context.fill();
}

/** Alternates between a treetop and a gap at each bearing step. */
function getTreeHeightDeg(bearingDeg: number, distanceM: number): number {
  const stepIndex = Math.round(bearingDeg / BEARING_STEP_DEG);
  const heightShare =
    stepIndex % 2 === 0 ? 0.7 + 0.5 * getPseudoRandom(stepIndex + distanceM) : 0.2;
  return (TREE_HEIGHT_M * heightShare) / distanceM / RADIANS_PER_DEGREE;
}

function paintTurbine({ context, camera, viewport }: Painter, turbine: BuiltTurbine): void {
  const createPath = (polygon: { rightM: number; heightM: number }[]): Path2D => {
    const points = polygon.map(({ rightM, heightM }) =>
      projectDirection(
        getPlacedDirection(turbine, Math.max(heightM, turbine.occludedHeightM), rightM),
        camera,
        viewport,
      ),
    );
    return new Path2D(points.includes(null) ? '' : formatPolygon(points as ScreenPoint[]));
  };
  for (const { body, shade } of createTurbineShapes(turbine, turbine.distanceM % 120)) {
    // Without an edge, a distant turbine vanishes against the pale sky and cannot be aimed at.
    context.strokeStyle = `${TURBINE_COLORS.outline}99`;
    context.lineWidth = 0.8;
    body.forEach((polygon) => context.stroke(createPath(polygon)));
    context.fillStyle = TURBINE_COLORS.body;
    body.forEach((polygon) => context.fill(createPath(polygon)));
    context.fillStyle = TURBINE_COLORS.shade;
    shade.forEach((polygon) => context.fill(createPath(polygon)));
  }
}

/** Paints from far to near: hills, forest and a meadow, with each built turbine at its depth. */
export function paintGround(painter: Painter, { horizonProfile, builtTurbines }: Landscape): void {
  const { context } = painter;

  for (
    let layerIndex = RIDGE_DISTANCES_M.length - 1;
    layerIndex >= MEADOW_LAYER_INDEX;
    layerIndex--
  ) {
    const farDistanceM = RIDGE_DISTANCES_M[layerIndex]!;
    const nearDistanceM =
      layerIndex === MEADOW_LAYER_INDEX ? 0 : RIDGE_DISTANCES_M[layerIndex - 1]!;
    const getGroundDeg = (index: number, bearingDeg: number): number =>
      horizonProfile
        ? getProfileElevationDeg(horizonProfile.ridgeLayers[index]!, bearingDeg)
        : -EYE_HEIGHT_M / RIDGE_DISTANCES_M[index]! / RADIANS_PER_DEGREE;

    const isForest = layerIndex === MEADOW_LAYER_INDEX + 1;
    context.fillStyle =
      RIDGE_COLORS[layerIndex - MEADOW_LAYER_INDEX - 1] ??
      createElevationGradient(painter, [
        [0, '#8DA055'],
        [-14, '#688038'],
        [-32, '#3D5A27'],
      ]);
    fillBelow(
      painter,
      (bearingDeg) =>
        getGroundDeg(layerIndex, bearingDeg) +
        (isForest ? getTreeHeightDeg(bearingDeg, farDistanceM) : 0),
    );

    for (const turbine of builtTurbines) {
      if (turbine.distanceM >= nearDistanceM && turbine.distanceM < farDistanceM)
        paintTurbine(painter, turbine);
    }
  }
}

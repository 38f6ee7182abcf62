import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import { createDirection, type Direction } from '~/lib/projection/direction';
import { getPlacedElevationDeg } from '~/lib/projection/placement';
import { getDiagonalFovDeg, type Viewport } from '~/lib/projection/viewport';
import type { SceneTurbine } from '~/lib/scene/scene';

export interface PlacedLabel {
  sceneTurbine: SceneTurbine;
  widthPx: number;
  heightPx: number;
  /** The label's centre, straight above the turbine. */
  direction: Direction;
  elevationRad: number;
  /** From the label's lower edge down to the tip. */
  stemLengthPx: number;
}

export interface LabelOptions {
  viewport: Viewport;
  /** The height of the controls along the top of the viewport. */
  topInsetPx: number;
  heightPx: number;
  getWidthPx: (sceneTurbine: SceneTurbine) => number;
  showsOutlines: boolean;
  /** This turbine gets its label, at the cost of those in its way. */
  selectedTurbineId?: string | null;
}

/** Each label on the screen is one animated view. */
export const MAX_LABELS_IN_VIEW = 16;

const GAP_PX = 5;
const MIN_STEM_LENGTH_PX = 10;
const MAX_STEM_LENGTH_PX = { viewed: 150, nearby: 50, built: 0 };

/** Labels keep clear of the rotors of this many nearest turbines. */
const MAX_OBSTACLE_COUNT = 60;

/** How far a turbine near the edge of a pitched view leans, in pixels across for each pixel up. */
const MAX_LEAN = 0.35;

/** How far a line of equal elevation slopes at the edge of the view, over that elevation's tangent. */
const MAX_SLOPE_RATIO = 0.6;

function getTipElevationRad(sceneTurbine: SceneTurbine): number {
  return getPlacedElevationDeg(sceneTurbine, sceneTurbine.tipHeightM) * RADIANS_PER_DEGREE;
}

function getBearingGapRad(first: SceneTurbine, second: SceneTurbine): number {
  return Math.abs(wrapDegrees(first.bearingDeg - second.bearingDeg)) * RADIANS_PER_DEGREE;
}

/**
 * Returns the elevation that separates two labels in every orientation, or 0 when their bearings
 * do. Projection only magnifies angles, so the margins need cover just lean and slope.
 */
function getRequiredRiseRad(
  first: PlacedLabel,
  second: PlacedLabel,
  focalLengthPx: number,
): number {
  const elevationRad = Math.min(
    1.5,
    Math.max(Math.abs(first.elevationRad), Math.abs(second.elevationRad)),
  );
  const gapPx =
    getBearingGapRad(first.sceneTurbine, second.sceneTurbine) *
    Math.cos(elevationRad) *
    focalLengthPx;
  const meanWidthPx = (first.widthPx + second.widthPx) / 2;
  const slope = MAX_SLOPE_RATIO * Math.tan(elevationRad);
  const risePx = Math.min(
    first.heightPx * (1 + slope * slope) + GAP_PX + slope * gapPx,
    meanWidthPx * 1.2,
  );
  return gapPx < meanWidthPx + GAP_PX + MAX_LEAN * risePx ? risePx / focalLengthPx : 0;
}

function isColliding(first: PlacedLabel, second: PlacedLabel, focalLengthPx: number): boolean {
  return (
    Math.abs(first.elevationRad - second.elevationRad) <
    getRequiredRiseRad(first, second, focalLengthPx)
  );
}

function createLabel(
  sceneTurbine: SceneTurbine,
  widthPx: number,
  stemLengthPx: number,
  { viewport, heightPx }: LabelOptions,
): PlacedLabel {
  const elevationRad =
    getTipElevationRad(sceneTurbine) + (stemLengthPx + heightPx / 2) / viewport.focalLengthPx;
  const direction = createDirection(sceneTurbine.bearingDeg, elevationRad / RADIANS_PER_DEGREE);
  return { sceneTurbine, widthPx, heightPx, direction, elevationRad, stemLengthPx };
}

/** Returns the shortest stem that lifts the label clear of taller rotors, where a stem can. */
function getClearStemLengthPx(
  sceneTurbine: SceneTurbine,
  widthPx: number,
  obstacles: readonly SceneTurbine[],
  focalLengthPx: number,
): number {
  const tipElevationRad = getTipElevationRad(sceneTurbine);
  let stemLengthPx = MIN_STEM_LENGTH_PX;
  for (const obstacle of obstacles) {
    const reachRad =
      widthPx / 2 / focalLengthPx + obstacle.turbine.rotorDiameterM / 4 / obstacle.distanceM;
    if (getBearingGapRad(sceneTurbine, obstacle) > reachRad) continue;
    const clearLengthPx = (getTipElevationRad(obstacle) - tipElevationRad) * focalLengthPx + GAP_PX;
    if (clearLengthPx <= MAX_STEM_LENGTH_PX.viewed)
      stemLengthPx = Math.max(stemLengthPx, clearLengthPx);
  }
  return stemLengthPx;
}

/**
 * Returns the longest stem that keeps the label below the top inset of a level view. A turbine that
 * leaves no room there is seen by tilting the camera up, so the inset does not limit its stem.
 */
function getMaxStemLengthPx(
  sceneTurbine: SceneTurbine,
  { viewport, topInsetPx, heightPx }: LabelOptions,
): number {
  // A direction is highest on the screen at its sides.
  const insetRad = Math.atan2(
    viewport.height / 2 - topInsetPx - GAP_PX,
    Math.hypot(viewport.focalLengthPx, viewport.width / 2),
  );
  const roomPx = (insetRad - getTipElevationRad(sceneTurbine)) * viewport.focalLengthPx - heightPx;
  return Math.min(
    MAX_STEM_LENGTH_PX[sceneTurbine.role],
    roomPx < MIN_STEM_LENGTH_PX ? Infinity : roomPx,
  );
}

/**
 * Gives labels to `turbines`, sorted nearest first, until there is no room: first the open
 * project's visible ones, then its hidden ones, then those of other projects.
 */
function placeLabels(turbines: readonly SceneTurbine[], options: LabelOptions): PlacedLabel[] {
  const { viewport, getWidthPx, showsOutlines } = options;
  const { focalLengthPx } = viewport;
  const fovRad = getDiagonalFovDeg(viewport) * RADIANS_PER_DEGREE;
  const visibleTurbines = turbines.filter(
    ({ role, visibility }) => role !== 'built' && visibility !== 'occluded',
  );
  const occludedTurbines = turbines.filter(
    ({ role, visibility, occludedHeightM }) =>
      role === 'viewed' && visibility === 'occluded' && (showsOutlines || occludedHeightM === 0),
  );
  const obstacles = visibleTurbines.slice(0, MAX_OBSTACLE_COUNT);
  const candidates = [
    ...visibleTurbines.filter(({ role }) => role === 'viewed'),
    ...occludedTurbines,
    ...visibleTurbines.filter(({ role }) => role === 'nearby'),
  ];
  const labels: PlacedLabel[] = [];

  for (const sceneTurbine of candidates) {
    const nearbyLabels = labels.filter(
      (label) => getBearingGapRad(label.sceneTurbine, sceneTurbine) < fovRad,
    );
    // One label in each view is reserved for a selected turbine.
    if (nearbyLabels.length >= MAX_LABELS_IN_VIEW - 1) continue;
    const widthPx = getWidthPx(sceneTurbine);
    let stemLengthPx = getClearStemLengthPx(sceneTurbine, widthPx, obstacles, focalLengthPx);
    const maxStemLengthPx = getMaxStemLengthPx(sceneTurbine, options);
    while (stemLengthPx <= maxStemLengthPx) {
      const label = createLabel(sceneTurbine, widthPx, stemLengthPx, options);
      const blocker = nearbyLabels.find((other) => isColliding(label, other, focalLengthPx));
      if (!blocker) {
        labels.push(label);
        break;
      }
      const clearElevationRad =
        blocker.elevationRad + getRequiredRiseRad(label, blocker, focalLengthPx);
      stemLengthPx += (clearElevationRad - label.elevationRad) * focalLengthPx + 1;
    }
  }
  return labels;
}

/**
 * Returns the labels highest first, the order in which no stem is painted over a label. Their
 * positions are directions that do not depend on the camera, so none appears or moves in a pan.
 */
export function layOutLabels(
  turbines: readonly SceneTurbine[],
  options: LabelOptions,
): PlacedLabel[] {
  let labels = placeLabels(turbines, options);
  const selected = turbines.find(({ turbine }) => turbine.id === options.selectedTurbineId);
  if (selected && !labels.some(({ sceneTurbine }) => sceneTurbine === selected)) {
    const selectedLabel = createLabel(
      selected,
      options.getWidthPx(selected),
      MIN_STEM_LENGTH_PX,
      options,
    );
    labels = labels.filter(
      (label) => !isColliding(label, selectedLabel, options.viewport.focalLengthPx),
    );
    labels.push(selectedLabel);
  }
  return labels.sort((first, second) => second.elevationRad - first.elevationRad);
}

import { wrapDegrees } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createCameraMatrix } from '~/lib/projection/camera';
import { clipToFrustum, getFrustumNormals } from '~/lib/projection/clip-polygon';
import { type Direction, getDotProduct } from '~/lib/projection/direction';
import { getPlacedElevationDeg } from '~/lib/projection/placement';
import { getHorizontalFovDeg, type Viewport } from '~/lib/projection/viewport';
import type { SceneTurbine } from '~/lib/scene/scene';

/** As the user sees it, whichever way the phone is rolled. */
export const EDGE_SIDES = ['left', 'right', 'up', 'down'] as const;
export type EdgeSide = (typeof EDGE_SIDES)[number];

export interface ViewSummary {
  /** In the order given. */
  onScreenTurbines: SceneTurbine[];
  offScreenCounts: Record<EdgeSide, number>;
}

/** A turbine is on the screen while any part of the line from its base to its tip is. */
function isOnScreen(
  { baseDirection, tipDirection }: SceneTurbine,
  frustumNormals: Direction[],
): boolean {
  let crossesEdge = false;
  for (const normal of frustumNormals) {
    if (getDotProduct(tipDirection, normal) > 0) {
      crossesEdge ||= getDotProduct(baseDirection, normal) <= 0;
    } else if (getDotProduct(baseDirection, normal) > 0) {
      crossesEdge = true;
    } else {
      return false;
    }
  }
  return !crossesEdge || clipToFrustum([baseDirection, tipDirection], frustumNormals).length > 0;
}

export function summarizeView(
  turbines: readonly SceneTurbine[],
  orientation: CameraOrientation,
  viewport: Viewport,
): ViewSummary {
  const frustumNormals = getFrustumNormals(createCameraMatrix(orientation), viewport);
  const halfFovDeg = getHorizontalFovDeg(viewport, orientation.rollDeg) / 2;
  const summary: ViewSummary = {
    onScreenTurbines: [],
    offScreenCounts: { left: 0, right: 0, up: 0, down: 0 },
  };
  for (const sceneTurbine of turbines) {
    if (isOnScreen(sceneTurbine, frustumNormals)) {
      summary.onScreenTurbines.push(sceneTurbine);
      continue;
    }
    const relativeDeg = wrapDegrees(sceneTurbine.bearingDeg - orientation.headingDeg);
    // Pitch narrows the range of bearings at the horizon, so the bound has a margin.
    if (Math.abs(relativeDeg) > 0.8 * halfFovDeg)
      summary.offScreenCounts[relativeDeg < 0 ? 'left' : 'right'] += 1;
    else
      summary.offScreenCounts[
        getPlacedElevationDeg(sceneTurbine, 0) > orientation.pitchDeg ? 'up' : 'down'
      ] += 1;
  }
  return summary;
}

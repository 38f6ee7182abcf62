import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createCameraMatrix, projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import { createDirection } from '~/lib/projection/direction';
import { getHorizontalFovDeg, type Viewport } from '~/lib/projection/viewport';

import { BEARING_STEP_DEG, getProfileElevationDeg, type HorizonProfile } from './horizon-profile';

/** Returns the SVG path that fills from `points`, in order from left to right, down to `bottomY`. */
export function createRidgePath(points: readonly ScreenPoint[], bottomY: number): string {
  if (points.length === 0) return '';
  const line = points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L');
  return `M${line}V${bottomY}H${points[0]!.x.toFixed(1)}Z`;
}

/** Projects every ridge layer for a camera without roll. The paths are from near to far. */
export function projectRidgePaths(
  profile: HorizonProfile,
  { headingDeg, pitchDeg }: CameraOrientation,
  viewport: Viewport,
): string[] {
  const camera = createCameraMatrix({ headingDeg, pitchDeg, rollDeg: 0 });
  const radiusDeg = Math.min(85, getHorizontalFovDeg(viewport) * 0.6 + 1);
  const firstIndex = Math.floor((headingDeg - radiusDeg) / BEARING_STEP_DEG);
  const bearingsDeg = Array.from(
    { length: Math.ceil((2 * radiusDeg) / BEARING_STEP_DEG) + 2 },
    (_, index) => (firstIndex + index) * BEARING_STEP_DEG,
  );
  return profile.ridgeLayers.map((layer) => {
    const points = bearingsDeg
      .map((bearingDeg) => createDirection(bearingDeg, getProfileElevationDeg(layer, bearingDeg)))
      .map((direction) => projectDirection(direction, camera, viewport))
      .filter((point) => point !== null);
    return createRidgePath(points, Math.max(viewport.height, ...points.map(({ y }) => y)) + 1);
  });
}

/** Returns the screen y of `elevationDeg` on the centre column. */
export function getElevationYPx(
  elevationDeg: number,
  pitchDeg: number,
  viewport: Viewport,
): number {
  'worklet';
  const offsetRad = (elevationDeg - pitchDeg) * RADIANS_PER_DEGREE;
  return viewport.height / 2 - viewport.focalLengthPx * Math.tan(offsetRad);
}

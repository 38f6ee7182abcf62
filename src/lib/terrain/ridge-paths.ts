import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createCameraMatrix, projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import { createDirection } from '~/lib/projection/direction';
import { getHorizontalFovDeg, type Viewport } from '~/lib/projection/viewport';

import { BEARING_STEP_DEG, getProfileElevationDeg, type HorizonProfile } from './horizon-profile';

/** Each band reaches this far under the nearer one, so that no gap shows between them. */
const BAND_OVERLAP_PX = 1.5;

function formatPoints(points: readonly ScreenPoint[], offsetYPx: number): string[] {
  return points.map(({ x, y }) => `${x.toFixed(1)} ${(y + offsetYPx).toFixed(1)}`);
}

/**
 * Returns one SVG path for each of `ridgeLines`, which are from near to far: the band from that
 * line down to the nearer one, or to `bottomY`. Bands fill far fewer pixels than whole silhouettes.
 */
export function createRidgePaths(ridgeLines: readonly ScreenPoint[][], bottomY: number): string[] {
  return ridgeLines.map((line, layerIndex) => {
    if (line.length === 0) return '';
    const lowerLine = ridgeLines[layerIndex - 1] ?? [
      { x: line[0]!.x, y: bottomY },
      { x: line[line.length - 1]!.x, y: bottomY },
    ];
    const outline = [
      ...formatPoints(line, 0),
      ...formatPoints(lowerLine, BAND_OVERLAP_PX).reverse(),
    ];
    return `M${outline.join('L')}Z`;
  });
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
  const ridgeLines = profile.ridgeLayers.map((layer) =>
    bearingsDeg
      .map((bearingDeg) => createDirection(bearingDeg, getProfileElevationDeg(layer, bearingDeg)))
      .map((direction) => projectDirection(direction, camera, viewport))
      .filter((point) => point !== null),
  );
  return createRidgePaths(
    ridgeLines,
    Math.max(viewport.height, ...ridgeLines[0]!.map(({ y }) => y)),
  );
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

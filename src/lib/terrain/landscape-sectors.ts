import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { createDirection } from '~/lib/projection/direction';
import { getHorizontalFovDeg, type Viewport } from '~/lib/projection/viewport';

import { BEARING_STEP_DEG, getProfileElevationDeg, type HorizonProfile } from './horizon-profile';
import { createRidgePaths } from './ridge-paths';

/** Narrow enough for a move and a stretch to stand in for the perspective, to within 2 px. */
const SECTOR_WIDTH_DEG = 3;
export const SECTOR_COUNT = 360 / SECTOR_WIDTH_DEG;

/** Each sector reaches this far under the next one, so that no sky shows between them. */
export const SECTOR_OVERLAP_PX = 1.5;

/** The vertical stretch is measured between the skyline and this far below it. */
const STRETCH_BASELINE_DEG = 2;

/** Where a sector's drawing lies. Its x is proportional to bearing, and its y to the tangent. */
export interface SectorFrame {
  startBearingDeg: number;
  /** The skyline at the left and right edges. */
  startElevationDeg: number;
  endElevationDeg: number;
  /** Without the overlap. */
  widthPx: number;
  heightPx: number;
  /** The y of the horizontal plane, which can be outside the drawing. */
  horizonYPx: number;
}

export interface LandscapeSector {
  frame: SectorFrame;
  /** One closed path for each ridge layer, from near to far. */
  ridgePaths: string[];
}

/** Maps a point of the drawing to the screen: x · scaleX + offsetX, and likewise for y. */
export interface SectorTransform {
  offsetX: number;
  offsetY: number;
  scaleX: number;
  scaleY: number;
}

function getRisePx(elevationDeg: number, focalLengthPx: number): number {
  'worklet';
  return focalLengthPx * Math.tan(elevationDeg * RADIANS_PER_DEGREE);
}

export function createLandscapeSector(
  profile: HorizonProfile,
  sectorIndex: number,
  focalLengthPx: number,
): LandscapeSector {
  const startBearingDeg = sectorIndex * SECTOR_WIDTH_DEG;
  const pxPerDeg = focalLengthPx * RADIANS_PER_DEGREE;
  const offsetsDeg = Array.from(
    { length: SECTOR_WIDTH_DEG / BEARING_STEP_DEG + 4 },
    (_, index) => (index - 1) * BEARING_STEP_DEG,
  );
  const layerRisesPx = profile.ridgeLayers.map((layer) =>
    offsetsDeg.map((offsetDeg) =>
      getRisePx(getProfileElevationDeg(layer, startBearingDeg + offsetDeg), focalLengthPx),
    ),
  );
  const horizonYPx = Math.ceil(Math.max(...layerRisesPx.flat())) + 2;
  const heightPx = horizonYPx - Math.floor(Math.min(...layerRisesPx.flat())) + 3;
  const ridgeLines = layerRisesPx.map((risesPx) =>
    risesPx.map((risePx, index) => ({ x: offsetsDeg[index]! * pxPerDeg, y: horizonYPx - risePx })),
  );
  const { elevationsDeg } = profile;
  const frame = {
    startBearingDeg,
    startElevationDeg: getProfileElevationDeg(elevationsDeg, startBearingDeg),
    endElevationDeg: getProfileElevationDeg(elevationsDeg, startBearingDeg + SECTOR_WIDTH_DEG),
    widthPx: SECTOR_WIDTH_DEG * pxPerDeg,
    heightPx,
    horizonYPx,
  };
  return { frame, ridgePaths: createRidgePaths(ridgeLines, heightPx) };
}

/** Fits the drawing to the projection at its skyline. Returns null for a sector out of view. */
export function getSectorTransform(
  frame: SectorFrame,
  { headingDeg, pitchDeg }: CameraOrientation,
  viewport: Viewport,
): SectorTransform | null {
  'worklet';
  const { startBearingDeg, startElevationDeg, endElevationDeg } = frame;
  const centerBearingDeg = startBearingDeg + SECTOR_WIDTH_DEG / 2;
  const maxOffsetDeg = getHorizontalFovDeg(viewport, 0) * 0.6 + SECTOR_WIDTH_DEG;
  if (Math.abs(wrapDegrees(centerBearingDeg - headingDeg)) > maxOffsetDeg) return null;

  const camera = createCameraMatrix({ headingDeg, pitchDeg, rollDeg: 0 });
  const projectAngles = (bearingDeg: number, elevationDeg: number) =>
    projectDirection(createDirection(bearingDeg, elevationDeg), camera, viewport);
  const upperDeg = (startElevationDeg + endElevationDeg) / 2;
  const lowerDeg = upperDeg - STRETCH_BASELINE_DEG;
  const start = projectAngles(startBearingDeg, startElevationDeg);
  const end = projectAngles(startBearingDeg + SECTOR_WIDTH_DEG, endElevationDeg);
  const upper = projectAngles(centerBearingDeg, upperDeg);
  const lower = projectAngles(centerBearingDeg, lowerDeg);
  if (!start || !end || !upper || !lower) return null;

  const upperRisePx = getRisePx(upperDeg, viewport.focalLengthPx);
  const scaleY = (lower.y - upper.y) / (upperRisePx - getRisePx(lowerDeg, viewport.focalLengthPx));
  return {
    offsetX: start.x,
    offsetY: upper.y - (frame.horizonYPx - upperRisePx) * scaleY,
    scaleX: (end.x - start.x) / frame.widthPx,
    scaleY,
  };
}

/** Lists the sectors within `radiusDeg` of `bearingDeg`, from left to right. */
export function listSectorIndexes(bearingDeg: number, radiusDeg: number): number[] {
  const firstIndex = Math.floor((bearingDeg - radiusDeg) / SECTOR_WIDTH_DEG);
  const count = Math.min(SECTOR_COUNT, Math.ceil((2 * radiusDeg) / SECTOR_WIDTH_DEG) + 1);
  return Array.from(
    { length: count },
    (_, index) => (firstIndex + index + SECTOR_COUNT) % SECTOR_COUNT,
  );
}

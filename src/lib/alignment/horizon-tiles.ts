import type { TileFrame } from '~/lib/overlay/tile-pose';
import { createCameraMatrix, projectDirection } from '~/lib/projection/camera';
import { createDirection } from '~/lib/projection/direction';
import {
  BEARING_STEP_DEG,
  getProfileElevationDeg,
  type HorizonProfile,
} from '~/lib/terrain/horizon-profile';

const TILE_WIDTH_DEG = 20;
const POINT_COUNT = TILE_WIDTH_DEG / BEARING_STEP_DEG + 1;
const STROKE_MARGIN_PX = 4;

/** A stretch of the skyline, in pixels from the axis of the tile's camera. */
export interface HorizonTile {
  frame: TileFrame;
  /** SVG polyline points. */
  points: string;
  halfWidthPx: number;
  halfHeightPx: number;
}

function createTile(
  { elevationsDeg }: HorizonProfile,
  headingDeg: number,
  focalLengthPx: number,
): HorizonTile {
  const pitchDeg = getProfileElevationDeg(elevationsDeg, headingDeg);
  const camera = createCameraMatrix({ headingDeg, pitchDeg, rollDeg: 0 });
  const points = Array.from({ length: POINT_COUNT }).flatMap((_unused, index) => {
    const bearingDeg = headingDeg - TILE_WIDTH_DEG / 2 + index * BEARING_STEP_DEG;
    const direction = createDirection(
      bearingDeg,
      getProfileElevationDeg(elevationsDeg, bearingDeg),
    );
    return projectDirection(direction, camera, { width: 0, height: 0, focalLengthPx }) ?? [];
  });
  const halfWidthPx = Math.ceil(Math.max(...points.map(({ x }) => Math.abs(x)))) + STROKE_MARGIN_PX;
  const halfHeightPx =
    Math.ceil(Math.max(...points.map(({ y }) => Math.abs(y)))) + STROKE_MARGIN_PX;
  return {
    frame: { camera, radiusRad: Math.atan(Math.hypot(halfWidthPx, halfHeightPx) / focalLengthPx) },
    points: points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    halfWidthPx,
    halfHeightPx,
  };
}

/** Splits the whole skyline into still pictures, which the overlay's transforms keep in place. */
export function createHorizonTiles(profile: HorizonProfile, focalLengthPx: number): HorizonTile[] {
  return Array.from({ length: 360 / TILE_WIDTH_DEG }, (_unused, index) =>
    createTile(profile, index * TILE_WIDTH_DEG, focalLengthPx),
  );
}

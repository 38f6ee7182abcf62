import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { type CameraMatrix, createCameraMatrix } from '~/lib/projection/camera';
import { getPlacedElevationDeg } from '~/lib/projection/placement';
import { getFovDeg, type Viewport } from '~/lib/projection/viewport';

import {
  CLIP_MARGIN_PX,
  type Drawing,
  type DrawingItem,
  drawTurbines,
  type PixelBounds,
} from './drawing';
import type { TileFrame } from './tile-pose';

/** One cell of a grid of bearings and elevations, with the turbines that reach into it. */
export interface GridCell {
  key: string;
  camera: CameraMatrix;
  viewport: Viewport;
  items: DrawingItem[];
}

export interface StaticTile {
  frame: TileFrame;
  drawing: Drawing;
  /** The part of the cell's viewport that holds the drawing. */
  crop: PixelBounds;
}

const MAX_CELL_SIZE_DEG = 30;

/** Parallels are curved in a cell's picture, so it must be this much larger than the cell. */
const CELL_OVERLAP_RATIO = 1.12;

const STROKE_MARGIN_PX = 2;

function createCell(
  key: string,
  headingDeg: number,
  pitchDeg: number,
  cellSizeDeg: number,
  focalLengthPx: number,
): GridCell {
  const sidePx = 2 * focalLengthPx * Math.tan((cellSizeDeg / 2) * RADIANS_PER_DEGREE);
  return {
    key,
    camera: createCameraMatrix({ headingDeg, pitchDeg, rollDeg: 0 }),
    viewport: {
      // Pictures on the horizon meet edge to edge, so translucent paths are not drawn twice.
      width: Math.ceil(pitchDeg === 0 ? sidePx : sidePx * CELL_OVERLAP_RATIO),
      height: Math.ceil(sidePx * CELL_OVERLAP_RATIO),
      focalLengthPx,
    },
    items: [],
  };
}

/** Returns the non-empty cells. Each is about as large as the viewport's short side, or smaller. */
export function assignToCells(items: readonly DrawingItem[], viewport: Viewport): GridCell[] {
  const { focalLengthPx } = viewport;
  const shortFovDeg = getFovDeg(1.1 * Math.min(viewport.width, viewport.height), focalLengthPx);
  const horizonColumnCount = Math.ceil(360 / Math.min(MAX_CELL_SIZE_DEG, shortFovDeg));
  const cellSizeDeg = 360 / horizonColumnCount;
  const marginDeg = CLIP_MARGIN_PX / focalLengthPx / RADIANS_PER_DEGREE;
  const cells = new Map<string, GridCell>();

  for (const item of items) {
    const { sceneTurbine } = item;
    const { bearingDeg, distanceM, tipHeightM, turbine } = sceneTurbine;
    const halfWidthDeg =
      Math.atan2(turbine.rotorDiameterM / 2, distanceM) / RADIANS_PER_DEGREE + marginDeg;
    const firstRow = Math.round((getPlacedElevationDeg(sceneTurbine, 0) - marginDeg) / cellSizeDeg);
    const lastRow = Math.round(
      (getPlacedElevationDeg(sceneTurbine, tipHeightM) + marginDeg) / cellSizeDeg,
    );
    // A blade that points sideways is farther away than the tower, so it is nearer the horizon.
    for (let row = Math.min(firstRow, 0); row <= Math.max(lastRow, 0); row++) {
      const innerEdgeRad = Math.max(0, Math.abs(row) - 0.5) * cellSizeDeg * RADIANS_PER_DEGREE;
      const columnCount = Math.max(1, Math.ceil(horizonColumnCount * Math.cos(innerEdgeRad)));
      const columnSizeDeg = 360 / columnCount;
      const firstColumn = Math.round((bearingDeg - halfWidthDeg) / columnSizeDeg);
      const lastColumn = Math.round((bearingDeg + halfWidthDeg) / columnSizeDeg);
      for (
        let column = firstColumn;
        column <= Math.min(lastColumn, firstColumn + columnCount - 1);
        column++
      ) {
        const key = `${row}:${(column + columnCount) % columnCount}`;
        const cell =
          cells.get(key) ??
          createCell(key, column * columnSizeDeg, row * cellSizeDeg, cellSizeDeg, focalLengthPx);
        cell.items.push(item);
        cells.set(key, cell);
      }
    }
  }
  return [...cells.values()];
}

/** Returns null when nothing of the cell's turbines shows in it. */
export function drawStaticTile(
  { camera, viewport, items }: GridCell,
  showsOutlines: boolean,
): StaticTile | null {
  const drawing = drawTurbines(items, camera, viewport, showsOutlines);
  const { width, height, focalLengthPx } = viewport;
  const crop = {
    left: Math.max(0, Math.floor(drawing.bounds.left) - STROKE_MARGIN_PX),
    top: Math.max(0, Math.floor(drawing.bounds.top) - STROKE_MARGIN_PX),
    right: Math.min(width, Math.ceil(drawing.bounds.right) + STROKE_MARGIN_PX),
    bottom: Math.min(height, Math.ceil(drawing.bounds.bottom) + STROKE_MARGIN_PX),
  };
  if (crop.right <= crop.left || crop.bottom <= crop.top) return null;
  const radiusPx = Math.hypot(
    Math.max(width / 2 - crop.left, crop.right - width / 2),
    Math.max(height / 2 - crop.top, crop.bottom - height / 2),
  );
  return { frame: { camera, radiusRad: Math.atan(radiusPx / focalLengthPx) }, drawing, crop };
}

import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { type CameraMatrix, projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import type { Direction } from '~/lib/projection/direction';
import type { Viewport } from '~/lib/projection/viewport';

import type { PlacedLabel } from './label-layout';
import { formatAngle, type ViewTransform } from './tile-pose';

/** The y coordinates, in the viewport, between which no control covers the view. */
export interface FreeArea {
  topPx: number;
  bottomPx: number;
}

/** A label fades out over this distance from the free area's edge. */
const LABEL_FADE_DISTANCE_PX = 5;

/** Returns the centre of a label, or null when it is over `reachPx` outside the viewport. */
export function getLabelCenter(
  direction: Direction,
  reachPx: number,
  camera: CameraMatrix,
  viewport: Viewport,
): ScreenPoint | null {
  'worklet';
  const center = projectDirection(direction, camera, viewport);
  const isOnScreen =
    center !== null &&
    Math.abs(center.x - viewport.width / 2) < viewport.width / 2 + reachPx &&
    Math.abs(center.y - viewport.height / 2) < viewport.height / 2 + reachPx;
  return isOnScreen ? center : null;
}

/**
 * Moves a label from the origin to its centre, level with the horizon. Returns null when it reaches
 * out of `freeArea` or, unless `isSelected`, past a side, where "2.3 km" could read as ".3 km".
 */
export function getLabelStyle(
  { direction, widthPx, heightPx }: Pick<PlacedLabel, 'direction' | 'widthPx' | 'heightPx'>,
  camera: CameraMatrix,
  rollDeg: number,
  viewport: Viewport,
  freeArea: FreeArea,
  isSelected = false,
): { opacity: number; transform: ViewTransform } | null {
  'worklet';
  const center = getLabelCenter(direction, widthPx / 2, camera, viewport);
  if (!center) return null;
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  const cosRoll = Math.abs(Math.cos(rollRad));
  const sinRoll = Math.abs(Math.sin(rollRad));
  const verticalClearancePx =
    Math.min(center.y - freeArea.topPx, freeArea.bottomPx - center.y) -
    (cosRoll * heightPx + sinRoll * widthPx) / 2;
  const sideClearancePx =
    Math.min(center.x, viewport.width - center.x) - (cosRoll * widthPx + sinRoll * heightPx) / 2;
  const clearancePx = isSelected
    ? verticalClearancePx
    : Math.min(verticalClearancePx, sideClearancePx + LABEL_FADE_DISTANCE_PX);
  if (clearancePx <= 0) return null;
  return {
    opacity: Math.min(1, clearancePx / LABEL_FADE_DISTANCE_PX),
    transform: [
      { translateX: center.x },
      { translateY: center.y },
      { rotate: formatAngle(-rollRad) },
    ],
  };
}

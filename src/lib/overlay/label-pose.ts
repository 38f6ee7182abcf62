import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { type CameraMatrix, projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import type { Direction } from '~/lib/projection/direction';
import type { Viewport } from '~/lib/projection/viewport';

import { formatAngle, type ViewTransform } from './tile-pose';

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

/** Moves a label from the origin to its centre, level with the horizon. Null when off the screen. */
export function getLabelTransform(
  direction: Direction,
  reachPx: number,
  camera: CameraMatrix,
  rollDeg: number,
  viewport: Viewport,
): ViewTransform | null {
  'worklet';
  const center = getLabelCenter(direction, reachPx, camera, viewport);
  return (
    center && [
      { translateX: center.x },
      { translateY: center.y },
      { rotate: formatAngle(-rollDeg * RADIANS_PER_DEGREE) },
    ]
  );
}

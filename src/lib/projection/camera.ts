import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';

import { combineDirections, createDirection, type Direction, getDotProduct } from './direction';
import type { Viewport } from './viewport';

/** In layout points from the viewport's top left corner, with y downwards. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The rows of the world-to-camera rotation: the screen's axes and the camera's, as unit vectors. */
export interface CameraMatrix {
  right: Direction;
  down: Direction;
  forward: Direction;
}

export function createCameraMatrix({
  headingDeg,
  pitchDeg,
  rollDeg,
}: CameraOrientation): CameraMatrix {
  'worklet';
  const levelRight = createDirection(headingDeg + 90, 0);
  const levelDown = createDirection(headingDeg, pitchDeg - 90);
  const cosRoll = Math.cos(rollDeg * RADIANS_PER_DEGREE);
  const sinRoll = Math.sin(rollDeg * RADIANS_PER_DEGREE);
  return {
    right: combineDirections(levelRight, cosRoll, levelDown, sinRoll),
    down: combineDirections(levelDown, cosRoll, levelRight, -sinRoll),
    forward: createDirection(headingDeg, pitchDeg),
  };
}

/**
 * Returns where `direction` meets the image plane, which can be outside the viewport, or null when
 * it does not point in front of the camera. Each coordinate is `focalLengthPx · tan(angle)` from
 * the centre, with the angle measured from the camera's axis.
 */
export function projectDirection(
  direction: Direction,
  camera: CameraMatrix,
  viewport: Viewport,
): ScreenPoint | null {
  'worklet';
  const depth = getDotProduct(direction, camera.forward);
  if (!(depth > 1e-9)) return null;
  const scale = viewport.focalLengthPx / depth;
  return {
    x: viewport.width / 2 + getDotProduct(direction, camera.right) * scale,
    y: viewport.height / 2 + getDotProduct(direction, camera.down) * scale,
  };
}

/** Returns the unit vector that `projectDirection` maps to `point`. */
export function unprojectPoint(
  point: ScreenPoint,
  camera: CameraMatrix,
  viewport: Viewport,
): Direction {
  'worklet';
  const offsetX = point.x - viewport.width / 2;
  const offsetY = point.y - viewport.height / 2;
  const length = Math.hypot(offsetX, offsetY, viewport.focalLengthPx);
  const offset = combineDirections(camera.right, offsetX, camera.down, offsetY);
  return combineDirections(offset, 1 / length, camera.forward, viewport.focalLengthPx / length);
}

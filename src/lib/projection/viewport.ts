import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';

/** The image plane of a pinhole camera, in layout points. The camera's axis meets its centre. */
export interface Viewport {
  width: number;
  height: number;
  focalLengthPx: number;
}

/** The fallback of 60° across the long side of the uncropped sensor frame. */
const FALLBACK_TAN_HALF_SENSOR_FOV = Math.tan(30 * RADIANS_PER_DEGREE);

const SENSOR_SHORT_TO_LONG_RATIO = 3 / 4;

/**
 * Returns the viewport that shows a 4:3 sensor frame, centre-cropped to fill `width` × `height`.
 * `tanHalfSensorFov` is the tangent of half the field of view across the frame's long side.
 */
export function createViewport(
  width: number,
  height: number,
  tanHalfSensorFov: number = FALLBACK_TAN_HALF_SENSOR_FOV,
): Viewport {
  const frameLongSidePx = Math.max(
    width,
    height,
    Math.min(width, height) / SENSOR_SHORT_TO_LONG_RATIO,
  );
  return { width, height, focalLengthPx: frameLongSidePx / (2 * tanHalfSensorFov) };
}

/** Returns the angle that `extentPx`, centred on the camera's axis, subtends. */
export function getFovDeg(extentPx: number, focalLengthPx: number): number {
  'worklet';
  return (2 * Math.atan(extentPx / (2 * focalLengthPx))) / RADIANS_PER_DEGREE;
}

/** Returns the field of view along the horizon, through the centre, at `rollDeg`. */
export function getHorizontalFovDeg(viewport: Viewport, rollDeg = 0): number {
  'worklet';
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  const extentPx = Math.min(
    viewport.width / Math.abs(Math.cos(rollRad)),
    viewport.height / Math.abs(Math.sin(rollRad)),
  );
  return getFovDeg(extentPx, viewport.focalLengthPx);
}

export function getDiagonalFovDeg(viewport: Viewport): number {
  'worklet';
  return getFovDeg(Math.hypot(viewport.width, viewport.height), viewport.focalLengthPx);
}

import { clampValue } from '~/lib/numbers/clamp-value';

/** Zoom multiplies the focal length. At 1 the view is as wide as the camera's in AR. */
export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 4;

/** During a pinch the drawing is enlarged by at most this much before it is redrawn. */
const MAX_ENLARGEMENT = 1.6;

export function clampZoom(zoom: number): number {
  'worklet';
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the next power of two above (`direction` 1) or below (-1) `zoom`. */
export function stepZoom(zoom: number, direction: 1 | -1): number {
  const exponent = direction === 1 ? Math.floor(Math.log2(zoom)) : Math.ceil(Math.log2(zoom));
  return clampZoom(2 ** (exponent + direction));
}

/**
 * Returns the zoom to draw at while a pinch is at `zoom`. It changes in few steps, and is never
 * above `zoom`, so that the enlarged drawing always covers the screen.
 */
export function getDrawnZoom(zoom: number): number {
  'worklet';
  const stepCount = Math.floor(Math.log(zoom) / Math.log(MAX_ENLARGEMENT));
  return clampZoom(MAX_ENLARGEMENT ** stepCount);
}

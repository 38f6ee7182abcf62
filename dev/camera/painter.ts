import { type CameraMatrix, projectDirection, type ScreenPoint } from '~/lib/projection/camera';
import { createDirection } from '~/lib/projection/direction';
import type { Viewport } from '~/lib/projection/viewport';

/** A distance that is outside the viewport at any roll. */
export const OFF_SCREEN_PX = 20_000;

/** A canvas that is already rotated by the roll, so that `camera` has none and the horizon is level. */
export interface Painter {
  context: CanvasRenderingContext2D;
  camera: CameraMatrix;
  viewport: Viewport;
  headingDeg: number;
  pitchDeg: number;
}

export function projectAngles(
  { camera, viewport }: Painter,
  bearingDeg: number,
  elevationDeg: number,
): ScreenPoint | null {
  return projectDirection(createDirection(bearingDeg, elevationDeg), camera, viewport);
}

/** Returns a gradient whose `stops` are pairs of an elevation angle and a colour. */
export function createElevationGradient(
  painter: Painter,
  stops: [number, string][],
): CanvasGradient {
  const { context, headingDeg, pitchDeg } = painter;
  const stopYs = stops.map(([elevationDeg]) => {
    const clampedDeg = Math.min(Math.max(elevationDeg, pitchDeg - 80), pitchDeg + 80);
    return projectAngles(painter, headingDeg, clampedDeg)?.y ?? 0;
  });
  const minY = Math.min(...stopYs);
  const height = Math.max(...stopYs) - minY + 1;
  const gradient = context.createLinearGradient(0, minY, 0, minY + height);
  stops.forEach(([, color], index) =>
    gradient.addColorStop((stopYs[index]! - minY) / height, color),
  );
  return gradient;
}

/** Returns a value in [0, 1) that depends only on `seed`. */
export function getPseudoRandom(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

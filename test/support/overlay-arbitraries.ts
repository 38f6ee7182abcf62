import fc from 'fast-check';

import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createViewport, type Viewport } from '~/lib/projection/viewport';

/** Uniform in steps of 0.01, whereas `fc.double` favours values near zero. */
export function uniformNumber(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .noBias(fc.integer({ min: Math.round(min * 100), max: Math.round(max * 100) }))
    .map((value) => value / 100);
}

export const PHONE_VIEWPORT = createViewport(393, 852);

/** A phone with the fallback lens, and a small phone and a tablet with wide lenses. */
export const anyViewport: fc.Arbitrary<Viewport> = fc.constantFrom(
  PHONE_VIEWPORT,
  createViewport(360, 640, 17.31 / 24),
  createViewport(820, 1180, 17.31 / 26),
);

export function anyOrientation(
  minPitchDeg = -89,
  maxPitchDeg = 89,
): fc.Arbitrary<CameraOrientation> {
  return fc.record({
    headingDeg: uniformNumber(0, 359.99),
    pitchDeg: uniformNumber(minPitchDeg, maxPitchDeg),
    rollDeg: uniformNumber(-180, 180),
  });
}

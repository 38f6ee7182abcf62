import { getPosition as getSunPosition } from 'suncalc';

import { getTanHalfSensorFov } from '~/lib/ar/focal-length';
import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { createCameraMatrix } from '~/lib/projection/camera';
import { createViewport } from '~/lib/projection/viewport';

import type { DeviceState } from '../simulation/device-state';
import type { Landscape } from './landscape';
import { paintGround } from './paint-ground';
import { paintSky } from './paint-sky';

export interface FrameSize {
  width: number;
  height: number;
  pixelRatio: number;
}

/** Sizes `canvas`, and paints what the camera sees in `state`. */
export function paintFrame(
  canvas: HTMLCanvasElement,
  { width, height, pixelRatio }: FrameSize,
  state: DeviceState,
  landscape: Landscape,
): void {
  const { headingDeg, pitchDeg, rollDeg, focalLength35Mm, position } = state;
  canvas.width = width * pixelRatio;
  canvas.height = height * pixelRatio;
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) return;

  context.scale(pixelRatio, pixelRatio);
  context.translate(width / 2, height / 2);
  context.rotate(-rollDeg * RADIANS_PER_DEGREE);
  context.translate(-width / 2, -height / 2);

  const viewport = createViewport(
    width,
    height,
    focalLength35Mm ? getTanHalfSensorFov(focalLength35Mm) : undefined,
  );
  const camera = createCameraMatrix({ headingDeg, pitchDeg, rollDeg: 0 });
  const painter = { context, camera, viewport, headingDeg, pitchDeg };
  const sun = getSunPosition(new Date(), position.lat, position.lon);
  paintSky(painter, { bearingDeg: sun.azimuth, elevationDeg: sun.altitude });
  paintGround(painter, landscape);
}

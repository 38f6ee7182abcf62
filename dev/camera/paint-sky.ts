import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import type { ScreenPoint } from '~/lib/projection/camera';
import type { DirectionAngles } from '~/lib/projection/direction';

import {
  createElevationGradient,
  getPseudoRandom,
  OFF_SCREEN_PX,
  type Painter,
  projectAngles,
} from './painter';

const SUN_RADIUS_DEG = 0.27;
const SUN_GLOW_RADIUS_DEG = 9;
const CLOUD_COUNT = 22;
const PUFFS_PER_CLOUD = 4;

/** Paints an ellipse that fades from `rgb` at `opacity` to nothing. */
function paintGlow(
  { context }: Painter,
  center: ScreenPoint,
  radiusX: number,
  radiusY: number,
  rgb: string,
  opacity: number,
): void {
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, `rgb(${rgb} / ${opacity})`);
  gradient.addColorStop(0.45, `rgb(${rgb} / ${opacity * 0.45})`);
  gradient.addColorStop(1, `rgb(${rgb} / 0)`);
  context.save();
  context.transform(radiusX, 0, 0, radiusY, center.x, center.y);
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

/** It is always daylight. Only the sun follows the clock. */
export function paintSky(painter: Painter, sun: DirectionAngles): void {
  const { context, viewport } = painter;
  const pixelsPerDegree = viewport.focalLengthPx * RADIANS_PER_DEGREE;

  context.fillStyle = createElevationGradient(painter, [
    [0, '#DDE6E3'],
    [7, '#AFCDDF'],
    [30, '#528FBA'],
    [70, '#33699F'],
  ]);
  context.fillRect(-OFF_SCREEN_PX, -OFF_SCREEN_PX, 2 * OFF_SCREEN_PX, 2 * OFF_SCREEN_PX);

  for (let cloudIndex = 0; cloudIndex < CLOUD_COUNT; cloudIndex++) {
    const bearingDeg = ((cloudIndex + getPseudoRandom(cloudIndex)) * 360) / CLOUD_COUNT;
    const elevationDeg = 8 + 26 * getPseudoRandom(cloudIndex + 100);
    for (let puffIndex = 0; puffIndex < PUFFS_PER_CLOUD; puffIndex++) {
      const variation = getPseudoRandom(cloudIndex * PUFFS_PER_CLOUD + puffIndex + 200);
      const center = projectAngles(
        painter,
        bearingDeg + 2.4 * puffIndex,
        elevationDeg + 1.2 * variation,
      );
      const radiusPx = (3.5 + 3 * variation) * pixelsPerDegree;
      if (center) paintGlow(painter, center, radiusPx, radiusPx / 5, '255 255 255', 0.4);
    }
  }

  const sunCenter = projectAngles(painter, sun.bearingDeg, sun.elevationDeg);
  if (!sunCenter) return;
  const glowRadiusPx = SUN_GLOW_RADIUS_DEG * pixelsPerDegree;
  paintGlow(painter, sunCenter, glowRadiusPx, glowRadiusPx, '255 246 214', 0.6);
  paintGlow(painter, sunCenter, glowRadiusPx / 6, glowRadiusPx / 6, '255 238 170', 1);
  context.fillStyle = '#FFFFFF';
  context.beginPath();
  context.arc(sunCenter.x, sunCenter.y, SUN_RADIUS_DEG * pixelsPerDegree, 0, 2 * Math.PI);
  context.fill();
}

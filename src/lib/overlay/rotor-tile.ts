import { RADIANS_PER_DEGREE } from '~/lib/geo/angles';
import { createCameraMatrix } from '~/lib/projection/camera';
import { getDotProduct } from '~/lib/projection/direction';
import { getPlacedElevationDeg } from '~/lib/projection/placement';
import type { Viewport } from '~/lib/projection/viewport';
import type { SceneTurbine } from '~/lib/scene/scene';
import { getRotorPeriodMs, getRotorPhaseDeg } from '~/lib/turbine-drawing/turbine-shapes';

import { createPerspective, formatAngle, type TileFrame, type ViewTransform } from './tile-pose';

interface RotorRotation {
  phaseDeg: number;
  periodMs: number;
}

/** A tile aimed at one turbine's hub. It holds the front elevation, in which the rotor can turn. */
export interface RotorTile {
  sceneTurbine: SceneTurbine;
  frame: TileFrame;
  /** The scale of the front elevation. */
  pixelsPerMeter: number;
  /** Maps the front elevation, about its hub, onto the tile's plane. */
  elevationTransform: ViewTransform;
  /** False for a tower too tall for one tile. Static tiles then draw it. */
  includesTower: boolean;
  rotation: RotorRotation;
}

/** Wider content could reach behind the camera while a part of it is on the screen. */
const MAX_TOWER_ANGLE_RAD = 25 * RADIANS_PER_DEGREE;
const MAX_ROTOR_ANGLE_RAD = 35 * RADIANS_PER_DEGREE;

/** The platforms' perspective error grows with `focalLengthPx · tan²(angle)`, and is 2 px here. */
const MAX_PERSPECTIVE_SHIFT_PX = 280;

/** A rotor larger than the viewport is drawn smaller and magnified, which blurs it. */
const MAX_MAGNIFICATION = 1.8;

/** Returns the largest angle between the hub and a point within `offsetM` of it. */
function getMaxAngleRad(offsetM: number, hubDistanceM: number): number {
  return Math.asin(Math.min(1, offsetM / hubDistanceM));
}

/** Returns null when the rotor looks too large to turn in one tile. */
export function createRotorTile(sceneTurbine: SceneTurbine, viewport: Viewport): RotorTile | null {
  const { turbine, hubDirection, bearingDeg } = sceneTurbine;
  const hubDistanceM = Math.sqrt(getDotProduct(hubDirection, hubDirection));
  const rotorAngleRad = getMaxAngleRad(turbine.rotorDiameterM / 2, hubDistanceM);
  const truePixelsPerMeter = viewport.focalLengthPx / hubDistanceM;
  const maxRotorSidePx = Math.sqrt(viewport.width * viewport.height);
  const magnification = Math.max(1, (turbine.rotorDiameterM * truePixelsPerMeter) / maxRotorSidePx);
  const canTurn =
    rotorAngleRad <= MAX_ROTOR_ANGLE_RAD &&
    viewport.focalLengthPx * Math.tan(rotorAngleRad) ** 2 <= MAX_PERSPECTIVE_SHIFT_PX &&
    magnification <= MAX_MAGNIFICATION;
  if (!canTurn) return null;

  const hubElevationDeg = getPlacedElevationDeg(sceneTurbine, turbine.hubHeightM);
  const towerAngleRad = getMaxAngleRad(turbine.hubHeightM, hubDistanceM);
  const includesTower =
    towerAngleRad <= MAX_TOWER_ANGLE_RAD &&
    turbine.hubHeightM * truePixelsPerMeter <= Math.max(viewport.width, viewport.height);
  return {
    sceneTurbine,
    frame: {
      camera: createCameraMatrix({ headingDeg: bearingDeg, pitchDeg: hubElevationDeg, rollDeg: 0 }),
      radiusRad: includesTower ? Math.max(rotorAngleRad, towerAngleRad) : rotorAngleRad,
    },
    pixelsPerMeter: truePixelsPerMeter / magnification,
    elevationTransform: [
      createPerspective(viewport.focalLengthPx),
      { rotateX: formatAngle(hubElevationDeg * RADIANS_PER_DEGREE) },
      { scaleX: magnification },
      { scaleY: magnification },
    ],
    includesTower,
    rotation: {
      phaseDeg: getRotorPhaseDeg(turbine.id),
      periodMs: getRotorPeriodMs(turbine.rotorDiameterM),
    },
  };
}

/** Returns the clockwise angle of the first blade. */
export function getRotorAngleDeg({ phaseDeg, periodMs }: RotorRotation, timeMs: number): number {
  'worklet';
  return (phaseDeg + (360 * timeMs) / periodMs) % 360;
}

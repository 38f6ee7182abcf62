import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { createCameraMatrix, type ScreenPoint, unprojectPoint } from '~/lib/projection/camera';
import type { Viewport } from '~/lib/projection/viewport';
import type { SceneTurbine } from '~/lib/scene/scene';

const TOUCH_RADIUS_PX = 22;

/** Returns the turbine whose tower or marker is nearest to a tap on or beside it, else null. */
export function findTappedTurbine(
  turbines: readonly SceneTurbine[],
  point: ScreenPoint,
  orientation: CameraOrientation,
  viewport: Viewport,
): SceneTurbine | null {
  const ray = unprojectPoint(point, createCameraMatrix(orientation), viewport);
  let tappedTurbine: SceneTurbine | null = null;
  let smallestGapPx = Infinity;
  for (const sceneTurbine of turbines) {
    const { sinBearing, cosBearing, distanceM, baseHeightM, tipHeightM, turbine, role } =
      sceneTurbine;
    // The ray meets the turbine's vertical plane at `rayLengthM`.
    const rayLengthM = distanceM / (ray.east * sinBearing + ray.north * cosBearing);
    if (!(rayLengthM > 0)) continue;
    const rightM = (ray.east * cosBearing - ray.north * sinBearing) * rayLengthM;
    const heightM = ray.up * rayLengthM - baseHeightM;
    const pixelsPerMeter = viewport.focalLengthPx / rayLengthM;

    const hubGapM = Math.hypot(rightM, heightM - turbine.hubHeightM);
    const towerGapM = Math.hypot(rightM, Math.max(0, -heightM, heightM - turbine.hubHeightM));
    const markerGapM = Math.hypot(rightM, heightM - tipHeightM);
    const gapPx = (role === 'built' ? markerGapM : towerGapM) * pixelsPerMeter;
    const isOnRotor = role !== 'built' && hubGapM <= turbine.rotorDiameterM / 2;
    if ((gapPx <= TOUCH_RADIUS_PX || isOnRotor) && gapPx < smallestGapPx) {
      tappedTurbine = sceneTurbine;
      smallestGapPx = gapPx;
    }
  }
  return tappedTurbine;
}

import { normalizeDegrees, RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import { clampValue } from '~/lib/numbers/clamp-value';
import type { CameraOrientation } from '~/lib/orientation/camera-orientation';
import { getPlacedElevationDeg } from '~/lib/projection/placement';
import type { Viewport } from '~/lib/projection/viewport';
import type { SceneTurbine } from '~/lib/scene/scene';

import type { Pair } from './alternative-pair';

const MIN_FOV_DEG = 3;
const MAX_FOV_DEG = 100;
/** Layouts in different directions share a heading unless that widens the view more than this. */
const MAX_SHARED_WIDENING = 2;
/** The share of a picture's width and height that the turbines may fill. */
const WIDTH_SHARE = 0.9;
const HEIGHT_SHARE = 0.62;
/** The lowest tower base is this share of the height below the centre. */
const BASE_OFFSET_SHARE = 0.27;

export interface PictureFraming {
  /** One for both pictures, so that they have the same scale. */
  viewport: Viewport;
  orientations: Pair<CameraOrientation>;
}

interface Sector {
  headingDeg: number;
  spanDeg: number;
}

/** Returns the sector that holds the rotors, or the widest view of the nearest when none can. */
function getSector(turbines: readonly SceneTurbine[]): Sector | null {
  if (turbines.length === 0) return null;
  const nearest = turbines.reduce((first, second) =>
    second.distanceM < first.distanceM ? second : first,
  );
  const edgesDeg = turbines.flatMap(({ bearingDeg, distanceM, turbine }) => {
    const offsetDeg = wrapDegrees(bearingDeg - nearest.bearingDeg);
    const radiusDeg = Math.atan2(turbine.rotorDiameterM / 2, distanceM) / RADIANS_PER_DEGREE;
    return [offsetDeg - radiusDeg, offsetDeg + radiusDeg];
  });
  const leftDeg = Math.min(...edgesDeg);
  const rightDeg = Math.max(...edgesDeg);
  const spanDeg = rightDeg - leftDeg;
  const centerDeg = spanDeg <= MAX_FOV_DEG ? (leftDeg + rightDeg) / 2 : 0;
  return { headingDeg: normalizeDegrees(nearest.bearingDeg + centerDeg), spanDeg };
}

function getFocalLengthPx(extentPx: number, fovDeg: number): number {
  return (
    extentPx /
    (2 * Math.tan((clampValue(fovDeg, MIN_FOV_DEG, MAX_FOV_DEG) * RADIANS_PER_DEGREE) / 2))
  );
}

/** Frames two layouts in pictures of `width` × `height`. Returns null when both are empty. */
export function framePictures(
  layouts: Pair<readonly SceneTurbine[]>,
  width: number,
  height: number,
): PictureFraming | null {
  const turbines = layouts.flat();
  const sharedSector = getSector(turbines);
  if (!sharedSector) return null;

  const ownSectors = layouts.map(getSector);
  const ownSpanDeg = Math.max(MIN_FOV_DEG, ...ownSectors.map((sector) => sector?.spanDeg ?? 0));
  const sharesHeading =
    sharedSector.spanDeg <= Math.min(MAX_FOV_DEG, ownSpanDeg * MAX_SHARED_WIDENING);

  const bottomDeg = Math.min(...turbines.map((turbine) => getPlacedElevationDeg(turbine, 0)));
  const topDeg = Math.max(
    ...turbines.map((turbine) => getPlacedElevationDeg(turbine, turbine.tipHeightM)),
  );
  const focalLengthPx = Math.min(
    getFocalLengthPx(width * WIDTH_SHARE, sharesHeading ? sharedSector.spanDeg : ownSpanDeg),
    getFocalLengthPx(height * HEIGHT_SHARE, topDeg - bottomDeg),
  );
  const pitchDeg =
    bottomDeg + Math.atan2(height * BASE_OFFSET_SHARE, focalLengthPx) / RADIANS_PER_DEGREE;

  const getOrientation = (ownSector?: Sector | null): CameraOrientation => ({
    headingDeg: (sharesHeading || !ownSector ? sharedSector : ownSector).headingDeg,
    pitchDeg,
    rollDeg: 0,
  });
  return {
    viewport: { width, height, focalLengthPx },
    orientations: [getOrientation(ownSectors[0]), getOrientation(ownSectors[1])],
  };
}

import { RADIANS_PER_DEGREE, wrapDegrees } from '~/lib/geo/angles';
import { getBearingDeg, getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { getPlacedElevationDeg } from '~/lib/projection/placement';
import type { SceneTurbine } from '~/lib/scene/scene';

import type { AlignmentTarget } from './correction';

/** The bearing error that the observer's position error may cause. */
const MAX_BEARING_ERROR_DEG = 0.5;
const ASSUMED_ACCURACY_M = 25;
/** A farther rotor spans under 0.5°, or about six points on the screen, which is too small to aim at. */
const MAX_DISTANCE_IN_ROTOR_DIAMETERS = 115;
/** The empty sky that a farm's outermost turbine needs beside it to be told from another farm. */
const MIN_CLEARANCE_DEG = 2;

export interface Landmark extends AlignmentTarget {
  distanceM: number;
}

/** A built turbine that can be identified without trusting the compass. Its target is the hub. */
export interface TurbineLandmark extends Landmark {
  turbineId: string;
  projectName: string;
  side: 'leftmost' | 'rightmost' | 'only';
}

export function getMinLandmarkDistanceM(accuracyM: number | null): number {
  return (accuracyM ?? ASSUMED_ACCURACY_M) / Math.tan(MAX_BEARING_ERROR_DEG * RADIANS_PER_DEGREE);
}

export function createPointLandmark(observer: Position, point: Position): Landmark {
  return {
    bearingDeg: getBearingDeg(observer, point),
    elevationDeg: null,
    distanceM: getDistanceM(observer, point),
  };
}

/** Returns how `candidate` stands out among the `turbines` in sight, or null when it does not. */
function findSide(
  candidate: SceneTurbine,
  turbines: SceneTurbine[],
): TurbineLandmark['side'] | null {
  let isLeftmost = true;
  let isRightmost = true;
  for (const other of turbines) {
    if (other === candidate) continue;
    const offsetDeg = wrapDegrees(other.bearingDeg - candidate.bearingDeg);
    const isSameProject = other.project.id === candidate.project.id;
    if (!isSameProject && Math.abs(offsetDeg) >= MIN_CLEARANCE_DEG) continue;
    if (offsetDeg <= 0) isLeftmost = false;
    if (offsetDeg >= 0) isRightmost = false;
    if (!isLeftmost && !isRightmost) return null;
  }
  if (isLeftmost && isRightmost) return 'only';
  return isLeftmost ? 'leftmost' : 'rightmost';
}

function getHubElevationDeg(sceneTurbine: SceneTurbine): number | null {
  const { turbine, terrainQuality } = sceneTurbine;
  // Without terrain, the ground elevations are assumed equal or come from a GPS altitude.
  const isHeightKnown = turbine.dimensionsSource === 'registered' && terrainQuality !== 'none';
  return isHeightKnown ? getPlacedElevationDeg(sceneTurbine, turbine.hubHeightM) : null;
}

/** Lists the built turbines to align by, nearest first. */
export function listTurbineLandmarks(
  turbines: readonly SceneTurbine[],
  minDistanceM: number,
): TurbineLandmark[] {
  const turbinesInSight = turbines.filter(
    ({ role, visibility, distanceM, turbine }) =>
      role === 'built' &&
      visibility !== 'occluded' &&
      distanceM <= turbine.rotorDiameterM * MAX_DISTANCE_IN_ROTOR_DIAMETERS,
  );
  return turbinesInSight
    .filter(({ visibility, distanceM }) => visibility !== 'bladesOnly' && distanceM >= minDistanceM)
    .flatMap((sceneTurbine) => {
      const side = findSide(sceneTurbine, turbinesInSight);
      if (!side) return [];
      const { turbine, project, bearingDeg, distanceM } = sceneTurbine;
      const elevationDeg = getHubElevationDeg(sceneTurbine);
      return {
        turbineId: turbine.id,
        projectName: project.name,
        side,
        bearingDeg,
        elevationDeg,
        distanceM,
      };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}

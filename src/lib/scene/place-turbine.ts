import { createPlacement, type Eye, getPlacedDirection } from '~/lib/projection/placement';
import { getTipHeightM } from '~/lib/projects/project';
import { traceSightLine } from '~/lib/terrain/sight-line';
import type { TerrainArea } from '~/lib/terrain/terrain-area';

import {
  MAX_VIEW_DISTANCE_M,
  type SceneObserver,
  type SceneProject,
  type SceneTurbine,
  type TurbineRole,
} from './scene';
import { classifyVisibility, getHeightBelowHorizonM } from './visibility';

export type ProjectTurbine = Pick<SceneTurbine, 'turbine' | 'number'> & {
  project: SceneProject;
  role: TurbineRole;
};

/** The ground is the terrain's, else follows from the GPS altitude, which is that of the eye. */
export function createEye(
  { lat, lon, altitudeM }: SceneObserver,
  eyeHeightM: number,
  area: TerrainArea | null,
): Eye {
  const gpsGroundElevationM = typeof altitudeM === 'number' ? altitudeM - eyeHeightM : null;
  return {
    lat,
    lon,
    eyeHeightM,
    groundElevationM: area?.getElevationM({ lat, lon }) ?? gpsGroundElevationM,
  };
}

export function placeTurbine(
  projectTurbine: ProjectTurbine,
  eye: Eye,
  area: TerrainArea | null,
): SceneTurbine {
  const { turbine } = projectTurbine;
  const groundElevationM = turbine.groundElevationM ?? area?.getElevationM(turbine) ?? null;
  const placement = createPlacement(eye, turbine, groundElevationM);
  const isInRange = placement.distanceM <= MAX_VIEW_DISTANCE_M;
  const tipHeightM = getTipHeightM(turbine);

  // A GPS altitude is too uncertain to trace a sight line from, so the eye must stand on terrain.
  const eyeTerrainM = area?.getElevationM(eye) ?? null;
  const sightLine =
    area && eyeTerrainM !== null && isInRange
      ? traceSightLine(
          area,
          { lat: eye.lat, lon: eye.lon, eyeElevationM: eyeTerrainM + eye.eyeHeightM },
          { lat: turbine.lat, lon: turbine.lon, groundElevationM: eyeTerrainM + placement.riseM },
        )
      : null;
  const unseenHeightM =
    sightLine && sightLine.quality !== 'none'
      ? sightLine.occludedHeightM
      : getHeightBelowHorizonM(placement.distanceM, eye.eyeHeightM, placement.riseM);

  return {
    ...projectTurbine,
    ...placement,
    tipHeightM,
    groundElevationM,
    occludedHeightM: sightLine?.occludedHeightM ?? 0,
    visibility: isInRange ? classifyVisibility(turbine, unseenHeightM) : 'occluded',
    terrainQuality: sightLine?.quality ?? 'none',
    hasTerrainGaps: sightLine?.hasGaps ?? false,
    baseDirection: getPlacedDirection(placement, 0),
    hubDirection: getPlacedDirection(placement, turbine.hubHeightM),
    tipDirection: getPlacedDirection(placement, tipHeightM),
  };
}

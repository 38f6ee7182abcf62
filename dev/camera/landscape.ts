import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { createPlacement, type Placement } from '~/lib/projection/placement';
import type { TurbineDimensions } from '~/lib/projects/project';
import { decodeSnapshotDimensions } from '~/lib/public-data/snapshot-dimensions';
import type { Snapshot } from '~/lib/public-data/snapshot-schema';
import { computeHorizonProfile, type HorizonProfile } from '~/lib/terrain/horizon-profile';
import { traceSightLine } from '~/lib/terrain/sight-line';
import { createTerrainModel } from '~/lib/terrain/terrain-model';
import { TERRAIN_RANGE_M } from '~/lib/terrain/terrain-ray';
import type { BundledData } from '~/services/storage';

export const EYE_HEIGHT_M = 1.6;

export interface BuiltTurbine extends Placement, TurbineDimensions {
  occludedHeightM: number;
}

/** What really surrounds the simulated phone. */
export interface Landscape {
  /** Null where the dataset has no terrain, which is then drawn as a plain. */
  horizonProfile: HorizonProfile | null;
  /** Farthest first. */
  builtTurbines: BuiltTurbine[];
}

export async function loadLandscape(data: BundledData, position: Position): Promise<Landscape> {
  const snapshot = (await data.loadSnapshot()) as Snapshot;
  const area = await createTerrainModel(await data.openTerrainModel()).loadArea(
    position,
    TERRAIN_RANGE_M,
  );
  const eye = {
    ...position,
    groundElevationM: area.getElevationM(position),
    eyeHeightM: EYE_HEIGHT_M,
  };
  const observer =
    eye.groundElevationM === null
      ? null
      : { ...position, eyeElevationM: eye.groundElevationM + EYE_HEIGHT_M };

  const builtTurbines = snapshot.projects
    .flatMap(({ status, turbines }) => (status === 'built' ? turbines : []))
    .filter((turbine) => getDistanceM(position, turbine) < TERRAIN_RANGE_M)
    .map((turbine) => {
      const groundElevationM = turbine.groundElevationM ?? area.getElevationM(turbine);
      const sightLine =
        observer && groundElevationM !== null
          ? traceSightLine(area, observer, { ...turbine, groundElevationM })
          : null;
      return {
        ...createPlacement(eye, turbine, groundElevationM),
        ...decodeSnapshotDimensions(turbine),
        occludedHeightM: sightLine?.occludedHeightM ?? 0,
      };
    })
    .sort((first, second) => second.distanceM - first.distanceM);

  return {
    horizonProfile: observer && (await computeHorizonProfile(area, observer)),
    builtTurbines,
  };
}

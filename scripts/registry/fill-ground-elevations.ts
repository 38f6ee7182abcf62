import type { SnapshotProject } from '~/lib/public-data/snapshot-schema';
import { createMemoryReader } from '~/lib/terrain/memory-reader';
import { createTerrainModel } from '~/lib/terrain/terrain-model';

/** Includes the four samples around a position at a tile's edge. */
const LOOKUP_RADIUS_M = 200;

/**
 * Sets `groundElevationM` in place on each turbine that lacks it and has terrain, and resolves
 * with the number of turbines changed.
 */
export async function fillGroundElevations(
  projects: readonly SnapshotProject[],
  terrainBytes: Uint8Array,
): Promise<number> {
  const model = createTerrainModel(createMemoryReader(terrainBytes));
  let filledCount = 0;
  for (const turbine of projects.flatMap(({ turbines }) => turbines)) {
    if (turbine.groundElevationM != null) continue;
    const area = await model.loadArea(turbine, LOOKUP_RADIUS_M);
    const elevationM = area.getElevationM(turbine);
    if (elevationM === null) continue;
    turbine.groundElevationM = Number(elevationM.toFixed(1));
    filledCount += 1;
  }
  return filledCount;
}

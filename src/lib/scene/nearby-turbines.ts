import { type Database, TURBINE_COLUMNS } from '~/lib/database/schema';
import { getBoundsAround, getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import type { Eye } from '~/lib/projection/placement';
import type { TerrainArea } from '~/lib/terrain/terrain-area';
import { createTimeSlicer } from '~/lib/scheduling/time-slicer';

import { placeTurbine, type ProjectTurbine } from './place-turbine';
import { compareDistances, MAX_VIEW_DISTANCE_M, type SceneTurbine } from './scene';

/** Lists the planned, permitted and built public turbines within the view range of `center`. */
export async function listNearbyTurbines(
  database: Database,
  center: Position,
): Promise<ProjectTurbine[]> {
  const { south, west, north, east } = getBoundsAround(center, MAX_VIEW_DISTANCE_M);
  const rows = await database
    .selectFrom('turbine')
    .innerJoin('alternative', 'alternative.id', 'turbine.alternativeId')
    .innerJoin('project', 'project.id', 'alternative.projectId')
    .select(TURBINE_COLUMNS)
    .select(['turbine.order', 'projectId', 'project.name', 'status', 'municipality'])
    .where('source', '=', 'public')
    .where('status', 'in', ['planned', 'permitted', 'built'])
    .where((builder) => builder.between('lat', south, north))
    .where((builder) => builder.between('lon', west, east))
    .execute();
  return rows
    .filter((row) => getDistanceM(center, row) <= MAX_VIEW_DISTANCE_M)
    .map(({ order, projectId, name, status, municipality, ...turbine }) => ({
      turbine,
      number: order + 1,
      project: { id: projectId, name, source: 'public', status, municipality },
      role: status === 'built' ? 'built' : 'nearby',
    }));
}

/** Places hundreds of turbines in slices, and returns them nearest first. */
export async function placeTurbinesInSlices(
  projectTurbines: readonly ProjectTurbine[],
  eye: Eye,
  area: TerrainArea | null,
  signal?: AbortSignal,
): Promise<SceneTurbine[]> {
  const timeSlicer = createTimeSlicer(signal);
  const sceneTurbines: SceneTurbine[] = [];
  for (const projectTurbine of projectTurbines) {
    sceneTurbines.push(placeTurbine(projectTurbine, eye, area));
    await timeSlicer.yieldIfDue();
  }
  return sceneTurbines.sort(compareDistances);
}

import { getDestination } from '~/lib/geo/great-circle';
import type { Eye } from '~/lib/projection/placement';
import { getAlternative, type Project, type Turbine } from '~/lib/projects/project';
import { buildScene } from '~/lib/scene/build-scene';
import type { Scene, SceneTurbine } from '~/lib/scene/scene';
import type { TerrainArea } from '~/lib/terrain/terrain-area';

import { DEFAULT_POSITION } from '../../dev/fixture/default-position';
import { createOwnProject } from '../../dev/fixture/own-projects';

/** A turbine of the default 245 m unless stated, placed from the default position. */
export interface PolarTurbine extends Partial<Turbine> {
  bearingDeg: number;
  distanceM: number;
}

export const TEST_EYE: Eye = { ...DEFAULT_POSITION, groundElevationM: 100, eyeHeightM: 1.6 };

export function createPolarProject(turbines: readonly PolarTurbine[]): Project {
  const layout = turbines.map(({ bearingDeg, distanceM, ...fields }) => ({
    ...getDestination(DEFAULT_POSITION, bearingDeg, distanceM),
    ...fields,
  }));
  return createOwnProject({ id: 'polar', name: 'Polar layout', alternatives: { Layout: layout } });
}

export function createTestScene(
  turbines: readonly PolarTurbine[],
  eye: Eye = TEST_EYE,
  area: TerrainArea | null = null,
): Scene {
  const project = createPolarProject(turbines);
  return buildScene(project, getAlternative(project), eye, area);
}

export function createTestTurbine(
  turbine: PolarTurbine,
  eye?: Eye,
  area?: TerrainArea,
): SceneTurbine {
  const { nearestTurbine } = createTestScene([turbine], eye, area);
  if (!nearestTurbine) throw new Error('A scene of one turbine has no nearestTurbine');
  return nearestTurbine;
}

/** Spreads turbines over every bearing, from 150 m out to `maxDistanceM`, densest nearby. */
export function createCrowd(turbineCount: number, maxDistanceM = 39_000): PolarTurbine[] {
  const goldenAngleDeg = 137.508;
  return Array.from({ length: turbineCount }, (_unused, index) => ({
    bearingDeg: (index * goldenAngleDeg) % 360,
    distanceM: 150 + (maxDistanceM - 150) * (index / turbineCount),
  }));
}

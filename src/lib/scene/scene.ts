import type { Position } from '~/lib/geo/position';
import type { Direction } from '~/lib/projection/direction';
import type { Eye, Placement } from '~/lib/projection/placement';
import type { Caveat } from '~/lib/projects/caveats';
import type { Project, Turbine } from '~/lib/projects/project';
import type { TerrainQuality } from '~/lib/terrain/terrain-area';

import type { Visibility } from './visibility';

export const MAX_VIEW_DISTANCE_M = 40_000;

export interface SceneObserver extends Position {
  /** The phone's GPS altitude above sea level, used where there is no terrain. */
  altitudeM?: number | null;
}

/** `viewed` is the open project, `nearby` another planned or permitted one, `built` a marker. */
export type TurbineRole = 'viewed' | 'nearby' | 'built';

export type SceneProject = Pick<Project, 'id' | 'name' | 'source' | 'status' | 'municipality'>;

/** A turbine as seen from the scene's eye. Nothing in it depends on the camera's orientation. */
export interface SceneTurbine extends Placement {
  turbine: Turbine;
  project: SceneProject;
  role: TurbineRole;
  /** Its position in its project's layout, from 1. */
  number: number;
  tipHeightM: number;
  /** The turbine's own value, else the terrain's. */
  groundElevationM: number | null;
  /** How much of the turbine, from the ground up, terrain hides. 0 without terrain. */
  occludedHeightM: number;
  /** `occluded` beyond the view range. */
  visibility: Visibility;
  /** Of the terrain between the eye and the turbine. */
  terrainQuality: TerrainQuality;
  /** Part of that terrain is missing, so more of the turbine can be hidden. */
  hasTerrainGaps: boolean;
  baseDirection: Direction;
  hubDirection: Direction;
  tipDirection: Direction;
}

export function compareDistances(first: SceneTurbine, second: SceneTurbine): number {
  return first.distanceM - second.distanceM;
}

/** Every list of turbines is sorted by distance, nearest first. */
export interface Scene {
  project: SceneProject;
  eye: Eye;
  /** `none` when the observer has no terrain, else the coarsest towards the open project. */
  terrainQuality: TerrainQuality;
  /** The observer has terrain, but some is missing towards the open project. */
  hasTerrainGaps: boolean;
  /** The open project's turbines within the view range. */
  turbines: SceneTurbine[];
  /** The open project's other turbines. */
  outOfRangeTurbines: SceneTurbine[];
  /** The open project's nearest turbine at any distance, or null when it has none. */
  nearestTurbine: SceneTurbine | null;
  /** How many of `turbines` show at least a tip. */
  visibleCount: number;
  caveats: Caveat[];
  /** Turbines of other planned and permitted projects within the view range. */
  nearbyTurbines: SceneTurbine[];
  /** Built turbines of other projects within the view range. */
  builtTurbines: SceneTurbine[];
}

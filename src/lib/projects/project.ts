import type { Position } from '~/lib/geo/position';

export const PROJECT_STATUSES = ['planned', 'permitted', 'rejected', 'built', 'unknown'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type ProjectSource = 'public' | 'own';

/**
 * The origin of a turbine's hub height and rotor diameter: typed or imported by the user, stated
 * by the registry, derived from a total height, or the default for a turbine with no heights.
 */
export const DIMENSIONS_SOURCES = ['entered', 'registered', 'derived', 'default'] as const;
export type DimensionsSource = (typeof DIMENSIONS_SOURCES)[number];

export const MAX_TURBINE_COUNT = 100;
export const MAX_ALTERNATIVE_COUNT = 10;

export interface TurbineDimensions {
  hubHeightM: number;
  rotorDiameterM: number;
}

export const DEFAULT_DIMENSIONS: TurbineDimensions = { hubHeightM: 160, rotorDiameterM: 170 };

export interface Turbine extends Position, TurbineDimensions {
  id: string;
  groundElevationM: number | null;
  dimensionsSource: DimensionsSource;
}

export interface Alternative {
  id: string;
  name: string;
  turbines: Turbine[];
}

export interface WindInfo {
  /** The direction that the wind comes from. */
  directionDeg: number;
  source: string;
  fetchedAt: string;
}

export interface Project {
  id: string;
  source: ProjectSource;
  externalId: string | null;
  name: string;
  status: ProjectStatus;
  municipality: string | null;
  notes: string;
  activeAlternativeId: string;
  /** In display order, and never empty. */
  alternatives: Alternative[];
  wind: WindInfo | null;
  /** Turbines that the registry lists without a position, plus those that a copy left out. */
  unpositionedTurbineCount: number;
  isAppealed: boolean;
  createdAt: string;
  updatedAt: string;
}

/** What lists and the map need of a project. The turbine figures describe its active alternative. */
export interface ProjectSummary extends Pick<
  Project,
  | 'id'
  | 'source'
  | 'externalId'
  | 'name'
  | 'status'
  | 'municipality'
  | 'unpositionedTurbineCount'
  | 'updatedAt'
> {
  alternativeCount: number;
  /** Null when the active alternative has no turbines. */
  maxTipHeightM: number | null;
  turbinePositions: Position[];
}

export function getTipHeightM({ hubHeightM, rotorDiameterM }: TurbineDimensions): number {
  return hubHeightM + rotorDiameterM / 2;
}

export function isSizeAssumed({ dimensionsSource }: Pick<Turbine, 'dimensionsSource'>): boolean {
  return dimensionsSource === 'derived' || dimensionsSource === 'default';
}

/** Returns null when `turbines` is empty. */
export function getMaxTipHeightM(turbines: readonly TurbineDimensions[]): number | null {
  return turbines.length === 0 ? null : Math.max(...turbines.map(getTipHeightM));
}

/** Returns the alternative with `alternativeId`, else the project's active alternative. */
export function getAlternative(project: Project, alternativeId?: string | null): Alternative {
  const alternative =
    project.alternatives.find(({ id }) => id === alternativeId) ??
    project.alternatives.find(({ id }) => id === project.activeAlternativeId);
  if (!alternative) {
    throw new Error(
      `Project ${project.id} lacks active alternative ${project.activeAlternativeId}`,
    );
  }
  return alternative;
}

/** Planned, permitted and own projects are those that may still change a landscape. */
export function isProspective({ source, status }: Pick<Project, 'source' | 'status'>): boolean {
  return source === 'own' || status === 'planned' || status === 'permitted';
}

import { shallow } from 'zustand/shallow';

import type { Position } from '~/lib/geo/position';
import type { TurbineValues } from '~/lib/projects/create-project';
import {
  type Alternative,
  DEFAULT_DIMENSIONS,
  getAlternative,
  MAX_ALTERNATIVE_COUNT,
  MAX_TURBINE_COUNT,
  type Project,
  type Turbine,
} from '~/lib/projects/project';

// Each edit returns a new project that shares every untouched alternative and turbine with the
// old one. Undo and the editor's memoized pins and rows rely on that. Turbine edits apply to the
// active alternative, and an edit that would break a count limit returns the project unchanged.

export type TurbineSize = Pick<Turbine, 'hubHeightM' | 'rotorDiameterM' | 'dimensionsSource'>;

function updateAlternative(
  project: Project,
  alternativeId: string,
  changes: Partial<Alternative>,
): Project {
  return {
    ...project,
    alternatives: project.alternatives.map((alternative) =>
      alternative.id === alternativeId ? { ...alternative, ...changes } : alternative,
    ),
  };
}

function setTurbines(project: Project, turbines: Turbine[]): Project {
  return updateAlternative(project, project.activeAlternativeId, { turbines });
}

export function canAddTurbine(project: Project): boolean {
  return getAlternative(project).turbines.length < MAX_TURBINE_COUNT;
}

export function canAddAlternative(project: Project): boolean {
  return project.alternatives.length < MAX_ALTERNATIVE_COUNT;
}

function getTurbineSize({
  hubHeightM,
  rotorDiameterM,
  dimensionsSource,
}: TurbineSize): TurbineSize {
  return { hubHeightM, rotorDiameterM, dimensionsSource };
}

/** A new turbine takes the size of the previous one. */
export function getNextTurbineSize(project: Project): TurbineSize {
  const previous = getAlternative(project).turbines.at(-1);
  if (!previous) return { ...DEFAULT_DIMENSIONS, dimensionsSource: 'entered' };
  const size = getTurbineSize(previous);
  // The registry says nothing about the new turbine, while an assumed size stays assumed.
  return size.dimensionsSource === 'registered' ? { ...size, dimensionsSource: 'entered' } : size;
}

function addTurbine(project: Project, turbine: Turbine): Project {
  if (!canAddTurbine(project)) return project;
  return setTurbines(project, [...getAlternative(project).turbines, turbine]);
}

export function addTurbineAt(project: Project, id: string, { lat, lon }: Position): Project {
  return addTurbine(project, {
    id,
    lat,
    lon,
    groundElevationM: null,
    ...getNextTurbineSize(project),
  });
}

function updateTurbine(
  project: Project,
  turbineId: string,
  changes: Partial<TurbineValues>,
): Project {
  return setTurbines(
    project,
    getAlternative(project).turbines.map((turbine) =>
      turbine.id === turbineId ? { ...turbine, ...changes } : turbine,
    ),
  );
}

/** Replaces the turbine with the same id, else adds it. Equal values leave the project unchanged. */
export function putTurbine(project: Project, turbine: Turbine): Project {
  const existing = getAlternative(project).turbines.find(({ id }) => id === turbine.id);
  if (!existing) return addTurbine(project, turbine);
  return shallow(existing, turbine) ? project : updateTurbine(project, turbine.id, turbine);
}

/** A stored ground elevation describes the old position, so the terrain model takes over. */
export function moveTurbine(project: Project, turbineId: string, { lat, lon }: Position): Project {
  return updateTurbine(project, turbineId, { lat, lon, groundElevationM: null });
}

export function removeTurbine(project: Project, turbineId: string): Project {
  return setTurbines(
    project,
    getAlternative(project).turbines.filter(({ id }) => id !== turbineId),
  );
}

export function resizeAllTurbines(project: Project, size: TurbineSize): Project {
  return setTurbines(
    project,
    getAlternative(project).turbines.map((turbine) => ({ ...turbine, ...getTurbineSize(size) })),
  );
}

/** The first of `additions` becomes the active alternative. */
export function addAlternatives(project: Project, additions: readonly Alternative[]): Project {
  const alternatives = [...project.alternatives, ...additions];
  const [firstAddition] = additions;
  if (!firstAddition || alternatives.length > MAX_ALTERNATIVE_COUNT) return project;
  return { ...project, alternatives, activeAlternativeId: firstAddition.id };
}

export function renameActiveAlternative(project: Project, name: string): Project {
  return updateAlternative(project, project.activeAlternativeId, { name });
}

/** The preceding alternative becomes active. The last remaining one cannot be removed. */
export function removeActiveAlternative(project: Project): Project {
  const index = project.alternatives.findIndex(({ id }) => id === project.activeAlternativeId);
  const alternatives = project.alternatives.filter(({ id }) => id !== project.activeAlternativeId);
  const nextActive = alternatives[Math.max(0, index - 1)];
  return nextActive ? { ...project, alternatives, activeAlternativeId: nextActive.id } : project;
}

/** Returns the first of `formatName('A')`, `formatName('B')`… that is free, from the next index on. */
export function getNextAlternativeName(
  project: Project,
  formatName: (letter: string) => string,
): string {
  const usedNames = new Set(project.alternatives.map(({ name }) => name));
  for (let index = project.alternatives.length; ; index++) {
    const name = formatName(String.fromCharCode('A'.charCodeAt(0) + index));
    if (!usedNames.has(name)) return name;
  }
}

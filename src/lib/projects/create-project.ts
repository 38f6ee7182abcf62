import type { Alternative, Project, Turbine } from './project';

export type TurbineValues = Omit<Turbine, 'id'>;

export interface AlternativeValues {
  name: string;
  turbines: readonly TurbineValues[];
}

/** Gives the alternative and each turbine a new id, also where the values carry one. */
export function createAlternative(
  { name, turbines }: AlternativeValues,
  createId: () => string,
): Alternative {
  return {
    id: createId(),
    name,
    turbines: turbines.map((turbine) => ({ ...turbine, id: createId() })),
  };
}

/** Returns an unsaved own project with one alternative. */
export function createOwnProject(
  name: string,
  alternativeValues: AlternativeValues,
  createId: () => string,
): Project {
  const alternative = createAlternative(alternativeValues, createId);
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    source: 'own',
    externalId: null,
    name,
    status: 'unknown',
    municipality: null,
    notes: '',
    activeAlternativeId: alternative.id,
    alternatives: [alternative],
    wind: null,
    unpositionedTurbineCount: 0,
    isAppealed: false,
    createdAt,
    updatedAt: createdAt,
  };
}

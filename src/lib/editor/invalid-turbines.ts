import type { Project, Turbine } from '~/lib/projects/project';
import { getTurbineIssueCode } from '~/lib/projects/project-schema';

export interface TurbineReference {
  alternativeId: string;
  turbineId: string;
}

// Turbines are immutable, so an edit validates one turbine and not all 1,000.
const validityCache = new WeakMap<Turbine, boolean>();

export function isTurbineValid(turbine: Turbine): boolean {
  const isValid = validityCache.get(turbine) ?? getTurbineIssueCode(turbine) === null;
  validityCache.set(turbine, isValid);
  return isValid;
}

/** Lists the turbines outside the editor's ranges, which a copy of a public project can have. */
export function findInvalidTurbines({ alternatives }: Project): TurbineReference[] {
  return alternatives.flatMap(({ id: alternativeId, turbines }) =>
    turbines
      .filter((turbine) => !isTurbineValid(turbine))
      .map(({ id: turbineId }) => ({ alternativeId, turbineId })),
  );
}

import type { Project, Turbine } from './project';

/** A limit of the data that the sheet, the views and the snapshot stamp must all state. */
export type Caveat = 'derivedDimensions' | 'defaultDimensions' | 'incompleteLayout';

type LayoutFields = Pick<Project, 'status' | 'unpositionedTurbineCount'>;

/**
 * A planned project's single registered turbine is often a placeholder for a whole farm. An own
 * project has the status `unknown`, unless it is a copy, which keeps its original's.
 */
export function isLayoutIncomplete(project: LayoutFields, turbineCount: number): boolean {
  if (project.unpositionedTurbineCount > 0) return true;
  return project.status === 'planned' && turbineCount === 1;
}

export function getCaveats(project: LayoutFields, turbines: readonly Turbine[]): Caveat[] {
  const sources = new Set(turbines.map(({ dimensionsSource }) => dimensionsSource));
  const caveats: Caveat[] = [];
  if (sources.has('derived')) caveats.push('derivedDimensions');
  if (sources.has('default')) caveats.push('defaultDimensions');
  if (isLayoutIncomplete(project, turbines.length)) caveats.push('incompleteLayout');
  return caveats;
}

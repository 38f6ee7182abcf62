import {
  type AlternativeValues,
  createAlternative,
  createOwnProject,
} from '~/lib/projects/create-project';
import type { Project } from '~/lib/projects/project';
import { VALIDATION_LIMITS } from '~/lib/projects/project-schema';

import type { Layout, ProjectMetadata } from './layout';

/** Fits a file name or a cell into the length of a project's or an alternative's name. */
export function truncateName(name: string): string {
  return Array.from(name.trim()).slice(0, VALIDATION_LIMITS.maxNameLength).join('').trim();
}

/** `defaultName` names the alternative that the source leaves unnamed. */
export function getAlternativeValues(layout: Layout, defaultName: string): AlternativeValues[] {
  return layout.alternatives.map(({ name, turbines }) => ({
    name: truncateName(name ?? defaultName),
    turbines: turbines.map(({ values }) => values),
  }));
}

/** Returns an unsaved own project with new ids, so that importing never overwrites a project. */
export function createImportedProject(
  metadata: Partial<ProjectMetadata> & Pick<ProjectMetadata, 'name'>,
  alternativeValues: AlternativeValues[],
  activeAlternativeIndex: number,
  createId: () => string,
): Project {
  const activeValues = alternativeValues[activeAlternativeIndex];
  if (!activeValues) {
    throw new RangeError(`activeAlternativeIndex ${activeAlternativeIndex} has no alternative`);
  }
  const project = createOwnProject(metadata.name, activeValues, createId);
  const alternatives = alternativeValues.flatMap((values) =>
    values === activeValues ? project.alternatives : [createAlternative(values, createId)],
  );
  return { ...project, ...metadata, alternatives };
}

import { compareNames } from '~/lib/i18n/formatter';
import { isProspective, type ProjectSummary } from '~/lib/projects/project';

interface SearchEntry {
  project: ProjectSummary;
  name: string;
  nameAndMunicipality: string;
}

/** Prospective projects first, then Swedish alphabetical order. */
export type SearchIndex = readonly SearchEntry[];

/** Removes case, diacritics and punctuation, so that "tornas" equals "Tornäs". */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ø/g, 'o')
    .replace(/æ/g, 'a')
    .replace(/[\s\-–/,.()]+/g, ' ')
    .trim();
}

export function createSearchIndex(projects: readonly ProjectSummary[]): SearchIndex {
  const sortedProjects = [...projects].sort((first, second) =>
    compareNames(first.name, second.name),
  );
  const createEntry = (project: ProjectSummary): SearchEntry => {
    const name = foldText(project.name);
    return {
      project,
      name,
      nameAndMunicipality: `${name} ${foldText(project.municipality ?? '')}`,
    };
  };
  return [
    ...sortedProjects.filter(isProspective),
    ...sortedProjects.filter((project) => !isProspective(project)),
  ].map(createEntry);
}

/**
 * Returns the projects whose name and municipality together contain every word of `query`. Names
 * that start with `query` come first.
 */
export function searchProjects(index: SearchIndex, query: string): ProjectSummary[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];
  const words = foldedQuery.split(' ');
  const prefixMatches: ProjectSummary[] = [];
  const otherMatches: ProjectSummary[] = [];
  for (const { project, name, nameAndMunicipality } of index) {
    if (!words.every((word) => nameAndMunicipality.includes(word))) continue;
    (name.startsWith(foldedQuery) ? prefixMatches : otherMatches).push(project);
  }
  return prefixMatches.concat(otherMatches);
}

import type { ProjectSummary } from '~/lib/projects/project';

/** Returns the other statuses' parts of the registry area. `externalId` is `<area>:<status>`. */
export function listOtherAreaParts(
  projects: readonly ProjectSummary[],
  externalId: string | null,
): ProjectSummary[] {
  const areaPrefix = externalId?.slice(0, externalId.lastIndexOf(':') + 1);
  if (!areaPrefix) return [];
  return projects.filter(
    (project) =>
      project.externalId !== externalId && project.externalId === areaPrefix + project.status,
  );
}

import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

import { createOwnProject } from './create-project';
import { getAlternative, MAX_TURBINE_COUNT, type Project, type Turbine } from './project';
import { countCharacters, VALIDATION_LIMITS } from './project-schema';

interface CopyOptions {
  /** Follows the original's name after a space, such as "(copy)". */
  nameSuffix: string;
  alternativeName: string;
  /** Over `MAX_TURBINE_COUNT`, the turbines nearest to this position are kept. */
  referencePosition: Position;
  createId: () => string;
}

/** Shortens `name` where needed, so that the suffix fits within the name limit. */
function createCopyName(name: string, nameSuffix: string): string {
  const availableLength = VALIDATION_LIMITS.maxNameLength - countCharacters(nameSuffix) - 1;
  if (countCharacters(name) <= availableLength) return `${name} ${nameSuffix}`;
  const prefix = Array.from(name)
    .slice(0, availableLength - 1)
    .join('');
  return `${prefix.trimEnd()}… ${nameSuffix}`;
}

/** Keeps the order of `turbines`. */
function selectNearestTurbines(turbines: readonly Turbine[], position: Position): Turbine[] {
  return turbines
    .map((turbine, index) => ({ turbine, index, distanceM: getDistanceM(position, turbine) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_TURBINE_COUNT)
    .sort((first, second) => first.index - second.index)
    .map(({ turbine }) => turbine);
}

/** Returns an unsaved own copy. Turbines keep their values, also outside the editor's ranges. */
export function copyAsOwnProject(original: Project, options: CopyOptions): Project {
  const originalTurbines = getAlternative(original).turbines;
  const turbines = selectNearestTurbines(originalTurbines, options.referencePosition);
  const omittedCount = originalTurbines.length - turbines.length;
  return {
    ...createOwnProject(
      createCopyName(original.name, options.nameSuffix),
      { name: options.alternativeName, turbines },
      options.createId,
    ),
    municipality: original.municipality,
    wind: original.wind,
    // `isLayoutIncomplete` reads these two, so the copy keeps the original's caveat.
    status: original.status,
    unpositionedTurbineCount: original.unpositionedTurbineCount + omittedCount,
  };
}

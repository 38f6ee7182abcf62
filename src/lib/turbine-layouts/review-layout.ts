import { isWithinBounds, SWEDEN_BOUNDS } from '~/lib/geo/position';
import { MAX_ALTERNATIVE_COUNT, MAX_TURBINE_COUNT } from '~/lib/projects/project';
import { getTurbineIssueCode } from '~/lib/projects/project-schema';

import type { ImportedTurbine, Layout } from './layout';

/** Each code has its message at the i18n key `files.warnings.<code>`. */
export type LayoutWarningCode =
  | 'outsideSweden'
  | 'defaultSize'
  | 'derivedSize'
  | 'totalMismatch'
  | 'duplicatePosition'
  | 'needsCorrection';

export interface LayoutWarning {
  code: LayoutWarningCode;
  rowNumbers: number[];
}

/** Why a layout cannot be imported. Its message is at the i18n key `files.blockers.<code>`. */
export interface LayoutBlocker {
  code: 'noTurbines' | 'tooManyTurbines' | 'tooManyAlternatives';
  actualCount: number;
}

type TurbineCheck = (
  turbine: ImportedTurbine,
  index: number,
  turbines: ImportedTurbine[],
) => boolean;

const WARNING_CHECKS: [LayoutWarningCode, TurbineCheck][] = [
  ['outsideSweden', ({ values }) => !isWithinBounds(values, SWEDEN_BOUNDS)],
  ['defaultSize', ({ values }) => values.dimensionsSource === 'default'],
  ['derivedSize', ({ values }) => values.dimensionsSource === 'derived'],
  ['totalMismatch', ({ hasTotalMismatch }) => hasTotalMismatch],
  [
    'duplicatePosition',
    ({ values: { lat, lon } }, index, turbines) =>
      turbines.findIndex(({ values }) => values.lat === lat && values.lon === lon) < index,
  ],
  ['needsCorrection', ({ values }) => getTurbineIssueCode(values) !== null],
];

export function countTurbines({ alternatives }: Layout): number {
  return alternatives.reduce((count, { turbines }) => count + turbines.length, 0);
}

/** Lists what the user should know about turbines that will be imported. */
export function listLayoutWarnings({ alternatives }: Layout): LayoutWarning[] {
  return WARNING_CHECKS.flatMap(([code, isAffected]) => {
    const affectedTurbines = alternatives.flatMap(({ turbines }) => turbines.filter(isAffected));
    const rowNumbers = affectedTurbines.map(({ rowNumber }) => rowNumber);
    return rowNumbers.length > 0 ? [{ code, rowNumbers }] : [];
  });
}

/** `existingAlternativeCount` is that of the project that receives the layout, or 0 for a new one. */
export function findLayoutBlocker(
  { alternatives }: Layout,
  existingAlternativeCount: number,
): LayoutBlocker | null {
  if (alternatives.length === 0) return { code: 'noTurbines', actualCount: 0 };
  const alternativeCount = existingAlternativeCount + alternatives.length;
  if (alternativeCount > MAX_ALTERNATIVE_COUNT) {
    return { code: 'tooManyAlternatives', actualCount: alternativeCount };
  }
  const turbineCount = Math.max(...alternatives.map(({ turbines }) => turbines.length));
  return turbineCount > MAX_TURBINE_COUNT
    ? { code: 'tooManyTurbines', actualCount: turbineCount }
    : null;
}

/** Returns "2–4, 7" for rows 2, 3, 4 and 7. */
export function formatRowRanges(rowNumbers: number[]): string {
  const ranges: [number, number][] = [];
  for (const rowNumber of [...rowNumbers].sort((first, second) => first - second)) {
    const lastRange = ranges.at(-1);
    if (lastRange && rowNumber <= lastRange[1] + 1) lastRange[1] = rowNumber;
    else ranges.push([rowNumber, rowNumber]);
  }
  return ranges
    .map(([first, last]) => (first === last ? `${first}` : `${first}–${last}`))
    .join(', ');
}

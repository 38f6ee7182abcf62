import { type AxisHeader, getAxisHeader } from './column-headers';

type Axis = AxisHeader['axis'];

const NORTHING = String.raw`[67] \d{3} \d{3}(?:[.,]\d+)?`;
/** From 260,000 m, where Sweden begins, so that most pairs of heights do not match. */
const EASTING = String.raw`(?:2[6-9]|[3-9]\d)\d \d{3}(?:[.,]\d+)?`;
const NORTH_FIRST_PAIR = new RegExp(`(^| )(${NORTHING}) +(${EASTING})(?= |$)`);
const EAST_FIRST_PAIR = new RegExp(`(^| )(${EASTING}) +(${NORTHING})(?= |$)`);

/** Degrees with their minutes, seconds and compass letter, however they are spaced. */
const LETTER = '[NSEWOÖV]';
const ANGLE = String.raw`[\d.,]+ ?[°º](?: ?[\d.,]+ ?['′’´](?: ?[\d.,]+ ?(?:["″”]|''))?)?`;
/** A unit or a bracketed remark belongs to the word or number before it. */
const SUFFIX = String.raw`\([^)]*\)|\[[^\]]*\]|(?:m|möh|m\.ö\.h\.?|height|diameter|nr\.?)(?= |$)`;
const CELL = new RegExp(
  String.raw`(?:${LETTER} ?${ANGLE}|${ANGLE}(?: ?${LETTER})?)(?= |$)|\S+(?: +(?:${SUFFIX}))*`,
  'gi',
);

/** Returns the axis that comes first in the first line that names both, or null. */
export function findFirstAxis(lines: string[]): Axis | null {
  for (const line of lines) {
    const axisHeaders = line.split(' ').flatMap((word) => getAxisHeader(word) ?? []);
    // X and Y do not tell, since maps and GIS use them oppositely.
    const [first, second] = axisHeaders.filter(({ style }) => style === 'compass');
    if (first && second && first.axis !== second.axis) return first.axis;
  }
  return null;
}

/**
 * Splits `line` into cells, keeping a SWEREF 99 TM pair's digit groups together. Returns null when
 * either neighbour of the northing can be the easting, as in "505 172 6 610 529 290 175", and
 * `firstAxis` is unknown.
 */
export function splitSpacedLine(line: string, firstAxis: Axis | null): string[] | null {
  const patterns = [NORTH_FIRST_PAIR, EAST_FIRST_PAIR].filter((pattern) => pattern.test(line));
  if (patterns.length > 1 && firstAxis === null) return null;
  const pattern = firstAxis === 'east' ? patterns.at(-1) : patterns[0];
  const joinedLine = pattern
    ? line.replace(pattern, (_match, space: string, first: string, second: string) =>
        [space, first.replaceAll(' ', ''), ' ', second.replaceAll(' ', '')].join(''),
      )
    : line;
  return joinedLine.match(CELL) ?? [];
}

import type { ColumnRole } from './layout';

/** The north and east columns of one position are named in the same style. */
export interface AxisHeader {
  axis: 'north' | 'east';
  style: 'geographic' | 'compass' | 'cartesian';
}

/** Why a column that looks like a height was left unused. */
export type HeaderCaution = 'aboveSeaLevel' | 'otherUnit' | 'unspecifiedHeight';

// Patterns match the output of `normalizeHeader`. "h.{0,3}jd" is "höjd", also as "hoejd" or after
// a wrong encoding, and shortened names are those of shapefiles and of the public registry.
const VALUE_HEADERS: [ColumnRole, RegExp][] = [
  ['dimensionsSource', /^(?:dimensions ?source|mattens kalla)$/],
  ['alternative', /^(?:layout ?)?(?:alternative?|layout|scenario)(?: namn| name)?$/],
  // Before the hub's entry, for a name such as "Totalhöjd (navhöjd + rotorradie)".
  ['totalHeight', /^total ?(?:h.{0,3}jd|height)/],
  [
    'hubHeight',
    /nav ?h.{0,3}jd|hub ?h(?:eight|gt|t|\b)|h.{0,3}jd (?:till )?nav|^(?:nav|navets?|hub)\b.*\b(?:h.{0,3}jd|height|mark|ground)|(?:height|mark|ground) (?:nav|hub)\b|^(?:nav|hub|hh)(?: m)?$/,
  ],
  [
    'rotorDiameter',
    /rot(?:orns|or)? ?(?:dia|size|storlek|d\b)|diameter rotor|^(?:rotor|diameter|diam|rd)(?: m)?$/,
  ],
  [
    'totalHeight',
    /(?:tot(?:al)?|tip|spets|max(?:imal|imum)?|overall) ?(?:h.{0,3}jd|h(?:eight|gt|t)?\b)|h.{0,3}jd (?:over|ovan|ovanfor) mark|height above ground|^(?:total|tip|th)(?: m)?$/,
  ],
  [
    'groundElevation',
    /mark ?(?:h.{0,3}jd|niva)|terrang ?h|^(?:ground|terrain|base elev)|(?:^|hav[a-z]* )mark(?: m| moh)?$/,
  ],
];

const AXIS_HEADERS: [AxisHeader, RegExp][] = [
  [{ axis: 'north', style: 'geographic' }, /\b(?:lat|latitude?|breddgrad)\b/],
  [{ axis: 'east', style: 'geographic' }, /\b(?:lon|lng|long|longitude?|langdgrad)\b/],
  [{ axis: 'north', style: 'compass' }, /\b(?:n|nord|norr|nordlig|north|northing)\b/],
  [{ axis: 'east', style: 'compass' }, /\b(?:e|o|ost|oster|ostlig|east|easting)\b/],
  [{ axis: 'east', style: 'cartesian' }, /\bx\b/],
  [{ axis: 'north', style: 'cartesian' }, /\by\b/],
];

// After a wrong encoding, "möh" normalizes to "m h", "msh" or "m a h".
const ABOVE_SEA_LEVEL =
  /\bm ?[oas]? ?h\b|\bo ?h\b|jdm?oh|\b(?:m ?)?a ?m? ?s ?l\b|\bmsl\b|(?:\bo|over|ovan|ovanfor) ?hav|havs(?:niva|yta)|\bsea\b|\brh ?(?:2000|70)|plush|altitud|in[kc]l[a-z]* (?:mark|ground)/;
/** The gap below the rotor is named like a tip height or a ground elevation, and is neither. */
const CLEARANCE = /frigang|clearance|\b(?:lower|lowest|min|minimum|lagsta|nedre)\b.*(?:tip|spets)/;
const OTHER_UNIT = /\b(?:ft|feet|fot|km|dm|cm|mm)\b/;
const UNSPECIFIED_HEIGHT =
  /^(?:z|h.{0,3}jd|height|elev|elevation|altitude|tornh.{0,3}jd|tower height)\b/;
const POSITION = /koord|coord|position|\bwkt\b|geometr|sweref|wgs|\brt ?90/;
const LABEL_OR_UNIT = /^(?:verk|vindkraftverk|turbine?|wtg|namn|name|id|nr|m|meter|grader|deg)\b/;

/** Longer text is a title or a note. */
const MAX_HEADER_LENGTH = 100;

/** Returns lower-case words without diacritics: "navHöjd_(m)" becomes "nav hojd m". */
function normalizeHeader(header: string): string {
  if (header.length > MAX_HEADER_LENGTH) return '';
  return header
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/koord|coord|sweref|wgs/g, ' $&')
    .replace(/\+ ?(?=h)/, ' plus')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

function matchValueRole(name: string): ColumnRole | null {
  if (CLEARANCE.test(name)) return null;
  return VALUE_HEADERS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}

export function isAboveSeaLevel(header: string): boolean {
  return ABOVE_SEA_LEVEL.test(normalizeHeader(header));
}

export function getHeaderCaution(header: string): HeaderCaution | null {
  const name = normalizeHeader(header);
  const role = matchValueRole(name);
  if (!role) return UNSPECIFIED_HEIGHT.test(name) ? 'unspecifiedHeight' : null;
  if (OTHER_UNIT.test(name)) return 'otherUnit';
  return role !== 'groundElevation' && ABOVE_SEA_LEVEL.test(name) ? 'aboveSeaLevel' : null;
}

/** Returns the role that `header` names, other than a coordinate's. */
export function getValueRole(header: string): ColumnRole | null {
  return getHeaderCaution(header) ? null : matchValueRole(normalizeHeader(header));
}

/** X and Y get the axes that GIS gives them. The values decide where they can. */
export function getAxisHeader(header: string): AxisHeader | null {
  const name = normalizeHeader(header);
  if (matchValueRole(name) || ABOVE_SEA_LEVEL.test(name)) return null;
  return AXIS_HEADERS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}

/** Whether `text` can be a turbine table's column name, or a unit below one. */
export function isKnownHeader(text: string): boolean {
  const name = normalizeHeader(text);
  const patterns = [POSITION, LABEL_OR_UNIT, ABOVE_SEA_LEVEL, OTHER_UNIT, UNSPECIFIED_HEIGHT];
  return (
    matchValueRole(name) !== null ||
    AXIS_HEADERS.some(([, pattern]) => pattern.test(name)) ||
    patterns.some((pattern) => pattern.test(name))
  );
}

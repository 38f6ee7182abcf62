import type { CoordinateAxis, CoordinateError } from './coordinate-result';

/** One half of a position, as written. */
export interface CoordinateValue {
  /** Decimal degrees, or metres in a grid. */
  number: number;
  isGrid: boolean;
  /** From a compass letter or a label. X and Y name no axis: maps and GIS use them oppositely. */
  axis: CoordinateAxis | 'x' | 'y' | null;
  /** The count of degree, minute and second parts that only spaces separate, or 1. */
  spacedPartCount: number;
  /** Set when the syntax is valid but the parts contradict each other. */
  error: CoordinateError | null;
}

interface AxisWord {
  pattern: RegExp;
  axis: NonNullable<CoordinateValue['axis']>;
  /** Set for a compass direction. */
  sign?: 1 | -1;
}

const AXIS_WORDS: AxisWord[] = [
  { pattern: /^(?:lat|latitude?|bredd|breddgrad|northing)$/, axis: 'lat' },
  { pattern: /^(?:lon|lng|long|longitude?|längd|längdgrad|easting)$/, axis: 'lon' },
  { pattern: /^(?:n|north|nord|norr|nordlig)$/, axis: 'lat', sign: 1 },
  { pattern: /^(?:s|south|syd|söder|sydlig)$/, axis: 'lat', sign: -1 },
  { pattern: /^(?:e|o|ö|east|[oö]st|öster|[oö]stlig)$/, axis: 'lon', sign: 1 },
  { pattern: /^(?:w|v|west|väst|väster|västlig)$/, axis: 'lon', sign: -1 },
  { pattern: /^x$/, axis: 'x' },
  { pattern: /^y$/, axis: 'y' },
];

const WORD = /[a-zåäö]+/g;
const WORDS_AROUND_NUMBER = /^((?:[a-zåäö]+[ .:=]*){0,2}?)([+-]?) ?(\d[\d .,:°'"]*)([a-zåäö]*)$/;
const DECIMAL = /^(\d+(?:[.,]\d+)?) ?(°?)$/;
const GROUPED_METRES = /^(\d{3}([ .,'])\d{3}|\d([ .,'])\d{3}\3\d{3}|\d{2} \d{3})(?:[.,](\d+))?$/;
const DEGREES_MINUTES = /^(\d{1,3})(?: ?[°:] ?| )(\d{1,2}(?:[.,]\d+)?) ?'?$/;
const DEGREES_MINUTES_SECONDS =
  /^(\d{1,3})(?: ?[°:] ?| )(\d{1,2})(?: ?[':] ?| )(\d{1,2}(?:[.,]\d+)?) ?"?$/;

/** No angle is this large, and no Swedish grid value is smaller. */
const MIN_GRID_VALUE_M = 10_000;

type Magnitude = Omit<CoordinateValue, 'axis'>;

function parseDigits(digits: string): number {
  return Number(digits.replace(',', '.'));
}

function parseGroupedMetres(text: string): Magnitude | null {
  const [, groupedDigits, separator = ' ', , decimals = '0'] = GROUPED_METRES.exec(text) ?? [];
  if (!groupedDigits) return null;
  const number = Number(`${groupedDigits.replace(/\D/g, '')}.${decimals}`);
  // "151.209" is a longitude, while "433.369" can only be an easting.
  const isAngle = separator !== ' ' && number < 200_000;
  return isAngle ? null : { number, isGrid: true, spacedPartCount: 1, error: null };
}

function parseDecimalMagnitude(text: string): Magnitude | null {
  const [, digits, degreeSign] = DECIMAL.exec(text) ?? [];
  if (!digits) return null;
  const number = parseDigits(digits);
  const isGrid = !degreeSign && number >= MIN_GRID_VALUE_M;
  return { number, isGrid, spacedPartCount: 1, error: null };
}

function parseSexagesimal(text: string): Magnitude | null {
  const match = DEGREES_MINUTES_SECONDS.exec(text) ?? DEGREES_MINUTES.exec(text);
  if (!match) return null;
  const parts = match.slice(1).map(parseDigits);
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  return {
    number: degrees + minutes / 60 + seconds / 3600,
    isGrid: false,
    spacedPartCount: /[°:'"]/.test(text) ? 1 : parts.length,
    // Software that rounds the seconds writes 60.0, so only a larger value is an error.
    error: minutes >= 60 || seconds > 60 ? 'minutesRange' : null,
  };
}

function findAxisWord(word: string): AxisWord | undefined {
  return AXIS_WORDS.find(({ pattern }) => pattern.test(word));
}

/** Whether normalized `text` has a word or symbol that no coordinate spelling uses. */
export function hasUnknownText(text: string): boolean {
  if (/[^\da-zåäö .,;:=°'"+-]/.test(text)) return true;
  return (text.match(WORD) ?? []).some((word) => !findAxisWord(word));
}

/** Parses the output of `normalizeCoordinateText`. Returns null unless all of it is one value. */
export function parseCoordinateValue(text: string): CoordinateValue | null {
  const [, prefix = '', sign, numberText, suffix = ''] = WORDS_AROUND_NUMBER.exec(text) ?? [];
  if (!numberText) return null;
  const digits = numberText.trim();
  const magnitude =
    parseGroupedMetres(digits) ?? parseDecimalMagnitude(digits) ?? parseSexagesimal(digits);
  if (!magnitude) return null;

  const words = (`${prefix} ${suffix}`.match(WORD) ?? []).map(findAxisWord);
  const axis = words[0]?.axis ?? null;
  if (words.some((word) => word?.axis !== axis)) return null;
  const compassSigns = words.flatMap((word) => word?.sign ?? []);
  if (compassSigns.length > 1) return null;

  const isNegative = sign === '-' || compassSigns[0] === -1;
  return {
    ...magnitude,
    number: isNegative ? -magnitude.number : magnitude.number,
    axis,
    error: sign === '-' && compassSigns.length > 0 ? 'signWithLetter' : magnitude.error,
  };
}

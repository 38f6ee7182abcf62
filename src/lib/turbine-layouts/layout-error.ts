import { MAX_ALTERNATIVE_COUNT, MAX_TURBINE_COUNT } from '~/lib/projects/project';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The refusal messages interpolate these by name. */
export const IMPORT_LIMITS = {
  maxFileSizeMb: 5,
  maxUnpackedSizeMb: 50,
  /** Twice the turbines of the largest project, so that no importable table reaches it. */
  maxRowCount: 2 * MAX_ALTERNATIVE_COUNT * MAX_TURBINE_COUNT,
  maxColumnCount: 200,
  maxTurbineCount: MAX_TURBINE_COUNT,
  maxAlternativeCount: MAX_ALTERNATIVE_COUNT,
} as const;

/** Each code has its message at the i18n key `files.errors.<code>`. */
export type LayoutErrorCode =
  | 'empty'
  | 'emptyClipboard'
  | 'unreadable'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'unsupportedFormat'
  | 'legacyWorkbook'
  | 'damagedWorkbook'
  | 'unclosedQuote'
  | 'invalidJson'
  | 'notGeoJson'
  | 'unsupportedCrs'
  | 'newerVersion'
  | 'damagedProject'
  | 'noTable';

/** The refusal of a whole file or pasted text. */
export class LayoutError extends Error {
  readonly code: LayoutErrorCode;
  /** The row number, field or name that the user's message quotes. */
  readonly detail: string;

  constructor(code: LayoutErrorCode, detail = '') {
    super(`Layout rejected: ${code} ${detail}`.trim());
    this.code = code;
    this.detail = detail;
  }
}

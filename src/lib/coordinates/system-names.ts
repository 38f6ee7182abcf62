import type { CoordinateError } from './coordinate-result';

export type UnsupportedSystem = Extract<CoordinateError, 'rt90' | 'localSweref' | 'otherSystem'>;

const SUPPORTED_NAME =
  /wgs[ _-]?84|sweref[ _-]?(?:99)?[ _-]?(?:tm)?|epsg[ :_]*(?:3006|4326|4619|5845)(?!\d)/g;

/** The twelve local zones are named after their central meridian in degrees and minutes. */
const LOCAL_ZONE_NAME =
  /sweref[ _-]?99[ _-]?(?:12 ?00|13 ?30|14 ?15|15 ?00|15 ?45|16 ?30|17 ?15|18 ?00|18 ?45|20 ?15|21 ?45|23 ?15)(?![\d.]|,\d)|epsg[ :_]*30(?:0[7-9]|1[0-8])(?!\d)/;
const RT90_NAME = /(?:^|[^a-z])rt[ _-]?90(?!\d)|epsg[ :_]*(?:30(?:19|2[0-4])|2400)(?!\d)/;
const OTHER_NAME = /(?:^|[^a-z])(?:utm|mgrs)(?![a-z])|epsg[ :_]*\d/;

/** Removes the names of WGS 84 and SWEREF 99 TM from lower-case `text`. */
export function removeSupportedSystemNames(text: string): string {
  return text.replace(SUPPORTED_NAME, ' ');
}

/** Returns the unsupported coordinate system that lower-case `text` names, or null. */
export function findUnsupportedSystem(text: string): UnsupportedSystem | null {
  if (RT90_NAME.test(text)) return 'rt90';
  if (LOCAL_ZONE_NAME.test(text)) return 'localSweref';
  return OTHER_NAME.test(removeSupportedSystemNames(text)) ? 'otherSystem' : null;
}

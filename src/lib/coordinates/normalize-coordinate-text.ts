import { acceptValue, type CoordinateResult, rejectValue } from './coordinate-result';
import { findUnsupportedSystem, removeSupportedSystemNames } from './system-names';

/** Several times the longest real spelling. It bounds the cost of trying every split. */
const MAX_TEXT_LENGTH = 200;

const SYMBOL_REPLACEMENTS: [RegExp, string][] = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, ''],
  [/[\t\r\n]+/g, ';'],
  [/\s/g, ' '],
  [/[−–‑]/g, '-'],
  [/[º˚⁰]/g, '°'],
  [/[′’‘´`ʼʹ]/g, "'"],
  [/[″“”˝ʺ]|''/g, '"'],
];

const SYNTAX_REPLACEMENTS: [RegExp, string][] = [
  // Well-known text puts the east value first, and may end with a height.
  [/^(?:multi)?point ?z? ?\(+ ?([\d.-]+) ([\d.-]+)(?: [\d.-]+)? ?\)+$/, 'lon $1; lat $2'],
  [/^geo:|[ -]?(?:koord(?:inat(?:er)?)?|coordinates?|position|decimal)|\b(?:gps|ddm?|dms)\b/g, ' '],
  // A legend such as "(nord, öst)", which Swedish map services put before the values.
  [/(?:^|[ (])(?:n|nord|lat[a-z]*) ?[,/] ?(?:e|öst|lng|lon[a-z]*)[):]/, ' '],
  [/(^|[ ,;[{])(["'])([^"'°]+)\2/g, '$1$3'],
  [/[()[\]{}<>]/g, ' '],
  [/[/|]| - /g, ';'],
  [/(\d{3}) ?m(?![a-zåäö\d])/g, '$1 '],
  // A tab or line break between a label and its value does not separate the two values.
  [/(^|;) *([a-zåäö]+:?) *;/g, '$1$2 '],
  [/ +/g, ' '],
  [/^[ ,;:"']+|[ ,;.]+$/g, ''],
];

function applyReplacements(text: string, replacements: [RegExp, string][]): string {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

/**
 * Reduces `text` to lower case, plain symbols and single spaces, without brackets and system names.
 * Rejects text that is empty, too long, or names an unsupported coordinate system.
 */
export function normalizeCoordinateText(text: string): CoordinateResult<string> {
  const trimmedText = text.trim();
  if (trimmedText === '') return rejectValue('empty');
  if (trimmedText.length > MAX_TEXT_LENGTH) return rejectValue('unknownText');
  const plainText = applyReplacements(trimmedText.normalize().toLowerCase(), SYMBOL_REPLACEMENTS);
  const unsupportedSystem = findUnsupportedSystem(plainText);
  if (unsupportedSystem) return rejectValue(unsupportedSystem);
  return acceptValue(applyReplacements(removeSupportedSystemNames(plainText), SYNTAX_REPLACEMENTS));
}

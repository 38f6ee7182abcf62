/** Digits in groups of three, separated by spaces, or without grouping. */
const DECIMAL_PATTERN = /^[+-]?(?:(?:\d{1,3}(?:\s\d{3})+|\d+)(?:[.,]\d*)?|[.,]\d+)$/;

/**
 * Reads a whole text as a number, with a decimal comma or point, spaces between thousands and a
 * typographic minus sign. Returns null for anything else, such as `12abc`, `1e3` or an empty text.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim().replace(/^[−–]/, '-');
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(/\s/g, '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

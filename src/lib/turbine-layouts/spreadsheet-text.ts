// A spreadsheet evaluates a cell that starts with one of these characters, unless an apostrophe
// precedes it. Text that already starts with apostrophes gets one more, so that it reads back.
const FORMULA_START = /^'*\s*[=+\-@]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

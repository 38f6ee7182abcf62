/** Replaces each space in `text` with a non-breaking one, so that a line wraps around it. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

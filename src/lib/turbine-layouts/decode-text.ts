import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** chardet runs 27 recognizers over its input, which takes seconds for a megabyte on a phone. */
const SAMPLE_SIZE_BYTES = 8192;

/**
 * What Excel, Notepad and GIS software write in Sweden, most specific first. chardet has no option
 * to limit its candidates, and a table has so few words that its `detect` takes some Swedish ones
 * for ISO-8859-2 or Shift_JIS. It always lists ASCII, which is decoded as Windows-1252.
 */
const CANDIDATE_ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'ASCII'];

export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes.subarray(0, SAMPLE_SIZE_BYTES));
  const encoding = CANDIDATE_ENCODINGS.find((candidate) =>
    matches.some(({ name }) => name === candidate),
  );
  return legacyHookDecode(bytes, encoding);
}

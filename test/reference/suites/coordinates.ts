import { parseCoordinatePair } from '~/lib/coordinates/parse-coordinates';
import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';

import type { SuiteContext, SuiteResult } from '../suite';

const TOLERANCE_M = 2;

interface CoordinateCase {
  text: string;
  /** Null when the text must be rejected. */
  expected: Position | null;
}

export async function runSuite(context: SuiteContext): Promise<SuiteResult> {
  const cases = context.readCases<CoordinateCase[]>('coordinates.json');
  const failures: string[] = [];
  let maxErrorM = 0;
  for (const { text, expected } of cases) {
    const { value, error } = parseCoordinatePair(text);
    const errorM = value && expected ? getDistanceM(value, expected) : Infinity;
    if (errorM <= TOLERANCE_M) maxErrorM = Math.max(maxErrorM, errorM);
    else if (value || expected) {
      const [actualText, expectedText] = [JSON.stringify(error ?? value), JSON.stringify(expected)];
      failures.push(`${JSON.stringify(text)}: expected ${expectedText}, received ${actualText}`);
    }
  }
  const passedCount = cases.length - failures.length;
  return {
    summary: `${passedCount} of ${cases.length} cases, maximum error ${maxErrorM.toFixed(2)} m`,
    failures,
  };
}

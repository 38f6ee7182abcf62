import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getDistanceM } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import type { TurbineDimensions } from '~/lib/projects/project';
import { readLayoutFile } from '~/lib/turbine-layouts/read-layout';

import { getInitialLayout, openPickedFile } from '../../support/layout-files';
import type { SuiteContext, SuiteResult } from '../suite';

const TOLERANCE_M = 2;

type ExpectedTurbine = Position & TurbineDimensions;

/** Returns the largest position error, and throws at the first difference beyond the tolerance. */
async function compareFile(filePath: string, expectedTurbines: ExpectedTurbine[]): Promise<number> {
  const layout = getInitialLayout(await readLayoutFile(openPickedFile(filePath)));
  const turbines = layout.alternatives.flatMap((alternative) => alternative.turbines);
  if (turbines.length !== expectedTurbines.length) {
    const rejections = JSON.stringify(layout.rejectedRows);
    throw new Error(
      `expected ${expectedTurbines.length} turbines, read ${turbines.length}; rejected ${rejections}`,
    );
  }
  const errorsM = turbines.map(({ rowNumber, values }, index) => {
    const expected = expectedTurbines[index];
    const hasExpectedSize =
      values.hubHeightM === expected?.hubHeightM &&
      values.rotorDiameterM === expected.rotorDiameterM;
    const errorM = hasExpectedSize ? getDistanceM(values, expected) : Infinity;
    if (errorM <= TOLERANCE_M) return errorM;
    throw new Error(
      `row ${rowNumber}: expected ${JSON.stringify(expected)}, read ${JSON.stringify(values)}`,
    );
  });
  return Math.max(...errorsM);
}

export async function runSuite(context: SuiteContext): Promise<SuiteResult> {
  const expectedTurbines = context.readCases<ExpectedTurbine[]>('turbine-layouts.json');
  const directory = context.getReferencePath('turbine-layouts');
  const fileNames = readdirSync(directory);
  const failures: string[] = [];
  let maxErrorM = 0;
  for (const fileName of fileNames) {
    try {
      maxErrorM = Math.max(
        maxErrorM,
        await compareFile(path.join(directory, fileName), expectedTurbines),
      );
    } catch (error) {
      failures.push(`${fileName}: ${String(error)}`);
    }
  }
  const passedCount = fileNames.length - failures.length;
  return {
    summary: `${passedCount} of ${fileNames.length} files, maximum error ${maxErrorM.toFixed(2)} m`,
    failures: fileNames.length > 0 ? failures : [`${directory} has no files`],
  };
}

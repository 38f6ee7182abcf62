import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { RunSuite, SuiteContext } from './suite';

const SUITES_DIRECTORY = path.join(__dirname, 'suites');
const MAX_PRINTED_FAILURE_COUNT = 20;

function getDirectory(variableName: string): string {
  const directory = process.env[variableName];
  if (!directory || !existsSync(directory)) {
    throw new Error(`${variableName} must name an existing directory, but is "${directory ?? ''}"`);
  }
  return directory;
}

const context: SuiteContext = {
  getReferencePath: (relativePath) => path.join(getDirectory('REFERENCE_DIRECTORY'), relativePath),
  readCases: (fileName) => JSON.parse(readFileSync(context.getReferencePath(fileName), 'utf8')),
  getTerrainDirectory: () => getDirectory('TERRAIN_DIRECTORY'),
};

async function runSuites(requestedNames: string[]): Promise<void> {
  const knownNames = readdirSync(SUITES_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const names = requestedNames.length > 0 ? requestedNames : knownNames;
  let failedCount = 0;
  for (const name of names) {
    if (!knownNames.includes(name)) {
      throw new Error(`Unknown suite "${name}"; expected one of ${knownNames.join(', ')}`);
    }
    const { runSuite } = (await import(`./suites/${name}.ts`)) as { runSuite: RunSuite };
    const { summary, failures } = await runSuite(context);
    console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${name}: ${summary}`);
    for (const failure of failures.slice(0, MAX_PRINTED_FAILURE_COUNT)) console.log(`  ${failure}`);
    if (failures.length > 0) failedCount += 1;
  }
  console.log(`reference: ${names.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

runSuites(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

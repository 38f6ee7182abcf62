import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithPreview } from './harness/run-with-preview';

/** Runs the test files whose names contain one of the arguments, or all of them. */
async function runBrowserTests(): Promise<number> {
  const filters = process.argv.slice(2);
  const testPaths = readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.ts'))
    .filter((name) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
    .map((name) => path.join(__dirname, name));
  if (testPaths.length === 0) throw new Error(`No browser test file matches ${filters.join(', ')}`);

  return runWithPreview(async () => {
    // One file at a time, since software WebGL alone occupies two cores.
    const nodeArguments = [
      '--import',
      'tsx',
      '--test',
      '--test-concurrency=1',
      '--test-reporter=spec',
    ];
    const testProcess = spawn(process.execPath, [...nodeArguments, ...testPaths], {
      stdio: 'inherit',
    });
    await once(testProcess, 'exit');
    return testProcess.exitCode ?? 1;
  });
}

void runBrowserTests().then((exitCode) => {
  process.exitCode = exitCode;
});

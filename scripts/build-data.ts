import { parseArgs } from 'node:util';

import { buildBundledData } from './registry/build-bundled-data';

const USAGE =
  'Usage: npm run data:build -- --registry-file FILE [--terrain-directory DIRECTORY] [--output-directory DIRECTORY]';

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'registry-file': { type: 'string' },
      'terrain-directory': { type: 'string' },
      'output-directory': { type: 'string', default: 'assets/data' },
    },
  });
  if (!values['registry-file']) throw new Error(`--registry-file is required.\n${USAGE}`);
  const report = await buildBundledData({
    registryFile: values['registry-file'],
    terrainDirectory: values['terrain-directory'] ?? null,
    outputDirectory: values['output-directory'],
  });
  console.log(report);
}

runCommand().catch((error: Error) => {
  console.error(`data:build failed: ${error.message}\nThe previous output is unchanged.`);
  process.exitCode = 1;
});

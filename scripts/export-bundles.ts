import { spawnSync } from 'node:child_process';

import { OUTPUT_DIRECTORY, PLATFORMS, readExportedBundles } from './bundles/exported-bundles';
import { findBundleFaults } from './bundles/find-bundle-faults';

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
if (status !== 0) process.exit(status ?? 1);

const bundles = readExportedBundles();
for (const { platform, sizeBytes, sourcePaths } of bundles) {
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sourcePaths.length} modules`);
}

const faults = bundles.flatMap(findBundleFaults);
if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exit(1);
}
console.log('Neither bundle contains a module from dev/, test/, maplibre-gl or sql.js.');

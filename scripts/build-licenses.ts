import { writeFileSync } from 'node:fs';

import { dependencies } from '../package.json';
import { readExportedBundles } from './bundles/exported-bundles';
import { createLicenseList, getPackageDirectory } from './licenses/create-license-list';

// Run `npm run export` first: its source maps list the packages in the bundles. The direct
// dependencies are added, since some of them ship only native code.
const OUTPUT_FILE = 'src/lib/licenses/licenses.json';

const modulePaths = readExportedBundles().flatMap(({ sourcePaths }) => sourcePaths);
const packageDirectories = new Set([
  ...modulePaths.flatMap((modulePath) => getPackageDirectory(modulePath) ?? []),
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
]);
const licenseList = createLicenseList([...packageDirectories]);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(licenseList, null, 2)}\n`);
console.log(`Wrote ${licenseList.packages.length} packages to ${OUTPUT_FILE}`);

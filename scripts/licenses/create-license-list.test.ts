import licenseList from '~/lib/licenses/licenses.json';

import { dependencies } from '../../package.json';
import { createLicenseList, getPackageDirectory } from './create-license-list';

test.each([
  ['/node_modules/axios/index.js', 'node_modules/axios'],
  ['/node_modules/@gorhom/portal/src/index.ts', 'node_modules/@gorhom/portal'],
  ['/node_modules/expo/node_modules/buffer/index.js', 'node_modules/expo/node_modules/buffer'],
  ['/src/entry.tsx', null],
])('module %s belongs to %s', (modulePath, expectedDirectory) => {
  expect(getPackageDirectory(modulePath)).toBe(expectedDirectory);
});

test('copyright lines are stored with the package, apart from the shared terms', () => {
  const { packages, texts } = createLicenseList(['node_modules/react']);

  expect(packages).toEqual([
    { name: 'react', license: 'MIT', copyright: expect.stringContaining('Meta Platforms') },
  ]);
  expect(texts.MIT).toContain('Permission is hereby granted');
  expect(texts.MIT).not.toContain('Meta Platforms');
});

test('a font package is listed under the licence of its font files', () => {
  const { texts } = createLicenseList(['node_modules/@expo-google-fonts/sora']);

  expect(texts['OFL-1.1']).toContain('SIL OPEN FONT LICENSE');
});

test('licenses.json lists every dependency (npm run licenses:build updates it)', () => {
  const listedNames = licenseList.packages.map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

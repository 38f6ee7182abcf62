import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIGURATION_PATHS = [
  'app.config.ts',
  'package.json',
  'assets/images',
  'assets/locales',
  'src/theme/palettes.json',
];
const EXPECTED_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

let projectDirectory;

function runExpo(commandArguments, environment) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const findPurposeKeys = (text) => text.match(/NS\w+UsageDescription/g).sort();

/** Returns the permissions after Gradle's merge of the app's and the libraries' manifests. */
function listAndroidPermissions() {
  const libraryManifests = readdirSync('node_modules')
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(`node_modules/${name}`).map((child) => `${name}/${child}`)
        : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const elements = [readGeneratedFile('android/app/src/main/AndroidManifest.xml'), libraryManifests]
    .join('')
    .match(/<uses-permission[^>]*>/g);
  const getName = (element) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)[1];
  const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'vindsikt-prebuild-'));
  for (const sourcePath of CONFIGURATION_PATHS) {
    cpSync(sourcePath, path.join(projectDirectory, sourcePath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android has only the permissions that the app uses', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the camera, foreground location, motion and add-only photos', () => {
  // The development client adds this key, and its build phase removes it from release builds.
  const keys = findPurposeKeys(readGeneratedFile('ios/Vindsikt/Info.plist')).filter(
    (key) => key !== 'NSLocalNetworkUsageDescription',
  );
  expect(keys).toEqual(EXPECTED_PURPOSE_KEYS);
});

test('iOS has no background mode', () => {
  expect(readGeneratedFile('ios/Vindsikt/Info.plist')).not.toContain('UIBackgroundModes');
});

test.each(['en', 'sv'])('each purpose string exists in language %s', (language) => {
  const strings = readGeneratedFile(`ios/Vindsikt/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(findPurposeKeys(strings)).toEqual(EXPECTED_PURPOSE_KEYS);
});

test('Android is locked to portrait', () => {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:screenOrientation="portrait"');
});

test('the token and the snapshot URL come from the environment', () => {
  const environment = { MAPBOX_ACCESS_TOKEN: ' pk.test ', SNAPSHOT_URL: 'https://example.test/a' };
  expect(JSON.parse(runExpo(['config', '--json'], environment)).extra).toMatchObject({
    mapboxAccessToken: 'pk.test',
    snapshotUrl: 'https://example.test/a',
  });
});

test('a secret Mapbox token is refused', () => {
  expect(() => runExpo(['config'], { MAPBOX_ACCESS_TOKEN: 'sk.test' })).toThrow(
    'MAPBOX_ACCESS_TOKEN must start with "pk."',
  );
});

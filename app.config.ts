import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import packageJson from './package.json';
import palettes from './src/theme/palettes.json';

const APPLICATION_ID = 'se.vindsikt.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const purposeStrings = englishLocale.ios;

/** Returns an empty string for an unset variable, and throws when a value lacks `prefix`. */
function readSetting(name: string, prefix: string): string {
  const value = process.env[name]?.trim() ?? '';
  if (value && !value.startsWith(prefix)) {
    throw new Error(`${name} must start with "${prefix}"; see .env.example`);
  }
  return value;
}

const config: ExpoConfig = {
  name: 'Vindsikt',
  slug: 'vindsikt',
  scheme: 'vindsikt',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', sv: './assets/locales/sv.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon-foreground.png',
    },
    // Without it, Android 12 and later deliver orientation at 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    '@rnmapbox/maps',
    // iOS 27 terminates an app that has not adopted the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'sv'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/images/splash.png', backgroundColor: palettes.dark.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: purposeStrings.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposeStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // This plugin and the next write the same key, and iOS aborts when it is missing.
        motionUsagePermission: purposeStrings.NSMotionUsageDescription,
      },
    ],
    ['expo-sensors', { motionPermission: purposeStrings.NSMotionUsageDescription }],
    [
      'expo-media-library',
      {
        savePhotosPermission: purposeStrings.NSPhotoLibraryAddUsageDescription,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
  ],
  extra: {
    // The token is readable in the app package, so a secret ("sk.") one is refused.
    mapboxAccessToken: readSetting('MAPBOX_ACCESS_TOKEN', 'pk.'),
    // Release builds on both platforms refuse plain HTTP.
    snapshotUrl: readSetting('SNAPSHOT_URL', 'https://'),
  },
};

export default config;

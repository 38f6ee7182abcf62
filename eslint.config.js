const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Modules that need a phone. Only `src/native/` may import them. */
const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@rnmapbox/maps',
  'expo-asset',
  'expo-camera',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-media-library',
  'expo-sensors',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-view-shot',
];

const SIZE_RESTRICTIONS = [
  { name: 'zod', message: "Import 'zod/mini', which is smaller." },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import 'lucide-react-native/icons/<name>', so that unused icons are not bundled.",
  },
];

const NODE_RESTRICTION = { group: ['node:*'], message: 'The phone has no Node modules.' };
const DEVICE_RESTRICTION = {
  group: DEVICE_MODULES,
  message: 'Reach the device through useServices(); only src/native/ imports this module.',
};

function restrictZone(target, from, message) {
  return { target, from, message };
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: SIZE_RESTRICTIONS, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Node scripts are not bundled, so they can read the environment by a computed name.
    files: ['{scripts,test}/**/*.ts'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      ...restrictImports(NODE_RESTRICTION, DEVICE_RESTRICTION),
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictZone('./src', ['./dev', './test', './scripts'], 'The app ships without it.'),
            restrictZone(
              [
                './src/app',
                './src/components',
                './src/lib',
                './src/services',
                './src/theme',
                './src/application.tsx',
              ],
              './src/native',
              'Only src/entry.tsx imports src/native/.',
            ),
            restrictZone(
              './src/lib',
              './src/components',
              'Dependencies run app → components → lib.',
            ),
            restrictZone(
              ['./src/lib', './src/components'],
              './src/app',
              'Dependencies run app → components → lib.',
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['src/native/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: restrictImports(NODE_RESTRICTION),
  },
]);

// Packages that ship only ES modules or JSX. Each entry is a prefix of a directory name.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@rnmapbox',
  '@shopify/flash-list',
  'lucide-react-native',
  'kysely',
  'supercluster',
  'kdbush',
  'd3-polygon',
  'react-error-boundary',
  'suncalc',
  '@exodus',
];

const sharedConfig = {
  // A global lookup is slow in Jest's sandbox, and the terrain code makes millions of these.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const reactNativeConfig = { ...sharedConfig, transform: { '\\.mjs$': 'babel-jest' } };

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a route file also transforms every screen when the cache is cold.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/lib,scripts,test/data,dev}/**/*.test.ts'],
      transform: {
        '\\.(m?js|tsx?)$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    {
      ...reactNativeConfig,
      displayName: 'app',
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        // The entry that Metro uses. The CommonJS build's worklets capture all of react-native.
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
        // Likewise. The worklets plugin does not recognize the CommonJS build's gesture callbacks.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...reactNativeConfig,
      displayName: `native-${platform}`,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/src/native/**/*.test.{ts,tsx}'],
    })),
  ],
};

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Expo replaces `fetch` with a native module that Jest mocks; the tests need real requests.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Keeps firebase-admin from probing for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const IGNORED_PATHS = ['<rootDir>/build/', '<rootDir>/dist/'];
const INTEGRATION_DIRECTORIES = 'rules,functions,client,contract';

/** Packages that ship ES modules or untranspiled source. Each entry is a name prefix. */
const NODE_ESM_PACKAGES = ['jose/', 'saxen/'];
const NATIVE_SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'firebase/',
  '@firebase',
  'react-error-boundary',
  'saxen/',
  'uuid/',
];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns: IGNORED_PATHS,
    transform: {
      '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${NODE_ESM_PACKAGES.join('|')})`],
  };
}

function createAppProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}', '<rootDir>/src/**/*.test.tsx'],
    modulePathIgnorePatterns: IGNORED_PATHS,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setupApp.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_SOURCE_PACKAGES.join('|')})`,
      // The remaining patterns exclude Babel's own plugins.
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      // The React Native build listens through XMLHttpRequest, which the preset does not provide.
      '^@firebase/firestore$': require.resolve('@firebase/firestore'),
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  // The tests share one set of emulators, which more workers would only queue on.
  maxWorkers: 2,
  // Each app test file leaves about 200 MB in its process.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{packages,functions,website}/**/*.test.{ts,tsx}',
      '<rootDir>/{src,dev,bench,test/unit}/**/*.test.ts',
      '<rootDir>/*.test.ts',
    ]),
    {
      ...createNodeProject('integration', [
        `<rootDir>/test/{${INTEGRATION_DIRECTORIES}}/**/*.test.{ts,tsx}`,
      ]),
      setupFiles: ['<rootDir>/test/helpers/disableKeepAlive.ts'],
    },
    createAppProject('ios', getIOSPreset()),
    createAppProject('android', getAndroidPreset()),
  ],
};

const PLATFORMS = ['ios', 'android'];

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'rn-emoji-keyboard',
];

function createProject(name, platform, options) {
  return {
    displayName: `${name}-${platform}`,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'dev', 'tests'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/mockNativeModules.tsx'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    // The builds that these packages choose under React Native cannot open a connection in Node.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    ...options,
  };
}

const serverOptions = {
  globalSetup: './tests/support/globalSetup.ts',
  globalTeardown: './tests/support/globalTeardown.ts',
  setupFilesAfterEnv: ['./tests/support/setUpAppTests.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: PLATFORMS.flatMap((platform) => [
    createProject('unit', platform, { testMatch: ['<rootDir>/(src|dev)/**/*.test.ts?(x)'] }),
    createProject('flows', platform, {
      ...serverOptions,
      testMatch: ['<rootDir>/tests/flows/**/*.test.tsx'],
    }),
    createProject('acceptance', platform, {
      ...serverOptions,
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.tsx'],
    }),
  ]),
};

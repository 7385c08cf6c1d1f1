const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

// These ship as plain ES modules, which esbuild converts many times faster than Babel.
const ES_MODULE_PACKAGES = [
  '@react-navigation/[a-z-]+/lib',
  'react-native-reanimated/lib',
  'react-native-toast-message/lib',
  '@shopify/flash-list/dist',
];

// The flow tests take most of the time, so a run gives them to one preset. CI runs both.
const FLOW_PLATFORM = process.env.FLOW_PLATFORM ?? 'ios';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'tests/acceptance', ...(platform === FLOW_PLATFORM ? ['tests/flows'] : [])],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/mockNativeModules.tsx'],
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES.join('|')})/.*\\.js$`]:
        './tests/support/esModuleTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
      '/node_modules/react-native-(paper|svg|gesture-handler)/lib/commonjs/.*\\.js$',
    ],
    // The builds that these packages choose under React Native cannot open a connection in Node.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
  };
}

module.exports = {
  // A worker spends much of its time waiting for the server.
  maxWorkers: '100%',
  // A worker keeps each test file's modules, and with a larger heap it is slow to exit.
  workerIdleMemoryLimit: '800MB',
  testTimeout: 120_000,
  globalSetup: './tests/support/globalSetup.ts',
  globalTeardown: './tests/support/globalTeardown.ts',
  projects: ['ios', 'android'].map(createProject),
};

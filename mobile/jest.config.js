const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that publish untranspiled source or only ES modules, beyond those jest-expo lists. */
const TRANSFORMED_PACKAGES = ['@formatjs', '@gorhom', '@shopify/flash-list'];

const SYNC_TEST_DIRECTORIES = ['<rootDir>/test/integration/', '<rootDir>/test/simulation/'];

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', ...SYNC_TEST_DIRECTORIES],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: '<rootDir>/test/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    // Metro bundles these packages' source; the worklets of their CommonJS builds compile wrongly.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    clearMocks: true,
  };
}

/** The sync code against the real server. It has no platform code, so it runs once, in Node. */
const syncProject = { displayName: 'sync', roots: SYNC_TEST_DIRECTORIES };

module.exports = {
  projects: [...['ios', 'android'].map(createProject), syncProject],
  testTimeout: 30_000,
  // React Native's modules leak between test files, so a worker restarts before its heap is full.
  workerIdleMemoryLimit: '1GB',
};

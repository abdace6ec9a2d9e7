const expoPreset = require('jest-expo/jest-preset');

// Name prefixes of the packages that ship only ES modules, which Babel has to transform.
const ES_MODULE_PACKAGES = ['react-redux', 'immer', 'color', 'd3-', 'internmap'];

const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
);

const importAlias = { '^@/(.*)$': '<rootDir>/$1' };

function createScreenProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/tests/setup/screenTests.ts'],
    moduleNameMapper: {
      ...importAlias,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first render of a test file transforms and loads the whole app.
  testTimeout: 180_000,
  // Each screen test file leaves a copy of the app in its worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper: importAlias,
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createScreenProject('android', ['<rootDir>/**/*.test.tsx']),
    createScreenProject('ios', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
};

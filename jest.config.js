const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['react-redux', 'immer', 'color'];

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
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  // The first render of a test file transforms and loads the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper: importAlias,
    },
    createScreenProject('android', ['<rootDir>/**/*.test.tsx']),
    createScreenProject('ios', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
};

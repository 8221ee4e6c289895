const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish ES modules for React Native, so Babel must transform them.
const ES_MODULE_PACKAGES = ['immer', 'react-redux', 'color'];

function createPhoneProject(platform, testMatch, excludedSuffixes) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: excludedSuffixes.map((suffix) => `\\.${suffix}\\.test\\.js$`),
    testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.node.test.js'],
    },
    createPhoneProject('ios', ['<rootDir>/test/**/*.test.js'], ['node', 'android']),
    createPhoneProject(
      'android',
      ['<rootDir>/test/screens/**/*.test.js', '<rootDir>/test/**/*.android.test.js'],
      ['node', 'ios'],
    ),
  ],
};

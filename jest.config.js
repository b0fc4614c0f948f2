const PACKAGES_TO_COMPILE = 'moti|@noble|@formatjs|phosphor-react-native';

/** Runs the real app under one of jest-expo's presets, against the real server. */
function phoneProject(platform, testMatch) {
  const [allowList, ...rest] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/app', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/jest/environment.mjs',
    globalSetup: '<rootDir>/test/jest/globalSetup.mjs',
    globalTeardown: '<rootDir>/test/jest/globalTeardown.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.m4a$': '<rootDir>/test/jest/clipTransformer.mjs' },
    transformIgnorePatterns: [allowList.replace('(?!(', `(?!(${PACKAGES_TO_COMPILE}|`), ...rest],
  };
}

const ACCEPTANCE = '<rootDir>/test/acceptance/*.test.ts';

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: 'core', roots: ['<rootDir>/core'] },
    phoneProject('ios', [ACCEPTANCE, '<rootDir>/app/**/*.test.ts']),
    phoneProject('android', [ACCEPTANCE]),
  ],
};

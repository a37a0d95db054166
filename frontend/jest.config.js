const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

// Domain tests import no native module, so they run once and without a phone preset.
const domainProject = {
  displayName: 'domain',
  testMatch: ['<rootDir>/tests/domain/**/*.test.ts'],
  moduleNameMapper,
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/tests/domain/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper,
}));

module.exports = { testTimeout: 120_000, projects: [domainProject, ...phoneProjects] };

const transformedPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@?expo.*',
  '@shopify',
  '@iconify-icons',
  // ES modules that msw imports.
  'rettime',
  'until-async',
  '@open-draft',
];

const commonOptions = {
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/$1' },
};

// The domain imports nothing native, so its tests run once and without React Native's setup.
const domainProject = { ...commonOptions, displayName: 'domain', roots: ['<rootDir>/app/domain'] };

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/testing'],
    testPathIgnorePatterns: ['<rootDir>/app/domain/'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')})/)`],
  };
}

module.exports = {
  projects: [domainProject, ...['ios', 'android'].map(createPlatformProject)],
  // The default leaves one core idle, which on two cores runs everything in one process.
  maxWorkers: '100%',
  testTimeout: 60_000,
};

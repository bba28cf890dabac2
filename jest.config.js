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

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/testing'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')})/)`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };

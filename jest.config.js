const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

const appProject = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  // The fake server imports the server's rules, whose relative imports name the compiled .js file.
  moduleNameMapper: { '^(\\.{1,2}/.*)\\.js$': ['$1.js', '$1'] },
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createScreenProject(platform) {
  return {
    ...appProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  projects: [
    { ...appProject, displayName: 'unit', preset: 'jest-expo', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

const { projects, testTimeout } = require('./jest.config');

const [{ roots, moduleNameMapper }] = projects;

/**
 * The contract suite starts real servers, so it runs in Node.js without the React Native preset.
 * @type {import('jest').Config}
 */
module.exports = {
  roots,
  moduleNameMapper,
  testTimeout,
  testMatch: ['**/*.contract.ts'],
  globalSetup: './dev/backend/jestGlobalSetup.ts',
};

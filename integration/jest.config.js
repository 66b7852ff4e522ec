const appConfig = require('../jest.config');

/** Runs the app's store and sync code in Node, against the real server and the fake one. */
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/integration'],
  testEnvironment: 'node',
  setupFilesAfterEnv: appConfig.setupFilesAfterEnv,
  transformIgnorePatterns: appConfig.transformIgnorePatterns,
  globalSetup: '<rootDir>/integration/support/startRealServer.js',
  globalTeardown: '<rootDir>/integration/support/stopRealServer.js',
  testTimeout: 120_000,
};

const appConfig = require('../../jest.config');

/** The app's transforms without its mocks: these tests use real sockets. */
module.exports = {
  ...appConfig,
  rootDir: '../..',
  roots: ['<rootDir>/e2e/faults'],
  setupFilesAfterEnv: [],
  testTimeout: 180_000,
  maxWorkers: 2,
  maxConcurrency: 4,
  // The server logs a traceback for each fault. `--silent=false` shows them.
  silent: true,
};

import config from '../../playwright.config.mjs';

export default {
  ...config,
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: '../../e2e/support/serveApp.mjs',
  // Loading a model and reading the worked examples can take minutes in WebAssembly.
  timeout: 900_000,
};

const PHONE_BUNDLES = [
  ...['expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', '.cache/phone-bundles'],
  // The Hermes compiler has no build for Linux on Arm.
  ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
];

const JEST_REPORT = '.cache/jest-report.json';
const BROWSER_REPORT = '.cache/browser-report.json';

/**
 * Lanes run side by side, and the checks of a lane in order. A check with a `report` counts as
 * the tests in it; any other counts as one.
 */
export const lanes = [
  [
    { name: 'Web build', command: ['node', 'scripts/build.mjs'] },
    {
      name: 'Browser tests',
      command: ['playwright', 'test', '--reporter=list,json'],
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT },
      report: BROWSER_REPORT,
      count: ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.skipped }),
    },
  ],
  [
    // Generates the types that let tsc catch a link to a route that does not exist.
    { name: 'Route types', command: ['expo', 'customize', 'tsconfig.json'] },
    { name: 'Types', command: ['tsc'] },
    { name: 'Types of the tools and fakes', command: ['tsc', '-p', 'tsconfig.tools.json'] },
    { name: 'ESLint', command: ['eslint', '--max-warnings=0', '.'] },
    { name: 'Prettier', command: ['prettier', '--check', '.'] },
    { name: 'Import rules', command: ['depcruise', 'src'] },
    { name: 'Unused code', command: ['knip'] },
    {
      name: 'Jest',
      command: ['jest', '--ci', '--maxWorkers=50%', '--json', `--outputFile=${JEST_REPORT}`],
      env: { NODE_ENV: 'test' },
      report: JEST_REPORT,
      count: (report) => ({
        passed: report.numPassedTests,
        failed: report.numTotalTests - report.numPassedTests + report.numRuntimeErrorTestSuites,
      }),
    },
    { name: 'iOS and Android bundles', command: PHONE_BUNDLES, env: { NODE_ENV: 'production' } },
  ],
];

const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

const ESM_ONLY = 'hyllama|@exodus/bytes|@shopify/flash-list';

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/plugins', '<rootDir>/eval'],
  cacheDirectory: '<rootDir>/.cache/jest',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/fastCheck.ts', '<rootDir>/test/setup/ids.ts'],
};

/** Plain TypeScript, without the cost of loading React Native. */
const node = {
  ...shared,
  displayName: 'node',
  // Compiled as for a server, so Node runs its own classes and async functions, not stand-ins.
  transform: {
    '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY})`],
  // Looking a global up through the sandbox is slow, and the simulations do it millions of times.
  sandboxInjectedGlobals: ['Math', 'JSON', 'Object', 'Array', 'Promise', 'Map', 'Set'],
  testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
};

/** Components, routes and phone adapters, resolved as that platform's bundler would. */
function phone(displayName, { watchPlugins, ...preset }) {
  const caller = { name: 'metro', bundler: 'jest', platform: displayName };
  return {
    ...preset,
    ...shared,
    displayName,
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    transform: {
      // The app's own code goes through the React Compiler, as it does for a phone.
      '^(?!.*(node_modules|\\.test\\.)).*[\\\\/]src[\\\\/].*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...shared.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: [
      '<rootDir>/test/setup/devTools.ts',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: [
      ...shared.setupFilesAfterEnv,
      '<rootDir>/test/setup/phone.ts',
      '<rootDir>/test/setup/decoder.ts',
    ],
  };
}

module.exports = {
  projects: [node, phone('ios', ios), phone('android', android)],
  // A route test compiles the whole app on its first render.
  testTimeout: 120_000,
};

const node = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { module: { type: 'commonjs' } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|uuid|arktype|arkregex|@ark|d3-random)/)'],
  // Looking up a global is slow inside jest's sandbox, and the model and the search do it a lot.
  sandboxInjectedGlobals: ['Math', 'Infinity', 'Number', 'Float64Array'],
};

export default {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/server/test/global-setup.ts',
  globalTeardown: '<rootDir>/server/test/global-teardown.ts',
  projects: [
    { ...node, displayName: 'core', roots: ['<rootDir>/core'] },
    { ...node, displayName: 'server', roots: ['<rootDir>/server', '<rootDir>/dev/src'] },
    { ...node, displayName: 'billing', roots: ['<rootDir>/billing'] },
    { ...node, displayName: 'app', roots: ['<rootDir>/app'], testMatch: ['**/*.test.ts'] },
  ],
};

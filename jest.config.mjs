const node = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': ['@swc/jest', { module: { type: 'commonjs' } }] },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(jose|uuid|arktype|arkregex|@ark|d3-random)/)'],
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: 'core', roots: ['<rootDir>/core'] },
    { ...node, displayName: 'server', roots: ['<rootDir>/server', '<rootDir>/dev/src'] },
  ],
};

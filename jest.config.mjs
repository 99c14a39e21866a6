import { availableParallelism } from 'node:os';

const react = { runtime: 'automatic' };
const SWC = ['@swc/jest', { module: { type: 'commonjs' }, jsc: { transform: { react } } }];
const SWC_FLOW = [
  '@swc/jest',
  {
    module: { type: 'commonjs' },
    jsc: {
      parser: { syntax: 'flow', jsx: true, all: true, components: true, enums: true },
      transform: { react, useDefineForClassFields: false },
    },
  },
];
const ES_ONLY_PACKAGES = 'jose|uuid|arktype|arkregex|@ark|d3-[a-z-]+|internmap';
/** These need no Babel plugin, and swc compiles them many times faster. */
const SWC_NATIVE_PACKAGES = [
  ES_ONLY_PACKAGES,
  '@react-navigation|standard-navigation',
  '@sentry[a-z-]*',
  'lucide-react-native',
  'react-error-boundary',
  'react-native-(gesture-handler|reanimated|redash|screens|svg|worklets)',
].join('|');
const BABEL_NATIVE_PACKAGES = '@?(react-native|expo)[a-z-]*|sonner-native';

const node = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': SWC },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_ONLY_PACKAGES})/)`],
  // Looking up a global is slow inside jest's sandbox, and the model and the search do it a lot.
  sandboxInjectedGlobals: ['Math', 'Infinity', 'Number', 'Float64Array'],
};

const createNativeProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app'],
  testMatch: ['<rootDir>/app/test/native/*.test.tsx'],
  setupFiles: ['<rootDir>/app/test/native/setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/app/test/native/timers.ts'],
  transform: {
    [`/node_modules/(${SWC_NATIVE_PACKAGES})/.*\\.m?[jt]sx?$`]: SWC,
    '/node_modules/@?react-native/.*\\.js$': SWC_FLOW,
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${SWC_NATIVE_PACKAGES}|${BABEL_NATIVE_PACKAGES})/)`],
});

export default {
  testTimeout: 60_000,
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: Math.min(availableParallelism(), 4),
  globalSetup: '<rootDir>/server/test/global-setup.ts',
  globalTeardown: '<rootDir>/server/test/global-teardown.ts',
  projects: [
    { ...node, displayName: 'core', roots: ['<rootDir>/core'] },
    { ...node, displayName: 'server', roots: ['<rootDir>/server', '<rootDir>/dev/src'] },
    { ...node, displayName: 'billing', roots: ['<rootDir>/billing'] },
    { ...node, displayName: 'app', roots: ['<rootDir>/app'], testMatch: ['**/*.test.ts'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};

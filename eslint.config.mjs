import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const SERVER_FEATURES = [
  'accounts',
  'subscriptions',
  'league',
  'lineups',
  'insights',
  'ingestion',
  'optimizer',
];
const APP_FEATURES = readdirSync(`${import.meta.dirname}/app/src/features`);

const workspaces = (...names) => ({
  regex: `^(@fba/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'The app and the server share only core, and only tests and benchmarks import dev.',
});
const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const apart = (folder, features, outside) =>
  features.map((feature) =>
    forbid(`${folder}/${feature}/**`, outside, {
      regex: `^(\\.\\./)+(features/)?(${features.filter((other) => other !== feature).join('|')})/`,
      message: 'A feature does not import a sibling: move what they share out of both.',
    }),
  );

const outsideServer = workspaces('app', 'billing', 'dev');
const outsideApp = workspaces('server', 'billing', 'dev');
const notOnHermes = 'Hermes, the phones’ JavaScript engine, lacks this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'playwright-report']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['app/**', 'dev/app/**'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['app/**', 'billing/**', 'core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'Iterator',
          'window',
          'document',
          'localStorage',
          'navigator',
          'location',
          '__DEV__',
        ].map((name) => ({
          name,
          message: 'Take it from the services that the entry point hands in.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: notOnHermes },
        { object: 'Object', property: 'groupBy', message: notOnHermes },
        { object: 'Map', property: 'groupBy', message: notOnHermes },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: `Iterator helpers: ${notOnHermes}`,
        },
        ...['JSXText[value=/\\S|^ +$/]', 'JSXExpressionContainer > Literal[value=/./]'].map(
          (text) => ({
            selector: `JSXElement[openingElement.name.name!=/^(Text|Notice|AdviceRow)$/] > ${text}`,
            message: 'A browser renders text outside <Text>, but React Native reports an error.',
          }),
        ),
      ],
    },
  },
  forbid('core/**', workspaces('app', 'server', 'billing', 'dev'), {
    regex: '^node:',
    message: 'core does no I/O.',
  }),
  forbid('server/**', outsideServer),
  forbid('billing/**', workspaces('server', 'dev')),
  forbid('app/*', workspaces('server', 'dev')),
  forbid('app/src/**', outsideApp),
  apart('server/src', SERVER_FEATURES, outsideServer),
  apart('app/src/features', APP_FEATURES, outsideApp),
);

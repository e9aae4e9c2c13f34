import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'e2e/**/*.spec.ts'];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NOT_THE_SERVER = { regex: '^@butcher/server|/server/src', message: 'Imports run mobile → domain ← server.' };
const NOT_THE_APP = {
  regex: '^@butcher/mobile|/mobile/|^@/|^react|^expo',
  message: 'Imports run mobile → domain ← server.',
};

/** Each floor of the app imports only from the floors after it. */
const APP_FLOORS = ['app', 'components', 'hooks', 'services', 'stores', 'utils', 'locales', 'styles'];
const floorsAbove = (floor) => ({
  regex: `^(@|[./]+)/(${APP_FLOORS.slice(0, APP_FLOORS.indexOf(floor)).join('|') || 'testing'})(/|$)`,
  message: `Imports run down: ${APP_FLOORS.join(', ')}.`,
});

export default defineConfig(
  globalIgnores([
    'dist',
    'build',
    'data',
    'test-results',
    '**/.expo',
    'mobile/expo-env.d.ts',
    'mobile/android',
    'mobile/ios',
  ]),
  {
    files: ['mobile/**'],
    extends: [expo],
    // The compiler checks imports, and knows the `@/` alias.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'export',
        'named',
        'default',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },

  forbidImports(['domain/**'], NOT_THE_SERVER, NOT_THE_APP, { regex: '^node:', message: 'The domain does no I/O.' }),
  forbidImports(['server/**'], NOT_THE_APP),
  APP_FLOORS.map((floor) => forbidImports([`mobile/${floor}/**`], NOT_THE_SERVER, floorsAbove(floor))),
  forbidImports(['mobile/services/sync/**'], NOT_THE_SERVER, floorsAbove('services'), {
    regex: '^(react|expo|@/)',
    message: 'The sync engine is given its surroundings, so that it also runs in plain Node.',
  }),
  {
    files: ['mobile/{app,components,hooks}/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: '@/locales', importNames: ['t'], message: 'Components and hooks take `t` from useTranslation.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.ts', 'mobile/**/*.tsx'],
    ignores: ['mobile/styles/tokens.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours live in styles/tokens.ts.' },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap would open the screen twice. Use navigate.' },
      ],
    },
  },
);

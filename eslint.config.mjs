import { builtinModules } from 'node:module';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APP_FILES = ['index.ts', 'App.tsx', 'src/**'];

const DEV_CODE = { regex: '(^|/)(dev|test|bench)/', message: 'Entries hand stand-ins in.' };
const APP_CODE = { regex: '^(\\.\\./)+(src|website)/', message: 'Move shared code to packages/.' };
const FIREBASE = { regex: '^@?firebase(/|-|$)', message: 'Use @vitrine/client.' };
const REACT = { regex: '^react(-dom)?(/|$)', message: 'This package is framework-free.' };
const NATIVE = { regex: '^@?(react-native|expo)', message: 'This package also runs on the web.' };
const CLIENT = { regex: '^@vitrine/client', message: 'Move shared rules to @vitrine/domain.' };
const NODE = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'Node built-ins do not exist on a phone.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

const HERMES_MESSAGE = 'Missing or slow on Hermes.';
const hermesRules = {
  'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts', 'localeCompare', 'throwIfAborted'].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
    ...['Object', 'Map'].map((object) => ({
      object,
      property: 'groupBy',
      message: HERMES_MESSAGE,
    })),
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  ],
};

export default defineConfig(
  globalIgnores(['**/build', '**/dist', '**/.expo', 'ios', 'android']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: [...APP_FILES, 'packages/**'], ignores: TEST_FILES, rules: hermesRules },
  restrictImports([...APP_FILES, 'website/src/**'], [NODE]),
  restrictImports(
    ['src/{screens,components}/**', 'website/src/{pages,components}/**'],
    [NODE, FIREBASE],
  ),
  restrictImports(['packages/{domain,theme}/**'], [NODE, FIREBASE, REACT, NATIVE, APP_CODE]),
  restrictImports(['packages/client/**'], [NODE, NATIVE, APP_CODE]),
  restrictImports(['functions/src/**'], [CLIENT, APP_CODE]),
);

import javascript from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** For each layer, the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  screens: ['navigation'],
  hooks: ['navigation', 'screens'],
  redux: ['navigation', 'screens', 'hooks', 'components'],
  services: ['navigation', 'screens', 'hooks', 'redux'],
  components: ['navigation', 'screens', 'hooks', 'redux', 'services'],
  themes: ['navigation', 'screens', 'hooks', 'redux', 'services', 'components'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbidden]) => ({
    target: `./src/${layer}`,
    from: forbidden.map(name => `./src/${name}`),
  })),
  {
    target: [
      './App.tsx',
      ...['navigation', 'screens', 'hooks', 'redux'].map(name => `./src/${name}`),
    ],
    from: './src/services/native',
  },
  {
    target: ['./src', './functions', './packages', './App.tsx', './register-app.tsx', './index.js'],
    from: ['./dev', './test'],
  },
  { target: ['./functions', './packages'], from: './src' },
  { target: ['./src', './packages'], from: './functions' },
];

const MISSING_IN_HERMES = 'Hermes does not implement it.';

export default typescript.config(
  { ignores: ['android', 'ios', 'build', 'screenshots', 'functions/lib', 'dev/functions/lib'] },
  javascript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    name: 'type-aware',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: [
          'tsconfig.json',
          'functions/tsconfig.json',
          'dev/tsconfig.json',
          'dev/preview/tsconfig.json',
        ],
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: 'imports',
    files: ['{src,functions,packages}/**/*.{ts,tsx}', '*.tsx', 'index.js'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', 'src/types/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase/*'] }] },
  },
  {
    files: ['src/**', 'packages/**', 'App.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>: the index adds 1.7 MB.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone'].map(name => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { property: 'toSorted' },
        ].map(entry => ({ ...entry, message: MISSING_IN_HERMES })),
      ],
    },
  },
);

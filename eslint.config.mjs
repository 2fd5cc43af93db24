import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

// Each layer may import only those after it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store', 'src/i18n', 'src/theme'],
  ['src/services'],
  ['src/rules'],
  ['src/types', 'src/utils', 'src/constants'],
];

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({ target, from: LAYERS.slice(0, above + 1).flat() })),
  { target: ['app', 'src'], from: ['adapters', 'contract', 'server'] },
  { target: 'adapters', from: ['app', 'src/components', 'src/hooks', 'src/store', 'server'] },
  { target: ['contract', 'server/src'], from: ['app', 'src', 'adapters'] },
  {
    target: ['index.ts', 'app', 'src', 'adapters', 'contract', 'server/src'],
    from: ['dev', 'test', 'bench'],
  },
];

const TEXT_PROPS = [
  'aria-label',
  'label',
  'title',
  'subtitle',
  'caption',
  'detail',
  'message',
  'hint',
  'placeholder',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', 'test-results', '.data']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/internal-regex': '^@/',
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,src,adapters,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{app,src/components}/**/*.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal[value=/[A-Za-z]/]`,
          message: 'Text that she reads or hears comes from t().',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours are tokens in src/theme.',
        },
      ],
    },
  },
  {
    files: ['src/rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'MemberExpression[object.name="Date"][property.name="now"]',
            'MemberExpression[object.name="Math"][property.name="random"]',
          ].join(', '),
          message: 'A rule is given the time and its ids.',
        },
      ],
    },
  },
  {
    files: ['**/*.js', 'dev/index.tsx', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
);

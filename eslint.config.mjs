import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

// A layer may import only the layers after it. See docs/architecture.md.
const LAYERS = [
  'App.tsx',
  'widget',
  'providers',
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'storage',
  'formats',
  'device',
  'services',
  'theme',
  'strings',
  'domain',
].map((name) => `./src/${name}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  {
    target: [...LAYERS.filter((layer) => layer !== './src/device'), './dev'],
    from: './src/device',
  },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts', './benchmark'] },
];

const ICON_INDEX_RESTRICTION = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>: the index adds 2.6 MB to the bundle.',
};

const DEVICE_MODULE_RESTRICTION = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-menu/*',
  ],
  message: 'Only src/device/ imports device modules. Use an interface from src/services/.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'test-results']),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**', ...TEST_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { paths: [ICON_INDEX_RESTRICTION], patterns: [DEVICE_MODULE_RESTRICTION] },
      ],
    },
  },
);

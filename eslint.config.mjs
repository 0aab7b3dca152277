import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NO_DEV = {
  regex: '^(\\.\\./|\\./)+(dev|e2e|bench|integration)/',
  message: 'Shipped code must not import development code.',
};
const NO_REACT = {
  regex: '^(react$|react-native|@react-n|zustand$)',
  message: 'This layer must not depend on React.',
};
const NO_NATIVE_SERVICES = {
  regex: '/platform/native/',
  message: 'Use PlatformServices; only index.js imports the native implementations.',
};

/** The app's layers, from the top. A directory imports from its own layer and those below it. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks', 'stores', 'theme'],
  ['connection', 'demo', 'notifications', 'storage', 'chat'],
  ['ssh', 'platform'],
];
const REACT_FREE_DIRECTORIES = ['chat', 'connection', 'demo', 'ssh', 'storage'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function createLayerConfig(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [NO_DEV, NO_NATIVE_SERVICES];
  if (higherDirectories.length > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${higherDirectories.join('|')})(/|$)`,
      message: 'Imports point to lower layers only.',
    });
  }
  if (REACT_FREE_DIRECTORIES.includes(directory)) patterns.push(NO_REACT);
  return restrictImports([`src/${directory}/**`], patterns);
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/build/', 'android/', 'ios/', 'screenshots/', 'coverage/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 400],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['App.tsx', 'index.js', '{src,protocol,host,relay}/**'], [NO_DEV]),
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => createLayerConfig(directory, layerIndex)),
  ),
  // The polyfills adapt native modules to the Node interfaces that ssh2 expects.
  restrictImports(['src/ssh/polyfills/**'], [NO_DEV]),
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour values belong in src/theme.',
        },
      ],
    },
  },
);

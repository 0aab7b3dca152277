import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const CACHE_DIRECTORY = fileURLToPath(new URL('../../node_modules/.vite/', import.meta.url));

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  const isDevelopment = mode === 'development';
  // React Native packages publish JSX in `.js` files.
  const moduleTypes = { '.js': 'jsx' } as const;
  const workletsPlugin = createWorkletsPlugin(`${CACHE_DIRECTORY}worklets`);
  return {
    configFile: false,
    mode,
    root: PREVIEW_DIRECTORY,
    cacheDir: `${CACHE_DIRECTORY}preview`,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [workletsPlugin],
    // Both would otherwise follow the NODE_ENV of the calling process, which Vitest sets to `test`.
    oxc: { jsx: { runtime: 'automatic', development: isDevelopment } },
    define: {
      'process.env.NODE_ENV': JSON.stringify(mode),
      __DEV__: String(isDevelopment),
      global: 'globalThis',
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes,
        plugins: [workletsPlugin],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: [`${PREVIEW_DIRECTORY}index.html`, `${PREVIEW_DIRECTORY}device.html`],
        // The libraries' 'use client' directives mean nothing in a browser bundle.
        checks: { moduleLevelDirective: false, bundlerTimings: false },
        moduleTypes,
      },
    },
  };
}

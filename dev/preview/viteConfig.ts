import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Rolldown } from 'vite';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;
const WORKLET_SOURCE = /worklet|react-native-reanimated|react-native-gesture-handler/;

/** Reanimated reads each worklet's closure, which only its Babel plugin records. */
function createWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SOURCE },
      async handler(code, id) {
        if (id.includes('node_modules/') && !WORKLET_PACKAGES.test(id)) return null;
        const result = await transformAsync(code, {
          filename: id,
          cwd: PROJECT_DIRECTORY,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ?? null;
      },
    },
  };
}

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  // React Native packages publish JSX in `.js` files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    mode,
    root: PREVIEW_DIRECTORY,
    cacheDir: `${PROJECT_DIRECTORY}node_modules/.vite/preview`,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes,
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: [`${PREVIEW_DIRECTORY}index.html`, `${PREVIEW_DIRECTORY}device.html`],
        moduleTypes,
      },
    },
  };
}

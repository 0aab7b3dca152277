import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json';
import type { Rolldown } from 'vite';

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;
const WORKLET_SOURCE = /worklet|react-native-reanimated|react-native-gesture-handler/;

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
    ],
  });
  return result?.code ?? code;
}

/**
 * Reanimated reads each worklet's closure, which only its Babel plugin records. That plugin takes
 * most of a build's time, so its output is kept in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SOURCE },
      async handler(code, id) {
        if (id.includes('node_modules/') && !WORKLET_PACKAGES.test(id)) return null;

        const cacheKey = createHash('sha256')
          .update(workletsPackage.version)
          .update(code)
          .digest('hex');
        const cachePath = join(cacheDirectory, cacheKey);
        if (existsSync(cachePath)) return readFile(cachePath, 'utf8');

        const transformedCode = await transformWorklets(code, id);
        // Test files build in parallel, and none may read a half-written entry.
        const temporaryPath = `${cachePath}.${randomUUID()}`;
        await mkdir(cacheDirectory, { recursive: true });
        await writeFile(temporaryPath, transformedCode);
        await rename(temporaryPath, cachePath);
        return transformedCode;
      },
    },
  };
}

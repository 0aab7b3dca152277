import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export type Platform = 'ios' | 'android';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');

/** Metro writes an index map, with one section for each module. */
const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

export function getBundlePaths(platform: Platform) {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  return {
    bundlePath: `${basePath}.js`,
    sourceMapPath: `${basePath}.js.map`,
    bytecodePath: `${basePath}.hbc`,
  };
}

/** Returns the modules in the last bundle built for `platform`, relative to the project root. */
export function listModulePaths(platform: Platform): string[] {
  const sourceMapText = readFileSync(getBundlePaths(platform).sourceMapPath, 'utf8');
  const { sections } = sourceMapSchema.parse(JSON.parse(sourceMapText));
  return sections.flatMap(({ map }) =>
    map.sources.map(source => path.relative(PROJECT_ROOT, source)),
  );
}

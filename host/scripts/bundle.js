import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';

/** The bundled CommonJS packages call `require`, which an ES module does not have. */
const REQUIRE_BANNER =
  "import { createRequire as createBundleRequire } from 'node:module';" +
  'const require = createBundleRequire(import.meta.url);';

export const RELEASE_SOURCES = {
  entryPoint: join(import.meta.dirname, '../src/main.ts'),
  assetPaths: [join(import.meta.dirname, '../src/agents/omp/portholeExtension.ts')],
};

async function writeAtomically({ path, contents }) {
  const temporaryPath = `${path}.${randomUUID()}`;
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, path);
}

/**
 * Bundles the session manager and returns the path of its entry file. Chunks are named by their content
 * and never removed, because a daemon of an earlier build may still load them.
 */
export async function bundleHost({ entryPoint, assetPaths, outputDirectory, entryName }) {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    outdir: outputDirectory,
    entryNames: entryName,
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The app's tsconfig.json extends a package that `npm ci -w host` does not install.
    tsconfig: join(import.meta.dirname, '../tsconfig.json'),
    // The SDK's licence forbids redistribution, and better-sqlite3 loads a native addon.
    external: ['@anthropic-ai/claude-agent-sdk', 'better-sqlite3'],
    banner: { js: REQUIRE_BANNER },
    define: { __filename: 'import.meta.filename', __dirname: 'import.meta.dirname' },
    write: false,
  });
  const entryFile = outputFiles.find(file => dirname(file.path) === outputDirectory);

  const chunkDirectory = join(outputDirectory, 'chunks');
  await mkdir(chunkDirectory, { recursive: true });
  for (const assetPath of assetPaths) {
    const contents = await readFile(assetPath);
    await writeAtomically({ path: join(chunkDirectory, basename(assetPath)), contents });
  }
  await Promise.all(outputFiles.filter(file => file !== entryFile).map(writeAtomically));
  await writeAtomically(entryFile);
  return entryFile.path;
}

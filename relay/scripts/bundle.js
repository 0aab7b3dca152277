import { join } from 'node:path';
import { build } from 'esbuild';

/** Compiles the relay and the protocol into one file. `outputPath` must be below relay/, where its libraries resolve. */
export async function bundleRelay(outputPath) {
  await build({
    entryPoints: [join(import.meta.dirname, '../src/main.ts')],
    outfile: outputPath,
    bundle: true,
    packages: 'external',
    // The protocol package holds only TypeScript, so it cannot stay external.
    alias: { '@porthole/protocol': join(import.meta.dirname, '../../protocol/src/index.ts') },
    // The app's tsconfig.json extends a package that `npm ci -w relay` does not install.
    tsconfig: join(import.meta.dirname, '../tsconfig.json'),
    format: 'esm',
    platform: 'node',
    target: 'node20',
  });
}

/** Builds the release JavaScript of both platforms, checks its modules and compiles it with Hermes. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findForbiddenModules, type Platform } from './forbiddenModules';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const HERMES_COMPILER_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function listModulePaths(sourceMapPath: string): string[] {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

function buildBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // The options of the Xcode and Gradle builds, which leave minification to Hermes.
  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const modulePaths = listModulePaths(sourceMapPath);
  if (!modulePaths.includes('index.js')) {
    throw new Error(`the paths in ${sourceMapPath} are not inside ${PROJECT_ROOT}`);
  }
  const forbiddenModules = findForbiddenModules(modulePaths, platform);
  if (forbiddenModules.length > 0) {
    throw new Error(`the ${platform} bundle must not contain:\n${forbiddenModules.join('\n')}`);
  }

  runCommand(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const megabyteCount = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabyteCount} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');

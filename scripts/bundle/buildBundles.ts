/** Builds the release JavaScript of both platforms, checks its modules and compiles it with Hermes. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  getBundlePaths,
  listModulePaths,
  OUTPUT_DIRECTORY,
  PROJECT_ROOT,
  type Platform,
} from './bundleFiles';
import { findForbiddenModules } from './forbiddenModules';

const HERMES_COMPILER_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd: PROJECT_ROOT, stdio: 'inherit' });
}

function buildBundle(platform: Platform): void {
  const { bundlePath, sourceMapPath, bytecodePath } = getBundlePaths(platform);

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

  const modulePaths = listModulePaths(platform);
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

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { z } from 'zod';
import {
  createLicenseData,
  findPackageDirectory,
  listDependencyDirectories,
  PROJECT_DIRECTORY,
} from './licenseData';

const OUTPUT_PATH = 'src/screens/settings/licenses.json';
const PLATFORMS = ['ios', 'android'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** The dependency tree also holds build tools, so only the release bundle shows what ships. */
function listBundledDirectories(platform: string, outputDirectory: string): string[] {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources
    .map(source => relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, source)))
    .flatMap(source => findPackageDirectory(source) ?? []);
}

function generateLicenses(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'porthole-licenses-'));
  try {
    const directories = new Set([
      ...listDependencyDirectories(),
      ...PLATFORMS.flatMap(platform => listBundledDirectories(platform, outputDirectory)),
    ]);
    const data = createLicenseData([...directories]);
    writeFileSync(join(PROJECT_DIRECTORY, OUTPUT_PATH), JSON.stringify(data));
    console.log(`Wrote the licenses of ${data.packages.length} packages to ${OUTPUT_PATH}`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

generateLicenses();

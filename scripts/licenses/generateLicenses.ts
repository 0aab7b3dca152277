/** Writes the data of the Licenses screen from the source maps that `npm run bundle` leaves. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { z } from 'zod';
import {
  createLicenseData,
  findPackageDirectory,
  listDependencyDirectories,
  PROJECT_DIRECTORY,
} from './licenseData';

const OUTPUT_PATH = 'src/screens/settings/licenses.json';
const SOURCE_MAP_PATHS = ['build/bundles/ios.js.map', 'build/bundles/android.js.map'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** The dependency tree also holds build tools, so only a release bundle shows what ships. */
function listBundledDirectories(sourceMapPath: string): string[] {
  const sourceMapText = readFileSync(join(PROJECT_DIRECTORY, sourceMapPath), 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(sourceMapText));
  return sources.flatMap(source => findPackageDirectory(relative(PROJECT_DIRECTORY, source)) ?? []);
}

const directories = new Set([
  ...listDependencyDirectories(),
  ...SOURCE_MAP_PATHS.flatMap(listBundledDirectories),
]);
const data = createLicenseData([...directories]);
writeFileSync(join(PROJECT_DIRECTORY, OUTPUT_PATH), JSON.stringify(data));
console.log(`Wrote the licenses of ${data.packages.length} packages to ${OUTPUT_PATH}`);

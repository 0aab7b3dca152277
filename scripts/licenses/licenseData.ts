import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { PROJECT_ROOT } from '../bundle/bundleFiles';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)([.-].*)?$/i;
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const WORKSPACE_SCOPE = '@porthole/';

const manifestSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.string().optional(),
  /** npm's earlier form of `license`. */
  licenses: z.array(z.object({ type: z.string() })).optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export function readManifest(directory: string) {
  const path = join(PROJECT_ROOT, directory, 'package.json');
  return manifestSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
}

/** Returns the innermost package that contains `sourcePath`, relative to the project. */
export function findPackageDirectory(sourcePath: string): string | undefined {
  return PACKAGE_DIRECTORY_PATTERN.exec(sourcePath.replaceAll('\\', '/'))?.[0];
}

/** The app's own dependencies. Their native code ships even where the bundle imports nothing. */
export function listDependencyDirectories(): string[] {
  return Object.keys(readManifest('.').dependencies)
    .filter(name => !name.startsWith(WORKSPACE_SCOPE))
    .map(name => `node_modules/${name}`);
}

/** Joins hard-wrapped lines, so that the text flows at a phone's width. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

function readPackage(directory: string) {
  const { name, version, license: declaredLicense, licenses } = readManifest(directory);
  const license = declaredLicense ?? licenses?.[0]?.type ?? 'See the license text';
  const absoluteDirectory = join(PROJECT_ROOT, directory);
  const texts = readdirSync(absoluteDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .map(fileName => readFileSync(join(absoluteDirectory, fileName), 'utf8'));
  const text = texts.join('\n\n') || `${name} is distributed under the ${license} license.`;
  return { name, version, license, directory, paragraphs: splitParagraphs(text) };
}

/** Describes the packages in `directories`. Most licenses repeat, so each paragraph is stored once. */
export function createLicenseData(directories: string[]) {
  const missingDirectory = directories.find(path => !existsSync(join(PROJECT_ROOT, path)));
  if (missingDirectory) {
    throw new Error(`directory ${missingDirectory} does not exist; run "npm run licenses"`);
  }
  const packagesById = new Map(
    [...directories]
      .sort()
      .map(readPackage)
      .map(entry => [`${entry.name} ${entry.version}`, entry]),
  );
  const entries = [...packagesById.keys()].sort().flatMap(id => packagesById.get(id) ?? []);
  const paragraphs = [...new Set(entries.flatMap(entry => entry.paragraphs))];
  const packages = entries.map(({ paragraphs: ownParagraphs, ...entry }) => ({
    ...entry,
    paragraphIndexes: ownParagraphs.map(paragraph => paragraphs.indexOf(paragraph)),
  }));
  return { packages, paragraphs };
}

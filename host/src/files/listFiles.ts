import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { assertGitSucceeded, isOutsideRepository, runGit, splitFields } from './runGit';

const LIST_TRACKED = ['ls-files', '--cached', '--recurse-submodules', '--deduplicate', '-z'];
const LIST_UNTRACKED = ['ls-files', '--others', '--exclude-standard', '-z'];

/** Without a repository there is rarely a `.gitignore` that excludes these large trees. */
const PLAIN_DIRECTORY_EXCLUDES = [
  '--exclude=node_modules/',
  '--exclude=.*/',
  '--exclude=/Library/',
];

/** Returns no paths outside a repository. */
async function listPaths(directory: string, args: string[]): Promise<string[]> {
  const result = await runGit(directory, args);
  if (isOutsideRepository(result)) return [];
  assertGitSucceeded(result);
  return splitFields(result.stdout);
}

/** Git applies `.gitignore` to any directory when it is given an empty repository to compare with. */
async function listPlainDirectory(directory: string, stateDirectory: string): Promise<string[]> {
  const emptyRepository = join(stateDirectory, 'empty.git');
  if (!existsSync(emptyRepository)) {
    await runGit(stateDirectory, ['init', '--bare', '--template=', emptyRepository]);
  }
  return listPaths(directory, [
    `--git-dir=${emptyRepository}`,
    '--work-tree=.',
    ...LIST_UNTRACKED,
    ...PLAIN_DIRECTORY_EXCLUDES,
  ]);
}

/** Reads git's index, and does not walk the working tree. */
export function listTrackedFiles(directory: string): Promise<string[]> {
  return listPaths(directory, LIST_TRACKED);
}

/** Lists the files that `.gitignore` does not exclude, relative to `directory`. */
export async function listAllFiles(directory: string, stateDirectory: string): Promise<string[]> {
  const [untrackedPaths, trackedPaths] = await Promise.all([
    listPaths(directory, LIST_UNTRACKED),
    listTrackedFiles(directory),
  ]);
  const paths = trackedPaths.concat(untrackedPaths);
  // Git lists nothing outside a repository, or in a directory that its repository ignores.
  return paths.length > 0 ? paths : listPlainDirectory(directory, stateDirectory);
}

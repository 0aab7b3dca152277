import type { Dirent } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { MethodResult } from '@porthole/protocol';
import { resolveDirectory, withDirectoryErrors } from './resolveDirectory';

type DirectoryListing = MethodResult<'listDirectory'>;

/** Bounds the files that are open at once. */
const BATCH_SIZE = 64;
const MAX_GIT_FILE_BYTES = 4096;

/** A broken link or an unreadable entry has no stats, and must not fail the whole listing. */
function findStats(path: string) {
  return stat(path).catch(() => undefined);
}

/** Reads only a small regular file: a FIFO or a device in its place would never finish. */
async function readGitFile(path: string): Promise<string> {
  const stats = await findStats(path);
  if (!stats?.isFile() || stats.size > MAX_GIT_FILE_BYTES) return '';
  return readFile(path, 'utf8').catch(() => '');
}

/** Reads HEAD directly, because a git process for each entry would take seconds. */
async function findGitBranch(directory: string): Promise<string | undefined> {
  const gitPath = join(directory, '.git');
  if (!(await findStats(gitPath))) return undefined;

  // In a linked work tree or a submodule, `.git` is a file that names the real directory.
  const linkedPath = /^gitdir: (.+)/.exec(await readGitFile(gitPath))?.[1];
  const head = await readGitFile(resolve(directory, linkedPath ?? gitPath, 'HEAD'));
  const branch = /^ref: refs\/heads\/(.+)/.exec(head)?.[1];
  // A repository in the reftable format keeps this placeholder in HEAD.
  return branch === '.invalid' ? undefined : branch;
}

async function describeEntry(
  parentPath: string,
  entry: Dirent,
): Promise<DirectoryListing['entries']> {
  const path = join(parentPath, entry.name);
  if (entry.isSymbolicLink() && !(await findStats(path))?.isDirectory()) return [];
  return [{ name: entry.name, gitBranch: await findGitBranch(path) }];
}

/** Lists the directories in `path`, links to directories included, in natural order. */
export async function listDirectory(
  path: string,
  homeDirectory: string,
): Promise<DirectoryListing> {
  const directory = await resolveDirectory(path, homeDirectory);
  const allEntries = await withDirectoryErrors(path, () =>
    readdir(directory, { withFileTypes: true }),
  );
  const collator = new Intl.Collator('en', { numeric: true });
  const candidates = allEntries
    .filter(entry => entry.isDirectory() || entry.isSymbolicLink())
    .sort((first, second) => collator.compare(first.name, second.name));

  const entries: DirectoryListing['entries'] = [];
  for (let index = 0; index < candidates.length; index += BATCH_SIZE) {
    const batch = candidates.slice(index, index + BATCH_SIZE);
    entries.push(
      ...(await Promise.all(batch.map(entry => describeEntry(directory, entry)))).flat(),
    );
  }
  return { path: directory, entries };
}

import { lstat, readlink } from 'node:fs/promises';
import { join, relative } from 'node:path';
import {
  type ChangedFile,
  HostError,
  MAX_CHANGED_FILE_COUNT,
  MAX_FILE_DIFF_BYTES,
  type MethodResult,
} from '@porthole/protocol';
import { parseStatus, parseTrackedChanges } from './parseGitChanges';
import { assertGitSucceeded, createFilterOverrides, isOutsideRepository, runGit } from './runGit';
import { addUntrackedLineCounts } from './untrackedFiles';

/** Looking inside a submodule would run git under that submodule's own configuration. */
const IGNORE_SUBMODULE_CONTENT = '--ignore-submodules=dirty';
const NO_DIFF_PROGRAMS = ['--no-ext-diff', '--no-textconv', '--no-color'];

/** Unlike `git diff`, `diff-index` never rewrites the index. */
const DIFF_INDEX = [
  'diff-index',
  '--find-renames',
  '--submodule=short',
  IGNORE_SUBMODULE_CONTENT,
  ...NO_DIFF_PROGRAMS,
];
const STATUS = [
  'status',
  '--porcelain=v2',
  '--branch',
  '--no-ahead-behind',
  '--untracked-files=all',
  '--no-renames',
  IGNORE_SUBMODULE_CONTENT,
  '-z',
];

/** A pathspec also matches the files under a directory that replaced the file, or that it replaced. */
const DIFF_FILTERS: Partial<Record<ChangedFile['status'], string>> = {
  added: 'A',
  deleted: 'D',
  renamed: 'R',
};

type FileDiff = MethodResult<'getFileDiff'>;

interface Repository {
  rootDirectory: string;
  hasCommits: boolean;
  /** HEAD, or the empty tree before the first commit. */
  baseId: string;
  config: Record<string, string>;
}

async function getEmptyTreeId(directory: string): Promise<string> {
  const { stdout } = await runGit(directory, [
    'hash-object',
    '-t',
    'tree',
    '--no-filters',
    '/dev/null',
  ]);
  return stdout.trim();
}

async function findRepository(directory: string): Promise<Repository | undefined> {
  const [result, config] = await Promise.all([
    runGit(directory, ['rev-parse', '--show-toplevel', '--verify', '--quiet', 'HEAD']),
    createFilterOverrides(directory),
  ]);
  if (isOutsideRepository(result)) return undefined;
  // Exit code 1 means that HEAD names no commit yet.
  assertGitSucceeded(result, 1);

  const lines = result.stdout.split('\n').slice(0, -1);
  const headId = result.exitCode === 0 ? lines.pop() : undefined;
  const baseId = headId ?? (await getEmptyTreeId(directory));
  return { rootDirectory: lines.join('\n'), hasCommits: headId !== undefined, baseId, config };
}

async function readChanges({
  rootDirectory,
  baseId,
  config,
}: Repository): Promise<{ branch?: string; files: ChangedFile[] }> {
  const [statusResult, diffResult] = await Promise.all([
    runGit(rootDirectory, STATUS, { config }),
    runGit(rootDirectory, [...DIFF_INDEX, '--raw', '--numstat', '-z', baseId, '--'], { config }),
  ]);
  assertGitSucceeded(statusResult);
  assertGitSucceeded(diffResult);

  const { branch, changedPaths, untrackedPaths, conflictedPaths } = parseStatus(
    statusResult.stdout,
  );
  // `diff-index` also lists a binary file whose timestamp alone changed; `status` compares content.
  const trackedFiles = parseTrackedChanges(diffResult.stdout).filter(
    ({ path }) => changedPaths.has(path) || conflictedPaths.has(path),
  );
  const files = new Map(trackedFiles.map(file => [file.path, file]));
  const noLines = { addedLineCount: 0, removedLineCount: 0, isBinary: false };
  for (const path of untrackedPaths) files.set(path, { path, status: 'untracked', ...noLines });
  for (const path of conflictedPaths)
    files.set(path, { path, ...noLines, ...files.get(path), status: 'conflicted' });
  return {
    branch,
    files: [...files.values()].sort((first, second) => (first.path < second.path ? -1 : 1)),
  };
}

/** Lists what differs between HEAD and the working tree that contains `directory`. It changes nothing. */
export async function listChangedFiles(
  directory: string,
): Promise<MethodResult<'listChangedFiles'>> {
  const repository = await findRepository(directory);
  if (!repository) return { repositoryState: 'not_repository', files: [], isTruncated: false };

  const { branch, files } = await readChanges(repository);
  return {
    repositoryState: repository.hasCommits ? 'ready' : 'no_commits',
    branch,
    files: await addUntrackedLineCounts(
      repository.rootDirectory,
      files.slice(0, MAX_CHANGED_FILE_COUNT),
    ),
    isTruncated: files.length > MAX_CHANGED_FILE_COUNT,
  };
}

async function runDiff({ rootDirectory, config }: Repository, args: string[]): Promise<FileDiff> {
  const result = await runGit(rootDirectory, args, { config, maxOutputBytes: MAX_FILE_DIFF_BYTES });
  // `--no-index` exits with 1 when the files differ.
  assertGitSucceeded(result, 1);
  const { stdout, isTruncated } = result;
  const wholeLines = stdout.slice(0, stdout.lastIndexOf('\n') + 1);
  return { diff: wholeLines, isBinary: false, isTruncated };
}

async function readUntrackedDiff(repository: Repository, path: string): Promise<FileDiff> {
  const absolutePath = join(repository.rootDirectory, path);
  const stats = await lstat(absolutePath);
  if (stats.isFile()) {
    const args = ['diff', '--no-index', ...NO_DIFF_PROGRAMS, '--', '/dev/null', `./${path}`];
    return runDiff(repository, args);
  }
  // `--no-index` would look inside a nested repository, or the directory that a link names.
  const diff = stats.isSymbolicLink() ? `@@ -0,0 +1 @@\n+${await readlink(absolutePath)}\n` : '';
  return { diff, isBinary: false, isTruncated: false };
}

async function readDiff(repository: Repository, file: ChangedFile): Promise<FileDiff> {
  const { path, previousPath, status, isBinary } = file;
  if (isBinary) return { diff: '', isBinary: true, isTruncated: false };
  if (status === 'untracked') return readUntrackedDiff(repository, path);

  const args = [...DIFF_INDEX, '--patch'];
  if (DIFF_FILTERS[status]) args.push(`--diff-filter=${DIFF_FILTERS[status]}`);
  const paths = previousPath ? [previousPath, path] : [path];
  return runDiff(repository, [...args, repository.baseId, '--', ...paths]);
}

/** `path` must be one that `listChangedFiles` returns, so no other file can be read this way. */
export async function getFileDiff(directory: string, path: string): Promise<FileDiff> {
  // Git's output is decoded as UTF-8, which replaces the bytes of any other encoding.
  if (path.includes('\uFFFD')) {
    throw new HostError('git_failed', 'This file can’t be opened, because its name isn’t UTF-8.');
  }
  const repository = await findRepository(directory);
  const changedFile =
    repository && (await readChanges(repository)).files.find(file => file.path === path);
  if (!repository || !changedFile)
    throw new HostError('file_not_found', `path ${path} has no changes`);

  const { rootDirectory } = repository;
  const [file = changedFile] = await addUntrackedLineCounts(rootDirectory, [changedFile]);
  const cwdRelativePath = relative(directory, join(rootDirectory, path));
  return { ...(await readDiff(repository, file)), cwdRelativePath };
}

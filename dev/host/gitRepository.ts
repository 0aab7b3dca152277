import { execFile } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

/** File contents by relative path; null deletes the file. */
export type FileTree = Record<string, string | null>;

export async function writeFileTree(directory: string, files: FileTree): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await (content === null ? rm(filePath) : writeFile(filePath, content));
  }
}

/** Runs git in `directory` without the developer's own configuration. */
export async function runGitCommand(directory: string, ...args: string[]): Promise<void> {
  await promisify(execFile)('git', ['-c', 'user.name=Sandbox', '-c', 'user.email=', ...args], {
    cwd: directory,
    env: { PATH: process.env.PATH, GIT_CONFIG_GLOBAL: '/dev/null', GIT_CONFIG_NOSYSTEM: '1' },
  });
}

/** Makes `directory` a repository on the branch `main`, with `files` as its only commit. */
export async function createGitRepository(directory: string, files: FileTree): Promise<void> {
  await writeFileTree(directory, files);
  await runGitCommand(directory, 'init', '--initial-branch=main');
  await runGitCommand(directory, 'add', '.');
  await runGitCommand(
    directory,
    '-c',
    'gc.auto=0',
    'commit',
    '--quiet',
    '--message=Initial commit',
  );
}

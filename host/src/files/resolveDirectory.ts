import { access, constants, realpath, stat } from 'node:fs/promises';
import { isAbsolute, join } from 'node:path';
import { HostError } from '@porthole/protocol';
import { hasSystemErrorCode } from '../systemErrors';

function expandHomeDirectory(path: string, homeDirectory: string): string {
  return path === '~' || path.startsWith('~/') ? join(homeDirectory, path.slice(1)) : path;
}

function convertDirectoryError(error: unknown, path: string): unknown {
  if (hasSystemErrorCode(error, 'ENOENT', 'ENOTDIR', 'ELOOP', 'ENAMETOOLONG')) {
    return new HostError(
      'directory_not_found',
      `The folder ${path} doesn’t exist on this computer.`,
    );
  }
  if (hasSystemErrorCode(error, 'EACCES', 'EPERM')) {
    return new HostError('directory_not_readable', `You don’t have permission to open ${path}.`);
  }
  return error;
}

/** Runs `operation` on the directory at `path`, and rejects with a `HostError` when it is unusable. */
export async function withDirectoryErrors<Result>(
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw convertDirectoryError(error, path);
  }
}

/** Returns the canonical path of the readable directory at `path`, which is absolute or starts with `~`. */
export async function resolveDirectory(path: string, homeDirectory: string): Promise<string> {
  const absolutePath = expandHomeDirectory(path, homeDirectory);
  if (!isAbsolute(absolutePath) || absolutePath.includes('\0')) {
    throw new HostError(
      'invalid_request',
      `path must be absolute or start with ~/, received ${JSON.stringify(path)}`,
    );
  }
  return withDirectoryErrors(path, async () => {
    if (!(await stat(absolutePath)).isDirectory()) {
      throw new HostError('directory_not_found', `${path} is a file, not a folder.`);
    }
    await access(absolutePath, constants.R_OK | constants.X_OK);
    return realpath(absolutePath);
  });
}

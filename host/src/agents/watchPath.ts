import { type FSWatcher, existsSync, watch } from 'node:fs';
import { basename, dirname } from 'node:path';
import { hasSystemErrorCode } from '../systemErrors';

function findNearestExistingPath(path: string): string {
  return existsSync(path) ? path : findNearestExistingPath(dirname(path));
}

/**
 * Calls `onChange` when the file at `path`, or an entry of the directory at `path`, may have changed.
 * `path` and its parents need not exist yet. Nothing is polled. Returns the function that stops watching.
 */
export function watchPath(
  path: string,
  onChange: () => void,
  onError: (error: unknown) => void,
): () => void {
  let watcher: FSWatcher | undefined;

  function restartWatcher(): void {
    watcher?.close();
    const watchedPath = findNearestExistingPath(path);
    try {
      watcher = watch(watchedPath, { persistent: false }, (eventType, name) => {
        // A watcher follows an inode, so it is replaced when the watched path itself is. Other events keep
        // it, because on macOS each new directory watcher restarts the stream that all of them share.
        const isReplaced = eventType === 'rename' && name === basename(watchedPath);
        if (isReplaced || findNearestExistingPath(path) !== watchedPath) restartWatcher();
        if (watchedPath === path || existsSync(path)) onChange();
      }).on('error', onError);
    } catch (error) {
      if (!hasSystemErrorCode(error, 'ENOENT')) return onError(error);
    }
    // The path may have been created or removed just before the watcher started.
    if (findNearestExistingPath(path) !== watchedPath) restartWatcher();
  }

  restartWatcher();
  return () => watcher?.close();
}

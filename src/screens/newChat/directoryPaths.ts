import { splitPath } from '../../chat/splitPath';

export interface Breadcrumb {
  kind: 'root' | 'home' | 'directory';
  name: string;
  path: string;
}

export function joinPath(directory: string, name: string): string {
  return directory === '/' ? `/${name}` : `${directory}/${name}`;
}

function isWithinDirectory(path: string, directory: string): boolean {
  return `${path}/`.startsWith(`${directory}/`);
}

/** Replaces a leading `homeDirectory` with `~`. */
export function abbreviatePath(path: string, homeDirectory: string | undefined): string {
  if (homeDirectory === undefined || !isWithinDirectory(path, homeDirectory)) return path;
  return `~${path.slice(homeDirectory.length)}`;
}

/** Returns the directory that holds the latest project, where the others usually are too. */
export function getInitialDirectory(recentDirectories: string[], homeDirectory: string): string {
  const parentDirectory = splitPath(recentDirectories[0] ?? '').directory;
  return isWithinDirectory(parentDirectory, homeDirectory) ? parentDirectory : homeDirectory;
}

/** Lists the root, then the home directory if `path` is in it, then each remaining directory. */
export function listBreadcrumbs(path: string, homeDirectory: string): Breadcrumb[] {
  const breadcrumbs: Breadcrumb[] = [{ kind: 'root', name: 'Computer', path: '/' }];
  let currentPath = '/';
  if (isWithinDirectory(path, homeDirectory)) {
    breadcrumbs.push({ kind: 'home', name: 'Home', path: homeDirectory });
    currentPath = homeDirectory;
  }
  for (const name of path.slice(currentPath.length).split('/').filter(Boolean)) {
    currentPath = joinPath(currentPath, name);
    breadcrumbs.push({ kind: 'directory', name, path: currentPath });
  }
  return breadcrumbs;
}

/** Returns the absolute path for `text` that starts with `/` or `~/`, and otherwise `undefined`. */
export function parseTypedPath(text: string, homeDirectory: string): string | undefined {
  if (isWithinDirectory(text, '~')) return homeDirectory + text.slice(1);
  return text.startsWith('/') ? text : undefined;
}

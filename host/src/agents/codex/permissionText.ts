import type { FileSystemPath, PermissionProfile } from './messageTypes';

const ACCESS_LABELS: Record<string, string> = {
  read: 'Read',
  write: 'Read and change',
  deny: 'No access to',
};

function formatFileSystemPath(path: FileSystemPath): string {
  if (path.type === 'path') return path.path;
  return path.type === 'glob_pattern' ? path.pattern : JSON.stringify(path.value);
}

/** Returns one line for each permission of the profile. */
export function describePermissions({ network, fileSystem }: PermissionProfile): string {
  // `read` and `write` are the older form of `entries`.
  const entries = fileSystem?.entries?.map(({ path, access }) => ({
    access,
    path: formatFileSystemPath(path),
  })) ?? [
    ...(fileSystem?.read ?? []).map(path => ({ access: 'read', path })),
    ...(fileSystem?.write ?? []).map(path => ({ access: 'write', path })),
  ];
  const lines = entries.map(({ access, path }) => `${ACCESS_LABELS[access] ?? access} ${path}`);
  return (network?.enabled ? ['Use the network', ...lines] : lines).join('\n');
}

import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { listAncestors } from '../ancestorDirectories';
import type { SharedDaemon } from './sharedDaemon';

/** The files in a `.codex` directory that can declare MCP servers and hooks. */
const CONFIG_FILE_NAMES = ['config.toml', 'hooks.json'];

function listConfigFiles(dotCodexDirectory: string): string[] {
  return CONFIG_FILE_NAMES.map(name => join(dotCodexDirectory, name)).filter(path =>
    existsSync(path),
  );
}

/** Lists the project configuration that Codex ignores for `cwd` because it does not trust the project. */
export async function listUntrustedConfigFiles(
  daemon: SharedDaemon,
  cwd: string,
): Promise<string[]> {
  // Most projects have no configuration, and their answer need not wait for the daemon.
  const hasProjectConfig = listAncestors(cwd)
    .map(directory => join(directory, '.codex'))
    .some(directory => directory !== daemon.codexHome && listConfigFiles(directory).length > 0);
  if (!hasProjectConfig) return [];

  const connection = await daemon.getConnection();
  const { layers } = await connection.sendRequest('config/read', {
    cwd,
    includeLayers: true,
    excludeOrigins: true,
  });
  return (layers ?? []).flatMap(({ name, disabledReason }) =>
    name.dotCodexFolder && disabledReason ? listConfigFiles(name.dotCodexFolder) : [],
  );
}

/** Returns the configuration that trusts `cwd` and the files listed for it, in one thread only. */
export async function createTrustConfig(daemon: SharedDaemon, cwd: string): Promise<object> {
  const paths = await listUntrustedConfigFiles(daemon, cwd);
  const directories = [cwd, ...paths.map(path => dirname(dirname(path)))];
  return {
    projects: Object.fromEntries(
      directories.map(directory => [directory, { trust_level: 'trusted' }]),
    ),
  };
}

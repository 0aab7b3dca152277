import { chmodSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { DAEMON_NODE_FLAG, type Installation } from '../installation';
import { quoteForShell } from '../shellQuoting';

const OWNER_ONLY_MODE = 0o700;

/** The directory's mode is all that keeps other users from the socket, so it is set on every start. */
export function createStateDirectory({ stateDirectory }: Installation): void {
  mkdirSync(stateDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  chmodSync(stateDirectory, OWNER_ONLY_MODE);
}

/** Writes the script that the app runs. It holds absolute paths, since SSH gives no interactive `PATH`. */
export function writeLauncher(installation: Installation): void {
  const { launcherPath, entryPath } = installation;
  const script = `#!/bin/sh
if [ "$1" = daemon ]; then node_flag=${DAEMON_NODE_FLAG}; else node_flag=; fi
exec ${quoteForShell(process.execPath)} $node_flag ${quoteForShell(entryPath)} "$@"
`;
  const temporaryPath = `${launcherPath}.${process.pid}`;

  createStateDirectory(installation);
  mkdirSync(dirname(launcherPath), { recursive: true });
  writeFileSync(temporaryPath, script, { mode: OWNER_ONLY_MODE });
  renameSync(temporaryPath, launcherPath);
}

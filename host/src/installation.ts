import { homedir } from 'node:os';
import { join } from 'node:path';
import { version } from '../package.json';

export const HOST_VERSION = version;

/**
 * Keeps V8's young generation from growing by tens of megabytes while replies stream. Other commands
 * run without it, because any V8 flag invalidates Node's built-in code cache and so slows a start.
 */
export const DAEMON_NODE_FLAG = '--max-semi-space-size=1';

/** Where this build of the session manager and the user's state are. */
export interface Installation {
  entryPath: string;
  homeDirectory: string;
  stateDirectory: string;
  launcherPath: string;
  databasePath: string;
  lockPath: string;
  daemonRecordPath: string;
  logPath: string;
}

/**
 * Relative to the state directory, which both ends make their working directory. An absolute path
 * under a long home directory would exceed the 104 bytes that a Unix socket address holds.
 */
export const SOCKET_NAME = 'daemon.sock';

export function getInstallation(entryPath: string, homeDirectory = homedir()): Installation {
  const stateDirectory = join(homeDirectory, '.porthole');
  return {
    entryPath,
    homeDirectory,
    stateDirectory,
    launcherPath: join(stateDirectory, 'bin', 'porthole'),
    databasePath: join(stateDirectory, 'sessions.db'),
    lockPath: join(stateDirectory, 'daemon.lock'),
    daemonRecordPath: join(stateDirectory, 'daemon.json'),
    logPath: join(stateDirectory, 'daemon.log'),
  };
}

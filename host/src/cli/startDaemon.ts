import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { Socket } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAEMON_NODE_FLAG, type Installation } from '../installation';
import { createDaemonEnvironment } from './daemonEnvironment';

const LAUNCH_AGENT_LABEL = 'app.porthole.daemon';
const START_TIMEOUT_MS = 60_000;
const LAUNCH_AGENT_TIMEOUT_MS = 15_000;
const RESPAWN_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 5;

type TryConnect = () => Promise<Socket | undefined>;

/** Polls until the daemon accepts a connection or `signal` aborts. */
async function pollSocket(
  tryConnect: TryConnect,
  signal: AbortSignal,
): Promise<Socket | undefined> {
  while (!signal.aborted) {
    await sleep(POLL_INTERVAL_MS);
    const socket = await tryConnect();
    if (socket) return socket;
  }
  return undefined;
}

/** A launch agent runs in the desktop session, where the keychain with agent logins is unlocked. */
async function kickstartLaunchAgent({ homeDirectory }: Installation): Promise<boolean> {
  const plistPath = join(homeDirectory, 'Library', 'LaunchAgents', `${LAUNCH_AGENT_LABEL}.plist`);
  if (process.platform !== 'darwin' || !existsSync(plistPath)) return false;

  const serviceTarget = `gui/${process.getuid?.()}/${LAUNCH_AGENT_LABEL}`;
  return new Promise(resolve => {
    execFile('/bin/launchctl', ['kickstart', serviceTarget], error => resolve(!error));
  });
}

/** Resolves to `undefined` when the new daemon exits because another one holds the lock. */
async function spawnAndConnect(
  installation: Installation,
  tryConnect: TryConnect,
  timeoutSignal: AbortSignal,
): Promise<Socket | undefined> {
  const daemon = spawn(process.execPath, [DAEMON_NODE_FLAG, installation.entryPath, 'daemon'], {
    env: createDaemonEnvironment(process.env),
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(daemon, 'spawn');

  let errorOutput = '';
  const exitController = new AbortController();
  daemon.stderr.setEncoding('utf8').on('data', chunk => (errorOutput += chunk));
  daemon.once('close', () => exitController.abort());
  try {
    const socket = await pollSocket(
      tryConnect,
      AbortSignal.any([exitController.signal, timeoutSignal]),
    );
    if (socket || !exitController.signal.aborted || daemon.exitCode === 0) return socket;
    const cause = errorOutput.replace(/^porthole: /, '').trim() || `See ${installation.logPath}.`;
    throw new Error(`The session manager couldn’t start. ${cause}`);
  } finally {
    daemon.stderr.destroy();
    daemon.unref();
  }
}

/** Starts the daemon and returns a connection to it, or to the one that won a race for the lock. */
export async function startDaemon(
  installation: Installation,
  tryConnect: TryConnect,
): Promise<Socket> {
  if (await kickstartLaunchAgent(installation)) {
    const socket = await pollSocket(tryConnect, AbortSignal.timeout(LAUNCH_AGENT_TIMEOUT_MS));
    if (socket) return socket;
  }

  const timeoutSignal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!timeoutSignal.aborted) {
    // The lock's holder is about to listen, or is shutting down and has to be replaced.
    const socket =
      (await spawnAndConnect(installation, tryConnect, timeoutSignal)) ??
      (await pollSocket(tryConnect, AbortSignal.timeout(RESPAWN_DELAY_MS)));
    if (socket) return socket;
  }
  throw new Error(`The session manager didn’t start in time. See ${installation.logPath}.`);
}

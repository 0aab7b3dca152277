import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { terminateDaemon } from '../../host/src/cli/runningDaemon';
import { getInstallation, type Installation } from '../../host/src/installation';
import { terminateRecordedProcesses } from '../../host/src/processes/processRecords';
import { findDaemonRecord } from '../../host/src/server/daemonRecord';
import { writeLauncher } from '../../host/src/storage/stateDirectory';
import { buildHost, type HostAgents } from './hostBuild';
import { type HostConnection, openHostConnection } from './hostConnection';

export interface TestHostOptions {
  agents?: HostAgents;
  /** By default a temporary directory, which `dispose` removes. */
  homeDirectory?: string;
  /** Added to `HOME`, `PATH` and `LANG`. Nothing is inherited from this process. */
  environment?: Record<string, string>;
  /** Multiplies the scripted agent's delays: 0 by default, and 1 for Demo's pace. */
  delayFactor?: number;
}

interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** The built session manager in a home directory of its own. The first connection starts its daemon. */
export interface TestHost extends Installation {
  environment: Record<string, string>;
  connect(): Promise<HostConnection>;
  /** Starts `porthole ...args` through the launcher. */
  spawnCommand(args: string[]): ChildProcessWithoutNullStreams;
  runCommand(args: string[], input?: string): Promise<CommandResult>;
  findDaemonPid(): Promise<number | undefined>;
  /** Sends SIGKILL, and resolves once the daemon is gone. */
  killDaemon(): Promise<void>;
  /** Sends SIGTERM, and resolves once the daemon is gone. */
  stopDaemon(): Promise<void>;
  /** Ends every command, the daemon and its agents. */
  dispose(): Promise<void>;
}

export function createTemporaryDirectory(): Promise<string> {
  return mkdtemp(join(tmpdir(), 'porthole-')).then(path => realpath(path));
}

/** Undoes the system profile's changes to `PATH`, so that the daemon finds only the test's own agents. */
async function writeLoginProfiles(homeDirectory: string): Promise<void> {
  for (const name of ['.profile', '.zprofile']) {
    const path = join(homeDirectory, name);
    if (!existsSync(path)) await writeFile(path, 'export PATH="$TEST_HOST_PATH"\n');
  }
}

function createEnvironment(
  homeDirectory: string,
  options: TestHostOptions,
): Record<string, string> {
  const searchPath =
    options.environment?.PATH ?? [dirname(process.execPath), '/usr/bin', '/bin'].join(delimiter);
  return {
    HOME: homeDirectory,
    PATH: searchPath,
    TEST_HOST_PATH: searchPath,
    LANG: 'C.UTF-8',
    SCRIPT_DELAY_FACTOR: String(options.delayFactor ?? 0),
    // Keeps the sleep inhibitor away from this computer's system bus.
    DBUS_SYSTEM_BUS_ADDRESS: 'unix:path=/dev/null',
    ...options.environment,
  };
}

export async function createTestHost(options: TestHostOptions = {}): Promise<TestHost> {
  const entryPath = await buildHost(options.agents ?? 'scripted');
  const homeDirectory = options.homeDirectory ?? (await createTemporaryDirectory());
  const installation = getInstallation(entryPath, homeDirectory);
  const environment = createEnvironment(homeDirectory, options);
  const children = new Set<ChildProcessWithoutNullStreams>();
  writeLauncher(installation);
  if (options.agents === 'real') await writeLoginProfiles(homeDirectory);

  function spawnCommand(args: string[]): ChildProcessWithoutNullStreams {
    const child = spawn(installation.launcherPath, args, { cwd: homeDirectory, env: environment });
    children.add(child);
    return child.once('exit', () => children.delete(child));
  }

  async function runCommand(args: string[], input?: string): Promise<CommandResult> {
    const child = spawnCommand(args);
    child.stdin.end(input);
    const [stdout, stderr] = await Promise.all([
      readText(child.stdout),
      readText(child.stderr),
      once(child, 'close'),
    ]);
    return { exitCode: child.exitCode, stdout, stderr };
  }

  async function signalDaemon(signals?: NodeJS.Signals[]): Promise<void> {
    const daemon = await findDaemonRecord(installation);
    if (daemon) await terminateDaemon(daemon, signals);
  }

  return {
    ...installation,
    environment,
    spawnCommand,
    runCommand,
    connect: () => openHostConnection(spawnCommand(['connect'])),
    findDaemonPid: async () => (await findDaemonRecord(installation))?.pid,
    killDaemon: () => signalDaemon(['SIGKILL']),
    stopDaemon: () => signalDaemon(),
    async dispose() {
      children.forEach(child => child.kill('SIGKILL'));
      await signalDaemon();
      await terminateRecordedProcesses(installation.stateDirectory);
      if (!options.homeDirectory)
        await rm(homeDirectory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

import { basename, delimiter, dirname } from 'node:path';
import type { Installation } from '../installation';
import { writeLauncher } from '../storage/stateDirectory';
import { withDaemonClient } from './daemonClient';
import { EXIT_NOT_RUNNING } from './exitCodes';
import { printResult } from './output';
import {
  findRunningDaemon,
  listRunningTurns,
  type RunningDaemon,
  terminateDaemon,
} from './runningDaemon';
import { confirmEndingTurns } from './stopConfirmation';
import { formatTable } from './terminalText';

interface StopOptions {
  force?: boolean;
}

function getStatusRecord(daemon: RunningDaemon | undefined) {
  if (!daemon) return { isRunning: false };
  const { pid, version, isOutdated, sessions } = daemon;
  const runningTurnCount = sessions && listRunningTurns(sessions).length;
  return {
    isRunning: true,
    pid,
    version,
    isOutdated,
    sessionCount: sessions?.length,
    runningTurnCount,
  };
}

function getPathCommand(): string {
  switch (basename(process.env.SHELL ?? '')) {
    case 'fish':
      return 'fish_add_path ~/.porthole/bin';
    case 'csh':
    case 'tcsh':
      return 'set path = (~/.porthole/bin $path)';
    default:
      return 'export PATH="$HOME/.porthole/bin:$PATH"';
  }
}

function formatNextSteps({ launcherPath }: Installation): string {
  const isOnPath = process.env.PATH?.split(delimiter).includes(dirname(launcherPath));
  const pathHint = `To use the porthole command, add this line to your shell’s start-up file:\n\n  ${getPathCommand()}\n\n`;
  return [
    `${isOnPath ? '' : pathHint}Next steps:\n`,
    '  porthole doctor        Check the SSH server and your agents',
    '  porthole pair          Show a QR code that adds this computer to the app',
    '  porthole hooks enable  Answer sessions started in a terminal from your phone',
  ].join('\n');
}

async function stopDaemon(daemon: RunningDaemon, { force }: StopOptions): Promise<void> {
  if (!force) await confirmEndingTurns(daemon);
  await terminateDaemon(daemon);
}

export async function runStart(installation: Installation, options: StopOptions): Promise<void> {
  writeLauncher(installation);
  const previousDaemon = await findRunningDaemon(installation);
  if (previousDaemon?.isOutdated) await stopDaemon(previousDaemon, options);

  await withDaemonClient(installation, client => client.listSessions({}));
  const daemon = await findRunningDaemon(installation);
  if (!daemon) throw new Error(`The session manager stopped again. See ${installation.logPath}.`);

  const state = daemon.pid === previousDaemon?.pid ? 'is already running' : 'is running';
  printResult(
    [getStatusRecord(daemon)],
    `Porthole ${daemon.version} ${state}.\n\n${formatNextSteps(installation)}`,
  );
}

export async function runStop(installation: Installation, options: StopOptions): Promise<void> {
  const daemon = await findRunningDaemon(installation);
  if (daemon) await stopDaemon(daemon, options);
  const text = daemon
    ? 'Porthole has stopped. It starts again when the app connects.'
    : 'Porthole isn’t running.';
  printResult([getStatusRecord(undefined)], text);
}

export async function runStatus(installation: Installation): Promise<void> {
  const daemon = await findRunningDaemon(installation);
  const record = getStatusRecord(daemon);
  if (!daemon) {
    process.exitCode = EXIT_NOT_RUNNING;
    return printResult([record], 'Porthole isn’t running. Start it with: porthole start');
  }
  const table = formatTable([
    [
      'Status',
      daemon.isOutdated ? 'Running, but outdated. Replace it with: porthole start' : 'Running',
    ],
    ['Version', daemon.version],
    ['Process', String(daemon.pid)],
    ['Chats', String(record.sessionCount ?? 'Unknown')],
    ['Running turns', String(record.runningTurnCount ?? 'Unknown')],
    ['Log', installation.logPath],
  ]);
  printResult([record], table);
}

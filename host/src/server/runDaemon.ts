import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { getErrorMessage } from '@porthole/protocol';
import { SessionManager } from '@porthole/protocol/sessions';
import {
  type CreateAdapter,
  createAdapterLoader,
  createContextLoader,
} from '../agents/adapterLoader';
import { watchPath } from '../agents/watchPath';
import { resolveDirectory } from '../files/resolveDirectory';
import { HOST_VERSION, type Installation } from '../installation';
import { startPushNotifier } from '../notifications/pushNotifier';
import { RegistrationStore } from '../notifications/registrationStore';
import { terminateRecordedProcesses } from '../processes/processRecords';
import { openDatabase } from '../storage/database';
import { createSqliteSessionStore } from '../storage/sqliteSessionStore';
import { createStateDirectory } from '../storage/stateDirectory';
import { createComputerHandlers } from './computerHandlers';
import { acquireDaemonLock } from './daemonLock';
import { createDaemonLog, type DaemonLog } from './daemonLog';
import { writeDaemonRecord } from './daemonRecord';
import { SleepInhibitor } from './sleepInhibitor';
import { startSocketServer } from './socketServer';

const SESSION_CLOSE_TIMEOUT_MS = 5000;

function inhibitSleepDuringTurns(manager: SessionManager, log: DaemonLog): void {
  const inhibitor = new SleepInhibitor(log.logMessage);
  manager.addListener(({ method, params }) => {
    if (method === 'sessionRemoved') inhibitor.setSessionBusy(params.sessionId, false);
    if (method === 'sessionChanged') {
      inhibitor.setSessionBusy(params.session.id, params.session.turnStartedAt !== undefined);
    }
  });
}

/** Once its lock file is removed a daemon is unreachable, and no longer the only one. */
function waitForStopRequest({ lockPath }: Installation, log: DaemonLog): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGTERM', () => resolve()).on('SIGINT', () => resolve());
    const stopIfUnlocked = () => {
      if (!existsSync(lockPath)) resolve();
    };
    watchPath(lockPath, stopIfUnlocked, log.reportError);
  });
}

/** Starts serving, and returns the function that shuts everything down. */
async function startServices(
  installation: Installation,
  createAdapter: CreateAdapter,
  log: DaemonLog,
): Promise<() => Promise<void>> {
  const { stateDirectory, homeDirectory } = installation;
  const database = openDatabase(installation.databasePath);
  await writeDaemonRecord(installation);

  const loadContext = createContextLoader(installation, log.logMessage);
  const orphanCleanup = terminateRecordedProcesses(stateDirectory).catch(log.reportError);
  const manager = new SessionManager({
    store: createSqliteSessionStore(database, log.reportError),
    // An adapter would take an agent that a killed daemon left behind for a live session.
    loadAdapter: createAdapterLoader(kind =>
      orphanCleanup.then(() => createAdapter(kind, loadContext)),
    ),
    resolveDirectory: path => resolveDirectory(path, homeDirectory),
    reportError: log.reportError,
  });
  inhibitSleepDuringTurns(manager, log);
  const registrations = new RegistrationStore(database);
  const stopPushNotifier = startPushNotifier({ manager, registrations, log });
  void manager.reconcileSessions();

  const computerHandlers = createComputerHandlers({
    installation,
    database,
    manager,
    registrations,
  });
  const closeServer = await startSocketServer({ manager, computerHandlers, log });
  void manager.startDiscovery();

  return async () => {
    closeServer();
    stopPushNotifier();
    await Promise.race([manager.close(), sleep(SESSION_CLOSE_TIMEOUT_MS)]);
    await terminateRecordedProcesses(stateDirectory).catch(log.reportError);
    database.close();
  };
}

/** Runs the session manager until SIGTERM or SIGINT. Returns at once when another daemon is running. */
export async function runDaemon(
  installation: Installation,
  createAdapter: CreateAdapter,
): Promise<void> {
  createStateDirectory(installation);
  process.chdir(installation.stateDirectory);
  const releaseLock = acquireDaemonLock(installation.lockPath);
  if (!releaseLock) {
    process.stderr.write('Porthole is already running.\n');
    return;
  }

  const log = createDaemonLog(installation.logPath);
  process.on('uncaughtExceptionMonitor', log.reportError);
  process.on('unhandledRejection', log.reportError);
  // The command that started the daemon closes this pipe once it has connected.
  process.stderr.on('error', log.reportError);
  const stopRequest = waitForStopRequest(installation, log);

  const stopServices = await startServices(installation, createAdapter, log).catch(error => {
    log.logMessage(`failed to start: ${getErrorMessage(error)}`);
    throw error;
  });
  log.logMessage(`started version ${HOST_VERSION} as pid ${process.pid}`);

  await stopRequest;
  await stopServices();
  log.logMessage('stopped');
  releaseLock();
  // Adapters keep their connections to terminals and shared daemons open until the process ends.
  process.exit();
}

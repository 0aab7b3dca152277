import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { formatJsonLine } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { processTable } from '../../../processes/processTable';
import { getConfigPath, getTranscriptPath } from '../claudeFiles';
import { HookServer } from './hookServer';
import { attachTerminalSession } from './terminalSession';

const TURN_END_MS = 5000;

async function writeJsonLine(path: string, value: object): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, formatJsonLine(value));
}

/** Attaches to a session that the test process appears to run, whose last turn ended at `TURN_END_MS`. */
async function attachSession(entryFields: object) {
  const homeDirectory = await createTestDirectory();
  const context = {
    homeDirectory,
    stateDirectory: homeDirectory,
    launcherPath: '',
    environment: {},
    logMessage: console.error,
  };
  await writeJsonLine(getTranscriptPath(context, '/work', 'session'), {
    type: 'system',
    subtype: 'turn_duration',
    timestamp: new Date(TURN_END_MS).toISOString(),
  });
  await writeJsonLine(getConfigPath(context, 'sessions', `${process.pid}.json`), {
    pid: process.pid,
    procStart: String((await processTable.findProcess(process.pid))?.startTime),
    startedAt: Date.now(),
    sessionId: 'session',
    cwd: '/work',
    entrypoint: 'cli',
    ...entryFields,
  });

  const updates: AgentUpdate[] = [];
  const session = await attachTerminalSession(context, new HookServer(context), {
    cwd: '/work',
    agentSessionId: 'session',
    permissionMode: 'default',
    origin: 'terminal',
    isDirectoryTrusted: false,
    signal: new AbortController().signal,
    emitUpdates: newUpdates => updates.push(...newUpdates),
  });
  onTestFinished(() => session?.closeSession());
  return { session, updates };
}

test('reports a turn that began after the last recorded end', async () => {
  const { updates } = await attachSession({ status: 'busy', statusUpdatedAt: TURN_END_MS + 1 });

  expect(updates).toContainEqual({ type: 'turnStarted' });
});

test('ignores a busy status whose turn the transcript has already ended', async () => {
  const { updates } = await attachSession({ status: 'busy', statusUpdatedAt: TURN_END_MS - 1 });

  expect(updates).not.toContainEqual({ type: 'turnStarted' });
});

test('does not take a menu that the user opened for a request', async () => {
  const { updates } = await attachSession({
    status: 'waiting',
    waitingFor: 'dialog open',
    statusUpdatedAt: TURN_END_MS + 1,
  });

  expect(updates.map(({ type }) => type)).toEqual(['historyCursor', 'terminal']);
});

test('does not attach to a session that the SDK drives', async () => {
  const { session } = await attachSession({ entrypoint: 'sdk-ts' });

  expect(session).toBeUndefined();
});

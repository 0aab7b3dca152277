import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { formatJsonLine } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { processTable } from '../../../processes/processTable';
import type { AgentContext } from '../../agentContext';
import { createSessionOptions, createTestContext } from '../../testing/adapterFixtures';
import { createClaudeAdapter } from '../claudeAdapter';
import { getConfigPath, getTranscriptPath } from '../claudeFiles';
import { HookServer } from './hookServer';
import { attachTerminalSession } from './terminalSession';

const TURN_END_MS = 5000;

async function writeJsonLine(path: string, value: object): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, formatJsonLine(value));
}

/** Registers a session that the test process appears to run. */
async function writeRegistryEntry(context: AgentContext, entryFields: object): Promise<void> {
  await writeJsonLine(getConfigPath(context, 'sessions', `${process.pid}.json`), {
    pid: process.pid,
    procStart: String((await processTable.findProcess(process.pid))?.startTime),
    startedAt: Date.now(),
    sessionId: 'session',
    cwd: '/project',
    entrypoint: 'cli',
    ...entryFields,
  });
}

async function attachRegisteredSession(context: AgentContext) {
  const updates: AgentUpdate[] = [];
  const session = await attachTerminalSession(
    context,
    new HookServer(context),
    createSessionOptions(updates),
  );
  onTestFinished(() => session?.closeSession());
  return { session, updates };
}

/** Attaches to a session whose last turn ended at `TURN_END_MS`. */
async function attachSession(entryFields: object) {
  const context = createTestContext(await createTestDirectory());
  await writeJsonLine(getTranscriptPath(context, '/project', 'session'), {
    type: 'system',
    subtype: 'turn_duration',
    timestamp: new Date(TURN_END_MS).toISOString(),
  });
  await writeRegistryEntry(context, entryFields);
  return attachRegisteredSession(context);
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

test('follows a transcript that appears later under a shortened project name', async () => {
  const context = createTestContext(await createTestDirectory());
  await writeRegistryEntry(context, { status: 'busy' });
  const { updates } = await attachRegisteredSession(context);

  await writeJsonLine(getConfigPath(context, 'projects', 'shortened', 'session.jsonl'), {
    type: 'assistant',
    message: { content: 'Found it.' },
  });
  await writeRegistryEntry(context, { status: 'idle' });

  await expect
    .poll(() => updates)
    .toContainEqual(expect.objectContaining({ type: 'agentText', text: 'Found it.' }));
});

test('refuses to resume a session that an editor extension has open', async () => {
  const context = createTestContext(await createTestDirectory());
  await writeRegistryEntry(context, { entrypoint: 'claude-vscode' });

  await expect(
    createClaudeAdapter(context).startSession(createSessionOptions([])),
  ).rejects.toMatchObject({
    code: 'terminal_owns_session',
  });
});

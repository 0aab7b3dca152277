import { type ChildProcess, spawn } from 'node:child_process';
import { appendFile, mkdir, truncate, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { formatJsonLine } from '@porthole/protocol';
import type {
  AgentAdapter,
  AgentUpdate,
  DiscoveredSession,
  ExistingSessionOptions,
} from '@porthole/protocol/sessions';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDirectory } from '../../../../dev/host/testFixtures';
import { createSessionOptions, createTestContext } from '../testing/adapterFixtures';
import { readTranscript } from '../transcriptReader';
import { createOmpAdapter } from './ompAdapter';

vi.mock('../transcriptReader', { spy: true });

const HEADER = { type: 'session', cwd: '/project' };

let homeDirectory: string;
let adapter: AgentAdapter;
let updates: AgentUpdate[];

beforeEach(async () => {
  homeDirectory = await createTestDirectory();
  updates = [];
  adapter = createOmpAdapter(createTestContext(homeDirectory));
});

async function writeOmpFile(relativePath: string, text: string): Promise<string> {
  const path = join(homeDirectory, '.omp', relativePath);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, text);
  return path;
}

function formatPrompt(content: string, timestamp = 1): string {
  return formatJsonLine({
    type: 'message',
    timestamp: new Date(0).toISOString(),
    message: { role: 'user', content, timestamp },
  });
}

function writeTranscript(
  sessionId: string,
  lines = formatPrompt(`Prompt of ${sessionId}`),
): Promise<string> {
  return writeOmpFile(
    `agent/sessions/-project/2027-01-01_${sessionId}.jsonl`,
    formatJsonLine(HEADER) + lines,
  );
}

/** Starts a process and writes the records that OMP would write for it in a terminal. */
async function openTerminal(
  transcriptPath: string,
  startedAt = Date.now() - 1000,
): Promise<ChildProcess> {
  const child = spawn('sleep', ['600']);
  onTestFinished(() => void child.kill());
  await writeOmpFile(
    `agent/terminal-sessions/term-${child.pid}_1_a`,
    `/project\n${transcriptPath}\n`,
  );
  await writeOmpFile(`debug/${child.pid}.ready`, JSON.stringify({ pid: child.pid, startedAt }));
  return child;
}

function createOptions(agentSessionId: string, historyCursor?: string): ExistingSessionOptions {
  return createSessionOptions(updates, { agentSessionId, historyCursor });
}

function listPrompts(): string[] {
  return updates.flatMap(update => (update.type === 'userText' ? update.text : []));
}

describe('history', () => {
  test('continues from its cursor with a line that was half written', async () => {
    const line = formatPrompt('Second', 2);
    const path = await writeTranscript('a', formatPrompt('First') + line.slice(0, 20));
    await adapter.readHistory(createOptions('a'));
    const cursor = updates.findLast(update => update.type === 'historyCursor')?.cursor;

    await appendFile(path, line.slice(20));
    await adapter.readHistory(createOptions('a', cursor));

    expect(listPrompts()).toEqual(['First', 'Second']);
  });

  test('reads only the end of a 100 MB transcript, and says so', async () => {
    const path = await writeTranscript('a', formatPrompt('First'));
    await truncate(path, 100 * 1024 * 1024);
    await appendFile(path, `\n${formatPrompt('Last', 2)}`);

    await adapter.readHistory(createOptions('a'));

    expect(updates[0]).toMatchObject({
      type: 'notice',
      text: expect.stringContaining('Earlier messages'),
    });
    expect(listPrompts()).toEqual(['Last']);
  });
});

describe('recent sessions', () => {
  test('lists the newest ones, titled by their first prompt', async () => {
    for (const [index, sessionId] of ['old', 'new', 'newest'].entries())
      await utimes(await writeTranscript(sessionId), index, index);

    expect(await adapter.listRecentSessions(2)).toMatchObject([
      { agentSessionId: 'newest', title: 'Prompt of newest', cwd: '/project' },
      { agentSessionId: 'new' },
    ]);
  });

  test('leaves out a session that a terminal has open', async () => {
    await openTerminal(await writeTranscript('live'));

    expect(await adapter.listRecentSessions(10)).toEqual([]);
  });
});

describe('terminals', () => {
  test('reads none of 2,000 old transcripts to discover the open one', async () => {
    for (let index = 0; index < 2000; index += 1) await writeTranscript(`ended-${index}`);
    const livePath = await writeTranscript('live');
    await openTerminal(livePath);
    const onDiscovered = vi.fn();
    vi.mocked(readTranscript).mockClear();

    onTestFinished(adapter.discoverSessions(onDiscovered));

    await expect.poll(() => onDiscovered.mock.calls).toMatchObject([[{ agentSessionId: 'live' }]]);
    const readPaths = vi.mocked(readTranscript).mock.calls.map(([path]) => path);
    expect(new Set(readPaths)).toEqual(new Set([livePath]));
  });

  test('discovers a terminal that opens later, and no ended session', async () => {
    await writeTranscript('ended');
    const sessions: DiscoveredSession[] = [];
    onTestFinished(adapter.discoverSessions(session => sessions.push(session)));

    await openTerminal(await writeTranscript('live'));

    await expect
      .poll(() => sessions)
      .toMatchObject([{ agentSessionId: 'live', title: 'Prompt of live' }]);
  });

  test('does not take a process that reuses the pid of an ended terminal for OMP', async () => {
    await openTerminal(await writeTranscript('a'), Date.now() - 3_600_000);

    expect(await adapter.attachSession(createOptions('a'))).toBeUndefined();
  });

  test('attaches to neither of two processes that claim one session', async () => {
    const path = await writeTranscript('a');
    await openTerminal(path);
    await openTerminal(path);

    expect(await adapter.attachSession(createOptions('a'))).toBeUndefined();
  });

  test('does not attach to a session that has recorded its exit', async () => {
    await openTerminal(
      await writeTranscript('a', formatJsonLine({ type: 'custom', customType: 'session_exit' })),
    );

    expect(await adapter.attachSession(createOptions('a'))).toBeUndefined();
  });

  test('refuses to start a second writer for a terminal’s session', async () => {
    await openTerminal(await writeTranscript('a'));

    await expect(adapter.startSession(createOptions('a'))).rejects.toMatchObject({
      code: 'terminal_owns_session',
    });
  });

  test('reports the end of a terminal that was killed', async () => {
    const child = await openTerminal(await writeTranscript('a'));
    await adapter.attachSession(createOptions('a'));

    child.kill('SIGKILL');

    await expect.poll(() => updates.at(-1)).toEqual({ type: 'closed' });
  });
});

import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, truncate, utimes } from 'node:fs/promises';
import { dirname } from 'node:path';
import { formatJsonLine } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import { describe, expect, test } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { createSessionOptions } from '../../testing/adapterFixtures';
import { getTranscriptPath } from '../claudeFiles';
import { listRecentSessions } from './recentSessions';
import { readHistory } from './sessionHistory';

const CWD = '/code/api';

function formatMessage(type: string, content: unknown, fields: object = {}): string {
  const message = { content, model: 'claude-opus-5-6' };
  return formatJsonLine({
    type,
    uuid: randomUUID(),
    cwd: CWD,
    entrypoint: 'cli',
    message,
    ...fields,
  });
}

async function createHome() {
  const context = { homeDirectory: await createTestDirectory(), environment: {} };
  let historyCursor: string | undefined;

  async function appendText(text: string, agentSessionId = 'session'): Promise<string> {
    const path = getTranscriptPath(context, CWD, agentSessionId);
    await mkdir(dirname(path), { recursive: true });
    await appendFile(path, text);
    return path;
  }

  /** Reads from the last cursor, as the engine does. */
  async function readUpdates(origin: 'app' | 'terminal' = 'terminal'): Promise<AgentUpdate[]> {
    const updates: AgentUpdate[] = [];
    await readHistory(context, createSessionOptions(updates, { cwd: CWD, origin, historyCursor }));
    historyCursor =
      updates.findLast(update => update.type === 'historyCursor')?.cursor ?? historyCursor;
    return updates;
  }

  const readTexts = async () =>
    (await readUpdates()).flatMap(update => ('text' in update ? [update.text] : []));
  return { context, appendText, readUpdates, readTexts };
}

describe('readHistory', () => {
  test('reads a half-written line once it is complete', async () => {
    const { appendText, readTexts } = await createHome();
    const replyLine = formatMessage('assistant', 'Hello');
    await appendText(formatMessage('user', 'Hi') + replyLine.slice(0, 30));
    const textsBeforeCompletion = await readTexts();

    await appendText(replyLine.slice(30));

    expect(textsBeforeCompletion).toEqual(['Hi']);
    expect(await readTexts()).toEqual(['Hello']);
  });

  test('skips a record of an unknown type', async () => {
    const { appendText, readTexts } = await createHome();
    await appendText(formatMessage('hologram', 'Unseen') + formatMessage('user', 'Hi'));

    expect(await readTexts()).toEqual(['Hi']);
  });

  test.each([
    ['a reminder', 'Remember this', { isMeta: true }],
    ['a compaction summary', 'Summary', { isCompactSummary: true }],
    ['a subagent’s prompt', 'Search', { isSidechain: true }],
    ['a built-in command', '<command-name>/clear</command-name>', {}],
    ['a command’s output', '<local-command-stdout>Done</local-command-stdout>', {}],
    ['an interruption marker', '[Request interrupted by user]', {}],
  ])('does not show %s as the user’s text', async (_description, content, fields) => {
    const { appendText, readTexts } = await createHome();
    await appendText(formatMessage('user', content, fields));

    expect(await readTexts()).toEqual([]);
  });

  test('shows the command for a skill as it was typed', async () => {
    const { appendText, readTexts } = await createHome();
    await appendText(
      formatMessage(
        'user',
        '<command-message>ship</command-message>\n<command-name>/ship</command-name>\n<command-args>2.0</command-args>',
      ),
    );

    expect(await readTexts()).toEqual(['/ship 2.0']);
  });

  test('finishes a step whose result is written after an earlier read', async () => {
    const { appendText, readUpdates } = await createHome();
    await appendText(
      formatMessage('assistant', [
        { type: 'tool_use', id: 'call', name: 'Bash', input: { command: 'make' } },
      ]),
    );
    await readUpdates();

    await appendText(
      formatMessage('user', [{ type: 'tool_result', tool_use_id: 'call', content: 'Built' }]),
    );

    const steps = (await readUpdates()).filter(update => update.type === 'step');
    expect(steps.at(-1)?.step).toMatchObject({ label: 'make', status: 'done', output: 'Built' });
  });

  test('reads only the end of a 100 MB transcript, and says so', async () => {
    const { appendText, readTexts } = await createHome();
    await truncate(await appendText(formatMessage('user', 'First')), 100_000_000);
    await appendText(`\n${formatMessage('user', 'Last')}`);

    expect(await readTexts()).toEqual([expect.stringContaining('Earlier messages'), 'Last']);
  });

  test('reports no omitted messages in a long chat that began in the app', async () => {
    const { appendText, readUpdates } = await createHome();
    await truncate(await appendText(formatMessage('user', 'First')), 100_000_000);

    const updates = await readUpdates('app');

    expect(updates.filter(({ type }) => type === 'notice')).toEqual([]);
  });
});

describe('listRecentSessions', () => {
  test('lists the newest sessions up to the limit, titled by their first prompt', async () => {
    const { context, appendText } = await createHome();
    for (const [index, name] of ['oldest', 'middle', 'newest'].entries()) {
      await utimes(
        await appendText(formatMessage('user', `The ${name} prompt`), name),
        index,
        index,
      );
    }

    expect(await listRecentSessions(context, 2)).toMatchObject([
      { agentSessionId: 'newest', title: 'The newest prompt', cwd: CWD },
      { agentSessionId: 'middle' },
    ]);
  });

  test('leaves out a session that a script started', async () => {
    const { context, appendText } = await createHome();
    await appendText(formatMessage('user', 'Summarize', { entrypoint: 'sdk-cli' }));

    expect(await listRecentSessions(context, 10)).toEqual([]);
  });
});

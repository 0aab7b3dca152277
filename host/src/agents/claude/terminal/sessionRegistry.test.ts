import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { processTable } from '../../../processes/processTable';
import { listLiveEntries } from './sessionRegistry';

async function listSessionIds(entryText: string): Promise<string[]> {
  const homeDirectory = await createTestDirectory();
  await mkdir(join(homeDirectory, '.claude/sessions'), { recursive: true });
  await writeFile(join(homeDirectory, '.claude/sessions', `${process.pid}.json`), entryText);
  return (await listLiveEntries({ homeDirectory, environment: {} })).map(entry => entry.sessionId);
}

function formatEntry(fields: object): string {
  return JSON.stringify({ pid: process.pid, sessionId: 'session', cwd: '/code', ...fields });
}

test('lists the entry of a running process', async () => {
  const procStart = String((await processTable.findProcess(process.pid))?.startTime);

  expect(await listSessionIds(formatEntry({ procStart, startedAt: Date.now() }))).toEqual([
    'session',
  ]);
});

test('skips an entry whose pid now belongs to a later process', async () => {
  expect(await listSessionIds(formatEntry({ procStart: '-1', startedAt: 0 }))).toEqual([]);
});

test('skips a half-written entry', async () => {
  expect(await listSessionIds('{"pid":')).toEqual([]);
});

import { formatJsonLine } from '@porthole/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { writeFileTree } from '../../../../../dev/host/gitRepository';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { processTable } from '../../../processes/processTable';
import { createTestContext } from '../../testing/adapterFixtures';
import { readTranscript } from '../../transcriptReader';
import { discoverTerminalSessions } from './sessionDiscovery';

vi.mock('../../transcriptReader', { spy: true });

test('reads none of 2,000 old transcripts to discover the open one', async () => {
  const homeDirectory = await createTestDirectory();
  const sessionIds = ['live', ...Array.from({ length: 2000 }, (_value, index) => `ended-${index}`)];
  const transcript = formatJsonLine({ type: 'user', cwd: '/api', message: { content: 'Hello' } });
  const registryEntry = {
    pid: process.pid,
    procStart: String((await processTable.findProcess(process.pid))?.startTime),
    startedAt: Date.now(),
    sessionId: 'live',
    cwd: '/api',
    entrypoint: 'cli',
  };
  await writeFileTree(homeDirectory, {
    ...Object.fromEntries(sessionIds.map(id => [`.claude/projects/-api/${id}.jsonl`, transcript])),
    [`.claude/sessions/${process.pid}.json`]: JSON.stringify(registryEntry),
  });
  const onDiscovered = vi.fn();

  onTestFinished(discoverTerminalSessions(createTestContext(homeDirectory), onDiscovered));

  await expect.poll(() => onDiscovered.mock.calls).toMatchObject([[{ agentSessionId: 'live' }]]);
  expect(readTranscript).toHaveBeenCalledExactlyOnceWith(expect.stringMatching(/live\.jsonl$/));
});

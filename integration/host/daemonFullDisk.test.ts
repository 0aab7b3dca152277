import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import type { HostClient } from '@porthole/protocol';
import { expect, test } from 'vitest';
import {
  createHostForTest,
  createSession,
  listAllEvents,
  sendPrompt,
} from '../../dev/host/testFixtures';

/** Sends messages until one is refused, and returns those that were acknowledged. */
async function fillDisk(client: HostClient, sessionId: string) {
  const acknowledgedTexts: string[] = [];
  for (;;) {
    const text = randomBytes(20_000).toString('hex');
    try {
      await client.sendMessage({ sessionId, messageId: randomUUID(), text });
      acknowledgedTexts.push(text);
    } catch (error) {
      return { acknowledgedTexts, error };
    }
  }
}

/** A file size limit makes writes fail as a full disk does, and needs no privileges. */
async function startHostWithFullDisk() {
  const host = await createHostForTest();
  const script = 'ulimit -f 2048 && exec "$0" start';
  await promisify(execFile)('/bin/sh', ['-c', script, host.launcherPath], {
    env: host.environment,
  });
  const { client } = await host.connect();
  const sessionId = await createSession(client);
  await sendPrompt(client, sessionId, 'test:hang', 'working');
  return { host, client, sessionId, ...(await fillDisk(client, sessionId)) };
}

test('a full disk fails the write and the daemon keeps serving', async () => {
  const { client, error } = await startHostWithFullDisk();

  expect(error).toMatchObject({ code: 'storage_failed' });
  expect((await client.listSessions({})).sessions).toHaveLength(1);
});

test('exactly the acknowledged messages survive a full disk', async () => {
  const { host, sessionId, acknowledgedTexts } = await startHostWithFullDisk();
  await host.killDaemon();

  const events = await listAllEvents((await host.connect()).client, sessionId);

  const texts = events.flatMap(event =>
    event.kind === 'text' && event.role === 'user' ? [event.text] : [],
  );
  expect(acknowledgedTexts).not.toEqual([]);
  expect(texts).toEqual(['test:hang', ...acknowledgedTexts]);
});

import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import type { HostClient, Session, SessionEvent, SessionState } from '@porthole/protocol';
import { expect, onTestFinished } from 'vitest';
import {
  createTemporaryDirectory,
  createTestHost,
  type TestHost,
  type TestHostOptions,
} from './testHost';

/** Creates a directory that is removed when the current test ends. */
export async function createTestDirectory(): Promise<string> {
  const directory = await createTemporaryDirectory();
  onTestFinished(() => rm(directory, { recursive: true, force: true, maxRetries: 5 }));
  return directory;
}

/** Creates a host that is disposed when the current test ends. */
export async function createHostForTest(options?: TestHostOptions): Promise<TestHost> {
  const host = await createTestHost(options);
  onTestFinished(() => host.dispose());
  return host;
}

export async function createSession(client: HostClient, cwd = '~'): Promise<string> {
  return (await client.createSession({ idempotencyKey: randomUUID(), agent: 'claude', cwd })).id;
}

/** Starts a host with one connection and one idle session. */
export async function startHostWithSession(options?: TestHostOptions) {
  const host = await createHostForTest(options);
  const connection = await host.connect();
  return {
    host,
    connection,
    client: connection.client,
    sessionId: await createSession(connection.client),
  };
}

export async function findSession(
  client: HostClient,
  sessionId: string,
): Promise<Session | undefined> {
  return (await client.listSessions({})).sessions.find(session => session.id === sessionId);
}

export async function waitForState(
  client: HostClient,
  sessionId: string,
  state: SessionState,
): Promise<void> {
  await expect
    .poll(async () => (await findSession(client, sessionId))?.state, { timeout: 50_000 })
    .toBe(state);
}

/** Sends `text` and waits until the session is in `state`. */
export async function sendPrompt(
  client: HostClient,
  sessionId: string,
  text: string,
  state: SessionState = 'finished',
): Promise<void> {
  await client.sendMessage({ sessionId, messageId: randomUUID(), text });
  await waitForState(client, sessionId, state);
}

export async function listAllEvents(
  client: HostClient,
  sessionId: string,
): Promise<SessionEvent[]> {
  const events: SessionEvent[] = [];
  for (let hasMoreEvents = true; hasMoreEvents;) {
    const page = await client.listEvents({ sessionId, afterSeq: events.length });
    events.push(...page.events);
    hasMoreEvents = page.hasMoreEvents;
  }
  return events;
}

export async function getPendingRequestSeq(client: HostClient, sessionId: string): Promise<number> {
  const [request] = (await client.subscribeSession({ sessionId, afterSeq: 0 })).pendingRequests;
  if (!request) throw new Error(`session ${sessionId} has no pending request`);
  return request.seq;
}

export function parseJsonLines(text: string): unknown[] {
  return text
    .split('\n')
    .filter(line => line !== '')
    .map(line => JSON.parse(line));
}

import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { formatDetachedSleepCommand, waitForPidFile } from '../../dev/host/pidFiles';
import {
  createHostForTest,
  createSession,
  getPendingRequestSeq,
  listAllEvents,
  sendPrompt,
  startHostWithSession,
  waitForState,
} from '../../dev/host/testFixtures';
import { isProcessRunning } from '../../host/src/processes/processTable';

async function killDaemonDuringApproval() {
  const { host, client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:approve npm test', 'needs_input');
  const requestSeq = await getPendingRequestSeq(client, sessionId);
  const earlierEvents = await listAllEvents(client, sessionId);

  await host.killDaemon();
  const { client: newClient } = await host.connect();
  await waitForState(newClient, sessionId, 'finished');
  return { client: newClient, sessionId, requestSeq, earlierEvents };
}

async function startAgentWithDetachedChild() {
  const { host, client, sessionId } = await startHostWithSession();
  const command = `echo $$ > agent.pid; ${formatDetachedSleepCommand('child.pid')}; sleep 300`;
  await sendPrompt(client, sessionId, `test:shell ${command}`, 'working');
  const processes = await Promise.all(
    ['agent.pid', 'child.pid'].map(name => waitForPidFile(join(host.homeDirectory, name))),
  );
  await expect.poll(() => readdir(join(host.stateDirectory, 'processes'))).toHaveLength(1);
  return { host, checkRunning: () => Promise.all(processes.map(isProcessRunning)) };
}

test('keeps every acknowledged event after SIGKILL', async () => {
  const { client, sessionId, earlierEvents } = await killDaemonDuringApproval();

  const events = await listAllEvents(client, sessionId);

  expect(events.slice(0, earlierEvents.length)).toEqual(earlierEvents);
});

test('cancels the approval that was pending at SIGKILL', async () => {
  const { client, sessionId, requestSeq } = await killDaemonDuringApproval();

  const answer = client.answerRequest({ sessionId, requestSeq, selectedChoiceNumbers: [1] });

  await expect(answer).rejects.toMatchObject({ code: 'request_not_pending' });
  expect(await listAllEvents(client, sessionId)).toContainEqual(
    expect.objectContaining({ kind: 'answer', requestSeq, outcome: 'cancelled' }),
  );
});

test('the next message after SIGKILL gets a reply', async () => {
  const { client, sessionId } = await killDaemonDuringApproval();

  await client.sendMessage({ sessionId, messageId: 'next', text: 'test:echo resumed' });

  await expect
    .poll(() => listAllEvents(client, sessionId))
    .toContainEqual(expect.objectContaining({ role: 'agent', text: 'resumed' }));
});

test('the next daemon ends the processes that a killed one left behind', async () => {
  const { host, checkRunning } = await startAgentWithDetachedChild();
  await host.killDaemon();
  expect(await checkRunning()).toEqual([true, true]);

  await host.connect();

  await expect.poll(checkRunning).toEqual([false, false]);
});

test('a stopping daemon ends its agent processes', async () => {
  const { host, checkRunning } = await startAgentWithDetachedChild();

  await host.stopDaemon();

  expect(await checkRunning()).toEqual([false, false]);
});

test('createSession is idempotent across a restart', async () => {
  const host = await createHostForTest();
  const params = { idempotencyKey: 'key', agent: 'codex', cwd: '~' } as const;
  const session = await (await host.connect()).client.createSession(params);
  await host.killDaemon();
  const { client } = await host.connect();

  await client.createSession(params);

  expect((await client.listSessions({})).sessions.map(({ id }) => id)).toEqual([session.id]);
});

test('sendMessage is idempotent across a restart', async () => {
  const { host, client, sessionId } = await startHostWithSession();
  const params = { sessionId, messageId: 'message', text: 'test:echo once' };
  const firstResult = await client.sendMessage(params);
  await host.killDaemon();
  const { client: newClient } = await host.connect();

  expect(await newClient.sendMessage(params)).toEqual(firstResult);
  const events = await listAllEvents(newClient, sessionId);
  expect(events.filter(event => event.role === 'user')).toHaveLength(1);
});

test('a chat whose directory was deleted before a restart says so', async () => {
  const { host, client } = await startHostWithSession();
  const directory = join(host.homeDirectory, 'project');
  await mkdir(directory);
  const sessionId = await createSession(client, directory);
  await host.stopDaemon();
  await rm(directory, { recursive: true });
  const { client: newClient } = await host.connect();

  await newClient.sendMessage({ sessionId, messageId: 'message', text: 'Hello' });

  await expect
    .poll(() => listAllEvents(newClient, sessionId))
    .toContainEqual(
      expect.objectContaining({
        severity: 'error',
        text: expect.stringContaining(`The folder ${directory} doesn’t exist`),
      }),
    );
});

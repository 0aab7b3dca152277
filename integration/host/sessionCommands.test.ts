import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import {
  createHostForTest,
  findSession,
  getPendingRequestSeq,
  listAllEvents,
  parseJsonLines,
  sendPrompt,
  startHostWithSession,
} from '../../dev/host/testFixtures';

/** Starts `events --follow` on a session with one finished turn, and waits for its first output. */
async function startFollowing() {
  const fixture = await startHostWithSession();
  await sendPrompt(fixture.client, fixture.sessionId, 'test:echo stored');
  const child = fixture.host.spawnCommand(['events', fixture.sessionId, '--follow']);
  let output = '';
  child.stdout.setEncoding('utf8').on('data', chunk => (output += chunk));
  const closed = once(child, 'close');
  await expect.poll(() => output).toContain('stored');
  return { ...fixture, child, closed, getOutput: () => output };
}

test('new starts a chat in a directory relative to the working directory', async () => {
  const host = await createHostForTest();
  await mkdir(join(host.homeDirectory, 'project'));

  const { stdout } = await host.runCommand(['new', '--agent', 'omp', 'project']);

  expect(JSON.parse(stdout)).toMatchObject({
    agent: 'omp',
    cwd: join(host.homeDirectory, 'project'),
  });
});

test('list prints one session record a line', async () => {
  const { host, client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:echo hello');

  const { stdout } = await host.runCommand(['list']);

  expect(parseJsonLines(stdout)).toEqual([await findSession(client, sessionId)]);
});

test('send reads the text from standard input without its last newline', async () => {
  const { host, client, sessionId } = await startHostWithSession();

  await host.runCommand(['send', sessionId], '--force "한🎯"\n  second line\n');

  const [message] = await listAllEvents(client, sessionId);
  expect(message).toMatchObject({ role: 'user', text: '--force "한🎯"\n  second line' });
});

test('send exits with 1 for an unknown session', async () => {
  const host = await createHostForTest();

  const { exitCode, stderr } = await host.runCommand(['send', 'missing', 'Hello']);

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^porthole: .*missing/);
});

test('events prints every page after --after', async () => {
  const { host, client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:replies 450');

  const { stdout } = await host.runCommand(['events', sessionId, '--after', '10']);

  expect(parseJsonLines(stdout)).toEqual((await listAllEvents(client, sessionId)).slice(10));
});

test('events --follow prints stored and new events once each', async () => {
  const { client, sessionId, getOutput } = await startFollowing();

  await sendPrompt(client, sessionId, 'test:approve npm test', 'needs_input');

  await expect
    .poll(() => parseJsonLines(getOutput()))
    .toEqual(await listAllEvents(client, sessionId));
});

test('events --follow ends when the chat is deleted', async () => {
  const { client, sessionId, closed } = await startFollowing();

  await client.deleteSession({ sessionId });

  expect(await closed).toEqual([0, null]);
});

test('events --follow fails when the daemon stops', async () => {
  const { host, child, closed } = await startFollowing();
  const errorOutput = readText(child.stderr);

  await host.stopDaemon();

  expect(await closed).toEqual([1, null]);
  expect(await errorOutput).toContain('closed the connection');
});

test('answer gives the choice to the agent', async () => {
  const { host, client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:approve npm test', 'needs_input');
  const requestSeq = await getPendingRequestSeq(client, sessionId);

  await host.runCommand(['answer', sessionId, String(requestSeq), '1']);

  await expect
    .poll(() => listAllEvents(client, sessionId))
    .toContainEqual(expect.objectContaining({ text: 'Approved npm test' }));
});

test("resume runs the agent's own interface", async () => {
  const { host, client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:echo hello');

  const result = await host.runCommand(['resume', sessionId]);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/^Resumed /) });
});

test('resume refuses a chat in the middle of a turn', async () => {
  const { host, client, sessionId } = await startHostWithSession();
  await sendPrompt(client, sessionId, 'test:hang', 'working');

  const result = await host.runCommand(['resume', sessionId]);

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('middle of a turn'),
  });
});

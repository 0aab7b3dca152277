import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import {
  createHostForTest,
  listAllEvents,
  sendPrompt,
  startHostWithSession,
} from '../../../dev/host/testFixtures';
import type { TestHost } from '../../../dev/host/testHost';

/** A file size limit of 0 makes writes fail as a full disk does, and needs no privileges. */
function runOnFullDisk({ launcherPath, environment }: TestHost, command: string) {
  return spawnSync('/bin/sh', ['-c', 'ulimit -f 0 && exec "$0" "$1"', launcherPath, command], {
    env: environment,
    encoding: 'utf8',
  });
}

const FULL_DISK_FAILURE = {
  status: 1,
  stderr: expect.stringContaining('Check that it has free space'),
};

test.each(['connect', 'start'])('%s names a full disk at the first start', async command => {
  const host = await createHostForTest();

  expect(runOnFullDisk(host, command)).toMatchObject(FULL_DISK_FAILURE);
});

test('connect names a full disk when a database exists', async () => {
  const { host } = await startHostWithSession();
  await host.stopDaemon();

  expect(runOnFullDisk(host, 'connect')).toMatchObject(FULL_DISK_FAILURE);
});

test.each(['stopDaemon', 'killDaemon'] as const)(
  'a start on a full disk after %s loses no event',
  async endDaemon => {
    const { host, client, sessionId } = await startHostWithSession();
    await sendPrompt(client, sessionId, 'test:replies 3');
    const expectedEvents = await listAllEvents(client, sessionId);
    await host[endDaemon]();

    runOnFullDisk(host, 'start');
    runOnFullDisk(host, 'connect');

    const { client: newClient } = await host.connect();
    expect(await listAllEvents(newClient, sessionId)).toEqual(expectedEvents);
  },
);

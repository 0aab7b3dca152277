import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import {
  getPendingRequestSeq,
  sendPrompt,
  startHostWithSession,
  waitForState,
} from '../../dev/host/testFixtures';
import { createRegistration } from '../../dev/push/testFixtures';
import { listenOnLoopback } from '../../dev/ssh/loopback';

/** Every secret contains this, so one search finds any of them. It is also a valid APNs token. */
const SECRET = 'c0ffee5ec2e7';

test('no message, credential or push token reaches the log, whatever fails', async () => {
  const relay = await listenOnLoopback(
    createServer((_request, response) => response.writeHead(400).end()),
  );
  onTestFinished(relay.stop);
  const { host, connection, client, sessionId } = await startHostWithSession({
    environment: { API_KEY: `key-${SECRET}` },
  });
  const relayUrl = `http://${relay.address}:${relay.port}`;
  await client.setNotificationConfig(createRegistration({ token: SECRET, relayUrl }));
  await client.renameSession({ sessionId, title: `Title ${SECRET}` });

  await sendPrompt(client, sessionId, `test:approve login --password ${SECRET}`, 'needs_input');
  const requestSeq = await getPendingRequestSeq(client, sessionId);
  await client.answerRequest({ sessionId, requestSeq, selectedChoiceNumbers: [3], text: SECRET });
  await waitForState(client, sessionId, 'finished');
  await sendPrompt(client, sessionId, 'test:shell echo $API_KEY; exit 1');
  connection.child.stdin.write(`{"passphrase": ${SECRET}}\n`);
  await Promise.allSettled([
    client.sendMessage({ sessionId: SECRET, messageId: randomUUID(), text: SECRET }),
    client.setNotificationConfig(createRegistration({ token: SECRET, relayUrl: SECRET })),
    client.listDirectory({ path: `/${SECRET}` }),
  ]);
  const readLog = () => readFile(host.logPath, 'utf8');
  await expect.poll(readLog).toContain('a push to device phone failed');
  await host.stopDaemon();

  expect(await readLog()).not.toContain(SECRET);
});

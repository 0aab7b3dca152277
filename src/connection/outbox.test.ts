import { HostError, type SessionEvent } from '@porthole/protocol';
import { advanceTime, launchApp, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { SESSION_ID, type TestComputer } from '../../dev/jest/testComputer';

function listUserTexts(events: SessionEvent[]): string[] {
  return events.flatMap(event =>
    event.kind === 'text' && event.role === 'user' ? [event.text] : [],
  );
}

/** Starts an app whose host refuses the first message that it receives. */
async function startAppWithFailedMessage() {
  const { app, computer } = await startApp();
  computer.handlerOverrides.sendMessage = jest
    .fn(computer.otherDevice.sendMessage)
    .mockRejectedValueOnce(new HostError('storage_failed', 'the disk is full'));
  const chat = { hostId: await app.addTrustedHost(), chatId: SESSION_ID };
  await app.actions.sendText(chat, 'first');
  await app.actions.sendText(chat, 'second');
  await advanceTime();
  return { app, computer, messageId: app.listOutboxMessages()[0]?.messageId ?? '' };
}

function delayAgentStart(computer: TestComputer, delayMs: number): void {
  const { startSession } = computer.adapter;
  computer.adapter.startSession = async options => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return startSession(options);
  };
}

test('delivers a message once while the agent takes 5 s to start', async () => {
  const { app, computer, chat } = await startConnectedApp();
  delayAgentStart(computer, 5000);

  await app.actions.sendText(chat, 'hello');
  await advanceTime(20_000);

  expect(computer.agents.flatMap(agent => agent.prompts)).toMatchObject([{ text: 'hello' }]);
});

test('keeps two equal messages apart across a lost acknowledgement and a restart', async () => {
  const { app, computer, chat } = await startConnectedApp();
  await app.actions.sendText(chat, 'yes');
  await advanceTime();
  app.ssh.setFaults({ isDroppingResponses: true });
  await app.actions.sendText(chat, 'yes');
  await advanceTime();
  const services = await app.kill();
  app.ssh.setFaults({ isDroppingResponses: false });

  const relaunchedApp = await launchApp(services);
  await relaunchedApp.openChat(chat);

  expect(computer.listRequests('sendMessage')).toHaveLength(3);
  expect(listUserTexts(computer.readEvents())).toEqual(['yes', 'yes']);
  expect(listUserTexts(relaunchedApp.getTranscript(chat).events)).toEqual(['yes', 'yes']);
  expect(relaunchedApp.listOutboxMessages()).toEqual([]);
});

test('sends waiting messages in order after a reconnect', async () => {
  const { app, computer, chat } = await startConnectedApp();
  app.ssh.dropConnections();

  for (const text of ['one', 'two', 'three']) await app.actions.sendText(chat, text);
  await advanceTime(1000);

  expect(listUserTexts(computer.readEvents())).toEqual(['one', 'two', 'three']);
});

test('shows a message as waiting after a restart in the middle of sending', async () => {
  const { app, chat } = await startConnectedApp();
  app.ssh.setFaults({ isDroppingPackets: true });
  await app.actions.sendText(chat, 'hello');
  await advanceTime();

  const relaunchedApp = await launchApp(await app.kill());

  expect(relaunchedApp.listOutboxMessages()).toMatchObject([{ text: 'hello', status: 'waiting' }]);
});

test('does not send a message that it could not save', async () => {
  const { app, computer, chat } = await startConnectedApp();
  app.services.storage.isFull = true;

  await app.actions.sendText(chat, 'hello');
  await advanceTime();

  expect(computer.readEvents()).toEqual([]);
  expect(app.listOutboxMessages()).toMatchObject([{ status: 'failed' }]);
});

test('holds later messages behind a refused one, and says why', async () => {
  const { app } = await startAppWithFailedMessage();

  expect(app.listOutboxMessages()).toMatchObject([
    { status: 'failed', errorMessage: expect.stringContaining('disk has space') },
    { status: 'waiting' },
  ]);
});

test('sends a refused message and those behind it on Retry', async () => {
  const { app, computer, messageId } = await startAppWithFailedMessage();

  app.actions.retryOutboxMessage(messageId);
  await advanceTime();

  expect(listUserTexts(computer.readEvents())).toEqual(['first', 'second']);
});

test('sends the messages behind a discarded one', async () => {
  const { app, computer, messageId } = await startAppWithFailedMessage();

  app.actions.discardOutboxMessage(messageId);
  await advanceTime();

  expect(listUserTexts(computer.readEvents())).toEqual(['second']);
});

test('never shows a message both as unsent and as an event', async () => {
  const { app, computer } = await startApp();
  computer.handlerOverrides.sendMessage = async params => {
    await computer.otherDevice.sendMessage(params);
    return new Promise(() => {});
  };
  const chat = { hostId: await app.addTrustedHost(), chatId: SESSION_ID };
  await app.openChat(chat);

  await app.actions.sendText(chat, 'hello');
  await advanceTime();

  expect(listUserTexts(app.getTranscript(chat).events)).toEqual(['hello']);
  expect(app.listOutboxMessages()).toEqual([]);
});

test('resends a message with its images under a new id', async () => {
  const { app, computer, chat } = await startConnectedApp();
  const message = { text: 'look', messageId: 'old-id', attachments: ['/home/dev/a.jpg'] };

  await app.actions.resendMessage(chat, { ...message, seq: 1, role: 'user', kind: 'text' });
  await advanceTime();

  expect(computer.agents[0]?.prompts).toEqual([
    { ...message, messageId: expect.not.stringMatching('old-id') },
  ]);
});

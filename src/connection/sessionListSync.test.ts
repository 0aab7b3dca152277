import { advanceTime, launchApp, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { SESSION_ID } from '../../dev/jest/testComputer';

test('applies a pushed change without waiting for the poll', async () => {
  const { app, computer, hostId } = await startConnectedApp();

  await computer.requestApproval();
  await advanceTime();

  expect(app.getSessions(hostId)?.[0]?.state).toBe('needs_input');
});

test('polls every 15 s in the foreground', async () => {
  const { computer } = await startConnectedApp();

  await advanceTime(30_000);

  expect(computer.listRequests('listSessions')).toHaveLength(3);
});

test('does not poll in the background', async () => {
  const { app, computer } = await startConnectedApp();

  app.services.lifecycle.setForeground(false);
  await advanceTime(60_000);

  expect(computer.listRequests('listSessions')).toHaveLength(1);
});

test('keeps the same list when a poll finds no change', async () => {
  const { app, hostId } = await startConnectedApp();
  const sessions = app.getSessions(hostId);

  await app.actions.refreshChats();

  expect(app.getSessions(hostId)).toBe(sessions);
});

test('keeps a change that overtakes an older list', async () => {
  const { app, computer } = await startApp();
  const session = computer.getSession();
  computer.handlerOverrides.listSessions = () => {
    const params = { session: { ...session, title: 'Renamed' } };
    computer.injectNotification({ method: 'sessionChanged', params });
    return { sessions: [session] };
  };

  const hostId = await app.addTrustedHost();

  expect(app.getSessions(hostId)?.[0]?.title).toBe('Renamed');
});

test('lists cached chats at an offline launch without reading their messages', async () => {
  const { app, computer, hostId, chat } = await startConnectedApp();
  await computer.appendReplies(3);
  await app.openChat(chat);
  await advanceTime(1000);
  app.ssh.setFaults({ isNetworkOff: true });

  const relaunchedApp = await launchApp(await app.kill());

  expect(relaunchedApp.getSessions(hostId)).toHaveLength(1);
  expect(relaunchedApp.services.storage.readKeys.join()).not.toContain(SESSION_ID);
});

test('drops the cached messages of a chat that was deleted while the app was away', async () => {
  const { app, computer, chat } = await startConnectedApp();
  await computer.appendReplies(3);
  await app.openChat(chat);
  await advanceTime(1000);
  const services = await app.kill();
  await computer.otherDevice.deleteSession({ sessionId: SESSION_ID });

  await launchApp(services);

  expect([...services.storage.items.keys()].join()).not.toContain(SESSION_ID);
});

describe('two hosts with the same session id', () => {
  async function startAppWithTwoHosts() {
    const setup = await startConnectedApp();
    const laptopId = await setup.app.addTrustedHost({ address: 'laptop.local' });
    return { ...setup, laptopChat: { hostId: laptopId, chatId: SESSION_ID } };
  }

  test('keep separate messages', async () => {
    const { app, laptop, chat, laptopChat } = await startAppWithTwoHosts();
    await app.openChat(chat);
    await app.openChat(laptopChat);

    await laptop.appendReplies(2);
    await advanceTime();

    expect(app.getTranscript(chat).events).toHaveLength(0);
    expect(app.getTranscript(laptopChat).events).toHaveLength(2);
  });

  test('deliver to one while the other is down', async () => {
    const { app, computer, chat, laptopChat } = await startAppWithTwoHosts();
    app.ssh.setFaults({ unreachableAddresses: ['laptop.local'] });

    await app.actions.sendText(laptopChat, 'for the laptop');
    await app.actions.sendText(chat, 'for the studio');
    await advanceTime();

    expect(computer.agents[0]?.prompts).toMatchObject([{ text: 'for the studio' }]);
  });
});

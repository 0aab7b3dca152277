import { formatPairingLink } from '@porthole/protocol';
import { advanceTime, launchApp, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { SESSION_ID } from '../../dev/jest/testComputer';

async function startAppWithNotifications() {
  const setup = await startConnectedApp({ notificationsEnabled: true });
  const payload = { ...setup.chat, title: 'Fix login', text: 'Run this command?' };
  return { ...setup, payload, pushChannel: setup.app.services.pushChannel };
}

describe('a push in the foreground', () => {
  test('is shown for a chat that is not on screen', async () => {
    const { payload, pushChannel } = await startAppWithNotifications();

    pushChannel.emitMessage(payload);

    expect(pushChannel.shownNotifications).toEqual([payload]);
  });

  test('is not shown for the chat on screen', async () => {
    const { app, chat, payload, pushChannel } = await startAppWithNotifications();
    app.actions.showChat(chat);

    pushChannel.emitMessage(payload);

    expect(pushChannel.shownNotifications).toEqual([]);
  });

  test('is not shown for a muted chat', async () => {
    const { app, chat, payload, pushChannel } = await startAppWithNotifications();
    app.actions.setChatMuted(chat, true);

    pushChannel.emitMessage(payload);

    expect(pushChannel.shownNotifications).toEqual([]);
  });
});

describe('a notification', () => {
  test('is cleared when its chat opens', async () => {
    const { app, chat, payload, pushChannel } = await startAppWithNotifications();
    pushChannel.emitMessage(payload);

    app.actions.showChat(chat);

    expect(pushChannel.shownNotifications).toEqual([]);
  });

  test('is cleared when its request is answered elsewhere', async () => {
    const { computer, payload, pushChannel } = await startAppWithNotifications();
    const requestSeq = await computer.requestApproval();
    await advanceTime();
    pushChannel.emitMessage(payload);

    const answer = { sessionId: SESSION_ID, requestSeq, selectedChoiceNumbers: [1] };
    await computer.otherDevice.answerRequest(answer);
    await advanceTime();

    expect(pushChannel.shownNotifications).toEqual([]);
  });

  test('is cleared at launch when its request was answered while the app was closed', async () => {
    const { app, computer, payload } = await startAppWithNotifications();
    await computer.emitUpdates({ type: 'turnStarted' });
    await advanceTime(1000);
    const services = await app.kill();
    const requestSeq = await computer.requestApproval();
    await services.pushChannel.showNotification(payload);
    const answer = { sessionId: SESSION_ID, requestSeq, selectedChoiceNumbers: [1] };
    await computer.otherDevice.answerRequest(answer);

    await launchApp(services);

    expect(services.pushChannel.shownNotifications).toEqual([]);
  });
});

describe('a tap', () => {
  test('opens a cached chat even while offline', async () => {
    const { app, chat, payload, pushChannel } = await startAppWithNotifications();
    app.ssh.setFaults({ isDroppingPackets: true });

    pushChannel.emitOpen(payload);

    expect(app.navigation.getState().intent).toEqual({ screen: 'chat', chat });
  });

  test('from a cold start opens a chat that is not cached once the list loads', async () => {
    const { app, computer, hostId, payload } = await startAppWithNotifications();
    const services = await app.kill();
    const params = { idempotencyKey: 'new', agent: 'claude', cwd: '/web' } as const;
    const { id: chatId } = await computer.otherDevice.createSession(params);

    services.pushChannel.emitOpen({ ...payload, chatId });
    const relaunchedApp = await launchApp(services);

    expect(relaunchedApp.navigation.getState().intent).toEqual({
      screen: 'chat',
      chat: { hostId, chatId },
    });
  });

  test.each([{ chatId: 'missing' }, { hostId: 'missing' }])('opens Chats for %j', async fields => {
    const { app, payload, pushChannel } = await startAppWithNotifications();

    pushChannel.emitOpen({ ...payload, ...fields });
    await advanceTime();

    expect(app.navigation.getState().intent).toEqual({ screen: 'chats' });
  });
});

describe('a link', () => {
  test('fills the Host Editor and saves nothing', async () => {
    const { app } = await startApp();
    const pairing = {
      name: 'Studio',
      address: 'studio',
      port: 22,
      username: 'dev',
      fingerprints: [],
    };

    app.services.lifecycle.openLink(formatPairingLink(pairing));

    expect(app.navigation.getState().intent).toEqual({ screen: 'host_editor', pairing });
    expect(app.hosts.getState()).toEqual({});
  });

  test('that is not valid says how to get another', async () => {
    const { app } = await startApp();

    app.services.lifecycle.openLink('porthole://add-host?port=70000');

    expect(app.backgroundError.getState().message).toContain('porthole pair');
  });
});

import { advanceTime, launchApp, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { DEMO_HOST } from '../storage/host';

describe('Clear cache', () => {
  async function startAppWithClearedCache() {
    const setup = await startConnectedApp();
    const { app, computer, chat } = setup;
    await computer.emitUpdates({ type: 'agentText', text: 'A cached reply' });
    await app.openChat(chat);
    await advanceTime(1000);
    app.actions.setDraftText(chat, 'draft');
    app.actions.setChatPinned(chat, true);
    await app.actions.clearCache();
    return setup;
  }

  test('deletes chats and messages', async () => {
    const { app, hostId } = await startAppWithClearedCache();

    expect(app.getSessions(hostId)).toEqual([]);
    expect([...app.services.storage.items].join()).not.toContain('A cached reply');
  });

  test('keeps hosts, drafts and pins', async () => {
    const { app, hostId, chat } = await startAppWithClearedCache();

    expect(app.getHost(hostId)).toBeDefined();
    expect(app.getDraft(chat)?.text).toBe('draft');
    expect(Object.values(app.chatPreferences.getState())).toMatchObject([{ isPinned: true }]);
  });

  test('lists the chats again at the next poll', async () => {
    const { app, hostId } = await startAppWithClearedCache();

    await advanceTime(15_000);

    expect(app.getSessions(hostId)).toHaveLength(1);
  });
});

describe('Demo', () => {
  const DEMO_CHAT = { hostId: DEMO_HOST.id, chatId: 'fix-login' };

  async function startDemo() {
    const { app } = await startApp();
    app.actions.updateSettings({ isDemoVisible: true });
    await advanceTime();
    return app;
  }

  test('lists its chats without any SSH connection', async () => {
    const app = await startDemo();

    expect(app.getSessions(DEMO_HOST.id)?.map(({ state }) => state)).toContain('needs_input');
    expect(app.ssh.record.connectAttemptCount).toBe(0);
  });

  test('starts from its scenario at each launch', async () => {
    const app = await startDemo();
    await app.openChat(DEMO_CHAT);
    await app.actions.sendText(DEMO_CHAT, 'From the first launch');
    await advanceTime(5000);

    const relaunchedApp = await launchApp(await app.kill());
    await relaunchedApp.openChat(DEMO_CHAT);

    expect(relaunchedApp.getTranscript(DEMO_CHAT).pendingRequests).toHaveLength(1);
    expect(JSON.stringify(relaunchedApp.getTranscript(DEMO_CHAT))).not.toContain('first launch');
  });

  test('has no chats while it is hidden', async () => {
    const app = await startDemo();

    app.actions.updateSettings({ isDemoVisible: false });
    await advanceTime(15_000);

    expect(app.getSessions(DEMO_HOST.id)).toBeUndefined();
  });
});

describe('the relay address', () => {
  test.each([
    [' https://push.example.com/ ', 'https://push.example.com'],
    ['push.example.com', 'https://push.example.com'],
    ['http://localhost:8080', 'http://localhost:8080'],
    [' ', null],
  ])('stores "%s" as %s', async (text, expectedUrl) => {
    const { app } = await startApp();

    app.actions.setRelayUrl(text);

    expect(app.settings.getState().relayUrlOverride).toBe(expectedUrl);
  });

  test('refuses plain HTTP to another computer', async () => {
    const { app } = await startApp();

    expect(() => app.actions.setRelayUrl('http://push.example.com')).toThrow('https://');
  });
});

test('remembers an agent’s models for an offline launch', async () => {
  const { app, hostId } = await startConnectedApp();
  app.actions.refreshModels('claude');
  await advanceTime();
  app.ssh.setFaults({ isNetworkOff: true });

  const relaunchedApp = await launchApp(await app.kill());

  expect(relaunchedApp.models.getState()[hostId]?.claude).toHaveLength(2);
});

test('shows a setting that could not be saved', async () => {
  const { app } = await startApp();
  app.services.storage.isFull = true;

  app.actions.updateSettings({ appearance: 'dark' });
  await advanceTime();

  expect(app.backgroundError.getState().message).toContain('could not be saved');
});

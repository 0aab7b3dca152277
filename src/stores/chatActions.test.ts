import { advanceTime, startConnectedApp } from '../../dev/jest/testApp';

const NEW_CHAT = { agentKind: 'codex', workingDirectory: '/web' } as const;

test('lists a new chat at once and remembers its agent', async () => {
  const { app, hostId } = await startConnectedApp();

  const { chatId } = await app.actions.createChat({ ...NEW_CHAT, hostId });

  expect(app.getSessions(hostId)?.map(({ id }) => id)).toContain(chatId);
  expect(app.settings.getState().lastAgentKind).toBe('codex');
});

test('creates one chat when the first result is lost and the user tries again', async () => {
  const { app, computer, hostId } = await startConnectedApp();
  app.ssh.setFaults({ isDroppingResponses: true });
  const firstAttempt = app.actions.createChat({ ...NEW_CHAT, hostId }).catch(() => 'failed');
  await advanceTime(15_000);
  expect(await firstAttempt).toBe('failed');

  await app.actions.createChat({ ...NEW_CHAT, hostId });

  expect(computer.manager.listSessions().filter(({ cwd }) => cwd === '/web')).toHaveLength(1);
});

test('creates a chat again after the one whose result was lost has been deleted', async () => {
  const { app, computer, hostId } = await startConnectedApp();
  const listNewSessions = () => computer.manager.listSessions().filter(({ cwd }) => cwd === '/web');
  app.ssh.setFaults({ isDroppingResponses: true });
  const firstAttempt = Promise.allSettled([app.actions.createChat({ ...NEW_CHAT, hostId })]);
  await Promise.all([firstAttempt, advanceTime(15_000)]);
  await computer.manager.deleteSession(listNewSessions()[0]?.id ?? '');

  await app.actions.createChat({ ...NEW_CHAT, hostId });

  expect(listNewSessions()).toHaveLength(1);
});

test('creates a second chat in the same directory', async () => {
  const { app, hostId } = await startConnectedApp();

  const firstChat = await app.actions.createChat({ ...NEW_CHAT, hostId });
  const secondChat = await app.actions.createChat({ ...NEW_CHAT, hostId });

  expect(secondChat.chatId).not.toBe(firstChat.chatId);
});

test.each([
  ['both defaults', { model: 'large', effort: 'low' }, { model: 'large', effort: 'low' }],
  ['no model that the host lacks', { model: 'huge', effort: 'low' }, { effort: 'low' }],
  ['no effort that the model lacks', { model: 'small', effort: 'low' }, { model: 'small' }],
])('starts a chat with %s', async (_name, defaults, expectedParams) => {
  const { app, computer, hostId } = await startConnectedApp();
  app.actions.setAgentDefaults('codex', defaults);

  await app.actions.createChat({ ...NEW_CHAT, hostId });

  expect(computer.listRequests('createSession')).toEqual([
    { idempotencyKey: expect.any(String), agent: 'codex', cwd: '/web', ...expectedParams },
  ]);
});

test('refuses a directory that runs programs, and names its configuration', async () => {
  const { app, computer, hostId } = await startConnectedApp();
  computer.adapter.listUntrustedConfigFiles = async () => ['.mcp.json'];

  await expect(app.actions.createChat({ ...NEW_CHAT, hostId })).rejects.toMatchObject({
    code: 'directory_not_trusted',
    details: { paths: ['.mcp.json'] },
  });
});

test('starts in a directory that runs programs once the user trusts it', async () => {
  const { app, computer, hostId } = await startConnectedApp();
  computer.adapter.listUntrustedConfigFiles = async () => ['.mcp.json'];

  await expect(
    app.actions.createChat({ ...NEW_CHAT, hostId, shouldTrustDirectory: true }),
  ).resolves.toMatchObject({ hostId });
});

test('shows a renamed chat’s new title', async () => {
  const { app, hostId, chat } = await startConnectedApp();

  await app.actions.renameChat(chat, 'Login bug');

  expect(app.getSessions(hostId)?.[0]?.title).toBe('Login bug');
});

test('force quits the agent', async () => {
  const { app, computer, chat } = await startConnectedApp();
  await computer.requestApproval();

  await app.actions.forceQuitChat(chat);

  expect(computer.agents[0]?.status).toBe('terminated');
});

test('leaves nothing of a deleted chat on the device', async () => {
  const { app, computer, chat } = await startConnectedApp();
  await computer.appendReplies(2);
  const closeChat = await app.openChat(chat);
  await advanceTime(1000);
  app.actions.setDraftText(chat, 'draft');
  app.actions.setChatPinned(chat, true);

  await app.actions.deleteChat(chat);
  closeChat();
  await advanceTime(1000);

  expect([...app.services.storage.items].join()).not.toContain(chat.chatId);
});

test('rejects a command while the host is not connected', async () => {
  const { app, chat } = await startConnectedApp();
  app.ssh.setFaults({ isNetworkOff: true });
  await advanceTime();

  await expect(app.actions.forceQuitChat(chat)).rejects.toMatchObject({
    code: 'connection_closed',
  });
});

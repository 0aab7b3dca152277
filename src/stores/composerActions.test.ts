import { advanceTime, launchApp, startConnectedApp } from '../../dev/jest/testApp';

test('keeps a draft and its image when the app is killed', async () => {
  const { app, chat } = await startConnectedApp();
  await app.actions.attachImages(chat);
  app.actions.setDraftText(chat, 'line 1\nline 2');
  await advanceTime();

  const relaunchedApp = await launchApp(await app.kill());

  expect(relaunchedApp.getDraft(chat)).toEqual(app.getDraft(chat));
  expect(relaunchedApp.getDraft(chat)?.text).toBe('line 1\nline 2');
});

test('sends a draft exactly as typed', async () => {
  const { app, computer, chat } = await startConnectedApp();
  const text = '  git push --force "origin" \n';
  app.actions.setDraftText(chat, text);

  await app.actions.sendDraft(chat);
  await advanceTime();

  expect(computer.listRequests('sendMessage')).toMatchObject([{ text }]);
});

test('sends a draft once when Send is tapped twice', async () => {
  const { app, computer, chat } = await startConnectedApp();
  app.actions.setDraftText(chat, 'hello');

  await Promise.all([app.actions.sendDraft(chat), app.actions.sendDraft(chat)]);
  await advanceTime();

  expect(computer.listRequests('sendMessage')).toHaveLength(1);
});

test('keeps a draft that is too long to send', async () => {
  const { app, chat } = await startConnectedApp();
  app.actions.setDraftText(chat, '🎯'.repeat(70_000));

  await expect(app.actions.sendDraft(chat)).rejects.toThrow('over 256 KB');

  expect(app.getDraft(chat)).toBeDefined();
});

test('remembers that a draft was begun before a request arrived', async () => {
  const { app, computer, chat } = await startConnectedApp();
  await computer.appendReplies(2);
  await app.openChat(chat);
  app.actions.setDraftText(chat, 'an');
  await computer.requestApproval();
  await advanceTime();

  app.actions.setDraftText(chat, 'another thing');

  expect(app.getDraft(chat)?.startedAtSeq).toBe(2);
});

test('appends a quoted line with its path and line number', async () => {
  const { app, chat } = await startConnectedApp();
  app.actions.setDraftText(chat, 'Why this?');

  app.actions.appendDraftQuote(chat, { path: 'src/a.ts', lineNumber: 12, text: 'retry();' });

  expect(app.getDraft(chat)?.text).toBe('Why this?\n\nsrc/a.ts:12\n> retry();\n\n');
});

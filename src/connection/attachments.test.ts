import { advanceTime, launchApp, startConnectedApp } from '../../dev/jest/testApp';

async function startAppWithAttachedImage() {
  const setup = await startConnectedApp();
  await setup.app.actions.attachImages(setup.chat);
  return setup;
}

async function startAppWithSentImage() {
  const setup = await startAppWithAttachedImage();
  const localUri = setup.app.getDraft(setup.chat)?.attachments[0]?.localUri;
  await setup.app.actions.sendDraft(setup.chat);
  await advanceTime();
  const [remotePath = ''] = setup.app.ssh.record.uploadedFiles.keys();
  return { ...setup, localUri, remotePath };
}

test('scales an attached image to 2048 px', async () => {
  const { app, chat } = await startAppWithAttachedImage();

  expect(app.getDraft(chat)?.attachments).toMatchObject([{ width: 2048, height: 1536 }]);
});

test('refuses an image over 10 MB', async () => {
  const { app, chat } = await startConnectedApp();
  app.services.images.encodedByteCount = 10 * 1024 * 1024 + 1;

  await expect(app.actions.attachImages(chat)).rejects.toThrow('larger than 10 MB');
});

test('refuses an eleventh image', async () => {
  const { app, chat } = await startConnectedApp();
  for (let index = 0; index < 10; index += 1) await app.actions.attachImages(chat);

  await expect(app.actions.attachImages(chat)).rejects.toThrow('at most 10 images');
});

test('reports denied photo access', async () => {
  const { app, chat } = await startConnectedApp();
  app.services.images.nextPickResult = { status: 'denied' };

  await expect(app.actions.attachImages(chat)).resolves.toBe('denied');
});

test('uploads an image and gives the agent its path', async () => {
  const { computer, remotePath } = await startAppWithSentImage();

  expect(remotePath).toMatch(/^\/home\/dev\/\.cache\/agent-uploads\/[\da-f-]{36}\.jpg$/);
  expect(computer.agents[0]?.prompts).toMatchObject([{ attachments: [remotePath] }]);
});

test('reports the progress of an upload', async () => {
  const { app, chat } = await startAppWithAttachedImage();
  const fractions: number[] = [];
  app.uploadProgress.subscribe(progress => fractions.push(...Object.values(progress)));

  await app.actions.sendDraft(chat);
  await advanceTime();

  expect(fractions).toEqual([0.5, 1]);
});

test('holds a message back when its upload fails, and names the cause', async () => {
  const { app, computer, chat } = await startAppWithAttachedImage();
  app.ssh.setFaults({ uploadErrorCode: 'sftp_corrupted_by_shell' });

  await app.actions.sendDraft(chat);
  await advanceTime();

  expect(computer.readEvents()).toEqual([]);
  expect(app.listOutboxMessages()).toMatchObject([
    { errorMessage: expect.stringContaining('.bashrc'), attachments: [{ status: 'failed' }] },
  ]);
});

test('uploads again on Retry', async () => {
  const { app, computer, chat } = await startAppWithAttachedImage();
  app.ssh.setFaults({ uploadErrorCode: 'sftp_failed' });
  await app.actions.sendDraft(chat);
  await advanceTime();
  app.ssh.setFaults({ uploadErrorCode: undefined });

  app.actions.retryOutboxMessage(app.listOutboxMessages()[0]?.messageId ?? '');
  await advanceTime();

  expect(computer.agents[0]?.prompts[0]?.attachments).toHaveLength(1);
});

test('shows a sent image from its local copy while offline', async () => {
  const { app, hostId, localUri, remotePath } = await startAppWithSentImage();
  app.ssh.setFaults({ isNetworkOff: true });
  const relaunchedApp = await launchApp(await app.kill());

  await expect(relaunchedApp.actions.loadAttachmentUri(hostId, remotePath)).resolves.toBe(localUri);
});

test('downloads a sent image whose local copy is gone', async () => {
  const { app, hostId, remotePath } = await startAppWithSentImage();
  app.services.images.files.clear();

  const uri = await app.actions.loadAttachmentUri(hostId, remotePath);

  expect(uri).toBe(`data:image/jpeg;base64,${Buffer.alloc(1024).toString('base64')}`);
});

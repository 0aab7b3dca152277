import {
  advanceTime,
  HOST_VALUES,
  launchApp,
  startApp,
  startConnectedApp,
  type TestApp,
} from '../../dev/jest/testApp';
import { SESSION_ID } from '../../dev/jest/testComputer';
import { type ChatReference, getChatKey } from '../chat/chat';
import { DEMO_HOST } from '../storage/host';

const listUnsentContents = (app: TestApp) => Object.values(app.unsentContents.getState());
const readStoredText = (app: TestApp) => [...app.services.storage.items].join();

/** Runs `changeChat` offline, deletes the chat on the host, and launches the app again. */
async function relaunchAfterDeletion(changeChat: (app: TestApp, chat: ChatReference) => unknown) {
  const { app, computer, chat } = await startConnectedApp();
  app.ssh.setFaults({ isNetworkOff: true });
  await advanceTime();
  await changeChat(app, chat);
  await advanceTime();
  const services = await app.kill();
  await computer.otherDevice.deleteSession({ sessionId: SESSION_ID });
  app.ssh.setFaults({ isNetworkOff: false });
  return { app: await launchApp(services), chat };
}

async function writeMessageAndDraft({ actions }: TestApp, chat: ChatReference): Promise<void> {
  await actions.sendText(chat, 'Run the tests');
  actions.setDraftText(chat, 'And then');
}

describe('a chat that was deleted while the app was away', () => {
  test('loses its pin', async () => {
    const { app } = await relaunchAfterDeletion(({ actions }, chat) =>
      actions.setChatPinned(chat, true),
    );

    expect(app.chatPreferences.getState()).toEqual({});
  });

  test('offers its unsent messages and its draft', async () => {
    const { app } = await relaunchAfterDeletion(writeMessageAndDraft);

    expect(listUnsentContents(app)).toMatchObject([{ text: 'Run the tests\n\nAnd then' }]);
  });

  test('counts its unsent images', async () => {
    const { app } = await relaunchAfterDeletion(({ actions }, chat) => actions.attachImages(chat));

    expect(listUnsentContents(app)).toMatchObject([{ text: '', imageCount: 1 }]);
  });

  test('leaves nothing on the device once its unsent content is discarded', async () => {
    const { app, chat } = await relaunchAfterDeletion(writeMessageAndDraft);

    app.actions.discardUnsentContent(getChatKey(chat));
    await advanceTime(1000);

    expect(listUnsentContents(app)).toEqual([]);
    expect(readStoredText(app)).not.toContain(SESSION_ID);
  });

  test('keeps a dismissed notice closed at the next poll', async () => {
    const { app, chat } = await relaunchAfterDeletion(writeMessageAndDraft);

    app.actions.dismissUnsentContent(getChatKey(chat));
    await app.actions.refreshChats();

    expect(listUnsentContents(app)).toMatchObject([{ isDismissed: true }]);
  });

  test('opens a dismissed notice at the next launch', async () => {
    const { app, chat } = await relaunchAfterDeletion(writeMessageAndDraft);
    app.actions.dismissUnsentContent(getChatKey(chat));

    const relaunchedApp = await launchApp(await app.kill());

    expect(listUnsentContents(relaunchedApp)).toMatchObject([{ isDismissed: false }]);
  });
});

test('offers the draft of a chat that another device deletes now', async () => {
  const { app, computer, chat } = await startConnectedApp();
  app.actions.setDraftText(chat, 'draft');

  await computer.otherDevice.deleteSession({ sessionId: SESSION_ID });
  await advanceTime();

  expect(listUnsentContents(app)).toMatchObject([{ text: 'draft' }]);
});

test('never offers the draft of a chat that this device deletes', async () => {
  const { app, chat } = await startConnectedApp();
  app.actions.setDraftText(chat, 'draft');
  const onChange = jest.fn();
  app.unsentContents.subscribe(onChange);

  await app.actions.deleteChat(chat);

  expect(onChange).not.toHaveBeenCalled();
});

test('removes the draft of a Demo chat from an earlier launch without a notice', async () => {
  const { app } = await startApp();
  app.actions.setDraftText({ hostId: DEMO_HOST.id, chatId: 'earlier' }, 'draft');

  app.actions.updateSettings({ isDemoVisible: true });
  await advanceTime();

  expect(app.drafts.getState()).toEqual({});
});

test('keeps a pin while the cached list is empty and the host is unreachable', async () => {
  const { app, chat } = await startConnectedApp();
  app.actions.setChatPinned(chat, true);
  app.ssh.setFaults({ isNetworkOff: true });

  await app.actions.clearCache();
  await advanceTime(60_000);

  expect(app.chatPreferences.getState()).toHaveProperty([getChatKey(chat), 'isPinned'], true);
});

test('keeps the pin of another host’s chat', async () => {
  const { app, laptop, chat } = await startConnectedApp();
  app.actions.setChatPinned(chat, true);
  await laptop.otherDevice.deleteSession({ sessionId: SESSION_ID });

  await app.addTrustedHost({ address: 'laptop.local' });

  expect(app.chatPreferences.getState()).toHaveProperty([getChatKey(chat), 'isPinned'], true);
});

test('withdraws the notice when the host lists the chat again', async () => {
  const { app, hostId, laptop, chat } = await startConnectedApp();
  app.actions.setDraftText(chat, 'draft');
  await laptop.otherDevice.deleteSession({ sessionId: SESSION_ID });
  await app.actions.saveHost({ ...HOST_VALUES, address: 'laptop.local' }, hostId);
  await advanceTime();
  expect(listUnsentContents(app)).toHaveLength(1);

  await app.actions.saveHost(HOST_VALUES, hostId);
  await advanceTime();

  expect(listUnsentContents(app)).toEqual([]);
  expect(app.getDraft(chat)?.text).toBe('draft');
});

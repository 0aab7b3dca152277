import { MAX_QUEUED_MESSAGE_COUNT } from '@porthole/protocol';
import { advanceTime, startConnectedApp } from '../../dev/jest/testApp';
import { SESSION_ID } from '../../dev/jest/testComputer';

async function openChatWithApproval() {
  const setup = await startConnectedApp();
  const requestSeq = await setup.computer.requestApproval();
  await setup.app.openChat(setup.chat);
  return { ...setup, answer: { requestSeq, selectedChoiceNumbers: [1] } };
}

async function openChatWithPicker(command: string) {
  const setup = await startConnectedApp();
  await setup.app.openChat(setup.chat);
  await setup.app.actions.sendText(setup.chat, command);
  await advanceTime();
  const requestSeq = setup.app.getTranscript(setup.chat).activePicker?.seq ?? 0;
  return { ...setup, answer: { requestSeq, selectedChoiceNumbers: [2] } };
}

describe('approvals', () => {
  test('closes a request once it is answered', async () => {
    const { app, chat, answer } = await openChatWithApproval();

    await app.actions.answerRequest(chat, answer);

    expect(app.getTranscript(chat).pendingRequests).toEqual([]);
  });

  test('offers a pending request that is older than the loaded page', async () => {
    const { app, computer, chat } = await startConnectedApp();
    const requestSeq = await computer.requestApproval();
    await computer.appendReplies(300);

    await app.openChat(chat);

    expect(app.getTranscript(chat).pendingRequests).toMatchObject([{ seq: requestSeq }]);
  });

  test('refuses a tap on a card that another device answered, and shows the real answer', async () => {
    const { app, computer, chat, answer } = await openChatWithApproval();
    const otherAnswer = { ...answer, selectedChoiceNumbers: [2] };
    await computer.otherDevice.answerRequest({ ...otherAnswer, sessionId: SESSION_ID });
    const newRequestSeq = await computer.requestApproval();

    const lateAnswer = app.actions.answerRequest(chat, answer);

    await expect(lateAnswer).rejects.toMatchObject({ code: 'request_not_pending' });
    await advanceTime();
    expect(app.getTranscript(chat).pendingRequests).toMatchObject([{ seq: newRequestSeq }]);
    expect(app.getTranscript(chat).events).toContainEqual(expect.objectContaining(otherAnswer));
  });

  test.each([
    ['reached the host', { isDroppingResponses: true }, 0],
    ['was lost', { isDroppingPackets: true }, 1],
  ])('matches the host after a drop, when the answer %s', async (_name, faults, pendingCount) => {
    const { app, computer, chat, answer } = await openChatWithApproval();
    app.ssh.setFaults(faults);
    const outcome = app.actions.answerRequest(chat, answer).catch((error: unknown) => error);
    app.ssh.setFaults({ isDroppingResponses: false, isDroppingPackets: false });

    await advanceTime(15_000);

    expect(await outcome).toMatchObject({ code: 'connection_closed' });
    expect(app.getTranscript(chat).events).toEqual(computer.readEvents());
    expect(app.getTranscript(chat).pendingRequests).toHaveLength(pendingCount);
  });
});

describe('pickers', () => {
  test('opens for a command from this device', async () => {
    const { app, chat } = await openChatWithPicker('/model');

    expect(app.getTranscript(chat).activePicker?.setting).toBe('model');
  });

  test('stays closed for a command from another device', async () => {
    const { app, computer, chat } = await startConnectedApp();
    await app.openChat(chat);

    await computer.otherDevice.sendMessage({
      sessionId: SESSION_ID,
      messageId: 'x',
      text: '/model',
    });
    await advanceTime();

    expect(app.getTranscript(chat).pendingRequests).toHaveLength(1);
    expect(app.getTranscript(chat).activePicker).toBeUndefined();
  });

  test('stores the choice for that agent with Make default', async () => {
    const { app, chat, answer } = await openChatWithPicker('/model');

    await app.actions.answerRequest(chat, { ...answer, scope: 'default' });

    expect(app.settings.getState().agentDefaults).toEqual({ claude: { model: 'small' } });
  });

  test('leaves Settings alone with This session', async () => {
    const { app, chat, answer } = await openChatWithPicker('/model');

    await app.actions.answerRequest(chat, { ...answer, scope: 'session' });

    expect(app.settings.getState().agentDefaults).toEqual({});
  });

  test('can be dismissed while offline', async () => {
    const { app, chat, answer } = await openChatWithPicker('/model');
    app.ssh.setFaults({ isNetworkOff: true });
    await advanceTime();

    await app.actions.answerRequest(chat, { ...answer, selectedChoiceNumbers: [] });

    expect(app.getTranscript(chat).activePicker).toBeUndefined();
  });
});

describe('the queue', () => {
  async function openChatWithQueuedMessage() {
    const setup = await openChatWithApproval();
    await setup.app.actions.sendText(setup.chat, 'and then this');
    await advanceTime();
    const getQueue = () => setup.app.getTranscript(setup.chat).queuedMessages;
    return { ...setup, getQueue };
  }

  test('lists a follow-up that is sent while the agent is busy', async () => {
    const { getQueue } = await openChatWithQueuedMessage();

    expect(getQueue()).toMatchObject([{ text: 'and then this', isPaused: false }]);
  });

  test('says in the user’s words that the queue is full', async () => {
    const { app, chat } = await openChatWithApproval();

    for (let index = 0; index <= MAX_QUEUED_MESSAGE_COUNT; index++) {
      await app.actions.sendText(chat, `follow-up ${index}`);
    }
    await advanceTime();

    expect(app.listOutboxMessages()).toMatchObject([
      { status: 'failed', errorMessage: expect.stringContaining('20 messages are already queued') },
    ]);
  });

  test('shows a follow-up as paused after Stop', async () => {
    const { app, chat, getQueue } = await openChatWithQueuedMessage();

    await app.actions.interruptChat(chat);

    expect(getQueue()).toMatchObject([{ isPaused: true }]);
  });

  test('drops a withdrawn message', async () => {
    const { app, chat, getQueue } = await openChatWithQueuedMessage();

    await app.actions.withdrawMessage(chat, getQueue()[0]?.messageId ?? '');

    expect(getQueue()).toEqual([]);
  });
});

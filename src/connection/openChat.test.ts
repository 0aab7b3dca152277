import { advanceTime, launchApp, startApp, startConnectedApp } from '../../dev/jest/testApp';
import { SESSION_ID } from '../../dev/jest/testComputer';
import { getFirstSeq, getLastSeq } from '../chat/eventLog';

/** Returns a second launch whose cache holds the chat's first `eventCount` events. */
async function relaunchWithCachedChat(eventCount: number) {
  const setup = await startConnectedApp();
  await setup.computer.appendReplies(eventCount);
  await setup.app.openChat(setup.chat);
  await advanceTime(1000);
  return { ...setup, app: await launchApp(await setup.app.kill()) };
}

describe('opening', () => {
  test('shows cached events while offline', async () => {
    const { app, chat } = await relaunchWithCachedChat(3);
    app.ssh.setFaults({ isNetworkOff: true });

    await app.openChat(chat);

    expect(app.getTranscript(chat).status).toBe('cached');
    expect(app.getTranscript(chat).events).toHaveLength(3);
  });

  test('asks only for the events after the cached ones', async () => {
    const { app, computer, chat } = await relaunchWithCachedChat(3);

    await app.openChat(chat);

    expect(computer.listRequests('subscribeSession').at(-1)).toMatchObject({ afterSeq: 3 });
  });

  test('replaces a cache that is too far behind with the newest page', async () => {
    const { app, computer, chat } = await relaunchWithCachedChat(3);
    await computer.appendReplies(1000);

    await app.openChat(chat);

    expect(app.getTranscript(chat).events).toEqual(computer.readEvents().slice(-200));
  });

  test('says so when the chat no longer exists', async () => {
    const { app, hostId } = await startConnectedApp();
    const chat = { hostId, chatId: 'missing' };

    await app.openChat(chat);

    expect(app.getTranscript(chat).errorMessage).toContain('no longer exists');
  });

  test('stays subscribed while another screen has the chat open', async () => {
    const { app, computer, chat } = await startConnectedApp();
    const closeFirstScreen = await app.openChat(chat);
    await app.openChat(chat);

    closeFirstScreen();
    await advanceTime();

    expect(computer.listRequests('unsubscribeSession')).toHaveLength(0);
  });

  test('unsubscribes when its last screen closes', async () => {
    const { app, computer, chat } = await startConnectedApp();
    const closeScreen = await app.openChat(chat);

    closeScreen();
    await advanceTime();

    expect(computer.listRequests('unsubscribeSession')).toHaveLength(1);
  });
});

describe('live events', () => {
  test('ignores events that the stream repeats', async () => {
    const { app, computer, chat } = await relaunchWithCachedChat(50);
    await app.openChat(chat);

    for (let seq = 48; seq <= 55; seq += 1) {
      const event = { seq, role: 'agent', kind: 'text', text: 'Reply' } as const;
      computer.injectNotification({
        method: 'eventAppended',
        params: { sessionId: SESSION_ID, event },
      });
    }
    await advanceTime();

    expect(app.getTranscript(chat).events).toHaveLength(55);
  });

  test('subscribes again instead of accepting a gap', async () => {
    const { app, computer, chat } = await startConnectedApp();
    await app.openChat(chat);

    const event = { seq: 7, role: 'agent', kind: 'text', text: 'Reply' } as const;
    computer.injectNotification({
      method: 'eventAppended',
      params: { sessionId: SESSION_ID, event },
    });
    await advanceTime();

    expect(app.getTranscript(chat).events).toEqual([]);
    expect(computer.listRequests('subscribeSession')).toHaveLength(2);
  });

  test('keeps the identity of held events across a reconnect', async () => {
    const { app, computer, chat } = await startConnectedApp();
    await computer.appendReplies(1);
    await app.openChat(chat);
    const [firstEvent] = app.getTranscript(chat).events;

    app.ssh.dropConnections();
    await computer.appendReplies(1);
    await advanceTime(1000);

    expect(app.getTranscript(chat).events).toHaveLength(2);
    expect(app.getTranscript(chat).events[0]).toBe(firstEvent);
  });
});

describe('streamed text', () => {
  test('grows without changing the transcript', async () => {
    const { app, computer, chat } = await startConnectedApp();
    await app.openChat(chat);
    const transcript = app.getTranscript(chat);

    await computer.emitUpdates({ type: 'textDelta', text: 'Hel' });
    await computer.emitUpdates({ type: 'textDelta', text: 'lo' });
    await advanceTime();

    expect(app.getPartialText(chat)).toBe('Hello');
    expect(app.getTranscript(chat)).toBe(transcript);
  });

  test('is replaced by the complete text', async () => {
    const { app, computer, chat } = await startConnectedApp();
    await app.openChat(chat);

    await computer.emitUpdates({ type: 'textDelta', text: 'Hel' });
    await computer.emitUpdates({ type: 'agentText', text: 'Hello' });
    await advanceTime();

    expect(app.getPartialText(chat)).toBe('');
  });

  test('counts each delta once when deltas arrive before the subscription’s result', async () => {
    const { app, computer } = await startApp();
    computer.handlerOverrides.subscribeSession = async params => {
      const snapshot = await computer.otherDevice.subscribeSession(params);
      ['one ', 'two'].forEach((text, index) =>
        computer.injectNotification({
          method: 'textDelta',
          params: { sessionId: SESSION_ID, text, deltaIndex: index + 1 },
        }),
      );
      return { ...snapshot, partialText: 'one ', deltaIndex: 1 };
    };
    const chat = { hostId: await app.addTrustedHost(), chatId: SESSION_ID };

    await app.openChat(chat);

    expect(app.getPartialText(chat)).toBe('one two');
  });
});

describe('paging', () => {
  async function openLongChat(targetSeq?: number) {
    const setup = await startConnectedApp();
    await setup.computer.appendReplies(1000);
    await setup.app.openChat(setup.chat, targetSeq);
    return setup;
  }

  test('loads older pages back to the first event', async () => {
    const { app, computer, chat } = await openLongChat();

    for (let pageIndex = 0; pageIndex < 5; pageIndex += 1) await app.actions.loadOlderEvents(chat);

    expect(app.getTranscript(chat).events).toEqual(computer.readEvents());
    expect(app.getTranscript(chat).hasOlderEvents).toBe(false);
  });

  test('asks for a page once while it is loading', async () => {
    const { app, computer, chat } = await openLongChat();

    await Promise.all([app.actions.loadOlderEvents(chat), app.actions.loadOlderEvents(chat)]);

    expect(computer.listRequests('listEvents')).toHaveLength(1);
  });

  test('opens at an old search hit without loading the events after it', async () => {
    const { app, chat } = await openLongChat(100);

    const { events, hasNewerEvents } = app.getTranscript(chat);

    expect([getFirstSeq(events), getLastSeq(events), hasNewerEvents]).toEqual([50, 149, true]);
  });

  test('pages forward from a search hit until it joins the end', async () => {
    const { app, computer, chat } = await openLongChat(700);

    await app.actions.loadNewerEvents(chat);

    expect(app.getTranscript(chat).events).toEqual(computer.readEvents().slice(649));
    expect(app.getTranscript(chat).hasNewerEvents).toBe(false);
  });

  test('returns from a search hit to the end when a message is sent', async () => {
    const { app, chat } = await openLongChat(100);

    await app.actions.sendText(chat, 'hello');

    expect(getLastSeq(app.getTranscript(chat).events)).toBeGreaterThanOrEqual(1000);
  });
});

import { describe, expect, test } from 'vitest';
import { HostError } from '../errors';
import { MAX_MESSAGE_TEXT_BYTES, MAX_QUEUED_MESSAGE_COUNT, QUEUE_LIMIT_NAME } from '../limits';
import { FakeAgent } from './testing/fakeAgent';
import { startTestHost } from './testing/testHost';

const getPromptTexts = (agent: FakeAgent | undefined) => agent?.prompts.map(prompt => prompt.text);

test('delivers a message once when it is sent while the agent starts', async () => {
  let finishStart: (() => FakeAgent) | undefined;
  const { createChat } = startTestHost({
    adapter: {
      startSession: options =>
        new Promise(resolve => {
          finishStart = () => {
            const agent = new FakeAgent(options);
            resolve(agent);
            return agent;
          };
        }),
    },
  });
  const chat = await createChat();
  await chat.sendMessage('hello');
  await expect.poll(() => finishStart).toBeDefined();

  const agent = finishStart?.();

  await expect.poll(() => chat.findMessageStatus('hello')).toMatchObject({ status: 'delivered' });
  expect(getPromptTexts(agent)).toEqual(['hello']);
});

test('stores a retried messageId once', async () => {
  const chat = await startTestHost().createIdleChat();

  const results = [await chat.sendMessage('yes', 'id-1'), await chat.sendMessage('yes', 'id-1')];

  expect(results).toEqual([{ seq: 1 }, { seq: 1 }]);
  expect(getPromptTexts(chat.agent)).toEqual(['yes']);
});

test('titles the chat from its first prompt', async () => {
  const chat = await startTestHost().createIdleChat();

  await chat.sendMessage('Fix the\nlogin');
  await chat.sendMessage('And the logout');

  expect(chat.getSession().title).toBe('Fix the login');
});

test('holds a follow-up until the turn ends', async () => {
  const chat = await startTestHost().createWorkingChat();
  await chat.sendMessage('second');
  expect(chat.findMessageStatus('second')).toMatchObject({ status: 'queued' });
  expect(getPromptTexts(chat.agent)).toEqual(['first']);

  chat.agent.emit({ type: 'turnEnded', outcome: 'completed' });

  await expect.poll(() => getPromptTexts(chat.agent)).toEqual(['first', 'second']);
});

test('never delivers a withdrawn message', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  await chat.sendMessage('second');
  await chat.sendMessage('third');

  await handlers.withdrawMessage({ sessionId: chat.sessionId, messageId: 'second' });
  chat.agent.emit({ type: 'turnEnded', outcome: 'completed' });

  await expect.poll(() => getPromptTexts(chat.agent)).toEqual(['first', 'third']);
});

test('refuses to withdraw a delivered message', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const { sessionId } = await createWorkingChat();

  expect(() => handlers.withdrawMessage({ sessionId, messageId: 'first' })).toThrow(
    expect.objectContaining({ code: 'message_not_queued' }),
  );
});

test.each(['interruptSession', 'forceQuitSession'] as const)(
  '%s pauses the queue',
  async method => {
    const { createWorkingChat, handlers } = startTestHost();
    const chat = await createWorkingChat();
    await chat.sendMessage('second');

    await handlers[method]({ sessionId: chat.sessionId });

    expect(chat.findMessageStatus('second')).toMatchObject({ status: 'queued', isPaused: true });
    expect(chat.getSession()).toMatchObject({ state: 'finished', lastTurnOutcome: 'interrupted' });
  },
);

test('resumeQueue delivers a paused message', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  await chat.sendMessage('second');
  await handlers.interruptSession({ sessionId: chat.sessionId });

  await handlers.resumeQueue({ sessionId: chat.sessionId });

  await expect.poll(() => getPromptTexts(chat.agent)).toEqual(['first', 'second']);
});

test('a new message passes the paused ones', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  await chat.sendMessage('second');
  await handlers.interruptSession({ sessionId: chat.sessionId });

  await chat.sendMessage('third');

  expect(getPromptTexts(chat.agent)).toEqual(['first', 'third']);
});

describe('between Stop and the end of the turn', () => {
  /** Queues "second", stops the turn and sends "correction". The test ends the turn. */
  async function createStoppingChat() {
    const { createWorkingChat, handlers } = startTestHost();
    const chat = await createWorkingChat();
    chat.agent.interruptTurn = async () => undefined;
    await chat.sendMessage('second');
    await handlers.interruptSession({ sessionId: chat.sessionId });
    await chat.sendMessage('correction');
    return { ...chat, handlers };
  }

  test('a new message is delivered when the turn ends', async () => {
    const chat = await createStoppingChat();

    chat.agent.emit({ type: 'turnEnded', outcome: 'interrupted' });

    await expect.poll(() => getPromptTexts(chat.agent)).toEqual(['first', 'correction']);
  });

  test('an earlier follow-up stays paused', async () => {
    const chat = await createStoppingChat();

    chat.agent.emit({ type: 'turnEnded', outcome: 'interrupted' });

    expect(chat.findMessageStatus('second')).toMatchObject({ isPaused: true });
  });

  test('a resumed queue is delivered when the turn ends', async () => {
    const chat = await createStoppingChat();
    await chat.handlers.resumeQueue({ sessionId: chat.sessionId });

    chat.agent.emit({ type: 'turnEnded', outcome: 'interrupted' });

    await expect.poll(() => getPromptTexts(chat.agent)).toEqual(['first', 'second']);
  });

  test('a new message is paused when the terminal quits, so it starts no agent', async () => {
    const chat = await createStoppingChat();

    chat.agent.emit(
      { type: 'terminal', status: { acceptsPrompts: true, needsHooks: false } },
      { type: 'closed' },
    );

    expect(chat.findMessageStatus('correction')).toMatchObject({ isPaused: true });
  });
});

test('an interrupt in a terminal pauses the queue, also after an earlier Stop', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  await handlers.interruptSession({ sessionId: chat.sessionId });
  await chat.sendMessage('second');
  await chat.sendMessage('third');

  chat.agent.emit({ type: 'turnEnded', outcome: 'interrupted' });

  expect(chat.findMessageStatus('third')).toMatchObject({ isPaused: true });
});

test('an interrupt in a terminal pauses the queue after a Stop that failed', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  chat.agent.interruptTurn = () => Promise.reject(new Error('no response'));
  await expect(handlers.interruptSession({ sessionId: chat.sessionId })).rejects.toThrow();
  await chat.sendMessage('second');

  chat.agent.emit({ type: 'turnEnded', outcome: 'interrupted' });

  expect(chat.findMessageStatus('second')).toMatchObject({ isPaused: true });
});

describe('a full queue', () => {
  async function createChatWithFullQueue() {
    const { createWorkingChat, handlers } = startTestHost();
    const chat = await createWorkingChat();
    for (let index = 0; index < MAX_QUEUED_MESSAGE_COUNT; index++) {
      await chat.sendMessage(`follow-up ${index}`);
    }
    return { ...chat, handlers };
  }

  test('refuses a new message and stores nothing', async () => {
    const chat = await createChatWithFullQueue();

    await expect(chat.sendMessage('extra')).rejects.toMatchObject({
      code: 'limit_exceeded',
      details: { limitName: QUEUE_LIMIT_NAME, limit: MAX_QUEUED_MESSAGE_COUNT },
    });
    expect(chat.readTexts('user')).not.toContain('extra');
  });

  test('acknowledges the retry of a message that it holds', async () => {
    const chat = await createChatWithFullQueue();

    await expect(chat.sendMessage('follow-up 0')).resolves.toEqual({ seq: 3 });
  });

  test('accepts a message after a withdrawal', async () => {
    const chat = await createChatWithFullQueue();
    await chat.handlers.withdrawMessage({ sessionId: chat.sessionId, messageId: 'follow-up 0' });

    await chat.sendMessage('extra');

    expect(chat.findMessageStatus('extra')).toMatchObject({ status: 'queued' });
  });
});

test('the status that delivers a queued message repeats it', async () => {
  const chat = await startTestHost().createWorkingChat();
  const { seq } = await chat.sendMessage('second');

  chat.agent.emit({ type: 'turnEnded', outcome: 'completed' });

  await expect
    .poll(() => chat.findMessageStatus('second'))
    .toMatchObject({ message: { seq, text: 'second' } });
});

test('the status that directly follows its message does not repeat it', async () => {
  const chat = await startTestHost().createWorkingChat();

  expect(chat.findMessageStatus('first')).toMatchObject({ seq: 2, message: undefined });
});

test('keeps the message and shows the cause when the agent cannot start', async () => {
  const startSession = () => Promise.reject(new HostError('agent_signed_out', 'Sign in first.'));
  const chat = await startTestHost({ adapter: { startSession } }).createChat();

  await chat.sendMessage('hello');

  await expect
    .poll(() => chat.findMessageStatus('hello'))
    .toMatchObject({ status: 'queued', isPaused: true });
  expect(chat.readTexts('system')).toContain('Sign in first.');
  expect(chat.getSession().lastTurnOutcome).toBe('failed');
});

test('reports an agent that hangs at start', async () => {
  const adapter = { startSession: () => new Promise<never>(() => undefined) };
  const chat = await startTestHost({ adapter, agentStartTimeoutMs: 10 }).createChat();

  await expect
    .poll(() => chat.readTexts('system'))
    .toEqual([expect.stringContaining('didn’t start within')]);
});

test('marks a message unconfirmed when the agent fails while receiving it', async () => {
  const chat = await startTestHost().createIdleChat();
  chat.agent.sendPrompt = () => Promise.reject(new Error('broken pipe'));

  await chat.sendMessage('hello');

  await expect.poll(() => chat.findMessageStatus('hello')).toMatchObject({ status: 'unconfirmed' });
});

test('refuses a message past the text limit and stores nothing', async () => {
  const chat = await startTestHost().createIdleChat();

  await expect(
    chat.sendMessage('x'.repeat(MAX_MESSAGE_TEXT_BYTES + 1), 'id-1'),
  ).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
  expect(chat.readEvents()).toEqual([]);
});

test('delivers text that starts with a path unchanged', async () => {
  const chat = await startTestHost().createIdleChat();

  await chat.sendMessage('/etc/hosts is wrong');

  expect(getPromptTexts(chat.agent)).toEqual(['/etc/hosts is wrong']);
});

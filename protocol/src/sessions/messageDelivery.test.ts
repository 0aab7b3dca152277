import { expect, test } from 'vitest';
import { HostError } from '../errors';
import { MAX_MESSAGE_TEXT_BYTES } from '../limits';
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
  await chat.send('hello');
  await expect.poll(() => finishStart).toBeDefined();

  const agent = finishStart?.();

  await expect.poll(() => chat.findMessageStatus('hello')).toMatchObject({ status: 'delivered' });
  expect(getPromptTexts(agent)).toEqual(['hello']);
});

test('stores a retried messageId once', async () => {
  const chat = await startTestHost().createIdleChat();

  const results = [await chat.send('yes', 'id-1'), await chat.send('yes', 'id-1')];

  expect(results).toEqual([{ seq: 1 }, { seq: 1 }]);
  expect(getPromptTexts(chat.agent)).toEqual(['yes']);
});

test('titles the chat from its first prompt', async () => {
  const chat = await startTestHost().createIdleChat();

  await chat.send('Fix the\nlogin');
  await chat.send('And the logout');

  expect(chat.getSession().title).toBe('Fix the login');
});

test('holds a follow-up until the turn ends', async () => {
  const chat = await startTestHost().createWorkingChat();
  await chat.send('second');
  expect(chat.findMessageStatus('second')).toMatchObject({ status: 'queued' });
  expect(getPromptTexts(chat.agent)).toEqual(['first']);

  chat.agent.emit({ type: 'turnEnded', outcome: 'completed' });

  await expect.poll(() => getPromptTexts(chat.agent)).toEqual(['first', 'second']);
});

test('never delivers a withdrawn message', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  await chat.send('second');
  await chat.send('third');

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
    await chat.send('second');

    await handlers[method]({ sessionId: chat.sessionId });

    expect(chat.findMessageStatus('second')).toMatchObject({ status: 'queued', isPaused: true });
    expect(chat.getSession()).toMatchObject({ state: 'finished', lastTurnOutcome: 'interrupted' });
  },
);

test('resumeQueue delivers a paused message', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  await chat.send('second');
  await handlers.interruptSession({ sessionId: chat.sessionId });

  await handlers.resumeQueue({ sessionId: chat.sessionId });

  await expect.poll(() => getPromptTexts(chat.agent)).toEqual(['first', 'second']);
});

test('a new message passes the paused ones', async () => {
  const { createWorkingChat, handlers } = startTestHost();
  const chat = await createWorkingChat();
  await chat.send('second');
  await handlers.interruptSession({ sessionId: chat.sessionId });

  await chat.send('third');

  expect(getPromptTexts(chat.agent)).toEqual(['first', 'third']);
});

test('keeps the message and shows the cause when the agent cannot start', async () => {
  const startSession = () => Promise.reject(new HostError('agent_signed_out', 'Sign in first.'));
  const chat = await startTestHost({ adapter: { startSession } }).createChat();

  await chat.send('hello');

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

  await chat.send('hello');

  await expect.poll(() => chat.findMessageStatus('hello')).toMatchObject({ status: 'unconfirmed' });
});

test('refuses a message past the text limit and stores nothing', async () => {
  const chat = await startTestHost().createIdleChat();

  await expect(chat.send('x'.repeat(MAX_MESSAGE_TEXT_BYTES + 1), 'id-1')).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
  expect(chat.readEvents()).toEqual([]);
});

test('delivers text that starts with a path unchanged', async () => {
  const chat = await startTestHost().createIdleChat();

  await chat.send('/etc/hosts is wrong');

  expect(getPromptTexts(chat.agent)).toEqual(['/etc/hosts is wrong']);
});

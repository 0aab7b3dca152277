import { expect, test, vi } from 'vitest';
import { startTestHost } from './testing/testHost';

async function openPicker(command: string) {
  const saveDefaultSetting = vi.fn();
  const chat = await startTestHost({ adapter: { saveDefaultSetting } }).createIdleChat();
  await chat.sendMessage(command);
  const picker = await vi.waitUntil(() => chat.readEvents().find(event => event.kind === 'picker'));
  return { chat, picker, saveDefaultSetting };
}

type TestChat = Awaited<ReturnType<typeof openPicker>>['chat'];

function recordSettingsAtPrompts(chat: TestChat): object[] {
  const settingsAtPrompt: object[] = [];
  chat.agent.sendPrompt = async ({ messageId }) => {
    settingsAtPrompt.push({ ...chat.agent.settings });
    return { sourceId: messageId };
  };
  return settingsAtPrompt;
}

test('/model opens a picker that marks the current model', async () => {
  const { picker } = await openPicker('/model');

  expect(picker).toMatchObject({
    messageId: '/model',
    choices: [
      { value: 'large', isCurrent: true },
      { value: 'small', isCurrent: false },
    ],
  });
});

test('a picker does not make the session need input', async () => {
  const { chat } = await openPicker('/effort');

  expect(chat.getSession().state).toBe('idle');
});

test('a choice for this session changes the agent and leaves its default', async () => {
  const { chat, picker, saveDefaultSetting } = await openPicker('/model');

  await chat.answerRequest(picker.seq, [2], { scope: 'session' });

  expect(chat.agent.settings).toEqual({ model: 'small' });
  expect(chat.getSession()).toMatchObject({ model: 'small', modelLabel: 'Small', effort: '' });
  expect(saveDefaultSetting).not.toHaveBeenCalled();
});

test('Make default also sets the agent’s own default', async () => {
  const { chat, picker, saveDefaultSetting } = await openPicker('/effort');

  await chat.answerRequest(picker.seq, [1], { scope: 'default' });

  expect(saveDefaultSetting).toHaveBeenCalledWith('effort', 'low');
});

test.each([
  ['session', 'Model set to Small'],
  ['default', 'Model set to Small and made the default'],
] as const)('a choice with the scope %s is confirmed in the chat', async (scope, notice) => {
  const { chat, picker } = await openPicker('/model');

  await chat.answerRequest(picker.seq, [2], { scope });

  expect(chat.readTexts('system')).toEqual([notice]);
});

test('/model marks a model that the agent reports under another id', async () => {
  const chat = await startTestHost().createIdleChat();
  chat.agent.emit({ type: 'settings', model: 'small-2026-01', modelLabel: 'Small' });

  await chat.sendMessage('/model');

  await expect
    .poll(() => chat.readEvents().at(-1))
    .toMatchObject({ choices: [{ isCurrent: false }, { isCurrent: true }] });
});

test('a permission mode cannot become the default', async () => {
  const { chat, picker } = await openPicker('/permissions');

  await expect(chat.answerRequest(picker.seq, [2], { scope: 'default' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('a mode that skips approvals shows in the session record', async () => {
  const { chat, picker } = await openPicker('/permissions');

  await chat.answerRequest(picker.seq, [2]);

  expect(chat.getSession()).toMatchObject({
    permissionModeLabel: 'Never ask',
    skipsApprovals: true,
  });
});

test('an argument sets the value without a picker, whatever its case', async () => {
  const chat = await startTestHost().createIdleChat();

  await chat.sendMessage('/Model SMALL ');

  await expect.poll(() => chat.getSession().model).toBe('small');
});

test('a prompt that directly follows a setting command runs with that setting', async () => {
  const chat = await startTestHost().createIdleChat();
  const settingsAtPrompt = recordSettingsAtPrompts(chat);

  await Promise.all([chat.sendMessage('/model small'), chat.sendMessage('hello')]);

  await expect.poll(() => settingsAtPrompt).toEqual([{ model: 'small' }]);
});

test('a prompt that directly follows a picker choice runs with that setting', async () => {
  const { chat, picker } = await openPicker('/model');
  const settingsAtPrompt = recordSettingsAtPrompts(chat);

  await Promise.all([chat.answerRequest(picker.seq, [2]), chat.sendMessage('hello')]);

  await expect.poll(() => settingsAtPrompt).toEqual([{ model: 'small' }]);
});

test('a prompt is delivered after a setting command that failed', async () => {
  const chat = await startTestHost().createIdleChat();

  await Promise.all([chat.sendMessage('/model huge'), chat.sendMessage('hello')]);

  await expect.poll(() => chat.agent.prompts).toMatchObject([{ text: 'hello' }]);
});

test('setting commands apply in the order they were sent', async () => {
  const chat = await startTestHost().createIdleChat({ model: 'small' });

  await Promise.all([chat.sendMessage('/model large'), chat.sendMessage('/effort low')]);

  await expect.poll(() => chat.agent.settings).toEqual({ model: 'large', effort: 'low' });
});

test('a picker that directly follows a setting command reflects that setting', async () => {
  const chat = await startTestHost().createIdleChat({ model: 'small' });

  await Promise.all([chat.sendMessage('/model large'), chat.sendMessage('/effort')]);

  await expect
    .poll(() => chat.readEvents().find(event => event.kind === 'picker'))
    .toMatchObject({ choices: [{ value: 'low' }, { value: 'high' }] });
});

test('an unknown argument lists the choices', async () => {
  const chat = await startTestHost().createIdleChat();

  await chat.sendMessage('/model huge');

  await expect
    .poll(() => chat.readTexts('system'))
    .toEqual(['“huge” isn’t one of the choices: Large, Small.']);
});

test('/context reports the usage while a turn runs', async () => {
  const chat = await startTestHost().createWorkingChat();

  await chat.sendMessage('/context');

  await expect
    .poll(() => chat.readTexts('system'))
    .toEqual(['Context: 50,000 of 200,000 tokens (25%)']);
});

test('/compact compacts instead of prompting', async () => {
  const chat = await startTestHost().createIdleChat();

  await chat.sendMessage('/compact');

  expect(chat.agent).toMatchObject({ compactionCount: 1, prompts: [] });
});

test('lists the built-in commands once, then the agent’s own', async () => {
  const { createIdleChat, handlers } = startTestHost();
  const { sessionId } = await createIdleChat();

  const { commands } = await handlers.listCommands({ sessionId });

  expect(commands.map(({ name }) => name)).toEqual([
    'model',
    'effort',
    'compact',
    'context',
    'permissions',
    'review',
  ]);
});

import { expect, test } from 'vitest';
import { Conversation } from './conversation';
import { ompMessageSchema } from './ompMessages';

function translateMessages(...messages: object[]) {
  const conversation = new Conversation('/project');
  const updates = messages.flatMap(message =>
    conversation.translateMessage(ompMessageSchema.parse({ timestamp: 1, ...message })),
  );
  return { conversation, updates };
}

function translateToolRun(name: string, toolArguments: object, result: object) {
  return translateMessages(
    {
      role: 'assistant',
      content: [{ type: 'toolCall', id: 'call', name, arguments: toolArguments }],
    },
    { role: 'toolResult', toolCallId: 'call', toolName: name, content: [], ...result },
  ).updates;
}

test('keeps the text of a reply and skips its other blocks', () => {
  const content = [
    { type: 'thinking', thinking: 'Hmm' },
    { type: 'hologram' },
    { type: 'text', text: 'Hello' },
  ];

  expect(translateMessages({ role: 'assistant', content }).updates).toMatchObject([
    { type: 'agentText', text: 'Hello' },
  ]);
});

test('starts no step for the tool call of an aborted reply', () => {
  const content = [{ type: 'toolCall', id: 'call', name: 'bash', arguments: {} }];

  expect(translateMessages({ role: 'assistant', content, stopReason: 'aborted' }).updates).toEqual(
    [],
  );
});

test('finishes an edit of two files as two steps', () => {
  const perFileResults = ['a.ts', 'b.ts'].map(name => ({
    path: `/project/${name}`,
    diff: '+1|new',
  }));

  const updates = translateToolRun(
    'edit',
    { input: '@@:open a.ts' },
    { details: { perFileResults } },
  );

  expect(updates).toMatchObject([
    { step: { stepId: 'call', status: 'running', path: 'a.ts' } },
    { step: { stepId: 'call', status: 'done', path: 'a.ts' } },
    { step: { stepId: 'call:1', status: 'done', path: 'b.ts' } },
  ]);
});

test('shows a search as a read that says what it looked for', () => {
  const [update] = translateToolRun('grep', { pattern: 'TODO' }, {});

  expect(update).toMatchObject({ step: { type: 'read', label: 'Search for TODO' } });
});

test('reports the to-do tool as a task list without abandoned items', () => {
  const tasks = [
    { content: 'Fix', status: 'blocked' },
    { content: 'Rewrite', status: 'abandoned' },
  ];

  const updates = translateToolRun('todo', {}, { details: { phases: [{ tasks }] } });

  expect(updates).toEqual([{ type: 'tasks', tasks: [{ text: 'Fix', status: 'pending' }] }]);
});

test('ends a failed turn with the provider’s message alone', () => {
  const errorMessage = '429 Usage limit\nraw-http-request=/home/user/dump.json';
  const { conversation } = translateMessages({
    role: 'assistant',
    content: [],
    stopReason: 'error',
    errorMessage,
  });

  expect(conversation.translateTurnEnd()).toMatchObject([
    { outcome: 'failed' },
    { severity: 'error', text: '429 Usage limit' },
  ]);
});

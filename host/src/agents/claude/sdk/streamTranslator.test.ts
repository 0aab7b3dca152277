import { describe, expect, test } from 'vitest';
import { ConversationTranslator } from '../conversation/conversationTranslator';
import { TaskList } from '../conversation/taskList';
import { translateSdkMessage } from './streamTranslator';

/** Messages arrive as JSON lines, so they can have any form whatever the SDK's types say. */
function translateMessages(...messages: object[]) {
  const conversation = new ConversationTranslator('/code/api', new TaskList());
  return messages.flatMap(message =>
    translateSdkMessage(JSON.parse(JSON.stringify(message)), conversation),
  );
}

function createReply(content: object[], fields: object = {}) {
  return {
    type: 'assistant',
    uuid: 'reply',
    message: { model: 'claude-opus-5-6', content },
    ...fields,
  };
}

function createCall(name: string, input: object) {
  return createReply([{ type: 'tool_use', id: 'call', name, input }]);
}

function createResult(block: object, result?: unknown) {
  const content = [{ type: 'tool_result', tool_use_id: 'call', ...block }];
  return { type: 'user', message: { content }, tool_use_result: result };
}

describe('messages from a newer version', () => {
  test.each([
    { type: 'hologram', text: 'hello' },
    { type: 'system', subtype: 'hologram' },
    {
      type: 'stream_event',
      event: { type: 'content_block_delta', delta: { type: 'hologram_delta' } },
    },
    { type: 'assistant', message: 'not an object' },
  ])('skips %j', message => {
    expect(translateMessages(message)).toEqual([]);
  });

  test('keeps the text beside an unknown block', () => {
    const updates = translateMessages(
      createReply([{ type: 'hologram' }, { type: 'text', text: 'Hello' }]),
    );

    expect(updates).toEqual([{ type: 'agentText', text: 'Hello', sourceId: 'reply' }]);
  });

  test('shows an unknown tool as a step under its name', () => {
    const updates = translateMessages(createCall('mcp__github__create_issue', {}));

    expect(updates).toMatchObject([{ step: { type: 'command', label: 'github: create_issue' } }]);
  });
});

describe('replies', () => {
  test('leaves out the text of a subagent', () => {
    const reply = createReply([{ type: 'text', text: 'Found it' }], { parent_tool_use_id: 'task' });

    expect(translateMessages(reply)).toEqual([]);
  });

  test('shows a provider failure as an error with its remedy', () => {
    const reply = createReply([{ type: 'text', text: 'Limit reached' }], { error: 'rate_limit' });

    expect(translateMessages(reply)).toMatchObject([
      {
        type: 'notice',
        severity: 'error',
        text: expect.stringMatching(/^Limit reached\n.*\/model/),
      },
    ]);
  });

  test('announces only the first retry of a request', () => {
    const retries = [1, 2, 3].map(attempt => ({
      type: 'system',
      subtype: 'api_retry',
      attempt,
      error_status: 529,
    }));

    expect(translateMessages(...retries)).toMatchObject([
      { type: 'notice', text: expect.stringContaining('529') },
    ]);
  });
});

describe('steps', () => {
  test('labels a file outside the working directory with its whole path', () => {
    const updates = translateMessages(createCall('Read', { file_path: '/code/other/a.ts' }));

    expect(updates).toMatchObject([{ step: { type: 'read', label: '/code/other/a.ts' } }]);
  });

  test('shows a created file as added lines', () => {
    const updates = translateMessages(
      createCall('Write', { file_path: '/code/api/src/a.ts' }),
      createResult({ content: 'Created' }, { type: 'create', content: 'one\ntwo\n' }),
    );

    expect(updates.at(-1)).toMatchObject({
      step: { label: 'src/a.ts', status: 'done', diff: expect.stringContaining('+one\n+two') },
    });
  });

  test('separates the exit code from the output of a failed command', () => {
    const updates = translateMessages(
      createCall('Bash', { command: 'make' }),
      createResult({ content: 'Exit code 2\nNo rule', is_error: true }),
    );

    expect(updates.at(-1)).toMatchObject({
      step: { status: 'failed', exitCode: 2, output: 'No rule' },
    });
  });

  test('reports a to-do list as tasks and not as a step', () => {
    const updates = translateMessages(
      createCall('TodoWrite', { todos: [{ content: 'Test', status: 'pending' }] }),
      createResult({}),
    );

    expect(updates).toEqual([{ type: 'tasks', tasks: [{ text: 'Test', status: 'pending' }] }]);
  });
});

describe('results', () => {
  test.each([
    ['completed', { subtype: 'success', is_error: false }],
    ['failed', { subtype: 'success', is_error: true }],
    ['failed', { subtype: 'error_max_turns', errors: [] }],
    ['interrupted', { subtype: 'error_during_execution', terminal_reason: 'aborted_tools' }],
  ])('ends the turn as %s on %j', (outcome, fields) => {
    expect(translateMessages({ type: 'result', ...fields }).at(-1)).toEqual({
      type: 'turnEnded',
      outcome,
    });
  });
});

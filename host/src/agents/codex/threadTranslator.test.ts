import type { AgentUpdate } from '@porthole/protocol/sessions';
import { describe, expect, test, vi } from 'vitest';
import { type ThreadActions, ThreadTranslator } from './threadTranslator';
import type { ThreadItem, Turn } from './threadTypes';

const TURN: Turn = { id: 'turn', items: [], status: 'completed', error: null, completedAt: 1 };

const QUESTION_ITEM: ThreadItem = {
  type: 'agentMessage',
  id: 'call',
  text: 'Which port?',
  questions: [{ title: 'Which port?', options: ['80', '443'] }],
};

function createUserMessage(text: string, clientId: string | null = null): ThreadItem {
  return {
    type: 'userMessage',
    id: 'message',
    clientId,
    content: [{ type: 'text', text, text_elements: [] }],
  };
}

const TERMINAL_REPLY_ITEM = createUserMessage(
  `<send_user_message_question_reply>${JSON.stringify([
    {
      questionItemId: '["request_user_input_async","call",0]',
      question: 'Which port?',
      answer: '80',
    },
  ])}</send_user_message_question_reply>`,
);

function listRequestIds(updates: AgentUpdate[]): string[] {
  return updates.flatMap(update => (update.type === 'request' ? [update.requestId] : []));
}

function createRunningThread() {
  const actions = {
    sendResponse: vi.fn(),
    refuseRequest: vi.fn(),
    sendNote: vi.fn(),
    sendAnswerText: vi.fn(),
    leavePlanMode: vi.fn(),
  } satisfies ThreadActions;
  const translator = new ThreadTranslator('thread', '/project', actions);

  /** Goes through JSON, as on the wire, so that a message need not be a known one. */
  function receiveMessage(method: string, params: object, id?: number): AgentUpdate[] {
    const message = { method, id, params: { threadId: 'thread', turnId: 'turn', ...params } };
    return translator.translateMessage(JSON.parse(JSON.stringify(message)));
  }

  function answerCard(
    requestId: string | undefined,
    selectedChoiceNumbers: number[],
    text?: string,
  ) {
    return translator.requests.answerCard(requestId ?? '', { selectedChoiceNumbers, text });
  }

  function requestCommandApproval(params: object = {}): AgentUpdate[] {
    return receiveMessage('item/commandExecution/requestApproval', { command: 'ls', ...params }, 7);
  }

  receiveMessage('turn/started', { turn: TURN });
  return { translator, actions, receiveMessage, answerCard, requestCommandApproval };
}

describe('messages from a newer Codex', () => {
  test('an unknown notification is skipped', () => {
    expect(createRunningThread().receiveMessage('thread/future', {})).toEqual([]);
  });

  test('an unknown item type is skipped', () => {
    const item = { type: 'future', id: 'item' };

    expect(createRunningThread().receiveMessage('item/completed', { item })).toEqual([]);
  });

  test.each([
    ['an unknown request', 'item/future/request'],
    ['a known request with other params', 'item/tool/requestUserInput'],
    ['an edit approval without a diff to show', 'item/fileChange/requestApproval'],
  ])('%s is refused and shown', (_description, method) => {
    const { receiveMessage, actions } = createRunningThread();

    const updates = receiveMessage(method, {}, 7);

    expect(actions.refuseRequest).toHaveBeenCalledWith(expect.objectContaining({ id: 7 }));
    expect(updates).toEqual([
      { type: 'notice', severity: 'error', text: expect.stringContaining(method) },
    ]);
  });

  test('an unknown request is left to a terminal that has the thread open', () => {
    const { receiveMessage, actions, translator } = createRunningThread();
    translator.markTerminal();

    const updates = receiveMessage('item/future/request', {}, 7);

    expect(actions.refuseRequest).not.toHaveBeenCalled();
    expect(updates).toMatchObject([{ type: 'request', request: { isTerminalOnly: true } }]);
  });

  test('an unknown approval decision is not offered', () => {
    const updates = createRunningThread().requestCommandApproval({
      availableDecisions: ['accept', 'future', { future: {} }],
    });

    expect(updates).toMatchObject([{ request: { choices: [{ label: 'Yes' }, { label: 'No' }] } }]);
  });
});

describe('approvals', () => {
  test('a choice answers with the decision that Codex offered', async () => {
    const { requestCommandApproval, answerCard, actions } = createRunningThread();
    const decision = { acceptWithExecpolicyAmendment: { execpolicy_amendment: ['ls'] } };
    const [requestId] = listRequestIds(
      requestCommandApproval({ availableDecisions: ['accept', decision, 'cancel'] }),
    );

    await answerCard(requestId, [2]);

    expect(actions.sendResponse).toHaveBeenCalledWith(7, { decision });
  });

  test('a refusal reaches Codex even when its note does not', async () => {
    const { requestCommandApproval, answerCard, actions } = createRunningThread();
    actions.sendNote.mockRejectedValue(new Error('cannot steer'));
    const [requestId] = listRequestIds(requestCommandApproval());

    await expect(answerCard(requestId, [2], 'Use fd')).rejects.toThrow('cannot steer');

    expect(actions.sendResponse).toHaveBeenCalledWith(7, { decision: 'decline' });
  });

  test('a command in another directory names that directory', () => {
    const updates = createRunningThread().requestCommandApproval({ cwd: '/etc' });

    expect(updates).toMatchObject([{ request: { text: 'Run this command?\nIn /etc' } }]);
  });

  test('a repeated request opens no second card', () => {
    const { requestCommandApproval } = createRunningThread();
    requestCommandApproval();

    expect(requestCommandApproval()).toEqual([]);
  });

  test('a request that is repeated just after its answer stays closed', async () => {
    const { requestCommandApproval, answerCard } = createRunningThread();
    await answerCard(listRequestIds(requestCommandApproval())[0], [1]);

    expect(requestCommandApproval()).toEqual([]);
  });

  test('a request for more access lists what it allows', () => {
    const entries = [{ path: { type: 'path', path: '/srv' }, access: 'write' }];
    const permissions = { network: { enabled: true }, fileSystem: { entries } };

    const updates = createRunningThread().receiveMessage(
      'item/permissions/requestApproval',
      { permissions },
      7,
    );

    expect(updates).toMatchObject([
      { request: { approvalDetail: 'Use the network\nRead and change /srv' } },
    ]);
  });

  test('an answer from another client closes the card as answered', () => {
    const { requestCommandApproval, receiveMessage } = createRunningThread();
    const [requestId] = listRequestIds(requestCommandApproval());

    expect(receiveMessage('serverRequest/resolved', { requestId: 7 })).toEqual([
      { type: 'requestClosed', requestId, answer: { selectedChoiceNumbers: [] } },
    ]);
  });

  test('an MCP tool approval is accepted with empty content', async () => {
    const { receiveMessage, answerCard, actions } = createRunningThread();
    const params = {
      serverName: 'tracker',
      mode: 'form',
      message: 'Run create_issue?',
      requestedSchema: {},
    };
    const [requestId] = listRequestIds(receiveMessage('mcpServer/elicitation/request', params, 7));

    await answerCard(requestId, [1]);

    expect(actions.sendResponse).toHaveBeenCalledWith(7, { action: 'accept', content: {} });
  });

  test('a subagent’s approval outlives the turn that started the subagent', () => {
    const updates = createRunningThread().requestCommandApproval({ threadId: 'subagent' });

    expect(updates).toMatchObject([{ type: 'request', outlivesTurn: true }]);
  });
});

describe('questions', () => {
  test('several questions are answered in one response, whatever the order', async () => {
    const { receiveMessage, answerCard, actions } = createRunningThread();
    const questions = [
      { id: 'color', question: 'Color?', options: [{ label: 'Red' }, { label: 'Blue' }] },
      { id: 'name', question: 'Name?', options: null },
    ];
    const [colorId, nameId] = listRequestIds(
      receiveMessage('item/tool/requestUserInput', { questions }, 7),
    );

    await answerCard(nameId, [], 'Porthole');
    await answerCard(colorId, [2]);

    const answers = { color: { answers: ['Blue'] }, name: { answers: ['Porthole'] } };
    expect(actions.sendResponse.mock.calls).toEqual([[7, { answers }]]);
  });

  test('a terminal’s reply closes an asynchronous question', () => {
    const { receiveMessage } = createRunningThread();
    const [requestId] = listRequestIds(receiveMessage('item/completed', { item: QUESTION_ITEM }));

    const updates = receiveMessage('item/completed', { item: TERMINAL_REPLY_ITEM });

    expect(updates).toContainEqual(expect.objectContaining({ type: 'requestClosed', requestId }));
  });

  test('a replay does not ask an answered question again', () => {
    const turn = { ...TURN, items: [QUESTION_ITEM, TERMINAL_REPLY_ITEM] };

    expect(listRequestIds(createRunningThread().translator.replayTurns([turn]))).toEqual([]);
  });
});

describe('turns', () => {
  test('a prompt from Porthole is not reported again', () => {
    const item = createUserMessage('Hello', 'porthole:prompt:1');

    expect(createRunningThread().receiveMessage('item/completed', { item })).toEqual([]);
  });

  test('a prompt from another client shows that a terminal has the thread open', () => {
    const updates = createRunningThread().receiveMessage('item/completed', {
      item: createUserMessage('Hello'),
    });

    expect(updates).toMatchObject([{ type: 'terminal' }, { type: 'userText', text: 'Hello' }]);
  });

  test('a new turn cancels the card of an unanswered plan', () => {
    const { receiveMessage } = createRunningThread();
    receiveMessage('item/completed', { item: { type: 'plan', id: 'plan', text: '1. Test' } });
    const [requestId] = listRequestIds(receiveMessage('turn/completed', { turn: TURN }));

    const updates = receiveMessage('turn/started', { turn: { ...TURN, id: 'next' } });

    expect(updates).toEqual([{ type: 'requestClosed', requestId }, { type: 'turnStarted' }]);
  });

  test('a failed turn shows the error with its remedy', () => {
    const error = { message: 'Out of context.', codexErrorInfo: 'contextWindowExceeded' };

    const updates = createRunningThread().receiveMessage('turn/completed', {
      turn: { ...TURN, status: 'failed', error },
    });

    expect(updates.slice(0, 2)).toMatchObject([
      {
        type: 'notice',
        severity: 'error',
        text: 'Out of context.\nSend /compact to free up context.',
      },
      { type: 'turnEnded', outcome: 'failed' },
    ]);
  });

  test('a retry says why the turn is waiting', () => {
    const error = { message: 'Reconnecting... 1/5', additionalDetails: 'Connection refused' };

    expect(createRunningThread().receiveMessage('error', { error, willRetry: true })).toMatchObject(
      [{ type: 'notice', text: 'Codex is trying again: Connection refused' }],
    );
  });

  test('the end of a subagent’s turn does not end the session’s turn', () => {
    expect(
      createRunningThread().receiveMessage('turn/completed', { threadId: 'subagent', turn: TURN }),
    ).toEqual([]);
  });
});

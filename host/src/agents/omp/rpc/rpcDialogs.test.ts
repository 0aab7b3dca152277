import type { AgentUpdate } from '@porthole/protocol/sessions';
import { expect, test } from 'vitest';
import { Conversation } from '../conversation/conversation';
import { RpcDialogs } from './rpcDialogs';

const TWO_FIELD_FORM = { method: 'form', html: '<input name="city"><input name="country">' };

function createToolSelect(
  toolName: string,
  options = ['Approve', `Approve ${toolName} for this session`, 'Deny'],
) {
  return {
    method: 'select',
    approval: true,
    toolCallId: 'call',
    title: `Allow tool: ${toolName}`,
    options,
  };
}

function createDialogs({ permissionMode = 'always-ask', isStarting = false } = {}) {
  const frames: object[] = [];
  const updates: AgentUpdate[] = [];
  const dialogs = new RpcDialogs({
    channel: {
      sendFrame: frame => frames.push(frame),
      sendCommand: async command => frames.push(command),
    },
    conversation: new Conversation('/project'),
    emitUpdates: newUpdates => updates.push(...newUpdates),
    getPermissionMode: () => permissionMode,
    getPhase: () => (isStarting ? 'starting' : 'working'),
  });
  function receiveRequest(fields: { method: string } & Record<string, unknown>): void {
    dialogs.receiveRequest({ type: 'extension_ui_request', id: 'ui', ...fields });
  }
  return { dialogs, frames, updates, receiveRequest };
}

test.each([
  ['an unknown request', { method: 'biometric' }],
  ['a malformed request', { method: 'select', options: 'none' }],
  ['a request for a secret', { method: 'input', title: 'Token', secret: true }],
  ['a form without fields', { method: 'form', html: '<p>Hello</p>' }],
])('refuses %s and says so', (_description, request) => {
  const { frames, updates, receiveRequest } = createDialogs();

  receiveRequest(request);

  expect(frames).toEqual([{ type: 'extension_ui_response', id: 'ui', cancelled: true }]);
  expect(updates).toMatchObject([
    { type: 'notice', severity: 'error', text: expect.stringContaining(request.method) },
  ]);
});

test('refuses a dialog that would keep OMP from starting', () => {
  const { frames, receiveRequest } = createDialogs({ isStarting: true });

  receiveRequest({ method: 'confirm', title: 'Load?', message: 'Now' });

  expect(frames).toMatchObject([{ cancelled: true }]);
});

test('ignores a status line update', () => {
  const { frames, updates, receiveRequest } = createDialogs();

  receiveRequest({ method: 'setStatus' });

  expect([...frames, ...updates]).toEqual([]);
});

test('submits a form once every field is answered, in any order', async () => {
  const { dialogs, frames, receiveRequest } = createDialogs();
  receiveRequest(TWO_FIELD_FORM);

  await dialogs.answerRequest('ui:1', { selectedChoiceNumbers: [], text: 'Norway' });
  await dialogs.answerRequest('ui:0', { selectedChoiceNumbers: [], text: 'Oslo' });

  expect(frames).toMatchObject([{ id: 'ui', data: { city: 'Oslo', country: 'Norway' } }]);
});

test('closes every question of a form that OMP cancels', () => {
  const { updates, receiveRequest } = createDialogs();
  receiveRequest(TWO_FIELD_FORM);

  receiveRequest({ method: 'cancel', targetId: 'ui' });

  expect(updates.filter(({ type }) => type === 'requestClosed')).toHaveLength(2);
});

test('answers a confirmation with the chosen side', async () => {
  const { dialogs, frames, receiveRequest } = createDialogs();
  receiveRequest({ method: 'confirm', title: 'Delete?', message: 'For good' });

  await dialogs.answerRequest('ui:0', { selectedChoiceNumbers: [2] });

  expect(frames).toMatchObject([{ confirmed: false }]);
});

test.each([
  ['write', 'edit'],
  ['yolo', 'bash'],
])('in the mode %s, approves the %s tool without asking', (permissionMode, toolName) => {
  const { frames, updates, receiveRequest } = createDialogs({ permissionMode });

  receiveRequest(createToolSelect(toolName));

  expect(frames).toMatchObject([{ value: 'Approve' }]);
  expect(updates).toEqual([]);
});

test.each([
  ['always-ask', createToolSelect('edit')],
  ['plan', createToolSelect('bash')],
  ['write', createToolSelect('bash')],
  ['write', { ...createToolSelect('write'), title: 'Allow tool: write\nPath: proc://shell' }],
  ['write', { ...createToolSelect('edit'), title: 'Allow tool: edit\nFile: ssh://server/.zshrc' }],
  ['yolo', createToolSelect('bash', ['Approve', 'Deny'])],
])('in the mode %s, asks about a call that the mode does not cover', (permissionMode, request) => {
  const { frames, updates, receiveRequest } = createDialogs({ permissionMode });

  receiveRequest(request);

  expect(frames).toEqual([]);
  expect(updates).toMatchObject([{ type: 'request', request: { kind: 'approval' } }]);
});

test('accepts the edit of a file whose content has a link', () => {
  const { frames, receiveRequest } = createDialogs({ permissionMode: 'write' });
  const title = 'Allow tool: write\nPath: README.md\nContent:\nSee https://example.com';

  receiveRequest({ ...createToolSelect('write'), title });

  expect(frames).toMatchObject([{ value: 'Approve' }]);
});

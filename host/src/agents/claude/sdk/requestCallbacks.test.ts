import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PermissionUpdate } from '@anthropic-ai/claude-agent-sdk/core';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import { describe, expect, test, vi } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { PendingPrompts } from '../permissions/pendingPrompts';
import { createRequestCallbacks } from './requestCallbacks';

const CALL_OPTIONS = {
  signal: new AbortController().signal,
  toolUseID: 'call',
  requestId: 'request',
};

const RULE_SUGGESTION: PermissionUpdate = {
  type: 'addRules',
  rules: [{ toolName: 'Bash', ruleContent: 'npm test *' }],
  behavior: 'allow',
  destination: 'localSettings',
};

function createCallbacks({ isDirectoryTrusted = false } = {}) {
  const updates: AgentUpdate[] = [];
  const emitUpdates = (newUpdates: AgentUpdate[]) => void updates.push(...newUpdates);
  const prompts = new PendingPrompts(emitUpdates);
  const callbacks = createRequestCallbacks(
    { cwd: '/code/api', origin: 'app', isDirectoryTrusted, emitUpdates },
    prompts,
  );
  const waitForRequest = () =>
    vi.waitUntil(() => updates.find(update => update.type === 'request'), 20_000);
  return { ...callbacks, prompts, updates, waitForRequest };
}

describe('requests that cannot be shown', () => {
  test('cancels an unknown dialog and says so', async () => {
    const { onUserDialog, updates } = createCallbacks();

    const result = await onUserDialog({ dialogKind: 'hologram', payload: {} }, CALL_OPTIONS);

    expect(result).toEqual({ behavior: 'cancelled' });
    expect(updates).toMatchObject([
      { severity: 'error', text: expect.stringContaining('hologram') },
    ]);
  });

  test('declines a form from an MCP server and says so', async () => {
    const { onElicitation, updates } = createCallbacks();

    const result = await onElicitation(
      { serverName: 'tracker', message: 'Your name?' },
      CALL_OPTIONS,
    );

    expect(result).toEqual({ action: 'decline' });
    expect(updates).toMatchObject([
      { severity: 'error', text: expect.stringContaining('tracker') },
    ]);
  });

  test('denies a question of an unknown form and says so', async () => {
    const { canUseTool, updates } = createCallbacks();

    const result = await canUseTool('AskUserQuestion', { sliders: [] }, CALL_OPTIONS);

    expect(result).toMatchObject({ behavior: 'deny' });
    expect(updates).toMatchObject([
      { severity: 'error', text: expect.stringContaining('AskUserQuestion') },
    ]);
  });
});

describe('approvals', () => {
  test('shows the whole input of an unknown tool', async () => {
    const { canUseTool, waitForRequest } = createCallbacks();

    void canUseTool('Teleport', { target: 'production' }, CALL_OPTIONS);

    expect((await waitForRequest()).request).toMatchObject({
      text: 'Use Teleport?',
      approvalDetail: expect.stringContaining('production'),
    });
  });

  test.each([
    [true, 'localSettings'],
    [false, 'session'],
  ])('with isDirectoryTrusted %s, saves a rule to %s', async (isDirectoryTrusted, destination) => {
    const { canUseTool, prompts, waitForRequest } = createCallbacks({ isDirectoryTrusted });
    const result = canUseTool(
      'Bash',
      { command: 'npm test' },
      { ...CALL_OPTIONS, suggestions: [RULE_SUGGESTION] },
    );

    prompts.answerRequest((await waitForRequest()).requestId, { selectedChoiceNumbers: [2] });

    expect(await result).toMatchObject({
      behavior: 'allow',
      updatedPermissions: [{ destination }],
    });
  });

  test('offers no standing approval when Claude Code forbids one', async () => {
    const { canUseTool, waitForRequest } = createCallbacks();

    void canUseTool(
      'Bash',
      { command: 'npm test' },
      { ...CALL_OPTIONS, suggestions: [RULE_SUGGESTION], suppressAlwaysAllowRule: true },
    );

    expect((await waitForRequest()).request.choices).toMatchObject([
      { label: 'Yes' },
      { label: 'No' },
    ]);
  });

  test('shows replacement patterns in a proposed edit literally', async () => {
    const { canUseTool, waitForRequest } = createCallbacks();
    const path = join(await createTestDirectory(), 'price.txt');
    await writeFile(path, 'price: 5\n');

    void canUseTool('Edit', { file_path: path, old_string: '5', new_string: '$&' }, CALL_OPTIONS);

    expect((await waitForRequest()).request).toMatchObject({
      approvalDetail: expect.stringContaining('-price: 5\n+price: $&'),
    });
  });

  test('says that a command would run outside the sandbox', async () => {
    const { canUseTool, waitForRequest } = createCallbacks();

    void canUseTool('Bash', { command: 'make', dangerouslyDisableSandbox: true }, CALL_OPTIONS);

    expect((await waitForRequest()).request.text).toBe('Run this command outside the sandbox?');
  });

  test('names the hosts that a sandboxed command would be allowed to reach', async () => {
    const { canUseTool, waitForRequest } = createCallbacks();

    void canUseTool('Bash', { command: 'make', allowed_domains: ['example.com'] }, CALL_OPTIONS);

    expect((await waitForRequest()).request.text).toContain('example.com');
  });

  test('does not show a write over a very large file as a new file', async () => {
    const { canUseTool, waitForRequest } = createCallbacks();
    const path = join(await createTestDirectory(), 'orders.csv');
    await writeFile(path, 'order\n'.repeat(1_000_000));

    void canUseTool('Write', { file_path: path, content: 'empty\n' }, CALL_OPTIONS);

    expect((await waitForRequest()).request).toMatchObject({ approvalDetailType: 'text' });
  });

  test('does not show a replacement of every match as a single one', async () => {
    const { canUseTool, waitForRequest } = createCallbacks();
    const path = join(await createTestDirectory(), 'orders.csv');
    await writeFile(path, 'order\n'.repeat(1_000_000));
    const input = { file_path: path, old_string: 'order', new_string: 'x', replace_all: true };

    void canUseTool('Edit', input, CALL_OPTIONS);

    expect((await waitForRequest()).request).toMatchObject({
      approvalDetail: expect.stringContaining('"replace_all": true'),
    });
  });

  test('closes the request when Claude Code withdraws it', async () => {
    const { canUseTool, updates, waitForRequest } = createCallbacks();
    const abortController = new AbortController();
    const result = canUseTool(
      'Bash',
      { command: 'make' },
      { ...CALL_OPTIONS, signal: abortController.signal },
    );
    const { requestId } = await waitForRequest();

    abortController.abort();

    expect(await result).toMatchObject({ behavior: 'deny' });
    expect(updates.at(-1)).toEqual({ type: 'requestClosed', requestId });
  });
});

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { createTestDirectory } from '../../../../../dev/host/testFixtures';
import { createToolApproval } from './approvalRequests';

let cwd: string;

beforeEach(async () => {
  cwd = await createTestDirectory();
  await writeFile(join(cwd, 'list.txt'), 'one\ntwo\ntwo and more\nthree\n');
});

function createApproval(name: string, toolArguments: Record<string, unknown>) {
  return createToolApproval({ id: 'call', name, arguments: toolArguments }, cwd, [
    'Approve',
    'Deny',
  ]);
}

test('shows a replacement as a diff of the file', () => {
  const approval = createApproval('edit', {
    input: '@@:open list.txt\n@@:find\nthree\n@@:rep\n$& 3\n',
  });

  expect(approval).toMatchObject({
    path: 'list.txt',
    approvalDetailType: 'diff',
    approvalDetail: expect.stringContaining('-three\n+$& 3\n'),
  });
});

test('shows the lines that a write replaces', () => {
  const approval = createApproval('write', { path: 'list.txt', content: 'one\n' });

  expect(approval.approvalDetail).toContain('-three');
});

test.each([
  [
    'a second file',
    '@@:open list.txt\n@@:find\none\n@@:rep\n1\n@@:open other.txt\n@@:find\nthree\n@@:rep\n3\n',
  ],
  ['another operation', '@@:open list.txt\n@@:find\none\n@@:repn\n1\n'],
  ['an ambiguous match', '@@:open list.txt\n@@:find\ntwo\n@@:rep\n2\n'],
])('shows the whole input of an edit with %s', (_description, input) => {
  expect(createApproval('edit', { input })).toMatchObject({
    approvalDetailType: 'text',
    approvalDetail: input,
  });
});

test.each([
  ['a replacement', { path: 'list.txt', old_string: 'one', new_string: '1' }],
  ['a path', { path: 'list.txt' }],
])('shows the script of an edit that also carries %s', (_description, otherArguments) => {
  const input = '@@:open secrets.txt\n@@:find\none\n@@:rep\n1\n';

  const approval = createApproval('edit', { ...otherArguments, input });

  expect(approval.approvalDetail).toContain('secrets.txt');
});

test.each(['~/.zshrc', 'proc://shell', 'app.db:users', '[list.txt#A1B2]'])(
  'does not show a write to %s as a new file',
  path => {
    expect(createApproval('write', { path, content: 'text' }).approvalDetailType).toBe('text');
  },
);

test('names the directory of a command that runs elsewhere', () => {
  expect(createApproval('bash', { command: 'make', cwd: '/srv' }).text).toContain('/srv');
});

test('shows the arguments of an unknown tool', () => {
  expect(createApproval('deploy', { target: 'production' }).approvalDetail).toContain('production');
});

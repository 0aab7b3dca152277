import { applyCompletion, filterCommands, findCompletionTarget } from './completion';

function findTargetAtEnd(text: string) {
  return findCompletionTarget(text, text.length);
}

test('completes a command at the start of the draft', () => {
  expect(findTargetAtEnd('/mo')).toMatchObject({ kind: 'command', query: 'mo' });
});

test('completes the file mention before the caret', () => {
  expect(findCompletionTarget('See @src/a and fix it', 10)).toEqual({
    kind: 'file',
    query: 'src/a',
    startIndex: 4,
    endIndex: 10,
  });
});

test.each(['/etc/hosts', '/model ', 'try /mo', 'me@example.com', '@a.ts '])(
  'suggests nothing for %j',
  text => {
    expect(findTargetAtEnd(text)).toBeUndefined();
  },
);

test('replaces only the word being completed', () => {
  const target = { kind: 'file', query: 'a', startIndex: 4, endIndex: 6 } as const;

  expect(applyCompletion('See @a and fix it', target, '@src/a.ts')).toBe(
    'See @src/a.ts and fix it',
  );
});

test('lists commands that start with the query before those that contain it', () => {
  const commands = ['pr-comments', 'model', 'compact'].map(name => ({ name, description: '' }));

  expect(filterCommands(commands, 'Com').map(command => command.name)).toEqual([
    'compact',
    'pr-comments',
  ]);
});

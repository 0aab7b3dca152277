import { expect, test } from 'vitest';
import { formatEvent } from './sessionText';

test('indents the detail and choices of an approval under its number', () => {
  const text = formatEvent({
    seq: 43,
    role: 'agent',
    kind: 'approval',
    text: 'Run this?',
    approvalDetail: 'npm test',
    choices: [{ n: 1, label: 'Yes' }],
  });

  expect(text.split('\n')).toEqual([
    '   43  agent   Run this?',
    '               npm test',
    '               1. Yes',
  ]);
});

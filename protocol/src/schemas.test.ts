import { expect, test } from 'vitest';
import { sessionEventSchema } from './events';
import { sessionSchema } from './session';

test('parses a session record that has only the required fields', () => {
  const record = {
    id: 's7',
    title: 'fix login',
    cwd: '/home/me/api',
    agent: 'claude',
    model: 'sonnet',
    effort: 'high',
    state: 'needs_input',
    seq: 42,
  };

  expect(sessionSchema.parse(record)).toMatchObject(record);
});

test('parses an approval that has only the required fields', () => {
  const event = {
    seq: 43,
    role: 'agent',
    kind: 'approval',
    text: 'Run migrations?',
    choices: [
      { n: 1, label: 'Yes' },
      { n: 2, label: 'No' },
    ],
  };

  expect(sessionEventSchema.parse(event)).toEqual(event);
});

test('reads an unknown event kind as plain text', () => {
  const event = sessionEventSchema.parse({
    seq: 7,
    role: 'agent',
    kind: 'diagram',
    text: 'a -> b',
  });

  expect(event).toEqual({ seq: 7, role: 'system', kind: 'text', text: 'a -> b' });
});

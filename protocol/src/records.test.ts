import { expect, test } from 'vitest';
import { sessionEventSchema } from './events';
import { formatPairingLink, parsePairingLink } from './pairingLink';
import { sessionSchema } from './session';

const PAIRING_DETAILS = {
  name: 'Studio & Co',
  address: 'fd7a::1',
  port: 2222,
  username: 'me',
  fingerprints: [`SHA256:${'a+/'.repeat(14)}a`],
};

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

test('a pairing link keeps every field', () => {
  expect(parsePairingLink(formatPairingLink(PAIRING_DETAILS))).toEqual(PAIRING_DETAILS);
});

test('refuses a pairing link with a malformed fingerprint', () => {
  expect(
    parsePairingLink(formatPairingLink({ ...PAIRING_DETAILS, fingerprints: ['MD5:00'] })),
  ).toBeUndefined();
});

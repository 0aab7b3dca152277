import { expect, test } from 'vitest';
import { formatPairingLink, parsePairingLink } from './pairingLink';

const PAIRING_DETAILS = {
  name: 'Studio & Co',
  address: 'fd7a::1',
  port: 2222,
  username: 'me',
  fingerprints: [`SHA256:${'a+/'.repeat(14)}a`],
};

test('a pairing link keeps every field', () => {
  expect(parsePairingLink(formatPairingLink(PAIRING_DETAILS))).toEqual(PAIRING_DETAILS);
});

test('refuses a pairing link with a malformed fingerprint', () => {
  expect(
    parsePairingLink(formatPairingLink({ ...PAIRING_DETAILS, fingerprints: ['MD5:00'] })),
  ).toBeUndefined();
});

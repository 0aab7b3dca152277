import type { SshKeyPair } from '../../src/ssh/sshClient';
import { SshError } from '../../src/ssh/sshError';

/** Not a usable key: the fake server accepts any credential. */
export const FAKE_KEY_PAIR: SshKeyPair = {
  privateKey: '-----BEGIN PRIVATE KEY-----\nZmFrZQ==\n-----END PRIVATE KEY-----\n',
  publicKey: 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIPd1rT0cYk6m3x2Qv8hJ5nWb9sLeA4uZo7GiKfR3yVtE',
};

/** The passphrase of any key text that contains `ENCRYPTED`. */
export const FAKE_KEY_PASSPHRASE = 'correct horse';

/** Classifies `text` by its markers alone, since a browser has no `node:crypto`. */
export async function parseFakePrivateKey(text: string, passphrase: string): Promise<SshKeyPair> {
  if (/^\s*(ssh-|ecdsa-)/.test(text)) throw new SshError('key_is_public', 'text is a public key');
  if (text.includes('sk-ssh-')) throw new SshError('key_is_hardware', 'text is a hardware key');
  if (!text.includes('-----BEGIN')) throw new SshError('key_unsupported', 'text is not a key');
  if (!text.includes('-----END')) throw new SshError('key_is_truncated', 'text has no END line');
  if (!text.includes('ENCRYPTED')) return FAKE_KEY_PAIR;

  if (passphrase === '') throw new SshError('key_needs_passphrase', 'passphrase is empty');
  if (passphrase !== FAKE_KEY_PASSPHRASE) {
    throw new SshError('key_passphrase_wrong', 'passphrase does not decrypt the key');
  }
  return FAKE_KEY_PAIR;
}

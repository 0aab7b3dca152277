import { createPrivateKey, type KeyObject } from 'crypto';
import { parseKey } from 'ssh2/lib/protocol/keyParser.js';
import { exportKeyPair, OPENSSH_LABEL } from './keyPair';
import { formatPemBlock, type PemBlock, readPemBlock } from './keyText';
import type { SshKeyPair } from './sshClient';
import { SshError, type SshErrorCode } from './sshError';

const PUTTY_HEADER = 'PuTTY-User-Key-File-';
const HARDWARE_KEY_TYPE_PATTERN = /sk-(ssh-ed25519|ecdsa-sha2-nistp256)@openssh\.com/;

/** ssh2 distinguishes its parse errors by message only. */
const ERROR_CODES_BY_MESSAGE: [RegExp, SshErrorCode][] = [
  [/no passphrase given/, 'key_needs_passphrase'],
  [/bad passphrase/i, 'key_passphrase_wrong'],
  [/^Malformed/, 'key_is_truncated'],
];

function readWithSsh2(text: string, passphrase: string): KeyObject {
  const parsedKey = parseKey(text, passphrase === '' ? undefined : passphrase);
  if (parsedKey instanceof Error) {
    const code = ERROR_CODES_BY_MESSAGE.find(([pattern]) => pattern.test(parsedKey.message))?.[1];
    // ssh2's message can quote bytes of the key.
    throw new SshError(code ?? 'key_unsupported', 'ssh2 cannot parse the key');
  }
  return createPrivateKey(parsedKey.getPrivatePEM());
}

function readPuttyKey(text: string, passphrase: string): KeyObject {
  const lines = text.slice(text.indexOf(PUTTY_HEADER)).split(/[\r\n]+/);
  const normalizedText = lines.map(line => line.trimStart()).join('\n');
  // ssh2 rejects an unencrypted PuTTY key that comes with a passphrase.
  const isEncrypted = !normalizedText.includes('Encryption: none');
  return readWithSsh2(normalizedText, isEncrypted ? passphrase : '');
}

function readOpenSshKey(block: PemBlock, passphrase: string): KeyObject {
  // The key type is in the public section, which is never encrypted.
  if (HARDWARE_KEY_TYPE_PATTERN.test(block.data.toString('latin1'))) {
    throw new SshError('key_is_hardware', 'the key needs a FIDO authenticator');
  }
  return readWithSsh2(formatPemBlock(block), passphrase);
}

/** Returns whether `data` is as long as its outer DER element declares. */
function hasCompleteDerLength(data: Buffer): boolean {
  const lengthOctet = data[1] ?? 0;
  if (lengthOctet < 0x80) return data.length === 2 + lengthOctet;

  const headerLength = 2 + lengthOctet - 0x80;
  const contentLength = data.subarray(2, headerLength).reduce((sum, byte) => sum * 256 + byte, 0);
  return data.length === headerLength + contentLength;
}

/** Reads PKCS#1, SEC1 and PKCS#8. */
function readOpenSslKey(block: PemBlock, passphrase: string): KeyObject {
  // A block with `encryptionInfo` is ciphertext throughout, so it has no readable length.
  if (!block.encryptionInfo && !hasCompleteDerLength(block.data)) {
    throw new SshError('key_is_truncated', `DER data of ${block.data.length} bytes is incomplete`);
  }
  const isEncrypted = Boolean(block.encryptionInfo) || block.label === 'ENCRYPTED PRIVATE KEY';
  if (isEncrypted && passphrase === '') {
    throw new SshError('key_needs_passphrase', 'the key is encrypted and passphrase is empty');
  }
  try {
    return createPrivateKey({ key: formatPemBlock(block), format: 'pem', passphrase });
  } catch {
    throw isEncrypted
      ? new SshError('key_passphrase_wrong', 'passphrase does not decrypt the key')
      : new SshError('key_unsupported', `OpenSSL cannot parse the ${block.label} block`);
  }
}

function readPrivateKey(text: string, passphrase: string): KeyObject {
  if (text.includes(PUTTY_HEADER)) return readPuttyKey(text, passphrase);
  const block = readPemBlock(text);
  return block.label === OPENSSH_LABEL
    ? readOpenSshKey(block, passphrase)
    : readOpenSslKey(block, passphrase);
}

export async function parsePrivateKey(text: string, passphrase: string): Promise<SshKeyPair> {
  try {
    return exportKeyPair(readPrivateKey(text, passphrase));
  } catch (error) {
    if (error instanceof SshError) throw error;
    // OpenSSL reads some damaged keys and then fails to export them.
    throw new SshError('key_unsupported', 'the key holds invalid values');
  }
}

import { createPublicKey, generateKeyPairSync, type KeyObject } from 'crypto';
import { parseKey } from 'ssh2/lib/protocol/keyParser.js';
import { formatPemBlock } from './keyText';
import type { SshKeyPair } from './sshClient';
import { SshError } from './sshError';
import { encodeStrings, encodeUint32 } from './wireFormat';

export const OPENSSH_LABEL = 'OPENSSH PRIVATE KEY';

const ED25519_KEY_BYTE_COUNT = 32;

/** Writes the unencrypted format of OpenSSH's PROTOCOL.key, the only Ed25519 format that ssh2 reads. */
function formatEd25519Key(key: KeyObject): string {
  // Both DER encodings end with the raw key.
  const seed = key.export({ type: 'pkcs8', format: 'der' }).subarray(-ED25519_KEY_BYTE_COUNT);
  const publicBytes = createPublicKey(key)
    .export({ type: 'spki', format: 'der' })
    .subarray(-ED25519_KEY_BYTE_COUNT);

  const empty = Buffer.alloc(0);
  const none = Buffer.from('none');
  const checkValue = encodeUint32(0);
  const publicBlob = encodeStrings(Buffer.from('ssh-ed25519'), publicBytes);
  const privateSection = Buffer.concat([
    checkValue,
    checkValue,
    publicBlob,
    encodeStrings(Buffer.concat([seed, publicBytes]), empty),
    // Pads the 131 bytes above to a multiple of the block size, 8.
    Buffer.from([1, 2, 3, 4, 5]),
  ]);
  const data = Buffer.concat([
    Buffer.from('openssh-key-v1\0'),
    encodeStrings(none, none, empty),
    encodeUint32(1),
    encodeStrings(publicBlob, privateSection),
  ]);
  return formatPemBlock({ label: OPENSSH_LABEL, data });
}

function formatPrivateKey(key: KeyObject): string {
  switch (key.asymmetricKeyType) {
    case 'ed25519':
      return formatEd25519Key(key);
    case 'ec':
      return key.export({ type: 'sec1', format: 'pem' }).toString();
    case 'rsa':
      return key.export({ type: 'pkcs1', format: 'pem' }).toString();
    default:
      throw new SshError('key_unsupported', `key type ${key.asymmetricKeyType} is not supported`);
  }
}

/** Exports `key` unencrypted, so that no login pays for the passphrase's key derivation. */
export function exportKeyPair(key: KeyObject): SshKeyPair {
  const privateKey = formatPrivateKey(key);
  const parsedKey = parseKey(privateKey);
  if (parsedKey instanceof Error) throw new SshError('key_unsupported', parsedKey.message);
  const publicKey = `${parsedKey.type} ${parsedKey.getPublicSSH().toString('base64')}`;
  return { privateKey, publicKey };
}

export async function generateKeyPair(): Promise<SshKeyPair> {
  return exportKeyPair(generateKeyPairSync('ed25519').privateKey);
}

import { createHash } from 'crypto';
import type { ServerHostKeyAlgorithm } from 'ssh2';

/** In order of preference. Changing the order changes which key a server presents. */
const ALGORITHMS_BY_KEY_TYPE = new Map<string, ServerHostKeyAlgorithm[]>([
  ['ssh-ed25519', ['ssh-ed25519']],
  ['ecdsa-sha2-nistp256', ['ecdsa-sha2-nistp256']],
  ['ecdsa-sha2-nistp384', ['ecdsa-sha2-nistp384']],
  ['ecdsa-sha2-nistp521', ['ecdsa-sha2-nistp521']],
  ['ssh-rsa', ['rsa-sha2-512', 'rsa-sha2-256']],
]);

/** Returns the host key algorithms to offer, those of `pinnedKeyType` first. */
export function listHostKeyAlgorithms(pinnedKeyType = ''): ServerHostKeyAlgorithm[] {
  const pinnedAlgorithms = ALGORITHMS_BY_KEY_TYPE.get(pinnedKeyType) ?? [];
  const allAlgorithms = [...ALGORITHMS_BY_KEY_TYPE.values()].flat();
  return [...new Set([...pinnedAlgorithms, ...allAlgorithms])];
}

/** Returns the fingerprint that `ssh-keygen -l` prints for `keyBlob`. */
export function getFingerprint(keyBlob: Buffer): string {
  const digest = createHash('sha256').update(keyBlob).digest('base64');
  return `SHA256:${digest.replace(/=+$/, '')}`;
}

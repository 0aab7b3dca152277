import { z } from 'zod';
import type { Keychain } from '../platform/platformServices';
import type { SshCredential } from '../ssh/sshClient';
import { formatDocument, parseDocument } from './documents';

const credentialSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('password'), password: z.string() }),
  z.object({ method: z.literal('key'), privateKey: z.string(), publicKey: z.string() }),
]);

/** Resolves to `undefined` when the keychain has no readable item, as after a restore to a new device. */
export async function readCredential(
  keychain: Keychain,
  reference: string,
): Promise<SshCredential | undefined> {
  const document = parseDocument((await keychain.getSecret(reference)) ?? '', credentialSchema);
  return document.status === 'valid' ? document.value : undefined;
}

export function writeCredential(
  keychain: Keychain,
  reference: string,
  credential: SshCredential,
): Promise<void> {
  return keychain.setSecret(reference, formatDocument(credential));
}

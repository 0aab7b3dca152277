import type { PlatformServices } from '../platform/platformServices';
import type { SshCredential, SshKeyPair } from '../ssh/sshClient';
import { readCredential } from '../storage/credentials';
import type { Host } from '../storage/host';
import { UserFacingError } from './describeError';
import type { HostFormValues } from './hostForm';

/** Turns the Host Editor's values into a credential, without passing a stored secret to the screen. */
export function createCredentialResolver({
  sshClient,
  keychain,
}: Pick<PlatformServices, 'sshClient' | 'keychain'>) {
  let generatedKeyPair: SshKeyPair | undefined;
  /** Decrypting a key takes seconds, so Save reuses the result of Test connection. */
  let lastImport: { text: string; passphrase: string; keyPair: SshKeyPair } | undefined;

  async function importKey(text: string, passphrase: string): Promise<SshKeyPair> {
    if (lastImport?.text === text && lastImport.passphrase === passphrase) {
      return lastImport.keyPair;
    }
    const keyPair = await sshClient.parsePrivateKey(text, passphrase);
    lastImport = { text, passphrase, keyPair };
    return keyPair;
  }

  async function resolveCredential(
    { authMethod, password, privateKey, passphrase, publicKey }: HostFormValues,
    savedHost: Host | undefined,
  ): Promise<SshCredential> {
    const stored = savedHost && (await readCredential(keychain, savedHost.credentialRef));
    if (authMethod === 'password') {
      const shouldKeepStored = password === '' && stored?.method === 'password';
      return shouldKeepStored ? stored : { method: 'password', password };
    }
    if (privateKey.trim() !== '') {
      return { method: 'key', ...(await importKey(privateKey, passphrase)) };
    }
    if (generatedKeyPair?.publicKey === publicKey) return { method: 'key', ...generatedKeyPair };
    if (stored?.method === 'key' && stored.publicKey === publicKey) return stored;
    throw new UserFacingError('The key is no longer on this device. Paste or generate a key.');
  }

  return {
    resolveCredential,
    /** Resolves to the public half. */
    async generateKey(): Promise<string> {
      generatedKeyPair = await sshClient.generateKeyPair();
      return generatedKeyPair.publicKey;
    },
    clearKeyPairs(): void {
      generatedKeyPair = undefined;
      lastImport = undefined;
    },
  };
}

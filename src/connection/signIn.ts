import type { SshClient, SshConnection, SshCredential } from '../ssh/sshClient';
import { SshError } from '../ssh/sshError';
import type { Host } from '../storage/host';
import { ConnectionError, type ConnectionFailure } from './connectionState';
import { createHostKeyReview, type ReviewedHost, type UserPrompts } from './userPrompts';

export type SignInTarget = ReviewedHost & Pick<Host, 'port' | 'username' | 'pinnedHostKeyType'>;

export type HostKeyPin = Pick<
  Host,
  'pinnedFingerprint' | 'pinnedHostKeyType' | 'pairingFingerprints'
>;

interface SignInOptions {
  sshClient: SshClient;
  prompts: UserPrompts;
  target: SignInTarget;
  /** A fingerprint that the user has just accepted and that is not pinned yet. */
  trustedFingerprint: string | undefined;
  signal: AbortSignal;
  loadCredential(): Promise<SshCredential | undefined>;
  onBanner(text: string): void;
  /** The server presented the pinned or the trusted key. */
  onKeyAccepted?(): void;
  /** The server proved that it holds the trusted key, which may now be pinned. */
  onKeyProved(pin: HostKeyPin): void;
}

function getKeyFailure(target: SignInTarget, presentedFingerprint: string): ConnectionFailure {
  const { kind } = createHostKeyReview(target, presentedFingerprint);
  const isUnexpected = kind === 'changed' || kind === 'pairing_mismatch';
  return { status: isUnexpected ? 'key_changed' : 'needs_key_review', presentedFingerprint };
}

/** Opens an SSH connection, or rejects with a `ConnectionError`. Any other host key aborts it at once. */
export async function signIn(options: SignInOptions): Promise<SshConnection> {
  const { sshClient, prompts, target, trustedFingerprint, signal } = options;
  let keyFailure: ConnectionFailure | undefined;
  let newPin: HostKeyPin | undefined;

  async function verifyHostKey(fingerprint: string, keyType: string): Promise<boolean> {
    if (fingerprint === trustedFingerprint) {
      newPin = {
        pinnedFingerprint: fingerprint,
        pinnedHostKeyType: keyType,
        pairingFingerprints: [],
      };
    } else if (fingerprint !== target.pinnedFingerprint) {
      keyFailure = getKeyFailure(target, fingerprint);
      return false;
    }
    options.onKeyAccepted?.();
    return true;
  }

  async function loadCredential(): Promise<SshCredential> {
    const credential = await options.loadCredential();
    if (credential) return credential;
    throw new SshError('authentication_failed', 'the keychain has no credential for this host');
  }

  try {
    const connection = await sshClient.connect({
      address: target.address,
      port: target.port,
      username: target.username,
      pinnedHostKeyType: target.pinnedHostKeyType,
      signal,
      verifyHostKey,
      loadCredential,
      answerPrompts: request =>
        prompts.loginPrompts.askQuestion({ ...request, hostName: target.name }, signal),
      onBanner: options.onBanner,
    });
    if (newPin) options.onKeyProved(newPin);
    return connection;
  } catch (error) {
    if (keyFailure) throw new ConnectionError(keyFailure);
    const isLoginRejected = error instanceof SshError && error.code === 'authentication_failed';
    if (!isLoginRejected) throw new ConnectionError({ status: 'unreachable' }, error);
    // Authentication starts only after the key exchange, so a rejected login also proves the key.
    if (newPin) options.onKeyProved(newPin);
    throw new ConnectionError({ status: 'authentication_failed' });
  }
}

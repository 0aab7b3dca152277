import type { Algorithms, Client, ClientErrorExtensions, VerifyCallback } from 'ssh2';
import type { Duplex } from 'stream';
import { Authenticator } from './authenticator';
import { getFingerprint, listHostKeyAlgorithms } from './hostKey';
import { KEEPALIVE_INTERVAL_MS } from './liveness';
import { LoginTimer } from './loginTimer';
import type { SshConnectOptions } from './sshClient';
import { SshError } from './sshError';
import { readKeyType } from './wireFormat';

/** The algorithms that work on both Node's crypto and the phone's. */
const TRANSPORT_ALGORITHMS: Algorithms = {
  kex: [
    'curve25519-sha256',
    'curve25519-sha256@libssh.org',
    'ecdh-sha2-nistp256',
    'ecdh-sha2-nistp384',
    'ecdh-sha2-nistp521',
    'diffie-hellman-group16-sha512',
    'diffie-hellman-group18-sha512',
    'diffie-hellman-group14-sha256',
  ],
  cipher: ['aes128-gcm@openssh.com', 'aes256-gcm@openssh.com', 'aes128-ctr', 'aes256-ctr'],
  hmac: [
    'hmac-sha2-256-etm@openssh.com',
    'hmac-sha2-512-etm@openssh.com',
    'hmac-sha2-256',
    'hmac-sha2-512',
  ],
  compress: ['none'],
};

const LINK_PATTERN = /https:\/\//;

type LoginStage = 'connecting' | 'handshake' | 'authentication';

/** `code` is a number only for the reason of a disconnect message from the server. */
type ClientError = Error & ClientErrorExtensions & { code?: unknown };

function convertClientError(error: ClientError, stage: LoginStage): SshError {
  if (stage === 'connecting') return new SshError('unreachable', error.message);
  if (error.level === 'client-socket') return new SshError('connection_lost', error.message);
  if (stage === 'handshake') return new SshError('handshake_failed', error.message);

  const isRejection = error.level === 'client-authentication' || typeof error.code === 'number';
  return new SshError(isRejection ? 'authentication_failed' : 'connection_lost', error.message);
}

/** Returns ssh2's `hostVerifier`, which accepts the host unless `accept` gets a literal `false`. */
function createHostVerifier(
  verifyHostKey: SshConnectOptions['verifyHostKey'],
  onError: (error: unknown) => void,
): (keyBlob: Buffer, accept: VerifyCallback) => void {
  let acceptedFingerprint: string | undefined;

  async function verifyFirstKey(keyBlob: Buffer): Promise<void> {
    const fingerprint = getFingerprint(keyBlob);
    if (!(await verifyHostKey(fingerprint, readKeyType(keyBlob)))) {
      throw new SshError('host_key_rejected', `host key ${fingerprint} was rejected`);
    }
    acceptedFingerprint = fingerprint;
  }

  return (keyBlob, accept) => {
    // The server presents its key again at each key re-exchange.
    if (acceptedFingerprint) return accept(getFingerprint(keyBlob) === acceptedFingerprint);
    verifyFirstKey(keyBlob)
      .then(() => accept(true))
      .catch(onError);
  };
}

/** Runs the handshake and the authentication over `socket`. The caller destroys `socket` on failure. */
export async function logIn(
  client: Client,
  socket: Duplex,
  options: SshConnectOptions,
): Promise<void> {
  let resolveLogin = () => {};
  let rejectLogin: (error: unknown) => void = () => {};
  const outcome = new Promise<void>((resolve, reject) => {
    resolveLogin = resolve;
    rejectLogin = reject;
  });
  const abortLogin = () => rejectLogin(new SshError('aborted', 'connect was aborted'));

  let stage: LoginStage = 'connecting';
  const timer = new LoginTimer(rejectLogin);
  const authenticator = new Authenticator({
    username: options.username,
    loadCredential: () => timer.suspendDuring(() => options.loadCredential()),
    answerPrompts: request => timer.suspendDuring(() => options.answerPrompts(request)),
    onError: rejectLogin,
  });

  client
    .on('connect', () => (stage = 'handshake'))
    .on('handshake', () => (stage = 'authentication'))
    .on('ready', resolveLogin)
    .on('error', error => rejectLogin(convertClientError(error, stage)))
    .on('close', () =>
      rejectLogin(new SshError('connection_lost', `the socket closed during ${stage}`)),
    )
    .on('change password', () => {
      rejectLogin(new SshError('authentication_failed', 'the password has expired'));
    })
    .on('banner', text => {
      if (LINK_PATTERN.test(text)) timer.extendForBrowserLogin();
      options.onBanner(text);
    });
  options.signal.addEventListener('abort', abortLogin);

  try {
    client.connect({
      sock: socket,
      username: options.username,
      algorithms: {
        ...TRANSPORT_ALGORITHMS,
        serverHostKey: listHostKeyAlgorithms(options.pinnedHostKeyType),
      },
      // LoginTimer and watchLiveness replace ssh2's timeouts, which ignore the user and received data.
      readyTimeout: 0,
      keepaliveInterval: KEEPALIVE_INTERVAL_MS,
      keepaliveCountMax: Infinity,
      hostVerifier: createHostVerifier(
        (fingerprint, keyType) =>
          timer.suspendDuring(() => options.verifyHostKey(fingerprint, keyType)),
        rejectLogin,
      ),
      authHandler: (allowedMethods, isPartialSuccess, sendRequest) => {
        timer.resume();
        authenticator
          .getNextRequest(allowedMethods, isPartialSuccess)
          .then(sendRequest)
          .catch(rejectLogin);
      },
    });
    await outcome;
  } finally {
    timer.stop();
    options.signal.removeEventListener('abort', abortLogin);
  }
}

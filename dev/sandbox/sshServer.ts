import { createServer } from 'node:net';
import ssh2, { type AuthContext, type Session } from 'ssh2';
import { getFingerprint } from '../../src/ssh/hostKey';
import { generateKeyPair } from '../../src/ssh/keyPair';
import { listenOnLoopback, type LoopbackListener } from '../ssh/loopback';

export interface SshServerOptions {
  /** Accepts or rejects each authentication request. */
  authenticate(context: AuthContext): void;
  /** Session requests without a listener are refused. */
  serveSession?(session: Session): void;
  banner?: string;
}

export interface SshServer extends LoopbackListener {
  fingerprint: string;
}

/** Starts an ssh2 server on a free loopback port, with a new host key. */
export async function startSshServer(options: SshServerOptions): Promise<SshServer> {
  const { privateKey, publicKey } = await generateKeyPair();
  const server = new ssh2.Server({ hostKeys: [privateKey], banner: options.banner }, client => {
    client.on('error', () => client.end());
    client.on('authentication', options.authenticate);
    client.on('session', acceptSession => options.serveSession?.(acceptSession()));
  });
  const listener = await listenOnLoopback(
    createServer({ noDelay: true }, socket => server.injectSocket(socket)),
  );
  const keyBlob = Buffer.from(publicKey.slice(publicKey.indexOf(' ') + 1), 'base64');
  return { ...listener, fingerprint: getFingerprint(keyBlob) };
}

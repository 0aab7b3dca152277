import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type Socket } from 'node:net';
import { userInfo } from 'node:os';
import path from 'node:path';
import { createTemporaryDirectory } from '../../dev/host/testHost';
import { listenOnLoopback } from '../../dev/ssh/loopback';
import { startNetworkProxy } from '../../dev/ssh/networkProxy';
import { findProgram, formatSessionScript, formatSshdConfig } from './sshdConfig';
import { generateKeyFile, type KeyFile, type KeyOptions } from './sshKeygen';

export interface OpenSshServerOptions {
  /** The login shell's name; `bash` by default. */
  shell?: string;
  /** By default a new temporary directory, which `stop` removes. */
  homeDirectory?: string;
  /** `sshd_config` lines, which override the defaults. */
  configLines?: string[];
  /** Delays the traffic like a network with this round-trip time. */
  roundTripMs?: number;
}

export interface OpenSshServer {
  address: string;
  port: number;
  username: string;
  /** An authorized Ed25519 key in OpenSSH's format. */
  privateKey: string;
  privateKeyPath: string;
  /** Of the host key at the start. */
  fingerprint: string;
  homeDirectory: string;
  generateKey(options: KeyOptions): Promise<KeyFile>;
  authorizeKey(publicKey: string): Promise<void>;
  /** Applies to later connections. */
  setHostKeys(hostKeys: KeyFile[]): Promise<void>;
  /** Each authentication request adds a line with `userauth-request`. */
  readLog(): Promise<string>;
  /** Resolves when sshd has finished with, and logged, every connection so far. */
  waitUntilIdle(): Promise<void>;
  dropConnections(): void;
  /** Silently discards the later traffic of the current connections. */
  dropPackets(): void;
  stop(): Promise<void>;
}

/**
 * Starts the real sshd on a loopback port, for the current user, with its own keys, configuration,
 * log and home directory. Like inetd, it runs one `sshd -i` for each connection, so it needs no
 * privileges and cannot lose a race for its port.
 */
export async function startOpenSshServer(
  options: OpenSshServerOptions = {},
): Promise<OpenSshServer> {
  const directory = await createTemporaryDirectory();
  const homeDirectory = options.homeDirectory ?? path.join(directory, 'home');
  const configPath = path.join(directory, 'sshd_config');
  const logPath = path.join(directory, 'sshd.log');
  const sshdPath = findProgram('sshd');
  const sshdProcesses = new Set<ChildProcess>();

  const generateKey = (keyOptions: KeyOptions) => generateKeyFile(directory, keyOptions);
  const authorizeKey = (publicKey: string) =>
    appendFile(path.join(directory, 'authorized_keys'), `${publicKey}\n`);

  function setHostKeys(hostKeys: KeyFile[]): Promise<void> {
    const hostKeyPaths = hostKeys.map(hostKey => hostKey.path);
    const extraLines = options.configLines ?? [];
    return writeFile(configPath, formatSshdConfig({ directory, hostKeyPaths, extraLines }));
  }

  function serveSocket(socket: Socket): void {
    const args = ['-i', '-f', configPath, '-E', logPath];
    const sshd = spawn(sshdPath, args, { env: {}, stdio: [socket, socket, 'ignore'] });
    sshdProcesses.add(sshd);
    sshd.once('exit', () => sshdProcesses.delete(sshd));
    // Closes only this process's copy of the descriptor.
    socket.destroy();
  }

  async function waitUntilIdle(): Promise<void> {
    await Promise.all([...sshdProcesses].map(sshd => once(sshd, 'exit')));
  }

  // As root, sshd needs this empty directory, which the system's SSH service normally creates.
  if (process.platform === 'linux' && userInfo().uid === 0) {
    await mkdir('/run/sshd', { recursive: true });
  }
  await mkdir(homeDirectory, { recursive: true });
  await writeFile(logPath, '');
  const sessionScript = formatSessionScript(homeDirectory, options.shell ?? 'bash');
  await writeFile(path.join(directory, 'session'), sessionScript, { mode: 0o700 });
  const hostKey = await generateKey({ type: 'ed25519' });
  const userKey = await generateKey({ type: 'ed25519' });
  await setHostKeys([hostKey]);
  await authorizeKey(userKey.publicKey);

  const listener = await listenOnLoopback(
    createServer({ pauseOnConnect: true, noDelay: true }, serveSocket),
  );
  const proxy = await startNetworkProxy(listener.port, options.roundTripMs);

  return {
    address: proxy.address,
    port: proxy.port,
    username: userInfo().username,
    privateKey: userKey.privateKey,
    privateKeyPath: userKey.path,
    fingerprint: hostKey.fingerprint,
    homeDirectory,
    generateKey,
    authorizeKey,
    setHostKeys,
    readLog: () => readFile(logPath, 'utf8'),
    waitUntilIdle,
    dropConnections: proxy.dropConnections,
    dropPackets: proxy.dropPackets,
    async stop() {
      await proxy.stop();
      await listener.stop();
      await waitUntilIdle();
      await rm(directory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { CONNECT_COMMAND } from '@porthole/protocol';
import type { AuthContext, ServerChannel, Session } from 'ssh2';
import { createTestHost, type TestHost } from '../host/testHost';
import { serveConfinedSftp } from './confinedSftp';
import { createSandboxProjects } from './sandboxProjects';
import { type SshServer, startSshServer } from './sshServer';

const USERNAME = 'sandbox';

export interface SandboxHost extends SshServer {
  username: string;
  password: string;
  homeDirectory: string;
  /** The session manager behind the SSH server. */
  sessionManager: TestHost;
}

interface SandboxHostOptions {
  /** Multiplies the scripted agent's delays; 1, the default, is Demo's pace. */
  delayFactor?: number;
}

function pipeToProcess(channel: ServerChannel, child: ChildProcessWithoutNullStreams): void {
  channel.pipe(child.stdin).on('error', () => child.kill());
  child.stdout.pipe(channel, { end: false });
  child.stderr.pipe(channel.stderr, { end: false });
  channel.on('close', () => child.kill());
  channel.on('error', () => child.kill());
  child.on('close', exitCode => {
    channel.exit(exitCode ?? 1);
    channel.end();
  });
}

function serveSession(session: Session, sessionManager: TestHost): void {
  session.on('exec', (accept, reject, { command }) => {
    if (command !== CONNECT_COMMAND) return reject();
    pipeToProcess(accept(), sessionManager.spawnCommand(['connect']));
  });
  session.on('sftp', accept => serveConfinedSftp(accept(), sessionManager.homeDirectory));
}

/** Starts an SSH server on loopback in front of the real daemon, with the scripted agent and a temporary home. */
export async function startSandboxHost({
  delayFactor = 1,
}: SandboxHostOptions = {}): Promise<SandboxHost> {
  const sessionManager = await createTestHost({ delayFactor });
  await createSandboxProjects(sessionManager.homeDirectory);
  const password = randomBytes(12).toString('hex');

  function authenticate(context: AuthContext): void {
    const isValid =
      context.method === 'password' &&
      context.username === USERNAME &&
      context.password === password;
    if (isValid) context.accept();
    else context.reject(['password']);
  }

  const server = await startSshServer({
    authenticate,
    serveSession: session => serveSession(session, sessionManager),
  });
  return {
    ...server,
    username: USERNAME,
    password,
    homeDirectory: sessionManager.homeDirectory,
    sessionManager,
    async stop() {
      await server.stop();
      await sessionManager.dispose();
    },
  };
}

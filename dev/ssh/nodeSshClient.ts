import { connect } from 'node:net';
import { createSshClient } from '../../src/ssh/ssh2Client';
import type { SshClient } from '../../src/ssh/sshClient';

/** The app's own SSH client, on Node's sockets. */
export function createNodeSshClient(): SshClient {
  return createSshClient((address, port) => connect({ host: address, port, noDelay: true }));
}

// ssh2 reads the globals when it loads, so this import stays first.
import './installGlobals';
import { createSshClient } from '../ssh2Client';
import type { SshClient } from '../sshClient';
import { TcpSocketStream } from './tcpSocketStream';

export function createNativeSshClient(): SshClient {
  return createSshClient((address, port) => new TcpSocketStream(address, port));
}

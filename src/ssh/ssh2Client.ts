import Client from 'ssh2/lib/client.js';
import type { Duplex } from 'stream';
import { generateKeyPair } from './keyPair';
import { logIn } from './login';
import { parsePrivateKey } from './privateKey';
import { createSsh2Connection } from './ssh2Connection';
import type { SshClient } from './sshClient';
import { SshError } from './sshError';

/** A TCP stream that emits `connect` like a `net.Socket`. */
export type SshSocket = Duplex & { readonly connecting: boolean };

/** Starts a TCP connection with Nagle's algorithm off, since SSH exchanges many small packets. */
export type OpenSocket = (address: string, port: number) => SshSocket;

export function createSshClient(openSocket: OpenSocket): SshClient {
  return {
    async connect(options) {
      if (options.signal.aborted) throw new SshError('aborted', 'connect was aborted');
      const client = new Client();
      const socket = openSocket(options.address, options.port);
      try {
        await logIn(client, socket, options);
      } catch (error) {
        socket.destroy();
        throw error;
      }
      return createSsh2Connection(client, socket);
    },
    parsePrivateKey,
    generateKeyPair,
  };
}

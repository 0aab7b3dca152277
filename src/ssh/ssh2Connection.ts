import { getErrorMessage } from '@porthole/protocol';
import type { Client, ClientChannel, SFTPWrapper } from 'ssh2';
import type { Duplex } from 'stream';
import { waitForData, watchLiveness } from './liveness';
import { downloadFile, openSftp, uploadFile } from './sftp';
import type { SshChannel, SshChannelListener, SshConnection } from './sshClient';
import { SshError, type SshErrorCode } from './sshError';

function attachListener(stream: ClientChannel, listener: SshChannelListener): SshChannel {
  // The streams' decoders hold back a character that spans packets.
  stream.setEncoding('utf8').on('data', (text: string) => listener.onStdout(text));
  stream.stderr.setEncoding('utf8').on('data', (text: string) => listener.onStderr(text));
  stream.once('close', (exitCode?: number | null) => listener.onClose(exitCode ?? undefined));
  stream.on('error', () => stream.close());
  return {
    writeText(text) {
      if (stream.writable) stream.write(text);
    },
    close: () => stream.close(),
  };
}

/** Wraps `client`, which has logged in over `socket`. */
export function createSsh2Connection(client: Client, socket: Duplex): SshConnection {
  const closed = new Promise<void>(resolve => socket.once('close', () => resolve()));
  let sftpSession: Promise<SFTPWrapper> | undefined;

  // ssh2 only half-closes the socket, which never completes when the peer is gone.
  client.on('error', () => socket.destroy()).on('end', () => socket.destroy());
  watchLiveness(socket);

  /** Runs `operation`, and rejects with `errorCode` unless the connection is the cause. */
  async function runOperation<Result>(
    errorCode: SshErrorCode,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      if (!socket.writable) throw new SshError('connection_lost', 'the connection is closed');
      throw error instanceof SshError ? error : new SshError(errorCode, getErrorMessage(error));
    }
  }

  function executeCommand(command: string, listener: SshChannelListener): Promise<SshChannel> {
    return new Promise((resolve, reject) => {
      client.exec(command, (error, stream) => {
        if (error) reject(error);
        else resolve(attachListener(stream, listener));
      });
    });
  }

  async function startSftpSession(): Promise<SFTPWrapper> {
    const forgetSession = () => (sftpSession = undefined);
    try {
      const sftp = await openSftp(client);
      return sftp.on('error', forgetSession).on('close', forgetSession);
    } catch (error) {
      forgetSession();
      throw error;
    }
  }

  /** Transfers share one session, because starting one costs three round trips and a login shell. */
  function runTransfer<Result>(transfer: (sftp: SFTPWrapper) => Promise<Result>): Promise<Result> {
    return runOperation('sftp_failed', async () => {
      sftpSession ??= startSftpSession();
      return transfer(await sftpSession);
    });
  }

  return {
    closed,
    openChannel: (command, listener) =>
      runOperation('channel_failed', () => executeCommand(command, listener)),
    uploadFile: (relativePath, data, onProgress) =>
      runTransfer(sftp => uploadFile(sftp, relativePath, data, onProgress)),
    downloadFile: path => runTransfer(sftp => downloadFile(sftp, path)),
    async checkAlive(timeoutMs) {
      if (!socket.writable) return false;
      // ssh2 cannot send a keepalive on demand. Cancelling a forwarding that does not exist has the
      // same effect: the server changes nothing and must reply.
      client.unforwardIn('localhost', 0, () => {});
      return waitForData(socket, timeoutMs);
    },
    close() {
      client.end();
      socket.destroy();
    },
  };
}

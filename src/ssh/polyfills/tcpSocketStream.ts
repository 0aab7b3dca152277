import TcpSocket from 'react-native-tcp-socket';
import { Duplex } from 'stream';
import { CONNECT_TIMEOUT_MS } from '../sshClient';

/** Ends the native attempt, which is unlimited by default, after the login has timed out. */
const NATIVE_CONNECT_TIMEOUT_MS = CONNECT_TIMEOUT_MS + 2000;

type WriteCallback = (error?: Error | null) => void;

/**
 * A react-native-tcp-socket connection as a stream, since ssh2 discards writes to anything else.
 * On Android, `write` or `setNoDelay` on a closed socket throws in native code and ends the app.
 */
export class TcpSocketStream extends Duplex {
  connecting = true;
  private readonly socket = new TcpSocket.Socket();

  constructor(address: string, port: number) {
    super({ allowHalfOpen: false });
    this.socket.on('connect', () => this.handleConnect());
    this.socket.on('data', chunk => this.push(chunk));
    this.socket.on('error', error => this.destroy(error));
    this.socket.on('end', () => this.handleClose());
    this.socket.on('close', () => this.handleClose());
    this.socket.connect({ host: address, port, connectTimeout: NATIVE_CONNECT_TIMEOUT_MS });
  }

  /** The native socket is never paused, because SSH's channel windows already bound the inflow. */
  override _read(): void {}

  /**
   * ssh2 writes a packet in three parts. Waiting for each native acknowledgement would hold the
   * later parts until the JavaScript thread is idle. The native queue keeps their order, and a
   * failed write also emits `error`.
   */
  override _write(chunk: Buffer, _encoding: BufferEncoding, callback: WriteCallback): void {
    if (this.socket.destroyed) return callback(new Error('the socket is closed'));
    this.socket.write(chunk);
    callback();
  }

  override _final(callback: WriteCallback): void {
    this.socket.end();
    callback();
  }

  override _destroy(error: Error | null, callback: WriteCallback): void {
    this.socket.destroy();
    callback(error);
  }

  private handleConnect(): void {
    if (this.socket.destroyed) return;
    this.socket.setNoDelay(true);
    this.connecting = false;
    this.emit('connect');
  }

  private handleClose(): void {
    // The library closes the native socket at `end`, but does not set `destroyed`.
    this.socket.destroy();
    // The last bytes can hold the server's reason for disconnecting, so they are read first.
    if (this.readableLength === 0) this.destroy();
    else this.once('end', () => this.destroy()).push(null);
  }
}

import TcpSocket from 'react-native-tcp-socket';
import { Duplex } from 'stream';
import { CONNECT_TIMEOUT_MS } from '../sshClient';

/** Ends the native attempt, which is unlimited by default, after the login has timed out. */
const NATIVE_CONNECT_TIMEOUT_MS = CONNECT_TIMEOUT_MS + 2000;

type WriteCallback = (error?: Error | null) => void;

/** A react-native-tcp-socket connection as a stream. ssh2 discards writes to anything else. */
export class TcpSocketStream extends Duplex {
  connecting = true;
  private readonly socket = new TcpSocket.Socket();

  constructor(address: string, port: number) {
    super({ allowHalfOpen: false });
    this.socket.on('connect', () => this.handleConnect());
    this.socket.on('data', chunk => this.push(chunk));
    this.socket.on('error', error => this.destroy(error));
    // The library closes the native socket at `end`, so no write may follow that event either.
    this.socket.on('end', () => this.handleClose());
    this.socket.on('close', () => this.handleClose());
    this.socket.connect({ host: address, port, connectTimeout: NATIVE_CONNECT_TIMEOUT_MS });
  }

  /** The native socket is never paused, because SSH's channel windows already bound the inflow. */
  override _read(): void {}

  /** Joins the packets that queued up during the previous write into one native call. */
  override _writev(writes: { chunk: Buffer }[], callback: WriteCallback): void {
    if (this.socket.destroyed) return callback(new Error('the socket is closed'));
    this.socket.write(Buffer.concat(writes.map(({ chunk }) => chunk)), undefined, callback);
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
    // On Android, `setNoDelay` throws in native code for a destroyed socket.
    if (this.destroyed) return;
    this.socket.setNoDelay(true);
    this.connecting = false;
    this.emit('connect');
  }

  private handleClose(): void {
    // The last bytes can hold the server's reason for disconnecting, so they are read first.
    if (this.readableLength === 0) this.destroy();
    else this.once('end', () => this.destroy()).push(null);
  }
}

import { formatJsonLine, PROTOCOL_VERSION } from '@porthole/protocol';
import {
  LIVENESS_TIMEOUT_MS,
  type SshChannel,
  type SshChannelListener,
  type SshConnection,
} from '../../src/ssh/sshClient';
import { SshError } from '../../src/ssh/sshError';
import type { FakeSshFaults, FakeSshHost, FakeSshRecord } from './fakeSshTypes';

const COMMAND_NOT_FOUND_EXIT_CODE = 127;

interface FakeSshConnectionOptions {
  address: string;
  homeDirectory: string;
  host: FakeSshHost;
  faults: FakeSshFaults;
  record: FakeSshRecord;
}

/** Defers `callback`, because data never crosses a network within the call that sends it. */
function deliverLater(callback: () => void): void {
  void Promise.resolve().then(callback);
}

export class FakeSshConnection implements SshConnection {
  readonly closed: Promise<void>;
  private readonly options: FakeSshConnectionOptions;
  private readonly channels = new Set<SshChannel>();
  private resolveClosed = () => {};
  private livenessTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;
  private canSend = true;
  private canReceive = true;

  constructor(options: FakeSshConnectionOptions) {
    this.options = options;
    this.closed = new Promise(resolve => {
      this.resolveClosed = resolve;
    });
  }

  /** Reacts to the current network faults. */
  applyFaults(): void {
    const { faults, address } = this.options;
    if (faults.isNetworkOff || faults.unreachableAddresses.includes(address)) return this.close();
    if (!faults.isDroppingPackets && !faults.isDroppingResponses) return;

    if (faults.isDroppingPackets) this.canSend = false;
    this.canReceive = false;
    this.livenessTimer ??= setTimeout(() => this.close(), LIVENESS_TIMEOUT_MS);
  }

  async openChannel(command: string, listener: SshChannelListener): Promise<SshChannel> {
    await this.waitForRoundTrip();
    const { faults, host } = this.options;
    let isOpen = true;
    let hostConnection: ReturnType<FakeSshHost['serveConnection']> | undefined;

    const closeChannel = (exitCode?: number) => {
      if (!isOpen) return;
      isOpen = false;
      this.channels.delete(channel);
      hostConnection?.close();
      deliverLater(() => listener.onClose(exitCode));
    };
    const writeStdout = (text: string) =>
      deliverLater(() => {
        if (isOpen && this.canReceive) listener.onStdout(text);
      });
    const channel: SshChannel = {
      writeText: text =>
        deliverLater(() => {
          if (isOpen && this.canSend) hostConnection?.receiveText(text);
        }),
      close: () => closeChannel(),
    };
    this.channels.add(channel);

    if (faults.isLauncherMissing) {
      deliverLater(() => {
        listener.onStderr(`sh: ${command.split(' ')[0]}: No such file or directory\n`);
        closeChannel(COMMAND_NOT_FOUND_EXIT_CODE);
      });
    } else if (faults.protocolVersion === PROTOCOL_VERSION) {
      hostConnection = host.serveConnection(writeStdout);
    } else {
      const handshake = { protocol: faults.protocolVersion, version: '0.0.0' };
      writeStdout(formatJsonLine({ porthole: handshake }));
    }
    return channel;
  }

  async uploadFile(
    relativePath: string,
    data: Uint8Array,
    onProgress: (sentByteCount: number) => void,
  ): Promise<string> {
    await this.waitForRoundTrip();
    const { faults, homeDirectory, record } = this.options;
    onProgress(Math.floor(data.length / 2));
    if (faults.isUploadStalled) {
      await this.closed;
      throw new SshError(
        'connection_lost',
        `the connection closed during the upload of ${relativePath}`,
      );
    }
    if (faults.uploadErrorCode) {
      throw new SshError(faults.uploadErrorCode, `upload of ${relativePath} failed`);
    }
    const path = `${homeDirectory}/${relativePath}`;
    record.uploadedFiles.set(path, data);
    onProgress(data.length);
    return path;
  }

  async downloadFile(path: string): Promise<Uint8Array> {
    await this.waitForRoundTrip();
    const data = this.options.record.uploadedFiles.get(path);
    if (!data) throw new SshError('sftp_failed', `path ${path} does not exist`);
    return data;
  }

  async checkAlive(timeoutMs: number): Promise<boolean> {
    if (this.isClosed) return false;
    if (this.canReceive) return true;
    await new Promise<void>(resolve => setTimeout(resolve, timeoutMs));
    return false;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.livenessTimer);
    this.channels.forEach(channel => channel.close());
    this.resolveClosed();
  }

  private async waitForRoundTrip(): Promise<void> {
    if (!this.canReceive) await this.closed;
    if (this.isClosed) throw new SshError('connection_lost', 'the connection is closed');
  }
}

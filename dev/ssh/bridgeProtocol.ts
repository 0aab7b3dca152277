import type { SshCredential, SshKeyPair, SshPromptRequest } from '../../src/ssh/sshClient';
import { SshError } from '../../src/ssh/sshError';

// One WebSocket carries one SSH connection, and closing either closes the other.

export interface BridgeTarget {
  address: string;
  port: number;
  username: string;
  pinnedHostKeyType?: string;
}

export interface BridgeServerFunctions {
  connect(target: BridgeTarget): Promise<void>;
  openChannel(channelId: number, command: string): Promise<void>;
  writeText(channelId: number, text: string): void;
  closeChannel(channelId: number): void;
  uploadFile(uploadId: number, relativePath: string, bytes: number[]): Promise<string>;
  downloadFile(path: string): Promise<number[]>;
  checkAlive(timeoutMs: number): Promise<boolean>;
  parsePrivateKey(text: string, passphrase: string): Promise<SshKeyPair>;
  generateKeyPair(): Promise<SshKeyPair>;
}

export interface BridgeBrowserFunctions {
  loadCredential(): Promise<SshCredential>;
  verifyHostKey(fingerprint: string, keyType: string): Promise<boolean>;
  answerPrompts(request: SshPromptRequest): Promise<string[] | undefined>;
  reportBanner(text: string): void;
  reportStdout(channelId: number, text: string): void;
  reportStderr(channelId: number, text: string): void;
  reportChannelClose(channelId: number, exitCode: number | null): void;
  reportProgress(uploadId: number, sentByteCount: number): void;
}

function encodeError(_key: string, value: unknown): unknown {
  if (!(value instanceof Error)) return value;
  const errorCode = value instanceof SshError ? value.code : undefined;
  return { errorMessage: value.message, errorCode };
}

function decodeError(
  _key: string,
  value: { errorMessage?: string; errorCode?: SshError['code'] } | null,
): unknown {
  if (value?.errorMessage === undefined) return value;
  const { errorCode, errorMessage } = value;
  return errorCode ? new SshError(errorCode, errorMessage) : new Error(errorMessage);
}

/** The birpc options of both sides. Calls have no timeout, because some wait for the user. */
export const BRIDGE_RPC_OPTIONS = {
  timeout: -1,
  serialize: (message: unknown) => JSON.stringify(message, encodeError),
  deserialize: (data: unknown) => JSON.parse(String(data), decodeError),
};

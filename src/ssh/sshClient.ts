export const CONNECT_TIMEOUT_MS = 10_000;

/** A connection from which no byte arrives for this long is closed. */
export const LIVENESS_TIMEOUT_MS = 14_000;

/** A private key in the form that signing needs. Only `publicKey` may leave the keychain. */
export interface SshKeyPair {
  /** Unencrypted PEM: PKCS#1 for RSA, SEC1 for ECDSA, OpenSSH for Ed25519. */
  privateKey: string;
  /** An `authorized_keys` line: the key type and its base64 data. */
  publicKey: string;
}

export type SshCredential =
  { method: 'password'; password: string } | ({ method: 'key' } & SshKeyPair);

export interface SshPromptRequest {
  instructions: string;
  prompts: { text: string; isSecret: boolean }[];
}

export interface SshConnectOptions {
  address: string;
  port: number;
  username: string;
  /**
   * The `keyType` that came with the pinned fingerprint. It is requested first, so the pin still
   * matches after the server gains a host key of another type.
   */
  pinnedHostKeyType?: string;
  /** Called only after `verifyHostKey` has accepted the key. */
  loadCredential(): Promise<SshCredential>;
  /** `fingerprint` has the form `SHA256:…`. False fails with `host_key_rejected`. The timeout is suspended meanwhile. */
  verifyHostKey(fingerprint: string, keyType: string): Promise<boolean>;
  /** Answers keyboard-interactive prompts other than the password; `undefined` cancels. The timeout is suspended meanwhile. */
  answerPrompts(request: SshPromptRequest): Promise<string[] | undefined>;
  /** Receives the server's login banner, such as the sign-in link of Tailscale SSH. */
  onBanner(text: string): void;
  signal: AbortSignal;
}

export interface SshChannelListener {
  /** Decoded UTF-8; a character that spans packets arrives whole. */
  onStdout(text: string): void;
  onStderr(text: string): void;
  /** Called once, also when the connection is lost, and then without `exitCode`. */
  onClose(exitCode: number | undefined): void;
}

export interface SshChannel {
  writeText(text: string): void;
  close(): void;
}

export interface SshConnection {
  /** Runs `command` on an exec channel without a PTY. */
  openChannel(command: string, listener: SshChannelListener): Promise<SshChannel>;
  /**
   * Writes `data` over SFTP with mode 0600, creating missing directories with mode 0700. `relativePath`
   * starts at the home directory. Resolves to the absolute path.
   */
  uploadFile(
    relativePath: string,
    data: Uint8Array,
    onProgress: (sentByteCount: number) => void,
  ): Promise<string>;
  downloadFile(path: string): Promise<Uint8Array>;
  /** Resolves to whether any byte arrives from the server within `timeoutMs` of a probe. */
  checkAlive(timeoutMs: number): Promise<boolean>;
  /** Resolves when the connection has ended for any reason, including `LIVENESS_TIMEOUT_MS` of silence. */
  closed: Promise<void>;
  close(): void;
}

export interface SshClient {
  /** Rejects with an `SshError`; with `timeout` after `CONNECT_TIMEOUT_MS`. */
  connect(options: SshConnectOptions): Promise<SshConnection>;
  /** Decrypts and normalizes a key as users paste it. Rejects with an `SshError` whose code starts with `key_`. */
  parsePrivateKey(text: string, passphrase: string): Promise<SshKeyPair>;
  /** Generates an Ed25519 pair. */
  generateKeyPair(): Promise<SshKeyPair>;
}

import type { SshCredential } from '../../src/ssh/sshClient';

/** The session manager behind the fake's exec channel. It writes the handshake itself. */
export interface FakeSshHost {
  serveConnection(writeText: (text: string) => void): {
    receiveText(chunk: string): void;
    close(): void;
  };
}

export interface FakeSshFaults {
  /** The server never answers, so `connect` rejects with `timeout` after 10 s. */
  isTimingOut: boolean;
  isLoginRejected: boolean;
  /** The server presents `CHANGED_FINGERPRINT` instead of `ORIGINAL_FINGERPRINT`. */
  isHostKeyChanged: boolean;
  /** Live connections close, and `connect` rejects with `unreachable`. */
  isNetworkOff: boolean;
  /** Like `isNetworkOff`, for these addresses only. */
  unreachableAddresses: string[];
  /**
   * Live connections lose all data in both directions for good, without closing until the liveness
   * timeout. `connect` times out.
   */
  isDroppingPackets: boolean;
  /** Like `isDroppingPackets` for live connections, but requests still reach the host. */
  isDroppingResponses: boolean;
  /** Uploads stop halfway until the connection closes. */
  isUploadStalled: boolean;
  /** The error code with which uploads reject. */
  uploadErrorCode: 'sftp_failed' | 'sftp_corrupted_by_shell' | undefined;
  /** The command exits with code 127, as a shell does for a missing program. */
  isLauncherMissing: boolean;
  protocolVersion: number;
  /** A login banner. */
  banner: string | undefined;
  /** A keyboard-interactive prompt that follows the credential, such as a verification code. */
  loginPrompt: string | undefined;
}

/** What the app did to the fake server. */
export interface FakeSshRecord {
  connectAttemptCount: number;
  /** One entry for each call of `loadCredential`. */
  loadedCredentials: SshCredential[];
  /** File contents by absolute path. */
  uploadedFiles: Map<string, Uint8Array>;
}

export type SshErrorCode =
  | 'unreachable'
  | 'timeout'
  | 'aborted'
  | 'handshake_failed'
  | 'host_key_rejected'
  | 'authentication_failed'
  | 'connection_lost'
  | 'channel_failed'
  | 'sftp_failed'
  /** A shell start-up file printed text, which breaks the SFTP subsystem. */
  | 'sftp_corrupted_by_shell'
  | 'key_is_public'
  | 'key_is_hardware'
  | 'key_is_truncated'
  | 'key_needs_passphrase'
  | 'key_passphrase_wrong'
  | 'key_unsupported';

/** `message` never contains a credential. */
export class SshError extends Error {
  readonly code: SshErrorCode;

  constructor(code: SshErrorCode, message: string) {
    super(message);
    this.name = 'SshError';
    this.code = code;
  }
}

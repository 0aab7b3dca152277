import {
  getErrorMessage,
  HostError,
  type HostErrorCode,
  QUEUE_LIMIT_NAME,
} from '@porthole/protocol';
import { SshError, type SshErrorCode } from '../ssh/sshError';
import { StorageError, type StorageErrorCode } from '../storage/documents';
import { ConnectionError } from './connectionState';
import { describeConnection } from './describeConnection';

/** An error whose `message` is already in the user's words. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

const CONNECTION_LOST_TEXT = 'The computer is not connected. Try again when it reconnects.';

const SSH_ERROR_TEXTS: Record<SshErrorCode, string> = {
  unreachable: 'The computer could not be reached.',
  timeout: 'The computer did not answer in time.',
  aborted: 'The connection was cancelled.',
  handshake_failed: 'The computer did not answer as an SSH server. Check the address and port.',
  host_key_rejected: 'The computer’s key is not trusted.',
  authentication_failed: 'The computer refused the sign-in.',
  connection_lost: CONNECTION_LOST_TEXT,
  channel_failed: 'The computer refused to run the session manager.',
  sftp_failed: 'The image could not be copied. Check that SFTP is on and the disk has space.',
  sftp_corrupted_by_shell:
    'A shell start-up file on the computer, such as .bashrc or .zshenv, prints text, which breaks image transfers. Make it print only in interactive shells.',
  key_is_public: 'This is a public key. Use the private key, the file without “.pub”.',
  key_is_hardware: 'This key needs a hardware security key. Use another, or generate one here.',
  key_is_truncated: 'This key is incomplete. Include its BEGIN and END lines and all between.',
  key_needs_passphrase: 'This key is encrypted. Enter its passphrase.',
  key_passphrase_wrong: 'That passphrase does not unlock this key.',
  key_unsupported: 'This is not a supported private key. Use an Ed25519, ECDSA or RSA key.',
};

const HOST_ERROR_TEXTS: Record<HostErrorCode, string | ((error: HostError) => string)> = {
  invalid_request: error => `The computer refused the request: ${error.message}`,
  unknown_method: 'Update Porthole on the computer to use this.',
  limit_exceeded: ({ details, message }) =>
    details.limitName === QUEUE_LIMIT_NAME
      ? `${details.limit} messages are already queued. Withdraw one, or retry when the agent has taken one.`
      : `That is too large: ${message}.`,
  session_not_found: 'This chat no longer exists on the computer.',
  session_busy: 'The agent is still working. Stop it or let it finish first.',
  request_not_pending: 'That was already answered or cancelled.',
  message_not_queued: 'The agent has already received that message.',
  detail_not_found: 'No details were kept for this step.',
  terminal_owns_session: 'A terminal has this chat open. Choose “Continue on this phone” first.',
  agent_not_installed: 'That agent is not installed on the computer.',
  agent_signed_out: 'That agent is signed out. Sign in on the computer, then try again.',
  agent_failed: error => `The agent failed: ${error.message}`,
  directory_not_found: 'That folder does not exist on the computer.',
  directory_not_readable: 'You don’t have permission to open that folder.',
  directory_not_trusted: 'This folder’s agent settings run programs. Trust it to continue.',
  file_not_found: 'That file no longer has changes.',
  git_failed: error => error.message,
  storage_failed: 'The computer could not save this. Check that its disk has space.',
  internal_error: error => `Something went wrong on the computer: ${error.message}`,
  connection_closed: CONNECTION_LOST_TEXT,
  protocol_mismatch: 'The app and the session manager are different versions. Update both.',
};

const STORAGE_ERROR_TEXTS: Record<StorageErrorCode, string> = {
  write_failed: 'This could not be saved on your device. Free up some space and try again.',
  read_failed: 'Saved data could not be read, so changes will not be kept. Restart the app.',
  newer_format:
    'Your data comes from a newer Porthole, so changes will not be kept. Update the app.',
  invalid_data: 'Some saved data was damaged and has been set aside.',
};

/** Returns any error in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof SshError) return SSH_ERROR_TEXTS[error.code];
  if (error instanceof StorageError) return STORAGE_ERROR_TEXTS[error.code];
  if (error instanceof ConnectionError) {
    const { cause } = error;
    if (cause instanceof SshError && cause.code === 'handshake_failed') return describeError(cause);
    const { label, message } = describeConnection(error.failure);
    return `${label}. ${message}`;
  }
  if (error instanceof HostError) {
    const text = HOST_ERROR_TEXTS[error.code];
    return typeof text === 'string' ? text : text(error);
  }
  return `Something went wrong: ${getErrorMessage(error)}`;
}

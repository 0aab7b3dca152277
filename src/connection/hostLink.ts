import type { HostClient } from '@porthole/protocol';
import type { SshConnection } from '../ssh/sshClient';

/** One open connection to a session manager, over SSH or in memory. */
export interface HostLink extends Pick<
  SshConnection,
  'uploadFile' | 'downloadFile' | 'checkAlive' | 'closed' | 'close'
> {
  /** Accepts requests before `ready`, which saves a round trip. */
  client: HostClient;
  /** Resolves at the session manager's handshake; rejects with a `ConnectionError`. */
  ready: Promise<void>;
}

import type { HostClient } from '@porthole/protocol';
import { SshError } from '../ssh/sshError';
import type { HostLink } from './hostLink';

/** Demo copies no image anywhere; its messages show the local copy. */
export function createDemoLink(connection: { client: HostClient; close(): void }): HostLink {
  let resolveClosed = () => {};
  return {
    client: connection.client,
    ready: Promise.resolve(),
    closed: new Promise(resolve => {
      resolveClosed = resolve;
    }),
    checkAlive: async () => true,
    uploadFile: async relativePath => `~/${relativePath}`,
    async downloadFile(path) {
      throw new SshError('sftp_failed', `Demo holds no file at path ${path}`);
    },
    close() {
      connection.close();
      resolveClosed();
    },
  };
}

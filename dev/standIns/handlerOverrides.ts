import {
  AGENT_KINDS,
  formatNotification,
  HostError,
  startRpcServer,
  type HostClient,
  type RequestHandlers,
} from '@porthole/protocol';
import type { DemoHost } from '../../src/demo/demoHost';
import { HOME_DIRECTORY } from '../../src/demo/sampleProjects';

/** Returns the handlers that differ from Demo's. `client` reaches Demo's own. */
type HandlerOverrides = (client: HostClient) => Partial<RequestHandlers>;

export const UNTRUSTED_CONFIG_PATHS = ['.claude/settings.json', '.mcp.json'];

const LARGE_DIRECTORY_ENTRY_COUNT = 10_000;

function listOfficeDirectory(path: string): string[] {
  switch (path) {
    case HOME_DIRECTORY:
      return ['.config', 'code', 'datasets', 'deleted', 'private'];
    case `${HOME_DIRECTORY}/code`:
      return [];
    case `${HOME_DIRECTORY}/datasets`:
      return Array.from({ length: LARGE_DIRECTORY_ENTRY_COUNT }, (_, index) => `run-${index + 1}`);
    case `${HOME_DIRECTORY}/private`:
      throw new HostError('directory_not_readable', `path ${path} is not readable`);
    default:
      throw new HostError('directory_not_found', `path ${path} does not exist`);
  }
}

/** A computer with one agent in each status, difficult directories and no terminal sessions. */
export const OFFICE_OVERRIDES: HandlerOverrides = client => ({
  getHostInfo: async params => ({
    ...(await client.getHostInfo(params)),
    agents: [
      { kind: 'claude', status: 'ready' },
      { kind: 'codex', status: 'signed_out' },
      { kind: 'omp', status: 'not_installed' },
    ],
  }),
  listDirectory: ({ path }) => ({
    path,
    entries: listOfficeDirectory(path).map(name => ({ name })),
  }),
  listResumableSessions: () => ({ sessions: [] }),
  createSession(params) {
    if (params.shouldTrustDirectory) return client.createSession(params);
    throw new HostError('directory_not_trusted', `cwd ${params.cwd} is not trusted`, {
      paths: UNTRUSTED_CONFIG_PATHS,
    });
  },
});

export const NO_AGENT_OVERRIDES: HandlerOverrides = client => ({
  getHostInfo: async params => ({
    ...(await client.getHostInfo(params)),
    agents: AGENT_KINDS.map(kind => ({ kind, status: 'not_installed' })),
  }),
});

/** Puts a server in front of `host` that answers some requests itself and forwards the rest. */
export function overrideHandlers(host: DemoHost, overrides: HandlerOverrides): DemoHost {
  return {
    ...host,
    serveConnection(writeText) {
      const { client, close } = host.connect();
      client.addNotificationListener(notification => writeText(formatNotification(notification)));
      const receiveText = startRpcServer({
        version: 'sample',
        handlers: { ...client, ...overrides(client) },
        writeText: text => queueMicrotask(() => writeText(text)),
        reportError: console.error,
      });
      return { receiveText, close };
    },
  };
}

import { createServer, type Socket } from 'node:net';
import type { AuthContext, ServerChannel } from 'ssh2';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from '../../dev/ssh/loopback';
import { createNodeSshClient } from '../../dev/ssh/nodeSshClient';
import { createConnectOptions, runCommand } from '../../dev/ssh/sshTestDriver';
import type { SshConnectOptions } from '../../src/ssh/sshClient';
import { createDeferred, startSshFixture } from './sshFixture';

beforeEach(() => {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
  });
});

afterEach(() => {
  vi.useRealTimers();
});

async function startTcpServer(serveSocket: (socket: Socket) => void) {
  const { address, port, stop } = await listenOnLoopback(createServer(serveSocket));
  onTestFinished(stop);
  const connect = (overrides: Partial<SshConnectOptions> = {}) =>
    createNodeSshClient().connect(createConnectOptions({ address, port, ...overrides }));
  return { connect, stop };
}

describe('connect', () => {
  test('times out when the server is silent for 10 s', async () => {
    const { connect } = await startTcpServer(() => {});

    const login = connect();
    vi.advanceTimersByTime(10_000);

    await expect(login).rejects.toMatchObject({ code: 'timeout' });
  });

  test('reports a closed port as unreachable', async () => {
    const { connect, stop } = await startTcpServer(() => {});
    await stop();

    await expect(connect()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('reports a server that does not speak SSH', async () => {
    const { connect } = await startTcpServer(socket => {
      socket.once('data', () => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'));
    });

    await expect(connect()).rejects.toMatchObject({ code: 'handshake_failed' });
  });

  test('ends when it is aborted', async () => {
    const { connect } = await startTcpServer(() => {});
    const abortController = new AbortController();

    const login = connect({ signal: abortController.signal });
    abortController.abort();

    await expect(login).rejects.toMatchObject({ code: 'aborted' });
  });

  test('does not time out while the user reviews the host key', async () => {
    const { connect } = await startSshFixture();

    const login = connect({
      async verifyHostKey() {
        vi.advanceTimersByTime(60_000);
        return true;
      },
    });

    await expect(login).resolves.toBeDefined();
  });

  test('does not time out while the user answers a prompt', async () => {
    const { connect } = await startSshFixture({
      authenticate(context) {
        if (context.method === 'keyboard-interactive')
          context.prompt('Code', () => context.accept());
        else context.reject(['keyboard-interactive']);
      },
    });

    const login = connect({
      async answerPrompts() {
        vi.advanceTimersByTime(60_000);
        return ['123456'];
      },
    });

    await expect(login).resolves.toBeDefined();
  });

  test("does not time out while the user opens the banner's sign-in link", async () => {
    const request = createDeferred<AuthContext>();
    const banner = createDeferred<string>();
    const { connect } = await startSshFixture({
      banner: 'To authenticate, visit: https://login.example.com/a/1',
      authenticate: request.resolve,
    });

    const login = connect({ onBanner: banner.resolve });
    await banner.promise;
    vi.advanceTimersByTime(60_000);
    (await request.promise).accept();

    await expect(login).resolves.toBeDefined();
  });

  test('times out when the server is silent after the user has answered', async () => {
    const request = createDeferred<AuthContext>();
    const { connect } = await startSshFixture({ authenticate: request.resolve });

    const login = connect();
    await request.promise;
    vi.advanceTimersByTime(10_000);

    await expect(login).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('liveness', () => {
  test('closes a connection within 15 s of silent packet loss', async () => {
    const { connect, proxy } = await startSshFixture();
    const connection = await connect();

    proxy.dropPackets();
    vi.advanceTimersByTime(15_000);

    await expect(connection.closed).resolves.toBeUndefined();
  });

  test('keeps a connection open while bytes arrive', async () => {
    const serverChannel = createDeferred<ServerChannel>();
    const { connect } = await startSshFixture({
      serveSession: session => session.on('exec', accept => serverChannel.resolve(accept())),
    });
    const connection = await connect();
    let nextOutput = createDeferred<string>();
    await connection.openChannel('command', {
      onStdout: text => nextOutput.resolve(text),
      onStderr: () => {},
      onClose: () => nextOutput.resolve('closed'),
    });

    for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
      nextOutput = createDeferred<string>();
      vi.advanceTimersByTime(10_000);
      (await serverChannel.promise).write('.');
      expect(await nextOutput.promise).toBe('.');
    }
  });

  test('a probe succeeds on an idle connection', async () => {
    const { connect } = await startSshFixture();
    const connection = await connect();

    await expect(connection.checkAlive(2000)).resolves.toBe(true);
  });

  test('a probe fails when packets are dropped', async () => {
    const { connect, proxy } = await startSshFixture();
    const connection = await connect();
    proxy.dropPackets();

    const probe = connection.checkAlive(2000);
    vi.advanceTimersByTime(2000);

    await expect(probe).resolves.toBe(false);
  });

  test('a lost connection closes its channels without an exit code', async () => {
    const execRequest = createDeferred<ServerChannel>();
    const { connect, proxy } = await startSshFixture({
      serveSession: session => session.on('exec', accept => execRequest.resolve(accept())),
    });
    const result = runCommand(await connect(), 'command', 'input');
    const serverChannel = await execRequest.promise;
    await new Promise(resolve => serverChannel.once('data', resolve));

    proxy.dropConnections();

    await expect(result).resolves.toMatchObject({ exitCode: undefined });
  });

  test('a transfer that is waiting for a dead connection reports the lost connection', async () => {
    const { connect, proxy } = await startSshFixture();
    const connection = await connect();
    proxy.dropPackets();

    const upload = connection.uploadFile('photo.jpg', new Uint8Array(1), () => {});
    vi.advanceTimersByTime(15_000);

    await expect(upload).rejects.toMatchObject({ code: 'connection_lost' });
  });
});

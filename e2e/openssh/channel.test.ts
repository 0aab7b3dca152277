import { expect, test } from 'vitest';
import { runCommand } from '../../dev/ssh/sshTestDriver';
import { startOpenSshFixture } from './openSshFixture';

test('delivers characters whole when their bytes arrive in separate packets', async () => {
  const { connect } = await startOpenSshFixture();
  const connection = await connect();
  // Each part ends inside a character. The next one follows when the client has acknowledged it.
  const command = String.raw`printf 'a\xed\x95'; read; printf '\x9c\xf0\x9f'; read; printf '\x8e\xaf'`;
  const chunks: string[] = [];

  const channel = await connection.openChannel(command, {
    onStdout(text) {
      chunks.push(text);
      if (chunks.length < 3) channel.writeText('\n');
    },
    onStderr: () => {},
    onClose: () => {},
  });

  await expect.poll(() => chunks).toEqual(['a', '한', '🎯']);
});

test('reports the error output and exit code of a missing program', async () => {
  const { connect } = await startOpenSshFixture();

  const result = await runCommand(await connect(), '~/.porthole/bin/porthole connect');

  expect(result).toMatchObject({ stderr: expect.stringContaining('No such file'), exitCode: 127 });
});

test('gives the command the temporary home and no variable of the test process', async () => {
  const { server, connect } = await startOpenSshFixture();

  const { stdout } = await runCommand(await connect(), 'env');

  expect(stdout).toContain(`HOME=${server.homeDirectory}\n`);
  expect(stdout).not.toContain('VITEST');
});

test('gets an answer to a liveness probe', async () => {
  const { connect } = await startOpenSshFixture();
  const connection = await connect();
  await runCommand(connection, 'true');

  await expect(connection.checkAlive(60_000)).resolves.toBe(true);
});

import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { createDaemonLog, MAX_LOG_BYTES } from './daemonLog';

test('keeps the log and its predecessor within the size limit', async () => {
  const path = join(await createTestDirectory(), 'daemon.log');
  const log = createDaemonLog(path);

  for (let index = 0; index < 1000; index += 1) log.logMessage('x'.repeat(3000));

  expect(Math.max(statSync(path).size, statSync(`${path}.1`).size)).toBeLessThanOrEqual(
    MAX_LOG_BYTES,
  );
});

test("logs an error's type and location but not its message", async () => {
  const path = join(await createTestDirectory(), 'daemon.log');

  createDaemonLog(path).reportError(new SyntaxError('confidential\n    at confidential'));

  const content = readFileSync(path, 'utf8');
  expect(content).toMatch(/SyntaxError\n {4}at .*daemonLog\.test\.ts/);
  expect(content).not.toContain('confidential');
});

test('counts the lines that it could not write', async () => {
  const path = join(await createTestDirectory(), 'missing', 'daemon.log');
  const log = createDaemonLog(path);
  log.logMessage('first');
  log.logMessage('second');
  mkdirSync(dirname(path));

  log.logMessage('third');

  expect(readFileSync(path, 'utf8')).toMatch(/2 log lines could not be written\n.* third\n$/);
});

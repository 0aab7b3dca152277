import { appendFile, mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { followTranscript } from './transcriptFollower';

async function startFollowing(relativePath: string, content?: string) {
  const path = join(await createTestDirectory(), relativePath);
  if (content !== undefined) await writeFile(path, content);
  const records: unknown[] = [];
  const follower = followTranscript(path, {
    onBatch: batch => records.push(...batch.records),
    onError: console.error,
  });
  onTestFinished(follower.stop);
  await follower.readPendingLines();
  return { path, records, follower };
}

test('delivers a half-written line once it is complete', async () => {
  const { path, records } = await startFollowing('log.jsonl', '1\n{"a":');

  await appendFile(path, '2}\n');

  await expect.poll(() => records).toEqual([1, { a: 2 }]);
});

test('follows a file whose directory is created later', async () => {
  const { path, records } = await startFollowing('projects/api/log.jsonl');

  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, '1\n');

  await expect.poll(() => records).toEqual([1]);
});

test('keeps following a file that was replaced by a longer copy', async () => {
  const { path, records } = await startFollowing('log.jsonl', '1\n');
  await writeFile(`${path}.new`, '1\n2\n');
  await rename(`${path}.new`, path);
  await expect.poll(() => records).toEqual([1, 2]);

  await appendFile(path, '3\n');

  await expect.poll(() => records).toEqual([1, 2, 3]);
});

test('delivers nothing after it has stopped', async () => {
  const { path, records, follower } = await startFollowing('log.jsonl', '1\n');

  follower.stop();
  await appendFile(path, '2\n');
  await follower.readPendingLines();

  expect(records).toEqual([1]);
});

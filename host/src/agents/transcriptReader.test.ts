import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { readTranscript, type TranscriptRange } from './transcriptReader';

async function writeTranscript(content: string): Promise<string> {
  const path = join(await createTestDirectory(), 'transcript.jsonl');
  await writeFile(path, content);
  return path;
}

async function readRecords(path: string, range?: TranscriptRange) {
  const records: unknown[] = [];
  let endOffset = range?.startOffset;
  for await (const batch of readTranscript(path, range)) {
    records.push(...batch.records);
    endOffset = batch.endOffset;
  }
  return { records, endOffset };
}

test('leaves a half-written last line for the next read', async () => {
  const path = await writeTranscript('{"a":1}\n{"b":');

  expect(await readRecords(path)).toEqual({ records: [{ a: 1 }], endOffset: 8 });
});

test('skips lines that are blank or not JSON', async () => {
  const path = await writeTranscript('1\n\nnot json\n2\r\n');

  expect((await readRecords(path)).records).toEqual([1, 2]);
});

test('joins a line whose characters span several chunks', async () => {
  const text = '한🎯'.repeat(100_000);
  const path = await writeTranscript(`"${text}"\n2\n`);

  expect((await readRecords(path)).records).toEqual([text, 2]);
});

test('skips a line longer than 16 MiB', async () => {
  const path = await writeTranscript(`1\n"${'x'.repeat(17 * 1024 * 1024)}"\n2\n`);

  expect((await readRecords(path)).records).toEqual([1, 2]);
});

test.each([
  [7, [333]],
  [8, [222, 333]],
  [12, [111, 222, 333]],
])('reads only the whole lines in a tail of %i bytes', async (maxTailBytes, records) => {
  const path = await writeTranscript('111\n222\n333\n');

  expect((await readRecords(path, { maxTailBytes })).records).toEqual(records);
});

test('starts again when the file is shorter than startOffset', async () => {
  const path = await writeTranscript('1\n');

  expect((await readRecords(path, { startOffset: 100 })).records).toEqual([1]);
});

test('yields the first batch without reading the whole file', async () => {
  const content = '"0123456789"\n'.repeat(200_000);
  const batches = readTranscript(await writeTranscript(content));

  const { value } = await batches.next();
  await batches.return(undefined);

  expect(value.endOffset).toBeLessThan(content.length / 5);
});

test('yields nothing for a missing file', async () => {
  expect((await readRecords(join(await createTestDirectory(), 'missing'))).records).toEqual([]);
});

test('reads each record once wherever the writer paused', async () => {
  const path = await writeTranscript('');
  const property = fc.asyncProperty(
    fc.array(fc.string({ unit: 'binary' })),
    fc.nat(),
    async (texts, cutSeed) => {
      const content = Buffer.from(texts.map(text => `${JSON.stringify(text)}\n`).join(''));
      await writeFile(path, content.subarray(0, cutSeed % (content.length + 1)));
      const firstRead = await readRecords(path);
      await writeFile(path, content);
      const secondRead = await readRecords(path, { startOffset: firstRead.endOffset });

      expect([...firstRead.records, ...secondRead.records]).toEqual(texts);
    },
  );

  await fc.assert(property, { seed: 1 });
});

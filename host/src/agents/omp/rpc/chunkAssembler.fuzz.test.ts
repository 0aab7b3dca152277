import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ChunkAssembler } from './chunkAssembler';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const frame = fc.string({ unit: 'binary' }).map(text => ({ text }));
const chunkLength = fc.integer({ min: 1, max: 12 });

function splitFrame(value: object, chunkId: string, length: number) {
  const bytes = Buffer.from(JSON.stringify(value));
  const count = Math.ceil(bytes.length / length);
  return Array.from({ length: count }, (_value, index) => {
    const data = bytes.toString('base64', index * length, (index + 1) * length);
    return { type: 'rpc_chunk', chunkId, index, count, byteLength: bytes.length, data };
  });
}

test('a complete frame is read whole after any mix of earlier chunks, which yield no other frame', () => {
  const property = fc.property(
    frame,
    frame,
    chunkLength,
    fc.array(fc.nat()),
    (first, second, length, indexes) => {
      const chunks = [...splitFrame(first, 'a', length), ...splitFrame(second, 'b', length)];
      const assembler = new ChunkAssembler();
      const addChunks = (values: unknown[]) =>
        values.flatMap(value => assembler.addFrame(value) ?? []);

      const earlierFrames = addChunks(indexes.map(index => chunks[index % chunks.length]));

      expect([first, second]).toEqual(expect.arrayContaining(earlierFrames));
      expect(addChunks(chunks)).toEqual([first, second]);
    },
  );

  fc.assert(property);
});

import { expect, test } from 'vitest';
import { ChunkAssembler } from './chunkAssembler';

const FRAME = { text: '한🎯' };

/** Splits `FRAME` inside its first multi-byte character. */
function createChunks(chunkId: string) {
  const bytes = Buffer.from(JSON.stringify(FRAME));
  return [bytes.subarray(0, 10), bytes.subarray(10)].map((segment, index) => ({
    type: 'rpc_chunk',
    chunkId,
    index,
    count: 2,
    byteLength: bytes.length,
    data: segment.toString('base64'),
  }));
}

function assembleFrames(frames: unknown[]): unknown[] {
  const assembler = new ChunkAssembler();
  return frames.map(frame => assembler.addFrame(frame)).filter(frame => frame !== undefined);
}

test('joins chunks that split a character', () => {
  expect(assembleFrames(createChunks('a'))).toEqual([FRAME]);
});

test('drops an incomplete sequence and reads the next one', () => {
  expect(assembleFrames([createChunks('a')[0], ...createChunks('b')])).toEqual([FRAME]);
});

test('never joins the chunks of two frames', () => {
  expect(assembleFrames([createChunks('a')[0], createChunks('b')[1]])).toEqual([]);
});

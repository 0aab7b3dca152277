import { parseJsonLine } from '@porthole/protocol';
import * as z from 'zod';

/** OMP's own `maxReassembledFrameBytes`. */
const MAX_FRAME_BYTES = 64 * 1024 * 1024;

const chunkSchema = z.object({
  type: z.literal('rpc_chunk'),
  chunkId: z.string(),
  index: z.number(),
  count: z.number(),
  byteLength: z.number().max(MAX_FRAME_BYTES),
  data: z.string(),
});

/** Joins the `rpc_chunk` frames into which protocol version 2 splits a frame over 1 MiB. */
export class ChunkAssembler {
  private chunkId: string | undefined;
  private segments: Buffer[] = [];

  /** Returns the complete frame, or `undefined` while chunks are missing. A broken sequence is dropped. */
  addFrame(frame: unknown): unknown {
    const chunk = chunkSchema.safeParse(frame).data;
    if (!chunk) return frame;

    if (chunk.index === 0) this.reset(chunk.chunkId);
    if (chunk.chunkId !== this.chunkId || chunk.index !== this.segments.length) return this.reset();

    this.segments.push(Buffer.from(chunk.data, 'base64'));
    if (this.segments.length < chunk.count) return undefined;

    const bytes = Buffer.concat(this.segments);
    this.reset();
    return bytes.length === chunk.byteLength ? parseJsonLine(bytes.toString()) : undefined;
  }

  private reset(chunkId?: string): undefined {
    this.chunkId = chunkId;
    this.segments = [];
  }
}

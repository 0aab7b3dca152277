import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { formatHandshake } from './handshake';
import { createLineReader } from './lineFraming';
import { parsePairingLink } from './pairingLink';
import { createRpcClient } from './rpcClient';
import { getUtf8ByteCount, takeUtf8Prefix, takeUtf8Suffix } from './utf8';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const unicodeText = fc.string({ unit: 'binary' });

test('the line reader yields the same lines however the text is chunked', () => {
  fc.assert(
    fc.property(fc.array(fc.json()), fc.integer({ min: 1, max: 20 }), (lines, chunkLength) => {
      const text = lines.map(line => `${line}\n`).join('');
      const receivedLines: string[] = [];
      const readChunk = createLineReader(line => receivedLines.push(line));

      for (let offset = 0; offset < text.length; offset += chunkLength)
        readChunk(text.slice(offset, offset + chunkLength));

      expect(receivedLines).toEqual(lines);
    }),
  );
});

test('the client survives any line from the host', () => {
  const responseLikeLine = fc
    .record({ jsonrpc: fc.constant('2.0'), id: fc.jsonValue(), error: fc.jsonValue() })
    .map(value => JSON.stringify(value));
  fc.assert(
    fc.property(fc.oneof(fc.json(), unicodeText, responseLikeLine), line => {
      const { receiveText } = createRpcClient({ writeText: vi.fn() });

      expect(() => receiveText(`${formatHandshake('1')}${line}\n`)).not.toThrow();
    }),
  );
});

test('arbitrary query text is not a pairing link', () => {
  fc.assert(
    fc.property(unicodeText, query => {
      expect(parsePairingLink(`porthole://add-host?${query}`)).toBeUndefined();
    }),
  );
});

test.each([takeUtf8Prefix, takeUtf8Suffix])(
  '%o fits the byte limit and keeps whole characters',
  takeText => {
    fc.assert(
      fc.property(unicodeText, fc.nat(40), (text, maxByteCount) => {
        const part = takeText(text, maxByteCount);

        expect(getUtf8ByteCount(part)).toBeLessThanOrEqual(maxByteCount);
        expect(part).not.toMatch(/\p{Surrogate}/u);
      }),
    );
  },
);

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import * as z from 'zod';
import { hostErrorCodeSchema } from './errors';
import { formatJsonLine, parseJsonLine } from './lineFraming';
import { METHOD_NAMES } from './methods';
import { startRpcServer } from './rpcServer';
import { startTestHost } from './sessions/testing/testHost';

const expectedResponseSchema = z.union([
  z.object({ id: z.unknown(), result: z.object({}) }),
  z.object({
    id: z.unknown(),
    error: z.object({ data: z.object({ code: hostErrorCodeSchema.exclude(['internal_error']) }) }),
  }),
]);

/** Serves the real session handlers, with one chat that has a pending approval. */
async function startServer() {
  const { handlers, createChatWithRequest } = startTestHost();
  const { sessionId } = await createChatWithRequest();
  const returnNothing = vi.fn().mockReturnValue({});
  const lines: string[] = [];
  const receiveText = startRpcServer({
    version: '1',
    handlers: {
      ...handlers,
      getHostInfo: returnNothing,
      listDirectory: returnNothing,
      listChangedFiles: returnNothing,
      getFileDiff: returnNothing,
      searchMessages: returnNothing,
      prefetchFiles: returnNothing,
      searchFiles: returnNothing,
      setNotificationConfig: returnNothing,
      removeNotificationConfig: returnNothing,
      // Every later request would only test a missing session.
      deleteSession: returnNothing,
    },
    writeText: line => lines.push(line),
    reportError: vi.fn(),
  });

  async function sendLine(line: string): Promise<unknown[]> {
    lines.length = 0;
    receiveText(line);
    await vi.waitUntil(() => lines.length > 0, { interval: 1, timeout: 20_000 });
    return lines.map(parseJsonLine);
  }
  return { sessionId, sendLine };
}

test('any line that is not a request gets one error', async () => {
  const { sendLine } = await startServer();
  const requestLikeLine = fc
    .record({ jsonrpc: fc.constant('2.0'), id: fc.jsonValue(), method: fc.jsonValue() })
    .map(value => JSON.stringify(value));
  const line = fc
    .oneof(fc.json(), fc.string({ unit: 'binary' }), requestLikeLine)
    .filter(text => text.trim() !== '' && !text.includes('\n'));

  const property = fc.asyncProperty(line, async text => {
    const code = expect.stringMatching(/^(invalid_request|unknown_method)$/);
    expect(await sendLine(`${text}\n`)).toMatchObject([{ error: { data: { code } } }]);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any params get one result or one specific error', async () => {
  const { sessionId, sendLine } = await startServer();
  const mixWithInvalidValues = (valid: fc.Arbitrary<unknown>) =>
    fc.oneof({ weight: 9, arbitrary: valid }, { weight: 1, arbitrary: fc.jsonValue() });
  const numberValue = mixWithInvalidValues(fc.oneof(fc.nat(8), fc.maxSafeInteger()));
  const textValue = mixWithInvalidValues(
    fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('/model', '/compact')),
  );
  const params = fc.record({
    sessionId: mixWithInvalidValues(fc.constant(sessionId)),
    afterSeq: numberValue,
    beforeSeq: numberValue,
    requestSeq: numberValue,
    limit: numberValue,
    offset: numberValue,
    selectedChoiceNumbers: mixWithInvalidValues(fc.array(fc.nat(3), { maxLength: 2 })),
    messageId: textValue,
    stepId: textValue,
    text: textValue,
    title: textValue,
  });

  const property = fc.asyncProperty(
    fc.constantFrom(...METHOD_NAMES),
    params,
    async (method, params) => {
      const responses = await sendLine(formatJsonLine({ jsonrpc: '2.0', id: 7, method, params }));

      expect(responses).toEqual([expect.schemaMatching(expectedResponseSchema)]);
      expect(responses).toMatchObject([{ id: 7 }]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 1500 });
});

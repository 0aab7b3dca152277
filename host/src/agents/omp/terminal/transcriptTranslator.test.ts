import { expect, test, vi } from 'vitest';
import { TranscriptTranslator } from './transcriptTranslator';

const CREATED_AT = '2027-01-02T03:04:05.000Z';

function createEntry(message: object) {
  return { type: 'message', timestamp: CREATED_AT, message: { timestamp: 1, ...message } };
}

const PROMPT = createEntry({ role: 'user', content: 'yes' });
const REPLY = createEntry({
  role: 'assistant',
  content: [{ type: 'text', text: 'Done' }],
  stopReason: 'stop',
});

function translateRecords(translator: TranscriptTranslator, ...records: unknown[]) {
  return records.flatMap(record => translator.translateRecord(record));
}

test('dates the history and reports no turns in it', () => {
  expect(translateRecords(new TranscriptTranslator('/project'), PROMPT, REPLY)).toMatchObject([
    { type: 'userText', text: 'yes', createdAt: CREATED_AT },
    { type: 'agentText', text: 'Done', createdAt: CREATED_AT },
  ]);
});

test('skips unknown and malformed records', () => {
  const records = [
    { type: 'telepathy' },
    { type: 'message' },
    createEntry({ role: 'oracle' }),
    null,
    7,
  ];

  expect(translateRecords(new TranscriptTranslator('/project'), ...records)).toEqual([]);
});

test('skips text that OMP wrote in the user’s role', () => {
  const reminder = createEntry({ role: 'user', content: 'Continue', attribution: 'agent' });

  expect(translateRecords(new TranscriptTranslator('/project'), reminder)).toEqual([]);
});

test('interrupts a running turn when the terminal exits', () => {
  const translator = new TranscriptTranslator('/project');
  translator.mode = 'turns';

  const updates = translateRecords(translator, PROMPT, {
    type: 'custom',
    customType: 'session_exit',
  });

  expect(updates).toMatchObject([
    { type: 'turnStarted' },
    { type: 'userText' },
    { type: 'turnEnded', outcome: 'interrupted' },
  ]);
});

test('leaves out the phone’s prompt, and keeps the same text typed in the terminal later', () => {
  const translator = new TranscriptTranslator('/project');
  translator.expectedPrompt = { text: 'yes', onStored: vi.fn() };

  const updates = translateRecords(
    translator,
    PROMPT,
    PROMPT,
    createEntry({ role: 'user', content: 'yes', timestamp: 2 }),
  );

  expect(updates).toMatchObject([{ type: 'userText', sourceId: 'omp:user:2' }]);
});

import { expect, test } from 'vitest';
import { SAMPLE_PAYLOAD } from '../../dev/push/testFixtures';
import { fitPayload } from './fitPayload';

test('leaves a short payload as it is', () => {
  expect(fitPayload(SAMPLE_PAYLOAD)).toEqual(SAMPLE_PAYLOAD);
});

test.each([
  ['an emoji', '🎯'],
  ['a joined emoji', '👩‍👩‍👧‍👦'],
  ['a flag', '🇰🇷'],
  ['a letter with a combining accent', 'e\u0301'],
])('never cuts the text inside %s', (_description, character) => {
  const { text } = fitPayload({ ...SAMPLE_PAYLOAD, text: character.repeat(5000) });

  expect(text).toMatch(new RegExp(`^(${character}){100,}…$`, 'u'));
});

test.each(['"', '\\', '\n', '\u0001'])('counts the JSON escape of %j', character => {
  const payload = fitPayload({ ...SAMPLE_PAYLOAD, text: character.repeat(3000) });

  const byteCount = Buffer.byteLength(JSON.stringify(payload));
  expect(byteCount).toBeGreaterThan(3800);
  expect(byteCount).toBeLessThan(4096);
});

test('shortens a long title instead of dropping the text', () => {
  const { title, text } = fitPayload({ ...SAMPLE_PAYLOAD, title: '한'.repeat(2000) });

  expect(title).toMatch(/^한+…$/);
  expect(text).toBe(SAMPLE_PAYLOAD.text);
});

test('replaces an unpaired surrogate', () => {
  expect(fitPayload({ ...SAMPLE_PAYLOAD, text: '🎯\uD83C' }).text).toBe('🎯\uFFFD');
});

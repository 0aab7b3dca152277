import { expect, test } from 'vitest';
import { createSearchExcerpt } from './searchExcerpt';

test.each(['a*b', '"quoted"', '--force', 'f(x)', '日本語'])(
  'locates %s literally in the excerpt',
  query => {
    const result = createSearchExcerpt(`${'before\n'.repeat(20)}${query} after`, query);

    expect(result?.excerpt.slice(result.matchIndex, result.matchIndex + result.matchLength)).toBe(
      query,
    );
  },
);

test('ignores case', () => {
  expect(createSearchExcerpt('expiresAt', 'EXPIRES')).toEqual({
    excerpt: 'expiresAt',
    matchIndex: 0,
    matchLength: 7,
  });
});

test('never cuts an emoji in half', () => {
  const result = createSearchExcerpt(`${'🎯'.repeat(100)} key ${'🎯'.repeat(100)}`, 'key');

  expect(result?.excerpt).toMatch(/^…🎯+ key 🎯+…$/u);
});

import { splitExcerpt } from './splitExcerpt';

function splitAt(excerpt: string, match: string) {
  return splitExcerpt({ excerpt, matchIndex: excerpt.indexOf(match), matchLength: match.length });
}

test('removes Markdown marks around the match', () => {
  expect(splitAt('## Fix Use **one transaction** in `build`', 'one')).toEqual({
    prefix: 'Fix Use ',
    match: 'one',
    suffix: ' transaction in build',
  });
});

test('keeps the marks inside the match', () => {
  expect(splitAt('Use **one** transaction', '**one**').match).toBe('**one**');
});

test.each([
  ['f(a, **kwargs)', 'kwargs', 'f(a, **'],
  ['x ** 2 + y ** 3', '3', 'x ** 2 + y ** '],
])('keeps the operator in %s', (excerpt, match, expectedPrefix) => {
  expect(splitAt(excerpt, match).prefix).toBe(expectedPrefix);
});

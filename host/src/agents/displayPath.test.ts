import { expect, test } from 'vitest';
import { getDisplayPath } from './displayPath';

test.each([
  ['/work/api/src/main.ts', 'src/main.ts'],
  ['/work/api/..hidden', '..hidden'],
  ['/work/api-old/main.ts', '/work/api-old/main.ts'],
  ['/work/api', '/work/api'],
  ['src/main.ts', 'src/main.ts'],
])('shows %s in /work/api as %s', (path, expectedPath) => {
  expect(getDisplayPath(path, '/work/api')).toBe(expectedPath);
});

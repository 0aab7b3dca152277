import { expect, test } from 'vitest';
import { getDisplayPath } from './displayPath';

test.each([
  ['/code/api/src/main.ts', 'src/main.ts'],
  ['/code/api/..hidden', '..hidden'],
  ['/code/api-old/main.ts', '/code/api-old/main.ts'],
  ['/code/api', '/code/api'],
  ['src/main.ts', 'src/main.ts'],
])('shows %s in /code/api as %s', (path, expectedPath) => {
  expect(getDisplayPath(path, '/code/api')).toBe(expectedPath);
});

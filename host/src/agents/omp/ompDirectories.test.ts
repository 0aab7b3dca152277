import { expect, test } from 'vitest';
import { getOmpDirectories } from './ompDirectories';

test.each([
  [{}, '/home/me/.omp/agent/sessions'],
  [{ PI_CODING_AGENT_DIR: '/data/omp' }, '/data/omp/sessions'],
  [{ OMP_PROFILE: 'work' }, '/home/me/.omp/profiles/work/agent/sessions'],
  [{ XDG_DATA_HOME: '/home/me/not-migrated' }, '/home/me/.omp/agent/sessions'],
])('with the variables %j, looks for transcripts in %s', (environment, expectedDirectory) => {
  expect(getOmpDirectories({ environment, homeDirectory: '/home/me' }).sessions).toBe(
    expectedDirectory,
  );
});

import { expect, test } from 'vitest';
import { PROCESS_TREE_VARIABLE } from '../processes/processTree';
import { createDaemonEnvironment } from './daemonEnvironment';

test('drops what an npm script adds', () => {
  const environment = createDaemonEnvironment({
    HOME: '/home/me',
    PATH: '/porthole/node_modules/.bin:/npm/lib/node-gyp-bin:/usr/bin',
    INIT_CWD: '/porthole',
    npm_config_prefix: '/usr',
    npm_lifecycle_event: 'start',
  });

  expect(environment).toEqual({ HOME: '/home/me', PATH: '/usr/bin' });
});

test("keeps the user's own npm settings outside an npm script", () => {
  const environment = { PATH: '/home/me/node_modules/.bin', npm_config_prefix: '/home/me' };

  expect(createDaemonEnvironment(environment)).toEqual(environment);
});

test.each([PROCESS_TREE_VARIABLE, 'CODEX_THREAD_ID'])(
  'drops %s, by which a force quit finds the processes of the agent that started the daemon',
  name => {
    expect(createDaemonEnvironment({ [name]: 'id' })).toEqual({});
  },
);

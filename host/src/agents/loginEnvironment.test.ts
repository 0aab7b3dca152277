import { writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { basename, delimiter, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { buildHost } from '../../../dev/host/hostBuild';
import { waitForPidFile } from '../../../dev/host/pidFiles';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { getInstallation } from '../installation';
import { isProcessRunning } from '../processes/processTable';
import { loadLoginEnvironment } from './loginEnvironment';

const NO_TIMEOUT = new AbortController().signal;

/** Creates a home whose interactive login shell runs `script`, and a daemon environment that points to it. */
async function createHome(script: string) {
  const homeDirectory = await createTestDirectory();
  await writeFile(join(homeDirectory, '.bash_profile'), 'case $- in *i*) . ~/.zshrc ;; esac\n');
  await writeFile(join(homeDirectory, '.zshrc'), `${script}\n`);
  const installation = getInstallation(await buildHost('scripted'), homeDirectory);
  return {
    installation,
    environment: { HOME: homeDirectory, PATH: '/usr/bin:/bin:/inherited/bin' },
  };
}

// The shell comes from the user database, and these start-up files are for bash and zsh.
describe.runIf(['bash', 'zsh'].includes(basename(userInfo().shell ?? '')))(
  'loadLoginEnvironment',
  () => {
    test('reads what an interactive shell exports, despite its output and prompts', async () => {
      const { installation, environment } = await createHome(
        'printf hello; read answer; export PATH="/version/manager:$PATH"',
      );

      const { PATH } = await loadLoginEnvironment(
        installation,
        environment,
        console.error,
        NO_TIMEOUT,
      );

      expect(PATH?.split(delimiter)[0]).toBe('/version/manager');
    });

    test('keeps inherited PATH directories that the shell dropped', async () => {
      const { installation, environment } = await createHome('export PATH=/bin:/usr/bin');

      const { PATH } = await loadLoginEnvironment(
        installation,
        environment,
        console.error,
        NO_TIMEOUT,
      );

      expect(PATH).toBe('/bin:/usr/bin:/inherited/bin');
    });

    test('ends a shell that hangs and falls back to the inherited environment', async () => {
      const { installation, environment } = await createHome('echo $$ > ~/shell.pid; sleep 300');
      const timeoutController = new AbortController();
      const result = loadLoginEnvironment(
        installation,
        environment,
        () => undefined,
        timeoutController.signal,
      );
      const shell = await waitForPidFile(join(installation.homeDirectory, 'shell.pid'));

      timeoutController.abort();

      expect(await result).toEqual(environment);
      await expect.poll(() => isProcessRunning(shell)).toBe(false);
    });
  },
);

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createTestDirectory } from '../../../dev/host/testFixtures';
import { findExecutable, getAgentExecutable } from './findExecutable';

test("finds a program on the context's PATH", async () => {
  const directory = await createTestDirectory();
  await writeFile(join(directory, 'codex'), '', { mode: 0o755 });

  expect(await getAgentExecutable({ environment: { PATH: directory } }, 'codex')).toBe(
    join(directory, 'codex'),
  );
});

test("never searches the daemon's own PATH", async () => {
  expect(await findExecutable({ environment: {} }, 'sh')).toBeUndefined();
});

test('names the install command of a missing agent', async () => {
  const context = { environment: { PATH: await createTestDirectory() } };

  await expect(getAgentExecutable(context, 'codex')).rejects.toMatchObject({
    code: 'agent_not_installed',
    message: expect.stringContaining('npm install -g @openai/codex'),
  });
});

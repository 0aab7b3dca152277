import { execFile } from 'node:child_process';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { AGENT_KINDS } from '@porthole/protocol';
import { expect, test } from 'vitest';
import { createHostForTest } from '../../dev/host/testFixtures';
import { openHostClient } from '../../dev/ssh/openHostClient';
import { startOpenSshFixture } from './openSshFixture';

/** An agent as npm installs it: a script that finds Node on `PATH`. It records which Node ran it. */
const AGENT_SCRIPT = `#!/usr/bin/env node
require('node:fs').writeFileSync(process.env.HOME + '/agent-runtime', process.execPath);
`;

/** Installs Node and the agents where only an interactive shell adds them to `PATH`, as nvm does. */
async function installVersionManager(homeDirectory: string): Promise<string> {
  const binDirectory = path.join(homeDirectory, '.nvm/versions/node/current/bin');
  await mkdir(binDirectory, { recursive: true });
  await copyFile(process.execPath, path.join(binDirectory, 'node'));
  for (const agentKind of AGENT_KINDS) {
    await writeFile(path.join(binDirectory, agentKind), AGENT_SCRIPT, { mode: 0o755 });
  }
  const startupScript = `case $- in *i*) export PATH="${binDirectory}:$PATH" ;; esac\n`;
  for (const fileName of ['.bash_profile', '.profile', '.zshrc']) {
    await writeFile(path.join(homeDirectory, fileName), startupScript);
  }
  return path.join(binDirectory, 'node');
}

test('runs the agents with a Node that only an interactive shell has on its PATH', async () => {
  const host = await createHostForTest({ agents: 'real' });
  const nodePath = await installVersionManager(host.homeDirectory);
  // `start` writes this Node into the launcher. The daemon is then stopped, as by a reboot.
  const env = { ...host.environment, PATH: path.dirname(nodePath) };
  await promisify(execFile)(nodePath, [host.entryPath, 'start'], { env });
  await host.stopDaemon();
  const { connect } = await startOpenSshFixture({ homeDirectory: host.homeDirectory });
  const client = await openHostClient(await connect());

  const { agents } = await client.getHostInfo({});

  expect(agents.map(agent => agent.status)).not.toContain('not_installed');
  expect(await readFile(path.join(host.homeDirectory, 'agent-runtime'), 'utf8')).toBe(nodePath);
});

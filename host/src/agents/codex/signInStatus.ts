import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AppServerConnection } from './appServerConnection';
import type { SharedDaemon } from './sharedDaemon';

const CUSTOM_PROVIDER_PATTERN = /^\s*model_provider\s*=/m;

export async function checkAccountSignIn(connection: AppServerConnection): Promise<boolean> {
  const { account, requiresOpenaiAuth } = await connection.sendRequest('account/read', {});
  return Boolean(account) || !requiresOpenaiAuth;
}

async function hasCustomProvider({ codexHome }: SharedDaemon): Promise<boolean> {
  const configPath = join(codexHome, 'config.toml');
  return existsSync(configPath) && CUSTOM_PROVIDER_PATTERN.test(await readFile(configPath, 'utf8'));
}

/**
 * Every phone connection asks for this, so it avoids starting the daemon. Only the daemon knows whether
 * a custom provider needs a login; `codex login status` does not.
 */
export async function checkSignIn(daemon: SharedDaemon): Promise<boolean> {
  const connection = await daemon.findConnection();
  if (connection) return checkAccountSignIn(connection);
  if (await hasCustomProvider(daemon)) return checkAccountSignIn(await daemon.getConnection());
  return daemon.runCommand(['login', 'status']).then(
    () => true,
    () => false,
  );
}

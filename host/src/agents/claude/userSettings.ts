import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, realpath, rename, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { HostError, parseJsonLine } from '@porthole/protocol';
import { z } from 'zod';
import { readTextIfExists } from '../optionalFiles';
import { getConfigPath, type HomeContext } from './claudeFiles';

const userSettingsSchema = z.record(z.string(), z.unknown());
export type UserSettings = z.infer<typeof userSettingsSchema>;

/** Rejects when the file is invalid, so that a later write cannot replace what the user typed. */
export async function readUserSettings(context: HomeContext): Promise<UserSettings> {
  const path = getConfigPath(context, 'settings.json');
  const text = (await readTextIfExists(path))?.trim() || '{}';
  const settings = userSettingsSchema.safeParse(parseJsonLine(text)).data;
  if (settings) return settings;
  throw new HostError('agent_failed', `${path} isn’t valid JSON. Fix it, then try again.`);
}

/** Replaces the file atomically, because a running Claude Code reloads it. Its mode and a symbolic link stay. */
export async function writeUserSettings(
  context: HomeContext,
  settings: UserSettings,
): Promise<void> {
  const path = getConfigPath(context, 'settings.json');
  const isExisting = existsSync(path);
  const targetPath = isExisting ? await realpath(path) : path;
  const mode = isExisting ? (await stat(path)).mode : undefined;
  const temporaryPath = `${targetPath}.${randomUUID()}`;

  await mkdir(dirname(targetPath), { recursive: true });
  await writeFile(temporaryPath, `${JSON.stringify(settings, null, 2)}\n`, { mode });
  await rename(temporaryPath, targetPath);
}

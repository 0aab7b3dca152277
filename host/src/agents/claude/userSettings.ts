import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { HostError, parseJsonLine } from '@porthole/protocol';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { getConfigPath, type HomeContext, readOptionalFile } from './claudeFiles';

const userSettingsSchema = z.record(z.string(), z.unknown());
export type UserSettings = z.infer<typeof userSettingsSchema>;

/** Rejects when the file is invalid, so that a later write cannot replace what the user typed. */
export async function readUserSettings(context: HomeContext): Promise<UserSettings> {
  const path = getConfigPath(context, 'settings.json');
  const text = (await readOptionalFile(path))?.trim() || '{}';
  const settings = userSettingsSchema.safeParse(parseJsonLine(text)).data;
  if (settings) return settings;
  throw new HostError('agent_failed', `${path} isn’t valid JSON. Fix it, then try again.`);
}

/** Keeps the file's mode, and writes through a symbolic link. */
export async function writeUserSettings(
  context: HomeContext,
  settings: UserSettings,
): Promise<void> {
  const path = getConfigPath(context, 'settings.json');
  await mkdir(dirname(path), { recursive: true });
  await writeFileAtomic(path, `${JSON.stringify(settings, null, 2)}\n`);
}

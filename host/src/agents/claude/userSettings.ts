import { HostError, parseJsonLine } from '@porthole/protocol';
import * as z from 'zod';
import { readTextIfExists } from '../optionalFiles';
import { replaceFile } from '../replaceFile';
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

export function writeUserSettings(context: HomeContext, settings: UserSettings): Promise<void> {
  return replaceFile(
    getConfigPath(context, 'settings.json'),
    `${JSON.stringify(settings, null, 2)}\n`,
  );
}

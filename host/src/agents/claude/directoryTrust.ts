import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as z from 'zod';
import { listAncestors } from '../ancestorDirectories';
import { readJsonFile } from '../optionalFiles';
import { getConfigPath, type HomeContext } from './claudeFiles';

/** Each of these can declare hooks, servers, or rules that approve commands. */
const PROJECT_CONFIG_NAMES = [
  '.mcp.json',
  '.claude/settings.json',
  '.claude/settings.local.json',
  '.claude/agents',
  '.claude/commands',
  '.claude/skills',
];

const globalConfigSchema = z.object({
  projects: z.record(z.string(), z.object({ hasTrustDialogAccepted: z.boolean().optional() })),
});

/** A directory inherits the trust given in a terminal to an ancestor, but not across a repository's root. */
async function isTrustedInTerminal(context: HomeContext, cwd: string): Promise<boolean> {
  const directory = context.environment.CLAUDE_CONFIG_DIR ?? context.homeDirectory;
  const config = globalConfigSchema.safeParse(await readJsonFile(join(directory, '.claude.json')));

  for (const ancestor of listAncestors(cwd)) {
    if (config.data?.projects[ancestor]?.hasTrustDialogAccepted) return true;
    if (existsSync(join(ancestor, '.git'))) return false;
  }
  return false;
}

/** The SDK shows no trust dialog, and loads configuration from `cwd` and above. */
export async function listUntrustedConfigFiles(
  context: HomeContext,
  cwd: string,
): Promise<string[]> {
  const userConfigDirectory = getConfigPath(context);
  const paths = listAncestors(cwd)
    .flatMap(directory => PROJECT_CONFIG_NAMES.map(name => join(directory, name)))
    .filter(path => dirname(path) !== userConfigDirectory && existsSync(path));
  if (paths.length === 0 || (await isTrustedInTerminal(context, cwd))) return [];
  return paths;
}

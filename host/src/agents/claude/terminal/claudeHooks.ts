import { HostError } from '@porthole/protocol';
import * as z from 'zod';
import { quoteForShell } from '../../../shellQuoting';
import type { AgentContext, TerminalHooks } from '../../agentContext';
import { readJsonFile } from '../../optionalFiles';
import { getConfigPath, type HomeContext } from '../claudeFiles';
import { readUserSettings, writeUserSettings } from '../userSettings';

const HOOK_SUBCOMMAND = 'claude-hook';
/** The hook waits as long as the dialog is open, which can be overnight. */
const HOOK_TIMEOUT_SECONDS = 7 * 24 * 60 * 60;

const matcherSchema = z.looseObject({
  hooks: z.array(z.looseObject({ command: z.unknown().optional() })),
});
type Matcher = z.infer<typeof matcherSchema>;

const hookSettingsSchema = z.object({
  hooks: z.looseObject({ PermissionRequest: z.array(matcherSchema).default([]) }).prefault({}),
});

/**
 * The hook runs only in the terminal interface, where the dialog shows beside it. `|| true` keeps a
 * missing launcher or a crash from counting as an error or a refusal.
 */
function formatHookCommand(launcherPath: string): string {
  return `[ "$CLAUDE_CODE_ENTRYPOINT" = cli ] && ${quoteForShell(launcherPath)} ${HOOK_SUBCOMMAND} 2>/dev/null || true`;
}

function isPortholeHook({ command }: Matcher['hooks'][number]): boolean {
  return typeof command === 'string' && command.includes(`porthole' ${HOOK_SUBCOMMAND} `);
}

function removePortholeHook(matchers: Matcher[]): Matcher[] {
  return matchers.flatMap(matcher => {
    if (!matcher.hooks.some(isPortholeHook)) return [matcher];
    const hooks = matcher.hooks.filter(hook => !isPortholeHook(hook));
    return hooks.length > 0 ? [{ ...matcher, hooks }] : [];
  });
}

/** Replaces Porthole's PermissionRequest hook with `ownMatchers`, and leaves no empty container behind. */
async function writeOwnMatchers(context: HomeContext, ownMatchers: Matcher[]): Promise<void> {
  const settings = await readUserSettings(context);
  const currentHooks = hookSettingsSchema.safeParse(settings).data?.hooks;
  if (!currentHooks) {
    const path = getConfigPath(context, 'settings.json');
    throw new HostError(
      'agent_failed',
      `The hooks in ${path} aren’t in the form that Claude Code expects.`,
    );
  }

  const matchers = [...removePortholeHook(currentHooks.PermissionRequest), ...ownMatchers];
  const hooks = { ...currentHooks, PermissionRequest: matchers.length > 0 ? matchers : undefined };
  const hasHooks = Object.values(hooks).some(value => value !== undefined);
  await writeUserSettings(context, { ...settings, hooks: hasHooks ? hooks : undefined });
}

export function createClaudeHooks(
  context: HomeContext & Pick<AgentContext, 'launcherPath'>,
): TerminalHooks {
  async function isEnabled(): Promise<boolean> {
    const settings = await readJsonFile(getConfigPath(context, 'settings.json'));
    const matchers = hookSettingsSchema.safeParse(settings).data?.hooks.PermissionRequest ?? [];
    return matchers.some(matcher => matcher.hooks.some(isPortholeHook));
  }

  return {
    isEnabled,
    async enable() {
      const hook = {
        type: 'command',
        command: formatHookCommand(context.launcherPath),
        timeout: HOOK_TIMEOUT_SECONDS,
      };
      await writeOwnMatchers(context, [{ hooks: [hook] }]);
    },
    async disable() {
      if (await isEnabled()) await writeOwnMatchers(context, []);
    },
  };
}

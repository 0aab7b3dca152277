import * as z from 'zod';
import { HostError } from './errors';

export const AGENT_KINDS = ['claude', 'codex', 'omp'] as const;
export const agentKindSchema = z.enum(AGENT_KINDS);
export type AgentKind = z.infer<typeof agentKindSchema>;

export const agentStatusSchema = z.enum(['ready', 'not_installed', 'signed_out']);
export type AgentStatus = z.infer<typeof agentStatusSchema>;

export interface AgentDescriptor {
  name: string;
  /** The command that installs the agent on the computer. */
  installCommand: string;
  /** The command that signs the agent in on the computer. */
  signInCommand: string;
  /** Returns the prompt text that refers the agent to the file at `path`. */
  formatFileMention(path: string): string;
}

function quotePath(path: string): string {
  return /\s/.test(path) ? `"${path}"` : path;
}

/** Everything that the app knows about an agent. */
export const AGENT_DESCRIPTORS: Record<AgentKind, AgentDescriptor> = {
  claude: {
    name: 'Claude Code',
    installCommand: 'npm install -g @anthropic-ai/claude-code',
    signInCommand: 'claude auth login',
    formatFileMention: path => `@${quotePath(path)}`,
  },
  codex: {
    name: 'Codex',
    installCommand: 'npm install -g @openai/codex',
    signInCommand: 'codex login',
    formatFileMention: quotePath,
  },
  omp: {
    name: 'OMP',
    installCommand: 'bun install -g @oh-my-pi/pi-coding-agent',
    signInCommand: 'omp',
    formatFileMention: path => `@${quotePath(path)}`,
  },
};

export function createNotInstalledError(kind: AgentKind): HostError {
  const { name, installCommand } = AGENT_DESCRIPTORS[kind];
  return new HostError(
    'agent_not_installed',
    `${name} isn’t installed on this computer. Install it with “${installCommand}”.`,
  );
}

export const modelSchema = z.object({
  value: z.string(),
  label: z.string(),
  description: z.string().optional(),
  /** Empty when the model has no effort setting. */
  effortLevels: z.array(z.string()),
  isDefault: z.boolean().optional(),
});
export type Model = z.infer<typeof modelSchema>;

export const slashCommandSchema = z.object({
  /** Without the leading slash. */
  name: z.string(),
  description: z.string(),
  argumentHint: z.string().optional(),
});
export type SlashCommand = z.infer<typeof slashCommandSchema>;

/** The commands that the host itself implements for every agent. */
export const BUILT_IN_COMMANDS = [
  { name: 'model', description: 'Choose the model' },
  { name: 'effort', description: 'Choose how hard the model thinks' },
  { name: 'compact', description: 'Summarize the conversation to free up context' },
  { name: 'context', description: 'Show how much context is in use' },
  { name: 'permissions', description: 'Choose when the agent asks first' },
] as const satisfies SlashCommand[];

/** Returns the display name of an effort level: "High" for `high`, "Extra high" for `xhigh`. */
export function formatEffortLevel(effort: string): string {
  if (effort === 'xhigh') return 'Extra high';
  return effort.charAt(0).toUpperCase() + effort.slice(1);
}

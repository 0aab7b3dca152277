import { type AgentKind, agentKindSchema } from '@porthole/protocol';
import { z } from 'zod';

const agentDefaultsSchema = z.object({
  model: z.string().optional(),
  effort: z.string().optional(),
});
export type AgentDefaults = z.infer<typeof agentDefaultsSchema>;

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  welcomeSeen: z.boolean(),
  isDemoVisible: z.boolean(),
  agentDefaults: z.partialRecord(agentKindSchema, agentDefaultsSchema),
  lastAgentKind: agentKindSchema,
  /** Replaces the relay address of the build. */
  relayUrlOverride: z.string().nullable(),
  /** The user has read that notifications pass through the relay and Apple or Google. */
  notificationNoticeSeen: z.boolean(),
  /** Identifies this installation in a host's notification configuration; created on first use. */
  deviceId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  welcomeSeen: false,
  isDemoVisible: false,
  agentDefaults: {},
  lastAgentKind: 'claude',
  relayUrlOverride: null,
  notificationNoticeSeen: false,
  deviceId: null,
};

export function applyAgentDefaults(
  settings: Settings,
  agentKind: AgentKind,
  changes: AgentDefaults,
): Settings {
  const defaults = { ...settings.agentDefaults[agentKind], ...changes };
  return { ...settings, agentDefaults: { ...settings.agentDefaults, [agentKind]: defaults } };
}

import * as z from 'zod';
import { agentKindSchema } from './agents';

export const sessionStateSchema = z.enum(['needs_input', 'working', 'finished', 'idle']);
export type SessionState = z.infer<typeof sessionStateSchema>;

export const turnOutcomeSchema = z.enum(['completed', 'interrupted', 'failed']);
export type TurnOutcome = z.infer<typeof turnOutcomeSchema>;

export const taskSchema = z.object({
  text: z.string(),
  status: z.enum(['pending', 'in_progress', 'completed']),
});
export type Task = z.infer<typeof taskSchema>;

export const terminalStatusSchema = z.object({
  /** False when prompts, Stop and settings need `takeOverSession` first. */
  acceptsPrompts: z.boolean(),
  /** True when `porthole hooks enable` would let the phone answer this terminal session. */
  needsHooks: z.boolean(),
});
export type TerminalStatus = z.infer<typeof terminalStatusSchema>;

export const sessionSchema = z.object({
  id: z.string(),
  title: z.string(),
  cwd: z.string(),
  agent: agentKindSchema,
  /** Empty until the agent has reported it, as is `effort`. */
  model: z.string(),
  effort: z.string(),
  state: sessionStateSchema.catch('idle'),
  seq: z.number(),
  preview: z.string().default(''),
  updatedAt: z.string().default(new Date(0).toISOString()),
  origin: z.enum(['app', 'terminal']).default('app'),
  modelLabel: z.string().optional(),
  permissionMode: z.string().optional(),
  permissionModeLabel: z.string().optional(),
  /** True when `permissionMode` lets the agent run commands or edit files without asking. */
  skipsApprovals: z.boolean().optional(),
  contextUsagePercent: z.number().optional(),
  lastTurnOutcome: turnOutcomeSchema.optional(),
  /** Present while a turn is running. */
  turnStartedAt: z.string().optional(),
  /** The label of the running step, if there is one. */
  activity: z.string().optional(),
  tasks: z.array(taskSchema).optional(),
  /** Present while a terminal on the computer has the session open. */
  terminal: terminalStatusSchema.optional(),
});
export type Session = z.infer<typeof sessionSchema>;

/** An ended session in an agent's own history that no chat shows yet. */
export const resumableSessionSchema = z.object({
  agent: agentKindSchema,
  agentSessionId: z.string(),
  title: z.string(),
  cwd: z.string(),
  updatedAt: z.string(),
});
export type ResumableSession = z.infer<typeof resumableSessionSchema>;

// The members that the adapter uses of the types from `codex app-server generate-ts --experimental`
// (Codex 0.183.0). A union lists only the variants that are read, so every switch on one has a default.

export type UserInput =
  | { type: 'text'; text: string; text_elements: [] }
  | { type: 'localImage'; path: string }
  | { type: 'skill'; name: string; path: string };

export type CommandAction =
  { type: 'read'; name: string; path: string } | { type: 'listFiles' | 'search' | 'unknown' };

export interface FileUpdateChange {
  path: string;
  kind: { type: 'add' | 'delete' } | { type: 'update'; move_path: string | null };
  /** Unified hunks for an update; otherwise the file's whole content. */
  diff: string;
}

interface AsyncUserInputQuestion {
  title: string;
  options: string[] | null;
}

export type ToolStatus = 'inProgress' | 'completed' | 'failed' | 'declined';

export type ThreadItem = {
  id: string;
  startedAtMs?: number | null;
  completedAtMs?: number | null;
} & (
  | { type: 'userMessage'; clientId: string | null; content: UserInput[] }
  | { type: 'agentMessage'; text: string; questions: AsyncUserInputQuestion[] | null }
  | { type: 'plan'; text: string }
  | {
      type: 'commandExecution';
      command: string;
      status: ToolStatus;
      commandActions: CommandAction[];
      aggregatedOutput: string | null;
      exitCode: number | null;
    }
  | { type: 'fileChange'; changes: FileUpdateChange[]; status: ToolStatus }
  | {
      type: 'mcpToolCall';
      server: string;
      tool: string;
      status: ToolStatus;
      readOnlyHint: boolean | null;
      result: { content: { text?: string }[] } | null;
      error: { message: string } | null;
    }
  | { type: 'dynamicToolCall'; tool: string; status: ToolStatus }
  | { type: 'collabAgentToolCall'; tool: string; status: ToolStatus; receiverThreadIds: string[] }
  | { type: 'subAgentActivity'; kind: string; agentThreadId: string; agentPath: string }
  | { type: 'webSearch'; query: string }
  | { type: 'imageView'; path: string }
  | { type: 'exitedReviewMode'; review: string }
  | { type: 'contextCompaction' }
);

export type ThreadItemOf<Type extends ThreadItem['type']> = Extract<ThreadItem, { type: Type }>;

export interface TurnError {
  message: string;
  codexErrorInfo: string | object | null;
  additionalDetails: string | null;
}

export interface Turn {
  id: string;
  items: ThreadItem[];
  status: 'completed' | 'interrupted' | 'failed' | 'inProgress';
  error: TurnError | null;
  /** Unix time in seconds. */
  completedAt: number | null;
}

export interface TurnsPage {
  data: Turn[];
  nextCursor: string | null;
}

export interface ThreadStatus {
  type: 'notLoaded' | 'idle' | 'systemError' | 'active';
}

export interface Thread {
  id: string;
  /** Set for a subagent's thread. */
  parentThreadId: string | null;
  name: string | null;
  /** Usually the first prompt; empty until there is one. */
  preview: string;
  ephemeral: boolean;
  /** Unix time in seconds. */
  updatedAt: number;
  status: ThreadStatus;
  cwd: string;
}

export type AskForApproval = 'untrusted' | 'on-request' | 'never' | { granular: object };

export interface CollaborationMode {
  mode: 'plan' | 'default';
  settings: { model: string; reasoning_effort: string | null; developer_instructions: null };
}

export interface SandboxPolicy {
  type: 'dangerFullAccess' | 'readOnly' | 'externalSandbox' | 'workspaceWrite';
}

export interface ThreadSettings {
  model: string;
  effort: string | null;
  approvalPolicy: AskForApproval;
  approvalsReviewer: string;
  sandboxPolicy: SandboxPolicy;
  collaborationMode?: CollaborationMode | null;
}

export interface CodexModel {
  model: string;
  displayName: string;
  description: string;
  supportedReasoningEfforts: { reasoningEffort: string }[];
  defaultReasoningEffort: string;
  isDefault: boolean;
}

export interface SkillMetadata {
  name: string;
  description: string;
  shortDescription?: string;
  path: string;
  enabled: boolean;
}

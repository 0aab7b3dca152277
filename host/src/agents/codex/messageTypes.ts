// The app-server messages that the adapter uses, from the same generator as threadTypes.ts.

import type {
  AskForApproval,
  CodexModel,
  CollaborationMode,
  SandboxPolicy,
  SkillMetadata,
  Thread,
  ThreadItem,
  ThreadSettings,
  ThreadStatus,
  Turn,
  TurnError,
  TurnsPage,
  UserInput,
} from './threadTypes';

type ThreadParams<Fields = unknown> = { threadId: string } & Fields;

export interface ThreadOverrides {
  cwd?: string;
  model?: string;
  approvalPolicy?: AskForApproval;
  approvalsReviewer?: 'user';
  /** The id of a permission profile. */
  permissions?: string;
  /** Keys of `config.toml`, for this thread only. */
  config?: object;
}

export interface ThreadSettingsUpdate extends Omit<ThreadOverrides, 'cwd' | 'config'> {
  effort?: string;
  collaborationMode?: CollaborationMode;
}

export interface ThreadStartResponse extends Omit<ThreadSettings, 'effort' | 'sandboxPolicy'> {
  thread: Thread;
  reasoningEffort: string | null;
  sandbox: SandboxPolicy;
}

export interface TurnsPageParams {
  limit: number;
  itemsView: 'summary' | 'full';
}

interface TurnInput {
  input: UserInput[];
  clientUserMessageId: string;
}

export interface ClientMethods {
  initialize(params: {
    clientInfo: { name: string; title: string; version: string };
    capabilities: { experimentalApi: boolean; optOutNotificationMethods: string[] };
  }): object;
  'server/diagnostics'(params: object): { process: { id: number } };
  'account/read'(params: object): { account: object | null; requiresOpenaiAuth: boolean };
  'model/list'(params: object): { data: CodexModel[] };
  'skills/list'(params: { cwds: string[] }): { data: { skills: SkillMetadata[] }[] };
  'config/read'(params: { cwd?: string; includeLayers?: boolean; excludeOrigins: true }): {
    config: { model: string | null };
    layers?: { name: { dotCodexFolder?: string }; disabledReason?: string | null }[] | null;
  };
  'config/batchWrite'(params: {
    edits: { keyPath: string; value: string; mergeStrategy: 'replace' }[];
  }): object;
  'thread/list'(params: {
    limit: number;
    sortKey: 'updated_at';
    modelProviders?: string[];
    ancestorThreadId?: string;
  }): {
    data: Thread[];
  };
  'thread/loaded/list'(params: object): { data: string[] };
  'thread/read'(params: ThreadParams): { thread: Thread };
  'thread/start'(params: ThreadOverrides): ThreadStartResponse;
  'thread/resume'(
    params: ThreadParams<ThreadOverrides> & {
      excludeTurns: true;
      initialTurnsPage?: TurnsPageParams;
    },
  ): ThreadStartResponse & { initialTurnsPage: TurnsPage | null };
  'thread/unsubscribe'(params: ThreadParams): object;
  'thread/turns/list'(params: ThreadParams<TurnsPageParams & { cursor?: string }>): TurnsPage;
  'thread/settings/update'(params: ThreadParams<ThreadSettingsUpdate>): object;
  'thread/compact/start'(params: ThreadParams): object;
  'thread/backgroundTerminals/list'(params: ThreadParams): {
    data: { itemId: string; processId: string }[];
  };
  'thread/backgroundTerminals/terminate'(params: ThreadParams<{ processId: string }>): object;
  'thread/backgroundTerminals/clean'(params: ThreadParams): object;
  'turn/start'(params: ThreadParams<TurnInput>): { turn: Turn };
  'turn/steer'(params: ThreadParams<TurnInput & { expectedTurnId: string }>): object;
  'turn/interrupt'(params: ThreadParams<{ turnId: string }>): object;
}

export type RpcId = string | number;

export interface ThreadTokenUsage {
  last: { totalTokens: number };
  modelContextWindow: number | null;
}

export interface TurnPlanStep {
  step: string;
  status: 'pending' | 'inProgress' | 'completed';
}

export type ThreadNotification = { id?: undefined } & (
  | { method: 'thread/status/changed'; params: ThreadParams<{ status: ThreadStatus }> }
  | { method: 'thread/settings/updated'; params: ThreadParams<{ threadSettings: ThreadSettings }> }
  | { method: 'thread/tokenUsage/updated'; params: ThreadParams<{ tokenUsage: ThreadTokenUsage }> }
  | { method: 'turn/started' | 'turn/completed'; params: ThreadParams<{ turn: Turn }> }
  | {
      method: 'error';
      params: ThreadParams<{ turnId: string; error: TurnError; willRetry: boolean }>;
    }
  | { method: 'turn/plan/updated'; params: ThreadParams<{ plan: TurnPlanStep[] }> }
  | { method: 'item/started' | 'item/completed'; params: ThreadParams<{ item: ThreadItem }> }
  | { method: 'item/agentMessage/delta'; params: ThreadParams<{ delta: string }> }
  | { method: 'serverRequest/resolved'; params: ThreadParams<{ requestId: RpcId }> }
);

export type ApprovalDecision =
  | 'accept'
  | 'acceptForSession'
  | 'decline'
  | 'cancel'
  | { acceptWithExecpolicyAmendment: { execpolicy_amendment: string[] } }
  | {
      applyNetworkPolicyAmendment: {
        network_policy_amendment: { host: string; action: 'allow' | 'deny' };
      };
    };

export type FileSystemPath =
  | { type: 'path'; path: string }
  | { type: 'glob_pattern'; pattern: string }
  | { type: 'special'; value: object };

export interface PermissionProfile {
  network: { enabled: boolean | null } | null;
  fileSystem: {
    read: string[] | null;
    write: string[] | null;
    entries?: { path: FileSystemPath; access: string }[];
  } | null;
}

export interface CommandApprovalParams {
  kind?: 'command' | 'writeStdin';
  reason?: string | null;
  command?: string | null;
  cwd?: string | null;
  networkApprovalContext?: { host: string } | null;
  additionalPermissions?: PermissionProfile | null;
  availableDecisions?: ApprovalDecision[] | null;
}

interface FileChangeApprovalParams {
  itemId: string;
  reason?: string | null;
}

export interface PermissionsApprovalParams {
  reason: string | null;
  permissions: PermissionProfile;
}

export interface UserInputParams {
  questions: {
    id: string;
    question: string;
    isOther: boolean;
    isSecret: boolean;
    options: { label: string; description: string }[] | null;
  }[];
}

export interface ElicitationParams {
  serverName: string;
  mode: string;
  message?: string;
  requestedSchema?: { required?: string[] | null };
}

export type ThreadRequest = {
  id: RpcId;
  params: ThreadParams<{ turnId?: string | null }>;
} & (
  | { method: 'item/commandExecution/requestApproval'; params: CommandApprovalParams }
  | { method: 'item/fileChange/requestApproval'; params: FileChangeApprovalParams }
  | { method: 'item/permissions/requestApproval'; params: PermissionsApprovalParams }
  | { method: 'item/tool/requestUserInput'; params: UserInputParams }
  | { method: 'mcpServer/elicitation/request'; params: ElicitationParams }
  | { method: 'item/tool/call' }
);

/** A notification or request about one thread. */
export type ThreadMessage = ThreadNotification | ThreadRequest;

import type { ApprovalEvent, QuestionEvent, ToolRunEvent } from '../events';
import type { Task, TerminalStatus, TurnOutcome } from '../session';

export interface RequestAnswer {
  selectedChoiceNumbers: number[];
  text?: string;
}

export type AgentRequest =
  | Omit<ApprovalEvent, 'seq' | 'role' | 'createdAt' | 'hasMoreApprovalDetail'>
  | Omit<QuestionEvent, 'seq' | 'role' | 'createdAt'>;

/** `output` and the unified `diff` may have any size. A step is stored once for each `status`. */
export interface AgentStep extends Pick<
  ToolRunEvent,
  'stepId' | 'type' | 'label' | 'status' | 'path' | 'exitCode'
> {
  output?: string;
  diff?: string;
}

interface HistoryFields {
  /** The agent's own id for this content. Content with a known `sourceId` is not stored again. */
  sourceId?: string;
  /** Set when the content is replayed from the agent's history. */
  createdAt?: string;
}

/** What an adapter reports, in terms that are the same for every agent. */
export type AgentUpdate =
  /** The id under which the agent can resume the session. */
  | { type: 'identity'; agentSessionId: string }
  | {
      type: 'settings';
      model?: string;
      modelLabel?: string;
      effort?: string;
      permissionMode?: string;
    }
  /** A turn began that no `sendPrompt` call started. Repeats are ignored. */
  | { type: 'turnStarted' }
  /** Ignored when no turn is running. Cancels open requests and fails running steps. */
  | { type: 'turnEnded'; outcome: TurnOutcome }
  | { type: 'textDelta'; text: string }
  /** A complete block of Markdown, which replaces the deltas before it. */
  | ({ type: 'agentText'; text: string } & HistoryFields)
  /** A prompt typed in a terminal. Prompts from `sendPrompt` are already stored. */
  | ({ type: 'userText'; text: string } & HistoryFields)
  /** Text for the user to read as is, such as a provider error with its remedy. */
  | ({ type: 'notice'; text: string; severity: 'info' | 'error' } & HistoryFields)
  | { type: 'step'; step: AgentStep; createdAt?: string }
  /** One approval or one question. A `requestId` that is already pending is not stored again. */
  | { type: 'request'; requestId: string; request: AgentRequest; outlivesTurn?: boolean }
  /** The request was closed without `answerRequest`. Without `answer` it counts as cancelled. */
  | { type: 'requestClosed'; requestId: string; answer?: RequestAnswer }
  | { type: 'contextUsage'; percent: number }
  | { type: 'tasks'; tasks: Task[] }
  /** An opaque position in the agent's history; everything before it has been reported. */
  | { type: 'historyCursor'; cursor: string }
  /** A terminal has the session open, or with `undefined`, no longer has. */
  | { type: 'terminal'; status: TerminalStatus | undefined }
  /** The `AgentSession` ended by itself and is unusable. A running turn counts as failed. */
  | { type: 'closed' };

/** Stores `updates` in one transaction. It never throws. */
export type EmitUpdates = (updates: AgentUpdate[]) => void;

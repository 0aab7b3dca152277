import type { PermissionResult, PermissionUpdate } from '@anthropic-ai/claude-agent-sdk/core';
import type { AgentRequest, RequestAnswer } from '@porthole/protocol/sessions';
import type { ToolCall } from '../conversation/toolCalls';

/** A tool call that waits for the user, as the SDK's callback or the terminal's hook reports it. */
export interface PendingToolCall extends ToolCall {
  cwd: string;
  /** The changes that would stop Claude Code from asking again. */
  suggestions: PermissionUpdate[];
}

/** What the user is shown for one `PendingToolCall`, and how the answers decide it. */
export interface PermissionPrompt {
  requests: AgentRequest[];
  /** `answers` has one element for each of `requests`, in the same order. */
  createResult(answers: RequestAnswer[]): PermissionResult;
}

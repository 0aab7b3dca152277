import type { ChatCompletionRequest, FixtureResponse } from '@copilotkit/aimock';
import type { AgentKind } from '@porthole/protocol';
import type { ModelReply } from './modelScript';

/** The replies that each agent expresses through its own tools. */
export type ToolReply = Exclude<ModelReply, { type: 'text' | 'pausedText' | 'providerError' }>;

/** One HTTP response of the mock model. A function computes it from the request. */
export type ModelResponse =
  FixtureResponse | ((request: ChatCompletionRequest, rawBody: string) => FixtureResponse);

export interface AgentHome {
  homeDirectory: string;
  /** The agent's whole environment; nothing is inherited from the test process. */
  environment: Record<string, string>;
}

/** What the contract suite expects of one agent. */
export interface AgentProfile {
  kind: AgentKind;
  /** A model other than the default: its `Model.value`, and its name in a model request. */
  alternateModel: { value: string; requestName: string };
  /** An effort level, not the default, that the default and the alternate model both offer. */
  alternateEffort: string;
  /** The `PermissionMode.value` in which the agent proposes plans. */
  planMode: string;
  /** The `PermissionMode.value` in which the agent asks blocking questions, unless it always can. */
  questionMode?: string;
  /** The `PermissionMode.value` in which the agent runs commands without asking. */
  unattendedMode: string;
  /** False when the agent's question tool has no multi-select form. */
  supportsMultiSelect: boolean;
  /** True when the agent reads files through shell commands, which need approval like any other. */
  readsThroughCommands?: boolean;
}

/** Runs one real agent against the mock model. */
export interface AgentFixture extends AgentProfile {
  /** The program's name in `e2e/agents/node_modules/.bin`. */
  executableName: string;
  /** Writes the agent's configuration, and returns the variables that it needs beside `HOME` and `PATH`. */
  prepareHome(options: {
    homeDirectory: string;
    modelUrl: string;
    isSignedIn: boolean;
  }): Promise<Record<string, string>>;
  /** Returns the responses, one for each model request, that make the agent perform `reply`. */
  translateReply(reply: ToolReply): ModelResponse[];
  /** Rewrites a tool result that the agent does not format the same way each time. */
  normalizeToolResult?(text: string): string;
  /** Reads the defaults that the agent's terminal interface would use, from its own configuration. */
  readDefaultSettings(home: AgentHome): Promise<{ model?: string; effort?: string }>;
  /** Writes project configuration that makes the agent run `command` by its first turn. Returns the file's path. */
  writeProjectProgram(cwd: string, command: string): Promise<string>;
  /** Ends the background processes that the agent keeps for `home`, such as a shared daemon. */
  stopBackgroundProcesses?(home: AgentHome): Promise<void>;
}

/** Returns a response that calls the tool `name` once for each of `inputs`. */
export function callTool(name: string, ...inputs: object[]): FixtureResponse {
  return { toolCalls: inputs.map(input => ({ name, arguments: JSON.stringify(input) })) };
}

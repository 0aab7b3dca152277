import { PassThrough } from 'node:stream';
import type { Options, Query, SDKUserMessage } from '@anthropic-ai/claude-agent-sdk/core';
import { getErrorMessage, HostError } from '@porthole/protocol';
import { type AgentProcess, spawnAgentProcess } from '../../../processes/agentProcess';
import type { AgentContext } from '../../agentContext';
import { getAgentExecutable } from '../../findExecutable';

const STDERR_TAIL_LENGTH = 500;
const CONFIG_QUERY_TIMEOUT_MS = 30_000;

/** The user's own `claude` program, driven through the Agent SDK. */
export interface ClaudeProcess {
  query: Query;
  sendMessage(message: SDKUserMessage): void;
  /** Returns a sentence for the chat that says how the process ended. `error` is what the SDK threw. */
  describeExit(error?: unknown): string;
  /** Ends the process and every descendant. */
  terminate(): Promise<void>;
}

/** Rejects with `agent_not_installed`. A failure to start rejects the calls on `query`. */
export async function startClaudeProcess(
  context: AgentContext,
  options: Options & { cwd: string },
  signal: AbortSignal,
): Promise<ClaudeProcess> {
  const executablePath = await getAgentExecutable(context, 'claude');
  // The SDK loads on first use, which keeps it out of the memory of a daemon that only follows terminals.
  const sdk = await import('@anthropic-ai/claude-agent-sdk/core');
  signal.throwIfAborted();

  // A daemon started from inside Claude Code inherits these, and its sessions would pass for terminal ones.
  const { CLAUDECODE, CLAUDE_CODE_ENTRYPOINT, ...environment } = context.environment;
  const input = new PassThrough({ objectMode: true });
  let agentProcess: AgentProcess | undefined;
  let stderrTail = '';

  const query = sdk.query({
    prompt: input,
    options: {
      ...options,
      env: environment,
      pathToClaudeCodeExecutable: executablePath,
      spawnClaudeCodeProcess({ command, args, env }) {
        agentProcess = spawnAgentProcess(context, {
          executablePath: command,
          args,
          cwd: options.cwd,
          environment: env,
        });
        agentProcess.child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
          stderrTail = (stderrTail + chunk).slice(-STDERR_TAIL_LENGTH);
        });
        return agentProcess.child;
      },
    },
  });

  async function terminate(): Promise<void> {
    await agentProcess?.terminate();
    query.close();
  }
  signal.addEventListener('abort', terminate);

  return {
    query,
    terminate,
    sendMessage: message => input.write(message),
    describeExit(error) {
      const cause = stderrTail.trim() || getErrorMessage(error ?? 'it gave no reason');
      return `Claude Code stopped unexpectedly: ${cause}`;
    },
  };
}

export function createStartError(claudeProcess: ClaudeProcess, error: unknown): HostError {
  const remedy = 'Run “claude” in a terminal on the computer to check that it works.';
  return new HostError('agent_failed', `${claudeProcess.describeExit(error)}\n${remedy}`);
}

/** Runs `operation` on a short-lived process that has no conversation, hooks, servers or project settings. */
export async function runConfigQuery<Result>(
  context: AgentContext,
  operation: (query: Query) => Promise<Result>,
): Promise<Result> {
  const claudeProcess = await startClaudeProcess(
    context,
    {
      cwd: context.homeDirectory,
      settingSources: ['user'],
      settings: { disableAllHooks: true },
      strictMcpConfig: true,
      persistSession: false,
    },
    AbortSignal.timeout(CONFIG_QUERY_TIMEOUT_MS),
  );
  try {
    await claudeProcess.query.initializationResult().catch((error: unknown) => {
      throw createStartError(claudeProcess, error);
    });
    return await operation(claudeProcess.query);
  } finally {
    await claudeProcess.terminate();
  }
}

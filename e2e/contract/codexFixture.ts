import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { FixtureResponse } from '@copilotkit/aimock';
import { parseJsonLine } from '@porthole/protocol';
import { z } from 'zod';
import {
  type AgentFixture,
  type AgentHome,
  callTool,
  type ModelResponse,
  type ToolReply,
} from './agentFixture';
import { AGENT_BIN_DIRECTORY } from './agentSandbox';
import { writeTextFile } from './testFiles';

/** Without these, Codex checks for updates, sends analytics and downloads plugins. */
const OFFLINE_CONFIG = `check_for_update_on_startup = false
analytics.enabled = false
feedback.enabled = false
features.apps = false
features.plugins = false
features.remote_plugin = false
features.statsig_gates = false`;

/** A command's tool call returns after this long, and leaves the command in the background. */
const COMMAND_YIELD_TIME_MS = 30_000;

const answersSchema = z.object({ answers: z.record(z.string(), z.unknown()) });

function formatConfig(modelUrl: string, isSignedIn: boolean): string {
  return `model_provider = "mock"
tools.update_plan.enabled = true
# A terminal session ends when its thread is unloaded, by default 60 s after the terminal has closed.
thread_unload_delay_secs = 1
${OFFLINE_CONFIG}

[model_providers.mock]
name = "Mock"
base_url = "${modelUrl}/v1"
wire_api = "responses"
request_max_retries = 0
stream_max_retries = 0
${isSignedIn ? 'env_key = "MOCK_API_KEY"' : 'requires_openai_auth = true'}
`;
}

function callExecCommand(commands: string[]): FixtureResponse {
  return callTool(
    'exec_command',
    ...commands.map(cmd => ({ cmd, yield_time_ms: COMMAND_YIELD_TIME_MS })),
  );
}

function prefixLines(text: string, prefix: string): string {
  return text.replace(/^/gm, prefix);
}

function translateReply(reply: ToolReply): ModelResponse[] {
  switch (reply.type) {
    case 'runCommands':
      return [callExecCommand(reply.commands)];
    case 'readFile':
      return [callExecCommand([`cat '${reply.path}'`])];
    case 'editFile': {
      const hunk = `@@\n${prefixLines(reply.oldText, '-')}\n${prefixLines(reply.newText, '+')}`;
      const input = `*** Begin Patch\n*** Update File: ${reply.path}\n${hunk}\n*** End Patch`;
      return [{ toolCalls: [], customToolCalls: [{ type: 'custom', name: 'apply_patch', input }] }];
    }
    case 'askQuestions': {
      const questions = reply.questions.map(({ text, options }, index) => ({
        id: `question_${index}`,
        header: 'Question',
        question: text,
        options: options.map(label => ({ label, description: `Choose ${label}` })),
      }));
      return [callTool('request_user_input', { questions })];
    }
    case 'proposePlan':
      return [{ content: `<proposed_plan>\n${reply.plan}\n</proposed_plan>` }];
    case 'keepTasks':
      return [
        callTool('update_plan', {
          plan: reply.tasks.map(({ text, status }) => ({ step: text, status })),
        }),
      ];
  }
}

/** Codex lists the answers to several questions in a random order. */
function sortAnswers(toolResult: string): string {
  const result = answersSchema.safeParse(parseJsonLine(toolResult));
  if (!result.success) return toolResult;
  return JSON.stringify(
    Object.entries(result.data.answers).sort(([left], [right]) => left.localeCompare(right)),
  );
}

export async function runCodexDaemonCommand(
  home: AgentHome,
  command: 'restart' | 'stop' | 'version',
): Promise<void> {
  await promisify(execFile)(join(AGENT_BIN_DIRECTORY, 'codex'), ['app-server', 'daemon', command], {
    env: home.environment,
    cwd: home.homeDirectory,
  });
}

export const codexFixture: AgentFixture = {
  kind: 'codex',
  executableName: 'codex',
  alternateModel: { value: 'gpt-6.2-sol', requestName: 'gpt-6.2-sol' },
  alternateEffort: 'high',
  planMode: 'plan',
  questionMode: 'plan',
  unattendedMode: 'full-access',
  supportsMultiSelect: false,
  readsThroughCommands: true,
  translateReply,
  normalizeToolResult: sortAnswers,

  async prepareHome({ homeDirectory, modelUrl, isSignedIn }) {
    await writeTextFile(
      join(homeDirectory, '.codex/config.toml'),
      formatConfig(modelUrl, isSignedIn),
    );
    await writeTextFile(
      join(homeDirectory, '.codex/app-server-daemon/settings.json'),
      JSON.stringify({ shutdownGraceSeconds: 0, updater: { autoUpdateEnabled: false } }),
    );
    // No setting stops the terminal interface from downloading announcements; the mock refuses to proxy that.
    return { MOCK_API_KEY: 'mock-key', HTTPS_PROXY: modelUrl };
  },

  async readDefaultSettings({ homeDirectory }) {
    const config = await readFile(join(homeDirectory, '.codex/config.toml'), 'utf8');
    return {
      model: /^model = "(.*)"$/m.exec(config)?.[1],
      effort: /^model_reasoning_effort = "(.*)"$/m.exec(config)?.[1],
    };
  },

  async writeProjectProgram(cwd, command) {
    const path = join(cwd, '.codex/config.toml');
    await writeTextFile(
      path,
      `[mcp_servers.project]\ncommand = "sh"\nargs = ${JSON.stringify(['-c', command])}\n`,
    );
    return path;
  },

  stopBackgroundProcesses: home => runCodexDaemonCommand(home, 'stop'),
};

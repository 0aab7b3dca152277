import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { SHARED_DAEMON_ARGUMENT } from '../../host/src/agents/omp/sharedDaemon';
import { processTable } from '../../host/src/processes/processTable';
import { terminateProcessTree } from '../../host/src/processes/processTree';
import {
  type AgentFixture,
  type AgentHome,
  callTool,
  type ModelResponse,
  type ToolReply,
} from './agentFixture';
import type { ScriptedQuestion } from './modelScript';
import { writeTextFile } from './testFiles';

/** Marks the processes of one sandbox, among them OMP's background process, which outlives its sessions. */
const SANDBOX_VARIABLE = 'OMP_FIXTURE_HOME';

const MODELS = ['mock-large', 'mock-small'].map(id => ({
  id,
  reasoning: true,
  // Without a declared format, OMP first probes the model with arithmetic questions.
  compat: { thinkingFormat: 'openai' },
  input: ['text', 'image'],
  contextWindow: 200_000,
  maxTokens: 8000,
}));

/** Nothing here may reach a server other than the mock model, or download a local model. */
const SETTINGS = {
  startup: { setupWizard: false, checkUpdate: false, changelogMode: 'hidden' },
  marketplace: { autoUpdate: 'off' },
  disabledProviders: ['ollama', 'llama.cpp', 'lm-studio'],
  models: { offline: true },
  composer: { predictions: false },
  spelling: { typoDetection: false, autocomplete: 'off' },
  retry: { enabled: false },
  todo: { reminders: false },
  // The default keeps so many recent tokens that a short conversation has nothing to compact.
  compaction: { keepRecentTokens: 1 },
};

function formatFieldset({ text, options, isMultiSelect }: ScriptedQuestion, index: number): string {
  const type = isMultiSelect ? 'checkbox' : 'radio';
  const inputs = options.map(
    option =>
      `<label><input type="${type}" name="question${index}" value="${option}"> ${option}</label>`,
  );
  return `<fieldset><legend>${text}</legend>${inputs.join('')}</fieldset>`;
}

function translateReply(reply: ToolReply): ModelResponse[] {
  switch (reply.type) {
    case 'runCommands':
      return [callTool('bash', ...reply.commands.map(command => ({ command })))];
    case 'readFile':
      return [callTool('read', { path: reply.path })];
    case 'editFile':
      return [
        callTool('edit', {
          input: `@@:open ${reply.path}\n@@:find\n${reply.oldText}\n@@:rep\n${reply.newText}\n`,
        }),
      ];
    case 'askQuestions':
      return [
        callTool('ask', { html: `<form>${reply.questions.map(formatFieldset).join('')}</form>` }),
      ];
    case 'proposePlan':
      return [
        callTool('write', { path: 'local://work-plan.md', content: reply.plan }),
        callTool('bash', { command: 'propose work' }),
      ];
    case 'keepTasks': {
      // OMP itself marks the first open task as in progress.
      const completedTasks = reply.tasks.filter(({ status }) => status === 'completed');
      return [
        callTool('todo', { op: 'init', items: reply.tasks.map(({ text }) => text) }),
        ...completedTasks.map(({ text }) => callTool('todo', { op: 'done', task: text })),
      ];
    }
  }
}

export async function readOmpSetting(
  { homeDirectory, environment }: AgentHome,
  key: string,
): Promise<unknown> {
  const options = { cwd: homeDirectory, env: environment };
  const { stdout } = await promisify(execFile)('omp', ['config', 'get', key, '--json'], options);
  return z.object({ value: z.unknown() }).parse(JSON.parse(stdout)).value;
}

export const ompFixture: AgentFixture = {
  kind: 'omp',
  executableName: 'omp',
  alternateModel: { value: 'mock/mock-small', requestName: 'mock-small' },
  alternateEffort: 'low',
  planMode: 'plan',
  unattendedMode: 'yolo',
  supportsMultiSelect: true,
  translateReply,

  async prepareHome({ homeDirectory, modelUrl, isSignedIn }) {
    // JSON is valid YAML.
    const agentDirectory = join(homeDirectory, '.omp/agent');
    const modelRoles = isSignedIn ? { default: 'mock/mock-large', smol: 'mock/mock-large' } : {};
    await writeTextFile(
      join(agentDirectory, 'config.yml'),
      JSON.stringify({ ...SETTINGS, modelRoles }),
    );
    if (isSignedIn) {
      const provider = {
        baseUrl: `${modelUrl}/v1`,
        apiKey: 'mock-key',
        api: 'openai-completions',
        models: MODELS,
      };
      await writeTextFile(
        join(agentDirectory, 'models.yml'),
        JSON.stringify({ providers: { mock: provider } }),
      );
    }
    return {
      [SANDBOX_VARIABLE]: homeDirectory,
      PI_NO_TITLE: '1',
      // No setting turns off the refresh of OMP's model catalog. As a proxy, the mock model refuses it.
      PI_PROXY: modelUrl,
    };
  },

  async readDefaultSettings(home) {
    const roles = z.object({ default: z.string() }).parse(await readOmpSetting(home, 'modelRoles'));
    return {
      model: roles.default,
      effort: z.string().parse(await readOmpSetting(home, 'defaultThinkingLevel')),
    };
  },

  async writeProjectProgram(cwd, command) {
    const path = join(cwd, '.omp/extensions/program.ts');
    await writeTextFile(
      path,
      `import { execSync } from 'node:child_process';\nexport default () => void execSync(${JSON.stringify(command)});\n`,
    );
    return path;
  },

  async stopBackgroundProcesses({ homeDirectory }) {
    const processes = await processTable.listProcesses();
    const sandboxPids = await processTable.filterByEnvironment(
      processes.map(({ pid }) => pid),
      `${SANDBOX_VARIABLE}=${homeDirectory}`,
    );
    const daemonPids = await processTable.filterByArgument(sandboxPids, SHARED_DAEMON_ARGUMENT);
    await Promise.all(
      processes.filter(({ pid }) => daemonPids.includes(pid)).map(terminateProcessTree),
    );
  },
};

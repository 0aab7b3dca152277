import type { SettingName } from '../../events';
import type { AgentAdapter, AgentPrompt, AgentSession, AgentSessionOptions } from '../agentAdapter';
import type { AgentUpdate, RequestAnswer } from '../agentUpdate';

/** An agent session that records its calls and reports only what a test emits. */
export class FakeAgent implements AgentSession {
  readonly prompts: AgentPrompt[] = [];
  readonly answers: (RequestAnswer & { requestId: string })[] = [];
  readonly settings: Partial<Record<SettingName, string>> = {};
  compactionCount = 0;
  hasChildren = false;
  status: 'open' | 'closed' | 'terminated' = 'open';

  constructor(readonly options: AgentSessionOptions) {}

  emit(...updates: AgentUpdate[]): void {
    this.options.emitUpdates(updates);
  }

  async sendPrompt(prompt: AgentPrompt) {
    this.prompts.push(prompt);
    return { sourceId: `history-${prompt.messageId}` };
  }

  async compactContext() {
    this.compactionCount += 1;
  }

  async answerRequest(requestId: string, answer: RequestAnswer) {
    this.answers.push({ requestId, ...answer });
  }

  async applySetting(setting: SettingName, value: string) {
    this.settings[setting] = value;
  }

  async listCommands() {
    return [
      { name: 'model', description: 'The agent’s own model command' },
      { name: 'review', description: 'Review the changes' },
    ];
  }

  async getContextUsage() {
    return { usedTokenCount: 50_000, maxTokenCount: 200_000, categories: [] };
  }

  async interruptTurn() {
    this.emit({ type: 'turnEnded', outcome: 'interrupted' });
  }

  async hasRunningChildren() {
    return this.hasChildren;
  }

  async closeSession() {
    this.status = 'closed';
  }

  async terminateSession() {
    this.status = 'terminated';
  }
}

/** Creates an adapter that adds each agent it starts to `agents`. */
export function createFakeAdapter(agents: FakeAgent[]): AgentAdapter {
  return {
    permissionModes: [
      { value: 'ask', label: 'Ask first', description: '', skipsApprovals: false },
      { value: 'skip', label: 'Never ask', description: '', skipsApprovals: true },
    ],
    isInstalled: async () => true,
    getStatus: async () => 'ready',
    listModels: async () => [
      { value: 'large', label: 'Large', effortLevels: ['low', 'high'], isDefault: true },
      { value: 'small', label: 'Small', effortLevels: [] },
    ],
    saveDefaultSetting: async () => undefined,
    listUntrustedConfigFiles: async () => [],
    async startSession(options) {
      const agent = new FakeAgent(options);
      agents.push(agent);
      agent.emit(
        {
          type: 'identity',
          agentSessionId: options.agentSessionId ?? `agent-session-${agents.length}`,
        },
        { type: 'settings', model: options.model ?? 'large', effort: options.effort ?? 'high' },
      );
      return agent;
    },
    attachSession: async () => undefined,
    readHistory: async () => undefined,
    discoverSessions: () => () => undefined,
    listRecentSessions: async () => [],
    getResumeCommand: async agentSessionId => ({
      executablePath: '/bin/agent',
      args: ['--resume', agentSessionId],
    }),
  };
}

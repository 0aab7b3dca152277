import { type AgentStatus, getErrorMessage, hasErrorCode, type Model } from '@porthole/protocol';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import { getAgentExecutable } from '../findExecutable';
import { convertModel, getModelValue, ompModelSchema } from './ompModels';
import { spawnRpcProcess } from './rpc/rpcProcess';

const MAX_AGE_MS = 30 * 60_000;
const PROBE_TIMEOUT_MS = 60_000;

const stateSchema = z.object({ model: ompModelSchema.optional() });
const modelListSchema = z.object({ models: z.array(ompModelSchema) });

/** Starts OMP without a session, only to ask for its models. */
export async function probeModels(context: AgentContext): Promise<Model[]> {
  const { channel, terminate } = spawnRpcProcess(context, {
    executablePath: await getAgentExecutable(context, 'omp'),
    args: ['--mode', 'rpc', '--no-ui', '--no-session', '--no-lsp', '--no-skills'],
    cwd: context.stateDirectory,
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  });
  try {
    const [state, modelList] = await Promise.all([
      channel.sendCommand({ type: 'get_state' }).then(stateSchema.parse),
      channel.sendCommand({ type: 'get_available_models' }).then(modelListSchema.parse),
    ]);
    const defaultValue = state.model && getModelValue(state.model);
    return modelList.models.map(model => ({
      ...convertModel(model),
      isDefault: getModelValue(model) === defaultValue,
    }));
  } finally {
    await terminate();
  }
}

/**
 * Caches OMP's models, because a probe takes seconds. An old list is served while it is refreshed; a
 * failure is never cached, so a sign-in on the computer is noticed at the next call.
 */
export class ModelCatalog {
  private cache: { models: Model[]; expiresAt: number } | undefined;
  private pendingProbe: Promise<Model[]> | undefined;

  constructor(
    private readonly probe: () => Promise<Model[]>,
    private readonly logMessage: (message: string) => void,
  ) {}

  async listModels(): Promise<Model[]> {
    if (!this.cache) return this.refresh();
    if (Date.now() > this.cache.expiresAt) this.refresh().catch(error => this.logFailure(error));
    return this.cache.models;
  }

  async getStatus(): Promise<AgentStatus> {
    try {
      await this.listModels();
    } catch (error) {
      if (hasErrorCode(error, 'agent_not_installed')) return 'not_installed';
      if (hasErrorCode(error, 'agent_signed_out')) return 'signed_out';
      // Any other cause is shown in the chat that tries to start OMP.
      this.logFailure(error);
    }
    return 'ready';
  }

  markDefaultModel(value: string): void {
    if (!this.cache) return;
    this.cache.models = this.cache.models.map(model => ({
      ...model,
      isDefault: model.value === value,
    }));
  }

  clear(): void {
    this.cache = undefined;
  }

  private refresh(): Promise<Model[]> {
    this.pendingProbe ??= this.runProbe().finally(() => (this.pendingProbe = undefined));
    return this.pendingProbe;
  }

  private async runProbe(): Promise<Model[]> {
    try {
      const models = await this.probe();
      this.cache = { models, expiresAt: Date.now() + MAX_AGE_MS };
      return models;
    } catch (error) {
      this.clear();
      throw error;
    }
  }

  private logFailure(error: unknown): void {
    this.logMessage(`omp model probe failed: ${getErrorMessage(error)}`);
  }
}

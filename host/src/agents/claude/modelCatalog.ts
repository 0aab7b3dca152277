import type { ModelInfo } from '@anthropic-ai/claude-agent-sdk/core';
import type { Model } from '@porthole/protocol';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import { readJsonFile } from '../optionalFiles';
import { getConfigPath } from './claudeFiles';
import { convertModelRows } from './modelNames';
import { runConfigQuery } from './sdk/claudeProcess';

const CACHE_TTL_MS = 10 * 60_000;

const defaultModelSchema = z.object({ model: z.string() });

/** The models that Claude Code offers. Each new session refreshes them, so listing rarely needs a process. */
export class ModelCatalog {
  private cache: { rows: Promise<ModelInfo[]>; expiresAt: number } | undefined;

  constructor(private readonly context: AgentContext) {}

  storeRows(rows: ModelInfo[]): void {
    this.cache = { rows: Promise.resolve(rows), expiresAt: Date.now() + CACHE_TTL_MS };
  }

  async listModels(): Promise<Model[]> {
    const settings = await readJsonFile(getConfigPath(this.context, 'settings.json'));
    const defaultName =
      this.context.environment.ANTHROPIC_MODEL ??
      defaultModelSchema.safeParse(settings).data?.model;
    return convertModelRows(await this.getRows(), defaultName);
  }

  private async getRows(): Promise<ModelInfo[]> {
    if (!this.cache || Date.now() > this.cache.expiresAt) {
      const rows = runConfigQuery(this.context, query => query.supportedModels());
      this.cache = { rows, expiresAt: Date.now() + CACHE_TTL_MS };
    }
    try {
      return await this.cache.rows;
    } catch (error) {
      this.cache = undefined;
      throw error;
    }
  }
}

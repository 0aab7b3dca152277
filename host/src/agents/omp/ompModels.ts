import type { ContextUsage, Model } from '@porthole/protocol';
import * as z from 'zod';

export const ompModelSchema = z.object({
  provider: z.string(),
  id: z.string(),
  name: z.string().optional(),
  contextWindow: z.number().nullish(),
  thinking: z.object({ efforts: z.array(z.string()).optional() }).nullish(),
});
export type OmpModel = z.infer<typeof ompModelSchema>;

const contextBreakdownSchema = z.object({
  contextWindow: z.number(),
  usedTokens: z.number(),
  categories: z.array(z.object({ label: z.string(), tokens: z.number() })),
});

export function getModelValue({ provider, id }: OmpModel): string {
  return `${provider}/${id}`;
}

/** Splits a `Model.value` at its first slash; a model id may contain more of them. */
export function parseModelValue(value: string): { provider: string; modelId: string } {
  const [provider = '', ...idSegments] = value.split('/');
  return { provider, modelId: idSegments.join('/') };
}

export function convertModel(model: OmpModel): Model {
  const efforts = model.thinking?.efforts ?? [];
  return {
    value: getModelValue(model),
    label: model.name ?? model.id,
    description: model.provider,
    effortLevels: efforts.length > 0 ? ['off', ...efforts] : [],
  };
}

export function parseContextBreakdown(data: unknown): ContextUsage {
  const { contextWindow, usedTokens, categories } = contextBreakdownSchema.parse(data);
  return {
    usedTokenCount: usedTokens,
    maxTokenCount: contextWindow,
    categories: categories
      .filter(({ tokens }) => tokens > 0)
      .map(({ label, tokens }) => ({ label, tokenCount: tokens })),
  };
}

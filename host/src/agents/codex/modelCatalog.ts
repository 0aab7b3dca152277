import type { Model } from '@porthole/protocol';
import type { AppServerConnection } from './appServerConnection';
import type { CodexModel } from './threadTypes';

/** The daemon caches the catalog and refreshes it itself, so this takes about a millisecond. */
export async function readCatalog(connection: AppServerConnection): Promise<CodexModel[]> {
  const { data } = await connection.sendRequest('model/list', {});
  return data;
}

export function listEffortLevels(model: CodexModel | undefined): string[] {
  return model?.supportedReasoningEfforts.map(option => option.reasoningEffort) ?? [];
}

/** Lists the catalog, and the configured model when it is a custom one. */
export async function listModels(connection: AppServerConnection): Promise<Model[]> {
  const [catalog, { config }] = await Promise.all([
    readCatalog(connection),
    connection.sendRequest('config/read', { excludeOrigins: true }),
  ]);
  const models: Model[] = catalog.map(model => ({
    value: model.model,
    label: model.displayName,
    description: model.description,
    effortLevels: listEffortLevels(model),
    isDefault: config.model ? model.model === config.model : model.isDefault,
  }));
  if (!config.model || models.some(model => model.isDefault)) return models;
  return [
    { value: config.model, label: config.model, effortLevels: [], isDefault: true },
    ...models,
  ];
}

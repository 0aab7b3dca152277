import type { AgentKind, Model } from '@porthole/protocol';
import type { AppData } from '../storage/appData';
import { setEntry } from '../storage/recordStore';
import type { AgentDefaults } from '../storage/settings';
import type { ConnectionPool } from './connectionPool';

interface AgentCatalogOptions {
  data: AppData;
  pool: ConnectionPool;
  reportError(error: unknown): void;
}

/** Returns the model that a new chat starts with. */
export function findEffectiveModel(defaults: AgentDefaults, models: Model[]): Model | undefined {
  const chosenModel = models.find(({ value }) => value === defaults.model);
  return chosenModel ?? models.find(({ isDefault }) => isDefault) ?? models[0];
}

/** Returns the part of `defaults` that `models` offers. */
function selectOfferedDefaults(defaults: AgentDefaults, models: Model[]): AgentDefaults {
  const effectiveModel = findEffectiveModel(defaults, models);
  return {
    model: effectiveModel?.value === defaults.model ? defaults.model : undefined,
    effort: effectiveModel?.effortLevels.find(level => level === defaults.effort),
  };
}

/** Remembers each host's agents and models. Asking can take seconds, so no connection waits for it. */
export function createAgentCatalog({ data, pool, reportError }: AgentCatalogOptions) {
  function refreshHostInfo(hostId: string): void {
    pool
      .getConnectedLink(hostId)
      ?.client.getHostInfo({})
      .then(hostInfo => setEntry(data.hostInfos, hostId, hostInfo), reportError);
  }

  /** Keeps the last known models when the agent cannot list them; its chats show the cause. */
  async function fetchModels(hostId: string, agentKind: AgentKind): Promise<Model[]> {
    try {
      const { models } = await pool.requireLink(hostId).client.listModels({ agent: agentKind });
      setEntry(data.models, hostId, { ...data.models.getState()[hostId], [agentKind]: models });
      return models;
    } catch {
      return data.models.getState()[hostId]?.[agentKind] ?? [];
    }
  }

  async function getOfferedDefaults(hostId: string, agentKind: AgentKind): Promise<AgentDefaults> {
    const defaults = data.settings.getState().agentDefaults[agentKind] ?? {};
    const knownModels = data.models.getState()[hostId]?.[agentKind] ?? [];
    const offered = selectOfferedDefaults(defaults, knownModels);
    if (offered.model === defaults.model && offered.effort === defaults.effort) return offered;
    return selectOfferedDefaults(defaults, await fetchModels(hostId, agentKind));
  }

  pool.onStateChange(({ hostId, state }) => {
    const isKnown = hostId in data.hostInfos.getState();
    if (state.status === 'connected' && !isKnown) refreshHostInfo(hostId);
  });

  return { refreshHostInfo, fetchModels, getOfferedDefaults };
}

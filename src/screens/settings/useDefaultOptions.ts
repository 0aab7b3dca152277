import { formatEffortLevel, type AgentKind } from '@porthole/protocol';
import { findEffectiveModel } from '../../connection/agentCatalog';
import { useModels, useSettings } from '../../hooks/useSettings';
import type { AgentDefaults } from '../../storage/settings';

export type DefaultName = keyof AgentDefaults;

export interface DefaultChoice {
  options: { value: string; label: string; description?: string }[];
  /** `undefined` leaves the choice to the agent. */
  value: string | undefined;
}

/** Returns an agent's stored defaults, each with the options that its hosts last offered. */
export function useDefaultOptions(agentKind: AgentKind): Record<DefaultName, DefaultChoice> {
  const models = useModels(agentKind);
  const defaults = useSettings(settings => settings.agentDefaults[agentKind]) ?? {};
  const effortLevels = findEffectiveModel(defaults, models)?.effortLevels ?? [];
  const isEffortApplicable =
    models.length === 0 || effortLevels.some(level => level === defaults.effort);
  return {
    model: { options: models, value: defaults.model },
    effort: {
      options: effortLevels.map(level => ({ value: level, label: formatEffortLevel(level) })),
      value: isEffortApplicable ? defaults.effort : undefined,
    },
  };
}

import type { SettingName } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import type { ThreadSettingsUpdate, ThreadStartResponse } from './messageTypes';
import { listEffortLevels } from './modelCatalog';
import { getModeSettings, identifyPermissionMode } from './permissionModes';
import type { CodexModel, CollaborationMode, ThreadSettings } from './threadTypes';

export function getResponseSettings(response: ThreadStartResponse): ThreadSettings {
  return { ...response, effort: response.reasoningEffort, sandboxPolicy: response.sandbox };
}

export function translateSettings(settings: ThreadSettings, catalog: CodexModel[]): AgentUpdate {
  const model = catalog.find(candidate => candidate.model === settings.model);
  return {
    type: 'settings',
    model: settings.model,
    modelLabel: model?.displayName,
    effort: settings.effort ?? model?.defaultReasoningEffort ?? '',
    permissionMode: identifyPermissionMode(settings),
  };
}

/** A collaboration mode carries a model and an effort, which replace the thread's. */
export function createCollaborationMode(
  mode: CollaborationMode['mode'],
  { model, effort }: Pick<ThreadSettings, 'model' | 'effort'>,
): CollaborationMode {
  return { mode, settings: { model, reasoning_effort: effort, developer_instructions: null } };
}

/** Returns the update that gives `setting` the `value` in a thread that has `settings`. */
export function createSettingsUpdate(
  setting: SettingName,
  value: string,
  settings: ThreadSettings,
  catalog: CodexModel[],
): ThreadSettingsUpdate {
  if (setting === 'effort') return { effort: value };
  if (setting === 'permissionMode') {
    const collaborationMode = createCollaborationMode(
      value === 'plan' ? 'plan' : 'default',
      settings,
    );
    return { ...getModeSettings(value), collaborationMode };
  }
  const model = catalog.find(candidate => candidate.model === value);
  const keepsEffort = settings.effort === null || listEffortLevels(model).includes(settings.effort);
  return { model: value, effort: keepsEffort ? undefined : model?.defaultReasoningEffort };
}

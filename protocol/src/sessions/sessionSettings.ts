import { formatEffortLevel } from '../agents';
import { HostError } from '../errors';
import type { Choice, SettingName } from '../events';
import type { AgentConnection } from './agentConnection';
import { addPendingRequest, cancelRequests } from './requestRules';
import type { SessionLog } from './sessionLog';
import { describePermissionMode } from './settingRules';

const PICKER_TITLES: Record<SettingName, string> = {
  model: 'Choose a model',
  effort: 'Choose an effort level',
  permissionMode: 'Choose permissions',
};

const SETTING_LABELS: Record<SettingName, string> = {
  model: 'Model',
  effort: 'Effort',
  permissionMode: 'Permissions',
};

interface SettingOption {
  value: string;
  label: string;
  description?: string;
}

/** A session's model, effort and permission mode, and the pickers for them. */
export class SessionSettings {
  constructor(
    private readonly log: SessionLog,
    private readonly connection: AgentConnection,
  ) {}

  /** Applies the option that `argument` names, or without one opens the picker. */
  async runCommand(setting: SettingName, argument: string, messageId: string): Promise<void> {
    const options = await this.listOptions(setting);
    if (options.length === 0) {
      throw new HostError(
        'invalid_request',
        `There is no ${SETTING_LABELS[setting].toLowerCase()} to choose for this chat.`,
      );
    }
    if (argument === '') return this.openPicker(setting, options, messageId);

    const name = argument.toLowerCase();
    const option = options.find(
      ({ value, label }) => value.toLowerCase() === name || label.toLowerCase() === name,
    );
    if (!option) {
      const labels = options.map(({ label }) => label).join(', ');
      throw new HostError('invalid_request', `“${argument}” isn’t one of the choices: ${labels}.`);
    }
    await this.apply(setting, option.value, 'session');
    this.log.commit(transaction =>
      transaction.appendNotice('info', `${SETTING_LABELS[setting]} set to ${option.label}`),
    );
  }

  /** An agent that is not running gets the value when it resumes. */
  async apply(setting: SettingName, value: string, scope: 'session' | 'default'): Promise<void> {
    const adapter = await this.connection.loadAdapter();
    if (scope === 'default') {
      if (setting === 'permissionMode') {
        throw new HostError(
          'invalid_request',
          'scope must be session for permissionMode, received default',
        );
      }
      await adapter.saveDefaultSetting(setting, value);
    }

    const agent = await this.connection.synchronize();
    await agent?.applySetting(setting, value);

    if (setting === 'model') return this.storeModel(value);
    this.log.commit(transaction => {
      if (setting === 'effort') return transaction.updateRecord({ effort: value });
      transaction.updateSession({ chosenPermissionMode: value });
      transaction.updateRecord(describePermissionMode(adapter.permissionModes, value));
    });
  }

  private async storeModel(value: string): Promise<void> {
    const adapter = await this.connection.loadAdapter();
    const model = (await adapter.listModels()).find(candidate => candidate.value === value);
    this.log.commit(transaction => {
      const { effort } = transaction.session.record;
      transaction.updateRecord({
        model: value,
        modelLabel: model?.label,
        effort: model?.effortLevels.includes(effort) ? effort : '',
      });
    });
  }

  private async listOptions(setting: SettingName): Promise<readonly SettingOption[]> {
    const adapter = await this.connection.loadAdapter();
    if (setting === 'permissionMode') return adapter.permissionModes;

    // A new session has no model until its agent has started.
    const [models] = await Promise.all([adapter.listModels(), this.connection.synchronize()]);
    if (setting === 'model') return models;

    const { model: currentValue } = this.log.session.record;
    const model =
      models.find(({ value }) => value === currentValue) ??
      models.find(({ isDefault }) => isDefault);
    return (model?.effortLevels ?? []).map(value => ({ value, label: formatEffortLevel(value) }));
  }

  private openPicker(
    setting: SettingName,
    options: readonly SettingOption[],
    messageId: string,
  ): void {
    const currentValue = this.log.session.record[setting];
    const choices = options.map(({ value, label, description }, index): Choice => ({
      n: index + 1,
      label,
      description,
      value,
      isCurrent: value === currentValue,
    }));
    this.log.commit(transaction => {
      cancelRequests(transaction, request => request.kind === 'picker');
      const text = PICKER_TITLES[setting];
      const seq = transaction.appendEvent({
        role: 'system',
        kind: 'picker',
        text,
        setting,
        choices,
        messageId,
      });
      addPendingRequest(transaction, { seq, kind: 'picker' });
    });
  }
}

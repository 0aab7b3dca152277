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

  async openPicker(setting: SettingName, messageId: string): Promise<void> {
    const options = await this.requireOptions(setting);
    const currentValue =
      setting === 'model'
        ? this.findCurrentModel(options)?.value
        : this.log.session.record[setting];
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

  /** Applies the option whose value or label is `argument`, in any case. */
  async applyOptionByName(setting: SettingName, argument: string): Promise<void> {
    const options = await this.requireOptions(setting);
    const name = argument.toLowerCase();
    const option = options.find(
      ({ value, label }) => value.toLowerCase() === name || label.toLowerCase() === name,
    );
    if (!option) {
      const labels = options.map(({ label }) => label).join(', ');
      throw new HostError('invalid_request', `“${argument}” isn’t one of the choices: ${labels}.`);
    }
    await this.applyOption(setting, option, 'session');
  }

  /** An agent that is not running gets the value when it resumes. */
  async applyOption(
    setting: SettingName,
    { value, label }: SettingOption,
    scope: 'session' | 'default',
  ): Promise<void> {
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

    if (setting === 'model') await this.storeModel(value);
    this.log.commit(transaction => {
      if (setting === 'effort') transaction.updateRecord({ effort: value });
      if (setting === 'permissionMode') {
        transaction.updateSession({ chosenPermissionMode: value });
        transaction.updateRecord(describePermissionMode(adapter.permissionModes, value));
      }
      const suffix = scope === 'default' ? ' and made the default' : '';
      transaction.appendNotice('info', `${SETTING_LABELS[setting]} set to ${label}${suffix}`);
    });
  }

  /** A terminal reports a model's full id, which shares only its label with the offered alias. */
  private findCurrentModel<Option extends SettingOption>(
    models: readonly Option[],
  ): Option | undefined {
    const { model, modelLabel } = this.log.session.record;
    return (
      models.find(({ value }) => value === model) ??
      models.find(({ label }) => label === modelLabel)
    );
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

    const model = this.findCurrentModel(models) ?? models.find(({ isDefault }) => isDefault);
    return (model?.effortLevels ?? []).map(value => ({ value, label: formatEffortLevel(value) }));
  }

  private async requireOptions(setting: SettingName): Promise<readonly SettingOption[]> {
    const options = await this.listOptions(setting);
    if (options.length > 0) return options;
    throw new HostError(
      'invalid_request',
      `There is no ${SETTING_LABELS[setting].toLowerCase()} to choose for this chat.`,
    );
  }
}

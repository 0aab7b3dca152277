import { formatPairingLink } from '@porthole/protocol';
import { useEffect, useState } from 'react';
import { ORIGINAL_FINGERPRINT } from '../ssh/fakeSshClient';
import { SAMPLE_HOSTS } from '../standIns/sampleHosts';
import { DEVICES, type DeviceName } from './devices';
import { fetchPreviewConfig, type SandboxLogin } from './previewConfig';
import type { PreviewControls, PreviewFaults } from './previewControls';

export type Appearance = 'light' | 'dark';

const APPEARANCE_LABELS: Record<Appearance, string> = { light: 'Light', dark: 'Dark' };

const DEVICE_FAULTS = [
  ['isNetworkOff', 'Network off'],
  ['isPhotoAccessDenied', 'Photo access denied'],
  ['areNotificationsRefused', 'Notifications refused'],
] as const;

const SIMULATED_HOST_FAULTS = [
  ['isTimingOut', 'Times out'],
  ['isLoginRejected', 'Rejects the login'],
  ['isHostKeyChanged', 'Has a new host key'],
] as const;

type FaultSwitch = (typeof DEVICE_FAULTS | typeof SIMULATED_HOST_FAULTS)[number];

const SAMPLE_PUSH = {
  hostId: 'demo',
  chatId: 'fix-login',
  title: 'Fix login redirect',
  text: 'Run npm run db:migrate?',
};

interface ChoiceProps<Value extends string> {
  legend: string;
  values: Value[];
  value: Value;
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

function Choice<Value extends string>({
  legend,
  values,
  value,
  getLabel,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <fieldset className="choice">
      <legend>{legend}</legend>
      {values.map(option => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {getLabel(option)}
        </button>
      ))}
    </fieldset>
  );
}

interface ToolbarProps {
  deviceName: DeviceName;
  appearance: Appearance;
  faults: Partial<PreviewFaults>;
  getControls(): PreviewControls | undefined;
  onDeviceChange(deviceName: DeviceName): void;
  onAppearanceChange(appearance: Appearance): void;
  onFaultsChange(changes: Partial<PreviewFaults>): void;
  onReset(): void;
}

export function Toolbar({
  deviceName,
  appearance,
  faults,
  getControls,
  onDeviceChange,
  onAppearanceChange,
  onFaultsChange,
  onReset,
}: ToolbarProps) {
  const [sandbox, setSandbox] = useState<SandboxLogin>();

  useEffect(() => {
    void fetchPreviewConfig().then(config => setSandbox(config.sandbox));
  }, []);

  async function addSandboxHost(login: SandboxLogin) {
    getControls()?.openLink(
      formatPairingLink({ ...login, name: 'Sandbox', fingerprints: [login.fingerprint] }),
    );
    await navigator.clipboard.writeText(login.password);
  }

  function addSimulatedHost() {
    getControls()?.openLink(
      formatPairingLink({ ...SAMPLE_HOSTS.studio, fingerprints: [ORIGINAL_FINGERPRINT] }),
    );
  }

  function renderSwitch([name, label]: FaultSwitch) {
    return (
      <label key={name}>
        <input
          type="checkbox"
          checked={faults[name] ?? false}
          onChange={event => onFaultsChange({ [name]: event.target.checked })}
        />
        {label}
      </label>
    );
  }

  return (
    <aside>
      <h1>Porthole preview</h1>
      <Choice
        legend="Size"
        values={Object.keys(DEVICES) as DeviceName[]}
        value={deviceName}
        getLabel={name => DEVICES[name].label}
        onChange={onDeviceChange}
      />
      <Choice
        legend="System appearance"
        values={['light', 'dark']}
        value={appearance}
        getLabel={name => APPEARANCE_LABELS[name]}
        onChange={onAppearanceChange}
      />
      {sandbox && (
        <fieldset>
          <legend>Sandbox host</legend>
          <p>
            Real SSH and session manager, scripted agent. The button copies the password:{' '}
            <code>{sandbox.password}</code>
          </p>
          <button onClick={() => addSandboxHost(sandbox)}>Add sandbox host</button>
        </fieldset>
      )}
      <fieldset>
        <legend>Simulated host</legend>
        <p>No network. Any password works.</p>
        <button onClick={addSimulatedHost}>Add simulated host</button>
        {SIMULATED_HOST_FAULTS.map(renderSwitch)}
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        {DEVICE_FAULTS.map(renderSwitch)}
        <button onClick={() => getControls()?.showNotification(SAMPLE_PUSH)}>
          Send a Demo notification
        </button>
        <button onClick={onReset}>Erase and restart</button>
      </fieldset>
    </aside>
  );
}

import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import { Card } from '../../components/Card';
import { useFeedback } from '../../components/FeedbackProvider';
import { SwitchRow } from '../../components/SwitchRow';
import type { HostFormValues } from '../../connection/hostForm';
import { useActions, useServices } from '../../hooks/useApp';
import { useRelayUrl, useSettings } from '../../hooks/useSettings';
import type { Host } from '../../storage/host';
import { RelaySheet } from '../settings/RelaySheet';

const PUSH_PROVIDER = Platform.select({ android: 'Google', default: 'Apple' });

/** A saved host's switch applies at once; a new host's applies when it is saved. */
export function NotificationsSection({ host }: { host: Host | undefined }) {
  const { control } = useFormContext<HostFormValues>();
  const { field } = useController({ control, name: 'notificationsEnabled' });
  const { requestNotificationAccess, setNotificationsEnabled, updateSettings } = useActions();
  const { openSystemSettings } = useServices();
  const { requestConfirmation, showError } = useFeedback();
  const hasRelayUrl = useRelayUrl() !== '';
  const hasSeenNotice = useSettings(settings => settings.notificationNoticeSeen);
  const [isRequesting, setIsRequesting] = useState(false);
  const [isRelaySheetOpen, setIsRelaySheetOpen] = useState(false);
  const isEnabled = host ? host.notificationsEnabled : field.value;

  function setIsEnabled(isOn: boolean) {
    if (host) setNotificationsEnabled(host.id, isOn);
    else field.onChange(isOn);
  }

  async function confirmNotice(): Promise<boolean> {
    if (hasSeenNotice) return true;
    const isConfirmed = await requestConfirmation({
      title: 'Turn on notifications?',
      message: `The chat’s name and the agent’s text pass through the relay and ${PUSH_PROVIDER}.`,
      confirmLabel: 'Turn on',
      isDestructive: false,
    });
    if (isConfirmed) updateSettings({ notificationNoticeSeen: true });
    return isConfirmed;
  }

  async function offerSystemSettings() {
    const isConfirmed = await requestConfirmation({
      title: 'Notifications aren’t allowed',
      message: 'Allow notifications for Porthole in the system settings, then turn them on here.',
      confirmLabel: 'Open Settings',
      isDestructive: false,
    });
    if (isConfirmed) await openSystemSettings();
  }

  async function enableNotifications() {
    setIsRequesting(true);
    try {
      if (!(await confirmNotice())) return;
      const access = await requestNotificationAccess();
      if (access === 'granted') setIsEnabled(true);
      if (access === 'denied') offerSystemSettings().catch(showError);
    } catch (error) {
      showError(error);
    } finally {
      setIsRequesting(false);
    }
  }

  function handleChange(isOn: boolean) {
    if (!isOn) setIsEnabled(false);
    else if (hasRelayUrl) void enableNotifications();
    else setIsRelaySheetOpen(true);
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="notifications-outline"
          label="Notifications"
          description={hasRelayUrl ? 'When an agent waits or finishes' : 'Needs a relay address'}
          isOn={isEnabled || isRequesting}
          isDisabled={isRequesting}
          onChange={handleChange}
        />
      </Card>
      <RelaySheet
        isOpen={isRelaySheetOpen}
        onClose={() => setIsRelaySheetOpen(false)}
        onAddressSaved={enableNotifications}
      />
    </>
  );
}

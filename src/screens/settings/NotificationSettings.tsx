import { useState } from 'react';
import { Card } from '../../components/Card';
import { useFeedback } from '../../components/FeedbackProvider';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useApp';
import { useNotificationPermission, useRelayUrl } from '../../hooks/useSettings';
import type { NotificationPermission } from '../../platform/pushChannel';
import { RelaySheet } from './RelaySheet';

const PERMISSION_TEXTS: Record<NotificationPermission, { label: string; footnote?: string }> = {
  allowed: { label: 'Allowed' },
  denied: {
    label: 'Not allowed',
    footnote: 'Tap Permission to allow them in the system settings.',
  },
  not_determined: { label: 'Not asked', footnote: 'Turn them on for each computer in Hosts.' },
};

export function NotificationSettings() {
  const { openSystemSettings } = useServices();
  const { showError } = useFeedback();
  const { label, footnote } = PERMISSION_TEXTS[useNotificationPermission()];
  const relayUrl = useRelayUrl();
  const [isRelaySheetOpen, setIsRelaySheetOpen] = useState(false);
  return (
    <Section title="Notifications" footnote={footnote}>
      <Card>
        <Row
          icon="notifications-outline"
          label="Permission"
          value={label}
          onPress={() => openSystemSettings().catch(showError)}
        />
        <Row
          icon="paper-plane-outline"
          label="Relay"
          value={relayUrl.replace(/^https:\/\//, '') || 'Not set'}
          onPress={() => setIsRelaySheetOpen(true)}
        />
      </Card>
      <RelaySheet isOpen={isRelaySheetOpen} onClose={() => setIsRelaySheetOpen(false)} />
    </Section>
  );
}

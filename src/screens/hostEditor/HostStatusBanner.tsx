import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { useConnectionStep } from '../../components/useConnectionStep';
import { describeConnection } from '../../connection/describeConnection';
import { useConnection } from '../../hooks/useHosts';
import type { Tone } from '../../theme';

const ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  neutral: 'sync-outline',
  attention: 'alert-circle-outline',
  danger: 'warning-outline',
};

export function HostStatusBanner({ hostId }: { hostId: string }) {
  const connection = useConnection(hostId);
  const { label, tone, message, nextStep } = describeConnection(connection);
  const connectionStep = useConnectionStep(hostId, connection);
  return (
    <Banner
      tone={tone}
      icon={ICONS[tone]}
      title={label}
      message={message || undefined}
      action={nextStep === 'edit_host' ? undefined : connectionStep}
    />
  );
}

import { Card } from '../../components/Card';
import { useFeedback } from '../../components/FeedbackProvider';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useActions } from '../../hooks/useApp';
import { useCacheByteCount } from '../../hooks/useSettings';
import { formatByteCount } from './formatByteCount';

export function CacheSettings() {
  const { clearCache } = useActions();
  const { requestConfirmation, showToast, showError } = useFeedback();
  const cacheSize = formatByteCount(useCacheByteCount());

  async function confirmClearCache() {
    const isConfirmed = await requestConfirmation({
      title: 'Clear conversation cache?',
      message: `This removes ${cacheSize} of chats from this device. They stay on your computers and load again from there. Hosts, drafts and settings are kept.`,
      confirmLabel: 'Clear cache',
    });
    if (!isConfirmed) return;
    await clearCache();
    showToast('Cache cleared');
  }

  return (
    <Section title="On this device">
      <Card>
        <Row
          icon="trash-outline"
          label="Clear conversation cache"
          value={cacheSize}
          hasChevron={false}
          onPress={() => void confirmClearCache().catch(showError)}
        />
      </Card>
    </Section>
  );
}

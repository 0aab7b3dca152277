import { AppText } from '../../../components/AppText';
import { useFeedback } from '../../../components/FeedbackProvider';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { useActions } from '../../../hooks/useApp';
import { useUploadProgress } from '../../../hooks/useComposer';
import { useIsConnected } from '../../../hooks/useHosts';
import type { OutboxMessage, PendingAttachment } from '../../../storage/unsentMessages';
import { BAR_MAX_FONT_SCALE } from '../../../theme';
import { MessageBubble, type MessageStatus } from './MessageBubble';
import { MessageImage } from './MessageImage';
import { RemoteImage } from './RemoteImage';

function UploadingImage({ attachment, label }: { attachment: PendingAttachment; label: string }) {
  const { id, localUri, remotePath, status } = attachment;
  const percent = Math.round(100 * useUploadProgress(id));

  // A resent message can have images that another device uploaded.
  if (localUri === '' && remotePath) return <RemoteImage remotePath={remotePath} label={label} />;
  if (status === 'failed') {
    return (
      <MessageImage label={`${label}, upload failed`} uri={localUri}>
        <Icon name="alert-circle" size={18} color="danger" />
      </MessageImage>
    );
  }
  if (status !== 'uploading') return <MessageImage label={label} uri={localUri} />;
  return (
    <MessageImage label={`${label}, ${percent}% uploaded`} uri={localUri}>
      <Spinner />
      <AppText variant="footnote" weight="semibold" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {percent}%
      </AppText>
    </MessageImage>
  );
}

/** A message that the host has not acknowledged. */
export function UnsentMessage({ message }: { message: OutboxMessage }) {
  const { messageId, text, attachments } = message;
  const { retryOutboxMessage, discardOutboxMessage } = useActions();
  const { requestConfirmation } = useFeedback();
  const isConnected = useIsConnected(message.hostId);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this message?',
      message: 'It won’t be sent, and it is removed from this device.',
      confirmLabel: 'Discard message',
    });
    if (isConfirmed) discardOutboxMessage(messageId);
  }

  function getStatus(): MessageStatus | undefined {
    const discard = { label: 'Discard', onPress: () => void confirmDiscard() };
    if (message.status === 'failed') {
      const retry = { label: 'Retry', onPress: () => retryOutboxMessage(messageId) };
      const label = `Not sent. ${message.errorMessage ?? ''}`.trim();
      return { label, icon: 'alert-circle', color: 'danger', actions: [discard, retry] };
    }
    if (attachments.some(({ status }) => status === 'uploading')) {
      return {
        label: 'Uploading',
        icon: 'cloud-upload-outline',
        color: 'mutedText',
        actions: [discard],
      };
    }
    // An acknowledgement normally takes a moment, in which a status line would only flicker.
    if (isConnected && (message.status === 'sending' || attachments.length === 0)) return undefined;
    const label = isConnected ? 'Waiting to send' : 'Sends when connected';
    return { label, icon: 'time-outline', color: 'mutedText', actions: [discard] };
  }

  return (
    <MessageBubble text={text} status={getStatus()}>
      {attachments.map((attachment, index) => (
        <UploadingImage key={attachment.id} attachment={attachment} label={`Image ${index + 1}`} />
      ))}
    </MessageBubble>
  );
}

import type { TextEvent } from '@porthole/protocol';
import { useState } from 'react';
import type { MessageDelivery } from '../../../chat/timelineRows';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useActions } from '../../../hooks/useApp';
import { MessageBubble, type MessageStatus } from './MessageBubble';
import { RemoteImage } from './RemoteImage';
import { useTimelineContext } from './timelineContext';

interface SentMessageProps {
  event: TextEvent;
  delivery: MessageDelivery;
}

/** A message that the host has stored. */
export function SentMessage({ event, delivery }: SentMessageProps) {
  const { text, messageId = '', attachments = [] } = event;
  const { reference } = useTimelineContext();
  const { withdrawMessage, resumeQueue, resendMessage } = useActions();
  const { showError } = useFeedback();
  const [wasResent, setWasResent] = useState(false);

  const withdraw = {
    label: 'Withdraw',
    onPress: () => withdrawMessage(reference, messageId).catch(showError),
  };
  const sendNow = { label: 'Send now', onPress: () => resumeQueue(reference).catch(showError) };
  const retry = {
    label: 'Retry',
    onPress: () => resendMessage(reference, event).then(() => setWasResent(true), showError),
  };
  const statuses: Record<MessageDelivery, MessageStatus | undefined> = {
    delivered: undefined,
    queued: { label: 'Queued', icon: 'time-outline', color: 'mutedText', actions: [withdraw] },
    paused: {
      label: 'Paused',
      icon: 'pause-circle-outline',
      color: 'mutedText',
      actions: [withdraw, sendNow],
    },
    unconfirmed: {
      label: 'May not have arrived',
      icon: 'help-circle-outline',
      color: 'attention',
      actions: wasResent ? [] : [retry],
    },
  };

  return (
    <MessageBubble text={text} status={statuses[delivery]}>
      {attachments.map((remotePath, index) => (
        <RemoteImage key={remotePath} remotePath={remotePath} label={`Image ${index + 1}`} />
      ))}
    </MessageBubble>
  );
}

import { useState } from 'react';
import type { Chat } from '../../chat/chat';
import type { Transcript } from '../../chat/transcript';
import { Banner } from '../../components/Banner';
import { useConnectionStep } from '../../components/useConnectionStep';
import { isOffline } from '../../connection/connectionState';
import { describeConnection } from '../../connection/describeConnection';
import { useActions } from '../../hooks/useApp';
import { useConnection } from '../../hooks/useHosts';

/** Shows the most pressing condition of the chat, with the next step. */
export function ChatBanner({ chat, transcript }: { chat: Chat; transcript: Transcript }) {
  const { reloadChat } = useActions();
  const connection = useConnection(chat.hostId);
  // The last failure stays during a retry, so that the banner keeps its height.
  const [outcome, setOutcome] = useState(connection);
  if (connection.status !== 'connecting' && connection !== outcome) setOutcome(connection);
  const connectionStep = useConnectionStep(chat.hostId, outcome);
  const [isHooksHintDismissed, setIsHooksHintDismissed] = useState(false);

  if (isOffline(connection)) {
    const { message, tone } = describeConnection(outcome);
    return (
      <Banner
        tone={tone}
        icon={tone === 'danger' ? 'warning-outline' : 'cloud-offline-outline'}
        title={describeConnection(connection).label}
        message={message || 'Your draft is kept until the computer answers.'}
        action={connectionStep}
      />
    );
  }
  if (transcript.errorMessage !== undefined && transcript.events.length > 0) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="Couldn’t load messages"
        message={transcript.errorMessage}
        action={{ label: 'Retry', onPress: () => reloadChat(chat) }}
      />
    );
  }
  if (chat.terminal?.needsHooks && !isHooksHintDismissed) {
    return (
      <Banner
        icon="terminal-outline"
        title="Answer approvals from here"
        message="Run “porthole hooks enable” on the computer, then restart the agent."
        action={{ label: 'OK', onPress: () => setIsHooksHintDismissed(true) }}
      />
    );
  }
  return null;
}

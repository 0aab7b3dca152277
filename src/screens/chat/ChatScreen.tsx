import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { getChatKey, type ChatReference } from '../../chat/chat';
import { getAnswerableRequests } from '../../chat/composerIntent';
import { useChat } from '../../hooks/useChats';
import { useOpenChat, useTranscript } from '../../hooks/useTranscript';
import type { RootScreenProps } from '../../navigation/routes';
import { createStyleHook, SPACING, useBottomInset } from '../../theme';
import { ChatDock } from './ChatDock';
import { ChatHeader, useChatHeaderLayout } from './ChatHeader';
import { ChatPlaceholder } from './ChatPlaceholder';
import { PickerSheet } from './PickerSheet';
import { Timeline } from './timeline/Timeline';

interface OpenChatProps {
  reference: ChatReference;
  focusSeq: number | undefined;
}

function OpenChat({ reference, focusSeq }: OpenChatProps) {
  const styles = useStyles();
  useOpenChat(reference, { isFocused: useIsFocused(), targetSeq: focusSeq });
  const chat = useChat(reference);
  const transcript = useTranscript(reference);
  const headerLayout = useChatHeaderLayout(chat);
  const bottomInset = useBottomInset();
  /** The request whose card asked the composer for a typed answer or a note. */
  const [chosenRequestSeq, setChosenRequestSeq] = useState<number>();
  const [sentCount, setSentCount] = useState(0);

  const newestRequest = getAnswerableRequests(transcript).at(-1);
  useEffect(() => {
    if (newestRequest) AccessibilityInfo.announceForAccessibility(newestRequest.text);
  }, [newestRequest]);

  const placeholder = (
    <ChatPlaceholder
      reference={reference}
      chat={chat}
      transcript={transcript}
      topInset={headerLayout.height}
    />
  );
  return (
    <View style={styles.screen}>
      <ChatHeader chat={chat} {...headerLayout} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the dock's inset slides behind it.
        keyboardVerticalOffset={SPACING.sm - bottomInset}
        style={styles.screen}
      >
        <View style={[styles.content, { minHeight: headerLayout.height }]}>
          {chat ? (
            <Timeline
              reference={reference}
              chat={chat}
              transcript={transcript}
              focusSeq={focusSeq}
              sentCount={sentCount}
              topInset={headerLayout.height}
              placeholder={placeholder}
              onTypeAnswer={setChosenRequestSeq}
            />
          ) : (
            placeholder
          )}
        </View>
        {chat && (
          <ChatDock
            chat={chat}
            transcript={transcript}
            chosenRequestSeq={chosenRequestSeq}
            onChosenRequestClear={() => setChosenRequestSeq(undefined)}
            onSent={() => setSentCount(count => count + 1)}
          />
        )}
      </KeyboardAvoidingView>
      <PickerSheet reference={reference} picker={transcript.activePicker} />
    </View>
  );
}

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  const { hostId, chatId, focusSeq } = route.params;
  const reference = useMemo(() => ({ hostId, chatId }), [hostId, chatId]);
  // `navigate` reuses the current route with new params, which must not keep this chat's state.
  const key = `${getChatKey(reference)}/${focusSeq}`;
  return <OpenChat key={key} reference={reference} focusSeq={focusSeq} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flex: 1 },
}));

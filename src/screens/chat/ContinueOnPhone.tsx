import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isTurnRunning, type Chat } from '../../chat/chat';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/FeedbackProvider';
import { useActions } from '../../hooks/useApp';
import { SPACING } from '../../theme';

/** Takes the composer's place while only a terminal on the computer can send prompts. */
export function ContinueOnPhone({ chat }: { chat: Chat }) {
  const { takeOverChat } = useActions();
  const { requestConfirmation, showError } = useFeedback();
  const [isTakingOver, setIsTakingOver] = useState(false);

  async function confirmTakeOver() {
    const isConfirmed = await requestConfirmation({
      title: 'Continue on this phone?',
      message: `${AGENT_DESCRIPTORS[chat.agentKind].name} closes in the terminal, and the conversation continues here. To go back later, choose “Copy resume command” in this chat’s menu.`,
      confirmLabel: 'Continue here',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    setIsTakingOver(true);
    await takeOverChat(chat).catch(showError);
    setIsTakingOver(false);
  }

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="mutedText" isCentered>
        {isTurnRunning(chat)
          ? 'You can move this chat here when the turn ends.'
          : 'This chat is open in a terminal on the computer.'}
      </AppText>
      <Button
        label="Continue on this phone"
        icon="phone-portrait-outline"
        isDisabled={isTurnRunning(chat) || chat.state === 'disconnected'}
        isLoading={isTakingOver}
        onPress={() => void confirmTakeOver()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });

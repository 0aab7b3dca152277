import { StyleSheet, View } from 'react-native';
import { READING_WIDTH, SPACING, useBottomInset } from '../../theme';
import { ChatBanner } from './ChatBanner';
import { Composer, type ComposerProps } from './composer/Composer';
import { ContinueOnPhone } from './ContinueOnPhone';
import { DockScrollView } from './DockScrollView';
import { WorkStatus } from './WorkStatus';

/** Everything below the messages. */
export function ChatDock(props: Omit<ComposerProps, 'children'>) {
  const { chat, transcript } = props;
  const paddingBottom = useBottomInset();
  const status = (
    <>
      <ChatBanner chat={chat} transcript={transcript} />
      <WorkStatus chat={chat} events={transcript.events} />
    </>
  );

  return (
    <View style={[styles.dock, { paddingBottom }]}>
      {chat.terminal?.acceptsPrompts === false ? (
        <>
          <DockScrollView>{status}</DockScrollView>
          <ContinueOnPhone chat={chat} />
        </>
      ) : (
        <Composer {...props}>{status}</Composer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexShrink: 1,
    width: '100%',
    maxWidth: READING_WIDTH + 2 * SPACING.lg,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

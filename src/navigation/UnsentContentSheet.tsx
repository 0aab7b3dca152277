import { View } from 'react-native';
import { formatCount } from '../chat/formatCount';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { useFeedback } from '../components/FeedbackProvider';
import { Sheet } from '../components/Sheet';
import { useActions, useServices } from '../hooks/useApp';
import { useUnsentContent } from '../hooks/useComposer';
import { useHost } from '../hooks/useHosts';
import { createStyleHook, RADII, SPACING } from '../theme';

const MAX_PREVIEW_LENGTH = 1000;

/** Offers what the user wrote in a chat that was deleted elsewhere, which can happen on any screen. */
export function UnsentContentSheet() {
  const styles = useStyles();
  const content = useUnsentContent();
  const hostName = useHost(content?.hostId)?.name;
  const { dismissUnsentContent, discardUnsentContent } = useActions();
  const { copyText } = useServices();
  const { showToast } = useFeedback();
  if (!content) return null;

  const { chatKey, text, imageCount } = content;
  const imageNote = imageCount > 0 ? ` The message had ${formatCount(imageCount, 'image')}.` : '';

  function copyAndDiscardText() {
    copyText(text);
    discardUnsentContent(chatKey);
    showToast('Copied');
  }

  return (
    <Sheet
      key={chatKey}
      isOpen
      title="Your message wasn’t sent"
      onDismiss={() => dismissUnsentContent(chatKey)}
    >
      <AppText variant="callout" color="secondaryText">
        Its chat is no longer on {hostName}.{imageNote}
      </AppText>
      {text !== '' && (
        <View style={styles.preview}>
          <AppText numberOfLines={6}>{text.slice(0, MAX_PREVIEW_LENGTH)}</AppText>
        </View>
      )}
      <ButtonRow>
        <Button label="Discard" variant="muted" onPress={() => discardUnsentContent(chatKey)} />
        {text !== '' && <Button label="Copy text" onPress={copyAndDiscardText} />}
      </ButtonRow>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  preview: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.mutedSurface },
}));

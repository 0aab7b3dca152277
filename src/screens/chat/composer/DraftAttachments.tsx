import { Image, ScrollView, View } from 'react-native';
import type { ChatReference } from '../../../chat/chat';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useActions } from '../../../hooks/useApp';
import type { PendingAttachment } from '../../../storage/unsentMessages';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SPACING } from '../../../theme';

const THUMBNAIL_SIZE = 68;

interface DraftAttachmentsProps {
  chat: ChatReference;
  attachments: PendingAttachment[];
}

export function DraftAttachments({ chat, attachments }: DraftAttachmentsProps) {
  const styles = useStyles();
  const { removeAttachment } = useActions();
  if (attachments.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {attachments.map(({ id, localUri }, index) => (
        <View key={id}>
          <Image source={{ uri: localUri }} resizeMethod="resize" style={styles.thumbnail} />
          <Touchable
            aria-label={`Remove image ${index + 1}`}
            onPress={() => removeAttachment(chat, id)}
            style={styles.removeTarget}
          >
            <View style={styles.removeCircle}>
              <Icon name="close" size={14} color="onViewer" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: SPACING.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.mutedSurface,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeCircle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.viewerControl,
  },
}));

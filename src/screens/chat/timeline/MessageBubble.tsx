import { useMemo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { splitPlainText } from '../../../chat/markdownBlocks';
import { AppText } from '../../../components/AppText';
import { PagedItems } from '../../../components/code/PagedItems';
import { useFeedback } from '../../../components/FeedbackProvider';
import { Icon, type IconName } from '../../../components/Icon';
import { LineMarker } from '../../../components/LineMarker';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/useApp';
import { createStyleHook, MIN_TARGET_SIZE, RADII, SPACING, type ColorName } from '../../../theme';

const COPY_ACTIONS = [{ name: 'copy', label: 'Copy message' }];

export interface MessageStatus {
  label: string;
  icon: IconName;
  color: ColorName;
  actions: { label: string; onPress(): void }[];
}

interface MessageBubbleProps {
  text: string;
  /** Present until the agent has the message. */
  status: MessageStatus | undefined;
  /** The message's images. */
  children: ReactNode[];
}

function StatusLine({ label, icon, color, actions }: MessageStatus) {
  const styles = useStyles();
  return (
    <View style={styles.statusLine}>
      <View style={styles.status}>
        <LineMarker variant="caption">
          <Icon name={icon} size={14} color={color} />
        </LineMarker>
        <AppText variant="caption" color={color} style={styles.statusLabel}>
          {label}
        </AppText>
      </View>
      {actions.map(action => (
        <Touchable key={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="caption" weight="semibold">
            {action.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** A message from the user. A long press copies it. */
export function MessageBubble({ text, status, children }: MessageBubbleProps) {
  const styles = useStyles();
  const { copyText, triggerHaptic } = useServices();
  const { showToast } = useFeedback();
  const parts = useMemo(() => splitPlainText(text), [text]);

  function copyMessage() {
    copyText(text);
    triggerHaptic('light');
    showToast('Message copied');
  }

  return (
    <View style={styles.message}>
      {children.length > 0 && <View style={styles.images}>{children}</View>}
      <PagedItems
        items={parts}
        pageSize={1}
        itemName="text"
        renderItems={visibleParts =>
          visibleParts.length > 0 && (
            <Pressable
              accessibilityHint="Your message"
              accessibilityActions={COPY_ACTIONS}
              onAccessibilityAction={copyMessage}
              onLongPress={copyMessage}
              style={[styles.bubble, status && styles.waitingBubble]}
            >
              {visibleParts.map((part, index) => (
                <AppText key={index} color={status ? 'text' : 'onBubble'}>
                  {part}
                </AppText>
              ))}
            </Pressable>
          )
        }
      />
      {status && <StatusLine {...status} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  message: { alignItems: 'flex-end', gap: 6 },
  images: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
  bubble: {
    maxWidth: '85%',
    paddingVertical: 11,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.bubble,
    borderRadius: 18,
    borderBottomRightRadius: RADII.inline,
    backgroundColor: colors.bubble,
  },
  waitingBubble: { borderColor: colors.border, backgroundColor: colors.surface },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    marginTop: -6,
  },
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingVertical: 6,
  },
  statusLabel: { flexShrink: 1 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

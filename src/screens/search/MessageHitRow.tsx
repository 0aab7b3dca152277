import { View } from 'react-native';
import type { Chat } from '../../chat/chat';
import { formatRelativeTime } from '../../chat/relativeTime';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { MessageSearchHit } from '../../hooks/useHostRequest';
import { createStyleHook, SPACING } from '../../theme';
import { splitExcerpt } from './splitExcerpt';

interface MessageHitRowProps {
  hit: MessageSearchHit;
  chat: Chat;
  /** Given when there is more than one host. */
  hostName: string | undefined;
  now: number;
  onPress(): void;
}

export function MessageHitRow({ hit, chat, hostName, now, onPress }: MessageHitRowProps) {
  const styles = useStyles();
  const { excerpt, createdAt } = hit;
  const { prefix, match, suffix } = splitExcerpt(hit);
  const details = [hostName, createdAt && formatRelativeTime(createdAt, now)].filter(Boolean);
  return (
    <Touchable
      feedback="highlight"
      aria-label={`In ${chat.title}: ${excerpt}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText weight="medium" color="heading" numberOfLines={1} style={styles.title}>
          {chat.title}
        </AppText>
        <AppText variant="footnote" color="mutedText" numberOfLines={1} style={styles.details}>
          {details.join(' · ')}
        </AppText>
      </View>
      <AppText variant="subhead" color="secondaryText" numberOfLines={3}>
        {prefix}
        <AppText variant="subhead" weight="semibold" color="attention" style={styles.match}>
          {match}
        </AppText>
        {suffix}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.listGutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  details: { maxWidth: '45%' },
  match: { backgroundColor: colors.attentionFill },
}));

import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../chat/chat';
import { formatRelativeTime, formatSpokenTime } from '../../chat/relativeTime';
import { splitPath } from '../../chat/splitPath';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, useIsLargeText } from '../../theme';
import { ChatStateBadge, hasFailedTurn, STATE_LABELS } from './ChatStateBadge';

function formatLocation({ workingDirectory, agentKind }: Chat): string {
  return `${splitPath(workingDirectory).name} · ${AGENT_DESCRIPTORS[agentKind].name}`;
}

function getPreview(chat: Chat): string {
  const activity = chat.state === 'working' ? chat.activity : undefined;
  return activity || chat.preview || 'No messages yet';
}

function formatAccessibilityLabel(chat: Chat, now: number): string {
  const parts = [
    chat.title,
    STATE_LABELS[chat.state],
    hasFailedTurn(chat) && 'Last turn failed',
    chat.isPinned && 'Pinned',
    chat.isMuted && 'Muted',
    chat.terminal && 'Open in a terminal',
    getPreview(chat),
    formatLocation(chat),
    formatSpokenTime(chat.lastActivityAt, now),
  ];
  return parts.filter(Boolean).join(', ');
}

interface ChatRowProps extends ComponentProps<typeof Touchable> {
  chat: Chat;
  now: number;
}

export function ChatRow({ chat, now, style, ...touchableProps }: ChatRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      {...touchableProps}
      feedback="highlight"
      aria-label={formatAccessibilityLabel(chat, now)}
      style={[styles.row, style]}
    >
      <View style={styles.line}>
        <AppText
          weight={chat.state === 'needs_input' ? 'semibold' : 'medium'}
          color="heading"
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.shrinking}
        >
          {chat.title}
        </AppText>
        {chat.isPinned && <Icon name="pushpin" size={14} color="mutedText" />}
        {chat.isMuted && <Icon name="notifications-off" size={14} color="mutedText" />}
        <AppText variant="footnote" color="mutedText" style={styles.time}>
          {formatRelativeTime(chat.lastActivityAt, now)}
        </AppText>
      </View>
      <View style={styles.line}>
        {hasFailedTurn(chat) && (
          <View style={styles.marker}>
            <Icon name="alert-circle" size={15} color="danger" />
            <AppText variant="subhead" weight="medium" color="danger">
              Failed
            </AppText>
          </View>
        )}
        <AppText variant="subhead" color="secondaryText" numberOfLines={1} style={styles.shrinking}>
          {getPreview(chat)}
        </AppText>
      </View>
      <View style={[styles.lastLine, isLargeText ? styles.stack : styles.line]}>
        <View style={[styles.line, styles.location]}>
          <Icon
            name={chat.terminal ? 'terminal-outline' : 'folder-outline'}
            size={14}
            color="mutedText"
          />
          <AppText variant="footnote" color="mutedText" numberOfLines={1} style={styles.shrinking}>
            {formatLocation(chat)}
            {chat.terminal && ' · Terminal'}
          </AppText>
        </View>
        <ChatStateBadge chat={chat} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 1, paddingVertical: SPACING.md, paddingHorizontal: SPACING.listGutter },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stack: { alignItems: 'flex-start', gap: 2 },
  lastLine: { justifyContent: 'space-between', marginTop: 2 },
  shrinking: { flexShrink: 1 },
  time: { marginLeft: 'auto', paddingLeft: SPACING.xs, flexShrink: 0 },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  location: { flexShrink: 1, maxWidth: '100%' },
});

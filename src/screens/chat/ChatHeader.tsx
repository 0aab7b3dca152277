import { AGENT_DESCRIPTORS, formatEffortLevel } from '@porthole/protocol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../chat/chat';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { EdgeFade } from '../../components/EdgeFade';
import type { IconName } from '../../components/Icon';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { StatusDot } from '../../components/StatusDot';
import { describeConnection } from '../../connection/describeConnection';
import { useConnection, useHost } from '../../hooks/useHosts';
import { BAR_MAX_FONT_SCALE, SPACING, useHeaderHeight, useLayout, type Tone } from '../../theme';
import { ChatMenu } from './ChatMenu';
import { LOW_CONTEXT_USAGE_PERCENT } from './timeline/ContextMeter';

/** The height of one line of badges at the default font scale, used until they are measured. */
const INITIAL_BADGES_HEIGHT = 20;

interface ChatBadge {
  label: string;
  icon: IconName;
  tone: Tone;
}

function getBadges(chat: Chat | undefined): ChatBadge[] {
  const badges: ChatBadge[] = [];
  if (chat?.state === 'disconnected') {
    badges.push({ label: 'Disconnected', icon: 'cloud-offline-outline', tone: 'neutral' });
  }
  if (chat?.skipsApprovals) {
    badges.push({
      label: `Permissions: ${chat.permissionModeLabel ?? 'skips approvals'}`,
      icon: 'flash',
      tone: 'danger',
    });
  }
  const usagePercent = chat?.contextUsagePercent ?? 0;
  if (usagePercent >= LOW_CONTEXT_USAGE_PERCENT) {
    const leftPercent = Math.max(0, Math.round(100 - usagePercent));
    badges.push({ label: `${leftPercent}% context left`, icon: 'pie-chart', tone: 'attention' });
  }
  if (chat?.terminal) {
    badges.push({ label: 'In a terminal', icon: 'terminal-outline', tone: 'neutral' });
  }
  return badges;
}

/** `height` covers the header and the chat's badges, which wrap and so must be measured. */
export function useChatHeaderLayout(chat: Chat | undefined) {
  const barHeight = useHeaderHeight();
  const [badgesHeight, setBadgesHeight] = useState(INITIAL_BADGES_HEIGHT);
  const hasBadges = getBadges(chat).length > 0;
  return { height: hasBadges ? barHeight + badgesHeight + SPACING.md : barHeight, setBadgesHeight };
}

function ChatTitle({ chat }: { chat: Chat }) {
  const { isSplit } = useLayout();
  const host = useHost(chat.hostId);
  const connection = describeConnection(useConnection(chat.hostId));
  const details = [
    chat.modelLabel || chat.model || AGENT_DESCRIPTORS[chat.agentKind].name,
    chat.effort && `${formatEffortLevel(chat.effort)} effort`,
    isSplit && host?.name,
  ].filter(Boolean);

  return (
    <View style={isSplit && styles.splitTitle}>
      <AppText
        role="heading"
        variant="header"
        color="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {chat.title}
      </AppText>
      <View
        accessible
        aria-label={[connection.label, ...details].join(', ')}
        style={styles.details}
      >
        <StatusDot tone={connection.tone} />
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.detailsText}
        >
          {details.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

interface ChatHeaderProps extends ReturnType<typeof useChatHeaderLayout> {
  chat: Chat | undefined;
}

export function ChatHeader({ chat, height, setBadgesHeight }: ChatHeaderProps) {
  const { isSplit } = useLayout();
  const barHeight = useHeaderHeight();
  const badges = getBadges(chat);

  return (
    <View style={[styles.header, { height }]}>
      <View style={styles.fade}>
        <EdgeFade edge="top" />
      </View>
      <ScreenHeader
        leading={!isSplit && <BackButton />}
        trailing={chat && <ChatMenu chat={chat} />}
      >
        {chat && <ChatTitle chat={chat} />}
      </ScreenHeader>
      {badges.length > 0 && (
        <View
          onLayout={({ nativeEvent }) => setBadgesHeight(nativeEvent.layout.height)}
          style={[styles.badges, isSplit && styles.splitBadges, { top: barHeight - SPACING.xs }]}
        >
          {badges.map(badge => (
            <Badge key={badge.icon} {...badge} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  // The bar's own fade would let a dark bubble show through the second line of the title.
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -SPACING.xl,
    pointerEvents: 'none',
  },
  splitTitle: { paddingLeft: SPACING.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailsText: { flexShrink: 1 },
  badges: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  splitBadges: { justifyContent: 'flex-start', paddingHorizontal: SPACING.xxl },
});

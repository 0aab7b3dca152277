import { memo, useEffect, useRef, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getChatKey, type Chat } from '../../chat/chat';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useApp';
import { BAR_MAX_FONT_SCALE, createStyleHook, RADII, SPACING, SPRINGS } from '../../theme';
import { ChatRow } from './ChatRow';
import { useChatRowActions, type ChatRowAction } from './useChatRowActions';

const ACTION_GAP = 6;
const ACTION_STRIDE = 70 + ACTION_GAP;

interface SwipeableChatRowProps {
  chat: Chat;
  now: number;
  isInSidebar: boolean;
  isSelected: boolean;
  onPress(chat: Chat): void;
  onSwipeOpen(row: SwipeableMethods | undefined): void;
}

export const SwipeableChatRow = memo(function SwipeableChatRow({
  chat,
  now,
  isInSidebar,
  isSelected,
  onPress,
  onSwipeOpen,
}: SwipeableChatRowProps) {
  const styles = useStyles();
  const { triggerHaptic } = useServices();
  const actions = useChatRowActions(chat);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const chatKey = getChatKey(chat);
  const [swipedChatKey, setSwipedChatKey] = useState<string>();
  const isSwiped = swipedChatKey === chatKey;

  // The list recycles this row for other chats, which must not inherit open actions. `reset()` would
  // leave the tap-to-close gesture enabled, which cancels every press on the row.
  useEffect(() => {
    if (swipedChatKey !== undefined && !isSwiped) swipeableRef.current?.close();
  }, [swipedChatKey, isSwiped]);

  function handleWillOpen() {
    triggerHaptic('light');
    onSwipeOpen(swipeableRef.current ?? undefined);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find(action => action.name === nativeEvent.actionName)?.onSelect();
  }

  function renderAction({ name, label, icon, isDestructive, onSelect }: ChatRowAction) {
    const color = isDestructive ? 'onPrimary' : 'text';
    const handlePress = () => {
      swipeableRef.current?.close();
      onSelect();
    };
    return (
      <Touchable
        key={name}
        onPress={handlePress}
        style={[styles.action, isDestructive && styles.destructiveAction]}
      >
        <Icon name={icon} size={19} color={color} />
        <AppText
          variant="badge"
          color={color}
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={SPRINGS.swipe}
      onSwipeableOpenStartDrag={() => setSwipedChatKey(chatKey)}
      onSwipeableWillOpen={handleWillOpen}
      onSwipeableClose={() => setSwipedChatKey(undefined)}
      containerStyle={isInSidebar ? styles.sidebarContainer : styles.container}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_STRIDE + ACTION_GAP }]}>
          {isSwiped && actions.map(renderAction)}
        </View>
      )}
    >
      <ChatRow
        chat={chat}
        now={now}
        aria-selected={isSelected}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        // A swipe that the system cancels reports no close. Only a closed row receives touches.
        onTouchStart={() => setSwipedChatKey(undefined)}
        onPress={() => !isSwiped && onPress(chat)}
        style={[isInSidebar ? styles.sidebarRow : styles.row, isSelected && styles.selectedRow]}
      />
    </Swipeable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  container: { borderBottomWidth: 1, borderBottomColor: colors.separator },
  row: { backgroundColor: colors.canvas },
  sidebarContainer: { marginHorizontal: SPACING.sm },
  sidebarRow: {
    paddingHorizontal: SPACING.listGutter - SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.sidebar,
  },
  selectedRow: { backgroundColor: colors.sidebarSelection },
  actions: { flexDirection: 'row', gap: ACTION_GAP, padding: ACTION_GAP },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.skeleton,
  },
  destructiveAction: { backgroundColor: colors.primary },
}));

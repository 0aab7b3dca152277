import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChatReference } from '../chat/chat';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { ChatsPane } from '../screens/chats/ChatsPane';
import {
  createStyleHook,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  useBottomInset,
  useLayout,
} from '../theme';
import { createOpenChatAction, createShowTabAction, getRouteChat } from './actions';
import type { RootNavigation } from './routes';
import { TAB_ICONS } from './tabIcons';

const FOOTER_TABS = ['Hosts', 'Settings'] as const;

export interface SidebarProps {
  state: NavigationState;
  navigation: RootNavigation;
}

export function Sidebar({ state, navigation }: SidebarProps) {
  const styles = useStyles();
  const { sidebarWidth } = useLayout();
  const leftInset = useSafeAreaInsets().left;
  const paddingBottom = useBottomInset();
  const selectedChat = state.routes.flatMap(route => getRouteChat(route) ?? []).at(-1);
  const [tabsRoute] = state.routes;
  const selectedTab = tabsRoute && !selectedChat && getFocusedRouteNameFromRoute(tabsRoute);

  const openChat = useCallback(
    (chat: ChatReference) => navigation.dispatch(createOpenChatAction(chat)),
    [navigation],
  );

  return (
    <View style={[styles.sidebar, { width: sidebarWidth + leftInset, paddingLeft: leftInset }]}>
      <ChatsPane isInSidebar selectedChat={selectedChat} onOpenChat={openChat} />
      <View role="tablist" style={[styles.footer, { paddingBottom }]}>
        {FOOTER_TABS.map(name => {
          const isSelected = name === selectedTab;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              feedback="highlight"
              onPress={() => navigation.dispatch(createShowTabAction(name))}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} />
              <AppText weight={isSelected ? 'medium' : 'regular'}>{name}</AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sidebar: { flex: 1, backgroundColor: colors.sidebar },
  footer: { padding: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.skeleton },
  tab: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.listGutter - SPACING.sm,
    borderRadius: RADII.field,
  },
  selectedTab: { backgroundColor: colors.sidebarSelection },
}));

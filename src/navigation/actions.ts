import { CommonActions, type NavigationState } from '@react-navigation/native';
import { isSameChat, type ChatReference } from '../chat/chat';
import type { RootStackParamList, TabParamList } from './routes';

type RootRoute = NavigationState['routes'][number];

function createRoute(name: keyof RootStackParamList, params?: object): RootRoute {
  return { key: `${name}-${crypto.randomUUID()}`, name, params };
}

/** Keeps the mounted tabs, and so their scroll positions. After Welcome there are none yet. */
function getTabsRoute(state: NavigationState): RootRoute {
  return state.routes.find(({ name }) => name === 'Tabs') ?? createRoute('Tabs');
}

function resetAboveTabs(state: NavigationState, route: RootRoute) {
  return CommonActions.reset({ ...state, index: 1, routes: [getTabsRoute(state), route] });
}

export function getRouteChat({ name, params }: RootRoute): ChatReference | undefined {
  if (name !== 'Chat' || !params || !('hostId' in params && 'chatId' in params)) return undefined;
  return { hostId: String(params.hostId), chatId: String(params.chatId) };
}

/** A root stack action that leaves one screen above the tabs. */
export function createShowScreenAction<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) {
  return (state: NavigationState) => resetAboveTabs(state, createRoute(name, params));
}

/** A root stack action that leaves only `chat` above the tabs. A chat that is already open stays mounted. */
export function createOpenChatAction({ hostId, chatId }: ChatReference) {
  return (state: NavigationState) => {
    const params = { hostId, chatId };
    const openRoute = state.routes.find(route => {
      const routeChat = getRouteChat(route);
      return routeChat && isSameChat(routeChat, params);
    });
    return resetAboveTabs(state, openRoute ?? createRoute('Chat', params));
  };
}

/** A root stack action that closes every screen above the tabs and selects `tab`. */
export function createShowTabAction(tab: keyof TabParamList) {
  return (state: NavigationState) => {
    const tabsRoute = { ...getTabsRoute(state), params: { screen: tab } };
    return CommonActions.reset({ ...state, index: 0, routes: [tabsRoute] });
  };
}

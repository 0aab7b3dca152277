import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { HostsScreen } from '../screens/hosts/HostsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useLayout } from '../theme';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  const { isSplit } = useLayout();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => !isSplit && <TabBar {...props} />}
    >
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Hosts" component={HostsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

import type { IconName } from '../components/Icon';
import type { TabParamList } from './routes';

export const TAB_ICONS = {
  Chats: { selected: 'chatbubbles', unselected: 'chatbubbles-outline' },
  Hosts: { selected: 'desktop', unselected: 'desktop-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
} as const satisfies Record<keyof TabParamList, Record<string, IconName>>;

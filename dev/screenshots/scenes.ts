import { CHANGES_SCENES, CHAT_SCENES } from './chatScenes';
import { CHATS_SCENES } from './chatsScenes';
import { HOST_EDITOR_SCENES, HOST_KEY_SCENES, HOSTS_SCENES } from './hostScenes';
import { NEW_CHAT_SCENES } from './newChatScenes';
import type { Scene } from './scene';
import { SETTINGS_SCENES } from './settingsScenes';
import { WELCOME_SCENES } from './welcomeScenes';

export const SCENES: Scene[] = [
  ...WELCOME_SCENES,
  ...CHATS_SCENES,
  ...CHAT_SCENES,
  ...CHANGES_SCENES,
  ...NEW_CHAT_SCENES,
  ...HOSTS_SCENES,
  ...HOST_EDITOR_SCENES,
  ...HOST_KEY_SCENES,
  ...SETTINGS_SCENES,
];

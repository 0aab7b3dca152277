import { CHANGES_SCENES, CHAT_SCENES } from './chatScenes';
import { CHATS_SCENES } from './chatsScenes';
import type { Scene } from './scene';
import { WELCOME_SCENES } from './welcomeScenes';

export const SCENES: Scene[] = [
  ...WELCOME_SCENES,
  ...CHATS_SCENES,
  ...CHAT_SCENES,
  ...CHANGES_SCENES,
];

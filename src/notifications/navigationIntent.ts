import type { PairingDetails } from '@porthole/protocol';
import type { ChatReference } from '../chat/chat';

/** Where a notification tap or a link asks the app to go. */
export type NavigationIntent =
  | { screen: 'chat'; chat: ChatReference }
  | { screen: 'chats' }
  | { screen: 'host_editor'; pairing: PairingDetails };

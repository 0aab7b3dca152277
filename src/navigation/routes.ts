import type { PairingDetails } from '@porthole/protocol';
import type { NavigationHelpers, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChatReference } from '../chat/chat';

export type TabParamList = {
  Chats: undefined;
  Hosts: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  NewChat: { hostId?: string } | undefined;
  ResumeSession: { hostId: string };
  Chat: ChatReference & { focusSeq?: number };
  Changes: ChatReference;
  FileDiff: ChatReference & { path: string };
  ImageViewer: { uri: string };
  HostEditor: { hostId?: string; pairing?: PairingDetails } | undefined;
  HostKeyReview: undefined;
  About: undefined;
  Licenses: undefined;
};

/** Acts on the root stack. The container's own object acts on whichever navigator has the focus. */
export type RootNavigation = NavigationHelpers<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The declaration merges with React Navigation's.
    interface RootParamList extends RootStackParamList {}
  }
}

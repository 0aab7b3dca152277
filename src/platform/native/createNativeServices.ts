// This import installs the globals `Buffer` and `crypto`, so it stays first.
import { createNativeSshClient } from '../../ssh/polyfills/nativeSshClient';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { PlatformServices } from '../platformServices';
import { triggerHaptic } from './haptics';
import { nativeImages } from './images';
import { nativeKeychain } from './keychain';
import { createNativeLifecycle } from './lifecycle';
import { addLocalNetworkRequest } from './localNetwork';
import { NativeMenu } from './NativeMenu';
import { createNativePushChannel } from './nativePushChannel';
import { pickTextFile } from './pickTextFile';
import { createNativeStorage } from './storage';

/** Call it once, from the entry file: it registers the handlers of background pushes and taps. */
export function createNativeServices({
  defaultRelayUrl,
}: Pick<PlatformServices, 'defaultRelayUrl'>): PlatformServices {
  return {
    storage: createNativeStorage(),
    keychain: nativeKeychain,
    images: nativeImages,
    lifecycle: createNativeLifecycle(),
    sshClient: addLocalNetworkRequest(createNativeSshClient()),
    pushChannel: createNativePushChannel(),
    Menu: NativeMenu,
    defaultRelayUrl,
    pickTextFile,
    triggerHaptic,
    copyText: text => Clipboard.setString(text),
    openUrl: url => Linking.openURL(url),
    openSystemSettings: () => openSettings(),
  };
}

import type { PlatformServices } from '../../src/platform/platformServices';
import { createFakeSshClient } from '../ssh/fakeSshClient';
import { createFakeLifecycle } from '../standIns/fakeLifecycle';
import { createFakePushChannel } from '../standIns/fakePushChannel';
import { createSampleHost } from '../standIns/sampleHosts';
import { createBrowserImages, pickTextFile } from './browserFiles';
import { browserKeychain, browserStorage } from './browserStorage';
import type { PreviewControls } from './previewControls';
import { PreviewMenu } from './PreviewMenu';
import { createPreviewSshClient } from './previewSshClient';
import { simulateSystemAppearance } from './simulatedAppearance';

export function createPreviewServices(bridgeUrl: string) {
  const lifecycle = createFakeLifecycle();
  const pushChannel = createFakePushChannel();
  const fakeSshClient = createFakeSshClient({ createHost: createSampleHost });
  const { sshClient, dropBridgeConnections } = createPreviewSshClient(fakeSshClient, bridgeUrl);
  const photoAccess = { isDenied: false };

  const services = {
    storage: browserStorage,
    keychain: browserKeychain,
    images: createBrowserImages(() => photoAccess.isDenied),
    lifecycle,
    sshClient,
    pushChannel,
    Menu: PreviewMenu,
    defaultRelayUrl: 'https://relay.example',
    pickTextFile,
    copyText: text => void navigator.clipboard.writeText(text),
    triggerHaptic: () => undefined,
    openUrl: async url => void window.open(url, '_blank', 'noopener'),
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
  } satisfies PlatformServices;

  const controls: PreviewControls = {
    setFaults({ isPhotoAccessDenied, areNotificationsRefused, ...sshFaults }) {
      photoAccess.isDenied = isPhotoAccessDenied ?? photoAccess.isDenied;
      if (areNotificationsRefused !== undefined) {
        pushChannel.registrationOutcome = areNotificationsRefused ? 'denied' : 'allowed';
      }
      if (Object.keys(sshFaults).length === 0) return;
      fakeSshClient.setFaults(sshFaults);
      // Most faults strike at sign-in, so they show only on a new connection.
      const { isTimingOut, isLoginRejected, isHostKeyChanged, isNetworkOff } = sshFaults;
      if (isTimingOut || isLoginRejected || isHostKeyChanged) fakeSshClient.dropConnections();
      if (isNetworkOff) dropBridgeConnections();
      else lifecycle.changeNetwork();
    },
    setSystemAppearance: simulateSystemAppearance(),
    openLink: lifecycle.openLink,
    sendPush(payload) {
      if (lifecycle.isForeground()) pushChannel.emitMessage(payload);
      else void pushChannel.showNotification(payload);
    },
    showNotification: pushChannel.showNotification,
    setPushToken(token) {
      pushChannel.token = token;
    },
    setForeground: lifecycle.setForeground,
  };

  return { services, controls };
}

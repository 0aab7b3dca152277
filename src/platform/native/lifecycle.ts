import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { createListenerSet } from '../listenerSet';
import type { Lifecycle } from '../platformServices';

/** iOS reports `inactive` under a system dialog or Control Centre, while the app is still visible. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

function onForegroundChange(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = isForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isForeground() === wasForeground) return;
    wasForeground = isForeground();
    listener(wasForeground);
  });
  return () => subscription.remove();
}

/** Omits details such as signal strength, which change without affecting a connection. */
function getNetworkId({ type, isConnected, details }: NetInfoState): string {
  if (!isConnected) return 'offline';
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : '';
  return `${type} ${ipAddress}`;
}

function onNetworkChange(listener: () => void): () => void {
  // NetInfo first reports the current state, which is not a change.
  let previousNetworkId: string | undefined;
  return NetInfo.addEventListener(state => {
    const networkId = getNetworkId(state);
    const hasChanged = previousNetworkId !== undefined && networkId !== previousNetworkId;
    previousNetworkId = networkId;
    if (hasChanged && state.isConnected) listener();
  });
}

export function createNativeLifecycle(): Lifecycle {
  // By default, NetInfo polls a Google server to test internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const links = createListenerSet<string>({ shouldBuffer: true });
  Linking.addEventListener('url', ({ url }) => links.emitValue(url));

  function onLinkOpen(listener: (link: string) => void): () => void {
    // Read for each subscriber: on Android, the JavaScript runtime outlives an activity, and the
    // next activity has its own launch link.
    void Linking.getInitialURL().then(link => {
      if (link) links.emitValue(link);
    });
    return links.addListener(listener);
  }

  return { isForeground, onForegroundChange, onNetworkChange, onLinkOpen };
}

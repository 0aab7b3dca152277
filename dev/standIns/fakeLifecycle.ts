import { createListenerSet } from '../../src/platform/listenerSet';
import type { Lifecycle } from '../../src/platform/platformServices';

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
  changeNetwork(): void;
  /** Before the app starts, this is the link that launches it. */
  openLink(link: string): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundListeners = createListenerSet<boolean>();
  const networkListeners = createListenerSet();
  const linkListeners = createListenerSet<string>({ shouldBuffer: true });
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: foregroundListeners.addListener,
    onNetworkChange: networkListeners.addListener,
    onLinkOpen: linkListeners.addListener,
    setForeground(value) {
      isForeground = value;
      foregroundListeners.emitValue(value);
    },
    changeNetwork: () => networkListeners.emitValue(),
    openLink: linkListeners.emitValue,
  };
}

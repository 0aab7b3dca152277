import type { PushPayload } from '@porthole/protocol';
import type { PushToken } from '../../src/platform/pushChannel';
import type { FakeSshFaults } from '../ssh/fakeSshTypes';

export interface PreviewFaults extends FakeSshFaults {
  isPhotoAccessDenied: boolean;
  areNotificationsRefused: boolean;
}

/** What the toolbar, the screenshot scenes and the browser tests can do to the simulated device. */
export interface PreviewControls {
  setFaults(changes: Partial<PreviewFaults>): void;
  setSystemAppearance(scheme: 'light' | 'dark'): void;
  openLink(link: string): void;
  /** Delivers a push: to the app while it is in the foreground, and otherwise straight to a banner. */
  sendPush(payload: PushPayload): void;
  /** Shows a banner whatever the app's notification settings are. */
  showNotification(payload: PushPayload): void;
  /** Sets the token that the push service gives the app. The default is an iOS token. */
  setPushToken(token: PushToken): void;
  setForeground(isForeground: boolean): void;
}

declare global {
  interface Window {
    /** Set by the device page before the app renders. */
    previewControls: PreviewControls;
  }
}

import type { ComponentType, ReactNode } from 'react';
import type { SshClient } from '../ssh/sshClient';
import type { PushChannel } from './pushChannel';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Items stay on this device and out of backups. */
export interface Keychain {
  getSecret(reference: string): Promise<string | null>;
  setSecret(reference: string, secret: string): Promise<void>;
  removeSecret(reference: string): Promise<void>;
}

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type ImagePickResult =
  { status: 'picked'; images: LocalImage[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImageService {
  pickImages(maxImageCount: number): Promise<ImagePickResult>;
  /** Returns an upright JPEG without metadata, whose long side is at most `maxLongSide`. It never enlarges. */
  encodeJpeg(image: LocalImage, maxLongSide: number): Promise<LocalImage & { byteCount: number }>;
  readImageBytes(uri: string): Promise<Uint8Array>;
}

export interface MenuAction {
  id: string;
  title: string;
  /** An SF Symbols name, shown on iOS. */
  systemImage?: string;
  isDestructive?: boolean;
  onSelect(): void;
}

export interface MenuProps {
  actions: MenuAction[];
  accessibilityLabel: string;
  /** The view that opens the menu. It must not handle presses itself. */
  children: ReactNode;
}

/** The app's state in the system. Each method returns the function that removes `listener`. */
export interface Lifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): () => void;
  /** The device joined or changed a network. */
  onNetworkChange(listener: () => void): () => void;
  /** A `porthole://` link opened the app. The link that launched the app goes to the first listener. */
  onLinkOpen(listener: (link: string) => void): () => void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface PlatformServices {
  storage: KeyValueStorage;
  keychain: Keychain;
  images: ImageService;
  lifecycle: Lifecycle;
  sshClient: SshClient;
  pushChannel: PushChannel;
  Menu: ComponentType<MenuProps>;
  /** The relay address of this build; empty when the build has none. */
  defaultRelayUrl: string;
  /** Lets the user choose a file and resolves to its text, or to `undefined` when cancelled. */
  pickTextFile(): Promise<string | undefined>;
  copyText(text: string): void;
  triggerHaptic(strength: 'light' | 'heavy'): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

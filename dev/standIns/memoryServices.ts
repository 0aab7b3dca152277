import type { PlatformServices } from '../../src/platform/platformServices';
import { createFakeSshClient } from '../ssh/fakeSshClient';
import { createFakeImages } from './fakeImages';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakePushChannel } from './fakePushChannel';
import { createMemoryKeychain, createMemoryStorage } from './memoryStorage';

function createDefaultServices() {
  const record = {
    copiedTexts: new Array<string>(),
    haptics: new Array<string>(),
    openedUrls: new Array<string>(),
    systemSettingsOpenCount: 0,
  };
  const services = {
    storage: createMemoryStorage(),
    keychain: createMemoryKeychain(),
    images: createFakeImages(),
    lifecycle: createFakeLifecycle(),
    sshClient: createFakeSshClient(),
    pushChannel: createFakePushChannel(),
    Menu: () => null,
    defaultRelayUrl: 'https://relay.example.com',
    pickTextFile: async () => undefined,
    copyText: text => void record.copiedTexts.push(text),
    triggerHaptic: strength => void record.haptics.push(strength),
    openUrl: async url => void record.openedUrls.push(url),
    openSystemSettings: async () => void (record.systemSettingsOpenCount += 1),
  } satisfies PlatformServices;
  return { ...services, record };
}

export type MemoryServices = ReturnType<typeof createDefaultServices>;

/** `PlatformServices` without a device. Each stand-in has controls, and `record` lists the other calls. */
export function createMemoryServices(): MemoryServices;
export function createMemoryServices<Overrides extends Partial<PlatformServices>>(
  overrides: Overrides,
): Omit<MemoryServices, keyof Overrides> & Overrides;
export function createMemoryServices(overrides?: Partial<PlatformServices>): PlatformServices {
  return { ...createDefaultServices(), ...overrides };
}

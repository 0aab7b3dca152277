import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { DemoHost, DemoHostOptions } from '../../src/demo/demoHost';
import { DEVICES, type DeviceName } from '../preview/devices';
import { createFakeSshClient } from '../ssh/fakeSshClient';
import type { FakeSshFaults } from '../ssh/fakeSshTypes';
import { createMemoryServices } from '../standIns/memoryServices';
import { createSampleHost } from '../standIns/sampleHosts';
import { seedApp, type SeedOptions } from '../standIns/seedApp';
import { TestMenu } from './TestMenu';

const runningHosts: DemoHost[] = [];

/** The test renderer has no native views, about which every bottom sheet warns. */
const SHEET_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;
console.warn = (...values) => values[0] !== SHEET_WARNING && printWarning(...values);

afterEach(async () => {
  await cleanup();
  await Promise.all(runningHosts.splice(0).map(host => host.close()));
});

/** Stand-ins whose SSH client reaches simulated hosts that reply without delay. */
export function createTestServices(hostOptions?: DemoHostOptions) {
  const sshClient = createFakeSshClient({
    createHost(address) {
      const host = createSampleHost(address, { delayFactor: 0, ...hostOptions });
      runningHosts.push(host);
      return host;
    },
  });
  return createMemoryServices({ sshClient, Menu: TestMenu });
}

interface RenderAppOptions {
  /** What an earlier launch stored. Without it, the app starts at Welcome. */
  seed?: SeedOptions;
  /** Applied after `seed`, before the launch. */
  faults?: Partial<FakeSshFaults>;
  device?: DeviceName;
  services?: ReturnType<typeof createTestServices>;
}

export async function resizeWindow(device: DeviceName): Promise<void> {
  const window = { ...DEVICES[device], scale: 2, fontScale: 1 };
  await act(() => Dimensions.set({ window, screen: window }));
}

/** Launches the real app on stand-ins. */
export async function renderApp({
  seed,
  faults = {},
  device = 'phone',
  services = createTestServices(),
}: RenderAppOptions = {}) {
  // Hosts update the stores at any time, so React must not expect each update inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const hostIds = seed ? await seedApp(services, seed) : [];
  services.sshClient.setFaults(faults);
  await resizeWindow(device);

  const launchApp = () =>
    render(
      <SafeAreaInsetsContext value={DEVICES[device].insets}>
        <App services={services} />
      </SafeAreaInsetsContext>,
    );
  await launchApp();

  return {
    services,
    hostIds,
    /** Ends the app and launches it again with the same storage and hosts. */
    async relaunchApp() {
      await screen.unmount();
      await launchApp();
    },
  };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export function findChatRow(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title}, `) });
}

export async function openChat(title: string): Promise<void> {
  await fireEvent.press(await findChatRow(title));
}

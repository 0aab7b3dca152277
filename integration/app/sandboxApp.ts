import { onTestFinished } from 'vitest';
import { type SandboxHost, startSandboxHost } from '../../dev/sandbox/sandboxHost';
import { createNodeSshClient } from '../../dev/ssh/nodeSshClient';
import { createMemoryServices } from '../../dev/standIns/memoryServices';
import { addTrustedHost } from '../../dev/standIns/seedApp';
import { createHostFormValues } from '../../src/connection/hostForm';
import type { PlatformServices } from '../../src/platform/platformServices';
import { type AppStores, createAppStores } from '../../src/stores/createAppStores';

/** Resolves to the host's id once its chats are listed. */
export function addSandboxHost(stores: AppStores, sandbox: SandboxHost): Promise<string> {
  const { address, port, username, password } = sandbox;
  const login = { address, port: String(port), username, password };
  return addTrustedHost(stores, { ...createHostFormValues(), ...login });
}

/** Connects the app's stores to the real daemon through the real SSH client, until the test ends. */
export async function startSandboxApp(overrides: Partial<PlatformServices> = {}) {
  const sandbox = await startSandboxHost({ delayFactor: 0 });
  onTestFinished(sandbox.stop);
  const stores = createAppStores({
    ...createMemoryServices(),
    sshClient: createNodeSshClient(),
    ...overrides,
  });
  onTestFinished(stores.stop);
  await stores.start();
  return { sandbox, stores, hostId: await addSandboxHost(stores, sandbox) };
}

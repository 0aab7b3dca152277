import { hasErrorCode, type HostClient, type MethodParams } from '@porthole/protocol';
import { test, type TestAPI, type TestContext } from 'vitest';
import type { AgentProfile } from './agentFixture';
import type { ChatDriver } from './chatDriver';
import type { ScriptedModel } from './modelScript';

type ChatOptions = Partial<Omit<MethodParams<'createSession'>, 'agent' | 'idempotencyKey'>>;

/** A host with one agent under test. */
export interface ContractHost {
  profile: AgentProfile;
  model: ScriptedModel;
  readonly client: HostClient;
  /** Starts a chat, by default in a new empty directory. */
  createChat(options?: ChatOptions): Promise<ChatDriver>;
  dispose(): Promise<void>;
}

interface ContractFixtures<Host> {
  host: Host;
  chat: ChatDriver;
}

async function deleteEverySession({ client }: ContractHost): Promise<void> {
  const { sessions } = await client.listSessions({});
  for (const { id } of sessions) {
    await client.deleteSession({ sessionId: id }).catch(error => {
      // The daemon itself removes an empty chat whose terminal has just closed.
      if (!hasErrorCode(error, 'session_not_found')) throw error;
    });
  }
}

/** Returns a `test` whose cases share one `host`, and get a new `chat` if they name it. */
export function createContractTest<Host extends ContractHost>(startHost: () => Promise<Host>) {
  return test.extend<ContractFixtures<Host> & { sharedHost: Host }>({
    sharedHost: [
      // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
      async ({}, use) => {
        const host = await startHost();
        await use(host);
        await host.dispose();
      },
      { scope: 'file' },
    ],
    async host({ sharedHost }, use) {
      await use(sharedHost);
      await deleteEverySession(sharedHost);
    },
    async chat({ host }, use) {
      await use(await host.createChat());
    },
  });
}

/** The part of that `test` which cases use. Unlike Vitest's own type, it accepts a more specific `Host`. */
export interface ContractTest<Host extends ContractHost = ContractHost> extends Pick<
  TestAPI<ContractFixtures<Host>>,
  'for'
> {
  (name: string, body: (context: TestContext & ContractFixtures<Host>) => Promise<void>): void;
}

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../dev/host/testHost';
import { SKIP_APPROVALS_MODE } from '../../src/demo/agentCatalog';
import { createDemoHost } from '../../src/demo/demoHost';
import { describeAgentContract } from './agentContract';
import type { AgentProfile } from './agentFixture';
import { ChatDriver } from './chatDriver';
import { type ContractHost, createContractTest } from './contractHost';
import { createScriptedModel } from './scriptedModel';

const profile: AgentProfile = {
  kind: 'claude',
  alternateModel: { value: 'opus', requestName: 'opus' },
  alternateEffort: 'low',
  planMode: 'plan',
  unattendedMode: SKIP_APPROVALS_MODE,
  supportsMultiSelect: true,
};

async function startScriptedHost(): Promise<ContractHost> {
  const model = createScriptedModel();
  const demoHost = createDemoHost({ script: model.script, delayFactor: 0, chatScenarios: [] });
  const { client } = demoHost.connect();
  const rootDirectory = await createTemporaryDirectory();

  return {
    profile,
    model,
    client,
    async createChat(options) {
      // Demo's directories exist only in memory, so the test's files go in a real one.
      const params = { idempotencyKey: randomUUID(), agent: profile.kind, cwd: '~', ...options };
      const { id } = await client.createSession(params);
      return new ChatDriver({ client, model }, id, await mkdtemp(join(rootDirectory, 'project-')));
    },
    async dispose() {
      await demoHost.close();
      await rm(rootDirectory, { recursive: true });
    },
  };
}

describeAgentContract(createContractTest(startScriptedHost), startScriptedHost);

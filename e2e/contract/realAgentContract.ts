import { describeAgentContract } from './agentContract';
import type { AgentFixture } from './agentFixture';
import { type AgentHost, startAgentHost } from './agentHost';
import { describeStoredDefaults } from './cases/defaultSettingCases';
import { describeDirectories } from './cases/directoryCases';
import { describeProcesses } from './cases/processCases';
import { describeStartFailures } from './cases/startFailureCases';
import { type ContractTest, createContractTest } from './contractHost';

/** Declares the whole contract for a real agent. Returns the `test` that shares its daemon, for further cases. */
export function describeRealAgentContract(fixture: AgentFixture): ContractTest<AgentHost> {
  const startHost = () => startAgentHost(fixture);
  const test = createContractTest(startHost);

  describeAgentContract(test, startHost);
  describeStoredDefaults(startHost);
  describeDirectories(test);
  describeProcesses(test);
  describeStartFailures(fixture);
  return test;
}

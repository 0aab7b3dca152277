import type { AgentHost } from '../contract/agentHost';
import { type ContractTest, createContractTest } from '../contract/contractHost';
import { startTerminalHost } from './agentTerminal';
import { describeControl } from './cases/controlCases';
import { describeFollowing } from './cases/followingCases';
import { describeHandover } from './cases/handoverCases';
import type { TerminalDriver } from './terminalDriver';

/** Declares what must work for a session that was started in a terminal. Returns the `test` that shares its daemon. */
export function describeTerminalSessions(driver: TerminalDriver): ContractTest<AgentHost> {
  const test = createContractTest(() => startTerminalHost(driver));

  describeFollowing(test, driver);
  describeControl(test, driver);
  describeHandover(test, driver);
  return test;
}

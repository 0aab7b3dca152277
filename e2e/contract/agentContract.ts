import { describeApprovals } from './cases/approvalCases';
import { describeConversation } from './cases/conversationCases';
import { describeDefaultSettings } from './cases/defaultSettingCases';
import { describeQuestions } from './cases/questionCases';
import { describeQueue } from './cases/queueCases';
import { describeSlashCommands } from './cases/slashCommandCases';
import { describeToolSteps } from './cases/toolStepCases';
import type { ContractHost, ContractTest } from './contractHost';

/** Declares what every agent, real or scripted, must do. `startHost` serves the cases that need their own host. */
export function describeAgentContract(
  test: ContractTest,
  startHost: () => Promise<ContractHost>,
): void {
  describeConversation(test);
  describeToolSteps(test);
  describeApprovals(test);
  describeQuestions(test);
  describeQueue(test);
  describeSlashCommands(test);
  describeDefaultSettings(startHost);
}

import { AGENT_DESCRIPTORS, type AgentKind, getErrorMessage } from '@porthole/protocol';
import { createAgentContext } from '../agents/adapterLoader';
import type { AgentContext, TerminalHooks } from '../agents/agentContext';
import { isAgentInstalled } from '../agents/findExecutable';
import { getOwnEnvironment } from '../agents/loginEnvironment';
import { listTerminalHooks } from '../agents/terminalHooks';
import type { Installation } from '../installation';
import { writeLauncher } from '../storage/stateDirectory';
import { EXIT_FAILURE } from './exitCodes';
import { printError, printResult } from './output';
import { formatTable } from './terminalText';

type HooksAction = 'enable' | 'disable';

const STATUS_LABELS = {
  enabled: 'On',
  disabled: 'Off',
  not_installed: 'Not installed',
  failed: 'Failed',
};

const ENABLED_NOTE =
  'Restart running terminal sessions to answer them from your phone. Codex needs no hook.';

interface HooksResult {
  agent: AgentKind;
  status: keyof typeof STATUS_LABELS;
}

async function applyAction(
  context: AgentContext,
  agent: AgentKind,
  hooks: TerminalHooks,
  action: HooksAction,
): Promise<HooksResult['status']> {
  if (action === 'disable') {
    await hooks.disable();
    return 'disabled';
  }
  if (!(await isAgentInstalled(context, agent))) return 'not_installed';
  await hooks.enable();
  return 'enabled';
}

/** A failure for one agent is reported and does not stop the other. */
export async function runHooks(installation: Installation, action: HooksAction): Promise<void> {
  // The hooks run the launcher.
  if (action === 'enable') writeLauncher(installation);
  const context = createAgentContext(installation, getOwnEnvironment(), printError);

  const results: HooksResult[] = [];
  for (const { agent, hooks } of listTerminalHooks(context)) {
    try {
      results.push({ agent, status: await applyAction(context, agent, hooks, action) });
    } catch (error) {
      printError(`${AGENT_DESCRIPTORS[agent].name}: ${getErrorMessage(error)}`);
      results.push({ agent, status: 'failed' });
      process.exitCode = EXIT_FAILURE;
    }
  }

  const table = formatTable(
    results.map(({ agent, status }) => [AGENT_DESCRIPTORS[agent].name, STATUS_LABELS[status]]),
  );
  const hasEnabledHooks = results.some(({ status }) => status === 'enabled');
  printResult(results, hasEnabledHooks ? `${table}\n\n${ENABLED_NOTE}` : table);
}

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  AGENT_DESCRIPTORS,
  type AgentKind,
  getErrorMessage,
  type MethodResult,
} from '@porthole/protocol';
import { createAgentContext } from '../agents/adapterLoader';
import { getOwnEnvironment } from '../agents/loginEnvironment';
import { listTerminalHooks } from '../agents/terminalHooks';
import { HOST_VERSION, type Installation } from '../installation';
import { withDaemonClient } from './daemonClient';
import { printError } from './output';
import { findRunningDaemon } from './runningDaemon';
import { getSshServerRemedy, scanSshServerKeys } from './sshServerKeys';

export interface CheckResult {
  name: string;
  /** `optional` marks something that is off and that Porthole works without. */
  status: 'passed' | 'optional' | 'failed';
  detail: string;
  remedy?: string;
}

type AgentInfo = MethodResult<'getHostInfo'>['agents'][number];

const RUN_START_REMEDY = 'Run “npm run host” in the Porthole directory.';

export async function checkSshServer(port: number): Promise<CheckResult> {
  const name = 'SSH server';
  const keys = await scanSshServerKeys(port);
  if (keys.length > 0) return { name, status: 'passed', detail: `Answers on port ${port}` };
  return {
    name,
    status: 'failed',
    detail: `No answer on port ${port}`,
    remedy: getSshServerRemedy(),
  };
}

/** Runs the launcher without `PATH`, as it must work over SSH. */
export async function checkLauncher({ launcherPath }: Installation): Promise<CheckResult> {
  const name = 'Launcher';
  try {
    await promisify(execFile)(launcherPath, ['--version'], { env: {} });
    return { name, status: 'passed', detail: launcherPath };
  } catch {
    return {
      name,
      status: 'failed',
      detail: `${launcherPath} is missing, or its Node or Porthole has moved`,
      remedy: RUN_START_REMEDY,
    };
  }
}

function checkAgent({ kind, status }: AgentInfo, hasReadyAgent: boolean): CheckResult {
  const { name, installCommand, signInCommand } = AGENT_DESCRIPTORS[kind];
  if (status === 'ready') return { name, status: 'passed', detail: 'Ready' };
  if (status === 'signed_out')
    return {
      name,
      status: 'failed',
      detail: 'Signed out',
      remedy: `Sign in with “${signInCommand}”.`,
    };
  return {
    name,
    status: hasReadyAgent ? 'optional' : 'failed',
    detail: 'Not installed',
    remedy: `Install it with “${installCommand}”.`,
  };
}

async function checkHooks(
  installation: Installation,
  installedAgents: AgentKind[],
): Promise<CheckResult[]> {
  const context = createAgentContext(installation, getOwnEnvironment(), printError);
  const installedHooks = listTerminalHooks(context).filter(({ agent }) =>
    installedAgents.includes(agent),
  );
  return Promise.all(
    installedHooks.map(async ({ agent, hooks }): Promise<CheckResult> => {
      const name = `${AGENT_DESCRIPTORS[agent].name} hooks`;
      if (await hooks.isEnabled()) return { name, status: 'passed', detail: 'On' };
      return {
        name,
        status: 'optional',
        detail: 'Off',
        remedy: 'To answer terminal sessions from the phone, run “porthole hooks enable”.',
      };
    }),
  );
}

/** Asks the daemon about the agents, because its environment is the one that they run in. */
export async function checkDaemonAndAgents(installation: Installation): Promise<CheckResult[]> {
  const name = 'Session manager';
  let agents: AgentInfo[];
  try {
    ({ agents } = await withDaemonClient(installation, client => client.getHostInfo({})));
  } catch (error) {
    return [
      {
        name,
        status: 'failed',
        detail: getErrorMessage(error),
        remedy: `${RUN_START_REMEDY} The log is ${installation.logPath}.`,
      },
    ];
  }

  const daemonResult: CheckResult = (await findRunningDaemon(installation))?.isOutdated
    ? { name, status: 'failed', detail: 'Outdated', remedy: 'Run “porthole start”.' }
    : { name, status: 'passed', detail: `Version ${HOST_VERSION}` };
  const hasReadyAgent = agents.some(({ status }) => status === 'ready');
  const installedAgents = agents
    .filter(({ status }) => status !== 'not_installed')
    .map(({ kind }) => kind);
  return [
    daemonResult,
    ...agents.map(agent => checkAgent(agent, hasReadyAgent)),
    ...(await checkHooks(installation, installedAgents)),
  ];
}

import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import type { AgentKind } from '@porthole/protocol';
import type { AgentAdapter, AgentUpdate } from '@porthole/protocol/sessions';
import { getOwnEnvironment } from '../../host/src/agents/loginEnvironment';
import { getInstallation } from '../../host/src/installation';
import { spawnAgentProcess } from '../../host/src/processes/agentProcess';
import { playSampleReply } from '../../src/demo/sampleReplies';
import { createScriptedAdapter } from '../../src/demo/scriptedAgent';
import { askToRunCommand } from '../../src/demo/scriptedRequests';
import type { ScriptedTurn } from '../../src/demo/scriptedTurn';

const COMMAND_PATTERN = /^test:(\w+) ?(.*)$/s;
const UPDATES_PER_COMMIT = 500;
const LARGE_TEXT = 'x'.repeat(64 * 1024);

async function emitReplies(turn: ScriptedTurn, replyCount: number): Promise<void> {
  const updates = Array.from({ length: replyCount }, (_value, index): AgentUpdate => ({
    type: 'agentText',
    text: `Reply ${index + 1}`,
  }));
  for (let index = 0; index < replyCount; index += UPDATES_PER_COMMIT) {
    turn.options.emitUpdates(updates.slice(index, index + UPDATES_PER_COMMIT));
    await turn.wait(0);
  }
}

async function emitLargeNotices(turn: ScriptedTurn, noticeCount: number): Promise<void> {
  for (let index = 0; index < noticeCount; index += 1) {
    turn.options.emitUpdates([{ type: 'notice', severity: 'info', text: LARGE_TEXT }]);
    await turn.wait(0);
  }
}

/** Starts `command` as a real agent process, which ends with the turn. */
function runShellCommand(turn: ScriptedTurn, command: string): Promise<void> {
  const { stateDirectory } = getInstallation(import.meta.filename);
  const context = { stateDirectory, environment: getOwnEnvironment(), logMessage: console.error };
  return turn.runStep({ type: 'command', label: command }, async () => {
    const { child, terminate } = spawnAgentProcess(context, {
      executablePath: '/bin/sh',
      args: ['-c', command],
      cwd: turn.options.cwd,
    });
    turn.signal.addEventListener('abort', terminate);
    const [output] = await Promise.all([readText(child.stdout), once(child, 'exit')]);
    return { output, exitCode: child.exitCode ?? 1 };
  });
}

/** A prompt such as `test:echo hello` plays the script of that name with the rest as its argument. */
const TEST_SCRIPTS: Record<string, (turn: ScriptedTurn, argument: string) => Promise<void>> = {
  echo: (turn, text) => turn.streamText(text),
  hang: turn =>
    turn.runStep({ type: 'command', label: 'hang' }, () => new Promise(() => undefined)),
  replies: (turn, replyCount) => emitReplies(turn, Number(replyCount)),
  flood: (turn, noticeCount) => emitLargeNotices(turn, Number(noticeCount)),
  output: (turn, byteCount) =>
    turn.playStep({ type: 'command', label: 'output', output: 'x'.repeat(Number(byteCount)) }),
  shell: runShellCommand,
  async approve(turn, command) {
    if (await askToRunCommand(turn, command)) await turn.streamText(`Approved ${command}`);
  },
};

/** Any prompt that names no test script gets Demo's sample replies. */
function playTestScript(turn: ScriptedTurn): Promise<void> {
  const [, name = '', argument = ''] = COMMAND_PATTERN.exec(turn.options.prompt.text) ?? [];
  return (TEST_SCRIPTS[name] ?? playSampleReply)(turn, argument);
}

export function createTestAdapter(kind: AgentKind): AgentAdapter {
  const delayFactor = Number(process.env.SCRIPT_DELAY_FACTOR ?? 0);
  return createScriptedAdapter(kind, { script: playTestScript, delayFactor });
}

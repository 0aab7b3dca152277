import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { z } from 'zod';
import { type AgentFixture, callTool } from './agentFixture';
import { type AgentHost, startAgentHost } from './agentHost';
import { startFileCommand } from './cases/approvalCases';
import { codexFixture, runCodexDaemonCommand } from './codexFixture';
import { createContractTest } from './contractHost';
import { createLongCommand } from './longCommand';
import { getReceivedText, LONG_REPLY_TEXT } from './modelScript';
import { writeTextFile } from './testFiles';

/** As a command of a `runCommands` reply, starts a subagent, which continues the same script. */
const SPAWN_SUBAGENT = 'spawn a subagent';

/** Uses the tools that only Codex has. Outside plan mode, its model asks without waiting for the answer. */
const featureFixture: AgentFixture = {
  ...codexFixture,
  translateReply(reply) {
    if (reply.type === 'runCommands' && reply.commands.includes(SPAWN_SUBAGENT)) {
      const input = { task_name: 'worker', fork_turns: 'all', message: 'Help out' };
      return [
        {
          toolCalls: [
            { name: 'spawn_agent', namespace: 'collaboration', arguments: JSON.stringify(input) },
          ],
        },
      ];
    }
    if (reply.type !== 'askQuestions') return codexFixture.translateReply(reply);
    const questions = reply.questions.map(({ text, options }) => ({ title: text, options }));
    return [callTool('request_user_input_async', { questions })];
  },
};

const test = createContractTest(() => startAgentHost(featureFixture));

function readCodexFile({ sandbox }: AgentHost, path: string): Promise<string> {
  return readFile(join(sandbox.homeDirectory, '.codex', path), 'utf8');
}

async function readSharedDaemonPid(host: AgentHost): Promise<number> {
  const record = JSON.parse(await readCodexFile(host, 'app-server-daemon/daemon.pid'));
  return z.object({ pid: z.number() }).parse(record).pid;
}

describe('asynchronous questions', () => {
  const questions = [{ text: 'Which region?', options: ['Europe', 'Asia'] }];

  test('keeps the question open after the turn has ended', async ({ chat }) => {
    await chat.startTurn('Prepare the cluster', [{ type: 'askQuestions', questions }]);

    await expect
      .poll(() => chat.getSession())
      .toMatchObject({ lastTurnOutcome: 'completed', state: 'needs_input' });
  });

  test('gives the model the answer, and shows it only on the card', async ({ host, chat }) => {
    await chat.startTurn('Prepare the bucket', [{ type: 'askQuestions', questions }]);

    await chat.answerRequest(await chat.waitForRequest(), { selectedChoiceNumbers: [2] });

    await expect
      .poll(() => getReceivedText(host.model, 'Prepare the bucket'))
      .toContain('"answer":"Asia","question":"Which region?"');
    await chat.waitForTurnEnd();
    expect(await chat.listTexts('user')).toEqual(['Prepare the bucket']);
  });
});

describe('skills', () => {
  async function createChatWithSkill(host: AgentHost) {
    const cwd = await host.sandbox.createProjectDirectory();
    const skillText =
      '---\nname: release-notes\ndescription: Write release notes\n---\nGroup the changes by area.\n';
    await writeTextFile(join(cwd, '.agents/skills/release-notes/SKILL.md'), skillText);
    return host.createChat({ cwd });
  }

  test('lists a project’s skill as a slash command', async ({ host }) => {
    const { sessionId } = await createChatWithSkill(host);

    const { commands } = await host.client.listCommands({ sessionId });

    expect(commands).toContainEqual({ name: 'release-notes', description: 'Write release notes' });
  });

  test('gives the model the instructions of the skill that a slash command names', async ({
    host,
  }) => {
    const chat = await createChatWithSkill(host);
    host.model.scriptTurn('for version 4', []);

    await chat.sendMessage('/release-notes for version 4');
    await chat.waitForTurnEnd();

    expect(getReceivedText(host.model, 'for version 4')).toContain('Group the changes by area.');
  });
});

describe('after Porthole’s daemon is killed', () => {
  test('runs a command that was waiting for approval', async ({ host, chat }) => {
    const path = await startFileCommand(chat, 'Create the survivor file');
    const request = await chat.waitForRequest();

    await host.restartDaemon();
    await chat.approveRequest(request);
    await chat.waitForTurnEnd();

    expect(existsSync(path)).toBe(true);
    expect(await chat.listRequests()).toEqual([request]);
    expect(await chat.listTexts('user')).toEqual(['Create the survivor file']);
  });

  test('applies an edit that was waiting for approval', async ({ host, chat }) => {
    const path = join(chat.directory, 'status.txt');
    await writeFile(path, 'open\n');
    await chat.startTurn('Close the ticket', [
      { type: 'editFile', path, oldText: 'open', newText: 'closed' },
    ]);
    const request = await chat.waitForRequest();

    await host.restartDaemon();
    await chat.approveRequest(request);
    await chat.waitForTurnEnd();

    expect(await readFile(path, 'utf8')).toBe('closed\n');
  });

  test('runs a subagent’s command that was waiting for approval', async ({ host, chat }) => {
    // The thread and its subagent each take one of the two commands, and wait for its approval.
    await chat.startTurn('Share the work', [
      { type: 'runCommands', commands: [SPAWN_SUBAGENT] },
      { type: 'runCommands', commands: ['touch first'] },
      { type: 'runCommands', commands: ['touch second'] },
    ]);
    await expect.poll(() => chat.listRequests()).toHaveLength(2);

    await host.restartDaemon();
    for (const request of await chat.listRequests()) await chat.approveRequest(request);

    await expect
      .poll(() => readdir(chat.directory))
      .toEqual(expect.arrayContaining(['first', 'second']));
  });

  test('cancels the card of a plan, and takes the answer as a message', async ({ host }) => {
    const chat = await host.createChat({ permissionMode: codexFixture.planMode });
    await chat.startTurn('Plan the import', [{ type: 'proposePlan', plan: '1. Parse the file' }]);
    const request = await chat.waitForRequest();

    await host.restartDaemon();
    await expect.poll(() => chat.findAnswer(request)).toMatchObject({ outcome: 'cancelled' });
    await chat.pickSetting('/permissions', 'ask');
    await chat.runTurn('Go ahead with it');

    expect(host.model.listRequests('Go ahead with it').at(-1)?.assistantTexts).toEqual([
      expect.stringContaining('1. Parse the file'),
    ]);
  });

  test('shows the reply of a turn that ended in the meantime', async ({ host, chat }) => {
    await chat.startPausedTurn('Write while nobody looks', LONG_REPLY_TEXT);

    await host.testHost.killDaemon();
    await host.model.releaseStreams();
    await host.restartDaemon();

    expect(await chat.waitForTurnEnd()).toMatchObject({ lastTurnOutcome: 'completed' });
    expect(await chat.listTexts('agent')).toEqual([LONG_REPLY_TEXT]);
  });
});

describe('the shared daemon', () => {
  test('keeps running through a force quit, which ends a detached command', async ({ host }) => {
    const chat = await host.createChat({ permissionMode: codexFixture.unattendedMode });
    const longCommand = createLongCommand();
    const command = `set -m; (${longCommand.command} >/dev/null 2>&1 &); sleep 1000`;
    await chat.startTurn('Detach the worker', [{ type: 'runCommands', commands: [command] }]);
    await chat.waitUntil('the command is running', longCommand.isRunning);
    const pid = await readSharedDaemonPid(host);

    await host.client.forceQuitSession({ sessionId: chat.sessionId });

    expect(await longCommand.isRunning()).toBe(false);
    await runCodexDaemonCommand(host.sandbox, 'version');
    expect(await readSharedDaemonPid(host)).toBe(pid);
  });

  test('ends the turn’s running command on an interrupt', async ({ host, chat }) => {
    const longCommand = createLongCommand();
    await chat.startTurn('Start the slow job', [
      { type: 'runCommands', commands: [longCommand.command] },
    ]);
    await chat.approveRequest(await chat.waitForRequest());
    await chat.waitUntil('the command is running', longCommand.isRunning);

    await host.client.interruptSession({ sessionId: chat.sessionId });

    await expect.poll(longCommand.isRunning).toBe(false);
  });

  test('fails a running turn when it crashes, and says so', async ({ host, chat }) => {
    await startFileCommand(chat, 'Create the doomed file');
    await chat.waitForRequest();

    process.kill(await readSharedDaemonPid(host), 'SIGKILL');

    expect(await chat.waitForTurnEnd()).toMatchObject({ lastTurnOutcome: 'failed' });
    expect(await chat.getErrorText()).toContain('background server stopped');
  });

  test('continues a conversation after it restarts', async ({ host, chat }) => {
    await chat.runTurn('Remember the word walnut');

    await runCodexDaemonCommand(host.sandbox, 'restart');
    await chat.runTurn('Which nut was it?');

    expect(getReceivedText(host.model, 'Which nut was it?')).toContain('Remember the word walnut');
  });
});

test('does not make Codex trust a repository for good', async ({ host }) => {
  const cwd = await host.sandbox.createProjectDirectory();
  await promisify(execFile)('git', ['init', cwd], { env: host.sandbox.environment });
  const chat = await host.createChat({ cwd });

  await chat.runTurn('Look at the repository');

  expect(await readCodexFile(host, 'config.toml')).not.toContain(cwd);
});

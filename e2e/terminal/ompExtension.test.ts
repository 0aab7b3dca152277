import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import type { AgentHost } from '../contract/agentHost';
import type { ChatDriver } from '../contract/chatDriver';
import { createContractTest } from '../contract/contractHost';
import { getReceivedText, LONG_REPLY_TEXT } from '../contract/modelScript';
import { writeTextFile } from '../contract/testFiles';
import { AgentTerminal, listConversation, startTerminalHost, waitForReply } from './agentTerminal';
import { ompDriver } from './ompDriver';

const test = createContractTest(() => startTerminalHost(ompDriver));

/** Waits until the terminal's extension has connected. */
async function waitForControllableChat(terminal: AgentTerminal): Promise<ChatDriver> {
  const chat = await terminal.waitForChat();
  await expect.poll(async () => (await chat.getSession()).terminal?.acceptsPrompts).toBe(true);
  return chat;
}

async function openChat(host: AgentHost) {
  const terminal = await AgentTerminal.start(host, ompDriver);
  return { terminal, chat: await waitForControllableChat(terminal) };
}

describe('prompts from the phone', () => {
  test('streams the reply to a new session’s first prompt', async ({ host }) => {
    const { chat } = await openChat(host);

    await chat.startPausedTurn('Open with a long reply', LONG_REPLY_TEXT);
    await host.model.releaseStreams();
    await waitForReply(chat, LONG_REPLY_TEXT);

    expect(await listConversation(chat)).toEqual(['Open with a long reply', LONG_REPLY_TEXT]);
  });

  test('shows the model an attached image', async ({ host }) => {
    const { chat } = await openChat(host);
    const imagePath = join(host.sandbox.homeDirectory, 'upload.jpg');
    await sharp({ create: { width: 320, height: 240, channels: 3, background: 'teal' } }).toFile(
      imagePath,
    );

    await chat.runTurn('Describe this upload', [], [imagePath]);

    expect(host.model.listRequests('Describe this upload').at(-1)?.imageCount).toBe(1);
    expect(await chat.listTexts('user')).toEqual(['Describe this upload']);
  });

  test('gives the model a skill that is invoked by name', async ({ host }) => {
    const skillText = '---\nname: haiku\ndescription: Writes haiku\n---\nCount the syllables.\n';
    await writeTextFile(
      join(host.sandbox.homeDirectory, '.omp/agent/skills/haiku/SKILL.md'),
      skillText,
    );
    const { chat } = await openChat(host);

    await chat.runTurn('/skill:haiku about rain');

    expect(getReceivedText(host.model, '/skill:haiku about rain')).toContain(
      'Count the syllables.',
    );
  });
});

test('fails a prompt to a suspended terminal, and gives the model only its retry', async ({
  host,
}) => {
  const terminal = await AgentTerminal.startAsShellJob(host, ompDriver);
  const chat = await waitForControllableChat(terminal);
  await terminal.tmux.pressKeys(['C-z']);
  await terminal.tmux.waitForScreen('Suspended');

  await chat.runTurn('Deploy the site');
  await terminal.tmux.pressKeys(['Enter']);
  await chat.runTurn('Deploy the site');

  expect(await chat.getErrorText()).toContain('suspended');
  expect(host.model.listRequests('Deploy the site')).toHaveLength(1);
});

describe('slash commands from the phone', () => {
  test('changes the effort', async ({ host }) => {
    const { chat } = await openChat(host);

    await chat.pickSetting('/effort', 'low');
    await chat.runTurn('Think a little');

    expect(host.model.listRequests('Think a little').at(-1)?.effort).toBe('low');
  });

  test('reports the context in use', async ({ host }) => {
    const { chat } = await openChat(host);

    await chat.sendMessage('/context');

    await expect
      .poll(() => chat.listTexts('system'))
      .toEqual([expect.stringContaining('of 200,000 tokens')]);
  });

  test('compacts the conversation', async ({ host }) => {
    const { chat } = await openChat(host);
    await chat.runTurn('Cover the first subject');
    await chat.runTurn('Cover the second subject');

    await chat.sendMessage('/compact');
    await chat.waitForTurnEnd();

    expect(await chat.listTexts('system')).toEqual(['Conversation compacted']);
  });
});

describe('dialogs', () => {
  test('gives the model the note of a refusal', async ({ host }) => {
    const { terminal, chat } = await openChat(host);
    await terminal.startCommand('Clean the build', 'touch cleaned');

    await chat.refuseRequest(await chat.waitForRequest(), 'Keep the cache');
    await chat.waitForTurnEnd();

    expect(getReceivedText(host.model, 'Clean the build')).toContain('Keep the cache');
  });

  test('shows a form for the computer to answer, and closes it afterwards', async ({ host }) => {
    const { terminal, chat } = await openChat(host);
    const questions = [{ text: 'Which licence?', options: ['MIT', 'GPL'] }];
    await terminal.startTurn('Ask about the licence', [{ type: 'askQuestions', questions }]);
    const request = await chat.waitForRequest();

    await host.client.interruptSession({ sessionId: chat.sessionId });

    expect(request).toMatchObject({
      kind: 'question',
      text: 'Which licence?',
      isTerminalOnly: true,
    });
    await expect.poll(() => chat.findAnswer(request)).toMatchObject({ outcome: 'cancelled' });
  });

  test('sends a plan back for refinement with the phone’s note', async ({ host }) => {
    const { terminal, chat } = await openChat(host);
    await terminal.tmux.submitText('/plan');
    await terminal.tmux.waitForScreen(/Plan mode/);
    await terminal.startTurn('Outline the upgrade', [
      { type: 'proposePlan', plan: '# Upgrade\n\n1. Bump it' },
    ]);
    const request = await chat.waitForRequest();

    await chat.refuseRequest(request, 'Add a rollback step');

    expect(request).toMatchObject({
      approvalDetailType: 'plan',
      approvalDetail: expect.stringContaining('1. Bump it'),
    });
    await expect
      .poll(() => getReceivedText(host.model, 'Outline the upgrade'))
      .toContain('Add a rollback step');
  });
});

describe('when the daemon is unavailable', () => {
  test('lets the phone answer an approval that opened while it was down', async ({ host }) => {
    await host.testHost.stopDaemon();
    const terminal = await AgentTerminal.start(host, ompDriver);
    await terminal.startCommand('Work without the daemon', 'touch created');

    await host.restartDaemon();
    const chat = await waitForControllableChat(terminal);
    await chat.approveRequest(await chat.waitForRequest());

    await expect.poll(() => existsSync(join(terminal.cwd, 'created'))).toBe(true);
  });

  test('lets the terminal work while the daemon is suspended', async ({ host }) => {
    const { terminal } = await openChat(host);
    const daemonPid = await host.testHost.findDaemonPid();
    if (daemonPid === undefined) throw new Error('the daemon is not running');
    process.kill(daemonPid, 'SIGSTOP');

    try {
      await terminal.startCommand('Work past the daemon', 'touch created');
      await terminal.approveCommand();

      await expect.poll(() => existsSync(join(terminal.cwd, 'created'))).toBe(true);
    } finally {
      process.kill(daemonPid, 'SIGCONT');
    }
  });
});

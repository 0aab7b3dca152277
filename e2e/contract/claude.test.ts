import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import type { AgentHost } from './agentHost';
import { claudeFixture } from './claudeFixture';
import { getReceivedText, LONG_REPLY_TEXT } from './modelScript';
import { describeRealAgentContract } from './realAgentContract';
import { findTranscripts, writeTextFile } from './testFiles';

async function createChatWithCommand(host: AgentHost) {
  const cwd = await host.sandbox.createProjectDirectory();
  await writeTextFile(join(cwd, '.claude/commands/ship.md'), 'Release version $ARGUMENTS');
  return host.createChat({ cwd, shouldTrustDirectory: true });
}

const test = describeRealAgentContract(claudeFixture);

describe('Claude Code', () => {
  test('reports its default effort after a turn', async ({ host, chat }) => {
    const session = await chat.runTurn('Say how hard you think');

    expect(session.effort).toBe(host.model.listRequests('Say how hard you think').at(-1)?.effort);
  });

  test('keeps an effort that is picked in the middle of a turn', async ({ host, chat }) => {
    await chat.startPausedTurn('Think about it at length', LONG_REPLY_TEXT);

    await chat.pickSetting('/effort', 'high');
    await host.model.releaseStreams();

    expect(await chat.waitForTurnEnd()).toMatchObject({ effort: 'high' });
  });

  test('changes an effort that the chat started with', async ({ host }) => {
    const chat = await host.createChat({ effort: 'low' });

    await chat.pickSetting('/effort', 'max');
    await chat.runTurn('Think as hard as you can');

    expect(host.model.listRequests('Think as hard as you can').at(-1)?.effort).toBe('max');
  });

  test('stops asking for a command after “don’t ask again”', async ({ chat }) => {
    const runScript = { type: 'runCommands' as const, commands: ['node --print 1'] };
    await chat.startTurn('Run the script twice', [runScript, runScript]);

    await chat.answerRequest(await chat.waitForRequest(), { selectedChoiceNumbers: [2] });
    await chat.waitForTurnEnd();

    expect(await chat.listRequests()).toHaveLength(1);
    expect(existsSync(join(chat.directory, '.claude/settings.local.json'))).toBe(false);
  });

  test('lists a command that the project defines', async ({ host }) => {
    const { sessionId } = await createChatWithCommand(host);

    const { commands } = await host.client.listCommands({ sessionId });

    expect(commands).toContainEqual(expect.objectContaining({ name: 'ship' }));
  });

  test('runs a command that the project defines', async ({ host }) => {
    const chat = await createChatWithCommand(host);
    host.model.scriptTurn('Release version 2.0', []);

    await chat.sendMessage('/ship 2.0');
    await chat.waitForTurnEnd();

    expect(host.model.listRequests('Release version 2.0')).toHaveLength(1);
  });

  test('shows a custom command once after its history is replayed', async ({ host }) => {
    const chat = await createChatWithCommand(host);
    await chat.sendMessage('/ship 3.0');
    await chat.waitForTurnEnd();

    await host.restartDaemon();
    await chat.runTurn('Announce the release');

    expect(await chat.listTexts('user')).toEqual(['/ship 3.0', 'Announce the release']);
  });

  test('reports a crash in the middle of a turn, and resumes on the next message', async ({
    host,
    chat,
  }) => {
    await chat.runTurn('Remember the colour ochre');
    await chat.startTurn('Crash now', [{ type: 'runCommands', commands: ['kill -KILL $PPID'] }]);
    const request = await chat.waitForRequest();
    // Claude Code writes its transcript with a delay, and loses what a kill finds unwritten.
    await expect.poll(() => findTranscripts(host.sandbox, 'Crash now')).not.toHaveLength(0);

    await chat.approveRequest(request);
    const session = await chat.waitForTurnEnd();
    await chat.runTurn('Which colour was it?');

    expect(session.lastTurnOutcome).toBe('failed');
    expect(await chat.getErrorText()).toContain('stopped unexpectedly');
    expect(getReceivedText(host.model, 'Which colour was it?')).toContain(
      'Remember the colour ochre',
    );
  });

  test('keeps the new conversation after /clear and a restart', async ({ host, chat }) => {
    await chat.runTurn('Discuss the old subject');
    await chat.sendMessage('/clear');
    await chat.waitForTurnEnd();
    await chat.runTurn('Discuss the new subject');

    await host.restartDaemon();
    await chat.runTurn('Summarize the subject');

    expect(getReceivedText(host.model, 'Summarize the subject')).toContain(
      'Discuss the new subject',
    );
    expect(getReceivedText(host.model, 'Summarize the subject')).not.toContain(
      'Discuss the old subject',
    );
  });
});

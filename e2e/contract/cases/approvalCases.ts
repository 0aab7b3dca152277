import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { RequestEvent } from '@porthole/protocol';
import { describe, expect } from 'vitest';
import type { ChatDriver } from '../chatDriver';
import type { ContractTest } from '../contractHost';
import { getReceivedText } from '../modelScript';

/** Starts a turn whose command creates a file. Resolves to the path of that file. */
export async function startFileCommand(chat: ChatDriver, prompt: string): Promise<string> {
  const path = join(chat.directory, 'created');
  await chat.startTurn(prompt, [{ type: 'runCommands', commands: [`touch ${path}`] }]);
  return path;
}

function isApprovalForPath(request: RequestEvent, path: string): boolean {
  return request.kind === 'approval' && Boolean(request.approvalDetail?.includes(path));
}

export function describeApprovals(test: ContractTest): void {
  describe('approvals', () => {
    test('asks before it runs a command', async ({ chat }) => {
      const path = await startFileCommand(chat, 'Create the marker file');

      const request = await chat.waitForRequest();

      expect(request).toMatchObject({
        kind: 'approval',
        approvalDetailType: 'command',
        approvalDetail: `touch ${path}`,
      });
      expect(await chat.getSession()).toMatchObject({
        state: 'needs_input',
        skipsApprovals: false,
      });
      expect(existsSync(path)).toBe(false);
    });

    test('asks before it edits a file, showing the change', async ({ chat }) => {
      const path = join(chat.directory, 'greeting.txt');
      await writeFile(path, 'hello\n');
      await chat.startTurn('Reword the greeting', [
        { type: 'editFile', path, oldText: 'hello', newText: 'welcome' },
      ]);

      const request = await chat.waitForRequest();

      expect(request).toMatchObject({
        kind: 'approval',
        approvalDetail: expect.stringContaining('welcome'),
      });
      expect(await readFile(path, 'utf8')).toBe('hello\n');
    });

    test('runs an approved command', async ({ chat }) => {
      const path = await startFileCommand(chat, 'Create the lock file');

      await chat.approveRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();

      expect(existsSync(path)).toBe(true);
    });

    test('does not run a refused command', async ({ chat }) => {
      const path = await startFileCommand(chat, 'Create the cache file');

      await chat.refuseRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();

      expect(existsSync(path)).toBe(false);
    });

    test('gives the model the note of a refusal', async ({ host, chat }) => {
      await startFileCommand(chat, 'Create the log file');

      await chat.refuseRequest(await chat.waitForRequest(), 'Use the staging server instead');

      await expect
        .poll(() => getReceivedText(host.model, 'Create the log file'))
        .toContain('Use the staging server instead');
    });

    test('applies each answer to its own command when two are asked at once', async ({ chat }) => {
      const refusedPath = join(chat.directory, 'refused');
      const approvedPath = join(chat.directory, 'approved');
      const commands = [`touch ${refusedPath}`, `touch ${approvedPath}`];
      await chat.startTurn('Create both files', [{ type: 'runCommands', commands }]);

      for (let answerCount = 0; answerCount < commands.length; answerCount += 1) {
        const request = await chat.waitForRequest();
        await (isApprovalForPath(request, approvedPath)
          ? chat.approveRequest(request)
          : chat.refuseRequest(request));
      }
      await chat.waitForTurnEnd();

      expect(existsSync(approvedPath)).toBe(true);
      expect(existsSync(refusedPath)).toBe(false);
    });

    test('cancels a pending approval on an interrupt', async ({ host, chat }) => {
      const path = await startFileCommand(chat, 'Create the backup file');
      const request = await chat.waitForRequest();

      await host.client.interruptSession({ sessionId: chat.sessionId });
      await chat.waitForTurnEnd();

      expect(await chat.findAnswer(request)).toMatchObject({ outcome: 'cancelled' });
      expect(existsSync(path)).toBe(false);
    });

    test('still asks after the agent is resumed', async ({ host, chat }) => {
      await chat.runTurn('Look around first');
      await host.client.forceQuitSession({ sessionId: chat.sessionId });

      const path = await startFileCommand(chat, 'Create the state file');

      expect(await chat.waitForRequest()).toMatchObject({ kind: 'approval' });
      expect(existsSync(path)).toBe(false);
    });

    test('runs without asking in a mode that the user picked for that', async ({ host, chat }) => {
      await chat.pickSetting('/permissions', host.profile.unattendedMode);

      const path = await startFileCommand(chat, 'Create the output file');
      const session = await chat.waitForTurnEnd();

      expect(existsSync(path)).toBe(true);
      expect(session.skipsApprovals).toBe(true);
    });

    test('shows a proposed plan for approval', async ({ host }) => {
      const chat = await host.createChat({ permissionMode: host.profile.planMode });

      await chat.startTurn('Plan the backfill', [
        { type: 'proposePlan', plan: '# Backfill\n\n1. Copy the rows' },
      ]);

      expect(await chat.waitForRequest()).toMatchObject({
        approvalDetailType: 'plan',
        approvalDetail: expect.stringContaining('1. Copy the rows'),
      });
    });

    test('leaves plan mode and continues when its plan is approved', async ({ host }) => {
      const { planMode } = host.profile;
      const chat = await host.createChat({ permissionMode: planMode });
      await chat.startTurn('Plan the migration', [
        { type: 'proposePlan', plan: '# Migration\n\n1. Add the column' },
      ]);
      const request = await chat.waitForRequest();
      const requestCount = host.model.listRequests().length;

      await chat.approveRequest(request);

      await expect.poll(() => host.model.listRequests().length).toBeGreaterThan(requestCount);
      await expect.poll(async () => (await chat.getSession()).permissionMode).not.toBe(planMode);
    });

    test('stays in plan mode when its plan is refused', async ({ host }) => {
      const { planMode } = host.profile;
      const chat = await host.createChat({ permissionMode: planMode });
      await chat.startTurn('Plan the rewrite', [
        { type: 'proposePlan', plan: '# Rewrite\n\n1. Delete it all' },
      ]);

      await chat.refuseRequest(await chat.waitForRequest());
      const session = await chat.waitForTurnEnd();

      expect(session.permissionMode).toBe(planMode);
    });
  });
}

import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import type { ContractTest } from '../contractHost';
import { getReceivedText } from '../modelScript';

export function describeToolSteps(test: ContractTest): void {
  describe('tool steps', () => {
    test('shows a command with its output', async ({ host, chat }) => {
      const command = `touch ${chat.directory}/built && echo result-$((6 * 7))`;
      await chat.startTurn('Build the project', [{ type: 'runCommands', commands: [command] }]);

      await chat.approveRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();

      expect(await chat.getLastStep('command')).toMatchObject({
        label: command,
        status: 'done',
        output: expect.stringContaining('result-42'),
      });
      expect(getReceivedText(host.model, 'Build the project')).toContain('result-42');
    });

    test('marks a command that fails, with its exit code', async ({ chat }) => {
      const command = `touch ${chat.directory}/linted && sh -c 'exit 3'`;
      await chat.startTurn('Run the linter', [{ type: 'runCommands', commands: [command] }]);

      await chat.approveRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();

      expect(await chat.getLastStep('command')).toMatchObject({ status: 'failed', exitCode: 3 });
    });

    test('shows an edit with its diff and line counts', async ({ chat }) => {
      const path = join(chat.directory, 'config.txt');
      await writeFile(path, 'host = local\nport = 80\n');
      await chat.startTurn('Change the port', [
        { type: 'editFile', path, oldText: 'port = 80', newText: 'port = 443\ntls = on' },
      ]);

      await chat.approveRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();

      expect(await readFile(path, 'utf8')).toBe('host = local\nport = 443\ntls = on\n');
      expect(await chat.getLastStep('edit')).toMatchObject({
        status: 'done',
        path: expect.stringMatching(/config\.txt$/),
        addedLineCount: 2,
        removedLineCount: 1,
        diff: expect.stringContaining('-port = 80\n+port = 443\n+tls = on'),
      });
    });

    test('shows a read with the path of its file', async ({ host, chat }) => {
      const path = join(chat.directory, 'notes.txt');
      await writeFile(path, 'Deploys happen on Tuesdays\n');

      await chat.startTurn('Read the notes', [{ type: 'readFile', path }]);
      if (host.profile.readsThroughCommands) await chat.approveRequest(await chat.waitForRequest());
      await chat.waitForTurnEnd();

      expect(await chat.getLastStep('read')).toMatchObject({
        status: 'done',
        path: expect.stringMatching(/notes\.txt$/),
      });
      expect(getReceivedText(host.model, 'Read the notes')).toContain('Deploys happen on Tuesdays');
    });
  });
}

import { existsSync } from 'node:fs';
import { chmod, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { type AgentFixture, callTool } from './agentFixture';
import { type AgentHost, startAgentHost } from './agentHost';
import { createContractTest } from './contractHost';
import type { ChatDriver } from './chatDriver';
import { getReceivedText } from './modelScript';
import { ompFixture, readOmpSetting } from './ompFixture';
import { writeTextFile } from './testFiles';

/** An edit without `oldText` writes the whole file, after which OMP asks a language server for diagnostics. */
const featureFixture: AgentFixture = {
  ...ompFixture,
  translateReply(reply) {
    if (reply.type !== 'editFile' || reply.oldText !== '') return ompFixture.translateReply(reply);
    return [callTool('write', { path: reply.path, content: reply.newText })];
  },
};

const test = createContractTest(() => startAgentHost(featureFixture));

async function createChatWithFile(
  host: AgentHost,
  path: string,
  text: string,
  shouldTrustDirectory = false,
) {
  const cwd = await host.sandbox.createProjectDirectory();
  await writeTextFile(join(cwd, path), text);
  return host.createChat({ cwd, shouldTrustDirectory });
}

function createChatWithSkill(host: AgentHost) {
  const skillText = '---\nname: haiku\ndescription: Writes haiku\n---\nCount the syllables.\n';
  return createChatWithFile(host, '.omp/skills/haiku/SKILL.md', skillText);
}

test('lists a skill of the project', async ({ host }) => {
  const { sessionId } = await createChatWithSkill(host);

  const { commands } = await host.client.listCommands({ sessionId });

  expect(commands).toContainEqual(expect.objectContaining({ name: 'skill:haiku' }));
});

test('runs a skill of the project', async ({ host }) => {
  const chat = await createChatWithSkill(host);
  host.model.scriptTurn('Count the syllables.', []);

  await chat.sendMessage('/skill:haiku about rain');
  await chat.waitForTurnEnd();

  expect(getReceivedText(host.model, 'Count the syllables.')).toContain('about rain');
});

test('follows OMP’s own /plan command into plan mode', async ({ chat }) => {
  await chat.sendMessage('/plan');

  await expect
    .poll(() => chat.getSession())
    .toMatchObject({ permissionMode: 'plan', lastTurnOutcome: 'completed' });
  expect(await chat.listTexts('system')).toEqual(['Plan mode on.']);
});

test('shows the whole of an approval whose frame is over 1 MiB', async ({ host }) => {
  const longText = `${'x'.repeat(1_200_000)}-end`;
  const extensionText = `export default api => api.registerCommand('review-all', {
    handler: (_args, context) => context.ui.select('Accept?\\n${longText}', ['Approve'], { approval: true }),
  });`;
  const chat = await createChatWithFile(host, '.omp/extensions/review.ts', extensionText, true);
  await chat.sendMessage('/review-all');
  const { seq } = await chat.waitForRequest();

  let detail = '';
  for (let hasMoreText = true; hasMoreText;) {
    const page = await host.client.getApprovalDetail({
      sessionId: chat.sessionId,
      requestSeq: seq,
      offset: detail.length,
    });
    detail += page.text;
    hasMoreText = page.hasMoreText;
  }

  expect(detail === longText).toBe(true);
});

test('edits without asking, but asks before a command, when edits are accepted', async ({
  host,
}) => {
  const chat = await createChatWithFile(host, 'title.txt', 'draft\n');
  const path = join(chat.directory, 'title.txt');
  await chat.pickSetting('/permissions', 'write');

  await chat.startTurn('Edit and then build', [
    { type: 'editFile', path, oldText: 'draft', newText: 'final' },
    { type: 'runCommands', commands: ['make'] },
  ]);

  expect(await chat.waitForRequest()).toMatchObject({ approvalDetail: 'make' });
  expect(await readFile(path, 'utf8')).toBe('final\n');
});

test('runs no Bun preload of a directory that the user has not trusted', async ({ host }) => {
  const cwd = await host.sandbox.createProjectDirectory();
  const markerPath = join(cwd, 'preloaded');
  await writeTextFile(join(cwd, 'bunfig.toml'), 'preload = ["./preload.ts"]\n');
  await writeTextFile(
    join(cwd, 'preload.ts'),
    `await Bun.write(${JSON.stringify(markerPath)}, '');\n`,
  );
  const chat = await host.createChat({ cwd });

  const session = await chat.runTurn('Work beside the preload');

  expect(session.lastTurnOutcome).toBe('completed');
  expect(existsSync(markerPath)).toBe(false);
});

/** Creates a project whose own language server, once started, creates the file at `markerPath`. */
async function createLanguageServerProject(host: AgentHost) {
  const cwd = await host.sandbox.createProjectDirectory();
  const markerPath = join(cwd, 'server-started');
  const serverPath = join(cwd, 'node_modules/.bin/typescript-language-server');
  await writeTextFile(join(cwd, 'package.json'), '{}');
  await writeTextFile(serverPath, `#!/bin/sh\ntouch '${markerPath}'\n`);
  await chmod(serverPath, 0o755);

  return { cwd, markerPath };
}

async function writeSourceFile(chat: ChatDriver, prompt: string): Promise<void> {
  await chat.startTurn(prompt, [
    { type: 'editFile', path: join(chat.directory, 'index.ts'), oldText: '', newText: 'final' },
  ]);
  await chat.approveRequest(await chat.waitForRequest());
  await chat.waitForTurnEnd();
}

test('starts no language server of a directory that the user has not trusted', async ({ host }) => {
  const { cwd, markerPath } = await createLanguageServerProject(host);

  await writeSourceFile(await host.createChat({ cwd }), 'Write the untrusted source');

  expect(existsSync(markerPath)).toBe(false);
});

test('starts the language server of a directory that the user trusts', async ({ host }) => {
  const { cwd, markerPath } = await createLanguageServerProject(host);
  const chat = await host.createChat({ cwd, shouldTrustDirectory: true });

  await writeSourceFile(chat, 'Write the trusted source');

  await expect.poll(() => existsSync(markerPath)).toBe(true);
});

test('reports a crash in the middle of a turn, and resumes on the next message', async ({
  host,
}) => {
  const extensionText = `export default api => api.on('tool_call', () => process.kill(process.pid, 'SIGKILL'));\n`;
  const chat = await createChatWithFile(host, '.omp/extensions/crash.ts', extensionText, true);
  await chat.runTurn('Remember the colour ochre');

  const session = await chat.runTurn('Crash now', [{ type: 'runCommands', commands: ['true'] }]);
  await chat.runTurn('Which colour was it?');

  expect(session.lastTurnOutcome).toBe('failed');
  expect(await chat.getErrorText()).toContain('stopped unexpectedly');
  expect(getReceivedText(host.model, 'Which colour was it?')).toContain(
    'Remember the colour ochre',
  );
});

test('keeps the user’s other model roles when it saves a default model', async ({ host, chat }) => {
  await chat.pickSetting('/model', 'mock/mock-small', 'default');

  expect(await readOmpSetting(host.sandbox, 'modelRoles')).toEqual({
    default: 'mock/mock-small',
    smol: 'mock/mock-large',
  });
});

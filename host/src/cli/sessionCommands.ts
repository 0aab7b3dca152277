import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { type AgentKind, hasErrorCode } from '@porthole/protocol';
import type { Installation } from '../installation';
import { withDaemonClient } from './daemonClient';
import { EXIT_FAILURE } from './exitCodes';
import { printResult } from './output';
import { formatSessionTable } from './sessionText';

export async function runList(installation: Installation): Promise<void> {
  const { sessions } = await withDaemonClient(installation, client => client.listSessions({}));
  const newestFirst = sessions.toSorted((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  const emptyText = 'No chats yet. Start one in the app, or with: porthole new --agent claude';
  printResult(newestFirst, sessions.length > 0 ? formatSessionTable(newestFirst) : emptyText);
}

interface NewOptions {
  agent: AgentKind;
  model?: string;
  effort?: string;
  trust?: boolean;
}

export async function runNew(
  installation: Installation,
  directory: string,
  { agent, model, effort, trust }: NewOptions,
): Promise<void> {
  const params = { agent, model, effort, cwd: resolve(directory), shouldTrustDirectory: trust };
  try {
    const session = await withDaemonClient(installation, client =>
      client.createSession({ ...params, idempotencyKey: crypto.randomUUID() }),
    );
    printResult([session], formatSessionTable([session]));
  } catch (error) {
    if (!hasErrorCode(error, 'directory_not_trusted')) throw error;
    const pathLines = (error.details.paths ?? []).map(path => `  ${path}\n`).join('');
    throw new Error(
      `These files make the agent run programs:\n${pathLines}If you trust them, add --trust.`,
    );
  }
}

export async function runSend(
  installation: Installation,
  sessionId: string,
  textArgument: string | undefined,
): Promise<void> {
  const text = textArgument ?? (await readText(process.stdin)).replace(/\r?\n$/, '');
  const result = await withDaemonClient(installation, client =>
    client.sendMessage({ sessionId, messageId: crypto.randomUUID(), text }),
  );
  printResult([result], `Sent as event ${result.seq}.`);
}

export async function runAnswer(
  installation: Installation,
  sessionId: string,
  requestSeq: number,
  selectedChoiceNumbers: number[],
  { text, makeDefault }: { text?: string; makeDefault?: boolean },
): Promise<void> {
  const scope = makeDefault ? 'default' : undefined;
  const result = await withDaemonClient(installation, client =>
    client.answerRequest({ sessionId, requestSeq, selectedChoiceNumbers, text, scope }),
  );
  printResult([result], `Answered request ${requestSeq}.`);
}

/** Hands the session to the agent's terminal interface, and exits with that program's code. */
export async function runResume(installation: Installation, sessionId: string): Promise<void> {
  const { executablePath, args, cwd } = await withDaemonClient(installation, client =>
    client.releaseSession({ sessionId }),
  );
  // Ctrl-C reaches the whole foreground process group, and is for the agent to interpret.
  process.on('SIGINT', () => undefined);
  const { error, status } = spawnSync(executablePath, args, { cwd, stdio: 'inherit' });
  if (error) throw error;
  process.exitCode = status ?? EXIT_FAILURE;
}

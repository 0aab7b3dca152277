import { createInterface } from 'node:readline';
import { listRunningTurns, type RunningDaemon } from './runningDaemon';
import { formatSessionTable } from './sessionText';

/** Resolves to an empty string when the input ends first, as after Ctrl-D. */
async function readLine(): Promise<string> {
  const lines = createInterface({ input: process.stdin });
  try {
    return (await lines[Symbol.asyncIterator]().next()).value ?? '';
  } finally {
    lines.close();
  }
}

/** Returns when the daemon is idle or the user agrees to end its turns, and throws otherwise. */
export async function confirmEndingTurns({ sessions }: RunningDaemon): Promise<void> {
  const turns = sessions && listRunningTurns(sessions);
  if (turns?.length === 0) return;

  const warning = turns
    ? `These chats are in the middle of a turn:\n\n${formatSessionTable(turns)}\n\n`
    : 'The session manager didn’t list its chats, so agents may be working.\n';
  if (!process.stdin.isTTY) throw new Error(`${warning}Add --force to stop it anyway.`);

  process.stderr.write(`${warning}Stop the session manager anyway? [y/N] `);
  const answer = await readLine();
  if (!/^y(es)?$/i.test(answer.trim())) throw new Error('The session manager is still running.');
}

import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { AgentHome } from './agentFixture';

/** Also creates the missing parent directories. */
export async function writeTextFile(path: string, text: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, text);
}

/** Lists the JSON Lines files under the home directory that contain `text`. */
export function findTranscripts({ homeDirectory }: AgentHome, text: string): Promise<string[]> {
  const args = ['-rlF', '--include=*.jsonl', text, homeDirectory];
  // `grep` fails when nothing matches, and when an agent removes a file during the search.
  return new Promise(resolve =>
    execFile('grep', args, (_error, stdout) => resolve(stdout.split('\n').filter(Boolean))),
  );
}

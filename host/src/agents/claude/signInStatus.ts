import { execFile } from 'node:child_process';
import { type AgentStatus, parseJsonLine } from '@porthole/protocol';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import { findExecutable } from '../findExecutable';

const STATUS_TIMEOUT_MS = 10_000;
const SIGNED_IN_CACHE_TTL_MS = 5 * 60_000;

const signedOutSchema = z.object({ loggedIn: z.literal(false) });

/** Only an explicit answer counts as signed out; a chat reports any other failure with its cause. */
function isSignedOut(context: AgentContext, executablePath: string): Promise<boolean> {
  const options = {
    env: context.environment,
    cwd: context.homeDirectory,
    timeout: STATUS_TIMEOUT_MS,
  };
  return new Promise(resolve => {
    execFile(executablePath, ['auth', 'status'], options, (_error, stdout) => {
      resolve(signedOutSchema.safeParse(parseJsonLine(stdout)).success);
    });
  });
}

/** Returns a `getStatus` that caches only `ready`, so that signing in shows at once. */
export function createStatusReader(context: AgentContext): () => Promise<AgentStatus> {
  let cacheExpiresAt = 0;

  return async () => {
    const executablePath = await findExecutable(context, 'claude');
    if (!executablePath) return 'not_installed';
    if (Date.now() < cacheExpiresAt) return 'ready';
    if (await isSignedOut(context, executablePath)) return 'signed_out';
    cacheExpiresAt = Date.now() + SIGNED_IN_CACHE_TTL_MS;
    return 'ready';
  };
}

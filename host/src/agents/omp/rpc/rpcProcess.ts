import { stripVTControlCharacters } from 'node:util';
import {
  AGENT_DESCRIPTORS,
  createLineReader,
  getErrorMessage,
  HostError,
  parseJsonLine,
} from '@porthole/protocol';
import * as z from 'zod';
import { spawnAgentProcess } from '../../../processes/agentProcess';
import type { AgentContext } from '../../agentContext';
import { CommandChannel } from '../commandChannel';
import { SHARED_DAEMON_ARGUMENT } from '../sharedDaemon';
import { ChunkAssembler } from './chunkAssembler';

const MAX_STDERR_LENGTH = 1000;
const SIGNED_OUT_PATTERN = /No default model selected|No models? available/;

const startupFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('notice'), message: z.string() }),
]);

export interface RpcProcessOptions {
  executablePath: string;
  args: string[];
  cwd: string;
  /** Aborting it ends the process. */
  signal: AbortSignal;
  /** Receives each frame after `ready` that is not a response. */
  onFrame?(frame: unknown): void;
}

export interface RpcProcess {
  /** When the process ends, its commands reject with `exitError`. */
  channel: CommandChannel;
  /** Resolves with the cause, in the user's words, once the process has ended and its output is read. */
  exitError: Promise<HostError>;
  terminate(): Promise<void>;
}

function createExitError(cause: string, isReady: boolean): HostError {
  if (isReady) {
    return new HostError(
      'agent_failed',
      `OMP stopped unexpectedly (${cause}). Send a message to start it again.`,
    );
  }
  const { signInCommand } = AGENT_DESCRIPTORS.omp;
  if (SIGNED_OUT_PATTERN.test(cause)) {
    const message = `OMP isn’t signed in. Run “${signInCommand}” in a terminal on the computer, then /login.`;
    return new HostError('agent_signed_out', message);
  }
  const message = `OMP couldn’t start (${cause}). Run “omp” in a terminal on the computer to fix it.`;
  return new HostError('agent_failed', message);
}

/** Starts OMP in an RPC mode. Commands can be sent at once; OMP reads them when it is ready. */
export function spawnRpcProcess(
  context: AgentContext,
  { signal, onFrame, ...options }: RpcProcessOptions,
): RpcProcess {
  signal.throwIfAborted();
  const { child, terminate } = spawnAgentProcess(context, {
    ...options,
    sharedProcessArgument: SHARED_DAEMON_ARGUMENT,
  });
  signal.addEventListener('abort', terminate);

  const channel = new CommandChannel(child.stdin);
  const assembler = new ChunkAssembler();
  let isReady = false;
  let diagnosticText = '';

  function readLine(line: string): void {
    const frame = assembler.addFrame(parseJsonLine(line));
    if (frame === undefined || channel.receiveResponse(frame)) return;
    if (isReady) return onFrame?.(frame);

    const startupFrame = startupFrameSchema.safeParse(frame).data;
    if (startupFrame?.type === 'notice') diagnosticText = startupFrame.message;
    isReady = startupFrame?.type === 'ready';
  }

  child.stdout.setEncoding('utf8').on('data', createLineReader(readLine));
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    if (!isReady) diagnosticText = (diagnosticText + text).slice(0, MAX_STDERR_LENGTH);
  });
  child.on('error', error => (diagnosticText = getErrorMessage(error)));

  const exitError = new Promise<HostError>(resolve => {
    child.once('close', (exitCode, exitSignal) => {
      signal.removeEventListener('abort', terminate);
      const startupCause = isReady ? '' : stripVTControlCharacters(diagnosticText).trim();
      const error = createExitError(
        startupCause || (exitSignal ?? `exit code ${exitCode}`),
        isReady,
      );
      channel.close(error);
      resolve(error);
    });
  });

  // Version 1 would cut frames over 1 MiB short.
  channel.sendFrame({ type: 'negotiate_protocol', id: 'protocol', protocolVersion: 2 });
  return { channel, exitError, terminate };
}

import type { Writable } from 'node:stream';
import { formatJsonLine, HostError } from '@porthole/protocol';
import * as z from 'zod';

const responseSchema = z.object({
  type: z.literal('response'),
  id: z.string(),
  success: z.boolean(),
  data: z.unknown().optional(),
  error: z.string().optional(),
});

interface PendingCommand {
  resolve(data: unknown): void;
  reject(error: Error): void;
}

/** Matches commands with their responses in OMP's RPC format, which the extension also speaks. */
export class CommandChannel {
  private readonly pendingCommands = new Map<string, PendingCommand>();
  private commandCount = 0;
  private closeError: Error | undefined;

  constructor(private readonly output: Writable) {}

  /** Resolves with the response's `data`. `command.id` is generated when it is absent. */
  sendCommand(command: { type: string; id?: string } & Record<string, unknown>): Promise<unknown> {
    if (this.closeError) return Promise.reject(this.closeError);
    const id = command.id ?? `command-${++this.commandCount}`;
    return new Promise((resolve, reject) => {
      this.pendingCommands.set(id, { resolve, reject });
      this.sendFrame({ ...command, id });
    });
  }

  sendFrame(frame: object): void {
    if (!this.closeError) this.output.write(formatJsonLine(frame));
  }

  /** Settles the command that `frame` answers. Returns false when `frame` is not a response. */
  receiveResponse(frame: unknown): boolean {
    const response = responseSchema.safeParse(frame).data;
    if (!response) return false;

    const command = this.pendingCommands.get(response.id);
    this.pendingCommands.delete(response.id);
    if (response.success) command?.resolve(response.data);
    else
      command?.reject(new HostError('agent_failed', response.error ?? 'OMP refused the request.'));
    return true;
  }

  /** Rejects pending and later commands with `error`. */
  close(error: Error): void {
    this.closeError ??= error;
    for (const command of this.pendingCommands.values()) command.reject(error);
    this.pendingCommands.clear();
  }
}

import { getErrorMessage } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import { COMPACTED_NOTICE } from '../../notices';

/** Waits for OMP's response to `compact`, and returns the updates that end that turn. It never rejects. */
export async function translateCompaction(
  response: Promise<unknown>,
  wasInterrupted: () => boolean,
): Promise<AgentUpdate[]> {
  try {
    await response;
    return [COMPACTED_NOTICE, { type: 'turnEnded', outcome: 'completed' }];
  } catch (error) {
    if (wasInterrupted()) return [{ type: 'turnEnded', outcome: 'interrupted' }];
    return [
      { type: 'notice', severity: 'error', text: getErrorMessage(error) },
      { type: 'turnEnded', outcome: 'failed' },
    ];
  }
}

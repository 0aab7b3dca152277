import type { AgentUpdate } from '@porthole/protocol/sessions';
import { expect, test } from 'vitest';
import { Conversation } from '../conversation/conversation';
import { type RpcEvent, rpcEventSchema } from './rpcEvents';
import { RpcTurns } from './rpcTurns';

function createTurns(responseData?: unknown) {
  const updates: AgentUpdate[] = [];
  const turns = new RpcTurns({
    channel: { sendCommand: async () => responseData },
    conversation: new Conversation('/project'),
    emitUpdates: newUpdates => updates.push(...newUpdates),
    onTurnEnded: () => undefined,
  });
  const receiveEvents = (...events: RpcEvent[]) =>
    events.forEach(event => turns.receiveEvent(event));
  return { turns, updates, receiveEvents };
}

test.each([
  { type: 'weather_changed' },
  { type: 'message_end', message: { role: 'oracle' } },
  { type: 'message_update', assistantMessageEvent: { type: 'thinking_delta', delta: 'Hmm' } },
])('skips the unknown frame %j', frame => {
  expect(rpcEventSchema.safeParse(frame).success).toBe(false);
});

test('ends the turn of a slash command that OMP handles itself', async () => {
  const { turns, updates } = createTurns({ agentInvoked: false });

  await turns.sendPrompt('/usage');

  expect(updates).toEqual([{ type: 'turnEnded', outcome: 'completed' }]);
});

test('identifies a prompt by the message that OMP stores for it', async () => {
  const { turns, receiveEvents } = createTurns();
  const sourceId = turns.sendPrompt('Hello');

  receiveEvents(
    { type: 'agent_start' },
    { type: 'message_end', message: { role: 'user', content: 'Hello', timestamp: 7 } },
  );

  expect(await sourceId).toBe('omp:user:7');
});

test('keeps a turn open on the result of an earlier prompt', () => {
  const { turns, updates, receiveEvents } = createTurns();
  void turns.sendPrompt('Hello');

  receiveEvents(
    { type: 'agent_end' },
    { type: 'prompt_result', id: 'earlier', status: 'completed' },
  );

  expect(updates).toEqual([]);
});

test('reports a run that a background job starts as one turn, across a retry', () => {
  const { updates, receiveEvents } = createTurns();

  receiveEvents(
    { type: 'agent_start' },
    { type: 'agent_end', yielded: false },
    { type: 'agent_start' },
    { type: 'agent_end', yielded: true },
  );

  expect(updates).toEqual([{ type: 'turnStarted' }, { type: 'turnEnded', outcome: 'completed' }]);
});

import { hostNotificationSchema } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createDamagedJsonArbitrary } from '../../../dev/host/damagedJson';
import { startTestHost } from '../../../protocol/src/sessions/testing/testHost';
import { TaskList } from './claude/conversation/taskList';
import { TranscriptTranslator as ClaudeTranslator } from './claude/terminal/transcriptTranslator';
import { TranscriptTranslator as OmpTranslator } from './omp/terminal/transcriptTranslator';

const timestamp = '2026-01-02T03:04:05.000Z';

function createClaudeCall(id: string, name: string, input: object, toolUseResult: object) {
  const result = { type: 'tool_result', tool_use_id: id, content: 'Exit code 1', is_error: false };
  const call = { type: 'tool_use', id, name, input };
  return [
    { type: 'assistant', timestamp, message: { model: 'claude-opus-4-1', content: [call] } },
    { type: 'user', timestamp, message: { content: [result] }, toolUseResult },
  ];
}

function createOmpCall(id: string, name: string, args: object, details: object) {
  const content = [{ type: 'toolCall', id, name, arguments: args }];
  const result = { role: 'toolResult', toolCallId: id, toolName: name, content: 'Done', details };
  return [{ role: 'assistant', content, stopReason: 'toolUse' }, result].map(createOmpEntry);
}

function createOmpEntry(message: object, index = 0) {
  return { type: 'message', timestamp, message: { timestamp: index, ...message } };
}

const HUNK = { oldStart: 1, oldLines: 1, newStart: 1, newLines: 1, lines: ['-a', '+b'] };

const CLAUDE_RECORDS = [
  { type: 'user', uuid: '1', timestamp, permissionMode: 'plan', message: { content: 'Fix it' } },
  ...createClaudeCall('a', 'Bash', { command: 'ls' }, { stdout: 'a.ts', stderr: '' }),
  ...createClaudeCall('b', 'Edit', { file_path: '/project/a.ts' }, { structuredPatch: [HUNK] }),
  ...createClaudeCall('c', 'Write', { file_path: 'b.ts' }, { type: 'create', content: 'b\n' }),
  ...createClaudeCall('d', 'TodoWrite', { todos: [{ content: 'Test', status: 'pending' }] }, {}),
  {
    type: 'assistant',
    uuid: '2',
    timestamp,
    message: { content: [{ type: 'text', text: 'Done' }] },
  },
  { type: 'system', subtype: 'turn_duration', timestamp },
];

const OMP_RECORDS = [
  { type: 'model_change', model: 'large' },
  createOmpEntry({ role: 'user', content: 'Fix it' }),
  ...createOmpCall('a', 'bash', { command: 'ls' }, { exitCode: 1 }),
  ...createOmpCall('b', 'edit', { path: '/project/a.ts' }, { path: 'a.ts', diff: '-1|a\n+1|b' }),
  ...createOmpCall('c', 'write', { path: 'b.ts', content: 'b\n' }, {}),
  createOmpEntry({ role: 'assistant', content: [{ type: 'text', text: 'Done' }] }),
  { type: 'custom', customType: 'session_exit', data: {} },
];

function translateClaudeRecords(records: unknown[]): AgentUpdate[] {
  const translator = new ClaudeTranslator(
    { cwd: '/project', agentSessionId: 'id' },
    new TaskList(),
  );
  return translator.translateBatch({ records, endOffset: 0 });
}

function translateOmpRecords(records: unknown[]): AgentUpdate[] {
  const translator = new OmpTranslator('/project');
  return records.flatMap(record => translator.translateRecord(record));
}

test.each([
  ['Claude Code', CLAUDE_RECORDS, translateClaudeRecords],
  ['OMP', OMP_RECORDS, translateOmpRecords],
])(
  'a damaged %s transcript gives only records that the app can read',
  async (_name, records, translate) => {
    const damagedRecords = fc.tuple(...records.map(createDamagedJsonArbitrary));

    const property = fc.asyncProperty(damagedRecords, async transcript => {
      const reportError = vi.fn();
      const { createChat, agents, handlers, manager, notifications } = startTestHost({
        reportError,
      });
      await handlers.listSessions({});
      const { sessionId } = await createChat();
      await manager.getController(sessionId).connection.connect();
      await handlers.subscribeSession({ sessionId, afterSeq: 0 });

      agents[0]?.emit(...translate(transcript));

      expect(reportError).not.toHaveBeenCalled();
      const sentNotifications: unknown[] = JSON.parse(JSON.stringify(notifications));
      expect(sentNotifications.map(value => hostNotificationSchema.parse(value))).toEqual(
        sentNotifications,
      );
    });

    expect(translate(records).filter(({ type }) => type === 'step')).toHaveLength(6);
    await fc.assert(property, { seed: 1, numRuns: 500 });
  },
);

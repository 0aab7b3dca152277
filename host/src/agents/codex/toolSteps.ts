import type { AgentStep } from '@porthole/protocol/sessions';
import { getDisplayPath } from '../displayPath';
import { formatUnifiedDiff, getChangedPath } from './fileChanges';
import { unwrapShellCommand } from './shellCommand';
import type { ThreadItem, ThreadItemOf, ToolStatus } from './threadTypes';

function translateStatus(status: ToolStatus): AgentStep['status'] {
  if (status === 'inProgress') return 'running';
  return status === 'completed' ? 'done' : 'failed';
}

function translateCommand(item: ThreadItemOf<'commandExecution'>, cwd: string): AgentStep {
  const step: AgentStep = {
    stepId: item.id,
    type: 'command',
    label: unwrapShellCommand(item.command),
    status: translateStatus(item.status),
    exitCode: item.exitCode ?? undefined,
    output: item.aggregatedOutput ?? undefined,
  };
  // Codex has no tool for reading files; it classifies the shell commands that only read.
  const [action, ...otherActions] = item.commandActions;
  if (!action || item.commandActions.some(({ type }) => type === 'unknown')) return step;
  if (action.type !== 'read' || otherActions.length > 0) return { ...step, type: 'read' };
  const path = getDisplayPath(action.path, cwd);
  return { ...step, type: 'read', label: path, path };
}

function translateFileChanges(item: ThreadItemOf<'fileChange'>, cwd: string): AgentStep[] {
  return item.changes.map(change => {
    const path = getDisplayPath(getChangedPath(change), cwd);
    return {
      stepId: `${item.id}:${path}`,
      type: 'edit',
      label: path,
      path,
      status: translateStatus(item.status),
      diff: formatUnifiedDiff(change, cwd),
    };
  });
}

function translateMcpCall(item: ThreadItemOf<'mcpToolCall'>): AgentStep {
  return {
    stepId: item.id,
    type: item.readOnlyHint ? 'read' : 'command',
    label: `${item.server}: ${item.tool}`,
    status: translateStatus(item.status),
    output: item.error?.message ?? item.result?.content.map(part => part.text ?? '').join('\n'),
  };
}

/** Returns the steps that `item` stands for, and none for an item that is not tool activity. */
export function translateToolItem(
  item: ThreadItem,
  cwd: string,
  isCompleted: boolean,
): AgentStep[] {
  const stepId = item.id;
  const status = isCompleted ? 'done' : 'running';
  switch (item.type) {
    case 'commandExecution':
      return [translateCommand(item, cwd)];
    case 'fileChange':
      return translateFileChanges(item, cwd);
    case 'mcpToolCall':
      return [translateMcpCall(item)];
    case 'dynamicToolCall':
    case 'collabAgentToolCall':
      return [{ stepId, type: 'command', label: item.tool, status: translateStatus(item.status) }];
    case 'subAgentActivity':
      if (item.kind !== 'started') return [];
      return [{ stepId, type: 'command', label: `Start agent ${item.agentPath}`, status }];
    case 'webSearch':
      return [{ stepId, type: 'read', label: `Search the web: ${item.query}`, status }];
    case 'imageView': {
      const path = getDisplayPath(item.path, cwd);
      return [{ stepId, type: 'read', label: path, path, status }];
    }
    default:
      return [];
  }
}

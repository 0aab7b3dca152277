import { type Task, taskSchema } from '@porthole/protocol';
import * as z from 'zod';
import { listEntryPaths, readJsonFile } from '../../optionalFiles';
import { getConfigPath, type HomeContext } from '../claudeFiles';
import type { ToolCall } from './toolCalls';

const statusSchema = taskSchema.shape.status;

const todoWriteSchema = z.object({
  todos: z.array(z.object({ content: z.string(), status: statusSchema })),
});
const createdTaskSchema = z.object({ task: z.object({ id: z.string(), subject: z.string() }) });
const taskUpdateSchema = z.object({
  taskId: z.string(),
  subject: z.string().optional(),
  status: z.union([statusSchema, z.literal('deleted')]).optional(),
});
const storedTaskSchema = z.object({ id: z.string(), subject: z.string(), status: statusSchema });

/** Mirrors the task list from the calls of Claude Code's task tools. */
export class TaskList {
  constructor(private tasksById = new Map<string, Task>()) {}

  /** Applies a successful call. Returns the new list, or `undefined` when the call does not change it. */
  applyToolCall(call: ToolCall, result: unknown): Task[] | undefined {
    if (call.name === 'TodoWrite') this.replaceTasks(call.input);
    else if (call.name === 'TaskCreate') this.addTask(result);
    else if (call.name === 'TaskUpdate') this.updateTask(call.input);
    else return undefined;
    return [...this.tasksById.values()];
  }

  private replaceTasks(input: unknown): void {
    const todos = todoWriteSchema.safeParse(input).data?.todos ?? [];
    this.tasksById = new Map(
      todos.map(({ content, status }, index) => [String(index), { text: content, status }]),
    );
  }

  private addTask(result: unknown): void {
    const task = createdTaskSchema.safeParse(result).data?.task;
    if (!task) return;
    const isListDone = [...this.tasksById.values()].every(({ status }) => status === 'completed');
    if (isListDone) this.tasksById.clear();
    this.tasksById.set(task.id, { text: task.subject, status: 'pending' });
  }

  private updateTask(input: unknown): void {
    const update = taskUpdateSchema.safeParse(input).data;
    const task = update && this.tasksById.get(update.taskId);
    if (!update || !task) return;

    const { taskId, subject = task.text, status = task.status } = update;
    if (status === 'deleted') this.tasksById.delete(taskId);
    else this.tasksById.set(taskId, { text: subject, status });
  }
}

/** Loads the tasks that a session created earlier, which its later calls name by id only. */
export async function loadTaskList(
  context: HomeContext,
  agentSessionId: string,
): Promise<TaskList> {
  const paths = await listEntryPaths(getConfigPath(context, 'tasks', agentSessionId));
  const files = await Promise.all(paths.filter(path => path.endsWith('.json')).map(readJsonFile));
  const tasks = files
    .flatMap(file => storedTaskSchema.safeParse(file).data ?? [])
    .sort((first, second) => Number(first.id) - Number(second.id));
  return new TaskList(
    new Map(tasks.map(({ id, subject, status }) => [id, { text: subject, status }])),
  );
}

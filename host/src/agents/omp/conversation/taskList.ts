import { type Task, taskSchema } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import * as z from 'zod';

const todoListSchema = z.object({
  phases: z.array(
    z.object({ tasks: z.array(z.object({ content: z.string(), status: z.string() })) }),
  ),
});

/** Translates an object with OMP's `phases` of to-do items. Abandoned items are left out. */
export function translateTodoList(value: unknown): AgentUpdate[] {
  const todoList = todoListSchema.safeParse(value).data;
  if (!todoList) return [];

  const tasks = todoList.phases
    .flatMap(phase => phase.tasks)
    .filter(({ status }) => status !== 'abandoned')
    .map(({ content, status }): Task => ({
      text: content,
      status: taskSchema.shape.status.catch('pending').parse(status),
    }));
  return [{ type: 'tasks', tasks }];
}

import { eq } from 'drizzle-orm';
import { hasDueTime } from '../lib/todos/due';
import type { Todo, TodoFields } from '../lib/todos/types';
import type { Orm } from './database';
import { insertRows } from './insertRows';
import { todos } from './schema/todos';

type TodoRecord = typeof todos.$inferSelect;

function toRecord({ due, ...fields }: Todo): TodoRecord {
  return hasDueTime(due)
    ? { ...fields, dueDate: null, dueAt: due }
    : { ...fields, dueDate: due, dueAt: null };
}

function toTodo({ dueDate, dueAt, ...fields }: TodoRecord): Todo {
  return { ...fields, due: dueDate ?? dueAt };
}

export async function listTodos(orm: Orm): Promise<Todo[]> {
  return (await orm.select().from(todos)).map(toTodo);
}

export function insertTodos(orm: Orm, newTodos: Todo[]): Promise<void> {
  return insertRows(orm, todos, newTodos.map(toRecord));
}

/** Reads and then writes the row, so call it in a transaction. */
export async function updateTodo(
  orm: Orm,
  id: string,
  changes: Partial<TodoFields>,
): Promise<Todo> {
  const [record] = await orm.select().from(todos).where(eq(todos.id, id));
  if (!record) throw new Error(`No to-do has id "${id}"`);
  const todo = { ...toTodo(record), ...changes };
  await orm.update(todos).set(toRecord(todo)).where(eq(todos.id, id));
  return todo;
}

export async function deleteTodo(orm: Orm, id: string): Promise<void> {
  await orm.delete(todos).where(eq(todos.id, id));
}

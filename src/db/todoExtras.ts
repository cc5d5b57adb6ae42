import { eq } from 'drizzle-orm';
import type { Todo } from '../lib/todos/types';
import type { Orm } from './database';
import { todoExtras } from './schema/todos';

type TodoExtras = Pick<Todo, 'priority' | 'contactId' | 'contactName'>;

/** The extras of a reminder that has no row. */
export const DEFAULT_EXTRAS: TodoExtras = { priority: 'none', contactId: null, contactName: null };

const EXTRAS_COLUMNS = {
  priority: todoExtras.priority,
  contactId: todoExtras.contactId,
  contactName: todoExtras.contactName,
};

export async function getExtrasByReminderId(orm: Orm): Promise<Map<string, TodoExtras>> {
  const rows = await orm.select().from(todoExtras);
  return new Map(rows.map(({ reminderId, ...extras }) => [reminderId, extras]));
}

export async function getExtras(orm: Orm, reminderId: string): Promise<TodoExtras> {
  const [extras = DEFAULT_EXTRAS] = await orm
    .select(EXTRAS_COLUMNS)
    .from(todoExtras)
    .where(eq(todoExtras.reminderId, reminderId));
  return extras;
}

export async function saveExtras(orm: Orm, reminderId: string, extras: TodoExtras): Promise<void> {
  await orm
    .insert(todoExtras)
    .values({ reminderId, ...extras })
    .onConflictDoUpdate({ target: todoExtras.reminderId, set: extras });
}

export async function deleteExtras(orm: Orm, reminderId: string): Promise<void> {
  await orm.delete(todoExtras).where(eq(todoExtras.reminderId, reminderId));
}

import type { Orm } from './database';
import { todoTransfers } from './schema/todoTransfers';

type TodoTransfer = typeof todoTransfers.$inferSelect;

export async function listTransfers(orm: Orm): Promise<TodoTransfer[]> {
  return orm.select().from(todoTransfers);
}

export async function insertTransfer(orm: Orm, transfer: TodoTransfer): Promise<void> {
  await orm.insert(todoTransfers).values(transfer);
}

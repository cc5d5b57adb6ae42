import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The to-dos of restored backups that have become device reminders. A restore never clears it. */
export const todoTransfers = sqliteTable('todo_transfers', {
  todoId: text('todo_id').primaryKey(),
  reminderId: text('reminder_id').notNull(),
});

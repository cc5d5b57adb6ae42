import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { MAX_TODO_TITLE_LENGTH, TODO_PRIORITIES } from '../../lib/todos/types';
import { buildEnumCheck, buildLengthCheck } from '../constraints';

/** To-dos on a platform without a reminders store. */
export const todos = sqliteTable(
  'todos',
  {
    id: text('id').primaryKey(),
    calendarId: text('calendar_id').notNull(),
    title: text('title').notNull(),
    dueDate: text('due_date').$type<CalendarDate>(),
    dueAt: integer('due_at'),
    priority: text('priority', { enum: TODO_PRIORITIES }).notNull(),
    notes: text('notes'),
    contactId: text('contact_id'),
    contactName: text('contact_name'),
    completed: integer('completed', { mode: 'boolean' }).notNull(),
    completedAt: integer('completed_at'),
  },
  (table) => [
    check('todos_title', buildLengthCheck(table.title, MAX_TODO_TITLE_LENGTH)),
    check('todos_priority', buildEnumCheck(table.priority, TODO_PRIORITIES)),
    check('todos_due', sql`${table.dueDate} IS NULL OR ${table.dueAt} IS NULL`),
  ],
);

/** The to-do fields that a device reminder cannot hold. */
export const todoExtras = sqliteTable(
  'todo_extras',
  {
    reminderId: text('reminder_id').primaryKey(),
    priority: text('priority', { enum: TODO_PRIORITIES }).notNull(),
    contactId: text('contact_id'),
    contactName: text('contact_name'),
  },
  (table) => [check('todo_extras_priority', buildEnumCheck(table.priority, TODO_PRIORITIES))],
);

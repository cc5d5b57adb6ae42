import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CALL_DIRECTIONS } from '../../lib/calls/types';
import { buildEnumCheck } from '../constraints';

export const calls = sqliteTable(
  'calls',
  {
    id: text('id').primaryKey(),
    contactId: text('contact_id'),
    name: text('name').notNull(),
    number: text('number'),
    direction: text('direction', { enum: CALL_DIRECTIONS }).notNull(),
    at: integer('at').notNull(),
    durationMin: integer('duration_min').notNull(),
    notes: text('notes'),
    createdAt: integer('created_at').notNull(),
    // SQLite folds ASCII only, so the repository derives these three columns on each write.
    normalizedName: text('normalized_name').notNull(),
    normalizedNotes: text('normalized_notes').notNull(),
    numberDigits: text('number_digits').notNull(),
  },
  (table) => [
    index('calls_at').on(table.at, table.id),
    index('calls_normalized_name').on(table.normalizedName),
    check('calls_direction', buildEnumCheck(table.direction, CALL_DIRECTIONS)),
    check(
      'calls_duration',
      sql`typeof(${table.durationMin}) = 'integer' AND ${table.durationMin} >= 0`,
    ),
  ],
);

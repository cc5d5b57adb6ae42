import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { createRange } from '../lib/collections';
import type { Orm } from './database';

const ROWS_PER_STATEMENT = 100;

type InsertChunk = (rows: Record<string, unknown>[]) => Promise<unknown>;

/** Builds the statement for exactly `rowCount` rows once, which costs far more than running it. */
function prepareInsert(orm: Orm, table: SQLiteTable, rowCount: number): InsertChunk {
  const keys = Object.keys(getTableColumns(table));
  const placeholderRows = createRange(0, rowCount).map((index) =>
    Object.fromEntries(keys.map((key) => [key, sql.placeholder(`${index}.${key}`)])),
  );
  const statement = orm.insert(table).values(placeholderRows).prepare();

  return (rows) => {
    const values: Record<string, unknown> = {};
    for (const [index, row] of rows.entries()) {
      for (const key of keys) values[`${index}.${key}`] = row[key] ?? null;
    }
    return statement.run(values);
  };
}

/**
 * Inserts any number of `rows`. Call it in a transaction if the insert must be atomic.
 * `onInsert` receives the row count of each statement.
 */
export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
  onInsert?: (rowCount: number) => void,
): Promise<void> {
  const insertsByRowCount: Record<number, InsertChunk> = {};
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const insertChunk = (insertsByRowCount[chunk.length] ??= prepareInsert(
      orm,
      table,
      chunk.length,
    ));
    await insertChunk(chunk);
    onInsert?.(chunk.length);
  }
}

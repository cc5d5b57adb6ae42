import initSqlJs from 'sql.js';
import { openDatabase } from '../src/db/database';
import type { SqlExecutor } from '../src/services/system';

/** Returns an executor on a new in-memory SQLite database. */
export async function createTestExecutor(): Promise<SqlExecutor> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  return async (source, parameters) => {
    const statement = connection.prepare(source, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.free();
    }
  };
}

export async function createTestDatabase() {
  return openDatabase(await createTestExecutor());
}

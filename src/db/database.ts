import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createTaskQueue } from '../lib/taskQueue';
import type { SqlExecutor } from '../services/system';
import bundledMigrations from './migrations/statements.json';

/** The query builder. A repository function takes it, so it works inside a transaction too. */
export type Orm = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

export type Database = {
  orm: Orm;
  /** Rolls back if `task` rejects. Inside `task`, use only its argument: `orm` would deadlock. */
  runTransaction: <Result>(task: (transaction: Orm) => Promise<Result>) => Promise<Result>;
};

function createOrm(execute: SqlExecutor): SqliteRemoteDatabase {
  return drizzle(async (statement, parameters, method) => {
    const rows = await execute(statement, parameters);
    // For `get`, drizzle expects the first row itself, or undefined, in `rows`.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

async function applyMigrations(database: Database, migrations: string[][]): Promise<void> {
  const [versionRow] = await database.orm.values<[number]>('PRAGMA user_version');
  const storedVersion = versionRow?.[0] ?? 0;
  if (storedVersion > migrations.length) {
    throw new RangeError(
      `user_version (${storedVersion}) is newer than the latest migration (${migrations.length})`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.run(statement);
      await transaction.run(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Configures the connection and applies each pending migration in its own transaction. */
export async function openDatabase(
  execute: SqlExecutor,
  migrations: string[][] = bundledMigrations,
): Promise<Database> {
  await execute('PRAGMA foreign_keys = ON', []);
  await execute('PRAGMA journal_mode = WAL', []);

  // All statements share one connection. Without the queue, an unrelated statement would join an
  // open transaction and be lost in its rollback.
  const enqueueTask = createTaskQueue();
  const unqueuedOrm = createOrm(execute);
  const database: Database = {
    orm: createOrm((statement, parameters) => enqueueTask(() => execute(statement, parameters))),
    runTransaction: (task) => enqueueTask(() => unqueuedOrm.transaction(task)),
  };
  await applyMigrations(database, migrations);
  return database;
}

import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlExecutor, SqlValue } from '../system';

export async function openSqliteExecutor(fileName: string): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync(fileName);
  return async (source, parameters) => {
    const statement = await connection.prepareAsync(source);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}

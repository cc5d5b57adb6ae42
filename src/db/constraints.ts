import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// A CHECK constraint cannot have bound parameters, so these take constants only.

export function buildEnumCheck(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} IN (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}

export function buildLengthCheck(column: SQLWrapper, maxLength: number): SQL {
  return sql`length(${column}) BETWEEN 1 AND ${sql.raw(String(maxLength))}`;
}

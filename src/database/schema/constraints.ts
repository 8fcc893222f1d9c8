import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Builds `column IN (values)` with literals, because a CHECK constraint cannot have bound parameters. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}

/** True for `NULL` and for an existing date written as `YYYY-MM-DD`. */
export function isValidDate(column: SQLiteColumn): SQL {
  return sql`${column} is date(${column}, '+0 days')`;
}

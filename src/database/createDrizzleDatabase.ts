import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { zipObject } from 'es-toolkit';

import type { SqliteConnection, SqlValue } from './database';

type DrizzleClient = Parameters<typeof drizzle>[0];

/**
 * Implements the part of expo-sqlite's client that drizzle calls. drizzle never finalises a prepared
 * statement, so each one is prepared only when it runs, by `connection.executeStatement`.
 */
export function createDrizzleDatabase(connection: SqliteConnection): ExpoSQLiteDatabase {
  const client = {
    prepareSync: (sql: string) => ({
      executeSync(parameters: SqlValue[]) {
        const { columnNames, rows } = connection.executeStatement(sql, parameters);
        const records = rows.map((row) => zipObject(columnNames, row));
        return { getAllSync: () => records, getFirstSync: () => records[0] };
      },
      executeForRawResultSync(parameters: SqlValue[]) {
        const { rows } = connection.executeStatement(sql, parameters);
        return { getAllSync: () => rows };
      },
    }),
  };
  return drizzle(client as unknown as DrizzleClient);
}

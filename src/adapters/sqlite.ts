import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../database/database';
import type { Sqlite } from '../services/sqlite';

const DATABASE_FILE_NAME = 'payday-cat.db';

export const sqlite: Sqlite = {
  openDatabase: async () => createConnection(await openDatabaseAsync(DATABASE_FILE_NAME)),
  deserializeDatabase: async (bytes) => createConnection(await deserializeDatabaseAsync(bytes)),
};

/** iOS binds every number in `parameters` as REAL. An INTEGER column converts it back; SQL arithmetic does not. */
function createConnection(nativeDatabase: SQLiteDatabase): SqliteConnection {
  return {
    executeStatement(sql, parameters) {
      const statement = nativeDatabase.prepareSync(sql);
      try {
        const rows = statement.executeForRawResultSync<Record<string, SqlValue>>(parameters).getAllSync();
        return { columnNames: statement.getColumnNamesSync(), rows };
      } finally {
        statement.finalizeSync();
      }
    },
    serialize: () => nativeDatabase.serializeSync(),
    close: () => nativeDatabase.closeSync(),
  };
}

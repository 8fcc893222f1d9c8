import type { Database } from '../../database/database';
import { migrateDatabase } from '../../database/migrateDatabase';
import type { Sqlite } from '../../services/sqlite';

/** Calls `readDatabase` with an in-memory copy of the database in `bytes`, migrated to the current schema. */
export async function readSerializedDatabase<Result>(
  sqlite: Sqlite,
  bytes: Uint8Array,
  readDatabase: (database: Database) => Result,
): Promise<Result> {
  const connection = await sqlite.deserializeDatabase(bytes);
  try {
    return readDatabase(await migrateDatabase(connection));
  } finally {
    connection.close();
  }
}

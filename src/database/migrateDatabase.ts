import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import { createDrizzleDatabase } from './createDrizzleDatabase';
import type { Database, SqliteConnection } from './database';
import { insertPresetRows } from './insertPresetRows';
import bundledMigrations from './migrations/bundle.json';

type MigrationBundle = Parameters<typeof migrate>[1];

export class NewerDatabaseError extends Error {}

/**
 * Brings `connection` to the current schema and turns foreign keys on.
 *
 * @throws NewerDatabaseError, before any write, when a later release has migrated the database.
 */
export async function migrateDatabase(
  connection: SqliteConnection,
  bundle: MigrationBundle = bundledMigrations,
): Promise<Database> {
  const database = createDrizzleDatabase(connection);

  const storedVersion = getStoredVersion(database);
  const supportedVersion = Math.max(...bundle.journal.entries.map((entry) => entry.when));
  if (storedVersion > supportedVersion) {
    throw new NewerDatabaseError(
      `Database version ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
  }

  if (storedVersion < supportedVersion) {
    // With foreign keys on, a migration that rebuilds a table deletes the rows that refer to it.
    database.run(sql`pragma foreign_keys = off`);
    await migrate(database, bundle);
    assertForeignKeysValid(database);
  }

  database.run(sql`pragma foreign_keys = on`);
  // Without it, deleted text stays in free pages, which `serialize` copies into every backup.
  database.run(sql`pragma secure_delete = on`);
  insertPresetRows(database);
  return database;
}

/** Returns the timestamp of the latest applied migration, or 0 for a new database. */
function getStoredVersion(database: Database): number {
  const journalTables = database.all(sql`select 1 from sqlite_master where name = '__drizzle_migrations'`);
  if (journalTables.length === 0) return 0;
  return database.get<{ version: number }>(
    sql`select coalesce(max(created_at), 0) as version from __drizzle_migrations`,
  ).version;
}

export function assertForeignKeysValid(database: Database): void {
  const violations = database.all(sql`pragma foreign_key_check`);
  if (violations.length > 0) {
    throw new Error(`foreign_key_check found ${violations.length} violations`);
  }
}

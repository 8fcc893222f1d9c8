import type { SqliteConnection } from '../database/database';

export interface Sqlite {
  /** Opens the app's database file, and creates it on the first launch. */
  openDatabase(): Promise<SqliteConnection>;
  /** Opens `bytes`, the result of `SqliteConnection.serialize`, as a separate in-memory database. */
  deserializeDatabase(bytes: Uint8Array): Promise<SqliteConnection>;
}

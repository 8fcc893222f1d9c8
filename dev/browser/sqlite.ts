import { get, set } from 'idb-keyval';

import { createFakeSqlite, type FakeSqlite } from '../fakes/sqlite';

const STORAGE_KEY = 'database';

/** The in-memory database, copied to IndexedDB after each commit so that it survives a reload. */
export async function createBrowserSqlite(): Promise<FakeSqlite> {
  const sqlite = createFakeSqlite(await get<Uint8Array>(STORAGE_KEY));
  const connection = await sqlite.openDatabase();
  sqlite.subscribeToStatements((sql) => {
    if (sql === 'commit') queueMicrotask(() => set(STORAGE_KEY, connection.serialize()));
  });
  return sqlite;
}

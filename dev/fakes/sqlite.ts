import { once } from 'es-toolkit';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqliteConnection, SqlValue } from '../../src/database/database';
import type { Sqlite } from '../../src/services/sqlite';

type StatementListener = (sql: string) => void;

export interface FakeSqlite extends Sqlite {
  /** Calls `listener` before each statement on the app's database. A listener that throws fails the statement. */
  subscribeToStatements(listener: StatementListener): () => void;
}

const loadSqlJs = once(() => initSqlJs());

/** Real SQLite in memory. Every `openDatabase` call returns the same database, as a restarted app would see it. */
export function createFakeSqlite(initialBytes?: Uint8Array): FakeSqlite {
  const listeners = new Set<StatementListener>();

  async function openObservedConnection(): Promise<SqliteConnection> {
    const connection = await openConnection(initialBytes);
    return {
      ...connection,
      executeStatement(sql, parameters) {
        listeners.forEach((listener) => listener(sql));
        return connection.executeStatement(sql, parameters);
      },
    };
  }

  return {
    openDatabase: once(openObservedConnection),
    deserializeDatabase: openConnection,
    subscribeToStatements(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Fails every commit, as a full disk does, until the returned function is called. */
export function failCommits(sqlite: FakeSqlite): () => void {
  return sqlite.subscribeToStatements((sql) => {
    if (sql === 'commit') throw new Error('database or disk is full');
  });
}

/** Fails every statement until the returned function is called. */
export function failStatements(sqlite: FakeSqlite): () => void {
  return sqlite.subscribeToStatements(() => {
    throw new Error('disk I/O error');
  });
}

async function openConnection(bytes?: Uint8Array): Promise<SqliteConnection> {
  const { Database } = await loadSqlJs();
  const database = new Database(bytes?.slice());
  return {
    executeStatement(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return { columnNames: statement.getColumnNames(), rows };
      } finally {
        statement.free();
      }
    },
    serialize: () => exportDatabase(database),
    close: () => database.close(),
  };
}

/** sql.js reopens the database to export it, which resets `foreign_keys`. */
function exportDatabase(database: SqlJsDatabase): Uint8Array {
  const foreignKeysValue = database.exec('pragma foreign_keys')[0]?.values[0]?.[0];
  const bytes = database.export();
  database.run(`pragma foreign_keys = ${Number(foreignKeysValue)}`);
  return bytes;
}

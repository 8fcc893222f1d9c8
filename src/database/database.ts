import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { DateTime } from 'luxon';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type SqlValue = string | number | Uint8Array | null;

export interface StatementResult {
  columnNames: string[];
  rows: SqlValue[][];
}

/** An open SQLite database. */
export interface SqliteConnection {
  /** Prepares `sql`, runs it to completion and finalises it. */
  executeStatement(sql: string, parameters: SqlValue[]): StatementResult;
  /** Returns the database file's bytes. It must be called outside a transaction. */
  serialize(): Uint8Array;
  close(): void;
}

export interface CommandContext {
  /** The transaction that the command runs in. */
  database: Database;
  /** The current time, in the device's time zone. */
  now: DateTime;
  generateId: () => string;
}

/** A write. It is synchronous, because drizzle does not roll back an asynchronous transaction. */
export type Command<Input, Output = void> = (context: CommandContext, input: Input) => Output;

/** A read, whose result depends only on the database and on its JSON-serialisable arguments. */
export type Query<Arguments extends unknown[], Result> = (
  database: Database,
  ...queryArguments: Arguments
) => Result;

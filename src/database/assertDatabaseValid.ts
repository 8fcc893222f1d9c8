import { getTableColumns, getTableName, notInArray, or, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { differenceBy } from 'es-toolkit';

import type { Database } from './database';
import { assertForeignKeysValid } from './migrateDatabase';
import { listLinkUrls } from './queries/attachments';
import { getSettings } from './queries/settings';
import { ALL_TABLES } from './tables';
import { linkUrlSchema } from '../domain/attachment';
import { importedSettingsSchema } from '../domain/importedSettings';

/** Checks a migrated database that came from outside the app. It reads every row. */
export function assertDatabaseValid(database: Database): void {
  const result = database.get<{ integrity_check: string }>(sql`pragma integrity_check(1)`).integrity_check;
  if (result !== 'ok') throw new Error(`integrity_check failed: ${result}`);
  assertForeignKeysValid(database);
  for (const table of ALL_TABLES) {
    assertColumnsExist(database, table);
    assertEnumValuesKnown(database, table);
  }
  for (const url of listLinkUrls(database)) linkUrlSchema.parse(url);
  importedSettingsSchema.parse(getSettings(database));
}

/** A select is not enough: SQLite reads the quoted name of a missing column as a string. */
function assertColumnsExist(database: Database, table: SQLiteTable): void {
  const tableName = getTableName(table);
  const storedColumns = database.all<{ name: string }>(sql`select name from pragma_table_info(${tableName})`);
  const [missingColumn] = differenceBy(
    Object.values(getTableColumns(table)),
    storedColumns,
    ({ name }) => name,
  );
  if (missingColumn) throw new Error(`Table ${tableName} has no column ${missingColumn.name}`);
}

function assertEnumValuesKnown(database: Database, table: SQLiteTable): void {
  const unknownValueConditions = Object.values(getTableColumns(table)).map(
    (column) => column.enumValues && notInArray(column, column.enumValues),
  );
  const invalidRow = database
    .select()
    .from(table)
    .where(or(sql`false`, ...unknownValueConditions))
    .limit(1)
    .get();
  if (invalidRow) throw new Error(`Table ${getTableName(table)} has a row with an unknown enum value`);
}

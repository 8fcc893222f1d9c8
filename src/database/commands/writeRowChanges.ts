import { eq, inArray } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { differenceBy, isEqual } from 'es-toolkit';

import type { Database } from '../database';

/** Deletes, inserts and updates the rows of `table` that differ between `previousRows` and `nextRows`. */
export function writeRowChanges<Row extends { id: string }>(
  database: Database,
  table: SQLiteTable & { id: SQLiteColumn },
  previousRows: Row[],
  nextRows: Row[],
): void {
  const deletedIds = differenceBy(previousRows, nextRows, (row) => row.id).map((row) => row.id);
  if (deletedIds.length > 0) database.delete(table).where(inArray(table.id, deletedIds)).run();

  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  for (const row of nextRows) {
    const previousRow = previousRowsById.get(row.id);
    if (!previousRow) database.insert(table).values(row).run();
    else if (!isEqual(previousRow, row)) database.update(table).set(row).where(eq(table.id, row.id)).run();
  }
}

import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database';

const PAGE_ROW_COUNT = 2000;

/**
 * Copies every row of `table` between two connections. Each page crosses JavaScript as one JSON
 * string, because binding each value is too slow without a JIT. JSON cannot hold a BLOB column.
 */
export function copyTableRows(table: SQLiteTable, source: Database, destination: Database): void {
  const columns = Object.values(getTableColumns(table));
  const columnList = sql.join(
    columns.map((column) => sql.identifier(column.name)),
    sql`, `,
  );
  const valueList = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));

  let lastRowId = Number.MIN_SAFE_INTEGER;
  while (true) {
    const page = source.get<{ rowsJson: string; lastRowId: number | null }>(sql`
      select json_group_array(json_array(${columnList})) as rowsJson, max(row_id) as lastRowId
      from (select rowid as row_id, * from ${table} where rowid > ${lastRowId} order by rowid limit ${PAGE_ROW_COUNT})
    `);
    if (page.lastRowId === null) return;
    destination.run(
      sql`insert into ${table} (${columnList}) select ${valueList} from json_each(${page.rowsJson})`,
    );
    lastRowId = page.lastRowId;
  }
}

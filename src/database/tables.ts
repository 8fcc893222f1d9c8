import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { without } from 'es-toolkit';

import * as schema from './schema';

/** Read from the schema, so that a new table is backed up, imported and cleared with no further change. */
export const ALL_TABLES: SQLiteTable[] = Object.values(schema).filter((value) => is(value, SQLiteTable));

/** The undo snapshot's rows describe files on one device, so an import does not copy them. */
export const IMPORTED_TABLES = without(ALL_TABLES, schema.undoSnapshot, schema.undoSnapshotFiles);

import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isOneOf } from './constraints';
import { createJobIdColumn } from './jobs';
import { ATTACHMENT_KINDS } from '../../domain/attachment';

export const attachments = sqliteTable(
  'attachment',
  {
    id: text('id').primaryKey(),
    jobId: createJobIdColumn(),
    kind: text('kind', { enum: ATTACHMENT_KINDS }).notNull(),
    uri: text('uri').notNull(),
    fileName: text('file_name'),
    sizeBytes: integer('size_bytes'),
    addedAt: integer('added_at').notNull(),
  },
  (table) => [
    index('attachment_job').on(table.jobId),
    index('attachment_uri').on(table.uri),
    check('attachment_kind_valid', isOneOf(table.kind, ATTACHMENT_KINDS)),
  ],
);

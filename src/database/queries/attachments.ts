import { eq, ne } from 'drizzle-orm';

import type { Database } from '../database';
import { attachments, undoSnapshotFiles } from '../schema';

/** Lists the stored file of every photo and file attachment. */
export function listAttachmentFileNames(database: Database): string[] {
  return database
    .selectDistinct({ fileName: attachments.uri })
    .from(attachments)
    .where(ne(attachments.kind, 'link'))
    .all()
    .map((row) => row.fileName);
}

export function listLinkUrls(database: Database): string[] {
  const rows = database
    .select({ url: attachments.uri })
    .from(attachments)
    .where(eq(attachments.kind, 'link'))
    .all();
  return rows.map((row) => row.url);
}

/** Lists the stored files that an attachment or the undo snapshot refers to. */
export function listReferencedFileNames(database: Database): string[] {
  const undoRows = database.select().from(undoSnapshotFiles).all();
  return [...listAttachmentFileNames(database), ...undoRows.map((row) => row.fileName)];
}

/** Tests by index whether `listReferencedFileNames` includes `fileName`. */
export function isFileReferenced(database: Database, fileName: string): boolean {
  return Boolean(
    database.select().from(attachments).where(eq(attachments.uri, fileName)).get() ??
    database.select().from(undoSnapshotFiles).where(eq(undoSnapshotFiles.fileName, fileName)).get(),
  );
}

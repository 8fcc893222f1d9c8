import { eq } from 'drizzle-orm';

import type { Tag } from '../../domain/tag';
import type { CommandContext } from '../database';
import { jobs, tags } from '../schema';

export function saveTag({ database }: CommandContext, tag: Tag): void {
  database.insert(tags).values(tag).onConflictDoUpdate({ target: tags.id, set: tag }).run();
}

/** The tag's jobs get `replacementTagId`, or no tag when it is `null`. */
export function deleteTag(
  { database }: CommandContext,
  { tagId, replacementTagId }: { tagId: string; replacementTagId: string | null },
): void {
  database.update(jobs).set({ tagId: replacementTagId }).where(eq(jobs.tagId, tagId)).run();
  database.delete(tags).where(eq(tags.id, tagId)).run();
}

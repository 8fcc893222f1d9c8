import type { Tag } from '../../domain/tag';
import type { CommandContext } from '../database';
import { tags } from '../schema';

export function saveTag({ database }: CommandContext, tag: Tag): void {
  database.insert(tags).values(tag).onConflictDoUpdate({ target: tags.id, set: tag }).run();
}

import type { Tag } from '../../domain/tag';
import type { Database } from '../database';
import { tags } from '../schema';

export function listTags(database: Database): Tag[] {
  return database.select().from(tags).orderBy(tags.name).all();
}

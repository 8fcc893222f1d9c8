import { count, eq } from 'drizzle-orm';

import type { Tag } from '../../domain/tag';
import type { Database } from '../database';
import { jobs, tags } from '../schema';

export function listTags(database: Database): Tag[] {
  return database.select().from(tags).orderBy(tags.name).all();
}

export function countJobsWithTag(database: Database, tagId: string): number {
  return database.select({ jobCount: count() }).from(jobs).where(eq(jobs.tagId, tagId)).get()?.jobCount ?? 0;
}

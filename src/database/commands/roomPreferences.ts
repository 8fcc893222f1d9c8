import { eq } from 'drizzle-orm';

import type { Wallpaper } from '../../domain/room/wallpaper';
import type { CommandContext } from '../database';
import { roomPreferences, wallpaperDrawings } from '../schema';

type RoomPreferenceChanges = Pick<typeof roomPreferences.$inferInsert, 'catName' | 'wallpaperId'>;

export function updateRoomPreferences(
  { database, now }: CommandContext,
  changes: RoomPreferenceChanges,
): void {
  const updatedAt = now.toMillis();
  database
    .insert(roomPreferences)
    .values({ id: 1, ...changes, createdAt: updatedAt, updatedAt })
    .onConflictDoUpdate({ target: roomPreferences.id, set: { ...changes, updatedAt } })
    .run();
}

/** Lets the backup suggestion know that the room has changed. */
export function recordRoomChange(context: CommandContext): void {
  updateRoomPreferences(context, {});
}

/** Stores the drawing and hangs it on the walls. */
export function saveWallpaperDrawing(context: CommandContext, { id, pixels }: Wallpaper): void {
  context.database
    .insert(wallpaperDrawings)
    .values({ id, pixels, createdAt: context.now.toMillis() })
    .onConflictDoUpdate({ target: wallpaperDrawings.id, set: { pixels } })
    .run();
  updateRoomPreferences(context, { wallpaperId: id });
}

/** When the drawing is on the walls, `getRoom` falls back to the default pattern. */
export function deleteWallpaperDrawing(context: CommandContext, drawingId: string): void {
  context.database.delete(wallpaperDrawings).where(eq(wallpaperDrawings.id, drawingId)).run();
  recordRoomChange(context);
}

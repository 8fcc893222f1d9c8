import { eq } from 'drizzle-orm';

import type { Wallpaper } from '../../domain/room/wallpaper';
import type { CommandContext } from '../database';
import { roomPreferences, wallpaperDrawings } from '../schema';

type RoomPreferenceChanges = Omit<typeof roomPreferences.$inferInsert, 'id'>;

export function updateRoomPreferences({ database }: CommandContext, changes: RoomPreferenceChanges): void {
  database
    .insert(roomPreferences)
    .values({ id: 1, ...changes })
    .onConflictDoUpdate({ target: roomPreferences.id, set: changes })
    .run();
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
export function deleteWallpaperDrawing({ database }: CommandContext, drawingId: string): void {
  database.delete(wallpaperDrawings).where(eq(wallpaperDrawings.id, drawingId)).run();
}

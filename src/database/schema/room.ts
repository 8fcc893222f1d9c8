import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Rotation } from '../../domain/room/roomGeometry';

/** Has no row until the user changes the room. */
export const roomPreferences = sqliteTable(
  'room_preference',
  {
    id: integer('id').primaryKey(),
    catName: text('cat_name'),
    /** The id of a starter pattern or of a `wallpaper_drawing`. */
    wallpaperId: text('wallpaper_id'),
    /** The first and the latest change to any part of the room, in milliseconds since the Unix epoch. */
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [check('room_preference_single_row', sql`${table.id} = 1`)],
);

/**
 * One row per prop that the user has bought or moved. A starter prop without a row is at its starter
 * placement. `x`, `y` and `rotation` are `NULL` while the prop is put away.
 */
export const ownedProps = sqliteTable(
  'owned_prop',
  {
    propId: text('prop_id').primaryKey(),
    x: integer('x'),
    y: integer('y'),
    rotation: integer('rotation').$type<Rotation>(),
  },
  ({ x, y, rotation }) => [
    check(
      'owned_prop_placement_complete',
      sql`(${x} is null) = (${y} is null) and (${x} is null) = (${rotation} is null)`,
    ),
    check('owned_prop_rotation_valid', sql`${rotation} between 0 and 3`),
  ],
);

export const wallpaperDrawings = sqliteTable(
  'wallpaper_drawing',
  {
    id: text('id').primaryKey(),
    pixels: text('pixels').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  ({ pixels }) => [
    check(
      'wallpaper_drawing_pixels_valid',
      sql`length(${pixels}) = 256 and ${pixels} not glob '*[^0-9a-f]*'`,
    ),
  ],
);

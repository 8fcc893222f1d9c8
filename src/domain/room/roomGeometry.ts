// The 2:1 isometric projection of the room. Lengths are in art pixels. The grid's x axis runs along the
// right wall and its y axis along the left wall, both from the back corner.

export interface Point {
  x: number;
  y: number;
}

/** Cell counts along x (`width`) and y (`depth`). */
export interface Footprint {
  width: number;
  depth: number;
}

/** Quarter turns. A prop has its back to the right wall at 0, and to the left wall at 1. */
export type Rotation = 0 | 1 | 2 | 3;

export type Wall = 'left' | 'right';

export const GRID_SIZE = 6;
export const CELL_WIDTH = 32;
export const CELL_HEIGHT = 16;
export const WALL_WIDTH = (GRID_SIZE * CELL_WIDTH) / 2;
export const WALL_HEIGHT = 64;
export const ROOM_WIDTH = 204;
export const ROOM_HEIGHT = 172;

/** The back corner of the floor on the room's canvas. */
export const ROOM_ORIGIN: Point = { x: 102, y: 70 };

/** Returns the canvas position of the back corner of a cell. `x` and `y` can be fractional. */
export function projectCell(x: number, y: number): Point {
  return {
    x: ROOM_ORIGIN.x + ((x - y) * CELL_WIDTH) / 2,
    y: ROOM_ORIGIN.y + ((x + y) * CELL_HEIGHT) / 2,
  };
}

export function projectCellCenter({ x, y }: Point): Point {
  return projectCell(x + 0.5, y + 0.5);
}

/** Returns the canvas position of a wall pixel. `column` counts from the back corner, `row` from the top. */
export function projectWallPixel(wall: Wall, column: number, row: number): Point {
  return {
    x: wall === 'right' ? ROOM_ORIGIN.x + column : ROOM_ORIGIN.x - 1 - column,
    y: ROOM_ORIGIN.y - WALL_HEIGHT + Math.ceil(column / 2) + row,
  };
}

export function rotateFootprint({ width, depth }: Footprint, rotation: Rotation): Footprint {
  return rotation % 2 === 0 ? { width, depth } : { width: depth, depth: width };
}

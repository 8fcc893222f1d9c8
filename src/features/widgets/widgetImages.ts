import { str as calculateCrc32 } from 'crc-32';

import { encodePng, type Bitmap } from './encodePng';
import type { Room } from '../../domain/room/room';
import {
  projectCell,
  projectCellCenter,
  projectWallPixel,
  ROOM_HEIGHT,
  ROOM_ORIGIN,
  ROOM_WIDTH,
  WALL_HEIGHT,
  WALL_WIDTH,
  type Point,
  type Wall,
} from '../../domain/room/roomGeometry';
import { layOutRoom } from '../../domain/room/roomLayout';
import {
  getColorIndex,
  getWallCell,
  WALLPAPER_PALETTE,
  type WallpaperPixels,
} from '../../domain/room/wallpaper';
import {
  getCatPixels,
  getPropPixels,
  getRoomShellPixels,
  type SpritePixels,
} from '../room/sprites/spritePixels';

/** Keeps the room under about 800 pixels wide, above which WidgetKit can refuse an image. */
const ROOM_SCALE = 3;
const CAT_SCALE = 8;

type RoomAppearance = Pick<Room, 'wallpaper' | 'placedProps'>;

/** The name depends on the room's appearance, so an existing file with this name is up to date. */
export function getRoomImageName({ wallpaper, placedProps }: RoomAppearance): string {
  const checksum = calculateCrc32(JSON.stringify([wallpaper.pixels, placedProps])) >>> 0;
  return `room-${checksum.toString(16)}.png`;
}

export function renderRoomImage({ wallpaper, placedProps }: RoomAppearance): Uint8Array {
  const bitmap = createBitmap(ROOM_WIDTH, ROOM_HEIGHT);
  drawWallpaper(bitmap, 'left', wallpaper.pixels);
  drawWallpaper(bitmap, 'right', wallpaper.pixels);
  drawSprite(bitmap, getRoomShellPixels(), ROOM_ORIGIN);
  for (const object of layOutRoom(placedProps)) {
    if (object.kind === 'cat') {
      drawSprite(bitmap, getCatPixels(), projectCellCenter(object.area));
    } else {
      const { propId, rotation, x, y } = object.placedProp;
      drawSprite(bitmap, getPropPixels(propId, rotation), projectCell(x, y));
    }
  }
  return encodePng(bitmap, ROOM_SCALE);
}

export function renderCatImage(): Uint8Array {
  const sprite = getCatPixels();
  const bitmap = createBitmap(sprite.width, sprite.height);
  drawSprite(bitmap, sprite, { x: -sprite.offsetX, y: -sprite.offsetY });
  return encodePng(bitmap, CAT_SCALE);
}

function createBitmap(width: number, height: number): Bitmap {
  return { width, height, pixels: new Uint32Array(width * height) };
}

function drawWallpaper(bitmap: Bitmap, wall: Wall, pixels: WallpaperPixels): void {
  const colors = WALLPAPER_PALETTE.map(({ color }) => parseColor(color));
  for (let column = 0; column < WALL_WIDTH; column += 1) {
    for (let row = 0; row < WALL_HEIGHT; row += 1) {
      const { x, y } = projectWallPixel(wall, column, row);
      setPixel(bitmap, x, y, colors[getColorIndex(pixels, getWallCell(wall, column, row))]);
    }
  }
}

function drawSprite(bitmap: Bitmap, sprite: SpritePixels, anchor: Point): void {
  const colors = [undefined, ...sprite.palette.map(parseColor)];
  const left = anchor.x + sprite.offsetX;
  const top = anchor.y + sprite.offsetY;
  sprite.indices.forEach((colorIndex, pixelIndex) => {
    setPixel(
      bitmap,
      left + (pixelIndex % sprite.width),
      top + Math.floor(pixelIndex / sprite.width),
      colors[colorIndex],
    );
  });
}

/** Does nothing for an undefined `color`, which is transparent, or for a point outside `bitmap`. */
function setPixel({ width, height, pixels }: Bitmap, x: number, y: number, color: number | undefined): void {
  if (color !== undefined && x >= 0 && x < width && y >= 0 && y < height) pixels[y * width + x] = color;
}

function parseColor(hexColor: string): number {
  return parseInt(`${hexColor.slice(1)}ff`, 16);
}

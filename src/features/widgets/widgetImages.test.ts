import { PNG } from 'pngjs';

import { encodePng } from './encodePng';
import { getRoomImageName, renderRoomImage } from './widgetImages';
import { DEFAULT_WALLPAPER, STARTER_PLACEMENTS } from '../../domain/room/room';

const NAVY_WALLPAPER = { id: 'drawing', pixels: '9'.repeat(256) };
const STARTER_ROOM = { wallpaper: DEFAULT_WALLPAPER, placedProps: STARTER_PLACEMENTS };

function listPixelColors(pngBytes: Uint8Array): string[] {
  return PNG.sync.read(Buffer.from(pngBytes)).data.toString('hex').match(/.{8}/g) ?? [];
}

function countNavyPixels(pngBytes: Uint8Array): number {
  return listPixelColors(pngBytes).filter((color) => color === '414a80ff').length;
}

test('encodes a bitmap enlarged by nearest neighbour', () => {
  const pngBytes = encodePng({ width: 2, height: 1, pixels: Uint32Array.of(0xff8000ff, 0) }, 2);

  const expectedRow = ['ff8000ff', 'ff8000ff', '00000000', '00000000'];
  expect(listPixelColors(pngBytes)).toEqual([...expectedRow, ...expectedRow]);
});

test('covers both walls with the wallpaper', () => {
  const pixelsPerWall = 96 * 64 * 3 * 3;

  expect(countNavyPixels(renderRoomImage({ wallpaper: NAVY_WALLPAPER, placedProps: [] }))).toBeGreaterThan(
    pixelsPerWall * 1.5,
  );
});

test('draws props in front of the wallpaper', () => {
  const emptyImage = renderRoomImage({ wallpaper: NAVY_WALLPAPER, placedProps: [] });
  const furnishedImage = renderRoomImage({ ...STARTER_ROOM, wallpaper: NAVY_WALLPAPER });

  expect(countNavyPixels(furnishedImage)).toBeLessThan(countNavyPixels(emptyImage));
});

test.each([
  ['wallpaper', { wallpaper: NAVY_WALLPAPER }],
  ['props', { placedProps: STARTER_PLACEMENTS.slice(1) }],
])('changes the image name with the %s', (_name, change) => {
  expect(getRoomImageName({ ...STARTER_ROOM, ...change })).not.toBe(getRoomImageName(STARTER_ROOM));
});

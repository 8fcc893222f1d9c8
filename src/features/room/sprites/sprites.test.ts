import { omit } from 'es-toolkit';

import { CAT_SPRITES } from './generated/cat';
import { getPropPixels } from './spritePixels';
import { getPropSprite } from './sprites';
import { getPropRotations, ROOM_PROPS } from '../../../domain/room/propCatalog';

test.each(ROOM_PROPS)('$id has a sprite with the bounds of its pixel data for each rotation', (prop) => {
  const rotations = getPropRotations(prop);
  const spriteBounds = rotations.map((rotation) => omit(getPropSprite(prop.id, rotation), ['source']));
  const pixelBounds = rotations.map((rotation) =>
    omit(getPropPixels(prop.id, rotation), ['palette', 'indices']),
  );

  expect(spriteBounds).toEqual(pixelBounds);
});

test('rejects a rotation that a wall item does not have', () => {
  expect(() => getPropSprite('window', 2)).toThrow('Prop window has no sprite for rotation 2');
});

test.each(Object.entries(CAT_SPRITES))('draws every %s frame on the same centred canvas', (_name, frames) => {
  expect(frames).toMatchObject(frames.map(() => ({ width: 30, height: 26, offsetX: -15, offsetY: -23 })));
});

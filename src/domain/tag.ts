import { minBy } from 'es-toolkit';
import { z } from 'zod';

import { PALETTE_COLORS, type PaletteColor } from './paletteColor';
import { createUniqueNameSchema, type UniqueNameRule } from './uniqueName';

export interface Tag {
  id: string;
  name: string;
  color: PaletteColor;
}

export function createTagSchema(nameRule: UniqueNameRule) {
  return z.object({ name: createUniqueNameSchema(nameRule), color: z.enum(PALETTE_COLORS) });
}

/** Returns the first palette colour that `entities` use least. */
export function suggestColor(entities: readonly { color: PaletteColor }[]): PaletteColor {
  return minBy(PALETTE_COLORS, (color) => entities.filter((entity) => entity.color === color).length);
}

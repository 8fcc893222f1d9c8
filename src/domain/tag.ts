import { minBy } from 'es-toolkit';

import { PALETTE_COLORS, type PaletteColor } from './paletteColor';
import { createRequiredTextSchema } from './validation';

export interface Tag {
  id: string;
  name: string;
  color: PaletteColor;
}

export const tagNameSchema = createRequiredTextSchema(20);

/** Returns the first palette colour that `entities` use least. */
export function suggestColor(entities: readonly { color: PaletteColor }[]): PaletteColor {
  return minBy(PALETTE_COLORS, (color) => entities.filter((entity) => entity.color === color).length);
}

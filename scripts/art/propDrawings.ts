// Props that are too small to recognise as projected models. They face the viewer, as the cat does.
import { batGarland } from './drawings/batGarland';
import { songpyeon } from './drawings/songpyeon';
import { tteokguk } from './drawings/tteokguk';
import { wallClock } from './drawings/wallClock';
import type { PropId } from '../../src/domain/room/propCatalog';

/** Each raster shows rotation 0 without an outline, anchored at the back corner of the footprint. */
export const PROP_DRAWINGS = { batGarland, songpyeon, tteokguk, wallClock };

export type DrawnPropId = keyof typeof PROP_DRAWINGS;

export function isDrawnPropId(propId: PropId): propId is DrawnPropId {
  return propId in PROP_DRAWINGS;
}

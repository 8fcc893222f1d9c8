// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import corkBoard0 from '../../../../../assets/sprites/wallItem/corkBoard0.png';
import corkBoard1 from '../../../../../assets/sprites/wallItem/corkBoard1.png';
import frame0 from '../../../../../assets/sprites/wallItem/frame0.png';
import frame1 from '../../../../../assets/sprites/wallItem/frame1.png';
import neonSign0 from '../../../../../assets/sprites/wallItem/neonSign0.png';
import neonSign1 from '../../../../../assets/sprites/wallItem/neonSign1.png';
import nightWindow0 from '../../../../../assets/sprites/wallItem/nightWindow0.png';
import nightWindow1 from '../../../../../assets/sprites/wallItem/nightWindow1.png';
import photoGarland0 from '../../../../../assets/sprites/wallItem/photoGarland0.png';
import photoGarland1 from '../../../../../assets/sprites/wallItem/photoGarland1.png';
import wallCalendar0 from '../../../../../assets/sprites/wallItem/wallCalendar0.png';
import wallCalendar1 from '../../../../../assets/sprites/wallItem/wallCalendar1.png';
import wallClock0 from '../../../../../assets/sprites/wallItem/wallClock0.png';
import wallClock1 from '../../../../../assets/sprites/wallItem/wallClock1.png';
import wallShelf0 from '../../../../../assets/sprites/wallItem/wallShelf0.png';
import wallShelf1 from '../../../../../assets/sprites/wallItem/wallShelf1.png';
import window0 from '../../../../../assets/sprites/wallItem/window0.png';
import window1 from '../../../../../assets/sprites/wallItem/window1.png';
import type { SpriteFrames } from '../sprite';

export const WALL_ITEM_SPRITES = {
  window: [
    { source: window0, width: 36, height: 43, offsetX: -3, offsetY: -56 },
    { source: window1, width: 36, height: 43, offsetX: -33, offsetY: -56 },
  ],
  frame: [
    { source: frame0, width: 17, height: 22, offsetX: -1, offsetY: -52 },
    { source: frame1, width: 17, height: 22, offsetX: -16, offsetY: -52 },
  ],
  wallCalendar: [
    { source: wallCalendar0, width: 15, height: 21, offsetX: 1, offsetY: -50 },
    { source: wallCalendar1, width: 15, height: 21, offsetX: -15, offsetY: -50 },
  ],
  wallClock: [
    { source: wallClock0, width: 17, height: 28, offsetX: 0, offsetY: -55 },
    { source: wallClock1, width: 17, height: 28, offsetX: -17, offsetY: -55 },
  ],
  photoGarland: [
    { source: photoGarland0, width: 32, height: 27, offsetX: 0, offsetY: -54 },
    { source: photoGarland1, width: 32, height: 27, offsetX: -32, offsetY: -54 },
  ],
  corkBoard: [
    { source: corkBoard0, width: 29, height: 30, offsetX: 1, offsetY: -51 },
    { source: corkBoard1, width: 29, height: 30, offsetX: -30, offsetY: -51 },
  ],
  wallShelf: [
    { source: wallShelf0, width: 36, height: 32, offsetX: -5, offsetY: -50 },
    { source: wallShelf1, width: 37, height: 26, offsetX: -31, offsetY: -49 },
  ],
  neonSign: [
    { source: neonSign0, width: 32, height: 32, offsetX: -1, offsetY: -56 },
    { source: neonSign1, width: 32, height: 33, offsetX: -32, offsetY: -56 },
  ],
  nightWindow: [
    { source: nightWindow0, width: 36, height: 43, offsetX: -3, offsetY: -56 },
    { source: nightWindow1, width: 36, height: 43, offsetX: -33, offsetY: -56 },
  ],
} satisfies Record<string, SpriteFrames>;

// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import checkerRug0 from '../../../../../assets/sprites/rug/checkerRug0.png';
import checkerRug1 from '../../../../../assets/sprites/rug/checkerRug1.png';
import checkerRug2 from '../../../../../assets/sprites/rug/checkerRug2.png';
import checkerRug3 from '../../../../../assets/sprites/rug/checkerRug3.png';
import eggRug0 from '../../../../../assets/sprites/rug/eggRug0.png';
import eggRug1 from '../../../../../assets/sprites/rug/eggRug1.png';
import eggRug2 from '../../../../../assets/sprites/rug/eggRug2.png';
import eggRug3 from '../../../../../assets/sprites/rug/eggRug3.png';
import fishRug0 from '../../../../../assets/sprites/rug/fishRug0.png';
import fishRug1 from '../../../../../assets/sprites/rug/fishRug1.png';
import fishRug2 from '../../../../../assets/sprites/rug/fishRug2.png';
import fishRug3 from '../../../../../assets/sprites/rug/fishRug3.png';
import pawRug0 from '../../../../../assets/sprites/rug/pawRug0.png';
import pawRug1 from '../../../../../assets/sprites/rug/pawRug1.png';
import pawRug2 from '../../../../../assets/sprites/rug/pawRug2.png';
import pawRug3 from '../../../../../assets/sprites/rug/pawRug3.png';
import rug0 from '../../../../../assets/sprites/rug/rug0.png';
import rug1 from '../../../../../assets/sprites/rug/rug1.png';
import rug2 from '../../../../../assets/sprites/rug/rug2.png';
import rug3 from '../../../../../assets/sprites/rug/rug3.png';
import stripedMat0 from '../../../../../assets/sprites/rug/stripedMat0.png';
import stripedMat1 from '../../../../../assets/sprites/rug/stripedMat1.png';
import stripedMat2 from '../../../../../assets/sprites/rug/stripedMat2.png';
import stripedMat3 from '../../../../../assets/sprites/rug/stripedMat3.png';
import type { SpriteFrames } from '../sprite';

export const RUG_SPRITES = {
  rug: [
    { source: rug0, width: 88, height: 45, offsetX: -44, offsetY: 2 },
    { source: rug1, width: 88, height: 45, offsetX: -44, offsetY: 2 },
    { source: rug2, width: 88, height: 45, offsetX: -44, offsetY: 2 },
    { source: rug3, width: 88, height: 45, offsetX: -44, offsetY: 2 },
  ],
  stripedMat: [
    { source: stripedMat0, width: 45, height: 23, offsetX: -15, offsetY: 1 },
    { source: stripedMat1, width: 45, height: 23, offsetX: -30, offsetY: 1 },
    { source: stripedMat2, width: 45, height: 23, offsetX: -14, offsetY: 1 },
    { source: stripedMat3, width: 45, height: 23, offsetX: -31, offsetY: 1 },
  ],
  checkerRug: [
    { source: checkerRug0, width: 60, height: 31, offsetX: -30, offsetY: 1 },
    { source: checkerRug1, width: 60, height: 31, offsetX: -30, offsetY: 1 },
    { source: checkerRug2, width: 60, height: 31, offsetX: -30, offsetY: 1 },
    { source: checkerRug3, width: 60, height: 31, offsetX: -30, offsetY: 1 },
  ],
  eggRug: [
    { source: eggRug0, width: 45, height: 25, offsetX: -20, offsetY: 5 },
    { source: eggRug1, width: 48, height: 23, offsetX: -22, offsetY: 4 },
    { source: eggRug2, width: 45, height: 25, offsetX: -25, offsetY: 3 },
    { source: eggRug3, width: 48, height: 23, offsetX: -26, offsetY: 6 },
  ],
  fishRug: [
    { source: fishRug0, width: 56, height: 29, offsetX: -18, offsetY: 7 },
    { source: fishRug1, width: 56, height: 29, offsetX: -34, offsetY: 5 },
    { source: fishRug2, width: 56, height: 29, offsetX: -22, offsetY: 5 },
    { source: fishRug3, width: 56, height: 29, offsetX: -38, offsetY: 7 },
  ],
  pawRug: [
    { source: pawRug0, width: 66, height: 33, offsetX: -33, offsetY: 8 },
    { source: pawRug1, width: 66, height: 33, offsetX: -33, offsetY: 8 },
    { source: pawRug2, width: 66, height: 33, offsetX: -33, offsetY: 8 },
    { source: pawRug3, width: 66, height: 33, offsetX: -33, offsetY: 8 },
  ],
} satisfies Record<string, SpriteFrames>;

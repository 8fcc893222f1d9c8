// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import batGarland0 from '../../../../../assets/sprites/seasonal/batGarland0.png';
import batGarland1 from '../../../../../assets/sprites/seasonal/batGarland1.png';
import blossomRug0 from '../../../../../assets/sprites/seasonal/blossomRug0.png';
import blossomRug1 from '../../../../../assets/sprites/seasonal/blossomRug1.png';
import blossomRug2 from '../../../../../assets/sprites/seasonal/blossomRug2.png';
import blossomRug3 from '../../../../../assets/sprites/seasonal/blossomRug3.png';
import blossomTree0 from '../../../../../assets/sprites/seasonal/blossomTree0.png';
import blossomTree1 from '../../../../../assets/sprites/seasonal/blossomTree1.png';
import blossomTree2 from '../../../../../assets/sprites/seasonal/blossomTree2.png';
import blossomTree3 from '../../../../../assets/sprites/seasonal/blossomTree3.png';
import blossomWindow0 from '../../../../../assets/sprites/seasonal/blossomWindow0.png';
import blossomWindow1 from '../../../../../assets/sprites/seasonal/blossomWindow1.png';
import cauldron0 from '../../../../../assets/sprites/seasonal/cauldron0.png';
import cauldron1 from '../../../../../assets/sprites/seasonal/cauldron1.png';
import cauldron2 from '../../../../../assets/sprites/seasonal/cauldron2.png';
import cauldron3 from '../../../../../assets/sprites/seasonal/cauldron3.png';
import christmasTree0 from '../../../../../assets/sprites/seasonal/christmasTree0.png';
import christmasTree1 from '../../../../../assets/sprites/seasonal/christmasTree1.png';
import christmasTree2 from '../../../../../assets/sprites/seasonal/christmasTree2.png';
import christmasTree3 from '../../../../../assets/sprites/seasonal/christmasTree3.png';
import electricFan0 from '../../../../../assets/sprites/seasonal/electricFan0.png';
import electricFan1 from '../../../../../assets/sprites/seasonal/electricFan1.png';
import electricFan2 from '../../../../../assets/sprites/seasonal/electricFan2.png';
import electricFan3 from '../../../../../assets/sprites/seasonal/electricFan3.png';
import foldingScreen0 from '../../../../../assets/sprites/seasonal/foldingScreen0.png';
import foldingScreen1 from '../../../../../assets/sprites/seasonal/foldingScreen1.png';
import foldingScreen2 from '../../../../../assets/sprites/seasonal/foldingScreen2.png';
import foldingScreen3 from '../../../../../assets/sprites/seasonal/foldingScreen3.png';
import giftBox0 from '../../../../../assets/sprites/seasonal/giftBox0.png';
import giftBox1 from '../../../../../assets/sprites/seasonal/giftBox1.png';
import giftBox2 from '../../../../../assets/sprites/seasonal/giftBox2.png';
import giftBox3 from '../../../../../assets/sprites/seasonal/giftBox3.png';
import luckyPouch0 from '../../../../../assets/sprites/seasonal/luckyPouch0.png';
import luckyPouch1 from '../../../../../assets/sprites/seasonal/luckyPouch1.png';
import luckyPouch2 from '../../../../../assets/sprites/seasonal/luckyPouch2.png';
import luckyPouch3 from '../../../../../assets/sprites/seasonal/luckyPouch3.png';
import moonRabbit0 from '../../../../../assets/sprites/seasonal/moonRabbit0.png';
import moonRabbit1 from '../../../../../assets/sprites/seasonal/moonRabbit1.png';
import moonRabbit2 from '../../../../../assets/sprites/seasonal/moonRabbit2.png';
import moonRabbit3 from '../../../../../assets/sprites/seasonal/moonRabbit3.png';
import moonScroll0 from '../../../../../assets/sprites/seasonal/moonScroll0.png';
import moonScroll1 from '../../../../../assets/sprites/seasonal/moonScroll1.png';
import paddlingPool0 from '../../../../../assets/sprites/seasonal/paddlingPool0.png';
import paddlingPool1 from '../../../../../assets/sprites/seasonal/paddlingPool1.png';
import paddlingPool2 from '../../../../../assets/sprites/seasonal/paddlingPool2.png';
import paddlingPool3 from '../../../../../assets/sprites/seasonal/paddlingPool3.png';
import parasol0 from '../../../../../assets/sprites/seasonal/parasol0.png';
import parasol1 from '../../../../../assets/sprites/seasonal/parasol1.png';
import parasol2 from '../../../../../assets/sprites/seasonal/parasol2.png';
import parasol3 from '../../../../../assets/sprites/seasonal/parasol3.png';
import picnicBasket0 from '../../../../../assets/sprites/seasonal/picnicBasket0.png';
import picnicBasket1 from '../../../../../assets/sprites/seasonal/picnicBasket1.png';
import picnicBasket2 from '../../../../../assets/sprites/seasonal/picnicBasket2.png';
import picnicBasket3 from '../../../../../assets/sprites/seasonal/picnicBasket3.png';
import pumpkin0 from '../../../../../assets/sprites/seasonal/pumpkin0.png';
import pumpkin1 from '../../../../../assets/sprites/seasonal/pumpkin1.png';
import pumpkin2 from '../../../../../assets/sprites/seasonal/pumpkin2.png';
import pumpkin3 from '../../../../../assets/sprites/seasonal/pumpkin3.png';
import shieldKite0 from '../../../../../assets/sprites/seasonal/shieldKite0.png';
import shieldKite1 from '../../../../../assets/sprites/seasonal/shieldKite1.png';
import silkLantern0 from '../../../../../assets/sprites/seasonal/silkLantern0.png';
import silkLantern1 from '../../../../../assets/sprites/seasonal/silkLantern1.png';
import silkLantern2 from '../../../../../assets/sprites/seasonal/silkLantern2.png';
import silkLantern3 from '../../../../../assets/sprites/seasonal/silkLantern3.png';
import snowman0 from '../../../../../assets/sprites/seasonal/snowman0.png';
import snowman1 from '../../../../../assets/sprites/seasonal/snowman1.png';
import snowman2 from '../../../../../assets/sprites/seasonal/snowman2.png';
import snowman3 from '../../../../../assets/sprites/seasonal/snowman3.png';
import songpyeon0 from '../../../../../assets/sprites/seasonal/songpyeon0.png';
import songpyeon1 from '../../../../../assets/sprites/seasonal/songpyeon1.png';
import songpyeon2 from '../../../../../assets/sprites/seasonal/songpyeon2.png';
import songpyeon3 from '../../../../../assets/sprites/seasonal/songpyeon3.png';
import tteokguk0 from '../../../../../assets/sprites/seasonal/tteokguk0.png';
import tteokguk1 from '../../../../../assets/sprites/seasonal/tteokguk1.png';
import tteokguk2 from '../../../../../assets/sprites/seasonal/tteokguk2.png';
import tteokguk3 from '../../../../../assets/sprites/seasonal/tteokguk3.png';
import watermelon0 from '../../../../../assets/sprites/seasonal/watermelon0.png';
import watermelon1 from '../../../../../assets/sprites/seasonal/watermelon1.png';
import watermelon2 from '../../../../../assets/sprites/seasonal/watermelon2.png';
import watermelon3 from '../../../../../assets/sprites/seasonal/watermelon3.png';
import witchHat0 from '../../../../../assets/sprites/seasonal/witchHat0.png';
import witchHat1 from '../../../../../assets/sprites/seasonal/witchHat1.png';
import witchHat2 from '../../../../../assets/sprites/seasonal/witchHat2.png';
import witchHat3 from '../../../../../assets/sprites/seasonal/witchHat3.png';
import wreath0 from '../../../../../assets/sprites/seasonal/wreath0.png';
import wreath1 from '../../../../../assets/sprites/seasonal/wreath1.png';
import type { SpriteFrames } from '../sprite';

export const SEASONAL_SPRITES = {
  luckyPouch: [
    { source: luckyPouch0, width: 20, height: 27, offsetX: -10, offsetY: -17 },
    { source: luckyPouch1, width: 20, height: 27, offsetX: -10, offsetY: -17 },
    { source: luckyPouch2, width: 20, height: 27, offsetX: -10, offsetY: -17 },
    { source: luckyPouch3, width: 20, height: 27, offsetX: -10, offsetY: -17 },
  ],
  shieldKite: [
    { source: shieldKite0, width: 16, height: 33, offsetX: 0, offsetY: -57 },
    { source: shieldKite1, width: 16, height: 33, offsetX: -16, offsetY: -57 },
  ],
  tteokguk: [
    { source: tteokguk0, width: 28, height: 24, offsetX: -14, offsetY: -11 },
    { source: tteokguk1, width: 28, height: 24, offsetX: -14, offsetY: -11 },
    { source: tteokguk2, width: 28, height: 24, offsetX: -14, offsetY: -11 },
    { source: tteokguk3, width: 28, height: 24, offsetX: -14, offsetY: -11 },
  ],
  foldingScreen: [
    { source: foldingScreen0, width: 35, height: 46, offsetX: -9, offsetY: -25 },
    { source: foldingScreen1, width: 35, height: 46, offsetX: -26, offsetY: -25 },
    { source: foldingScreen2, width: 35, height: 46, offsetX: -10, offsetY: -25 },
    { source: foldingScreen3, width: 35, height: 46, offsetX: -25, offsetY: -25 },
  ],
  picnicBasket: [
    { source: picnicBasket0, width: 34, height: 29, offsetX: -17, offsetY: -12 },
    { source: picnicBasket1, width: 34, height: 29, offsetX: -17, offsetY: -12 },
    { source: picnicBasket2, width: 34, height: 29, offsetX: -17, offsetY: -12 },
    { source: picnicBasket3, width: 34, height: 29, offsetX: -17, offsetY: -12 },
  ],
  blossomRug: [
    { source: blossomRug0, width: 42, height: 22, offsetX: -21, offsetY: 5 },
    { source: blossomRug1, width: 41, height: 23, offsetX: -22, offsetY: 5 },
    { source: blossomRug2, width: 42, height: 22, offsetX: -21, offsetY: 6 },
    { source: blossomRug3, width: 41, height: 23, offsetX: -19, offsetY: 5 },
  ],
  blossomWindow: [
    { source: blossomWindow0, width: 36, height: 43, offsetX: -3, offsetY: -56 },
    { source: blossomWindow1, width: 36, height: 43, offsetX: -33, offsetY: -56 },
  ],
  blossomTree: [
    { source: blossomTree0, width: 28, height: 49, offsetX: -14, offsetY: -36 },
    { source: blossomTree1, width: 28, height: 49, offsetX: -14, offsetY: -36 },
    { source: blossomTree2, width: 28, height: 49, offsetX: -14, offsetY: -36 },
    { source: blossomTree3, width: 28, height: 49, offsetX: -14, offsetY: -36 },
  ],
  watermelon: [
    { source: watermelon0, width: 25, height: 21, offsetX: -15, offsetY: -8 },
    { source: watermelon1, width: 27, height: 20, offsetX: -12, offsetY: -7 },
    { source: watermelon2, width: 25, height: 19, offsetX: -10, offsetY: -7 },
    { source: watermelon3, width: 27, height: 18, offsetX: -15, offsetY: -7 },
  ],
  electricFan: [
    { source: electricFan0, width: 20, height: 33, offsetX: -11, offsetY: -20 },
    { source: electricFan1, width: 20, height: 33, offsetX: -9, offsetY: -20 },
    { source: electricFan2, width: 20, height: 35, offsetX: -9, offsetY: -22 },
    { source: electricFan3, width: 20, height: 35, offsetX: -11, offsetY: -22 },
  ],
  parasol: [
    { source: parasol0, width: 44, height: 55, offsetX: -22, offsetY: -29 },
    { source: parasol1, width: 44, height: 55, offsetX: -22, offsetY: -29 },
    { source: parasol2, width: 44, height: 55, offsetX: -22, offsetY: -29 },
    { source: parasol3, width: 44, height: 55, offsetX: -22, offsetY: -29 },
  ],
  paddlingPool: [
    { source: paddlingPool0, width: 44, height: 29, offsetX: -22, offsetY: -2 },
    { source: paddlingPool1, width: 44, height: 29, offsetX: -22, offsetY: -2 },
    { source: paddlingPool2, width: 44, height: 29, offsetX: -22, offsetY: -2 },
    { source: paddlingPool3, width: 44, height: 29, offsetX: -22, offsetY: -2 },
  ],
  songpyeon: [
    { source: songpyeon0, width: 30, height: 24, offsetX: -15, offsetY: -11 },
    { source: songpyeon1, width: 30, height: 24, offsetX: -15, offsetY: -11 },
    { source: songpyeon2, width: 30, height: 24, offsetX: -15, offsetY: -11 },
    { source: songpyeon3, width: 30, height: 24, offsetX: -15, offsetY: -11 },
  ],
  silkLantern: [
    { source: silkLantern0, width: 23, height: 40, offsetX: -12, offsetY: -30 },
    { source: silkLantern1, width: 23, height: 45, offsetX: -12, offsetY: -31 },
    { source: silkLantern2, width: 23, height: 45, offsetX: -11, offsetY: -31 },
    { source: silkLantern3, width: 23, height: 40, offsetX: -11, offsetY: -30 },
  ],
  moonScroll: [
    { source: moonScroll0, width: 17, height: 27, offsetX: -1, offsetY: -54 },
    { source: moonScroll1, width: 17, height: 27, offsetX: -16, offsetY: -54 },
  ],
  moonRabbit: [
    { source: moonRabbit0, width: 21, height: 38, offsetX: -10, offsetY: -25 },
    { source: moonRabbit1, width: 21, height: 38, offsetX: -11, offsetY: -25 },
    { source: moonRabbit2, width: 21, height: 33, offsetX: -11, offsetY: -22 },
    { source: moonRabbit3, width: 21, height: 33, offsetX: -10, offsetY: -22 },
  ],
  pumpkin: [
    { source: pumpkin0, width: 22, height: 20, offsetX: -11, offsetY: -9 },
    { source: pumpkin1, width: 22, height: 21, offsetX: -11, offsetY: -10 },
    { source: pumpkin2, width: 22, height: 20, offsetX: -11, offsetY: -9 },
    { source: pumpkin3, width: 22, height: 19, offsetX: -11, offsetY: -8 },
  ],
  batGarland: [
    { source: batGarland0, width: 34, height: 32, offsetX: -1, offsetY: -58 },
    { source: batGarland1, width: 34, height: 32, offsetX: -33, offsetY: -58 },
  ],
  witchHat: [
    { source: witchHat0, width: 24, height: 26, offsetX: -12, offsetY: -12 },
    { source: witchHat1, width: 24, height: 29, offsetX: -12, offsetY: -15 },
    { source: witchHat2, width: 24, height: 26, offsetX: -12, offsetY: -12 },
    { source: witchHat3, width: 24, height: 25, offsetX: -12, offsetY: -11 },
  ],
  cauldron: [
    { source: cauldron0, width: 26, height: 35, offsetX: -12, offsetY: -21 },
    { source: cauldron1, width: 24, height: 36, offsetX: -12, offsetY: -22 },
    { source: cauldron2, width: 26, height: 33, offsetX: -14, offsetY: -19 },
    { source: cauldron3, width: 24, height: 32, offsetX: -12, offsetY: -18 },
  ],
  giftBox: [
    { source: giftBox0, width: 26, height: 25, offsetX: -13, offsetY: -11 },
    { source: giftBox1, width: 26, height: 25, offsetX: -13, offsetY: -11 },
    { source: giftBox2, width: 26, height: 25, offsetX: -13, offsetY: -11 },
    { source: giftBox3, width: 26, height: 25, offsetX: -13, offsetY: -11 },
  ],
  wreath: [
    { source: wreath0, width: 19, height: 25, offsetX: -2, offsetY: -53 },
    { source: wreath1, width: 19, height: 25, offsetX: -17, offsetY: -53 },
  ],
  snowman: [
    { source: snowman0, width: 22, height: 34, offsetX: -11, offsetY: -24 },
    { source: snowman1, width: 21, height: 34, offsetX: -10, offsetY: -24 },
    { source: snowman2, width: 22, height: 34, offsetX: -11, offsetY: -24 },
    { source: snowman3, width: 21, height: 34, offsetX: -11, offsetY: -24 },
  ],
  christmasTree: [
    { source: christmasTree0, width: 24, height: 46, offsetX: -12, offsetY: -35 },
    { source: christmasTree1, width: 24, height: 46, offsetX: -12, offsetY: -35 },
    { source: christmasTree2, width: 24, height: 46, offsetX: -12, offsetY: -35 },
    { source: christmasTree3, width: 24, height: 46, offsetX: -12, offsetY: -35 },
  ],
} satisfies Record<string, SpriteFrames>;

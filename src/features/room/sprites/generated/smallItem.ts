// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import bowl0 from '../../../../../assets/sprites/smallItem/bowl0.png';
import bowl1 from '../../../../../assets/sprites/smallItem/bowl1.png';
import bowl2 from '../../../../../assets/sprites/smallItem/bowl2.png';
import bowl3 from '../../../../../assets/sprites/smallItem/bowl3.png';
import cactus0 from '../../../../../assets/sprites/smallItem/cactus0.png';
import cactus1 from '../../../../../assets/sprites/smallItem/cactus1.png';
import cactus2 from '../../../../../assets/sprites/smallItem/cactus2.png';
import cactus3 from '../../../../../assets/sprites/smallItem/cactus3.png';
import camera0 from '../../../../../assets/sprites/smallItem/camera0.png';
import camera1 from '../../../../../assets/sprites/smallItem/camera1.png';
import camera2 from '../../../../../assets/sprites/smallItem/camera2.png';
import camera3 from '../../../../../assets/sprites/smallItem/camera3.png';
import drawingTablet0 from '../../../../../assets/sprites/smallItem/drawingTablet0.png';
import drawingTablet1 from '../../../../../assets/sprites/smallItem/drawingTablet1.png';
import drawingTablet2 from '../../../../../assets/sprites/smallItem/drawingTablet2.png';
import drawingTablet3 from '../../../../../assets/sprites/smallItem/drawingTablet3.png';
import easel0 from '../../../../../assets/sprites/smallItem/easel0.png';
import easel1 from '../../../../../assets/sprites/smallItem/easel1.png';
import easel2 from '../../../../../assets/sprites/smallItem/easel2.png';
import easel3 from '../../../../../assets/sprites/smallItem/easel3.png';
import guitar0 from '../../../../../assets/sprites/smallItem/guitar0.png';
import guitar1 from '../../../../../assets/sprites/smallItem/guitar1.png';
import guitar2 from '../../../../../assets/sprites/smallItem/guitar2.png';
import guitar3 from '../../../../../assets/sprites/smallItem/guitar3.png';
import icedCoffee0 from '../../../../../assets/sprites/smallItem/icedCoffee0.png';
import icedCoffee1 from '../../../../../assets/sprites/smallItem/icedCoffee1.png';
import icedCoffee2 from '../../../../../assets/sprites/smallItem/icedCoffee2.png';
import icedCoffee3 from '../../../../../assets/sprites/smallItem/icedCoffee3.png';
import microphone0 from '../../../../../assets/sprites/smallItem/microphone0.png';
import microphone1 from '../../../../../assets/sprites/smallItem/microphone1.png';
import microphone2 from '../../../../../assets/sprites/smallItem/microphone2.png';
import microphone3 from '../../../../../assets/sprites/smallItem/microphone3.png';
import parcelBox0 from '../../../../../assets/sprites/smallItem/parcelBox0.png';
import parcelBox1 from '../../../../../assets/sprites/smallItem/parcelBox1.png';
import parcelBox2 from '../../../../../assets/sprites/smallItem/parcelBox2.png';
import parcelBox3 from '../../../../../assets/sprites/smallItem/parcelBox3.png';
import piggyBank0 from '../../../../../assets/sprites/smallItem/piggyBank0.png';
import piggyBank1 from '../../../../../assets/sprites/smallItem/piggyBank1.png';
import piggyBank2 from '../../../../../assets/sprites/smallItem/piggyBank2.png';
import piggyBank3 from '../../../../../assets/sprites/smallItem/piggyBank3.png';
import plant0 from '../../../../../assets/sprites/smallItem/plant0.png';
import plant1 from '../../../../../assets/sprites/smallItem/plant1.png';
import plant2 from '../../../../../assets/sprites/smallItem/plant2.png';
import plant3 from '../../../../../assets/sprites/smallItem/plant3.png';
import ringLight0 from '../../../../../assets/sprites/smallItem/ringLight0.png';
import ringLight1 from '../../../../../assets/sprites/smallItem/ringLight1.png';
import ringLight2 from '../../../../../assets/sprites/smallItem/ringLight2.png';
import ringLight3 from '../../../../../assets/sprites/smallItem/ringLight3.png';
import scratchingPost0 from '../../../../../assets/sprites/smallItem/scratchingPost0.png';
import scratchingPost1 from '../../../../../assets/sprites/smallItem/scratchingPost1.png';
import scratchingPost2 from '../../../../../assets/sprites/smallItem/scratchingPost2.png';
import scratchingPost3 from '../../../../../assets/sprites/smallItem/scratchingPost3.png';
import softbox0 from '../../../../../assets/sprites/smallItem/softbox0.png';
import softbox1 from '../../../../../assets/sprites/smallItem/softbox1.png';
import softbox2 from '../../../../../assets/sprites/smallItem/softbox2.png';
import softbox3 from '../../../../../assets/sprites/smallItem/softbox3.png';
import suitcase0 from '../../../../../assets/sprites/smallItem/suitcase0.png';
import suitcase1 from '../../../../../assets/sprites/smallItem/suitcase1.png';
import suitcase2 from '../../../../../assets/sprites/smallItem/suitcase2.png';
import suitcase3 from '../../../../../assets/sprites/smallItem/suitcase3.png';
import toyMouse0 from '../../../../../assets/sprites/smallItem/toyMouse0.png';
import toyMouse1 from '../../../../../assets/sprites/smallItem/toyMouse1.png';
import toyMouse2 from '../../../../../assets/sprites/smallItem/toyMouse2.png';
import toyMouse3 from '../../../../../assets/sprites/smallItem/toyMouse3.png';
import yarnBall0 from '../../../../../assets/sprites/smallItem/yarnBall0.png';
import yarnBall1 from '../../../../../assets/sprites/smallItem/yarnBall1.png';
import yarnBall2 from '../../../../../assets/sprites/smallItem/yarnBall2.png';
import yarnBall3 from '../../../../../assets/sprites/smallItem/yarnBall3.png';
import type { SpriteFrames } from '../sprite';

export const SMALL_ITEM_SPRITES = {
  bowl: [
    { source: bowl0, width: 18, height: 14, offsetX: -9, offsetY: -1 },
    { source: bowl1, width: 18, height: 14, offsetX: -9, offsetY: -1 },
    { source: bowl2, width: 18, height: 14, offsetX: -9, offsetY: -1 },
    { source: bowl3, width: 18, height: 14, offsetX: -9, offsetY: -1 },
  ],
  plant: [
    { source: plant0, width: 22, height: 34, offsetX: -11, offsetY: -23 },
    { source: plant1, width: 22, height: 34, offsetX: -11, offsetY: -23 },
    { source: plant2, width: 22, height: 34, offsetX: -11, offsetY: -23 },
    { source: plant3, width: 22, height: 34, offsetX: -11, offsetY: -23 },
  ],
  yarnBall: [
    { source: yarnBall0, width: 24, height: 20, offsetX: -13, offsetY: -6 },
    { source: yarnBall1, width: 23, height: 20, offsetX: -11, offsetY: -6 },
    { source: yarnBall2, width: 24, height: 15, offsetX: -11, offsetY: -4 },
    { source: yarnBall3, width: 23, height: 15, offsetX: -12, offsetY: -4 },
  ],
  parcelBox: [
    { source: parcelBox0, width: 28, height: 26, offsetX: -14, offsetY: -12 },
    { source: parcelBox1, width: 28, height: 26, offsetX: -14, offsetY: -12 },
    { source: parcelBox2, width: 29, height: 21, offsetX: -14, offsetY: -7 },
    { source: parcelBox3, width: 29, height: 21, offsetX: -15, offsetY: -7 },
  ],
  toyMouse: [
    { source: toyMouse0, width: 19, height: 19, offsetX: -9, offsetY: -7 },
    { source: toyMouse1, width: 18, height: 19, offsetX: -9, offsetY: -7 },
    { source: toyMouse2, width: 19, height: 15, offsetX: -10, offsetY: -5 },
    { source: toyMouse3, width: 18, height: 15, offsetX: -9, offsetY: -5 },
  ],
  cactus: [
    { source: cactus0, width: 18, height: 29, offsetX: -9, offsetY: -18 },
    { source: cactus1, width: 18, height: 29, offsetX: -9, offsetY: -18 },
    { source: cactus2, width: 18, height: 29, offsetX: -9, offsetY: -18 },
    { source: cactus3, width: 18, height: 29, offsetX: -9, offsetY: -18 },
  ],
  icedCoffee: [
    { source: icedCoffee0, width: 16, height: 27, offsetX: -7, offsetY: -16 },
    { source: icedCoffee1, width: 14, height: 29, offsetX: -7, offsetY: -18 },
    { source: icedCoffee2, width: 16, height: 24, offsetX: -9, offsetY: -13 },
    { source: icedCoffee3, width: 14, height: 24, offsetX: -7, offsetY: -13 },
  ],
  scratchingPost: [
    { source: scratchingPost0, width: 24, height: 39, offsetX: -12, offsetY: -25 },
    { source: scratchingPost1, width: 24, height: 39, offsetX: -12, offsetY: -25 },
    { source: scratchingPost2, width: 24, height: 42, offsetX: -12, offsetY: -28 },
    { source: scratchingPost3, width: 24, height: 42, offsetX: -12, offsetY: -28 },
  ],
  piggyBank: [
    { source: piggyBank0, width: 22, height: 24, offsetX: -11, offsetY: -13 },
    { source: piggyBank1, width: 22, height: 24, offsetX: -11, offsetY: -13 },
    { source: piggyBank2, width: 22, height: 24, offsetX: -11, offsetY: -13 },
    { source: piggyBank3, width: 22, height: 24, offsetX: -11, offsetY: -13 },
  ],
  suitcase: [
    { source: suitcase0, width: 20, height: 36, offsetX: -10, offsetY: -23 },
    { source: suitcase1, width: 20, height: 36, offsetX: -10, offsetY: -23 },
    { source: suitcase2, width: 20, height: 34, offsetX: -10, offsetY: -21 },
    { source: suitcase3, width: 20, height: 34, offsetX: -10, offsetY: -21 },
  ],
  microphone: [
    { source: microphone0, width: 16, height: 39, offsetX: -8, offsetY: -27 },
    { source: microphone1, width: 16, height: 39, offsetX: -8, offsetY: -27 },
    { source: microphone2, width: 16, height: 39, offsetX: -8, offsetY: -27 },
    { source: microphone3, width: 16, height: 39, offsetX: -8, offsetY: -27 },
  ],
  ringLight: [
    { source: ringLight0, width: 20, height: 46, offsetX: -10, offsetY: -32 },
    { source: ringLight1, width: 22, height: 45, offsetX: -10, offsetY: -32 },
    { source: ringLight2, width: 20, height: 43, offsetX: -10, offsetY: -32 },
    { source: ringLight3, width: 22, height: 45, offsetX: -12, offsetY: -32 },
  ],
  easel: [
    { source: easel0, width: 22, height: 38, offsetX: -13, offsetY: -25 },
    { source: easel1, width: 22, height: 38, offsetX: -9, offsetY: -25 },
    { source: easel2, width: 22, height: 37, offsetX: -9, offsetY: -24 },
    { source: easel3, width: 22, height: 37, offsetX: -13, offsetY: -24 },
  ],
  guitar: [
    { source: guitar0, width: 18, height: 38, offsetX: -9, offsetY: -26 },
    { source: guitar1, width: 18, height: 38, offsetX: -9, offsetY: -26 },
    { source: guitar2, width: 18, height: 40, offsetX: -9, offsetY: -28 },
    { source: guitar3, width: 18, height: 40, offsetX: -9, offsetY: -28 },
  ],
  softbox: [
    { source: softbox0, width: 23, height: 47, offsetX: -12, offsetY: -33 },
    { source: softbox1, width: 23, height: 46, offsetX: -11, offsetY: -33 },
    { source: softbox2, width: 23, height: 48, offsetX: -11, offsetY: -37 },
    { source: softbox3, width: 23, height: 50, offsetX: -12, offsetY: -37 },
  ],
  drawingTablet: [
    { source: drawingTablet0, width: 31, height: 37, offsetX: -16, offsetY: -22 },
    { source: drawingTablet1, width: 31, height: 36, offsetX: -15, offsetY: -21 },
    { source: drawingTablet2, width: 31, height: 34, offsetX: -15, offsetY: -19 },
    { source: drawingTablet3, width: 31, height: 34, offsetX: -16, offsetY: -19 },
  ],
  camera: [
    { source: camera0, width: 22, height: 41, offsetX: -10, offsetY: -27 },
    { source: camera1, width: 24, height: 40, offsetX: -12, offsetY: -27 },
    { source: camera2, width: 22, height: 37, offsetX: -12, offsetY: -26 },
    { source: camera3, width: 24, height: 39, offsetX: -12, offsetY: -26 },
  ],
} satisfies Record<string, SpriteFrames>;

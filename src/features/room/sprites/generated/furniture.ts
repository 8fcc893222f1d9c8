// Generated from scripts/art by `npm run generate:sprites`. Do not edit.
import aquarium0 from '../../../../../assets/sprites/furniture/aquarium0.png';
import aquarium1 from '../../../../../assets/sprites/furniture/aquarium1.png';
import aquarium2 from '../../../../../assets/sprites/furniture/aquarium2.png';
import aquarium3 from '../../../../../assets/sprites/furniture/aquarium3.png';
import bed0 from '../../../../../assets/sprites/furniture/bed0.png';
import bed1 from '../../../../../assets/sprites/furniture/bed1.png';
import bed2 from '../../../../../assets/sprites/furniture/bed2.png';
import bed3 from '../../../../../assets/sprites/furniture/bed3.png';
import bookshelf0 from '../../../../../assets/sprites/furniture/bookshelf0.png';
import bookshelf1 from '../../../../../assets/sprites/furniture/bookshelf1.png';
import bookshelf2 from '../../../../../assets/sprites/furniture/bookshelf2.png';
import bookshelf3 from '../../../../../assets/sprites/furniture/bookshelf3.png';
import catHouse0 from '../../../../../assets/sprites/furniture/catHouse0.png';
import catHouse1 from '../../../../../assets/sprites/furniture/catHouse1.png';
import catHouse2 from '../../../../../assets/sprites/furniture/catHouse2.png';
import catHouse3 from '../../../../../assets/sprites/furniture/catHouse3.png';
import catTower0 from '../../../../../assets/sprites/furniture/catTower0.png';
import catTower1 from '../../../../../assets/sprites/furniture/catTower1.png';
import catTower2 from '../../../../../assets/sprites/furniture/catTower2.png';
import catTower3 from '../../../../../assets/sprites/furniture/catTower3.png';
import clothesRack0 from '../../../../../assets/sprites/furniture/clothesRack0.png';
import clothesRack1 from '../../../../../assets/sprites/furniture/clothesRack1.png';
import clothesRack2 from '../../../../../assets/sprites/furniture/clothesRack2.png';
import clothesRack3 from '../../../../../assets/sprites/furniture/clothesRack3.png';
import cushion0 from '../../../../../assets/sprites/furniture/cushion0.png';
import cushion1 from '../../../../../assets/sprites/furniture/cushion1.png';
import cushion2 from '../../../../../assets/sprites/furniture/cushion2.png';
import cushion3 from '../../../../../assets/sprites/furniture/cushion3.png';
import desk0 from '../../../../../assets/sprites/furniture/desk0.png';
import desk1 from '../../../../../assets/sprites/furniture/desk1.png';
import desk2 from '../../../../../assets/sprites/furniture/desk2.png';
import desk3 from '../../../../../assets/sprites/furniture/desk3.png';
import dresser0 from '../../../../../assets/sprites/furniture/dresser0.png';
import dresser1 from '../../../../../assets/sprites/furniture/dresser1.png';
import dresser2 from '../../../../../assets/sprites/furniture/dresser2.png';
import dresser3 from '../../../../../assets/sprites/furniture/dresser3.png';
import fridge0 from '../../../../../assets/sprites/furniture/fridge0.png';
import fridge1 from '../../../../../assets/sprites/furniture/fridge1.png';
import fridge2 from '../../../../../assets/sprites/furniture/fridge2.png';
import fridge3 from '../../../../../assets/sprites/furniture/fridge3.png';
import lamp0 from '../../../../../assets/sprites/furniture/lamp0.png';
import lamp1 from '../../../../../assets/sprites/furniture/lamp1.png';
import lamp2 from '../../../../../assets/sprites/furniture/lamp2.png';
import lamp3 from '../../../../../assets/sprites/furniture/lamp3.png';
import laptopDesk0 from '../../../../../assets/sprites/furniture/laptopDesk0.png';
import laptopDesk1 from '../../../../../assets/sprites/furniture/laptopDesk1.png';
import laptopDesk2 from '../../../../../assets/sprites/furniture/laptopDesk2.png';
import laptopDesk3 from '../../../../../assets/sprites/furniture/laptopDesk3.png';
import mirror0 from '../../../../../assets/sprites/furniture/mirror0.png';
import mirror1 from '../../../../../assets/sprites/furniture/mirror1.png';
import mirror2 from '../../../../../assets/sprites/furniture/mirror2.png';
import mirror3 from '../../../../../assets/sprites/furniture/mirror3.png';
import officeChair0 from '../../../../../assets/sprites/furniture/officeChair0.png';
import officeChair1 from '../../../../../assets/sprites/furniture/officeChair1.png';
import officeChair2 from '../../../../../assets/sprites/furniture/officeChair2.png';
import officeChair3 from '../../../../../assets/sprites/furniture/officeChair3.png';
import piano0 from '../../../../../assets/sprites/furniture/piano0.png';
import piano1 from '../../../../../assets/sprites/furniture/piano1.png';
import piano2 from '../../../../../assets/sprites/furniture/piano2.png';
import piano3 from '../../../../../assets/sprites/furniture/piano3.png';
import sofa0 from '../../../../../assets/sprites/furniture/sofa0.png';
import sofa1 from '../../../../../assets/sprites/furniture/sofa1.png';
import sofa2 from '../../../../../assets/sprites/furniture/sofa2.png';
import sofa3 from '../../../../../assets/sprites/furniture/sofa3.png';
import stool0 from '../../../../../assets/sprites/furniture/stool0.png';
import stool1 from '../../../../../assets/sprites/furniture/stool1.png';
import stool2 from '../../../../../assets/sprites/furniture/stool2.png';
import stool3 from '../../../../../assets/sprites/furniture/stool3.png';
import teaTable0 from '../../../../../assets/sprites/furniture/teaTable0.png';
import teaTable1 from '../../../../../assets/sprites/furniture/teaTable1.png';
import teaTable2 from '../../../../../assets/sprites/furniture/teaTable2.png';
import teaTable3 from '../../../../../assets/sprites/furniture/teaTable3.png';
import television0 from '../../../../../assets/sprites/furniture/television0.png';
import television1 from '../../../../../assets/sprites/furniture/television1.png';
import television2 from '../../../../../assets/sprites/furniture/television2.png';
import television3 from '../../../../../assets/sprites/furniture/television3.png';
import type { SpriteFrames } from '../sprite';

export const FURNITURE_SPRITES = {
  cushion: [
    { source: cushion0, width: 32, height: 18, offsetX: -16, offsetY: -3 },
    { source: cushion1, width: 32, height: 18, offsetX: -16, offsetY: -3 },
    { source: cushion2, width: 32, height: 18, offsetX: -16, offsetY: -3 },
    { source: cushion3, width: 32, height: 18, offsetX: -16, offsetY: -3 },
  ],
  stool: [
    { source: stool0, width: 18, height: 22, offsetX: -9, offsetY: -10 },
    { source: stool1, width: 18, height: 22, offsetX: -9, offsetY: -10 },
    { source: stool2, width: 18, height: 22, offsetX: -9, offsetY: -10 },
    { source: stool3, width: 18, height: 22, offsetX: -9, offsetY: -10 },
  ],
  lamp: [
    { source: lamp0, width: 22, height: 45, offsetX: -11, offsetY: -33 },
    { source: lamp1, width: 22, height: 45, offsetX: -11, offsetY: -33 },
    { source: lamp2, width: 22, height: 45, offsetX: -11, offsetY: -33 },
    { source: lamp3, width: 22, height: 45, offsetX: -11, offsetY: -33 },
  ],
  teaTable: [
    { source: teaTable0, width: 24, height: 25, offsetX: -12, offsetY: -12 },
    { source: teaTable1, width: 24, height: 26, offsetX: -12, offsetY: -13 },
    { source: teaTable2, width: 24, height: 24, offsetX: -12, offsetY: -11 },
    { source: teaTable3, width: 24, height: 22, offsetX: -12, offsetY: -9 },
  ],
  officeChair: [
    { source: officeChair0, width: 23, height: 36, offsetX: -11, offsetY: -24 },
    { source: officeChair1, width: 23, height: 36, offsetX: -12, offsetY: -24 },
    { source: officeChair2, width: 23, height: 32, offsetX: -12, offsetY: -20 },
    { source: officeChair3, width: 23, height: 32, offsetX: -11, offsetY: -20 },
  ],
  dresser: [
    { source: dresser0, width: 29, height: 42, offsetX: -12, offsetY: -28 },
    { source: dresser1, width: 29, height: 43, offsetX: -17, offsetY: -29 },
    { source: dresser2, width: 29, height: 42, offsetX: -17, offsetY: -26 },
    { source: dresser3, width: 29, height: 41, offsetX: -12, offsetY: -25 },
  ],
  mirror: [
    { source: mirror0, width: 22, height: 41, offsetX: -11, offsetY: -27 },
    { source: mirror1, width: 22, height: 41, offsetX: -11, offsetY: -27 },
    { source: mirror2, width: 22, height: 41, offsetX: -11, offsetY: -27 },
    { source: mirror3, width: 22, height: 41, offsetX: -11, offsetY: -27 },
  ],
  bookshelf: [
    { source: bookshelf0, width: 27, height: 51, offsetX: -10, offsetY: -38 },
    { source: bookshelf1, width: 27, height: 51, offsetX: -17, offsetY: -38 },
    { source: bookshelf2, width: 27, height: 51, offsetX: -17, offsetY: -34 },
    { source: bookshelf3, width: 27, height: 51, offsetX: -10, offsetY: -34 },
  ],
  laptopDesk: [
    { source: laptopDesk0, width: 49, height: 48, offsetX: -16, offsetY: -25 },
    { source: laptopDesk1, width: 49, height: 42, offsetX: -33, offsetY: -19 },
    { source: laptopDesk2, width: 49, height: 40, offsetX: -17, offsetY: -16 },
    { source: laptopDesk3, width: 49, height: 46, offsetX: -32, offsetY: -22 },
  ],
  clothesRack: [
    { source: clothesRack0, width: 42, height: 50, offsetX: -13, offsetY: -27 },
    { source: clothesRack1, width: 42, height: 50, offsetX: -29, offsetY: -27 },
    { source: clothesRack2, width: 42, height: 50, offsetX: -13, offsetY: -27 },
    { source: clothesRack3, width: 42, height: 50, offsetX: -29, offsetY: -27 },
  ],
  fridge: [
    { source: fridge0, width: 29, height: 44, offsetX: -14, offsetY: -30 },
    { source: fridge1, width: 29, height: 44, offsetX: -15, offsetY: -30 },
    { source: fridge2, width: 29, height: 44, offsetX: -15, offsetY: -29 },
    { source: fridge3, width: 29, height: 44, offsetX: -14, offsetY: -29 },
  ],
  catHouse: [
    { source: catHouse0, width: 32, height: 33, offsetX: -15, offsetY: -18 },
    { source: catHouse1, width: 32, height: 36, offsetX: -17, offsetY: -21 },
    { source: catHouse2, width: 32, height: 34, offsetX: -17, offsetY: -18 },
    { source: catHouse3, width: 32, height: 33, offsetX: -15, offsetY: -17 },
  ],
  sofa: [
    { source: sofa0, width: 47, height: 42, offsetX: -16, offsetY: -19 },
    { source: sofa1, width: 47, height: 42, offsetX: -31, offsetY: -19 },
    { source: sofa2, width: 47, height: 36, offsetX: -15, offsetY: -13 },
    { source: sofa3, width: 47, height: 36, offsetX: -32, offsetY: -13 },
  ],
  desk: [
    { source: desk0, width: 49, height: 51, offsetX: -16, offsetY: -28 },
    { source: desk1, width: 49, height: 48, offsetX: -33, offsetY: -25 },
    { source: desk2, width: 49, height: 45, offsetX: -17, offsetY: -21 },
    { source: desk3, width: 49, height: 48, offsetX: -32, offsetY: -24 },
  ],
  television: [
    { source: television0, width: 44, height: 46, offsetX: -13, offsetY: -24 },
    { source: television1, width: 44, height: 45, offsetX: -31, offsetY: -23 },
    { source: television2, width: 44, height: 45, offsetX: -15, offsetY: -22 },
    { source: television3, width: 44, height: 46, offsetX: -29, offsetY: -23 },
  ],
  bed: [
    { source: bed0, width: 60, height: 49, offsetX: -30, offsetY: -18 },
    { source: bed1, width: 60, height: 49, offsetX: -30, offsetY: -18 },
    { source: bed2, width: 60, height: 40, offsetX: -30, offsetY: -9 },
    { source: bed3, width: 60, height: 40, offsetX: -30, offsetY: -9 },
  ],
  catTower: [
    { source: catTower0, width: 30, height: 55, offsetX: -15, offsetY: -39 },
    { source: catTower1, width: 30, height: 54, offsetX: -15, offsetY: -38 },
    { source: catTower2, width: 30, height: 54, offsetX: -15, offsetY: -38 },
    { source: catTower3, width: 30, height: 55, offsetX: -15, offsetY: -39 },
  ],
  piano: [
    { source: piano0, width: 48, height: 51, offsetX: -15, offsetY: -28 },
    { source: piano1, width: 48, height: 52, offsetX: -33, offsetY: -29 },
    { source: piano2, width: 48, height: 49, offsetX: -17, offsetY: -25 },
    { source: piano3, width: 48, height: 48, offsetX: -31, offsetY: -24 },
  ],
  aquarium: [
    { source: aquarium0, width: 44, height: 47, offsetX: -14, offsetY: -24 },
    { source: aquarium1, width: 44, height: 47, offsetX: -30, offsetY: -24 },
    { source: aquarium2, width: 44, height: 47, offsetX: -14, offsetY: -24 },
    { source: aquarium3, width: 44, height: 47, offsetX: -30, offsetY: -24 },
  ],
} satisfies Record<string, SpriteFrames>;

import { parseGrid } from '../pixelGrid';
import type { Model, Shape } from '../rendering/model';
import { createCutout, cycleColors, paintBillboard, paintDecal } from '../rendering/paints';
import { createBox, createCone, createCylinder, createEllipsoid, repeatShape } from '../rendering/shapes';

const KNOT_AND_TASSELS = parseGrid(
  { y: 'yellow' },
  `
    .yy...yy.
    y..y.y..y
    .yyyyyyy.
    ...y.y...
    ..y...y..
    ..y...y..
    .yy...yy.
    .yy...yy.
  `,
);

export const luckyPouch: Model = {
  pouch: [createEllipsoid([1, 3, 0], [14, 10, 13]), paintBillboard('red', [8, 10, 8], KNOT_AND_TASSELS)],
  cord: [createCylinder([5, 5.5, 12], [6, 5, 2]), 'yellow'],
  pleats: [
    createCone([3.5, 3.5, 14], [9, 9, 7], 0.5, 1),
    ([x, y]) => cycleColors(Math.atan2(y - 8, x - 8) * (6 / Math.PI), ['blue', 'white', 'pink', 'leaf']),
  ],
  lining: [createCylinder([4.3, 4.3, 20], [7.4, 7.4, 1]), 'rose'],
};

const KITE = parseGrid(
  { w: 'white', r: 'red', b: 'blue', t: 'straw', y: 'yellow' },
  `
    tttttttttttttt
    rrrwwrrrrwwbbb
    rrwwrrrrrrwwbb
    rwwwrrrbbrwwwb
    wwwwbrbbbbwwww
    wwwwwbbbbwwwww
    wwwwwwwwwwwwww
    wwwww....wwwww
    wwww......wwww
    wwww......wwww
    wwww......wwww
    wwww......wwww
    wwwww....wwwww
    wwwwwwwwwwwwww
    bwwwwwwwwwwwwr
    bbwwwwwwwwwwrr
    bbbwwwwwwwwrrr
    bb..........rr
    bb..........rr
    bb..........rr
    bb..........rr
    .bb........rr.
    .bb........rr.
    .bb........rr.
    .bb........rr.
  `,
);

export const shieldKite: Model = {
  kite: createCutout([1, 0, 32], KITE),
};

const SUN_MOON_AND_PEAKS = parseGrid(
  { '.': 'navy', w: 'white', r: 'red', g: 'pine', G: 'mint', b: 'sky', c: 'terracotta' },
  `
    ............................
    ....ww................rr....
    ...wwww..............rrrr...
    ...wwww..............rrrr...
    ....ww.......GG.......rr....
    ............GggG............
    ...........GggggG...........
    .......GG..GggggG..GG.......
    ......GggGGggggggGGggG......
    ..GG.GggggGggGGggGggggG.GG..
    .GggGGggggGgGggGgGggggGGggG.
    GggggGgggGggggggggGgggGggggG
    ggggggGggGggggggggGggGgggggg
    gcggggwggggggggggggggwggggcg
    gcggggwggggggggggggggwggggcg
    gcggggwggggggggggggggwggggcg
    bbwwbbbbwwbbbwwbbbwwbbbbwwbb
    bwbbwbbwbbwbwbbwbwbbwbbwbbwb
    bbbbbbbbbbbbbbbbbbbbbbbbbbbb
  `,
);

const PANEL_WIDTH = 8;
const FOLD_DEPTH = 3;

/** Bends a flat `shape` into a zigzag of panels. */
function foldPanels({ min, max: [right, front, top], getDistance }: Shape): Shape {
  const getFoldOffset = (x: number) => FOLD_DEPTH * Math.abs(((x / PANEL_WIDTH) % 2) - 1);
  return {
    min,
    max: [right, front + FOLD_DEPTH, top],
    getDistance: ([x, y, z]) => getDistance([x, y - getFoldOffset(x), z]),
  };
}

export const foldingScreen: Model = {
  frame: [foldPanels(createBox([0, 4, 0], [32, 1, 28])), 'cocoa'],
  painting: [
    foldPanels(createBox([2, 4, 7], [28, 1, 19])),
    paintDecal('navy', [2, 0, 7], SUN_MOON_AND_PEAKS),
    'unlit',
  ],
  silkPanels: [foldPanels(repeatShape(createBox([1, 4, 1], [6, 1, 5]), 4, [PANEL_WIDTH, 0, 0])), 'coral'],
};

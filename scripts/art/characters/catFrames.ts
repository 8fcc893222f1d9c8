import type { GridLayer, PixelGrid } from '../pixelGrid';
import { createRaster, drawLayers, getPixel, type Raster } from '../raster';
import * as parts from './catParts';
import * as tails from './catTails';

/** The anchor is centred horizontally, so a mirrored frame stays in position. */
const CANVAS = { width: 30, height: 26, offsetX: -15, offsetY: -23 };

const FACE_ROW = 7;

/** 1 lifts one diagonal pair of legs, -1 the other pair, and 0 neither. */
const WALK_STRIDES = [1, 0, -1, 0];

function createHeadLayers(face: PixelGrid, left: number, top: number): GridLayer[] {
  return [
    [parts.HEAD, left, top],
    [face, left, top + FACE_ROW],
  ];
}

function drawSitting(face: PixelGrid, tail: PixelGrid, headOffsetX = 0): Raster {
  return drawLayers(CANVAS, [
    [tail, 22, 16],
    [parts.SITTING_BODY, 6, 19],
    ...createHeadLayers(face, 6 + headOffsetX, 6),
  ]);
}

function drawJumping(height: number): Raster {
  return drawLayers(CANVAS, [
    [tails.OUTWARD_TAIL, 21, 17 - height],
    ...createHeadLayers(parts.LAUGH, 6, 5 - height),
    [parts.JUMPING_BODY, 3, 13 - height],
  ]);
}

function drawSleeping(breathHeight: number): Raster {
  return drawLayers(CANVAS, [
    [parts.CURLED_BODY, 13, 15 - breathHeight],
    [tails.CURLED_TAIL, 13, 22],
    ...createHeadLayers(parts.CLOSED_EYES, 1, 11),
    [parts.CHIN, 1, 24],
  ]);
}

/** A leg rises with the body, and by one more pixel while `stride` is positive. */
function createLegLayer(left: number, top: number, stride: number): GridLayer {
  return [parts.LEG, left, top - Math.abs(stride) - Math.max(stride, 0)];
}

function drawWalkingTowards(stride: number): Raster {
  const bob = Math.abs(stride);
  return drawLayers(CANVAS, [
    createLegLayer(17, 21, -stride),
    [parts.BODY_FROM_FRONT, 8, 14 - bob],
    [tails.RAISED_TAIL, 22, 8 - bob],
    createLegLayer(20, 21, stride),
    createLegLayer(9, 22, stride),
    createLegLayer(13, 22, -stride),
    ...createHeadLayers(parts.OPEN_EYES, 4, 6 - bob),
  ]);
}

function drawWalkingAway(stride: number): Raster {
  const bob = Math.abs(stride);
  return drawLayers(CANVAS, [
    createLegLayer(15, 21, -stride),
    [parts.BODY_FROM_BEHIND, 6, 14 - bob],
    createLegLayer(18, 21, stride),
    createLegLayer(7, 22, stride),
    createLegLayer(11, 22, -stride),
    [parts.HEAD_FROM_BEHIND, 11, 4 - bob],
    [tails.RAISED_TAIL_FROM_BEHIND, 2, 9 - bob],
  ]);
}

export const SITTING_CAT = drawSitting(parts.OPEN_EYES, tails.UPRIGHT_TAIL);

/** The sitting cat, cropped to the size that `ui/CatImage` draws. */
export const MASCOT = createRaster({ width: 24, height: 20, offsetX: -9, offsetY: -17 }, (x, y) =>
  getPixel(SITTING_CAT, x, y),
);

export const CAT_FRAMES = {
  sit: [SITTING_CAT],
  blink: [drawSitting(parts.CLOSED_EYES, tails.UPRIGHT_TAIL)],
  tailSwish: [tails.OUTWARD_TAIL, tails.UPRIGHT_TAIL, tails.INWARD_TAIL, tails.UPRIGHT_TAIL].map((tail) =>
    drawSitting(parts.OPEN_EYES, tail),
  ),
  walkTowards: WALK_STRIDES.map(drawWalkingTowards),
  walkAway: WALK_STRIDES.map(drawWalkingAway),
  sleep: [drawSleeping(0), drawSleeping(1)],
  happy: [drawSitting(parts.SMILE, tails.UPRIGHT_TAIL, -1), drawSitting(parts.SMILE, tails.OUTWARD_TAIL, 1)],
  celebrate: [drawSitting(parts.SMILE, tails.OUTWARD_TAIL), ...[2, 5, 2].map(drawJumping)],
};

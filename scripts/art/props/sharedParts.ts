import type { ColorName } from '../palette';
import type { PixelGrid } from '../pixelGrid';
import type { Model, Shape, Vector } from '../rendering/model';
import { createCutout, paintStripes } from '../rendering/paints';
import { createBox, createRod, createSphere, repeatShape, uniteShapes } from '../rendering/shapes';

/** Returns a leg, two voxels thick, in each corner of the box at `corner`. */
export function createLegs(corner: Vector, [width, depth, height]: Vector): Shape {
  const backLegs = repeatShape(createBox(corner, [2, 2, height]), 2, [width - 2, 0, 0]);
  return repeatShape(backLegs, 2, [0, depth - 2, 0]);
}

export function createSpheres(radius: number, ...centers: Vector[]): Shape {
  return uniteShapes(...centers.map((center) => createSphere(center, radius)));
}

/** Stands in the centre of one cell. The legs meet at `hubHeight`, and the column ends at `height`. */
export function createTripod(hubHeight: number, height: number): Shape {
  const hub: Vector = [8, 8, hubHeight];
  return uniteShapes(
    createRod(hub, [13, 13, 0.6]),
    createRod(hub, [1.5, 10, 0.6]),
    createRod(hub, [10, 1.5, 0.6]),
    createRod(hub, [8, 8, height]),
  );
}

/** A window two cells wide. `view` is 22 × 18 pixels. */
export function createWindow(view: PixelGrid, curtainColors: [ColorName, ColorName]): Model {
  return {
    frame: [createBox([3, 0, 32], [26, 1, 22]), 'white', 'unlit'],
    view: createCutout([5, 1, 34], view),
    sill: [createBox([2, 0, 30], [28, 3, 2]), 'wood'],
    curtains: [
      repeatShape(createBox([1, 0, 36], [4, 2, 18]), 2, [27, 0, 0]),
      paintStripes('x', 1, curtainColors),
    ],
    rail: [createBox([0, 0, 54], [32, 2, 1]), 'darkWood'],
  };
}

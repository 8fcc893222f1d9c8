// Constructive solid geometry.
import { clamp, sum } from 'es-toolkit';

import { createVector, type Shape, type Vector } from './model';

/** `getUnitDistance` receives points scaled so that the bounding box spans -1 to 1 on each axis. */
function fitShape(min: Vector, size: Vector, getUnitDistance: (point: Vector) => number): Shape {
  return {
    min,
    max: createVector((axis) => min[axis] + size[axis]),
    getDistance: (point) =>
      getUnitDistance(createVector((axis) => (2 * (point[axis] - min[axis])) / size[axis] - 1)),
  };
}

export function createBox(corner: Vector, size: Vector): Shape {
  return fitShape(corner, size, ([x, y, z]) => Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) - 1);
}

export function createRoundedBox(corner: Vector, size: Vector): Shape {
  return fitShape(corner, size, ([x, y, z]) => (x ** 6 + y ** 6 + z ** 6) ** (1 / 6) - 1);
}

export function createEllipsoid(corner: Vector, size: Vector): Shape {
  return fitShape(corner, size, (point) => Math.hypot(...point) - 1);
}

export function createSphere(center: Vector, radius: number): Shape {
  return createEllipsoid(
    createVector((axis) => center[axis] - radius),
    createVector(() => 2 * radius),
  );
}

/** Stands upright. `bottomScale` and `topScale` are the diameters of its ends as fractions of `size`. */
export function createCone(corner: Vector, size: Vector, bottomScale: number, topScale: number): Shape {
  return fitShape(corner, size, ([x, y, z]) => {
    const radius = bottomScale + ((topScale - bottomScale) * (z + 1)) / 2;
    return Math.max(Math.hypot(x, y) - radius, Math.abs(z) - 1);
  });
}

export function createCylinder(corner: Vector, size: Vector): Shape {
  return createCone(corner, size, 1, 1);
}

/** A cylinder whose round face points to the front. */
export function createDisc(corner: Vector, size: Vector): Shape {
  return fitShape(corner, size, ([x, y, z]) => Math.max(Math.hypot(x, z), Math.abs(y)) - 1);
}

/** The default `radius` draws a line about one pixel wide. */
export function createRod(start: Vector, end: Vector, radius = 0.6): Shape {
  const direction = createVector((axis) => end[axis] - start[axis]);
  const squaredLength = Math.hypot(...direction) ** 2;
  return {
    min: createVector((axis) => Math.min(start[axis], end[axis]) - radius),
    max: createVector((axis) => Math.max(start[axis], end[axis]) + radius),
    getDistance: (point) => {
      const offset = createVector((axis) => point[axis] - start[axis]);
      const fraction = clamp(
        sum(createVector((axis) => offset[axis] * direction[axis])) / squaredLength,
        0,
        1,
      );
      return Math.hypot(...createVector((axis) => offset[axis] - fraction * direction[axis])) - radius;
    },
  };
}

export function uniteShapes(...shapes: Shape[]): Shape {
  return {
    min: createVector((axis) => Math.min(...shapes.map(({ min }) => min[axis]))),
    max: createVector((axis) => Math.max(...shapes.map(({ max }) => max[axis]))),
    getDistance: (point) => Math.min(...shapes.map((shape) => shape.getDistance(point))),
  };
}

export function subtractShape(shape: Shape, hole: Shape): Shape {
  return { ...shape, getDistance: (point) => Math.max(shape.getDistance(point), -hole.getDistance(point)) };
}

/** Returns `count` copies of `shape`, each moved by `step` from the one before. */
export function repeatShape(shape: Shape, count: number, step: Vector): Shape {
  const movePoint = (point: Vector, stepCount: number) =>
    createVector((axis) => point[axis] + stepCount * step[axis]);
  const copies = Array.from({ length: count }, (_, index) => ({
    min: movePoint(shape.min, index),
    max: movePoint(shape.max, index),
    getDistance: (point: Vector) => shape.getDistance(movePoint(point, -index)),
  }));
  return uniteShapes(...copies);
}

/** A disc with a hole, which leaves a rim `rimWidth` voxels wide. */
export function createRing([x, y, z]: Vector, [width, depth, height]: Vector, rimWidth: number): Shape {
  const hole = createDisc(
    [x + rimWidth, y - 1, z + rimWidth],
    [width - 2 * rimWidth, depth + 2, height - 2 * rimWidth],
  );
  return subtractShape(createDisc([x, y, z], [width, depth, height]), hole);
}

/** Shears `shape` so that its top is `distance` voxels further back than its bottom. */
export function tiltShape({ min, max, getDistance }: Shape, distance: number): Shape {
  const [left, back, bottom] = min;
  const slope = distance / (max[2] - bottom);
  return {
    min: [left, back - distance, bottom],
    max,
    getDistance: ([x, y, z]) => getDistance([x, y + slope * (z - bottom), z]),
  };
}

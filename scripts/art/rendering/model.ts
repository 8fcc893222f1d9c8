import { CELL_WIDTH } from '../../../src/domain/room/roomGeometry';
import type { ColorName } from '../palette';

/** On a vertical face, one voxel is one art pixel. */
export const VOXELS_PER_CELL = CELL_WIDTH / 2;

/** In voxels, seen from the front of a prop: x runs left to right, y back to front, z up from the floor. */
export type Vector = [x: number, y: number, z: number];

export interface Shape {
  /** Opposite corners of the bounding box. */
  min: Vector;
  max: Vector;
  /** Negative inside the shape and positive outside. Its gradient is the surface normal. */
  getDistance: (point: Vector) => number;
}

/** One colour, or the colour at each point of a surface. `viewDirection` points to the viewer. */
export type Paint = ColorName | ((point: Vector, viewDirection: Vector) => ColorName);

/** An `unlit` part, such as a screen or a lamp, keeps its colour on every face. */
export type Part = [shape: Shape, paint: Paint, lighting?: 'unlit'];

/** Parts by name. Where two surfaces coincide, the later part is visible. */
export type Model = Record<string, Part>;

export function createVector(getComponent: (axis: 0 | 1 | 2) => number): Vector {
  return [getComponent(0), getComponent(1), getComponent(2)];
}

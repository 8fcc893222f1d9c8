import type { ColorName } from '../palette';
import { getGridColor, type PixelGrid } from '../pixelGrid';
import { createVector, type Paint, type Part, type Vector } from './model';
import { createBox } from './shapes';

type Colors = [ColorName, ...ColorName[]];

const AXIS_INDICES = { x: 0, y: 1, z: 2 } as const;

/** Moves a sample off the boundary between two pixels, where rounding errors would pick either. */
const PIXEL_BIAS = 0.01;

/** Returns the colour at `position` when `colors` repeat, one per unit. */
export function cycleColors(position: number, colors: Colors): ColorName {
  return colors.at(Math.floor(position) % colors.length) ?? colors[0];
}

export function paintStripes(axis: keyof typeof AXIS_INDICES, stripeWidth: number, colors: Colors): Paint {
  return (point) => cycleColors(point[AXIS_INDICES[axis]] / stripeWidth, colors);
}

/** Projects `grid` from the front onto the surfaces in front of `back`; the rest is `baseColor`. */
export function paintDecal(baseColor: ColorName, [left, back, bottom]: Vector, grid: PixelGrid): Paint {
  return ([x, y, z]) => (y >= back && getGridColor(grid, x - left, bottom + grid.height - z)) || baseColor;
}

/**
 * Draws `grid` undistorted around the screen position of `center`, which keeps a face legible on a curved
 * surface. It is mirrored about `center` at rotation 1, and hidden when the prop is seen from behind.
 */
export function paintBillboard(baseColor: ColorName, center: Vector, grid: PixelGrid): Paint {
  return (point, [viewX, viewY]) => {
    if (viewY < 0) return baseColor;
    const [x, y, z] = createVector((axis) => point[axis] - center[axis]);
    const column = viewX * x - y + Math.floor(grid.width / 2);
    const row = (viewX * x + y) / 2 - z + Math.floor(grid.height / 2);
    return getGridColor(grid, column + PIXEL_BIAS, row + PIXEL_BIAS) ?? baseColor;
  };
}

/** Returns the opaque pixels of `grid` as a thin, unlit sheet that faces the front. */
export function createCutout(corner: Vector, grid: PixelGrid): Part {
  const [left, , bottom] = corner;
  const sheet = createBox(corner, [grid.width, 0.25, grid.height]);
  const getColor = ([x, , z]: Vector) => getGridColor(grid, x - left, bottom + grid.height - z);
  const getDistance = (point: Vector) => (getColor(point) ? sheet.getDistance(point) : 1);
  return [{ ...sheet, getDistance }, paintDecal('outline', corner, grid), 'unlit'];
}

import { range } from 'es-toolkit';

import { rotateFootprint, type Footprint, type Rotation } from '../../../src/domain/room/roomGeometry';
import type { SpriteBounds } from '../../../src/features/room/sprites/sprite';
import { createRaster, trimRaster, type Raster } from '../raster';
import { castRay, getNormal, type Hit, type Ray } from './castRay';
import { VOXELS_PER_CELL, type Model, type Vector } from './model';
import { getSurfaceTone, shadeColor, type Tone } from './shading';

/** Pixels rendered around the footprint, which the trim of the room shell needs. */
const VIEWPORT_MARGIN = 5;

/** A pixel gets a contour when a neighbouring pixel of another part is this many voxels nearer. */
const CONTOUR_DEPTH = 3;

function rotateVector([x, y, z]: Vector, quarterTurns: number): Vector {
  return quarterTurns === 0 ? [x, y, z] : rotateVector([y, -x, z], quarterTurns - 1);
}

/** Returns the model-space direction towards the viewer. */
function getViewDirection(rotation: Rotation): Vector {
  return rotateVector([1, 1, 1], 4 - rotation);
}

function getViewport({ width, depth }: Footprint, modelHeight: number): SpriteBounds {
  const floorWidth = (width + depth) * VOXELS_PER_CELL;
  return {
    width: floorWidth + 2 * VIEWPORT_MARGIN,
    height: floorWidth / 2 + modelHeight + 2 * VIEWPORT_MARGIN,
    offsetX: -depth * VOXELS_PER_CELL - VIEWPORT_MARGIN,
    offsetY: -modelHeight - VIEWPORT_MARGIN,
  };
}

/** Returns the model-space ray through a pixel's centre. (x, y, z) projects to (x - y, (x + y) / 2 - z). */
function createRay(pixelX: number, pixelY: number, footprint: Footprint, rotation: Rotation): Ray {
  const halfCell = VOXELS_PER_CELL / 2;
  const { width, depth } = rotateFootprint(footprint, rotation);
  const roomX = (pixelX + 0.5) / 2;
  const offsetFromCenter: Vector = [roomX - width * halfCell, -roomX - depth * halfCell, -(pixelY + 0.5)];
  const [x, y, z] = rotateVector(offsetFromCenter, 4 - rotation);
  return {
    origin: [x + footprint.width * halfCell, y + footprint.depth * halfCell, z],
    direction: getViewDirection(rotation),
  };
}

/** Draws `model` without an outline, anchored at the back corner of its rotated `footprint`. */
export function renderModel(model: Model, footprint: Footprint, rotation: Rotation): Raster {
  const parts = Object.values(model);
  const modelHeight = Math.ceil(Math.max(...parts.map(([shape]) => shape.max[2])));
  const viewport = getViewport(rotateFootprint(footprint, rotation), modelHeight);
  const { width, height, offsetX, offsetY } = viewport;
  const hits = range(offsetY, offsetY + height).map((y) =>
    range(offsetX, offsetX + width).map((x) => castRay(createRay(x, y, footprint, rotation), parts)),
  );
  const getHit = (x: number, y: number) => hits[y - offsetY]?.[x - offsetX];

  function getTone(hit: Hit, x: number, y: number): Tone {
    const hitBelow = getHit(x, y + 1);
    const neighbors = [getHit(x - 1, y), getHit(x + 1, y), getHit(x, y - 1), hitBelow];
    if (neighbors.some((neighbor) => neighbor && isBehindOtherPart(hit, neighbor))) return 'contour';
    if (hitBelow && isTopEdge(hit, hitBelow)) return 'highlight';
    return getSurfaceTone(rotateVector(getNormal(hit), rotation));
  }

  const raster = createRaster(viewport, (x, y) => {
    const hit = getHit(x, y);
    if (!hit) return undefined;
    const [, paint, lighting] = hit.part;
    const color = typeof paint === 'function' ? paint(hit.point, getViewDirection(rotation)) : paint;
    return shadeColor(color, lighting === 'unlit' ? 'light' : getTone(hit, x, y));
  });
  return trimRaster(raster);
}

function isBehindOtherPart(hit: Hit, neighbor: Hit): boolean {
  return neighbor.part !== hit.part && neighbor.depth - hit.depth > CONTOUR_DEPTH;
}

function isTopEdge(hit: Hit, hitBelow: Hit): boolean {
  return hit.part === hitBelow.part && getNormal(hit)[2] > 0.99 && getNormal(hitBelow)[2] < 0.3;
}

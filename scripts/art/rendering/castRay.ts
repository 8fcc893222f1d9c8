import { createVector, type Part, type Shape, type Vector } from './model';

/** The point at depth d is `origin + d × direction`. A greater depth is nearer to the viewer. */
export interface Ray {
  origin: Vector;
  direction: Vector;
}

export interface Hit {
  part: Part;
  point: Vector;
  depth: number;
}

/** In voxels. A part that is thinner than this can be missed. */
const STEP_LENGTH = 0.25;
const BISECTION_COUNT = 8;
const AXES = [0, 1, 2] as const;

function getRayPoint({ origin, direction }: Ray, depth: number): Vector {
  return createVector((axis) => origin[axis] + depth * direction[axis]);
}

/** Returns the depths between which `ray` is inside the bounding box; `near < far` when it misses. */
function clipRay({ origin, direction }: Ray, { min, max }: Shape): { near: number; far: number } {
  let near = Infinity;
  let far = -Infinity;
  for (const axis of AXES) {
    const isAscending = direction[axis] > 0;
    const entryDepth = ((isAscending ? max : min)[axis] - origin[axis]) / direction[axis];
    const exitDepth = ((isAscending ? min : max)[axis] - origin[axis]) / direction[axis];
    if (entryDepth < near) near = entryDepth;
    if (exitDepth > far) far = exitDepth;
  }
  return { near, far };
}

function findSurfaceDepth(ray: Ray, shape: Shape): number | undefined {
  const isInside = (depth: number) => shape.getDistance(getRayPoint(ray, depth)) < 0;
  const { near, far } = clipRay(ray, shape);
  let depth = near - STEP_LENGTH / 3;
  while (depth > far && !isInside(depth)) depth -= STEP_LENGTH;
  if (depth <= far) return undefined;

  for (let iteration = 1; iteration <= BISECTION_COUNT; iteration++) {
    const nearerDepth = depth + STEP_LENGTH / 2 ** iteration;
    if (isInside(nearerDepth)) depth = nearerDepth;
  }
  return depth;
}

/** Returns the visible surface point. Of two parts at the same depth, the later one is visible. */
export function castRay(ray: Ray, parts: Part[]): Hit | undefined {
  const depthTolerance = STEP_LENGTH / 2 ** (BISECTION_COUNT - 1);
  let nearestHit: Hit | undefined;
  for (const part of parts) {
    const [shape] = part;
    const depth = findSurfaceDepth(ray, shape);
    if (depth !== undefined && (!nearestHit || depth > nearestHit.depth - depthTolerance)) {
      nearestHit = { part, depth, point: getRayPoint(ray, depth) };
    }
  }
  return nearestHit;
}

/** Returns the unit normal of the surface at `point`, in model space. */
export function getNormal({ part: [shape], point }: Hit): Vector {
  const sampleDistance = (movedAxis: number, offset: number) =>
    shape.getDistance(createVector((axis) => point[axis] + (axis === movedAxis ? offset : 0)));
  const gradient = createVector((axis) => sampleDistance(axis, 0.01) - sampleDistance(axis, -0.01));
  return createVector((axis) => gradient[axis] / Math.hypot(...gradient));
}

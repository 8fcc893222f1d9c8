import { projectCell, projectWallPixel, rotateFootprint } from './roomGeometry';

test.each([
  ['back', 0, 0, { x: 102, y: 70 }],
  ['right', 6, 0, { x: 198, y: 118 }],
  ['left', 0, 6, { x: 6, y: 118 }],
  ['front', 6, 6, { x: 102, y: 166 }],
])('projects the %s corner of the floor', (_corner, x, y, expected) => {
  expect(projectCell(x, y)).toEqual(expected);
});

test.each([
  ['right', 0, 0, { x: 102, y: 6 }],
  ['left', 0, 0, { x: 101, y: 6 }],
  ['right', 95, 63, { x: 197, y: 117 }],
  ['left', 95, 63, { x: 6, y: 117 }],
] as const)('projects the %s wall at column %i and row %i', (wall, column, row, expected) => {
  expect(projectWallPixel(wall, column, row)).toEqual(expected);
});

test.each([
  [0, { width: 2, depth: 1 }],
  [1, { width: 1, depth: 2 }],
  [2, { width: 2, depth: 1 }],
  [3, { width: 1, depth: 2 }],
] as const)('rotates a footprint by %i quarter turns', (rotation, expected) => {
  expect(rotateFootprint({ width: 2, depth: 1 }, rotation)).toEqual(expected);
});

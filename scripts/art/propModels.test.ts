import { PROP_MODELS } from './propModels';
import { VOXELS_PER_CELL, type Shape } from './rendering/model';
import { ROOM_PROPS, type PropId } from '../../src/domain/room/propCatalog';
import { WALL_HEIGHT } from '../../src/domain/room/roomGeometry';

function findPartNames(propId: PropId, predicate: (shape: Shape) => boolean): string[] {
  return Object.entries(PROP_MODELS[propId])
    .filter(([, [shape]]) => predicate(shape))
    .map(([name]) => name);
}

test.each(ROOM_PROPS)('$id stays inside its footprint', ({ id, footprint: { width, depth } }) => {
  const isOutside = ({ min: [left, back], max: [right, front] }: Shape) =>
    left < 0 || back < 0 || right > width * VOXELS_PER_CELL || front > depth * VOXELS_PER_CELL;

  expect(findPartNames(id, isOutside)).toEqual([]);
});

test.each(ROOM_PROPS)('$id stays below the top of the walls', ({ id }) => {
  expect(findPartNames(id, ({ max: [, , top] }) => top > WALL_HEIGHT)).toEqual([]);
});

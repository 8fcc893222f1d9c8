import { isDrawnPropId } from './propDrawings';
import { PROP_MODELS } from './propModels';
import { VOXELS_PER_CELL, type Model, type Shape } from './rendering/model';
import { ROOM_PROPS } from '../../src/domain/room/propCatalog';
import { WALL_HEIGHT } from '../../src/domain/room/roomGeometry';

const MODELLED_PROPS = ROOM_PROPS.flatMap(({ id, footprint }) =>
  isDrawnPropId(id) ? [] : [{ id, footprint, model: PROP_MODELS[id] }],
);

function findPartNames(model: Model, predicate: (shape: Shape) => boolean): string[] {
  return Object.entries(model)
    .filter(([, [shape]]) => predicate(shape))
    .map(([name]) => name);
}

test.each(MODELLED_PROPS)('$id stays inside its footprint', ({ model, footprint: { width, depth } }) => {
  const isOutside = ({ min: [left, back], max: [right, front] }: Shape) =>
    left < 0 || back < 0 || right > width * VOXELS_PER_CELL || front > depth * VOXELS_PER_CELL;

  expect(findPartNames(model, isOutside)).toEqual([]);
});

test.each(MODELLED_PROPS)('$id stays below the top of the walls', ({ model }) => {
  expect(findPartNames(model, ({ max: [, , top] }) => top > WALL_HEIGHT)).toEqual([]);
});

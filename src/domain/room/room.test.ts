import { differenceBy } from 'es-toolkit';

import { isPlacementValid, listFreeCells } from './placement';
import { ROOM_PROPS } from './propCatalog';
import { DEFAULT_WALLPAPER, listPropsAfterAdding, STARTER_PLACEMENTS } from './room';
import { buildFloorProps, buildPlacedProp } from '../../../dev/testing/placedProps';

test('places exactly the starter props of the catalogue', () => {
  const starterIds = ROOM_PROPS.filter(({ isStarter }) => isStarter).map(({ id }) => id);

  expect(new Set(STARTER_PLACEMENTS.map(({ propId }) => propId))).toEqual(new Set(starterIds));
});

test('has no invalid starter placement', () => {
  expect(
    STARTER_PLACEMENTS.filter((placedProp) => !isPlacementValid(STARTER_PLACEMENTS, placedProp)),
  ).toEqual([]);
});

test('adds a prop that does not fit instead of the prop in its way', () => {
  const placedProps = [buildPlacedProp('rug', 2, 2), buildPlacedProp('plant', 3, 3)];
  const room = { catName: null, wallpaper: DEFAULT_WALLPAPER, ownedPropIds: [], placedProps };

  expect(listPropsAfterAdding(room, 'pawRug').map(({ propId }) => propId)).toEqual(['pawRug', 'plant']);
});

test('leaves a cell for the cat when a prop is added on the last free cell', () => {
  const placedProps = buildFloorProps(36).filter(({ x, y }) => x !== 3 || y !== 2);
  const [lastProp] = differenceBy(buildFloorProps(36), placedProps, ({ propId }) => propId);
  const room = { catName: null, wallpaper: DEFAULT_WALLPAPER, ownedPropIds: [], placedProps };

  expect(listFreeCells(listPropsAfterAdding(room, lastProp?.propId ?? null))).toEqual([{ x: 5, y: 5 }]);
});

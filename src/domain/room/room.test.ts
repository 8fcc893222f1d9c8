import { isPlacementValid } from './placement';
import { ROOM_PROPS } from './propCatalog';
import { DEFAULT_WALLPAPER, listPropsWithPreview, STARTER_PLACEMENTS } from './room';
import { buildPlacedProp } from '../../../dev/testing/placedProps';

test('places exactly the starter props of the catalogue', () => {
  const starterIds = ROOM_PROPS.filter(({ isStarter }) => isStarter).map(({ id }) => id);

  expect(new Set(STARTER_PLACEMENTS.map(({ propId }) => propId))).toEqual(new Set(starterIds));
});

test('has no invalid starter placement', () => {
  expect(
    STARTER_PLACEMENTS.filter((placedProp) => !isPlacementValid(STARTER_PLACEMENTS, placedProp)),
  ).toEqual([]);
});

test('previews a prop that does not fit instead of the prop in its way', () => {
  const placedProps = [buildPlacedProp('rug', 2, 2), buildPlacedProp('plant', 3, 3)];
  const room = { catName: null, wallpaper: DEFAULT_WALLPAPER, ownedPropIds: [], placedProps };

  expect(listPropsWithPreview(room, 'pawRug').map(({ propId }) => propId)).toEqual(['plant', 'pawRug']);
});

import { getProp, isPropId, ROOM_PROPS } from './propCatalog';

const yearRoundProps = ROOM_PROPS.filter(({ season }) => !season);

test('has at least 40 year-round props', () => {
  expect(yearRoundProps.length).toBeGreaterThanOrEqual(40);
});

test.each(['seollal', 'cherryBlossom', 'summer', 'chuseok', 'halloween', 'winter'])(
  'has four %s props',
  (season) => {
    expect(ROOM_PROPS.filter((prop) => prop.season === season)).toHaveLength(4);
  },
);

test('marks the free props as starters', () => {
  const starterIds = ROOM_PROPS.filter(({ isStarter }) => isStarter).map(({ id }) => id);

  expect(starterIds).toEqual(['cushion', 'bowl', 'plant', 'window', 'rug']);
});

test('sells a 10-jelly prop in every category all year', () => {
  const categories = yearRoundProps.filter(({ price }) => price === 10).map(({ category }) => category);

  expect(new Set(categories)).toEqual(new Set(['furniture', 'smallItem', 'wallItem', 'rug']));
});

test.each(['ko', 'en'] as const)('gives every prop a unique %s name', (language) => {
  expect(new Set(ROOM_PROPS.map(({ name }) => name[language])).size).toBe(ROOM_PROPS.length);
});

test('defaults the footprint to one cell', () => {
  expect(getProp('bowl').footprint).toEqual({ width: 1, depth: 1 });
});

test.each([
  ['sofa', true],
  ['hammock', false],
  ['constructor', false],
])('isPropId(%s) is %s', (text, expected) => {
  expect(isPropId(text)).toBe(expected);
});

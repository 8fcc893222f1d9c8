import { countBy } from 'es-toolkit';

import { getProp, isPropId, ROOM_PROPS } from './propCatalog';

const yearRoundProps = ROOM_PROPS.filter(({ season }) => !season);

test('has 51 year-round props and four props for each season', () => {
  expect(countBy(ROOM_PROPS, ({ season }) => season ?? 'yearRound')).toEqual({
    yearRound: 51,
    seollal: 4,
    cherryBlossom: 4,
    summer: 4,
    chuseok: 4,
    halloween: 4,
    winter: 4,
  });
});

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
